"""Changes a booking, alone or with the later occurrences of its series."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from chamae.appointments.models import Appointment
from chamae.appointments.services.booking import EditScope, require_not_called
from chamae.appointments.services.locks import lock_appointment
from chamae.appointments.services.series import (
    filter_later_occurrences,
    restart_series,
    start_series,
    stop_series_at,
)
from chamae.appointments.services.tickets import cancel_waiting_ticket
from chamae.appointments.slots import require_slot
from chamae.businesses.models import Business, Service
from chamae.businesses.services.catalog import get_active_item
from chamae.core.changes import publish_change
from chamae.core.errors import ConflictError, FieldError
from chamae.queues.models import OPEN_STATES, EventType
from chamae.queues.services.events import save_ticket_change
from chamae.queues.services.locks import lock_queue

SCHEDULE_FIELDS = {"queue_id", "start", "end"}


@transaction.atomic
def update_appointment(
    *, business: Business, appointment_id: UUID, scope: str = EditScope.THIS, **fields: Any
) -> Appointment:
    """`fields` may hold queue_id, service_id, start, customer_name, phone and recurrence."""
    appointment = lock_appointment(business, appointment_id)
    if appointment.cancelled_at:
        raise ConflictError("booking_cancelled", "The appointment is cancelled.")
    series = appointment.series
    current_recurrence = series.interval_days if series else None
    recurrence = fields.pop("recurrence", current_recurrence)
    changes = _find_changes(appointment, fields)

    if series is None:
        _apply_changes(appointment, changes)
        if recurrence:
            start_series(appointment, recurrence)
    elif scope == EditScope.THIS:
        if recurrence != current_recurrence:
            raise FieldError("scope", "invalid", "A change of recurrence needs scope 'following'.")
        _apply_changes(appointment, changes)
    elif recurrence != current_recurrence or changes.keys() & SCHEDULE_FIELDS:
        _reschedule_series(appointment, changes, recurrence)
    else:
        series.save_changes(**changes)
        for occurrence in [appointment, *filter_later_occurrences(appointment)]:
            _save_details(occurrence, changes)
    publish_change(business.id)
    return appointment


def _find_changes(appointment: Appointment, fields: dict[str, Any]) -> dict[str, Any]:
    """Return the columns that differ. The duration changes only with the service."""
    duration = appointment.duration
    if fields.get("service_id", appointment.service_id) != appointment.service_id:
        service = get_active_item(Service, appointment.business, fields["service_id"])
        duration = timedelta(minutes=service.duration_min)
    columns = {**fields, "end": fields.get("start", appointment.start) + duration}
    return {name: value for name, value in columns.items() if getattr(appointment, name) != value}


def _reschedule_series(
    appointment: Appointment, changes: dict[str, Any], recurrence: int | None
) -> None:
    later_occurrences = filter_later_occurrences(appointment).filter(cancelled_at__isnull=True)
    for occurrence in later_occurrences.filter(start__gte=timezone.now()):
        if not occurrence.has_been_called:
            cancel_waiting_ticket(occurrence)
            occurrence.delete()
    _apply_changes(appointment, changes)
    if recurrence:
        restart_series(appointment, recurrence)
    else:
        stop_series_at(appointment)
        appointment.save_changes(series=None, occurrence_index=None)


def _apply_changes(appointment: Appointment, changes: dict[str, Any]) -> None:
    if not changes.keys() & SCHEDULE_FIELDS:
        _save_details(appointment, changes)
        return

    is_move = "start" in changes or "queue_id" in changes
    queue = lock_queue(appointment.business, changes.get("queue_id", appointment.queue_id))
    start = changes.get("start", appointment.start)
    if is_move:
        require_not_called(appointment)
    require_slot(
        locked_queue=queue,
        start=start,
        duration=changes.get("end", appointment.end) - start,
        # A booking that has begun may still change its service or its queue.
        earliest_start=timezone.now() if "start" in changes else start,
        ignored_appointment_id=appointment.id,
    )
    if is_move:
        cancel_waiting_ticket(appointment)
        changes = {**changes, "ticket": None}
    appointment.queue = queue
    _save_details(appointment, changes)


def _save_details(appointment: Appointment, changes: dict[str, Any]) -> None:
    appointment.save_changes(**changes)
    ticket = appointment.ticket
    if ticket and ticket.state in OPEN_STATES and changes.keys() & {"customer_name", "phone"}:
        save_ticket_change(
            ticket, EventType.EDIT, name=appointment.customer_name, phone=appointment.phone
        )
