import asyncio
import json
import signal
from contextlib import ExitStack

import psutil
from django.db import connection

from chamae.board.streams import hub
from chamae.board.streams.grants import GRANT_HEADER_NAME
from chamae.businesses.services.membership import remove_member
from chamae.businesses.services.settings import update_business
from tests.support.factories import create_called_ticket, create_ticket

DATABASE_CONNECTIONS = "pg_stat_activity WHERE datname = current_database()"


def execute_sql(statement):
    with connection.cursor() as cursor:
        cursor.execute(statement)
        return cursor.fetchone()[0]


def wait_for_ticket(snapshots):
    return next(snapshot for snapshot in snapshots if snapshot["tickets"])


def test_customer_stream_delivers_a_join(uvicorn_server, queue):
    with uvicorn_server.open_stream(f"/queues/{queue.id}/events") as snapshots:
        next(snapshots)

        create_ticket(queue)

        assert wait_for_ticket(snapshots)["tickets"][0]["code"] == "A001"


def test_staff_stream_holds_names(uvicorn_server, queue, owner_client):
    create_ticket(queue)

    with uvicorn_server.open_stream("/business/events", owner_client.headers) as snapshots:
        assert next(snapshots)["queues"][0]["tickets"][0]["name"] == "Ana"


def test_customer_stream_holds_no_personal_data(uvicorn_server, queue, owner, service_point):
    details = {"phone": "11912345678", "priority": True, "priority_reason": "pregnant"}
    create_called_ticket(queue, owner, service_point, name="Zuleica", **details)
    ticket = create_ticket(queue, name="Zuleica", **details)

    with uvicorn_server.open_stream(f"/queues/{queue.id}/events") as snapshots:
        content = json.dumps(next(snapshots))

    private_values = ["Zuleica", "11912345678", "pregnant", ticket.notify_token]
    assert "P002" in content
    assert [value for value in private_values if value in content] == []


def test_200_streams_hold_no_thread_or_connection(uvicorn_server, queue, owner_client):
    with ExitStack() as stack:
        streams = [
            stack.enter_context(uvicorn_server.open_stream(f"/queues/{queue.id}/events"))
            for _ in range(200)
        ]
        response = uvicorn_server.client.post(
            f"/queues/{queue.id}/tickets", json={"name": "Ana"}, headers=owner_client.headers
        )
        codes = {wait_for_ticket(snapshots)["tickets"][0]["code"] for snapshots in streams}

        assert (response.status_code, codes) == (201, {"A001"})
        assert psutil.Process(uvicorn_server.process.pid).num_threads() <= 20
        # The pools of the server and of this test process, and the LISTEN connection.
        assert execute_sql(f"SELECT count(*) FROM {DATABASE_CONNECTIONS}") <= 10 + 10 + 1


def test_stream_response_has_no_grant_header(uvicorn_server, owner_client):
    headers = owner_client.headers

    with uvicorn_server.client.stream("GET", "/business/events", headers=headers) as response:
        assert (response.status_code, response.headers.get(GRANT_HEADER_NAME)) == (200, None)


def test_refused_stream_gets_its_error_body(uvicorn_server):
    response = uvicorn_server.client.get("/business/events")

    assert (response.status_code, response.json()["errors"][0]["code"]) == (
        401,
        "not_authenticated",
    )


def test_removed_attendant_stream_ends(uvicorn_server, business, attendant, attendant_client):
    with uvicorn_server.open_stream("/business/events", attendant_client.headers) as snapshots:
        first_version = next(snapshots)["version"]

        remove_member(business=business, member_id=attendant.id)

        assert all(snapshot["version"] == first_version for snapshot in snapshots)


def test_customer_stream_ends_with_the_subscription(uvicorn_server, business, queue):
    with uvicorn_server.open_stream(f"/queues/{queue.id}/events") as snapshots:
        first_version = next(snapshots)["version"]

        update_business(business=business, trial_ends_at=business.created_at)

        assert all(snapshot["version"] == first_version for snapshot in snapshots)


def test_change_made_while_the_listener_was_cut_still_arrives(uvicorn_server, queue):
    with uvicorn_server.open_stream(f"/queues/{queue.id}/events") as snapshots:
        next(snapshots)
        execute_sql(
            f"SELECT count(pg_terminate_backend(pid)) FROM {DATABASE_CONNECTIONS}"
            " AND query LIKE 'LISTEN%'"
        )

        create_ticket(queue)

        assert wait_for_ticket(snapshots)["tickets"][0]["code"] == "A001"


def test_sigterm_ends_open_streams_and_the_process(uvicorn_server, queue):
    with uvicorn_server.open_stream(f"/queues/{queue.id}/events") as snapshots:
        next(snapshots)

        uvicorn_server.process.terminate()

        # Uvicorn raises the signal again after a graceful shutdown.
        assert uvicorn_server.process.wait(timeout=60) == -signal.SIGTERM


def test_slow_subscriber_gets_only_the_newest_frame():
    subscriber = hub.Subscriber(grant=None)
    subscriber.offer_frame(b"old")
    subscriber.offer_frame(b"new")

    assert asyncio.run(subscriber.take_frame()) == b"new"


def test_idle_subscriber_gets_a_heartbeat(monkeypatch):
    monkeypatch.setattr(hub, "HEARTBEAT_INTERVAL_SECONDS", 0)

    assert asyncio.run(hub.Subscriber(grant=None).take_frame()) == b"event: heartbeat\ndata: {}\n\n"
