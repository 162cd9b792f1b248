from string import ascii_uppercase
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from chamae.businesses.models import Business
from chamae.businesses.services.catalog import check_name_is_free
from chamae.businesses.services.settings import lock_business
from chamae.core.changes import publish_change
from chamae.core.errors import ConflictError
from chamae.queues.models import OPEN_STATES, PRIORITY_LETTER, Queue
from chamae.queues.selectors import filter_active_queues
from chamae.queues.services.locks import lock_all_queues, lock_queue

QUEUE_LETTERS = ascii_uppercase.replace(PRIORITY_LETTER, "")


@transaction.atomic
def create_queue(*, business: Business, name: str) -> Queue:
    lock_business(business)
    queues = filter_active_queues(business)
    check_name_is_free(queues, name)
    free_letters = set(QUEUE_LETTERS) - {queue.letter for queue in queues}
    if not free_letters:
        raise ConflictError("limit_reached", f"A business has at most {len(QUEUE_LETTERS)} queues.")
    queue = Queue.objects.create(
        business=business,
        name=name,
        letter=min(free_letters),
        order=max((queue.order + 1 for queue in queues), default=0),
    )
    publish_change(business.id)
    return queue


@transaction.atomic
def update_queue(*, business: Business, queue_id: UUID, **changes: Any) -> Queue:
    lock_business(business)
    queue = lock_queue(business, queue_id)
    if "name" in changes:
        check_name_is_free(filter_active_queues(business).exclude(id=queue_id), changes["name"])
    queue.save_changes(**changes)
    publish_change(business.id)
    return queue


@transaction.atomic
def reorder_queues(*, business: Business, queue_ids: list[UUID]) -> None:
    lock_business(business)
    queues = lock_all_queues(business)
    if sorted(queue_ids) != [queue.id for queue in queues]:
        raise ConflictError("queue_list_changed", "queueIds must list every queue exactly once.")
    for queue in queues:
        queue.order = queue_ids.index(queue.id)
    Queue.objects.bulk_update(queues, ["order"])
    publish_change(business.id)


@transaction.atomic
def archive_queue(*, business: Business, queue_id: UUID) -> None:
    queue = lock_queue(business, queue_id)
    if queue.tickets.filter(state__in=OPEN_STATES).exists():
        raise ConflictError("queue_has_open_tickets", "The queue has open tickets.")
    queue.save_changes(archived_at=timezone.now())
    publish_change(business.id)
