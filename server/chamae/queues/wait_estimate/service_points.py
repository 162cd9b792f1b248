"""Which service points are staffed, which queues each serves, and when each is next free."""

from collections import defaultdict
from collections.abc import Hashable, Mapping
from dataclasses import dataclass
from datetime import datetime

from .inputs import BusinessState, Call, get_minutes_between
from .service_times import MAX_TURNAROUND_MINUTES, ZERO_DURATION, Duration, ServiceTimes

# A service point serves the queues of this many of its latest calls.
QUEUE_ASSIGNMENT_CALL_COUNT = 20
# A service point is unstaffed once its queues have had this many calls at other points.
MAX_MISSED_CALL_COUNT = 20
# An older open call is a ticket that was never finished, and shows no staffed service point.
MAX_OPEN_CALL_MINUTES = 8 * 60


@dataclass(slots=True)
class ActivePoint:
    queue_ids: set[Hashable]
    remaining: Duration = ZERO_DURATION


def get_active_points(
    state: BusinessState, service_times: Mapping[Hashable, ServiceTimes]
) -> list[ActivePoint]:
    """Return the staffed service points. Every queue in `state.queue_ids` has at least one."""
    calls_by_point: dict[Hashable, list[Call]] = defaultdict(list)
    for call in state.recent_calls:
        if call.queue_id in service_times:
            calls_by_point[call.service_point_id].append(call)

    points = []
    for calls in calls_by_point.values():
        queue_ids = {call.queue_id for call in calls[-QUEUE_ASSIGNMENT_CALL_COUNT:]}
        last_call = calls[-1]
        elapsed_minutes = get_minutes_between(last_call.called_at, state.now)
        if last_call.ended_at is None and elapsed_minutes <= MAX_OPEN_CALL_MINUTES:
            remaining = service_times[last_call.queue_id].get_remaining_duration(
                elapsed_minutes, has_arrived=last_call.has_arrived
            )
            points.append(ActivePoint(queue_ids, remaining))
        elif is_staffed(state, queue_ids, idle_since=last_call.ended_at or last_call.called_at):
            points.append(ActivePoint(queue_ids))

    unserved_queue_ids = set(state.queue_ids).difference(*(point.queue_ids for point in points))
    if not points or (unserved_queue_ids and len(points) < state.service_point_count):
        return [*points, ActivePoint(unserved_queue_ids)]
    for point in points:
        point.queue_ids |= unserved_queue_ids
    return points


def is_staffed(state: BusinessState, queue_ids: set[Hashable], *, idle_since: datetime) -> bool:
    """Return False for an idle service point that left the walk-ins of `queue_ids` waiting."""
    missed_waits = [
        (call.enqueued_at, call.called_at)
        for call in state.recent_calls
        if call.called_at > idle_since and call.queue_id in queue_ids and not call.is_booking
    ]
    if len(missed_waits) >= MAX_MISSED_CALL_COUNT:
        return False
    enqueue_times = [
        ticket.enqueued_at
        for ticket in state.waiting_tickets
        if ticket.queue_id in queue_ids and ticket.scheduled_at is None
    ]
    missed_waits.append((min(enqueue_times, default=state.now), state.now))
    return all(
        get_working_minutes(state, max(start, idle_since), end) <= MAX_TURNAROUND_MINUTES
        for start, end in missed_waits
    )


def get_working_minutes(state: BusinessState, start: datetime, end: datetime) -> float:
    """Return the minutes from `start` to `end` that are outside lunch."""
    minutes = get_minutes_between(start, end)
    if state.lunch is None:
        return minutes
    overlap = get_minutes_between(max(start, state.lunch.starts_at), min(end, state.lunch.ends_at))
    return minutes - max(overlap, 0)
