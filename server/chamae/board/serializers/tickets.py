from typing import Any

from rest_framework import serializers
from rest_framework.fields import SkipField

from chamae.core.fields import InstantField, NameField, PhoneField
from chamae.core.serializers import RowSerializer
from chamae.queues.models import PriorityReason, Ticket, TicketSource, TicketState


class BookingIdField(serializers.UUIDField):
    """An id from the ticket's appointment. A walk-in omits it, which saves a query."""

    def __init__(self, source: str) -> None:
        super().__init__(source=source, required=False, allow_null=True)

    def get_attribute(self, instance: Ticket) -> Any:
        if instance.source != TicketSource.BOOKING:
            raise SkipField
        return super().get_attribute(instance)


class WaitEstimateSerializer(RowSerializer):
    min_minutes = serializers.IntegerField()
    max_minutes = serializers.IntegerField()


# Anybody may read these fields, so none may hold personal data.
class PublicTicketSerializer(RowSerializer):
    id = serializers.UUIDField()
    code = serializers.CharField()
    state = serializers.ChoiceField(TicketState.choices)
    position = serializers.IntegerField(allow_null=True, help_text="People ahead, while waiting.")
    estimate = WaitEstimateSerializer(allow_null=True)
    called_at = serializers.DateTimeField(allow_null=True)
    service_point_name = serializers.CharField(source="service_point.name", allow_null=True)
    call_count = serializers.IntegerField(help_text="Rises with each call and recall.")
    version = serializers.IntegerField(help_text="Rises with each change, a recall included.")


class TicketSerializer(PublicTicketSerializer):
    """A ticket as staff see it. `estimate` is set only in lists and snapshots."""

    call_count = None  # type: ignore[assignment]
    queue_id = serializers.UUIDField()
    name = serializers.CharField()
    phone = serializers.CharField(allow_null=True)
    priority = serializers.BooleanField()
    priority_reason = serializers.ChoiceField(PriorityReason.choices, allow_null=True)
    source = serializers.ChoiceField(TicketSource.choices)  # type: ignore[assignment]
    joined_at = serializers.DateTimeField()
    scheduled_at = serializers.DateTimeField(allow_null=True)
    checked_in_at = serializers.DateTimeField(allow_null=True)
    appointment_id = BookingIdField("appointment.id")
    booked_service_id = BookingIdField("appointment.service_id")
    started_at = serializers.DateTimeField(allow_null=True)
    finished_at = serializers.DateTimeField(allow_null=True)
    service_point_id = serializers.UUIDField(allow_null=True)
    attendant_uid = serializers.UUIDField(source="attendant_id", allow_null=True)
    near_notified = serializers.BooleanField()


class JoinSerializer(serializers.Serializer[Any]):
    name = NameField()
    phone = PhoneField(help_text="Errors: invalid_phone, phone_missing_area_code.")
    priority = serializers.BooleanField(required=False)
    priority_reason = serializers.ChoiceField(
        PriorityReason.choices, required=False, allow_null=True
    )


class TicketCreateSerializer(JoinSerializer):
    id = serializers.UUIDField(source="ticket_id", required=False)
    joined_at = InstantField(required=False, help_text="Clamped to the server's time.")


class TicketActionSerializer(serializers.Serializer[Any]):
    expected_version = serializers.IntegerField(required=False, min_value=1, max_value=2**31 - 1)


class TicketCorrectionSerializer(JoinSerializer, TicketActionSerializer):
    pass


class CallNextSerializer(serializers.Serializer[Any]):
    service_point_id = serializers.UUIDField()


class TicketCallSerializer(CallNextSerializer, TicketActionSerializer):
    pass
