from datetime import timedelta

from celery import shared_task
from django.db.models import F, Q
from django.utils import timezone

from chamae.appointments.models import Appointment, Series
from chamae.appointments.services.series import SERIES_HORIZON, extend_series, get_series_end_date
from chamae.appointments.services.tickets import (
    TICKET_LEAD_TIME,
    filter_due_appointments,
    issue_due_tickets,
)
from chamae.businesses.models import Business
from chamae.queues.tasks import PERSONAL_DATA_RETENTION

# A business date lasts less than two days, and is less than one day ahead of the UTC date.
MAX_DAY_LENGTH = timedelta(days=2)
MAX_UTC_OFFSET = timedelta(days=1)


@shared_task
def issue_due_booking_tickets() -> None:
    now = timezone.now()
    recent_appointments = Appointment.objects.filter(start__gte=now - MAX_DAY_LENGTH)
    due_appointments = filter_due_appointments(recent_appointments, now + TICKET_LEAD_TIME)
    business_ids = due_appointments.values("business_id")
    for business in Business.objects.filter(id__in=business_ids, agenda_enabled=True):
        issue_due_tickets(business=business)


@shared_task
def extend_all_series() -> None:
    unfinished_series = Series.objects.filter(
        Q(stop_index__isnull=True) | Q(next_index__lt=F("stop_index")),
        next_date__lte=(timezone.now() + SERIES_HORIZON + MAX_UTC_OFFSET).date(),
        queue__business__agenda_enabled=True,
    )
    for series in unfinished_series.select_related("queue__business").order_by("created_at"):
        if series.next_date <= get_series_end_date(series.queue.business):
            extend_series(business=series.queue.business, series_id=series.id)


@shared_task
def erase_expired_booking_data() -> None:
    named_appointments = Appointment.objects.exclude(customer_name="")
    expired_before = timezone.now() - PERSONAL_DATA_RETENTION
    named_appointments.filter(end__lt=expired_before).update(customer_name="", phone=None)
    ended_series = Series.objects.filter(stop_index__isnull=False).exclude(customer_name="")
    ended_series.exclude(appointments__in=named_appointments).update(customer_name="", phone=None)
