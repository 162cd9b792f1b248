import uuid
from datetime import timedelta

import pytest

from chamae.core.models import IdempotencyRecord
from chamae.core.tasks import delete_expired_idempotency_records
from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_ticket

KEY = uuid.UUID("5f0c1d1e-8a6b-4c57-9d55-0e6f3b1a2c3d")


@pytest.fixture
def add_ticket(owner_client, queue):
    def send(name="Ana", client=owner_client, key=KEY):
        return client.post(f"/queues/{queue.id}/tickets", {"name": name}, idempotency_key=key)

    return send


@pytest.fixture
def call_next(owner_client, queue, service_point):
    return lambda: owner_client.post(
        f"/queues/{queue.id}/call-next", {"servicePointId": service_point.id}, idempotency_key=KEY
    )


def test_repeated_key_calls_one_customer(call_next, queue):
    create_ticket(queue)
    create_ticket(queue)

    codes = [call_next().json()["code"], call_next().json()["code"]]

    assert codes == ["A001", "A001"]
    assert queue.tickets.filter(state="called").count() == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_with_one_key_create_one_ticket(add_ticket, queue):
    responses = run_in_parallel([add_ticket] * 6)

    assert {response.json()["code"] for response in responses} == {"A001"}
    assert queue.tickets.count() == 1


def test_replay_consumes_no_ticket_number(add_ticket):
    add_ticket()
    add_ticket()

    assert add_ticket(key=uuid.uuid4()).json()["code"] == "A002"


def test_key_reused_for_another_request_is_refused(add_ticket, queue):
    add_ticket("Ana")

    assert get_error(add_ticket("Bruno")) == (422, "idempotency_key_reused")
    assert queue.tickets.count() == 1


def test_key_is_scoped_to_the_user(add_ticket, attendant_client):
    add_ticket()

    assert add_ticket(client=attendant_client).json()["code"] == "A002"


def test_refused_request_can_be_retried_with_its_key(call_next, queue):
    call_next()
    create_ticket(queue)

    assert call_next().status_code == 200


def test_key_that_is_not_a_uuid_is_refused(add_ticket):
    assert get_error(add_ticket(key="abc")) == (400, "invalid")


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_records_are_kept_for_30_days(add_ticket, clock, age_days, expected_count):
    add_ticket()
    clock.shift(timedelta(days=age_days))

    delete_expired_idempotency_records()

    assert IdempotencyRecord.objects.count() == expected_count
