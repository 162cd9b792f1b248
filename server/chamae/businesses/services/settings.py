import uuid
from datetime import datetime
from functools import partial
from typing import Any

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from chamae.businesses.logos import convert_logo
from chamae.businesses.models import Business
from chamae.businesses.subscription import SubscriptionStatus
from chamae.core.changes import publish_change


def lock_business(business: Business) -> None:
    """Serialize changes to the business's settings and lists. Take it before any queue lock.

    Raises Business.DoesNotExist if the business was deleted after the caller loaded it.
    """
    businesses = Business.objects.filter(deleted_at__isnull=True)
    business.refresh_from_db(from_queryset=businesses.select_for_update(no_key=True))


@transaction.atomic
def update_business(*, business: Business, **changes: Any) -> None:
    business.save_changes(**changes)
    publish_change(business.id)


def set_logo(*, business: Business, image_bytes: bytes | None) -> None:
    """Replace the logo, or remove it when `image_bytes` is None."""
    logo_name = ""
    if image_bytes is not None:
        # A new name for each upload lets clients cache a logo forever.
        content = ContentFile(convert_logo(image_bytes))
        logo_name = default_storage.save(f"logos/{uuid.uuid4()}.png", content)
    with transaction.atomic():
        lock_business(business)
        delete_logo_on_commit(business)
        update_business(business=business, logo=logo_name)


def delete_logo_on_commit(business: Business) -> None:
    if business.logo.name:
        transaction.on_commit(partial(default_storage.delete, business.logo.name))


def store_subscription_report(
    *, business: Business, status: str, expires_at: datetime | None = None
) -> None:
    """Store what the app store reported. The trial's end never changes."""
    if status == SubscriptionStatus.ACTIVE:
        update_business(business=business, subscription_expires_at=expires_at)
    elif status == SubscriptionStatus.EXPIRED:
        now = timezone.now()
        update_business(business=business, subscription_expires_at=min(expires_at or now, now))
