"""The estimator's inputs. They describe the past and the present only."""

from collections.abc import Hashable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple


class WaitingTicket(NamedTuple):
    """A waiting ticket, or a booking that has no ticket yet. Satisfies `WaitingEntry`."""

    id: Hashable
    queue_id: Hashable
    enqueued_at: datetime
    enqueue_sequence: int = 0
    priority: bool = False
    scheduled_at: datetime | None = None
    checked_in_at: datetime | None = None
    duration_minutes: float | None = None
    """The booked duration. None uses the queue's mean."""


class Call(NamedTuple):
    """A ticket that a service point called. `ended_at` is None while it occupies the point."""

    queue_id: Hashable
    service_point_id: Hashable
    enqueued_at: datetime
    called_at: datetime
    ended_at: datetime | None
    has_arrived: bool = True
    priority: bool = False
    is_booking: bool = False


@dataclass(frozen=True, slots=True)
class Lunch:
    starts_at: datetime
    ends_at: datetime


@dataclass(frozen=True, slots=True)
class BusinessState:
    now: datetime
    queue_ids: Sequence[Hashable]
    service_point_count: int
    waiting_tickets: Sequence[WaitingTicket] = ()
    upcoming_bookings: Sequence[WaitingTicket] = ()
    recent_calls: Sequence[Call] = ()
    """The latest `RECENT_CALL_LIMIT` calls, open ones included, in ascending `called_at` order."""
    configured_durations: Sequence[float] = ()
    """The duration in minutes of each service that the business offers."""
    lunch: Lunch | None = None
    closes_at: datetime | None = None
    """The end of arrivals. Service continues after it."""


RECENT_CALL_LIMIT = 200


def get_minutes_between(start: datetime, end: datetime) -> float:
    return (end - start).total_seconds() / 60
