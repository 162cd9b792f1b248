from django.db import models

from chamae.accounts.models import DeviceToken
from chamae.businesses.models import Business
from chamae.core.models import BaseModel


class DisplayKind(models.TextChoices):
    TV = "tv"
    STATION = "station"


class Display(BaseModel):
    """A paired TV or station. Revocation deletes the row."""

    business = models.ForeignKey(Business, models.CASCADE, related_name="displays")
    kind = models.CharField(max_length=8, choices=DisplayKind)
    name = models.CharField(max_length=40, default="")
    token_digest = models.CharField(max_length=64, unique=True)
    # Set for an app in TV or station mode, so that the display ends with that app's sign-in.
    device_token = models.OneToOneField(DeviceToken, models.CASCADE, null=True, related_name="+")

    class Meta:
        ordering = ["created_at"]

    @property
    def is_app(self) -> bool:
        return self.device_token_id is not None


class PairingRequest(BaseModel):
    """A display that shows `user_code`. Its token becomes valid when an owner types that code."""

    kind = models.CharField(max_length=8, choices=DisplayKind)
    user_code = models.CharField(max_length=9, unique=True)
    token_digest = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField(db_index=True)


class PairingAttemptCounter(BaseModel):
    """A business's wrong codes. Unlike a throttle, it holds while the cache is down."""

    business = models.OneToOneField(Business, models.CASCADE, related_name="+")
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    resets_at = models.DateTimeField()
