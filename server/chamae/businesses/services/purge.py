"""Removes the rows of a deleted business, one bounded batch per transaction."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from chamae.businesses.models import Business
from chamae.core.models import ChangeCounter
from chamae.notifications.services import delete_subscriptions

BATCH_SIZE = 1000
# A register's deletion cascades to a day's payments.
REGISTER_BATCH_SIZE = 5


def filter_deleted_businesses() -> QuerySet[Business]:
    return Business.objects.filter(deleted_at__isnull=False)


@transaction.atomic
def purge_next_batch(*, business_id: UUID) -> bool:
    """Delete a batch of history or, when none is left, the business with its remaining rows.

    Return whether to call again: False once the business is gone or another worker has locked it.
    """
    businesses = filter_deleted_businesses().select_for_update(no_key=True, skip_locked=True)
    business = businesses.filter(id=business_id).first()
    if business is None:
        return False
    # Payments and appointments refer to tickets, so they go first.
    if (
        _delete_batch(business.registers.order_by("day_key"), REGISTER_BATCH_SIZE)
        or _delete_batch(business.appointments.order_by("start"), BATCH_SIZE)
        or _delete_ticket_batch(business)
        or _delete_batch(business.expenses.order_by("due_date"), BATCH_SIZE)
    ):
        return True
    business.delete()
    ChangeCounter.objects.filter(business_id=business_id).delete()
    return False


def _delete_batch(rows: QuerySet[Any], batch_size: int) -> bool:
    """Delete the first `batch_size` of `rows`, and return whether there were any."""
    # The lock waits for a write in progress, so that the cascade misses no new row.
    row_ids = list(rows.select_for_update().values_list("id", flat=True)[:batch_size])
    rows.filter(id__in=row_ids).delete()
    return bool(row_ids)


def _delete_ticket_batch(business: Business) -> bool:
    for queue in business.queues.all():
        tickets = queue.tickets.order_by("day_key")
        if notify_tokens := list(tickets.values_list("notify_token", flat=True)[:BATCH_SIZE]):
            delete_subscriptions(notify_tokens=notify_tokens)
            tickets.filter(notify_token__in=notify_tokens).delete()
            return True
    return False
