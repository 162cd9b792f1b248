"""Each test injects one fault into running traffic, and then checks every invariant."""

import signal
from threading import Event

import pytest

from chamae.businesses.services.notices import notify_members
from chamae.notifications.models import Language
from chamae.notifications.services import NoticeText
from chamae.queues.services.queues import create_queue
from tests.faults import database
from tests.faults.invariants import assert_recovery
from tests.faults.processes import TIMEOUT_SECONDS, wait_until
from tests.faults.traffic import CLIENT_COUNT
from tests.support.clients import get_error
from tests.support.push import PushRequestHandler


def create_pending_notices(shop):
    """Call a subscribed customer and notify the owner. Return each browser with its title."""
    queue = create_queue(business=shop.business, name="Barba")
    ticket = shop.join_queue(queue)
    customer_browser = shop.subscribe_browser(f"/public/tickets/{ticket['notifyToken']}")
    shop.call_next(queue)

    member_token = shop.send("GET", "/notice-page")["url"].rpartition("/")[2]
    owner_browser = shop.subscribe_browser(f"/public/members/{member_token}")
    with pytest.MonkeyPatch.context() as monkeypatch:
        # This process publishes no message, so only the worker's periodic task finds the row.
        monkeypatch.setattr("chamae.notifications.services.enqueue_on_commit", lambda *_: None)
        notify_members(business=shop.business, texts={Language.ENGLISH: NoticeText("Booked", "")})
    return [(customer_browser, "It's your turn! · B001"), (owner_browser, "Booked")]


def test_killed_server_loses_nothing(deployment, shop, traffic):
    with database.hold_writes_uncommitted(shop.business.id, CLIENT_COUNT):
        deployment.servers[0].kill()
    traffic.wait_for_progress()

    assert_recovery(traffic, create_pending_notices(shop))


def test_worker_killed_during_a_send_loses_nothing(deployment, shop, traffic, monkeypatch):
    send_started, worker_killed = Event(), Event()

    class StalledHandler(PushRequestHandler):
        def do_POST(self):  # noqa: N802
            send_started.set()
            worker_killed.wait(TIMEOUT_SECONDS)

    with monkeypatch.context() as patch:
        patch.setattr(shop.push_service, "RequestHandlerClass", StalledHandler)
        expected_notices = create_pending_notices(shop)
        assert send_started.wait(TIMEOUT_SECONDS)
        deployment.worker.kill()
        worker_killed.set()
    traffic.wait_for_progress()

    assert_recovery(traffic, expected_notices)


def test_stopped_broker_fails_no_request_and_loses_nothing(deployment, shop, traffic):
    worker_process = deployment.worker.process
    deployment.redis.kill()
    expected_notices = create_pending_notices(shop)
    traffic.wait_for_progress()

    assert_recovery(traffic, expected_notices)
    assert worker_process.poll() is None


def test_cut_database_connections_lose_nothing(shop, traffic):
    expected_notices = create_pending_notices(shop)
    with database.hold_writes_uncommitted(shop.business.id, CLIENT_COUNT):
        database.cut_connections()

    assert_recovery(traffic, expected_notices)


def test_database_outage_answers_503_and_loses_nothing(deployment, shop, traffic):
    expected_notices = create_pending_notices(shop)
    with database.refuse_connections():
        wait_until(lambda: deployment.get_health_statuses() == [503, 503], "both report the outage")
        responses = [
            client.get(path, headers=shop.headers)
            for client in deployment.server_clients
            for path in ("/business/board", "/business/events")
        ]

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}
    assert_recovery(traffic, expected_notices)


def test_redis_that_stops_answering_blocks_no_request(deployment, shop):
    ticket = shop.join_queue(shop.queue)
    shop.subscribe_browser(f"/public/tickets/{ticket['notifyToken']}")

    deployment.redis.send_signal(signal.SIGSTOP)
    try:
        joined_code = shop.join_queue(shop.queue)["code"]
        called_code = shop.call_next(shop.queue)["code"]
    finally:
        deployment.redis.send_signal(signal.SIGCONT)

    assert (joined_code, called_code) == ("A002", "A001")
