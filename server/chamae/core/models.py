import uuid
from typing import Any, Self, TypeVar

from django.db import models
from django.utils import timezone

ModelT = TypeVar("ModelT", bound=models.Model)


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def save_changes(self, **changes: Any) -> None:
        """Assign `changes` and write only those columns."""
        for field_name, value in changes.items():
            setattr(self, field_name, value)
        self.save(update_fields=list(changes))


class ArchivableQuerySet(models.QuerySet[ModelT]):
    def filter_active(self) -> Self:
        return self.filter(archived_at__isnull=True)


class ArchivableModel(BaseModel):
    """A record that history refers to, so deletion only sets `archived_at`."""

    archived_at = models.DateTimeField(null=True)

    objects = ArchivableQuerySet.as_manager()

    class Meta:
        abstract = True


class ChangeCounter(models.Model):
    """The version of everything that a business's screens show. See `changes.publish_change`."""

    business_id = models.UUIDField(primary_key=True)
    version = models.BigIntegerField()


class IdempotencyRecord(models.Model):
    """A successful write. It holds no personal data: a replay renders the resource afresh."""

    pk = models.CompositePrimaryKey("scope_id", "key")
    scope_id = models.UUIDField()
    key = models.UUIDField()
    request_digest = models.CharField(max_length=64)
    status_code = models.PositiveSmallIntegerField()
    resource_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
