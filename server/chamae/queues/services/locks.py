"""Every ticket write starts here, inside a transaction: the queue's row lock orders them all.

Locking also gives up the queue's expired tickets. The caller's write publishes that too, and if it
fails, the next read expires them again.
"""

from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from chamae.businesses.models import Business
from chamae.businesses.schedule import get_last_closed_day_key
from chamae.core.errors import ConflictError
from chamae.queues.models import UNSERVED_STATES, Queue, Ticket, TicketState
from chamae.queues.selectors import WaitingRow, filter_active_queues, list_waiting_rows
from chamae.queues.services.day_close import expire_queue_tickets


def lock_queue(business: Business, queue_id: UUID) -> Queue:
    queue = _lock_matching_queue(business, id=queue_id)
    expire_queue_tickets(business=business, locked_queue=queue)
    return queue


def lock_waiting_rows(business: Business, queue_id: UUID) -> tuple[Queue, list[WaitingRow]]:
    """Equal to `lock_queue` and then `list_waiting_rows`, in one query less on an ordinary day."""
    queue = _lock_matching_queue(business, id=queue_id)
    unserved_tickets = Ticket.objects.filter(queue_id=queue.id, state__in=UNSERVED_STATES)
    rows = unserved_tickets.values_list("day_key", "state", *WaitingRow._fields)
    last_closed_day_key = get_last_closed_day_key(business, timezone.now())
    has_leftover_ticket = any(day_key <= last_closed_day_key for day_key, *_ in rows)
    if has_leftover_ticket and expire_queue_tickets(business=business, locked_queue=queue):
        return queue, list_waiting_rows(queue.id)
    return queue, [WaitingRow(*row) for _, state, *row in rows if state == TicketState.WAITING]


def lock_all_queues(business: Business) -> list[Queue]:
    """Lock the queues in id order, as every transaction that locks several of them does."""
    return list(filter_active_queues(business).order_by("id").select_for_update(no_key=True))


def lock_ticket(business: Business, ticket_id: UUID, expected_version: int | None = None) -> Ticket:
    """Lock the ticket's queue, then load the ticket."""
    queue = _lock_matching_queue(business, tickets__id=ticket_id)
    expire_queue_tickets(business=business, locked_queue=queue)
    ticket = queue.tickets.select_related("service_point").get(id=ticket_id)
    if expected_version is not None and ticket.version != expected_version:
        raise ConflictError(
            "version_conflict",
            f"expectedVersion is {expected_version}, but the ticket's version is {ticket.version}.",
        )
    return ticket


def _lock_matching_queue(business: Business, **lookup: Any) -> Queue:
    queues = filter_active_queues(business).select_for_update(of=["self"], no_key=True)
    queue = get_object_or_404(queues, **lookup)
    queue.business = business
    return queue
