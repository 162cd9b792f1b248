"""The moves of a ticket between states."""

from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from chamae.businesses.models import Business, Member, ServicePoint
from chamae.businesses.selectors import get_service_point
from chamae.core.errors import ConflictError
from chamae.queues.call_order import select_next_entry
from chamae.queues.models import OPEN_STATES, UNSERVED_STATES, EventType, Ticket, TicketState
from chamae.queues.selectors import get_queue_ticket
from chamae.queues.services.events import STATE_AFTER_UNDOABLE_EVENT, save_ticket_change
from chamae.queues.services.locks import lock_ticket, lock_waiting_rows

UNDO_TIMEOUT = timedelta(minutes=2)


@transaction.atomic(savepoint=False)
def call_next_ticket(*, member: Member, queue_id: UUID, service_point_id: UUID) -> Ticket:
    service_point = get_service_point(member.business, service_point_id)
    queue, waiting_rows = lock_waiting_rows(member.business, queue_id)
    next_row = select_next_entry(waiting_rows, timezone.now())
    if next_row is None:
        raise ConflictError("queue_empty", "No waiting ticket can be called.")
    return _save_call(get_queue_ticket(queue, next_row.id), member, service_point)


@transaction.atomic
def call_ticket(
    *, member: Member, ticket_id: UUID, service_point_id: UUID, expected_version: int | None = None
) -> Ticket:
    ticket = lock_ticket(member.business, ticket_id, expected_version)
    _require_state(ticket, [TicketState.WAITING])
    return _save_call(ticket, member, get_service_point(member.business, service_point_id))


@transaction.atomic
def recall_ticket(
    *, business: Business, ticket_id: UUID, expected_version: int | None = None
) -> Ticket:
    ticket = lock_ticket(business, ticket_id, expected_version)
    _require_state(ticket, [TicketState.CALLED])
    return save_ticket_change(
        ticket, EventType.RECALL, call_count=ticket.call_count + 1, call_notice_pending=True
    )


@transaction.atomic
def start_service(
    *, business: Business, ticket_id: UUID, expected_version: int | None = None
) -> Ticket:
    ticket = lock_ticket(business, ticket_id, expected_version)
    _require_state(ticket, [TicketState.CALLED])
    return save_ticket_change(
        ticket, EventType.ARRIVAL, state=TicketState.IN_SERVICE, started_at=timezone.now()
    )


@transaction.atomic
def finish_service(
    *, business: Business, ticket_id: UUID, expected_version: int | None = None
) -> Ticket:
    ticket = lock_ticket(business, ticket_id, expected_version)
    _require_state(ticket, [TicketState.IN_SERVICE])
    return save_ticket_change(
        ticket, EventType.FINISH, state=TicketState.DONE, finished_at=timezone.now()
    )


@transaction.atomic
def mark_no_show(
    *, business: Business, ticket_id: UUID, expected_version: int | None = None
) -> Ticket:
    ticket = lock_ticket(business, ticket_id, expected_version)
    _require_state(ticket, [TicketState.CALLED])
    return save_ticket_change(
        ticket, EventType.NO_SHOW, state=TicketState.NO_SHOW, finished_at=timezone.now()
    )


@transaction.atomic
def mark_gave_up(
    *, business: Business, ticket_id: UUID, expected_version: int | None = None
) -> Ticket:
    ticket = lock_ticket(business, ticket_id, expected_version)
    _require_state(ticket, UNSERVED_STATES)
    return save_ticket_change(
        ticket, EventType.GIVE_UP, state=TicketState.GAVE_UP, finished_at=timezone.now()
    )


@transaction.atomic
def skip_turn(
    *, business: Business, ticket_id: UUID, expected_version: int | None = None
) -> Ticket:
    """Return a called ticket to the end of its list. A booking loses its precedence."""
    ticket = lock_ticket(business, ticket_id, expected_version)
    _require_state(ticket, [TicketState.CALLED])
    enqueue_sequence = ticket.queue.next_enqueue_sequence
    ticket.queue.save_changes(next_enqueue_sequence=enqueue_sequence + 1)
    return save_ticket_change(
        ticket,
        EventType.SKIP,
        state=TicketState.WAITING,
        enqueued_at=timezone.now(),
        enqueue_sequence=enqueue_sequence,
        scheduled_at=None,
        called_at=None,
        service_point=None,
        attendant=None,
        near_notified=False,
    )


@transaction.atomic
def undo_last_action(
    *, business: Business, ticket_id: UUID, expected_version: int | None = None
) -> Ticket:
    """Restore the columns that the ticket's last state move changed."""
    ticket = lock_ticket(business, ticket_id, expected_version)
    state_moves = ticket.events.exclude(type__in=[EventType.RECALL, EventType.EDIT])
    event = state_moves.order_by("-sequence").first()
    # A day close or a cancellation changes the state and records no state move.
    if event is None or STATE_AFTER_UNDOABLE_EVENT.get(event.type) != ticket.state:
        raise ConflictError("invalid_transition", "The ticket's last action can't be undone.")
    if timezone.now() - event.occurred_at > UNDO_TIMEOUT:
        raise ConflictError("invalid_transition", f"The action is older than {UNDO_TIMEOUT}.")
    restored_values = {
        field.attname: field.to_python(event.previous_values[field.name])
        for field in Ticket._meta.fields
        if field.name in event.previous_values
    }
    return save_ticket_change(ticket, EventType.UNDO, **restored_values)


@transaction.atomic
def correct_ticket(
    *, business: Business, ticket_id: UUID, expected_version: int | None = None, **changes: Any
) -> Ticket:
    """Change the name, phone or priority. The ticket keeps its code and its entry time."""
    ticket = lock_ticket(business, ticket_id, expected_version)
    _require_state(ticket, OPEN_STATES)
    if not changes.get("priority", ticket.priority):
        changes["priority_reason"] = None
    return save_ticket_change(ticket, EventType.EDIT, **changes)


def _save_call(ticket: Ticket, member: Member, service_point: ServicePoint) -> Ticket:
    return save_ticket_change(
        ticket,
        EventType.CALL,
        state=TicketState.CALLED,
        called_at=timezone.now(),
        service_point=service_point,
        attendant=member,
        call_count=ticket.call_count + 1,
        call_notice_pending=True,
    )


def _require_state(ticket: Ticket, allowed_states: Collection[TicketState]) -> None:
    if ticket.state not in allowed_states:
        raise ConflictError(
            "invalid_transition",
            f"The ticket is {ticket.state}; this action needs {' or '.join(allowed_states)}.",
        )
