from datetime import date
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chamae.appointments.models import (
    RECURRENCE_DAYS,
    Appointment,
    AppointmentSource,
    AppointmentState,
)
from chamae.appointments.services.booking import EditScope
from chamae.core.errors import FieldError
from chamae.core.fields import (
    BoundedDateField,
    InstantField,
    NameField,
    PhoneField,
    SingleLineField,
)
from chamae.core.serializers import RowSerializer
from chamae.queues.models import TicketState

MAX_RANGE_DAYS = 125


class AppointmentSummarySerializer(RowSerializer):
    id = serializers.UUIDField()
    queue_name = serializers.CharField(source="queue.name")
    service_name = serializers.CharField(source="service.name")
    customer_name = serializers.CharField(help_text="Empty 90 days after the appointment.")
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    duration_min = serializers.IntegerField()
    state = serializers.ChoiceField(AppointmentState.choices)
    ticket_code = serializers.CharField(source="ticket.code", allow_null=True)
    ticket_state = serializers.ChoiceField(
        TicketState.choices, source="ticket.state", allow_null=True
    )


class AppointmentSerializer(AppointmentSummarySerializer):
    business_id = serializers.UUIDField()
    queue_id = serializers.UUIDField()
    service_id = serializers.UUIDField()
    phone = serializers.CharField(allow_null=True)
    day_key = serializers.DateField()
    recurrence = serializers.ChoiceField(
        RECURRENCE_DAYS, source="series.interval_days", allow_null=True
    )
    series_id = serializers.UUIDField(allow_null=True)
    skipped_dates = serializers.SerializerMethodField(
        help_text="Later dates of the series that were closed, blocked or taken."
    )
    source = serializers.ChoiceField(AppointmentSource.choices)  # type: ignore[assignment]
    ticket_id = serializers.UUIDField(allow_null=True)
    booking_url = serializers.CharField(help_text="The customer's own page.")

    @extend_schema_field(serializers.ListField(child=serializers.DateField()))
    def get_skipped_dates(self, appointment: Appointment) -> list[date]:
        skipped_dates = appointment.series.skipped_dates if appointment.series else []
        return [day for day in skipped_dates if day > appointment.local_date]


class BookingSerializer(serializers.Serializer[Any]):
    service_id = serializers.UUIDField()
    customer_name = NameField()
    phone = PhoneField(help_text="Errors: invalid_phone, phone_missing_area_code.")
    start = InstantField()


class AppointmentCreateSerializer(BookingSerializer):
    queue_id = serializers.UUIDField()
    recurrence = serializers.ChoiceField(RECURRENCE_DAYS, required=False, allow_null=True)


class EditScopeSerializer(serializers.Serializer[Any]):
    scope = serializers.ChoiceField(EditScope.choices, required=False, help_text="Default: this.")


class AppointmentUpdateSerializer(AppointmentCreateSerializer, EditScopeSerializer):
    pass


class DateRangeSerializer(serializers.Serializer[Any]):
    start_date = BoundedDateField()
    end_date = BoundedDateField(help_text=f"Inclusive. At most {MAX_RANGE_DAYS} days in all.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not 0 <= (attrs["end_date"] - attrs["start_date"]).days < MAX_RANGE_DAYS:
            raise FieldError(
                "end_date",
                "date_out_of_range",
                f"endDate must be 0 to {MAX_RANGE_DAYS - 1} days after startDate.",
            )
        return attrs


class SlotQuerySerializer(serializers.Serializer[Any]):
    date = BoundedDateField()
    service_id = serializers.UUIDField()


class StaffSlotQuerySerializer(SlotQuerySerializer):
    appointment_id = serializers.UUIDField(
        required=False, help_text="An appointment to move. Its own time counts as free."
    )


class SlotSerializer(serializers.Serializer[Any]):
    start = serializers.DateTimeField()


class BlockedDateSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    business_id = serializers.UUIDField(read_only=True)
    date = BoundedDateField()
    reason = SingleLineField(max_length=80, required=False, allow_blank=True, allow_null=True)


class BlockedDaySerializer(BlockedDateSerializer):
    appointments = AppointmentSerializer(many=True, help_text="The date's uncancelled bookings.")


class IntervalSerializer(serializers.Serializer[Any]):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()


class AgendaDaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    hours = IntervalSerializer(source="shift.hours", allow_null=True)
    lunch = IntervalSerializer(source="shift.lunch", allow_null=True)
    blocked_day = BlockedDateSerializer(allow_null=True)
    appointments = AppointmentSerializer(many=True, help_text="Without cancelled ones.")
