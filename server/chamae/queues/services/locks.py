"""Every ticket write starts here, inside a transaction: the queue's row lock orders them all.

Locking also gives up the queue's expired tickets. The caller's write publishes that too, and if it
fails, the next read expires them again.
"""

from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from chamae.businesses.models import Business
from chamae.businesses.schedule import get_last_closed_day_key
from chamae.core.compiled_queries import compile_model_query, compile_row_query, get_first_or_404
from chamae.core.errors import ConflictError
from chamae.queues import selectors
from chamae.queues.models import UNSERVED_STATES, Queue, Ticket, TicketState
from chamae.queues.selectors import WaitingRow
from chamae.queues.services.day_close import expire_queue_tickets


def lock_queue(business: Business, queue_id: UUID) -> Queue:
    queue = _get_locked_queue(business, _lock_queues_by_id(business, queue_id))
    expire_queue_tickets(business=business, locked_queue=queue)
    return queue


def lock_waiting_rows(business: Business, queue_id: UUID) -> tuple[Queue, list[WaitingRow]]:
    """Equal to `lock_queue` and then `list_waiting_rows`, in one query less on an ordinary day."""
    queue = _get_locked_queue(business, _lock_queues_by_id(business, queue_id))
    last_closed_day_key = get_last_closed_day_key(business, timezone.now())
    rows = _list_waiting_or_leftover_rows(queue, last_closed_day_key)
    if any(row[0] <= last_closed_day_key for row in rows):
        expire_queue_tickets(business=business, locked_queue=queue)
        return queue, selectors.list_waiting_rows(queue.id)
    return queue, [WaitingRow._make(row[1:]) for row in rows]


def lock_all_queues(business: Business) -> list[Queue]:
    """Lock the queues in id order, as every transaction that locks several of them does."""
    return list(_filter_queues_for_update(business))


def lock_ticket(business: Business, ticket_id: UUID, expected_version: int | None = None) -> Ticket:
    """Lock the ticket's queue, then load the ticket."""
    queue = _get_locked_queue(business, _lock_queues_by_ticket_id(business, ticket_id))
    expire_queue_tickets(business=business, locked_queue=queue)
    ticket = selectors.get_queue_ticket(queue, ticket_id)
    if expected_version is not None and ticket.version != expected_version:
        raise ConflictError(
            "version_conflict",
            f"expectedVersion is {expected_version}, but the ticket's version is {ticket.version}.",
        )
    return ticket


def _filter_queues_for_update(business: Business) -> QuerySet[Queue]:
    return selectors.filter_active_queues(business).order_by("id").select_for_update(no_key=True)


@compile_model_query(Queue)
def _lock_queues_by_id(business: Business, queue_id: UUID) -> QuerySet[Queue]:
    return _filter_queues_for_update(business).filter(id=queue_id)


@compile_model_query(Queue)
def _lock_queues_by_ticket_id(business: Business, ticket_id: UUID) -> QuerySet[Queue]:
    queue_ids = Ticket.objects.filter(id=ticket_id).values("queue_id")
    return _filter_queues_for_update(business).filter(id__in=queue_ids)


@compile_row_query
def _list_waiting_or_leftover_rows(
    queue: Queue, last_closed_day_key: date
) -> QuerySet[Ticket, Any]:
    tickets = Ticket.objects.filter(
        Q(state=TicketState.WAITING) | Q(day_key__lte=last_closed_day_key),
        queue=queue,
        state__in=UNSERVED_STATES,
    )
    return tickets.values_list("day_key", *WaitingRow._fields)


def _get_locked_queue(business: Business, locked_queues: list[Queue]) -> Queue:
    queue = get_first_or_404(locked_queues)
    queue.business = business
    return queue
