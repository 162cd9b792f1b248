"""Gives up the tickets left over from a closed day. Reads, writes and a periodic task apply it."""

from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F, Max, QuerySet
from django.utils import timezone

from chamae.businesses.models import Business
from chamae.businesses.schedule import get_closing_time, get_last_closed_day_key, iterate_shifts
from chamae.core.changes import publish_change
from chamae.core.compiled_queries import compile_row_query
from chamae.queues.models import OPEN_STATES, UNSERVED_STATES, Queue, Ticket, TicketState

IDLE_TIMEOUT = timedelta(minutes=60)


def expire_queue_tickets(*, business: Business, locked_queue: Queue) -> bool:
    """Give up the queue's expired tickets and return whether there were any. Publishes nothing."""
    now = timezone.now()
    day_keys = [day_key for _, day_key in _find_expired_days(business, now, locked_queue.id)]
    if day_keys:
        locked_queue.tickets.filter(day_key__in=day_keys, state__in=UNSERVED_STATES).update(
            state=TicketState.GAVE_UP,
            finished_at=now,
            priority_reason=None,
            version=F("version") + 1,
        )
    return bool(day_keys)


def expire_business_tickets(*, business: Business) -> bool:
    """Give up the expired tickets of all queues, and return whether there were any."""
    queue_ids = {queue_id for queue_id, _ in _find_expired_days(business, timezone.now())}
    for queue_id in queue_ids:
        with transaction.atomic():
            queue = Queue.objects.select_for_update(no_key=True).get(id=queue_id)
            if expire_queue_tickets(business=business, locked_queue=queue):
                publish_change(business.id)
    return bool(queue_ids)


def erase_priority_reasons(*, business: Business) -> None:
    Ticket.objects.filter(
        queue__business=business,
        priority_reason__isnull=False,
        day_key__lte=get_last_closed_day_key(business, timezone.now()),
    ).exclude(state__in=OPEN_STATES).update(priority_reason=None)


@compile_row_query
def _list_leftover_days(business: Business, last_closed_day_key: date) -> QuerySet[Ticket, Any]:
    tickets = Ticket.objects.filter(
        queue__business=business, state__in=UNSERVED_STATES, day_key__lte=last_closed_day_key
    )
    return tickets.values_list("queue_id", "day_key").distinct()


def _find_expired_days(
    business: Business, now: datetime, only_queue_id: UUID | None = None
) -> list[tuple[UUID, date]]:
    leftover_days = _list_leftover_days(business, get_last_closed_day_key(business, now))
    return [
        (queue_id, day_key)
        for queue_id, day_key in leftover_days
        if only_queue_id in (None, queue_id)
        and _get_expiry_time(business, queue_id, day_key) <= now
    ]


def _get_expiry_time(business: Business, queue_id: UUID, day_key: date) -> datetime:
    closing_time = get_closing_time(business, day_key)
    later_tickets = Ticket.objects.filter(queue_id=queue_id, day_key__gte=day_key)
    last_activity_at: datetime = later_tickets.aggregate(latest=Max("updated_at"))["latest"]
    idle_expiry_time = max(closing_time, last_activity_at) + IDLE_TIMEOUT
    # An opening at the very instant of closing continues the service, so it expires nothing.
    later_openings = (
        shift.hours.start
        for shift in iterate_shifts(business, day_key, day_count=8)
        if shift.hours.start > closing_time
    )
    return min(idle_expiry_time, next(later_openings, idle_expiry_time))
