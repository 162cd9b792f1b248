from datetime import date, timedelta

from django.conf import settings
from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import ArrayField, DateTimeRangeField, RangeOperators
from django.db import models
from django.db.models import F, Func, Q

from chamae.businesses.models import Business, Service
from chamae.businesses.schedule import get_day_key
from chamae.core.models import BaseModel
from chamae.core.tokens import generate_token
from chamae.queues.models import Queue, Ticket, TicketState

RECURRENCE_DAYS = [7, 14, 21, 28, 30]


class BookingDetails(BaseModel):
    """The columns that a series copies to each of its occurrences."""

    queue = models.ForeignKey(Queue, models.CASCADE, related_name="+")
    service = models.ForeignKey(Service, models.RESTRICT, related_name="+")
    # Empty once the retention period has passed.
    customer_name = models.CharField(max_length=40)
    phone = models.CharField(max_length=11, null=True)

    class Meta:
        abstract = True


class Series(BookingDetails):
    """A recurring booking. `next_index` and `next_date` name the next occurrence to generate."""

    duration = models.DurationField()
    interval_days = models.PositiveSmallIntegerField()
    local_time = models.TimeField()
    next_index = models.PositiveIntegerField()
    next_date = models.DateField()
    # The first index that is not part of the series. None while the series has no end.
    stop_index = models.PositiveIntegerField(null=True)
    skipped_dates = ArrayField(models.DateField(), default=list)


class AppointmentSource(models.TextChoices):
    LINK = "link"
    COUNTER = "counter"


class AppointmentState(models.TextChoices):
    BOOKED = "booked"
    CANCELLED = "cancelled"
    CHECKED_IN = "checkedIn"
    DONE = "done"


class Appointment(BookingDetails):
    # `appointment_start` starts with this column and serves as its index.
    business = models.ForeignKey(
        Business, models.CASCADE, related_name="appointments", db_index=False
    )
    start = models.DateTimeField()
    end = models.DateTimeField()
    source = models.CharField(max_length=16, choices=AppointmentSource)
    series = models.ForeignKey(Series, models.CASCADE, null=True, related_name="appointments")
    occurrence_index = models.PositiveIntegerField(null=True)
    ticket = models.OneToOneField(Ticket, models.RESTRICT, null=True, related_name="appointment")
    cancelled_at = models.DateTimeField(null=True)
    # The customer's only credential.
    booking_token = models.CharField(max_length=32, unique=True, default=generate_token)

    class Meta:
        indexes = [
            models.Index(name="appointment_start", fields=["business", "start"]),
            models.Index(
                name="appointment_without_ticket",
                fields=["start"],
                condition=Q(ticket__isnull=True, cancelled_at__isnull=True),
            ),
            models.Index(
                name="appointment_with_name", fields=["end"], condition=~Q(customer_name="")
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="appointment_has_duration", condition=Q(end__gt=F("start"))
            ),
            models.UniqueConstraint(
                name="appointment_occurrence_unique", fields=["series", "occurrence_index"]
            ),
            ExclusionConstraint(
                name="appointment_no_overlap",
                expressions=[
                    ("queue", RangeOperators.EQUAL),
                    (
                        Func(
                            "start", "end", function="TSTZRANGE", output_field=DateTimeRangeField()
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
                condition=Q(cancelled_at__isnull=True),
            ),
        ]

    @property
    def duration(self) -> timedelta:
        return self.end - self.start

    @property
    def duration_min(self) -> int:
        return self.duration // timedelta(minutes=1)

    @property
    def day_key(self) -> date:
        return get_day_key(self.business, self.start)

    @property
    def local_date(self) -> date:
        return self.start.astimezone(self.business.zone).date()

    @property
    def booking_url(self) -> str:
        return f"{settings.PUBLIC_URL}/a/{self.booking_token}"

    @property
    def has_been_called(self) -> bool:
        """Whether the customer is at a service point or was served, which fixes the booked time."""
        called_states = (TicketState.CALLED, TicketState.IN_SERVICE, TicketState.DONE)
        return self.ticket is not None and self.ticket.state in called_states

    @property
    def state(self) -> AppointmentState:
        if self.cancelled_at:
            return AppointmentState.CANCELLED
        if self.ticket and self.ticket.state == TicketState.DONE:
            return AppointmentState.DONE
        if self.ticket and (self.ticket.checked_in_at or self.ticket.started_at):
            return AppointmentState.CHECKED_IN
        return AppointmentState.BOOKED
