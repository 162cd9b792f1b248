from datetime import date

import pytest

from chamae.queues import selectors
from tests.support.clients import get_error, get_field_errors
from tests.support.clock import sao_paulo_time
from tests.support.factories import create_called_ticket, create_ticket, set_daily_hours


@pytest.fixture
def join(anonymous_client, queue):
    return lambda **fields: anonymous_client.post(
        f"/public/queues/{queue.public_slug}/tickets", {"name": "Ana", **fields}
    )


@pytest.fixture
def get_availability(anonymous_client, queue):
    path = f"/public/queues/{queue.public_slug}"
    return lambda: anonymous_client.get(path).json()["availability"]


def test_join_returns_the_code_and_position(join, queue):
    create_ticket(queue)

    ticket = join().json()

    assert (ticket["code"], ticket["position"]) == ("A002", 1)


def test_join_stores_the_clean_name_and_phone(join, queue):
    join(name="  João   Pedro ", phone="+55 11 91234-5678")

    assert queue.tickets.values_list("name", "phone").get() == ("João Pedro", "11912345678")


def test_invalid_phone_creates_no_ticket(join, queue):
    assert get_field_errors(join(phone="91234-5678")) == {"phone": "phone_missing_area_code"}
    assert not queue.tickets.exists()


def test_customer_cannot_choose_an_earlier_entry_time(join, queue):
    create_ticket(queue)

    assert join(joinedAt="2027-01-09T08:00:00-03:00").json()["position"] == 1


def test_100_joins_in_a_minute_from_one_address_succeed(join):
    assert {join().status_code for _ in range(100)} == {201}


def test_join_outside_the_hours_is_refused_with_the_next_opening(business, join, get_availability):
    set_daily_hours(business, "14:00", "18:00")

    assert get_error(join()) == (409, "outside_opening_hours")
    assert get_availability()["nextOpeningAt"] == "2027-01-09T17:00:00Z"


def test_next_opening_skips_blocked_days(business, get_availability):
    set_daily_hours(business, "07:00", "09:00")
    business.blocked_days.create(date=date(2027, 1, 10))

    assert get_availability()["nextOpeningAt"] == "2027-01-11T10:00:00Z"


def test_join_over_lunch_is_open_and_says_when_service_resumes(
    business, join, get_availability, clock
):
    set_daily_hours(business, "09:00", "18:00", "12:00", "13:00")
    clock.move_to(sao_paulo_time("2027-01-09 12:30"))

    assert join().status_code == 201
    assert get_availability()["resumesAt"] == "2027-01-09T16:00:00Z"


def test_join_on_a_blocked_day_creates_no_ticket(business, join, queue):
    business.blocked_days.create(date=date(2027, 1, 9))

    assert get_error(join()) == (409, "day_blocked")
    assert not queue.tickets.exists()


def test_join_to_a_paused_queue_is_refused(attendant_client, queue, join):
    attendant_client.post(f"/queues/{queue.id}/pause", {"isPaused": True})

    assert get_error(join()) == (409, "queue_paused")


def test_join_to_a_full_queue_is_refused(join, monkeypatch):
    monkeypatch.setattr(selectors, "MAX_WAITING_COUNT", 1)
    join()

    assert get_error(join()) == (409, "queue_full")


def test_own_ticket_names_the_service_point_once_called(
    anonymous_client, queue, owner, service_point
):
    token = create_called_ticket(queue, owner, service_point).notify_token

    ticket = anonymous_client.get(f"/public/tickets/{token}").json()

    assert (ticket["state"], ticket["servicePointName"]) == ("called", "Cadeira 1")


def test_own_ticket_of_an_earlier_day_has_given_up(anonymous_client, join, clock):
    token = join().json()["notifyToken"]
    clock.move_to(sao_paulo_time("2027-01-10 08:00"))

    assert anonymous_client.get(f"/public/tickets/{token}").json()["state"] == "gaveUp"


def test_leaving_moves_the_next_customer_up(anonymous_client, join):
    first_token, second_token = join().json()["notifyToken"], join().json()["notifyToken"]

    anonymous_client.delete(f"/public/tickets/{first_token}")

    assert anonymous_client.get(f"/public/tickets/{second_token}").json()["position"] == 0


def test_ticket_id_is_not_a_credential(anonymous_client, join):
    assert anonymous_client.delete(f"/public/tickets/{join().json()['id']}").status_code == 404


def test_responses_hold_nothing_of_another_customer(anonymous_client, queue, join):
    create_ticket(
        queue, name="Zuleica", phone="11912345678", priority=True, priority_reason="pregnant"
    )

    joined = join()
    own_ticket = anonymous_client.get(f"/public/tickets/{joined.json()['notifyToken']}")
    public_queue = anonymous_client.get(f"/public/queues/{queue.public_slug}")

    content = (joined.content + own_ticket.content + public_queue.content).decode()
    assert [value for value in ("Zuleica", "11912345678", "pregnant") if value in content] == []
