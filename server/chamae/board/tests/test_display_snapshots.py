import json
from datetime import timedelta

import pytest
from django.utils import timezone

from chamae.businesses.services.settings import update_business
from chamae.queues.services import transitions
from chamae.queues.services.queues import create_queue
from tests.support.clients import get_error
from tests.support.clock import sao_paulo_time
from tests.support.displays import get_display_snapshot, pair_display
from tests.support.factories import (
    BusinessFactory,
    create_called_ticket,
    create_ticket,
    create_ticket_in_service,
    set_daily_hours,
)

PERSONAL_FIELDS = {
    "name": "Lúcia Vasconcelos",
    "phone": "11912345678",
    "priority": True,
    "priority_reason": "pregnant",
}


@pytest.fixture
def call_customer(queue, owner, service_point):
    return lambda **fields: create_called_ticket(queue, owner, service_point, **fields)


def list_names(items):
    return [item["name"] for item in items]


def list_codes(tickets):
    return [ticket["code"] for ticket in tickets]


def test_tv_shows_the_next_five_in_call_order(business, queue):
    for _ in range(6):
        create_ticket(queue)
    create_ticket(queue, priority=True)

    [tv_queue] = get_display_snapshot(business)["queues"]

    assert list_codes(tv_queue["nextTickets"]) == ["P001", "A001", "A002", "A003", "A004"]
    assert tv_queue["waitingCount"] == 7


def test_latest_call_is_current_and_earlier_ones_are_recent(business, call_customer):
    for _ in range(5):
        call_customer()

    snapshot = get_display_snapshot(business)

    assert snapshot["currentCall"]["code"] == "A005"
    assert snapshot["currentCall"]["servicePointName"] == "Cadeira 1"
    assert list_codes(snapshot["recentCalls"]) == ["A004", "A003", "A002"]


def test_recall_makes_a_ticket_current_again(business, call_customer):
    first_ticket = call_customer()
    call_customer()

    transitions.recall_ticket(business=business, ticket_id=first_ticket.id)

    snapshot = get_display_snapshot(business)
    assert snapshot["currentCall"]["code"] == "A001"
    assert list_codes(snapshot["recentCalls"]) == ["A002"]


def test_called_ticket_outranks_a_later_one_in_service(
    business, queue, owner, service_point, call_customer
):
    call_customer()
    create_ticket_in_service(queue, owner, service_point)

    assert get_display_snapshot(business)["currentCall"]["code"] == "A001"


def test_undone_call_is_neither_shown_nor_announced(business, call_customer):
    transitions.undo_last_action(business=business, ticket_id=call_customer().id)

    snapshot = get_display_snapshot(business)

    assert snapshot["currentCall"] is None
    assert snapshot["recentCalls"] == snapshot["recentEvents"] == []


def test_calls_of_an_earlier_day_are_not_shown(business, call_customer, clock):
    call_customer()

    clock.shift(timedelta(days=1))

    snapshot = get_display_snapshot(business)
    assert (snapshot["currentCall"], snapshot["recentCalls"]) == (None, [])


def test_stream_of_one_queue_omits_the_calls_of_others(business, call_customer):
    call_customer()
    other_queue = create_queue(business=business, name="Barba")

    snapshot = get_display_snapshot(business, queue_id=other_queue.id)

    assert (snapshot["currentCall"], snapshot["recentEvents"]) == (None, [])


@pytest.fixture
def book_customer(business, queue, service, owner_client):
    business.save_changes(agenda_enabled=True)
    set_daily_hours(business, "09:00", "19:00")

    def book(customer_name, local_time):
        start = sao_paulo_time(f"2027-01-09 {local_time}").isoformat()
        body = {"queueId": queue.id, "serviceId": service.id, "customerName": customer_name}
        owner_client.post("/appointments", {**body, "start": start})

    return book


def test_booking_is_listed_until_it_is_called(
    business, queue, service_point, owner_client, book_customer, clock
):
    book_customer("Henrique Alves", "10:15")
    book_customer("Gustavo Lima", "15:00")
    assert list_names(get_display_snapshot(business)["bookings"]) == ["Henrique", "Gustavo"]

    clock.shift(timedelta(minutes=15))
    owner_client.post(f"/queues/{queue.id}/call-next", {"servicePointId": service_point.id})

    assert list_names(get_display_snapshot(business)["bookings"]) == ["Gustavo"]


def test_booking_that_cannot_be_called_yet_is_not_next(business, book_customer):
    book_customer("Henrique", "10:15")

    [tv_queue] = get_display_snapshot(business)["queues"]

    assert (tv_queue["waitingCount"], tv_queue["nextTickets"]) == (1, [])


def test_booking_has_no_name_in_codes_only_mode(business, book_customer):
    book_customer("Henrique", "15:00")
    update_business(business=business, display_codes_only=True)

    snapshot = get_display_snapshot(business)

    assert list_names(snapshot["bookings"]) == [None]
    assert "Henrique" not in str(snapshot)


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("João Pedro Silva", "João"),
        ("D'Ávila", "D'Ávila"),
        ("Dona Maria Souza", "Dona Maria"),
        ("Ana,Souza", "Ana"),
        ("Ana11912345678", "Ana"),
        ("(11) 91234-5678", None),
    ],
)
def test_tv_gets_only_the_first_name(business, call_customer, typed_name, expected_name):
    call_customer(name=typed_name)

    snapshot = get_display_snapshot(business)

    assert snapshot["currentCall"]["name"] == expected_name
    assert [event["name"] for event in snapshot["recentEvents"]] == [expected_name]


@pytest.mark.parametrize(("kind", "shows_first_name"), [("tv", True), ("station", False)])
def test_no_surname_phone_reason_or_token_reaches_a_display(
    business, queue, call_customer, kind, shows_first_name
):
    tickets = [call_customer(**PERSONAL_FIELDS), create_ticket(queue, **PERSONAL_FIELDS)]

    text = json.dumps(get_display_snapshot(business, kind), ensure_ascii=False)

    secrets = ["Vasconcelos", "11912345678", "pregnant", *(item.notify_token for item in tickets)]
    assert [secret for secret in secrets if secret in text] == []
    assert ("Lúcia" in text) is shows_first_name


def test_station_gets_only_branding_and_queue_summaries(business, queue):
    snapshot = get_display_snapshot(business, "station")

    assert set(snapshot) == {"version", "serverTime", "business", "queues"}
    assert set(snapshot["queues"][0]) == {"id", "name", "availability", "waitingCount", "estimate"}


def test_display_stream_answers_402_when_the_subscription_has_ended(business):
    _, client = pair_display(business)
    business.save_changes(trial_ends_at=business.created_at)

    assert get_error(client.get("/business/events")) == (402, "subscription_expired")


def test_display_cannot_stream_a_queue_of_another_business(business):
    _, client = pair_display(business)
    other_queue = create_queue(business=BusinessFactory(), name="Barba")

    assert client.get(f"/queues/{other_queue.id}/events").status_code == 404


def test_no_name_reaches_the_tv_stream_in_codes_only_mode(
    uvicorn_server, business, queue, call_customer
):
    update_business(business=business, display_codes_only=True)
    call_customer(name="Rafael")
    call_customer(name="Bruno")
    create_ticket(queue, name="Thiago")
    _, client = pair_display(business)

    with uvicorn_server.open_stream("/business/events", client.headers) as snapshots:
        snapshot = next(snapshots)

    assert list_codes(snapshot["recentEvents"]) == ["A001", "A002"]
    assert list_codes(snapshot["queues"][0]["nextTickets"]) == ["A003"]
    assert [name for name in ("Rafael", "Bruno", "Thiago") if name in str(snapshot)] == []


def test_revoking_a_display_ends_its_stream(uvicorn_server, business, queue, owner_client):
    display, client = pair_display(business)
    with uvicorn_server.open_stream("/business/events", client.headers) as snapshots:
        next(snapshots)

        owner_client.delete(f"/displays/{display.id}")
        create_ticket(queue)

        assert [item for item in snapshots if item["queues"][0]["waitingCount"]] == []


def test_subscription_end_ends_a_display_stream(uvicorn_server, business, queue):
    _, client = pair_display(business)
    with uvicorn_server.open_stream("/business/events", client.headers) as snapshots:
        next(snapshots)

        update_business(business=business, trial_ends_at=timezone.now())
        create_ticket(queue)

        assert [item for item in snapshots if item["queues"][0]["waitingCount"]] == []
