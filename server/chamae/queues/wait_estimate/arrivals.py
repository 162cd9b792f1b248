"""The rate of future priority arrivals, which are called before the waiting regular tickets."""

from collections import Counter
from collections.abc import Hashable
from itertools import pairwise
from statistics import fmean

from .inputs import BusinessState, Call, WaitingTicket, get_minutes_between

MIN_ARRIVAL_COUNT = 10
# Arrivals over a shorter period are a burst, such as the line at opening time, and not a rate.
MIN_OBSERVED_MINUTES = 120
# A longer interval between two arrivals means that the business was closed.
MAX_ARRIVAL_INTERVAL_MINUTES = 180


def get_priority_arrival_rates(state: BusinessState) -> dict[Hashable, float]:
    """Return the expected priority arrivals per minute of each queue that has any."""
    walk_ins: list[Call | WaitingTicket] = [
        *(call for call in state.recent_calls if not call.is_booking),
        *(ticket for ticket in state.waiting_tickets if ticket.scheduled_at is None),
    ]
    ages = sorted(get_minutes_between(walk_in.enqueued_at, state.now) for walk_in in walk_ins)
    intervals = [
        older - newer
        for newer, older in pairwise(ages)
        if older - newer <= MAX_ARRIVAL_INTERVAL_MINUTES
    ]
    if len(intervals) < MIN_ARRIVAL_COUNT or sum(intervals) < MIN_OBSERVED_MINUTES:
        return {}

    rate = 1 / fmean(intervals)
    priority_counts = Counter(walk_in.queue_id for walk_in in walk_ins if walk_in.priority)
    return {queue_id: rate * count / len(walk_ins) for queue_id, count in priority_counts.items()}
