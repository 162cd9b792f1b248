import uuid

import pytest

from chamae.queues.models import Ticket
from chamae.queues.services.queues import create_queue
from tests.support.clients import get_error, get_field_errors
from tests.support.displays import pair_display
from tests.support.factories import BusinessFactory, create_ticket


@pytest.fixture
def station_client(business):
    return pair_display(business, "station")[1]


def join_at_station(client, queue, idempotency_key=None, **fields):
    body = {"queueId": queue.id, "name": "Ana", **fields}
    return client.post("/public/station/tickets", body, idempotency_key=idempotency_key)


def test_station_issues_a_ticket_and_gets_no_credential(station_client, queue):
    create_ticket(queue)

    response = join_at_station(station_client, queue)

    ticket = Ticket.objects.get(source="station")
    expected_body = {"id": str(ticket.id), "code": "A002", "queueName": "Corte", "position": 1}
    assert response.json() == expected_body


def test_priority_gives_a_priority_code(station_client, queue):
    assert join_at_station(station_client, queue, priority=True).json()["code"] == "P001"


def test_repeated_request_issues_one_ticket(station_client, queue):
    idempotency_key = uuid.uuid4()

    responses = [join_at_station(station_client, queue, idempotency_key) for _ in range(2)]

    assert [response.json()["code"] for response in responses] == ["A001", "A001"]
    assert Ticket.objects.count() == 1


def test_blank_name_is_refused(station_client, queue):
    assert get_field_errors(join_at_station(station_client, queue, name="  ")) == {"name": "blank"}


def test_paused_queue_is_refused(station_client, queue):
    queue.save_changes(is_paused=True)

    assert get_error(join_at_station(station_client, queue)) == (409, "queue_paused")


def test_queue_of_another_business_is_not_found(station_client):
    other_queue = create_queue(business=BusinessFactory(), name="Barba")

    assert join_at_station(station_client, other_queue).status_code == 404


def test_tv_token_issues_no_ticket(business, queue):
    assert join_at_station(pair_display(business, "tv")[1], queue).status_code == 403


def test_station_answers_402_when_the_subscription_has_ended(station_client, business, queue):
    business.save_changes(trial_ends_at=business.created_at)

    assert get_error(join_at_station(station_client, queue)) == (402, "subscription_expired")
