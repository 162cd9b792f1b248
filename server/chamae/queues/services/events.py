"""Every ticket write ends here."""

from typing import Any

from django.utils import timezone

from chamae.core.changes import publish_change
from chamae.core.compiled_writes import insert_instance, update_instance
from chamae.queues.models import EventType, Ticket, TicketEvent, TicketState
from chamae.queues.notices import schedule_queue_notices

STATE_AFTER_UNDOABLE_EVENT: dict[str, TicketState] = {
    EventType.CALL: TicketState.CALLED,
    EventType.ARRIVAL: TicketState.IN_SERVICE,
    EventType.SKIP: TicketState.WAITING,
    EventType.NO_SHOW: TicketState.NO_SHOW,
    EventType.GIVE_UP: TicketState.GAVE_UP,
}

# The changes that call a ticket, or can move one closer to its turn.
NOTICE_EVENT_TYPES = {
    EventType.CALL,
    EventType.RECALL,
    EventType.SKIP,
    EventType.GIVE_UP,
    EventType.UNDO,
    EventType.EDIT,
}


def save_ticket_change(ticket: Ticket, event_type: EventType, **changes: Any) -> Ticket:
    """Apply `changes` to a ticket whose queue is locked, and record the event."""
    previous_values = {}
    if event_type in STATE_AFTER_UNDOABLE_EVENT:
        previous_values = {name: ticket.serializable_value(name) for name in changes}
    changes |= {"version": ticket.version + 1, "updated_at": timezone.now()}
    for field_name, value in changes.items():
        setattr(ticket, field_name, value)
    update_instance(ticket, *changes)
    record_ticket_event(ticket, event_type, previous_values)
    if event_type in NOTICE_EVENT_TYPES:
        schedule_queue_notices(ticket.queue)
    return ticket


def record_ticket_event(
    ticket: Ticket, event_type: EventType, previous_values: dict[str, Any] | None = None
) -> None:
    business_id = ticket.queue.business_id
    event = TicketEvent(
        business_id=business_id,
        sequence=publish_change(business_id),
        type=event_type,
        occurred_at=ticket.updated_at,
        ticket=ticket,
        previous_values=previous_values or {},
    )
    insert_instance(event)


def forbid_undo(ticket: Ticket) -> None:
    """Make a no-show or a give-up final, by deleting the event that undo reads."""
    ticket.events.filter(type__in=[EventType.NO_SHOW, EventType.GIVE_UP]).delete()
