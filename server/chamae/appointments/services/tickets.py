"""A booking's ticket: issued at check-in or shortly before the start, cancelled by a move."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from chamae.appointments.models import Appointment
from chamae.appointments.selectors import filter_appointments_between, get_day_bounds
from chamae.appointments.services.locks import lock_appointment
from chamae.businesses.availability import is_day_blocked
from chamae.businesses.models import Business
from chamae.businesses.schedule import get_day_key
from chamae.core.compiled_queries import compile_model_query
from chamae.core.errors import ConflictError
from chamae.queues.models import EventType, Queue, TicketSource, TicketState
from chamae.queues.services.events import forbid_undo, save_ticket_change
from chamae.queues.services.joining import issue_ticket
from chamae.queues.services.locks import lock_queue

TICKET_LEAD_TIME = timedelta(minutes=15)


def is_ticket_due(appointment: Appointment, now: datetime) -> bool:
    return appointment.ticket_id is None and appointment.start <= now + TICKET_LEAD_TIME


def filter_due_appointments(
    appointments: QuerySet[Appointment], latest_start: datetime
) -> QuerySet[Appointment]:
    return appointments.filter(
        ticket__isnull=True, cancelled_at__isnull=True, start__lte=latest_start
    )


def issue_due_tickets(*, business: Business, queue_id: UUID | None = None) -> bool:
    """Issue the tickets of today's due bookings, and return whether any was due.

    Inside a transaction, pass `queue_id`: without it, each queue needs a transaction of its own.
    """
    if not business.agenda_enabled:
        return False
    now = timezone.now()
    today = get_day_key(business, now)
    criteria = (business, *get_day_bounds(business, today), now + TICKET_LEAD_TIME)
    due_queue_ids = {appointment.queue_id for appointment in _list_due_appointments(*criteria)}
    if queue_id:
        due_queue_ids &= {queue_id}
    if not due_queue_ids or is_day_blocked(business, today):
        return False

    for due_queue_id in due_queue_ids:
        with transaction.atomic():
            queue = lock_queue(business, due_queue_id)
            for appointment in _list_due_appointments(*criteria):
                if appointment.queue_id == queue.id:
                    _issue_booking_ticket(appointment, queue, checked_in_at=None)
    return True


@transaction.atomic
def check_in_appointment(*, business: Business, appointment_id: UUID) -> Appointment:
    appointment = lock_appointment(business, appointment_id)
    now = timezone.now()
    if appointment.cancelled_at:
        raise ConflictError("booking_cancelled", "The appointment is cancelled.")
    if appointment.day_key != get_day_key(business, now):
        raise ConflictError("booking_not_today", f"The appointment is on {appointment.day_key}.")

    ticket = appointment.ticket
    if ticket is None:
        if is_day_blocked(business, appointment.day_key):
            raise ConflictError("day_blocked", f"{appointment.day_key} is blocked.")
        queue = lock_queue(business, appointment.queue_id)
        _issue_booking_ticket(appointment, queue, checked_in_at=now)
    elif ticket.state != TicketState.WAITING:
        raise ConflictError("invalid_transition", f"The booking's ticket is {ticket.state}.")
    elif ticket.checked_in_at is None:
        save_ticket_change(ticket, EventType.EDIT, checked_in_at=now, joined_at=now)
    return appointment


def cancel_waiting_ticket(appointment: Appointment) -> None:
    """Cancel the ticket if it is waiting. One that has left the queue can't return to it."""
    ticket = appointment.ticket
    if ticket and ticket.state == TicketState.WAITING:
        save_ticket_change(
            ticket, EventType.EDIT, state=TicketState.CANCELLED, finished_at=timezone.now()
        )
    elif ticket:
        forbid_undo(ticket)


@compile_model_query(Appointment)
def _list_due_appointments(
    business: Business, day_start: datetime, day_end: datetime, latest_start: datetime
) -> QuerySet[Appointment]:
    appointments = filter_appointments_between(business, day_start, day_end)
    appointments = appointments.filter(queue__archived_at__isnull=True).order_by("start")
    return filter_due_appointments(appointments, latest_start)


def _issue_booking_ticket(
    appointment: Appointment, locked_queue: Queue, checked_in_at: datetime | None
) -> None:
    ticket = issue_ticket(
        locked_queue=locked_queue,
        source=TicketSource.BOOKING,
        name=appointment.customer_name,
        phone=appointment.phone,
        joined_at=checked_in_at or appointment.start,
        scheduled_at=appointment.start,
        checked_in_at=checked_in_at,
    )
    appointment.save_changes(ticket=ticket)
