"""The events that apps and TVs announce."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from chamae.businesses.models import Business
from chamae.queues.models import EventType, TicketEvent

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


def list_recent_events(business: Business, *, max_sequence: int) -> list[RecentEvent]:
    """Return the latest announced events, oldest first."""
    events = TicketEvent.objects.filter(
        business=business, sequence__lte=max_sequence, type__in=ANNOUNCED_EVENT_TYPES
    )
    rows = events.order_by("-sequence").values_list(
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
    )
    return [RecentEvent(*row) for row in reversed(rows[:RECENT_EVENT_COUNT])]
