from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from chamae.queues.call_order import sort_by_call_order
from chamae.queues.wait_estimate.estimator import WaitRange, estimate_waits, round_range
from chamae.queues.wait_estimate.inputs import BusinessState, Call, Lunch, WaitingTicket
from chamae.queues.wait_estimate.replay import replay_calls
from chamae.queues.wait_estimate.service_times import get_service_times_by_queue

NOW = datetime(2026, 3, 2, 14, tzinfo=UTC)


def get_time(offset_minutes):
    return NOW + timedelta(minutes=offset_minutes)


def build_call(start, end, *, point=1, queue="cut", wait=0, **fields):
    ended_at = None if end is None else get_time(end)
    return Call(queue, point, get_time(start - wait), get_time(start), ended_at, **fields)


def build_history(*, minutes=10, end=0, count=12, **fields):
    """Return `count` consecutive calls of `minutes` each. The last one ends at `end`."""
    starts = [end - minutes * (count - index) for index in range(count)]
    return [build_call(start, start + minutes, **fields) for start in starts]


def build_tickets(count, queue="cut"):
    return [WaitingTicket(f"{queue}-{index}", queue, NOW, index) for index in range(count)]


def build_booking(start, **fields):
    return WaitingTicket("booking", "cut", NOW, scheduled_at=get_time(start), **fields)


def build_state(calls=(), tickets=(), **fields):
    return BusinessState(
        now=NOW,
        recent_calls=sorted(calls, key=lambda call: call.called_at),
        waiting_tickets=tickets,
        **{"queue_ids": ["cut"], "service_point_count": 2, **fields},
    )


def get_call_minutes(state):
    tickets = [*state.waiting_tickets, *state.upcoming_bookings]
    calls = replay_calls(state, tickets, get_service_times_by_queue(state))
    return {ticket.id: round(mean, 1) for ticket, mean, _ in calls}


def test_no_history_and_no_durations_gives_no_estimate():
    estimates = estimate_waits(build_state(build_history(count=4), build_tickets(2)))

    assert (estimates.by_ticket_id, estimates.by_queue_id) == ({}, {})


def test_configured_durations_substitute_for_missing_history():
    state = build_state(tickets=build_tickets(2), configured_durations=[20, 40])

    assert get_call_minutes(state) == {"cut-0": 0, "cut-1": 30}


def test_history_overrides_configured_durations():
    state = build_state(build_history(), build_tickets(2), configured_durations=[40])

    assert get_call_minutes(state) == {"cut-0": 0, "cut-1": 10}


def test_empty_queue_with_a_free_point_gives_the_minimum_range():
    assert estimate_waits(build_state(build_history())).by_queue_id == {"cut": WaitRange(0, 2)}


def test_new_customer_waits_for_every_waiting_ticket():
    estimates = estimate_waits(build_state(build_history(), build_tickets(6)))

    assert estimates.by_queue_id == {"cut": WaitRange(55, 65)}


def test_two_points_halve_the_wait():
    state = build_state(build_history() + build_history(point=2), build_tickets(4))

    assert list(get_call_minutes(state).values()) == [0, 0, 10, 10]


def test_point_that_left_tickets_waiting_is_inactive():
    calls = build_history(wait=20) + build_history(point=2, end=-40)

    assert list(get_call_minutes(build_state(calls, build_tickets(3))).values()) == [0, 10, 20]


def test_ticket_left_open_overnight_does_not_keep_its_point_active():
    calls = [*build_history(wait=20), build_call(-1000, None, point=2)]

    assert list(get_call_minutes(build_state(calls, build_tickets(3))).values()) == [0, 10, 20]


def test_point_that_was_idle_with_nobody_waiting_is_active():
    calls = build_history() + build_history(point=2, end=-40)

    assert list(get_call_minutes(build_state(calls, build_tickets(3))).values()) == [0, 0, 10]


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(3, 7), (45, 5)])
def test_open_call_delays_the_next_by_its_remaining_time(elapsed_minutes, expected):
    calls = [*build_history(end=-elapsed_minutes), build_call(-elapsed_minutes, None)]

    assert get_call_minutes(build_state(calls, build_tickets(1))) == {"cut-0": expected}


def test_no_shows_shorten_the_wait():
    calls = build_history(end=-24) + build_history(minutes=2, has_arrived=False)

    assert get_call_minutes(build_state(calls, build_tickets(2)))["cut-1"] == 6


def test_turnaround_between_calls_lengthens_the_wait():
    calls = [build_call(start, start + 10, wait=5) for start in range(-120, 0, 12)]

    assert get_call_minutes(build_state(calls, build_tickets(2)))["cut-1"] == 12


def test_ticket_finished_hours_late_counts_as_four_medians():
    calls = [build_call(-900, -300), *build_history(count=9)]

    assert get_call_minutes(build_state(calls, build_tickets(2)))["cut-1"] == 13


def test_priority_ticket_precedes_regular_tickets():
    tickets = [*build_tickets(1), WaitingTicket("priority", "cut", NOW, 9, priority=True)]
    state = build_state(build_history(), tickets, closes_at=NOW)

    assert get_call_minutes(state) == {"priority": 0, "cut-0": 10}


def test_future_priority_arrivals_delay_regular_tickets_until_closing():
    calls = build_history(end=-60, count=6, priority=True) + build_history(count=6)

    while_open = get_call_minutes(build_state(calls, build_tickets(2)))
    after_closing = get_call_minutes(build_state(calls, build_tickets(2), closes_at=NOW))

    assert (while_open["cut-1"], after_closing["cut-1"]) == (18.7, 10)


def test_upcoming_booking_takes_its_duration_from_its_start():
    bookings = [build_booking(5, duration_minutes=30)]
    state = build_state(build_history(), build_tickets(2), upcoming_bookings=bookings)

    assert get_call_minutes(state) == {"cut-0": 0, "booking": 10, "cut-1": 40}


@pytest.mark.parametrize(
    ("checked_in_at", "expected"), [(None, WaitRange(12, 14)), (NOW, WaitRange(0, 2))]
)
def test_booking_is_called_early_only_after_check_in(checked_in_at, expected):
    state = build_state(build_history(), [build_booking(12, checked_in_at=checked_in_at)])

    assert estimate_waits(state).by_ticket_id == {"booking": expected}


def test_calls_resume_after_lunch():
    state = build_state(build_history(), build_tickets(3), lunch=Lunch(get_time(15), get_time(75)))

    assert list(get_call_minutes(state).values()) == [0, 10, 75]


def test_range_during_lunch_starts_at_the_end_of_lunch():
    state = build_state(build_history(end=-30), lunch=Lunch(get_time(-30), get_time(30)))

    assert estimate_waits(state).by_queue_id == {"cut": WaitRange(30, 35)}


def test_queues_with_separate_points_are_independent():
    calls = build_history() + build_history(point=2, queue="nails", minutes=30)
    tickets = build_tickets(2) + build_tickets(2, "nails")

    minutes = get_call_minutes(build_state(calls, tickets, queue_ids=["cut", "nails"]))

    assert minutes == {"cut-0": 0, "cut-1": 10, "nails-0": 0, "nails-1": 30}


def test_queues_that_share_a_point_delay_each_other():
    calls = build_history(end=-180) + build_history(queue="nails", minutes=30, count=6)
    tickets = build_tickets(2) + build_tickets(2, "nails")

    minutes = get_call_minutes(build_state(calls, tickets, queue_ids=["cut", "nails"]))

    assert minutes == {"cut-0": 0, "nails-0": 10, "cut-1": 40, "nails-1": 50}


@pytest.mark.parametrize(("point_count", "expected"), [(1, 10), (2, 0)])
def test_queue_with_no_calls_uses_a_spare_point_or_shares_one(point_count, expected):
    state = build_state(
        build_history(),
        build_tickets(1) + build_tickets(1, "new"),
        queue_ids=["cut", "new"],
        service_point_count=point_count,
    )

    assert get_call_minutes(state)["new-0"] == expected


def test_calls_that_lasted_seconds_are_not_history():
    state = build_state(build_history(minutes=0.1), build_tickets(2), configured_durations=[30])

    assert get_call_minutes(state)["cut-1"] == 30


def test_burst_of_arrivals_forecasts_no_priority_arrivals():
    tickets = [
        WaitingTicket(index, "cut", get_time((index - 12) / 60), priority=index == 0)
        for index in range(12)
    ]
    state = build_state(tickets=tickets, configured_durations=[15])

    assert estimate_waits(state).by_queue_id == {"cut": WaitRange(150, 205)}


@pytest.mark.parametrize(
    ("bounds", "expected"),
    [((3.4, 8.6), (3, 9)), ((12, 23), (12, 25)), ((14, 14), (14, 15)), ((41, 42), (40, 45))],
)
def test_bounds_round_to_one_minute_then_to_five(bounds, expected):
    assert round_range(*bounds) == WaitRange(*expected)


@settings(derandomize=True, deadline=None, max_examples=50)
@given(st.lists(st.tuples(st.booleans(), st.integers(-30, 0), st.none() | st.integers(-30, -1))))
def test_replay_follows_the_call_order(specifications):
    tickets = [
        WaitingTicket(index, "cut", get_time(age), index, priority, start and get_time(start))
        for index, (priority, age, start) in enumerate(specifications)
    ]

    called_ids = list(get_call_minutes(build_state(build_history(), tickets)))

    assert called_ids == [ticket.id for ticket in sort_by_call_order(tickets, NOW)]
