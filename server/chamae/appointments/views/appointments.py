from datetime import timedelta
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.appointments import selectors
from chamae.appointments.models import AppointmentSource
from chamae.appointments.serializers import (
    AgendaDaySerializer,
    AppointmentCreateSerializer,
    AppointmentSerializer,
    AppointmentUpdateSerializer,
    DateRangeSerializer,
    EditScopeSerializer,
    SlotSerializer,
    StaffSlotQuerySerializer,
)
from chamae.appointments.services.booking import cancel_appointment, create_appointment
from chamae.appointments.services.editing import update_appointment
from chamae.appointments.services.tickets import check_in_appointment
from chamae.appointments.slots import list_slots
from chamae.businesses.access import ALL_STAFF, StaffView
from chamae.businesses.models import Service
from chamae.businesses.services.catalog import get_active_item
from chamae.core.idempotency import idempotent
from chamae.core.views import parse_body, parse_query
from chamae.queues.selectors import filter_active_queues


def render_appointment(view: StaffView, appointment_id: UUID) -> Any:
    return AppointmentSerializer(selectors.get_appointment(view.business, appointment_id)).data


class AgendaView(StaffView):
    roles_by_method = {"GET": ALL_STAFF}

    @extend_schema(parameters=[DateRangeSerializer], responses=AgendaDaySerializer(many=True))
    def get(self, request: Request) -> Response:
        """List each business date of the range with its hours and bookings."""
        date_range = parse_query(request, DateRangeSerializer)
        days = selectors.list_agenda_days(self.business, **date_range)
        return Response(AgendaDaySerializer(days, many=True).data)


class AppointmentListView(StaffView):
    roles_by_method = {"GET": ALL_STAFF, "POST": ALL_STAFF}

    @extend_schema(parameters=[DateRangeSerializer], responses=AppointmentSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the range's appointments by start time, cancelled ones included."""
        date_range = parse_query(request, DateRangeSerializer)
        appointments = selectors.load_appointments(
            self.business, selectors.filter_appointments(self.business, **date_range)
        )
        return Response(AppointmentSerializer(appointments, many=True).data)

    @extend_schema(request=AppointmentCreateSerializer, responses={201: AppointmentSerializer})
    @idempotent(render_appointment)
    def post(self, request: Request) -> Response:
        """Error: slot_unavailable, also for the first date of a series."""
        appointment = create_appointment(
            business=self.business,
            source=AppointmentSource.COUNTER,
            **parse_body(request, AppointmentCreateSerializer),
        )
        return Response(AppointmentSerializer(appointment).data, status=status.HTTP_201_CREATED)


class AppointmentView(StaffView):
    roles_by_method = {"PATCH": ALL_STAFF}

    @extend_schema(request=AppointmentUpdateSerializer, responses=AppointmentSerializer)
    @idempotent(render_appointment)
    def patch(self, request: Request, appointment_id: UUID) -> Response:
        """Errors: slot_unavailable, booking_cancelled, booking_in_progress."""
        body = parse_body(request, AppointmentUpdateSerializer)
        update_appointment(business=self.business, appointment_id=appointment_id, **body)
        return Response(render_appointment(self, appointment_id))


class CancellationView(StaffView):
    roles_by_method = {"POST": ALL_STAFF}

    @extend_schema(request=EditScopeSerializer, responses=AppointmentSerializer)
    @idempotent(render_appointment)
    def post(self, request: Request, appointment_id: UUID) -> Response:
        """Error: booking_in_progress."""
        body = parse_body(request, EditScopeSerializer)
        cancel_appointment(business=self.business, appointment_id=appointment_id, **body)
        return Response(render_appointment(self, appointment_id))


class CheckInView(StaffView):
    roles_by_method = {"POST": ALL_STAFF}

    @extend_schema(request=None, responses=AppointmentSerializer)
    @idempotent(render_appointment)
    def post(self, request: Request, appointment_id: UUID) -> Response:
        """Errors: booking_cancelled, booking_not_today, day_blocked, invalid_transition."""
        check_in_appointment(business=self.business, appointment_id=appointment_id)
        return Response(render_appointment(self, appointment_id))


class SlotListView(StaffView):
    roles_by_method = {"GET": ALL_STAFF}

    @extend_schema(parameters=[StaffSlotQuerySerializer], responses=SlotSerializer(many=True))
    def get(self, request: Request, queue_id: UUID) -> Response:
        query = parse_query(request, StaffSlotQuerySerializer)
        queue = get_object_or_404(filter_active_queues(self.business), id=queue_id)
        queue.business = self.business
        slots = list_slots(
            queue=queue,
            day_key=query["date"],
            duration=self._get_duration(query["service_id"], query.get("appointment_id")),
            earliest_start=timezone.now(),
            ignored_appointment_id=query.get("appointment_id"),
        )
        return Response(SlotSerializer([{"start": start} for start in slots], many=True).data)

    def _get_duration(self, service_id: UUID, appointment_id: UUID | None) -> timedelta:
        """A moved appointment keeps its duration unless its service changes."""
        if appointment_id:
            appointment = selectors.get_appointment(self.business, appointment_id)
            if appointment.service_id == service_id:
                return appointment.duration
        service = get_active_item(Service, self.business, service_id)
        return timedelta(minutes=service.duration_min)
