"""Every ticket write starts here, inside a transaction: the queue's row lock orders them all.

Locking also gives up the queue's expired tickets. The caller's write publishes that too, and if it
fails, the next read expires them again.
"""

from uuid import UUID

from django.db.models import QuerySet

from chamae.businesses.models import Business
from chamae.core.compiled_queries import compile_model_query, get_first_or_404
from chamae.core.errors import ConflictError
from chamae.queues import selectors
from chamae.queues.models import Queue, Ticket
from chamae.queues.services.day_close import expire_queue_tickets


def lock_queue(business: Business, queue_id: UUID) -> Queue:
    return _prepare_queue(business, _lock_queues_by_id(business, queue_id))


def lock_all_queues(business: Business) -> list[Queue]:
    """Lock the queues in id order, as every transaction that locks several of them does."""
    return list(_filter_queues_for_update(business))


def lock_ticket(business: Business, ticket_id: UUID, expected_version: int | None = None) -> Ticket:
    """Lock the ticket's queue, then load the ticket."""
    queue = _prepare_queue(business, _lock_queues_by_ticket_id(business, ticket_id))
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
    queue_id = Ticket.objects.filter(id=ticket_id).values("queue_id")[:1]
    return _filter_queues_for_update(business).filter(id=queue_id)


def _prepare_queue(business: Business, locked_queues: list[Queue]) -> Queue:
    queue = get_first_or_404(locked_queues)
    queue.business = business
    expire_queue_tickets(business=business, locked_queue=queue)
    return queue
