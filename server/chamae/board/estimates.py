"""Gathers the wait estimator's inputs, with two queries whose cost is independent of history."""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet

from chamae.businesses.models import Business
from chamae.businesses.schedule import get_day_key, get_shift
from chamae.businesses.selectors import list_service_durations
from chamae.core.compiled_queries import compile_row_query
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
    calls = _list_recent_calls(queue_ids)
    state = BusinessState(
        now=now,
        queue_ids=queue_ids,
        service_point_count=len(service_point_ids),
        waiting_tickets=[_to_waiting_ticket(ticket) for ticket in waiting_tickets],
        upcoming_bookings=upcoming_bookings,
        recent_calls=[call for call in calls if call.service_point_id in service_point_ids],
        configured_durations=list_service_durations(business),
        lunch=Lunch(shift.lunch.start, shift.lunch.end) if shift and shift.lunch else None,
        closes_at=shift.hours.end if shift else None,
    )
    return estimate_waits(state)


def _list_recent_calls(queue_ids: Sequence[UUID]) -> list[Call]:
    """Return the latest calls, oldest first."""
    calls = map(Call._make, _list_call_rows(*queue_ids))
    return sorted(calls, key=lambda call: call.called_at)[-RECENT_CALL_LIMIT:]


@compile_row_query
def _list_call_rows(*queue_ids: UUID) -> QuerySet[Ticket, Any]:
    # A union of one limited scan of `ticket_recent_call` per queue. With `queue_id IN (...)`,
    # PostgreSQL would sort every call that the business ever made.
    first_rows, *other_rows = (
        Ticket.objects.filter(queue_id=queue_id, called_at__isnull=False)
        .annotate(
            ended_at=F("finished_at"),
            has_arrived=Q(started_at__isnull=False),
            is_booking=Q(source=TicketSource.BOOKING),
        )
        .order_by("-called_at")
        .values_list(*Call._fields)[:RECENT_CALL_LIMIT]
        for queue_id in queue_ids
    )
    return first_rows.union(*other_rows, all=True)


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
