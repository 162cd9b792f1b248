from dataclasses import replace
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from chamae.businesses.availability import Availability, AvailabilityStatus
from chamae.businesses.models import Business
from chamae.core.compiled_queries import compile_model_query, compile_row_query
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


@compile_model_query(Queue)
def list_active_queues(business: Business) -> QuerySet[Queue]:
    return filter_active_queues(business)


def get_queue_ticket(queue: Queue, ticket_id: UUID) -> Ticket:
    """Return a ticket that is known to be in `queue`, with its queue and service point."""
    [ticket] = _list_tickets(ticket_id)
    ticket.queue = queue
    return ticket


def is_ticket_id_taken(ticket_id: UUID) -> bool:
    return bool(_list_tickets(ticket_id))


def list_waiting_rows(queue_id: UUID) -> list[WaitingRow]:
    return [WaitingRow._make(row) for row in _list_waiting_tuples(queue_id)]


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


@compile_model_query(Ticket, "service_point")
def _list_tickets(ticket_id: UUID) -> QuerySet[Ticket]:
    return Ticket.objects.filter(id=ticket_id)


@compile_row_query
def _list_waiting_tuples(queue_id: UUID) -> QuerySet[Ticket, Any]:
    tickets = Ticket.objects.filter(queue_id=queue_id, state=TicketState.WAITING)
    return tickets.values_list(*WaitingRow._fields)
