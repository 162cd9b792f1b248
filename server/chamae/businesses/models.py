from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import models

from chamae.accounts.models import User
from chamae.core.models import ArchivableModel, BaseModel


class Business(BaseModel):
    # Empty until the owner finishes onboarding.
    name = models.CharField(max_length=60, default="")
    color_hex = models.CharField(max_length=7, default="#c2410c")
    logo = models.FileField(default="")
    timezone = models.CharField(max_length=64, default="America/Sao_Paulo")
    # A list of `schedule.OpeningHours`, at most one per weekday.
    opening_hours = models.JSONField(default=list)
    agenda_enabled = models.BooleanField(default=False)
    register_enabled = models.BooleanField(default=False)
    expenses_enabled = models.BooleanField(default=False)
    voice_on = models.BooleanField(default=True)
    display_codes_only = models.BooleanField(default=False)
    near_turn_threshold = models.PositiveSmallIntegerField(default=2)
    trial_ends_at = models.DateTimeField()
    subscription_expires_at = models.DateTimeField(null=True)
    # Set from the deletion of the owner's account until `tasks.purge_business` removes the row.
    deleted_at = models.DateTimeField(null=True)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def logo_url(self) -> str | None:
        return f"{settings.PUBLIC_URL}{self.logo.url}" if self.logo else None

    @property
    def owner(self) -> "Member":
        return self.members.get(role=Role.OWNER)


class Role(models.TextChoices):
    OWNER = "owner"
    ATTENDANT = "attendant"


class Member(ArchivableModel):
    """A user's membership of a business. Removal clears `user` and keeps the row for history."""

    business = models.ForeignKey(Business, models.CASCADE, related_name="members")
    user = models.OneToOneField(User, models.RESTRICT, null=True, related_name="member")
    role = models.CharField(max_length=16, choices=Role)
    display_name = models.CharField(max_length=40)
    # The credential of the member's notice page. It is created when first asked for.
    notify_token = models.CharField(max_length=32, unique=True, null=True)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(
                name="member_one_owner", fields=["business"], condition=models.Q(role="owner")
            )
        ]


class Invite(BaseModel):
    business = models.ForeignKey(Business, models.CASCADE, related_name="invites")
    code = models.CharField(max_length=11, unique=True)
    expires_at = models.DateTimeField()
    accepted_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["created_at"]


class ServicePoint(ArchivableModel):
    business = models.ForeignKey(Business, models.CASCADE, related_name="service_points")
    name = models.CharField(max_length=40)

    class Meta:
        ordering = ["created_at"]


class Service(ArchivableModel):
    business = models.ForeignKey(Business, models.CASCADE, related_name="services")
    name = models.CharField(max_length=40)
    price_cents = models.PositiveIntegerField()
    duration_min = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["created_at"]


class BlockedDay(BaseModel):
    business = models.ForeignKey(Business, models.CASCADE, related_name="blocked_days")
    date = models.DateField()
    reason = models.CharField(max_length=80, default="")

    class Meta:
        ordering = ["date"]
        constraints = [
            models.UniqueConstraint(name="blocked_day_unique", fields=["business", "date"])
        ]
