from dataclasses import replace
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from chamae.businesses.availability import Availability, AvailabilityStatus
from chamae.businesses.models import Business
from chamae.queues.call_order import get_call_order_key
from chamae.queues.models import Queue, Ticket, TicketState

MAX_WAITING_COUNT = 1000


class WaitingRow(NamedTuple):
    """The columns that call order needs. Loading them is far cheaper than loading models."""

    id: UUID
    priority: bool
    enqueued_at: datetime
    enqueue_sequence: int
    scheduled_at: datetime | None
    checked_in_at: datetime | None


def filter_active_queues(business: Business) -> QuerySet[Queue]:
    return Queue.objects.filter_active().filter(business=business)


def filter_waiting_tickets(queue_id: UUID) -> QuerySet[Ticket]:
    return Ticket.objects.filter(queue_id=queue_id, state=TicketState.WAITING)


def list_waiting_rows(queue_id: UUID) -> list[WaitingRow]:
    rows = filter_waiting_tickets(queue_id).values_list(*WaitingRow._fields)
    return [WaitingRow._make(row) for row in rows]


def count_rows_ahead(ticket: Ticket, waiting_rows: list[WaitingRow], now: datetime) -> int:
    ticket_key = get_call_order_key(ticket, now)
    return sum(get_call_order_key(row, now) < ticket_key for row in waiting_rows)


def load_position(ticket: Ticket) -> Ticket:
    """Set `ticket.position` if the ticket is waiting and has none yet, and return the ticket."""
    if ticket.state == TicketState.WAITING and ticket.position is None:
        waiting_rows = list_waiting_rows(ticket.queue_id)
        ticket.position = count_rows_ahead(ticket, waiting_rows, timezone.now())
    return ticket


def get_queue_availability(
    business_availability: Availability, queue: Queue, waiting_count: int
) -> Availability:
    """Return whether customers can join `queue` by themselves."""
    if business_availability.status != AvailabilityStatus.OPEN:
        return business_availability
    if queue.is_paused:
        return replace(business_availability, status=AvailabilityStatus.QUEUE_PAUSED)
    if waiting_count >= MAX_WAITING_COUNT:
        return replace(business_availability, status=AvailabilityStatus.QUEUE_FULL)
    return business_availability
