from functools import partial

import pytest

from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.factories import ServicePointFactory, create_ticket

pytestmark = pytest.mark.django_db(transaction=True)


def create_callers(client, queue, caller_count):
    return [
        partial(client.post, f"/queues/{queue.id}/call-next", {"servicePointId": point.id})
        for point in ServicePointFactory.create_batch(caller_count, business=queue.business)
    ]


def test_50_parallel_joins_get_each_code_once(uvicorn_server, queue):
    path = f"/public/queues/{queue.public_slug}/tickets"
    join = partial(uvicorn_server.client.post, path, json={"name": "Ana"})

    codes = sorted(response.json()["code"] for response in run_in_parallel([join] * 50))

    assert codes == [f"A{number:03}" for number in range(1, 51)]


def test_one_of_two_parallel_callers_gets_the_only_ticket(owner_client, queue):
    create_ticket(queue)

    responses = run_in_parallel(create_callers(owner_client, queue, 2))

    winner, loser = sorted(responses, key=lambda response: response.status_code)
    assert (winner.json()["code"], get_error(loser)) == ("A001", (409, "queue_empty"))


def test_8_parallel_callers_each_get_a_different_ticket(owner_client, queue):
    for _ in range(24):
        create_ticket(queue)
    callers = create_callers(owner_client, queue, 8)

    responses = [response for _ in range(3) for response in run_in_parallel(callers)]

    codes = sorted(response.json()["code"] for response in responses)
    assert codes == [f"A{number:03}" for number in range(1, 25)]
