from datetime import timedelta
from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.functional import cached_property
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from chamae.appointments.booking_options import load_booking_options
from chamae.appointments.calendar_file import build_calendar_file
from chamae.appointments.models import Appointment, AppointmentSource
from chamae.appointments.selectors import get_appointment
from chamae.appointments.serializers import BookingSerializer, SlotQuerySerializer, SlotSerializer
from chamae.appointments.services.booking import cancel_own_appointment, create_appointment
from chamae.appointments.slots import get_last_public_date, list_slots
from chamae.businesses.models import Service
from chamae.businesses.services.catalog import get_active_item
from chamae.core.idempotency import idempotent
from chamae.core.throttles import AddressThrottle
from chamae.core.views import parse_body, parse_query
from chamae.public.access import PublicQueueView, PublicView
from chamae.public.booking_serializers import (
    BookingOptionsQuerySerializer,
    BookingOptionsSerializer,
    OwnAppointmentSerializer,
)
from chamae.queues.models import Queue


class BookingThrottle(AddressThrottle):
    scope = "public_booking"


class AgendaModuleView(PublicView):
    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if not self.queue.business.agenda_enabled:
            raise NotFound("The business's agenda module is off.", "agenda_disabled")


class PublicAppointmentView(AgendaModuleView):
    """For a URL with the parameter `booking_token`, the customer's only credential."""

    @cached_property
    def appointment(self) -> Appointment:
        appointments = Appointment.objects.filter(queue__business__deleted_at__isnull=True)
        appointment = get_object_or_404(
            appointments.select_related("queue__business", "service", "ticket"),
            booking_token=self.kwargs["booking_token"],
        )
        appointment.business = appointment.queue.business
        return appointment

    @property
    def queue(self) -> Queue:
        return self.appointment.queue


def render_own_appointment(view: PublicView, appointment_id: UUID) -> Any:
    return OwnAppointmentSerializer(get_appointment(view.queue.business, appointment_id)).data


class BookingOptionsView(AgendaModuleView, PublicQueueView):
    @extend_schema(parameters=[BookingOptionsQuerySerializer], responses=BookingOptionsSerializer)
    def get(self, request: Request, slug: str) -> Response:
        """Every public booking route answers 404 agenda_disabled while the module is off."""
        query = parse_query(request, BookingOptionsQuerySerializer)
        options = load_booking_options(queue=self.queue, **query)
        return Response(BookingOptionsSerializer(options).data)


class PublicSlotListView(AgendaModuleView, PublicQueueView):
    @extend_schema(parameters=[SlotQuerySerializer], responses=SlotSerializer(many=True))
    def get(self, request: Request, slug: str) -> Response:
        """List the free slots of a business date. A date past the booking horizon has none."""
        query = parse_query(request, SlotQuerySerializer)
        service = get_active_item(Service, self.queue.business, query["service_id"])
        now = timezone.now()
        if query["date"] > get_last_public_date(self.queue.business, now):
            return Response([])
        slots = list_slots(
            queue=self.queue,
            day_key=query["date"],
            duration=timedelta(minutes=service.duration_min),
            earliest_start=now,
        )
        return Response(SlotSerializer([{"start": start} for start in slots], many=True).data)


class BookingView(AgendaModuleView, PublicQueueView):
    def get_throttles(self) -> list[BaseThrottle]:
        return [BookingThrottle()]

    @extend_schema(request=BookingSerializer, responses={201: OwnAppointmentSerializer})
    @idempotent(render_own_appointment)
    def post(self, request: Request, slug: str) -> Response:
        """Error: slot_unavailable."""
        appointment = create_appointment(
            business=self.queue.business,
            queue_id=self.queue.id,
            source=AppointmentSource.LINK,
            **parse_body(request, BookingSerializer),
        )
        return Response(OwnAppointmentSerializer(appointment).data, status=status.HTTP_201_CREATED)


class OwnAppointmentView(PublicAppointmentView):
    @extend_schema(responses=OwnAppointmentSerializer)
    def get(self, request: Request, booking_token: str) -> Response:
        return Response(OwnAppointmentSerializer(self.appointment).data)

    @extend_schema(responses={200: OwnAppointmentSerializer})
    @idempotent(render_own_appointment)
    def delete(self, request: Request, booking_token: str) -> Response:
        """Cancel the booking. Errors: booking_in_progress, booking_in_past."""
        appointment = cancel_own_appointment(
            business=self.queue.business, appointment_id=self.appointment.id
        )
        return Response(OwnAppointmentSerializer(appointment).data)


class CalendarFileView(PublicAppointmentView):
    @extend_schema(responses={(200, "text/calendar"): OpenApiTypes.STR})
    def get(self, request: Request, booking_token: str) -> HttpResponse:
        return HttpResponse(
            build_calendar_file(self.appointment),
            content_type="text/calendar; charset=utf-8",
            headers={"Content-Disposition": 'attachment; filename="chamae.ics"'},
        )
