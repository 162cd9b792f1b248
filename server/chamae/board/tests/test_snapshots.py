from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.support.clients import ApiClient
from tests.support.factories import create_called_ticket, create_ticket


def get_board(client):
    return client.get("/business/board").json()


def count_board_queries(client):
    with CaptureQueriesContext(connection) as queries:
        get_board(client)
    return len(queries)


def test_each_change_raises_the_version(owner_client, queue):
    earlier_version = get_board(owner_client)["version"]

    create_ticket(queue)

    assert get_board(owner_client)["version"] > earlier_version


def test_settings_change_reaches_the_board(owner_client):
    get_board(owner_client)

    owner_client.patch("/business", {"colorHex": "#0055AA"})

    assert get_board(owner_client)["business"]["colorHex"] == "#0055aa"


def test_recent_events_hold_joins_calls_and_recalls_in_order(
    owner_client, queue, owner, service_point
):
    ticket = create_called_ticket(queue, owner, service_point)
    owner_client.post(f"/tickets/{ticket.id}/recall", {})
    owner_client.post(f"/tickets/{ticket.id}/arrived", {})

    events = get_board(owner_client)["recentEvents"]

    assert [event["type"] for event in events] == ["join", "call", "recall"]


def test_call_event_has_what_the_announcement_speaks(owner_client, queue, owner, service_point):
    create_called_ticket(queue, owner, service_point)

    event = get_board(owner_client)["recentEvents"][-1]

    assert (event["code"], event["name"], event["servicePointName"]) == ("A001", "Ana", "Cadeira 1")


def test_query_count_is_constant_in_the_ticket_count(owner_client, queue, owner, service_point):
    create_called_ticket(queue, owner, service_point)
    create_ticket(queue)
    expected_count = count_board_queries(owner_client)
    for _ in range(5):
        create_called_ticket(queue, owner, service_point)
        create_ticket(queue)

    assert count_board_queries(owner_client) == expected_count


def test_stream_with_an_invalid_token_answers_401(queue):
    assert ApiClient("unknown").get(f"/queues/{queue.id}/events").status_code == 401
