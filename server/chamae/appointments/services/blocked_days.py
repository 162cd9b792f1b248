from datetime import date
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chamae.businesses.models import BlockedDay, Business
from chamae.businesses.schedule import get_day_key
from chamae.core.changes import publish_change
from chamae.core.errors import ConflictError, FieldError
from chamae.queues.services.locks import lock_all_queues

MAX_BLOCKED_DAY_COUNT = 400


def filter_upcoming_blocked_days(business: Business) -> QuerySet[BlockedDay]:
    return business.blocked_days.filter(date__gte=get_day_key(business, timezone.now()))


@transaction.atomic
def block_day(*, business: Business, day_key: date, reason: str | None = None) -> BlockedDay:
    """Block the date, or replace the reason of one that is blocked. Its bookings stay."""
    # No ticket or booking for the date can commit after this transaction.
    lock_all_queues(business)
    if day_key < get_day_key(business, timezone.now()):
        raise FieldError("date", "date_in_past", f"date {day_key} is before today.")
    other_days = filter_upcoming_blocked_days(business).exclude(date=day_key)
    if other_days.count() >= MAX_BLOCKED_DAY_COUNT:
        raise ConflictError("limit_reached", f"At most {MAX_BLOCKED_DAY_COUNT} days are blocked.")
    blocked_day, _ = business.blocked_days.update_or_create(
        date=day_key, defaults={"reason": reason or ""}
    )
    publish_change(business.id)
    return blocked_day


@transaction.atomic
def unblock_day(*, business: Business, blocked_day_id: UUID) -> None:
    get_object_or_404(business.blocked_days, id=blocked_day_id).delete()
    publish_change(business.id)
