import base64
import binascii
from functools import cache
from itertools import pairwise
from typing import Any
from zoneinfo import available_timezones

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chamae.accounts.serializers import (
    LowercaseEmailField,
    NewPasswordField,
    PasswordField,
    UserSerializer,
)
from chamae.businesses.availability import AvailabilityStatus
from chamae.businesses.models import Business, Role
from chamae.businesses.schedule import OpeningHours
from chamae.businesses.subscription import SubscriptionStatus, get_subscription_status
from chamae.core.errors import FieldError
from chamae.core.fields import CentsField, InstantField, NameField

CLOCK_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"

get_timezone_names = cache(available_timezones)


class OpeningHoursSerializer(serializers.Serializer[Any]):
    weekday = serializers.IntegerField(min_value=0, max_value=6, help_text="0 is Sunday.")
    open = serializers.RegexField(CLOCK_TIME_PATTERN)
    close = serializers.RegexField(CLOCK_TIME_PATTERN, help_text="At or before `open`: next day.")
    lunch_start = serializers.RegexField(CLOCK_TIME_PATTERN, allow_null=True, required=False)
    lunch_end = serializers.RegexField(CLOCK_TIME_PATTERN, allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # DRF skips `required` in a PATCH, also for nested items, but an item is replaced whole.
        for field_name in ("weekday", "open", "close"):
            if field_name not in attrs:
                raise FieldError(field_name, "required", "This field is required.")
        hours: dict[str, Any] = {"lunch_start": None, "lunch_end": None, **attrs}
        lunch_times = [hours["lunch_start"], hours["lunch_end"]]
        if any(lunch_times) and not all(lunch_times):
            raise FieldError("lunch_end", "lunch_incomplete", "Lunch needs a start and an end.")
        if all(lunch_times):
            shift_times = [
                (clock_time <= hours["open"], clock_time)
                for clock_time in (*lunch_times, hours["close"])
            ]
            if any(earlier >= later for earlier, later in pairwise(shift_times)):
                raise FieldError(
                    "lunch_start", "lunch_outside_hours", "Lunch must lie inside the hours."
                )
        return hours


class ModulesSerializer(serializers.Serializer[Any]):
    agenda = serializers.BooleanField(source="agenda_enabled")
    register = serializers.BooleanField(source="register_enabled")
    expenses = serializers.BooleanField(source="expenses_enabled")


class ModuleChangesSerializer(serializers.Serializer[Any]):
    agenda = serializers.BooleanField(source="agenda_enabled", required=False)
    register = serializers.BooleanField(source="register_enabled", required=False)
    expenses = serializers.BooleanField(source="expenses_enabled", required=False)


class SubscriptionSerializer(serializers.Serializer[Any]):
    status = serializers.SerializerMethodField()
    trial_ends_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField(source="subscription_expires_at", allow_null=True)

    @extend_schema_field(serializers.ChoiceField(SubscriptionStatus.choices))
    def get_status(self, business: Business) -> str:
        return get_subscription_status(business, timezone.now())


class SubscriptionReportSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(SubscriptionStatus.choices)
    expires_at = InstantField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["status"] == SubscriptionStatus.ACTIVE and not attrs.get("expires_at"):
            raise FieldError("expires_at", "required", "An active subscription needs expiresAt.")
        return attrs


class PublicBusinessSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(help_text="Empty until the owner finishes onboarding.")
    color_hex = serializers.CharField()
    logo_url = serializers.CharField(allow_null=True)
    timezone = serializers.CharField()
    near_turn_threshold = serializers.IntegerField()
    display_codes_only = serializers.BooleanField(help_text="The TV shows and speaks no name.")


class BusinessSerializer(PublicBusinessSerializer):
    id = serializers.UUIDField()
    modules = ModulesSerializer(source="*")
    voice_on = serializers.BooleanField()
    opening_hours = OpeningHoursSerializer(many=True)
    subscription = SubscriptionSerializer(source="*")


# `owner_uid` costs a query, so the snapshots of the event stream leave it out.
class BusinessDetailSerializer(BusinessSerializer):
    owner_uid = serializers.UUIDField(source="owner.id")


class BusinessUpdateSerializer(serializers.Serializer[Any]):
    name = NameField(max_length=60)
    color_hex = serializers.RegexField(r"^#[0-9a-fA-F]{6}$")
    timezone = serializers.CharField(max_length=64)
    modules = ModuleChangesSerializer(source="*")
    voice_on = serializers.BooleanField()
    display_codes_only = serializers.BooleanField()
    near_turn_threshold = serializers.IntegerField(min_value=0, max_value=20)
    opening_hours = serializers.ListField(child=OpeningHoursSerializer(), max_length=7)

    def validate_color_hex(self, color_hex: str) -> str:
        return color_hex.lower()

    def validate_timezone(self, name: str) -> str:
        if name not in get_timezone_names():
            raise serializers.ValidationError("Expected an IANA time zone.", "invalid_timezone")
        return name

    def validate_opening_hours(self, all_hours: list[OpeningHours]) -> list[OpeningHours]:
        hours_by_weekday = {hours["weekday"]: hours for hours in all_hours}
        if len(hours_by_weekday) < len(all_hours):
            raise serializers.ValidationError("A weekday appears twice.", "duplicate_weekday")
        for weekday, hours in hours_by_weekday.items():
            next_hours = hours_by_weekday.get((weekday + 1) % 7)
            if next_hours and next_hours["open"] < hours["close"] <= hours["open"]:
                raise serializers.ValidationError(
                    f"Weekday {weekday} closes after the next day opens.", "overlapping_hours"
                )
        return sorted(all_hours, key=lambda hours: hours["weekday"])


class LogoUploadSerializer(serializers.Serializer[Any]):
    image_base64 = serializers.CharField(help_text="A JPEG, PNG or WebP file of at most 6 MB.")

    def validate_image_base64(self, encoded_image: str) -> bytes:
        try:
            return base64.b64decode(encoded_image)
        except (binascii.Error, ValueError) as error:
            raise serializers.ValidationError("Expected base64.", "invalid_image") from error


class AvailabilitySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(AvailabilityStatus.choices)
    next_opening_at = serializers.DateTimeField(allow_null=True)
    closes_at = serializers.DateTimeField(allow_null=True)
    resumes_at = serializers.DateTimeField(allow_null=True, help_text="Set during lunch.")


class MemberSerializer(serializers.Serializer[Any]):
    uid = serializers.UUIDField(source="id")
    business_id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.choices)
    display_name = serializers.CharField()


class TeamMemberSerializer(MemberSerializer):
    email = serializers.CharField(source="user.email")


class SessionSerializer(serializers.Serializer[Any]):
    user = UserSerializer()
    member = MemberSerializer(allow_null=True)


class SignUpSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    password = NewPasswordField()
    display_name = NameField()
    invite_code = serializers.CharField(max_length=40, required=False, allow_blank=True)


class AccountDeletionSerializer(serializers.Serializer[Any]):
    password = PasswordField()


class InviteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    invite_code = serializers.CharField(source="code")
    expires_at = serializers.DateTimeField()


class InviteAcceptSerializer(serializers.Serializer[Any]):
    invite_code = serializers.CharField(max_length=40)


class ServicePointSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    business_id = serializers.UUIDField(read_only=True)
    name = NameField()


class ServiceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    business_id = serializers.UUIDField(read_only=True)
    name = NameField()
    price_cents = CentsField()
    duration_min = serializers.IntegerField(min_value=1, max_value=720)
