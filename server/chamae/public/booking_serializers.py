from typing import Any

from django.utils import timezone
from rest_framework import serializers

from chamae.appointments.booking_options import DayStatus
from chamae.appointments.models import Appointment
from chamae.appointments.serializers import AppointmentSummarySerializer
from chamae.businesses.availability import is_day_blocked
from chamae.businesses.serializers import PublicBusinessSerializer, ServiceSerializer


class BookingOptionsQuerySerializer(serializers.Serializer[Any]):
    service_id = serializers.UUIDField(required=False, help_text="Default: the shortest service.")


class BookingDaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    status = serializers.ChoiceField(DayStatus.choices)
    first_slot = serializers.DateTimeField(allow_null=True)


class BookingOptionsSerializer(serializers.Serializer[Any]):
    services = ServiceSerializer(many=True, help_text="Empty while the business has no hours.")
    days = BookingDaySerializer(many=True, help_text="From today to the booking horizon.")


class OwnAppointmentSerializer(AppointmentSummarySerializer):
    booking_token = serializers.CharField()
    business = PublicBusinessSerializer()
    queue_slug = serializers.CharField(source="queue.public_slug")
    notify_token = serializers.CharField(source="ticket.notify_token", allow_null=True)
    is_day_blocked = serializers.SerializerMethodField()
    is_cancellable = serializers.SerializerMethodField()

    def get_is_day_blocked(self, appointment: Appointment) -> bool:
        return is_day_blocked(appointment.business, appointment.day_key)

    def get_is_cancellable(self, appointment: Appointment) -> bool:
        is_settled = appointment.cancelled_at is not None or appointment.has_been_called
        return not is_settled and timezone.now() < appointment.end
