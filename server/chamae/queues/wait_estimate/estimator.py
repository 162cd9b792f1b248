"""Turns the replay's call times into the rounded ranges that users see."""

import sys
from collections.abc import Hashable
from dataclasses import dataclass, field
from math import floor, sqrt

from .inputs import BusinessState, WaitingTicket, get_minutes_between
from .replay import get_lunch_offsets, replay_calls
from .service_times import get_service_times_by_queue

# These three are fitted to the backtest's tuning seeds, for a range that holds 80% of waits.
DEVIATIONS_BELOW_MEAN = 1.4
DEVIATIONS_ABOVE_MEAN = 1.2
# The error of the measured means, as a fraction of the wait.
RELATIVE_MODEL_ERROR = 0.05

MIN_RANGE_MINUTES = 2
COARSE_ROUNDING_THRESHOLD_MINUTES = 15
COARSE_ROUNDING_STEP_MINUTES = 5


@dataclass(frozen=True, slots=True)
class WaitRange:
    """The minutes from now until the call."""

    min_minutes: int
    max_minutes: int


@dataclass(frozen=True, slots=True)
class WaitEstimates:
    by_ticket_id: dict[Hashable, WaitRange] = field(default_factory=dict)
    by_queue_id: dict[Hashable, WaitRange] = field(default_factory=dict)
    """The wait of a regular customer who joins now."""


def estimate_waits(state: BusinessState) -> WaitEstimates:
    """Estimate every wait. The result is empty with no history and no configured durations."""
    estimates = WaitEstimates()
    service_times = get_service_times_by_queue(state)
    if not service_times:
        return estimates

    # A probe is a hypothetical new ticket. Its duration is zero, so it delays no real ticket.
    probes = [
        WaitingTicket(None, queue_id, state.now, enqueue_sequence=sys.maxsize, duration_minutes=0)
        for queue_id in state.queue_ids
    ]
    tickets = [*state.waiting_tickets, *state.upcoming_bookings, *probes]
    lunch_offsets = get_lunch_offsets(state)
    for ticket, mean, variance in replay_calls(state, tickets, service_times):
        lower, upper = get_bounds(mean, variance, lunch_offsets)
        if ticket.scheduled_at and not ticket.checked_in_at:
            lower = max(lower, get_minutes_between(state.now, ticket.scheduled_at))
        if ticket.id is None:
            estimates.by_queue_id[ticket.queue_id] = round_range(lower, upper)
        else:
            estimates.by_ticket_id[ticket.id] = round_range(lower, upper)
    return estimates


def get_bounds(
    mean: float, variance: float, lunch_offsets: tuple[float, float]
) -> tuple[float, float]:
    """Spread the bounds around `mean` in working minutes, so that neither falls inside lunch."""
    lunch_start, lunch_end = lunch_offsets
    lunch_minutes = lunch_end - lunch_start
    working_mean = mean - lunch_minutes if mean >= lunch_end else mean
    deviation = sqrt(variance + (RELATIVE_MODEL_ERROR * working_mean) ** 2)
    lower = max(working_mean - DEVIATIONS_BELOW_MEAN * deviation, 0)
    upper = working_mean + DEVIATIONS_ABOVE_MEAN * deviation
    return (
        lower + lunch_minutes if lower >= lunch_start else lower,
        upper + lunch_minutes if upper >= lunch_start else upper,
    )


def round_range(lower: float, upper: float) -> WaitRange:
    min_minutes = round_minutes(lower)
    if min_minutes < COARSE_ROUNDING_THRESHOLD_MINUTES:
        min_width = MIN_RANGE_MINUTES
    else:
        min_width = COARSE_ROUNDING_STEP_MINUTES
    return WaitRange(min_minutes, round_minutes(max(upper, min_minutes + min_width)))


def round_minutes(minutes: float) -> int:
    step = 1 if minutes < COARSE_ROUNDING_THRESHOLD_MINUTES else COARSE_ROUNDING_STEP_MINUTES
    return floor(minutes / step + 0.5) * step
