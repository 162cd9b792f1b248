import json
from datetime import datetime
from typing import Any

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone
from django.utils.crypto import get_random_string

from chamae.businesses.models import Business, Member, ServicePoint
from chamae.core.models import ArchivableModel, BaseModel
from chamae.core.tokens import generate_token
from chamae.queues.wait_estimate.estimator import WaitRange

PRIORITY_LETTER = "P"


def generate_public_slug() -> str:
    return get_random_string(8, "abcdefghjkmnpqrstuvwxyz23456789")


class Queue(ArchivableModel):
    business = models.ForeignKey(Business, models.CASCADE, related_name="queues")
    name = models.CharField(max_length=40)
    letter = models.CharField(max_length=1)
    order = models.PositiveSmallIntegerField()
    public_slug = models.CharField(max_length=16, unique=True, default=generate_public_slug)
    is_paused = models.BooleanField(default=False)
    # The business date that the two counters below belong to.
    day_key = models.DateField(null=True)
    next_number = models.PositiveIntegerField(default=1)
    next_priority_number = models.PositiveIntegerField(default=1)
    next_enqueue_sequence = models.PositiveBigIntegerField(default=1)
    # When the last push subscription expires. Later ticket writes publish no notice task.
    has_subscribers_until = models.DateTimeField(null=True)

    class Meta:
        ordering = ["order", "created_at"]
        constraints = [
            models.UniqueConstraint(
                name="queue_letter_unique",
                fields=["business", "letter"],
                condition=Q(archived_at__isnull=True),
            ),
            models.CheckConstraint(name="queue_letter_not_p", condition=~Q(letter=PRIORITY_LETTER)),
        ]

    @property
    def public_url(self) -> str:
        return f"{settings.PUBLIC_URL}/q/{self.public_slug}"


class TicketState(models.TextChoices):
    WAITING = "waiting"
    CALLED = "called"
    IN_SERVICE = "inService"
    DONE = "done"
    NO_SHOW = "noShow"
    GAVE_UP = "gaveUp"
    CANCELLED = "cancelled"


OPEN_STATES = [TicketState.WAITING, TicketState.CALLED, TicketState.IN_SERVICE]
UNSERVED_STATES = [TicketState.WAITING, TicketState.CALLED]


class TicketSource(models.TextChoices):
    WEB = "web"
    COUNTER = "counter"
    STATION = "station"
    BOOKING = "booking"


class PriorityReason(models.TextChoices):
    ELDERLY = "elderly"
    PREGNANT = "pregnant"
    DISABLED = "disabled"
    OTHER = "other"


class Ticket(BaseModel):
    # `ticket_code_unique` starts with this column and serves as its index.
    queue = models.ForeignKey(Queue, models.CASCADE, related_name="tickets", db_index=False)
    day_key = models.DateField()
    code = models.CharField(max_length=8)
    # Empty once the retention period has passed.
    name = models.CharField(max_length=40)
    phone = models.CharField(max_length=11, null=True)
    priority = models.BooleanField(default=False)
    priority_reason = models.CharField(max_length=16, choices=PriorityReason, null=True)
    source = models.CharField(max_length=16, choices=TicketSource)
    state = models.CharField(max_length=16, choices=TicketState, default=TicketState.WAITING)
    joined_at = models.DateTimeField()
    # The sort key within a list. It starts at `joined_at`, and a skip moves it to the end.
    enqueued_at = models.DateTimeField()
    enqueue_sequence = models.PositiveBigIntegerField()
    scheduled_at = models.DateTimeField(null=True)
    checked_in_at = models.DateTimeField(null=True)
    called_at = models.DateTimeField(null=True)
    started_at = models.DateTimeField(null=True)
    # When the ticket reached any final state.
    finished_at = models.DateTimeField(null=True)
    service_point = models.ForeignKey(ServicePoint, models.RESTRICT, null=True, related_name="+")
    attendant = models.ForeignKey(Member, models.RESTRICT, null=True, related_name="+")
    notify_token = models.CharField(max_length=32, unique=True, default=generate_token)
    near_notified = models.BooleanField(default=False)
    # Set by a call or a recall, and cleared once the "your turn" notice has been sent.
    call_notice_pending = models.BooleanField(default=False)
    # Calls and recalls.
    call_count = models.PositiveIntegerField(default=0, db_default=0)
    version = models.PositiveIntegerField(default=1)
    updated_at = models.DateTimeField(default=timezone.now)

    # Derived for waiting tickets when they are read, and never stored.
    position: int | None = None
    estimate: WaitRange | None = None

    class Meta:
        indexes = [
            models.Index(name="ticket_open", fields=["queue"], condition=Q(state__in=OPEN_STATES)),
            models.Index(
                name="ticket_recent_call",
                fields=["queue", "called_at"],
                condition=Q(called_at__isnull=False),
            ),
            models.Index(name="ticket_with_name", fields=["day_key"], condition=~Q(name="")),
            models.Index(
                name="ticket_with_reason",
                fields=["queue"],
                condition=Q(priority_reason__isnull=False),
            ),
        ]
        constraints = [
            models.UniqueConstraint(name="ticket_code_unique", fields=["queue", "day_key", "code"]),
            models.CheckConstraint(
                name="ticket_reason_needs_priority",
                condition=Q(priority=True) | Q(priority_reason__isnull=True),
            ),
            models.CheckConstraint(
                name="ticket_called_has_service_point",
                condition=~Q(state__in=["called", "inService", "done"])
                | Q(called_at__isnull=False, service_point__isnull=False),
            ),
        ]


class EventType(models.TextChoices):
    JOIN = "join"
    BOOKING = "booking"
    CALL = "call"
    RECALL = "recall"
    ARRIVAL = "arrival"
    FINISH = "finish"
    NO_SHOW = "noShow"
    GIVE_UP = "giveUp"
    SKIP = "skip"
    UNDO = "undo"
    EDIT = "edit"


class MicrosecondJSONEncoder(json.JSONEncoder):
    """Keeps microseconds, which DjangoJSONEncoder drops and undo needs to restore the order."""

    def default(self, value: Any) -> str:
        return value.isoformat() if isinstance(value, datetime) else str(value)


class TicketEvent(models.Model):
    """A recent change, read for announcements and undo. It holds no personal data."""

    business = models.ForeignKey(Business, models.CASCADE, related_name="+", db_index=False)
    # The business's change version, so events commit in ascending order.
    sequence = models.BigIntegerField()
    type = models.CharField(max_length=16, choices=EventType)
    occurred_at = models.DateTimeField()
    # A booking event has `appointment_id` and no ticket; all others have a ticket.
    ticket = models.ForeignKey(Ticket, models.CASCADE, null=True, related_name="events")
    appointment_id = models.UUIDField(null=True)
    # For an undoable event, the changed columns and their values before the change.
    previous_values = models.JSONField(default=dict, encoder=MicrosecondJSONEncoder)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="event_sequence_unique", fields=["business", "sequence"])
        ]
