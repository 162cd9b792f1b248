"""Creates and cancels bookings."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import models, transaction
from django.utils import timezone

from chamae.appointments.models import Appointment, AppointmentSource, Series
from chamae.appointments.notice_texts import build_booking_texts, build_cancellation_texts
from chamae.appointments.services.locks import lock_appointment
from chamae.appointments.services.series import (
    filter_later_occurrences,
    start_series,
    stop_series_at,
)
from chamae.appointments.services.tickets import cancel_waiting_ticket
from chamae.appointments.slots import get_last_public_date, require_slot
from chamae.businesses.models import Business, Service
from chamae.businesses.schedule import get_day_key
from chamae.businesses.services.catalog import get_active_item
from chamae.businesses.services.notices import notify_members
from chamae.core.changes import publish_change
from chamae.core.errors import ConflictError
from chamae.queues.models import EventType, TicketEvent
from chamae.queues.services.locks import lock_queue


class EditScope(models.TextChoices):
    THIS = "this"
    FOLLOWING = "following"


@transaction.atomic
def create_appointment(
    *,
    business: Business,
    queue_id: UUID,
    service_id: UUID,
    customer_name: str,
    start: datetime,
    source: AppointmentSource,
    phone: str | None = None,
    recurrence: int | None = None,
) -> Appointment:
    """Book a slot and, with `recurrence`, the free dates of a series that starts on it."""
    queue = lock_queue(business, queue_id)
    service = get_active_item(Service, business, service_id)
    duration = timedelta(minutes=service.duration_min)
    now = timezone.now()
    last_public_date = get_last_public_date(business, now)
    if source == AppointmentSource.LINK and get_day_key(business, start) > last_public_date:
        raise ConflictError("slot_unavailable", f"start is after {last_public_date}.")
    require_slot(locked_queue=queue, start=start, duration=duration, earliest_start=now)

    appointment = Appointment.objects.create(
        business=business,
        queue=queue,
        service=service,
        customer_name=customer_name,
        phone=phone,
        start=start,
        end=start + duration,
        source=source,
    )
    if recurrence:
        start_series(appointment, recurrence)
    version = publish_change(business.id)
    if source == AppointmentSource.LINK:
        TicketEvent.objects.create(
            business=business,
            sequence=version,
            type=EventType.BOOKING,
            occurred_at=now,
            appointment_id=appointment.id,
        )
        notify_members(business=business, texts=build_booking_texts(appointment))
    return appointment


@transaction.atomic
def cancel_appointment(
    *, business: Business, appointment_id: UUID, scope: str = EditScope.THIS
) -> Appointment:
    appointment = lock_appointment(business, appointment_id)
    require_not_called(appointment)
    if scope == EditScope.FOLLOWING and appointment.series:
        stop_series_at(appointment)
        for occurrence in filter_later_occurrences(appointment):
            if not occurrence.has_been_called:
                _save_cancellation(occurrence)
    _save_cancellation(appointment)
    publish_change(business.id)
    return appointment


@transaction.atomic
def cancel_own_appointment(*, business: Business, appointment_id: UUID) -> Appointment:
    """Cancel for the customer, and tell the staff."""
    appointment = lock_appointment(business, appointment_id)
    if appointment.cancelled_at:
        return appointment
    if appointment.end <= timezone.now():
        raise ConflictError("booking_in_past", "The appointment has ended.")
    require_not_called(appointment)
    _save_cancellation(appointment)
    publish_change(business.id)
    notify_members(business=business, texts=build_cancellation_texts(appointment))
    return appointment


def release_queue(*, business: Business, queue_id: UUID) -> None:
    """End the series of a queue that is about to be archived, or refuse if it has bookings."""
    queue = lock_queue(business, queue_id)
    future_appointments = Appointment.objects.filter(
        queue=queue, end__gt=timezone.now(), cancelled_at__isnull=True, ticket__isnull=True
    )
    if future_appointments.exists():
        raise ConflictError("queue_has_bookings", "The queue has future bookings.")
    Series.objects.filter(queue=queue).update(stop_index=0)


def require_not_called(appointment: Appointment) -> None:
    if appointment.has_been_called:
        raise ConflictError("booking_in_progress", "The appointment's ticket has been called.")


def _save_cancellation(appointment: Appointment) -> None:
    if appointment.cancelled_at is None:
        cancel_waiting_ticket(appointment)
        appointment.save_changes(cancelled_at=timezone.now())
