from datetime import timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from chamae.queues.call_order import select_next_entry, sort_by_call_order
from chamae.queues.selectors import WaitingRow
from tests.support.clock import sao_paulo_time

NOW = sao_paulo_time("2027-01-09 14:00")


def build_row(row_id, *, priority=False, waited_minutes=0, due_in_minutes=None, checked_in=False):
    return WaitingRow(
        id=row_id,
        priority=priority,
        enqueued_at=NOW - timedelta(minutes=waited_minutes),
        enqueue_sequence=0,
        scheduled_at=None if due_in_minutes is None else NOW + timedelta(minutes=due_in_minutes),
        checked_in_at=NOW if checked_in else None,
    )


def test_order_is_due_booking_priority_regular_then_early_bookings():
    rows = [
        build_row("absent booking", due_in_minutes=5),
        build_row("checked-in booking", due_in_minutes=10, checked_in=True),
        build_row("regular", waited_minutes=30),
        build_row("priority", priority=True, waited_minutes=1),
        build_row("due booking", due_in_minutes=0),
    ]

    assert [row.id for row in sort_by_call_order(rows, NOW)] == [
        "due booking",
        "priority",
        "regular",
        "checked-in booking",
        "absent booking",
    ]


def test_early_booking_is_not_called_before_check_in():
    assert select_next_entry([build_row("booking", due_in_minutes=5)], NOW) is None


@settings(derandomize=True, deadline=None)
@given(st.lists(st.tuples(st.booleans(), st.integers(0, 90), st.none() | st.integers(-30, 15))))
def test_repeated_calls_follow_the_listed_order(attributes):
    rows = [
        build_row(index, priority=priority, waited_minutes=waited, due_in_minutes=due_in)._replace(
            enqueue_sequence=index, checked_in_at=NOW
        )
        for index, (priority, waited, due_in) in enumerate(attributes)
    ]
    expected_order = sort_by_call_order(rows, NOW)

    called_rows = []
    while next_row := select_next_entry(rows, NOW):
        called_rows.append(next_row)
        rows.remove(next_row)

    assert called_rows == expected_order
