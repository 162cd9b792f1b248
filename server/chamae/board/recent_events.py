"""The events that apps and TVs announce."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from chamae.appointments.models import Appointment
from chamae.businesses.models import Business
from chamae.queues.models import EventType, TicketEvent, TicketSource

ANNOUNCED_EVENT_TYPES = [EventType.JOIN, EventType.CALL, EventType.RECALL, EventType.BOOKING]
RECENT_EVENT_COUNT = 20


@dataclass(frozen=True)
class RecentEvent:
    sequence: int
    type: str
    occurred_at: datetime
    queue_id: UUID
    queue_name: str
    name: str
    source: str
    ticket_id: UUID | None = None
    code: str | None = None
    service_point_name: str | None = None
    start: datetime | None = None


def list_recent_events(business: Business, *, max_sequence: int) -> list[RecentEvent]:
    """Return the latest announced events, oldest first."""
    events = TicketEvent.objects.filter(
        business=business, sequence__lte=max_sequence, type__in=ANNOUNCED_EVENT_TYPES
    )
    # A booking was announced when it was made, so its ticket is not announced as a join.
    events = events.exclude(type=EventType.JOIN, ticket__source=TicketSource.BOOKING)
    rows = events.order_by("-sequence").values_list(
        "appointment_id",
        "sequence",
        "type",
        "occurred_at",
        "ticket__queue_id",
        "ticket__queue__name",
        "ticket__name",
        "ticket__source",
        "ticket_id",
        "ticket__code",
        "ticket__service_point__name",
        named=True,
    )[:RECENT_EVENT_COUNT]
    appointment_ids = [row.appointment_id for row in rows if row.appointment_id]
    appointments = Appointment.objects.select_related("queue").in_bulk(appointment_ids)

    recent_events = []
    for row in reversed(rows):
        if row.appointment_id is None:
            recent_events.append(RecentEvent(*row[1:]))
        elif appointment := appointments.get(row.appointment_id):
            recent_events.append(_build_booking_event(row.sequence, row.occurred_at, appointment))
    return recent_events


def _build_booking_event(
    sequence: int, occurred_at: datetime, appointment: Appointment
) -> RecentEvent:
    return RecentEvent(
        sequence=sequence,
        type=EventType.BOOKING,
        occurred_at=occurred_at,
        queue_id=appointment.queue_id,
        queue_name=appointment.queue.name,
        name=appointment.customer_name,
        source=TicketSource.BOOKING,
        start=appointment.start,
    )
