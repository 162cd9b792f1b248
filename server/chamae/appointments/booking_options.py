"""What the public booking page offers before the customer picks a day."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db import models
from django.utils import timezone

from chamae.appointments.selectors import list_dates
from chamae.appointments.slots import QueueCalendar, get_last_public_date, load_calendar
from chamae.businesses.models import Service
from chamae.businesses.schedule import get_day_key, get_shift
from chamae.businesses.services.catalog import filter_active_items
from chamae.queues.models import Queue


class DayStatus(models.TextChoices):
    AVAILABLE = "available"
    FULL = "full"
    CLOSED = "closed"
    BLOCKED = "blocked"


@dataclass(frozen=True)
class BookingDay:
    date: date
    status: DayStatus
    first_slot: datetime | None = None


@dataclass(frozen=True)
class BookingOptions:
    services: list[Service]
    days: list[BookingDay]


def load_booking_options(*, queue: Queue, service_id: UUID | None = None) -> BookingOptions:
    """The days are those of `service_id`, or of the shortest service when it names none."""
    services = list(filter_active_items(Service, queue.business))
    if not services or not queue.business.opening_hours:
        return BookingOptions(services=[], days=[])
    shortest_service = min(services, key=lambda service: service.duration_min)
    service = next((item for item in services if item.id == service_id), shortest_service)
    duration = timedelta(minutes=service.duration_min)

    now = timezone.now()
    today, last_date = get_day_key(queue.business, now), get_last_public_date(queue.business, now)
    calendar = load_calendar(queue, today, last_date)
    days = [_build_day(calendar, day, duration, now) for day in list_dates(today, last_date)]
    return BookingOptions(services, days)


def _build_day(
    calendar: QueueCalendar, day_key: date, duration: timedelta, now: datetime
) -> BookingDay:
    if day_key in calendar.blocked_dates:
        return BookingDay(day_key, DayStatus.BLOCKED)
    if get_shift(calendar.business, day_key) is None:
        return BookingDay(day_key, DayStatus.CLOSED)
    first_slot = next(calendar.iterate_slots(day_key, duration, now), None)
    return BookingDay(day_key, DayStatus.AVAILABLE if first_slot else DayStatus.FULL, first_slot)
