"""Generates the occurrences of recurring bookings. Callers hold the queue's lock."""

from datetime import date, timedelta
from math import ceil
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from chamae.appointments.models import Appointment, AppointmentSource, Series
from chamae.appointments.slots import load_calendar
from chamae.businesses.models import Business
from chamae.businesses.schedule import ONE_DAY, get_day_key, to_instant
from chamae.core.changes import publish_change
from chamae.queues.services.locks import lock_all_queues

SERIES_HORIZON = timedelta(days=90)


def get_series_end_date(business: Business) -> date:
    return get_day_key(business, timezone.now()) + SERIES_HORIZON


def filter_later_occurrences(appointment: Appointment) -> QuerySet[Appointment]:
    if appointment.series is None or appointment.occurrence_index is None:
        return Appointment.objects.none()
    occurrences = appointment.series.appointments.select_related("ticket")
    return occurrences.filter(occurrence_index__gt=appointment.occurrence_index)


def start_series(appointment: Appointment, interval_days: int) -> None:
    """Make `appointment` the first occurrence of a new series."""
    series = Series.objects.create(**_build_pattern(appointment, 0, interval_days))
    appointment.save_changes(series=series, occurrence_index=0)
    _generate_occurrences(series)


def restart_series(appointment: Appointment, interval_days: int) -> None:
    """Generate the later occurrences from `appointment`. The caller deleted the outdated ones."""
    series, index = appointment.series, appointment.occurrence_index
    assert series is not None
    assert index is not None
    if interval_days != series.interval_days:
        # Under another interval an index means another date, so these rows keep only their date.
        filter_later_occurrences(appointment).update(occurrence_index=None)
        if series.stop_index is not None and series.stop_index > index:
            remaining_days = (series.stop_index - index) * series.interval_days
            series.save_changes(stop_index=index + ceil(remaining_days / interval_days))
    series.save_changes(
        **_build_pattern(appointment, index, interval_days),
        skipped_dates=_list_earlier_skipped_dates(series, appointment),
    )
    _generate_occurrences(series)


def stop_series_at(appointment: Appointment) -> None:
    """Generate nothing from `appointment` on. An earlier end of the series stays."""
    series, index = appointment.series, appointment.occurrence_index
    if series and index is not None and (series.stop_index is None or index < series.stop_index):
        series.save_changes(
            stop_index=index, skipped_dates=_list_earlier_skipped_dates(series, appointment)
        )


@transaction.atomic
def extend_series(*, business: Business, series_id: UUID) -> None:
    lock_all_queues(business)
    series = Series.objects.select_related("queue").get(id=series_id)
    series.queue.business = business
    if _generate_occurrences(series):
        publish_change(business.id)


def _list_earlier_skipped_dates(series: Series, appointment: Appointment) -> list[date]:
    return [day for day in series.skipped_dates if day < appointment.local_date]


def _build_pattern(appointment: Appointment, index: int, interval_days: int) -> dict[str, Any]:
    return {
        "queue": appointment.queue,
        "service": appointment.service,
        "customer_name": appointment.customer_name,
        "phone": appointment.phone,
        "duration": appointment.duration,
        "interval_days": interval_days,
        "local_time": appointment.start.astimezone(appointment.business.zone).time(),
        "next_index": index + 1,
        "next_date": appointment.local_date + timedelta(days=interval_days),
    }


def _generate_occurrences(series: Series) -> bool:
    """Book each free date up to the horizon, record the others, and return whether any was due."""
    business, now = series.queue.business, timezone.now()
    end_date = get_series_end_date(business)
    calendar = load_calendar(series.queue, series.next_date - ONE_DAY, end_date)
    # Cancelled occurrences keep their rows, so that no edit of the series books them again.
    rows = series.appointments.filter(start__gte=now - ONE_DAY)
    row_dates = {row.start.astimezone(business.zone).date() for row in rows if row.cancelled_at}
    later_rows = series.appointments.filter(occurrence_index__gte=series.next_index)
    row_indexes = set(later_rows.values_list("occurrence_index", flat=True))

    first_index = index = series.next_index
    local_date = series.next_date
    occurrences = []
    skipped_dates = [day for day in series.skipped_dates if day >= get_day_key(business, now)]
    while local_date <= end_date and (series.stop_index is None or index < series.stop_index):
        start = to_instant(business, local_date, series.local_time)
        if start >= now and index not in row_indexes and local_date not in row_dates:
            if calendar.has_slot(start, series.duration, earliest_start=now):
                occurrences.append(
                    Appointment(
                        business=business,
                        queue=series.queue,
                        service_id=series.service_id,
                        customer_name=series.customer_name,
                        phone=series.phone,
                        start=start,
                        end=start + series.duration,
                        source=AppointmentSource.COUNTER,
                        series=series,
                        occurrence_index=index,
                    )
                )
            else:
                skipped_dates.append(local_date)
        index += 1
        local_date += timedelta(days=series.interval_days)

    Appointment.objects.bulk_create(occurrences)
    series.save_changes(next_index=index, next_date=local_date, skipped_dates=skipped_dates)
    return index > first_index
