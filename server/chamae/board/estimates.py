"""Gathers the wait estimator's inputs, with two queries whose cost is independent of history."""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from chamae.businesses.models import Business, Service
from chamae.businesses.schedule import get_day_key, get_shift
from chamae.businesses.services.catalog import filter_active_items
from chamae.queues.models import Ticket, TicketSource
from chamae.queues.wait_estimate.estimator import WaitEstimates, estimate_waits
from chamae.queues.wait_estimate.inputs import (
    RECENT_CALL_LIMIT,
    BusinessState,
    Call,
    Lunch,
    WaitingTicket,
)


def load_wait_estimates(
    *,
    business: Business,
    now: datetime,
    queue_ids: Sequence[UUID],
    service_point_ids: Collection[UUID],
    waiting_tickets: Iterable[Ticket],
    upcoming_bookings: Sequence[WaitingTicket] = (),
) -> WaitEstimates:
    """`upcoming_bookings` are today's bookings that have no ticket yet."""
    if not queue_ids:
        return WaitEstimates()
    shift = get_shift(business, get_day_key(business, now))
    durations = filter_active_items(Service, business).values_list("duration_min", flat=True)
    calls = _list_recent_calls(queue_ids)
    state = BusinessState(
        now=now,
        queue_ids=queue_ids,
        service_point_count=len(service_point_ids),
        waiting_tickets=[_to_waiting_ticket(ticket) for ticket in waiting_tickets],
        upcoming_bookings=upcoming_bookings,
        recent_calls=[call for call in calls if call.service_point_id in service_point_ids],
        configured_durations=list(durations),
        lunch=Lunch(shift.lunch.start, shift.lunch.end) if shift and shift.lunch else None,
        closes_at=shift.hours.end if shift else None,
    )
    return estimate_waits(state)


def _list_recent_calls(queue_ids: Sequence[UUID]) -> list[Call]:
    """Return the latest calls, oldest first."""
    # A union of one limited scan of `ticket_recent_call` per queue. With `queue_id IN (...)`,
    # PostgreSQL would sort every call that the business ever made.
    first_rows, *other_rows = (
        Ticket.objects.filter(queue_id=queue_id, called_at__isnull=False)
        .order_by("-called_at")
        .values_list(
            "queue_id",
            "service_point_id",
            "enqueued_at",
            "called_at",
            "finished_at",
            "started_at",
            "priority",
            "source",
            named=True,
        )[:RECENT_CALL_LIMIT]
        for queue_id in queue_ids
    )
    calls = [
        Call(
            queue_id=row.queue_id,
            service_point_id=row.service_point_id,
            enqueued_at=row.enqueued_at,
            called_at=row.called_at,
            ended_at=row.finished_at,
            has_arrived=row.started_at is not None,
            priority=row.priority,
            is_booking=row.source == TicketSource.BOOKING,
        )
        for row in first_rows.union(*other_rows, all=True)
        if row.called_at
    ]
    return sorted(calls, key=lambda call: call.called_at)[-RECENT_CALL_LIMIT:]


def _to_waiting_ticket(ticket: Ticket) -> WaitingTicket:
    is_booking = ticket.source == TicketSource.BOOKING
    appointment = getattr(ticket, "appointment", None) if is_booking else None
    return WaitingTicket(
        id=ticket.id,
        queue_id=ticket.queue_id,
        enqueued_at=ticket.enqueued_at,
        enqueue_sequence=ticket.enqueue_sequence,
        priority=ticket.priority,
        scheduled_at=ticket.scheduled_at,
        checked_in_at=ticket.checked_in_at,
        duration_minutes=appointment.duration_min if appointment else None,
    )
