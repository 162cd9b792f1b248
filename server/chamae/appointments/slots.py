"""The one definition of a free slot. Offering and booking use it, for staff and customers."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from chamae.appointments.selectors import filter_appointments
from chamae.businesses.models import Business
from chamae.businesses.schedule import ONE_DAY, Interval, get_day_key, get_shift
from chamae.core.errors import ConflictError
from chamae.queues.models import Queue

SLOT_STEP = timedelta(minutes=15)
PUBLIC_HORIZON = timedelta(days=30)


@dataclass(frozen=True)
class QueueCalendar:
    """A queue's bookings and the business's blocked dates, for the dates that were loaded."""

    business: Business
    blocked_dates: set[date]
    booked_intervals: list[Interval]

    def iterate_slots(
        self, day_key: date, duration: timedelta, earliest_start: datetime
    ) -> Iterator[datetime]:
        shift = get_shift(self.business, day_key)
        if shift is None or day_key in self.blocked_dates:
            return
        busy_intervals = [
            interval for interval in self.booked_intervals if _intersects(interval, shift.hours)
        ]
        if shift.lunch:
            busy_intervals.append(shift.lunch)

        start = _round_up_to_step(max(shift.hours.start, earliest_start))
        while start + duration <= shift.hours.end:
            slot = Interval(start, start + duration)
            if not any(_intersects(slot, interval) for interval in busy_intervals):
                yield start
            start += SLOT_STEP

    def has_slot(self, start: datetime, duration: timedelta, earliest_start: datetime) -> bool:
        day_key = get_day_key(self.business, start)
        return start in self.iterate_slots(day_key, duration, earliest_start)


def load_calendar(
    queue: Queue, start_date: date, end_date: date, ignored_appointment_id: UUID | None = None
) -> QueueCalendar:
    business = queue.business
    # After a change of hours, a booking of the day before may end within `start_date`.
    appointments = filter_appointments(business, start_date - ONE_DAY, end_date).filter(
        queue=queue, cancelled_at__isnull=True
    )
    blocked_days = business.blocked_days.filter(date__range=(start_date, end_date))
    return QueueCalendar(
        business=business,
        blocked_dates=set(blocked_days.values_list("date", flat=True)),
        booked_intervals=[
            Interval(start, end)
            for appointment_id, start, end in appointments.values_list("id", "start", "end")
            if appointment_id != ignored_appointment_id
        ],
    )


def list_slots(
    *,
    queue: Queue,
    day_key: date,
    duration: timedelta,
    earliest_start: datetime,
    ignored_appointment_id: UUID | None = None,
) -> list[datetime]:
    calendar = load_calendar(queue, day_key, day_key, ignored_appointment_id)
    return list(calendar.iterate_slots(day_key, duration, earliest_start))


def require_slot(
    *,
    locked_queue: Queue,
    start: datetime,
    duration: timedelta,
    earliest_start: datetime,
    ignored_appointment_id: UUID | None = None,
) -> None:
    day_key = get_day_key(locked_queue.business, start)
    calendar = load_calendar(locked_queue, day_key, day_key, ignored_appointment_id)
    if not calendar.has_slot(start, duration, earliest_start):
        raise ConflictError(
            "slot_unavailable", f"start {start.isoformat()} is not a free slot of {duration}."
        )


def get_last_public_date(business: Business, now: datetime) -> date:
    return get_day_key(business, now) + PUBLIC_HORIZON


def _intersects(first: Interval, second: Interval) -> bool:
    return first.start < second.end and second.start < first.end


def _round_up_to_step(instant: datetime) -> datetime:
    # Every UTC offset is a multiple of the step, so this is a quarter hour in every zone.
    return instant + (instant.replace(minute=0, second=0, microsecond=0) - instant) % SLOT_STEP
