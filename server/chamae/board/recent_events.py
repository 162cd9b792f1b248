"""The events that apps and TVs announce."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from chamae.appointments.models import Appointment
from chamae.businesses.models import Business
from chamae.core.compiled_queries import compile_row_query
from chamae.queues.models import EventType, TicketEvent, TicketSource

ANNOUNCED_EVENT_TYPES = [EventType.JOIN, EventType.CALL, EventType.RECALL, EventType.BOOKING]
RECENT_EVENT_COUNT = 20


class RecentEvent(NamedTuple):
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
    rows = _list_event_rows(business, max_sequence)
    appointment_ids = [appointment_id for appointment_id, *_ in rows if appointment_id]
    appointments = {}
    if appointment_ids:
        appointments = Appointment.objects.select_related("queue").in_bulk(appointment_ids)

    recent_events = []
    for appointment_id, *columns in reversed(rows):
        event = RecentEvent(*columns)
        if appointment_id is None:
            recent_events.append(event)
        elif appointment := appointments.get(appointment_id):
            recent_events.append(_build_booking_event(event, appointment))
    return recent_events


@compile_row_query
def _list_event_rows(business: Business, max_sequence: int) -> QuerySet[TicketEvent, Any]:
    events = TicketEvent.objects.filter(
        business=business, sequence__lte=max_sequence, type__in=ANNOUNCED_EVENT_TYPES
    )
    # A booking was announced when it was made, so its ticket is not announced as a join.
    events = events.exclude(type=EventType.JOIN, ticket__source=TicketSource.BOOKING)
    return events.order_by("-sequence").values_list(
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
    )[:RECENT_EVENT_COUNT]


def _build_booking_event(event: RecentEvent, appointment: Appointment) -> RecentEvent:
    return event._replace(
        queue_id=appointment.queue_id,
        queue_name=appointment.queue.name,
        name=appointment.customer_name,
        source=TicketSource.BOOKING,
        start=appointment.start,
    )
