import uuid
from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from chamae.businesses.availability import AvailabilityStatus, get_business_availability
from chamae.businesses.models import Business
from chamae.businesses.schedule import get_day_key
from chamae.core.compiled_writes import insert_instance, update_instance
from chamae.core.errors import ConflictError
from chamae.queues import selectors
from chamae.queues.models import PRIORITY_LETTER, EventType, Queue, Ticket, TicketSource
from chamae.queues.services.events import record_ticket_event
from chamae.queues.services.locks import lock_waiting_rows


@transaction.atomic(savepoint=False)
def join_queue(
    *,
    business: Business,
    queue_id: UUID,
    source: TicketSource,
    name: str,
    phone: str | None = None,
    priority: bool = False,
    priority_reason: str | None = None,
    ticket_id: UUID | None = None,
    joined_at: datetime | None = None,
) -> Ticket:
    """Add a walk-in. `ticket_id` and `joined_at` come from a device that may have been offline."""
    queue, waiting_rows = lock_waiting_rows(business, queue_id)
    now = timezone.now()
    _check_availability(queue, source, len(waiting_rows), now)

    joined_at = min(joined_at or now, now)
    if get_day_key(business, joined_at) < get_day_key(business, now):
        raise ConflictError("joined_on_earlier_day", "joinedAt is on an earlier business day.")
    if ticket_id and selectors.is_ticket_id_taken(ticket_id):
        raise ConflictError("duplicate_id", f"A ticket with id {ticket_id} exists.")

    ticket = issue_ticket(
        locked_queue=queue,
        id=ticket_id or uuid.uuid4(),
        source=source,
        name=name,
        phone=phone,
        priority=priority,
        priority_reason=priority_reason if priority else None,
        joined_at=joined_at,
    )
    ticket.position = selectors.count_rows_ahead(ticket, waiting_rows, now)
    return ticket


def issue_ticket(
    *, locked_queue: Queue, joined_at: datetime, priority: bool = False, **fields: Any
) -> Ticket:
    """Number and save a waiting ticket, with no availability check."""
    queue = locked_queue
    day_key = get_day_key(queue.business, timezone.now())
    if queue.day_key != day_key:
        _restart_counters(queue, day_key)
    if priority:
        code = f"{PRIORITY_LETTER}{queue.next_priority_number:03}"
        queue.next_priority_number += 1
    else:
        code = f"{queue.letter}{queue.next_number:03}"
        queue.next_number += 1
    ticket = Ticket(
        queue=queue,
        day_key=day_key,
        code=code,
        priority=priority,
        joined_at=joined_at,
        enqueued_at=joined_at,
        enqueue_sequence=queue.next_enqueue_sequence,
        **fields,
    )
    insert_instance(ticket)
    queue.next_enqueue_sequence += 1
    update_instance(
        queue, "day_key", "next_number", "next_priority_number", "next_enqueue_sequence"
    )
    record_ticket_event(ticket, EventType.JOIN)
    return ticket


def _check_availability(
    queue: Queue, source: TicketSource, waiting_count: int, now: datetime
) -> None:
    availability = get_business_availability(queue.business, now)
    status = selectors.get_queue_availability(availability, queue, waiting_count).status
    if source == TicketSource.COUNTER and status != AvailabilityStatus.DAY_BLOCKED:
        # Staff may add somebody after closing time and while joins are paused.
        is_full = waiting_count >= selectors.MAX_WAITING_COUNT
        status = AvailabilityStatus.QUEUE_FULL if is_full else AvailabilityStatus.OPEN
    if status != AvailabilityStatus.OPEN:
        raise ConflictError(status.value, f"The queue takes no tickets: its status is {status}.")


def _restart_counters(queue: Queue, day_key: date) -> None:
    # The day normally has no tickets yet, but a change of time zone or hours can return to one.
    codes = list(queue.tickets.filter(day_key=day_key).values_list("code", flat=True))
    priority_count = sum(code.startswith(PRIORITY_LETTER) for code in codes)
    queue.day_key = day_key
    queue.next_number = len(codes) - priority_count + 1
    queue.next_priority_number = priority_count + 1
