"""Whether the business takes customers now, from its hours and blocked days."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from django.db import models
from django.db.models import QuerySet

from chamae.businesses.models import BlockedDay, Business
from chamae.businesses.schedule import get_day_key, get_shift, iterate_shifts
from chamae.core.compiled_queries import compile_row_query

NEXT_OPENING_HORIZON_DAYS = 90


class AvailabilityStatus(models.TextChoices):
    """Each value but `open` is also the error code of a refused join."""

    OPEN = "open"
    DAY_BLOCKED = "day_blocked"
    OUTSIDE_OPENING_HOURS = "outside_opening_hours"
    QUEUE_PAUSED = "queue_paused"
    QUEUE_FULL = "queue_full"


@dataclass(frozen=True)
class Availability:
    status: AvailabilityStatus
    next_opening_at: datetime | None = None
    closes_at: datetime | None = None
    # The end of the lunch break that is in progress.
    resumes_at: datetime | None = None


def is_day_blocked(business: Business, day_key: date) -> bool:
    return business.blocked_days.filter(date=day_key).exists()


def get_business_availability(business: Business, now: datetime) -> Availability:
    day_key = get_day_key(business, now)
    blocked_dates = {blocked_date for (blocked_date,) in _list_blocked_dates(business, day_key)}

    if day_key in blocked_dates:
        status = AvailabilityStatus.DAY_BLOCKED
    elif not business.opening_hours:
        return Availability(AvailabilityStatus.OPEN)
    elif (shift := get_shift(business, day_key)) and now in shift.hours:
        resumes_at = shift.lunch.end if shift.lunch and now in shift.lunch else None
        return Availability(
            AvailabilityStatus.OPEN, closes_at=shift.hours.end, resumes_at=resumes_at
        )
    else:
        status = AvailabilityStatus.OUTSIDE_OPENING_HOURS
    return Availability(status, next_opening_at=_find_next_opening(business, now, blocked_dates))


@compile_row_query
def _list_blocked_dates(business: Business, first_date: date) -> QuerySet[BlockedDay, Any]:
    return BlockedDay.objects.filter(business=business, date__gte=first_date).values_list("date")


def _find_next_opening(
    business: Business, now: datetime, blocked_dates: set[date]
) -> datetime | None:
    for shift in iterate_shifts(business, get_day_key(business, now), NEXT_OPENING_HORIZON_DAYS):
        if shift.hours.start > now and shift.day_key not in blocked_dates:
            return shift.hours.start
    return None
