"""Replays the call order over the active service points. Times are minutes after `state.now`."""

from collections import Counter, defaultdict, deque
from collections.abc import Hashable, Iterable, Iterator, Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from heapq import heapify, heappop, heappush
from math import inf

from chamae.queues.call_order import CallRank, get_call_rank, select_next_entry, sort_by_call_order

from .arrivals import get_priority_arrival_rates
from .inputs import BusinessState, WaitingTicket, get_minutes_between
from .service_points import get_active_points
from .service_times import ServiceTimes

# Keeps the estimate finite when priority arrivals alone would saturate a service point.
MAX_PRIORITY_LOAD = 0.6
# The error of the forecast priority arrival rate, as a fraction of that rate.
PRIORITY_RATE_ERROR = 0.65


class WaitingLists:
    """One sorted list per queue and call rank, so the next ticket is always the head of a list."""

    def __init__(self, tickets: Iterable[WaitingTicket], now: datetime) -> None:
        self.now = now
        self.lists: dict[Hashable, dict[CallRank, deque[WaitingTicket]]] = defaultdict(
            lambda: defaultdict(deque)
        )
        for ticket in sort_by_call_order(tickets, now):
            self.lists[ticket.queue_id][get_call_rank(ticket, now)].append(ticket)

    def get_heads(self, queue_ids: Iterable[Hashable]) -> list[WaitingTicket]:
        return [
            tickets[0]
            for queue_id in queue_ids
            for tickets in self.lists[queue_id].values()
            if tickets
        ]

    def remove_head(self, ticket: WaitingTicket) -> None:
        self.lists[ticket.queue_id][get_call_rank(ticket, self.now)].popleft()


@dataclass(order=True, slots=True)
class PointTimeline:
    free_at: float
    index: int
    queue_ids: list[Hashable] = field(compare=False)
    variance: float = field(compare=False)
    """The variance of `free_at`."""
    priority_load: float = field(compare=False)
    """The fraction of the point's time that future priority arrivals take."""
    priority_served_until: float = field(default=0, compare=False)
    priority_minutes: float = field(default=0, compare=False)

    def serve_priority_arrivals(self, times: ServiceTimes, closing: float) -> None:
        """Serve the priority arrivals up to `free_at`, and those that arrive meanwhile."""
        served_until, load = self.priority_served_until, self.priority_load
        interval = min((self.free_at - served_until) / (1 - load), max(closing - served_until, 0))
        minutes = interval * load
        self.free_at += minutes
        self.priority_minutes += minutes
        self.priority_served_until = self.free_at
        if minutes > 0 and times.per_call.mean > 0:
            # The variance of a compound Poisson sum is its mean times E[X²] / E[X].
            self.variance += minutes * (
                times.per_call.mean + times.per_call.variance / times.per_call.mean
            )


def replay_calls(
    state: BusinessState,
    tickets: Iterable[WaitingTicket],
    service_times: Mapping[Hashable, ServiceTimes],
) -> Iterator[tuple[WaitingTicket, float, float]]:
    """Yield each of `tickets` with the mean and the variance of the minutes until its call."""
    waiting_lists = WaitingLists(tickets, state.now)
    points = build_point_timelines(state, service_times)
    point_counts = Counter(queue_id for point in points for queue_id in point.queue_ids)
    lunch_start, lunch_end = get_lunch_offsets(state)
    closing = get_minutes_between(state.now, state.closes_at) if state.closes_at else inf
    heapify(points)

    while points:
        point = heappop(points)
        heads = waiting_lists.get_heads(point.queue_ids)
        if not heads:
            continue
        ticket = select_next_entry(heads, state.now + timedelta(minutes=point.free_at))

        if lunch_start <= point.free_at < lunch_end:
            point.free_at = lunch_end
        elif ticket is None:
            next_start = min(head.scheduled_at for head in heads if head.scheduled_at)
            point.free_at = get_minutes_between(state.now, next_start)
            point.variance = point.priority_minutes = 0
        elif is_regular(ticket) and point.priority_served_until < point.free_at:
            point.serve_priority_arrivals(service_times[ticket.queue_id], closing)
        else:
            waiting_lists.remove_head(ticket)
            # Any of the queue's points can make the call, which averages their deviations.
            variance = point.variance / point_counts[ticket.queue_id]
            variance += (PRIORITY_RATE_ERROR * point.priority_minutes) ** 2
            yield ticket, point.free_at, variance
            per_call = service_times[ticket.queue_id].per_call
            minutes = per_call.mean if ticket.duration_minutes is None else ticket.duration_minutes
            point.free_at += minutes
            point.variance += per_call.variance if minutes else 0
        heappush(points, point)


def build_point_timelines(
    state: BusinessState, service_times: Mapping[Hashable, ServiceTimes]
) -> list[PointTimeline]:
    points = get_active_points(state, service_times)
    arrival_rates = get_priority_arrival_rates(state)
    load_per_point = {
        queue_id: arrival_rates.get(queue_id, 0)
        * service_times[queue_id].per_call.mean
        / sum(queue_id in point.queue_ids for point in points)
        for queue_id in state.queue_ids
    }
    timelines = []
    for index, point in enumerate(points):
        queue_ids = [queue_id for queue_id in state.queue_ids if queue_id in point.queue_ids]
        priority_load = sum(load_per_point[queue_id] for queue_id in queue_ids)
        timelines.append(
            PointTimeline(
                free_at=point.remaining.mean,
                index=index,
                queue_ids=queue_ids,
                variance=point.remaining.variance,
                priority_load=min(priority_load, MAX_PRIORITY_LOAD),
            )
        )
    return timelines


def get_lunch_offsets(state: BusinessState) -> tuple[float, float]:
    """Return the minutes until lunch starts and ends, or (0, 0) when no lunch remains."""
    if state.lunch is None or state.lunch.ends_at <= state.now:
        return 0, 0
    return (
        max(get_minutes_between(state.now, state.lunch.starts_at), 0),
        get_minutes_between(state.now, state.lunch.ends_at),
    )


def is_regular(ticket: WaitingTicket) -> bool:
    return not ticket.priority and ticket.scheduled_at is None
