"""Every ticket write starts here, inside a transaction: the queue's row lock orders them all."""

from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from chamae.businesses.models import Business
from chamae.core.errors import ConflictError
from chamae.queues.models import Queue, Ticket
from chamae.queues.selectors import filter_active_queues
from chamae.queues.services.day_close import expire_queue_tickets


def lock_queue(business: Business, queue_id: UUID) -> Queue:
    return _lock_matching_queue(business, id=queue_id)


def lock_all_queues(business: Business) -> list[Queue]:
    """Lock the queues in id order, as every transaction that locks several of them does."""
    return list(filter_active_queues(business).order_by("id").select_for_update(no_key=True))


def lock_ticket(business: Business, ticket_id: UUID, expected_version: int | None = None) -> Ticket:
    """Lock the ticket's queue, then load the ticket."""
    queue = _lock_matching_queue(business, tickets__id=ticket_id)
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
    # The caller's write publishes this too. If it fails, the next read expires the tickets again.
    expire_queue_tickets(business=business, locked_queue=queue)
    return queue
