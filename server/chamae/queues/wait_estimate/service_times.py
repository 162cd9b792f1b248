"""How long a call occupies a service point, measured from recent calls."""

from bisect import bisect_right
from collections.abc import Hashable, Sequence
from dataclasses import dataclass
from statistics import fmean, median

from .inputs import BusinessState, Call, get_minutes_between

MIN_SAMPLE_COUNT = 5
# Calls with a shorter mean come from somebody trying the buttons, and measure no service.
MIN_MEAN_CALL_MINUTES = 0.5
# A duration above this multiple of the median is a ticket that staff finished late.
OUTLIER_FACTOR = 4
# A longer interval between two calls is an absence, not a turnaround.
MAX_TURNAROUND_MINUTES = 15
# Multiples of a configured duration that substitute for measured samples.
CONFIGURED_DURATION_FACTORS = (0.5, 0.75, 1.0, 1.25, 1.5)


@dataclass(frozen=True, slots=True)
class Duration:
    """A random duration in minutes."""

    mean: float
    variance: float

    @classmethod
    def from_samples(cls, samples: Sequence[float]) -> "Duration":
        mean = fmean(samples)
        return cls(mean, fmean([(sample - mean) ** 2 for sample in samples]))

    def __add__(self, other: "Duration") -> "Duration":
        return Duration(self.mean + other.mean, self.variance + other.variance)


ZERO_DURATION = Duration(0, 0)


class ServiceTimes:
    """The distribution of the minutes from a call to the next call at the same service point."""

    def __init__(
        self, served_minutes: list[float], no_show_minutes: list[float], turnaround: Duration
    ) -> None:
        limit = OUTLIER_FACTOR * median(served_minutes)
        self.served_minutes = sorted(min(minutes, limit) for minutes in served_minutes)
        self.all_minutes = sorted(
            self.served_minutes + [min(minutes, limit) for minutes in no_show_minutes]
        )
        self.turnaround = turnaround
        self.per_call = Duration.from_samples(self.all_minutes) + turnaround

    def get_remaining_duration(self, elapsed_minutes: float, *, has_arrived: bool) -> Duration:
        """Return the rest of an open call, from the samples longer than `elapsed_minutes`."""
        samples = self.served_minutes if has_arrived else self.all_minutes
        longer_samples = samples[bisect_right(samples, elapsed_minutes) :]
        if len(longer_samples) < MIN_SAMPLE_COUNT:
            overrun_minutes = self.per_call.mean / 2
            return Duration(overrun_minutes, overrun_minutes**2) + self.turnaround
        remainders = [sample - elapsed_minutes for sample in longer_samples]
        return Duration.from_samples(remainders) + self.turnaround


def get_service_times_by_queue(state: BusinessState) -> dict[Hashable, ServiceTimes]:
    """Use each queue's own calls, else the business's, else the configured durations.

    The result is empty when the business has none of the three.
    """
    turnaround = measure_turnaround(state.recent_calls)
    business_times = measure_service_times(state.recent_calls, turnaround)
    if business_times is None:
        if not state.configured_durations:
            return {}
        samples = [
            duration * factor
            for duration in state.configured_durations
            for factor in CONFIGURED_DURATION_FACTORS
        ]
        business_times = ServiceTimes(samples, [], turnaround)

    times_by_queue = {}
    for queue_id in state.queue_ids:
        queue_calls = [call for call in state.recent_calls if call.queue_id == queue_id]
        times_by_queue[queue_id] = measure_service_times(queue_calls, turnaround) or business_times
    return times_by_queue


def measure_service_times(calls: Sequence[Call], turnaround: Duration) -> ServiceTimes | None:
    served_minutes: list[float] = []
    no_show_minutes: list[float] = []
    for call in calls:
        if call.ended_at is not None:
            samples = served_minutes if call.has_arrived else no_show_minutes
            samples.append(get_minutes_between(call.called_at, call.ended_at))
    if len(served_minutes) < MIN_SAMPLE_COUNT:
        return None
    times = ServiceTimes(served_minutes, no_show_minutes, turnaround)
    return times if times.per_call.mean >= MIN_MEAN_CALL_MINUTES else None


def measure_turnaround(calls: Sequence[Call]) -> Duration:
    """Return the interval from the end of one call to the next, while a walk-in was waiting."""
    samples = []
    previous_calls: dict[Hashable, Call] = {}
    for call in calls:
        previous_call = previous_calls.get(call.service_point_id)
        previous_calls[call.service_point_id] = call
        if previous_call is None or previous_call.ended_at is None or call.is_booking:
            continue
        minutes = get_minutes_between(previous_call.ended_at, call.called_at)
        if call.enqueued_at <= previous_call.ended_at and minutes <= MAX_TURNAROUND_MINUTES:
            samples.append(max(minutes, 0))
    return Duration.from_samples(samples) if len(samples) >= MIN_SAMPLE_COUNT else ZERO_DURATION
