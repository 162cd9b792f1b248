from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from chamae.appointments.models import Appointment
from chamae.businesses.models import BlockedDay, Business
from chamae.businesses.schedule import ONE_DAY, Shift, get_shift, to_instant
from chamae.core.compiled_queries import compile_model_query

RELATED_NAMES = ("queue", "service", "series", "ticket")


@dataclass(frozen=True)
class AgendaDay:
    date: date
    shift: Shift | None
    blocked_day: BlockedDay | None
    appointments: list[Appointment]


@dataclass(frozen=True)
class BlockedDayDetails:
    id: UUID
    business_id: UUID
    date: date
    reason: str
    appointments: list[Appointment]


def get_day_start(business: Business, day_key: date) -> datetime:
    """Return the first instant whose business date is `day_key`."""
    midnight = to_instant(business, day_key, time.min)
    previous_shift = get_shift(business, day_key - ONE_DAY)
    return max(midnight, previous_shift.hours.end) if previous_shift else midnight


def get_day_bounds(business: Business, day_key: date) -> tuple[datetime, datetime]:
    return get_day_start(business, day_key), get_day_start(business, day_key + ONE_DAY)


def filter_appointments_between(
    business: Business, start: datetime, end: datetime
) -> QuerySet[Appointment]:
    return Appointment.objects.filter(business=business, start__gte=start, start__lt=end)


def filter_appointments(
    business: Business, start_date: date, end_date: date
) -> QuerySet[Appointment]:
    """Return the appointments of the business dates from `start_date` to `end_date` inclusive."""
    start, end = get_day_start(business, start_date), get_day_start(business, end_date + ONE_DAY)
    return filter_appointments_between(business, start, end)


@compile_model_query(Appointment, "queue", "ticket")
def list_board_appointments(
    business: Business, start: datetime, end: datetime
) -> QuerySet[Appointment]:
    """Return the uncancelled appointments by start time, with the relations that a board reads."""
    appointments = filter_appointments_between(business, start, end)
    return appointments.filter(cancelled_at__isnull=True).order_by("start", "created_at")


def load_appointments(business: Business, appointments: QuerySet[Appointment]) -> list[Appointment]:
    """Return `appointments` by start time, with every relation that serializers read."""
    rows = list(appointments.select_related(*RELATED_NAMES).order_by("start", "created_at"))
    for appointment in rows:
        appointment.business = business
    return rows


def list_active_appointments(
    business: Business, start_date: date, end_date: date
) -> list[Appointment]:
    appointments = filter_appointments(business, start_date, end_date)
    return load_appointments(business, appointments.filter(cancelled_at__isnull=True))


def get_appointment(business: Business, appointment_id: UUID) -> Appointment:
    appointments = Appointment.objects.filter(business=business).select_related(*RELATED_NAMES)
    appointment = get_object_or_404(appointments, id=appointment_id)
    appointment.business = appointment.queue.business = business
    return appointment


def group_by_day(appointments: list[Appointment]) -> defaultdict[date, list[Appointment]]:
    appointments_by_day = defaultdict(list)
    for appointment in appointments:
        appointments_by_day[appointment.day_key].append(appointment)
    return appointments_by_day


def list_dates(start_date: date, end_date: date) -> list[date]:
    return [start_date + timedelta(days=index) for index in range((end_date - start_date).days + 1)]


def list_agenda_days(business: Business, start_date: date, end_date: date) -> list[AgendaDay]:
    appointments_by_day = group_by_day(list_active_appointments(business, start_date, end_date))
    blocked_days = business.blocked_days.filter(date__range=(start_date, end_date))
    blocked_day_by_date = {blocked_day.date: blocked_day for blocked_day in blocked_days}
    return [
        AgendaDay(
            date=day_key,
            shift=get_shift(business, day_key),
            blocked_day=blocked_day_by_date.get(day_key),
            appointments=appointments_by_day[day_key],
        )
        for day_key in list_dates(start_date, end_date)
    ]


def list_blocked_day_details(
    business: Business, blocked_days: list[BlockedDay]
) -> list[BlockedDayDetails]:
    appointments = Appointment.objects.none()
    for blocked_day in blocked_days:
        appointments |= filter_appointments(business, blocked_day.date, blocked_day.date)
    appointments_by_day = group_by_day(
        load_appointments(business, appointments.filter(cancelled_at__isnull=True))
    )
    return [
        BlockedDayDetails(
            day.id, day.business_id, day.date, day.reason, appointments_by_day[day.date]
        )
        for day in blocked_days
    ]
