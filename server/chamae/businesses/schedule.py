"""Opening hours and the business date (`day_key`), in the business's time zone. No queries."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import TypedDict

from chamae.businesses.models import Business

ONE_DAY = timedelta(days=1)


class OpeningHours(TypedDict):
    """One weekday (0 is Sunday), with "HH:mm" times. `close` <= `open` means the next day."""

    weekday: int
    open: str
    close: str
    lunch_start: str | None
    lunch_end: str | None


@dataclass(frozen=True)
class Interval:
    """A half-open interval of UTC instants."""

    start: datetime
    end: datetime

    def __contains__(self, instant: datetime) -> bool:
        return self.start <= instant < self.end


@dataclass(frozen=True)
class Shift:
    day_key: date
    hours: Interval
    lunch: Interval | None


def to_instant(business: Business, local_date: date, local_time: time) -> datetime:
    return datetime.combine(local_date, local_time, business.zone).astimezone(UTC)


def get_shift(business: Business, day_key: date) -> Shift | None:
    """Return the shift that opens on `day_key`, or None when that weekday has no hours."""
    weekday = day_key.isoweekday() % 7
    all_hours: list[OpeningHours] = business.opening_hours
    hours = next((hours for hours in all_hours if hours["weekday"] == weekday), None)
    if hours is None:
        return None

    def resolve_time(clock_time: str) -> datetime:
        local_date = day_key if clock_time > hours["open"] else day_key + ONE_DAY
        return to_instant(business, local_date, time.fromisoformat(clock_time))

    opens_at = to_instant(business, day_key, time.fromisoformat(hours["open"]))
    lunch = None
    if hours["lunch_start"] and hours["lunch_end"]:
        lunch = Interval(resolve_time(hours["lunch_start"]), resolve_time(hours["lunch_end"]))
    return Shift(day_key, Interval(opens_at, resolve_time(hours["close"])), lunch)


def iterate_shifts(business: Business, first_day_key: date, day_count: int) -> Iterator[Shift]:
    for day_offset in range(day_count):
        if shift := get_shift(business, first_day_key + timedelta(days=day_offset)):
            yield shift


def get_day_key(business: Business, instant: datetime) -> date:
    """Return the local date, or the day before while that day's shift runs past midnight."""
    local_date = instant.astimezone(business.zone).date()
    previous_shift = get_shift(business, local_date - ONE_DAY)
    if previous_shift and instant in previous_shift.hours:
        return previous_shift.day_key
    return local_date


def get_closing_time(business: Business, day_key: date) -> datetime:
    """Return the end of the day's shift, or the midnight that ends a day with no hours."""
    shift = get_shift(business, day_key)
    return shift.hours.end if shift else to_instant(business, day_key + ONE_DAY, time.min)


def get_last_closed_day_key(business: Business, now: datetime) -> date:
    day_key = get_day_key(business, now)
    return day_key if get_closing_time(business, day_key) <= now else day_key - ONE_DAY
