import uuid
from datetime import date

import pytest

from chamae.queues.services.queues import create_queue
from tests.support.clients import get_error
from tests.support.factories import create_ticket, set_daily_hours


@pytest.fixture
def add_ticket(owner_client, queue):
    return lambda **fields: owner_client.post(
        f"/queues/{queue.id}/tickets", {"name": "Ana", **fields}
    )


def test_regular_and_priority_tickets_have_separate_counters(add_ticket):
    codes = [add_ticket(priority=priority).json()["code"] for priority in (False, True, False)]

    assert codes == ["A001", "P001", "A002"]


def test_each_queue_has_its_own_letter_and_counter(business, queue):
    create_ticket(queue)

    assert create_ticket(create_queue(business=business, name="Barba")).code == "B001"


def test_position_counts_the_people_ahead(add_ticket):
    positions = [add_ticket(priority=priority).json()["position"] for priority in (0, 0, 1)]

    assert positions == [0, 1, 0]


def test_reason_without_priority_is_dropped(add_ticket):
    assert add_ticket(priorityReason="elderly").json()["priorityReason"] is None


def test_counter_adds_after_closing_time(add_ticket, business):
    set_daily_hours(business, "07:00", "09:30")

    assert add_ticket().status_code == 201


def test_counter_adds_while_joins_are_paused(add_ticket, queue):
    queue.save_changes(is_paused=True)

    assert add_ticket().status_code == 201


def test_counter_is_refused_on_a_blocked_day(add_ticket, business):
    business.blocked_days.create(date=date(2027, 1, 9))

    assert get_error(add_ticket()) == (409, "day_blocked")


def test_offline_ticket_keeps_its_id(add_ticket):
    ticket_id = str(uuid.uuid4())

    assert add_ticket(id=ticket_id).json()["id"] == ticket_id


def test_offline_ticket_is_ordered_by_its_entry_time(add_ticket):
    add_ticket()

    assert add_ticket(joinedAt="2027-01-09T09:50:00-03:00").json()["position"] == 0


def test_future_entry_time_is_clamped_to_now(add_ticket):
    ticket = add_ticket(joinedAt="2027-01-09T11:00:00-03:00").json()

    assert ticket["joinedAt"] == "2027-01-09T13:00:00Z"


def test_offline_ticket_from_an_earlier_day_is_refused(add_ticket):
    response = add_ticket(joinedAt="2027-01-08T23:59:00-03:00")

    assert get_error(response) == (409, "joined_on_earlier_day")


def test_existing_id_is_refused(add_ticket, queue):
    assert get_error(add_ticket(id=create_ticket(queue).id)) == (409, "duplicate_id")
