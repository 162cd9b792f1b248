from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest
from django.db import connection

from chamae.queues.notices import send_queue_notices
from chamae.queues.tasks import send_pending_ticket_notices
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_ticket
from tests.support.push import Browser

# Tasks are published on commit, and the test settings then run them in the same thread.
pytestmark = pytest.mark.django_db(transaction=True)

NEAR_TITLE = "Sua vez está chegando · A004"
CALL_TITLE = "É a sua vez! · A004"


@pytest.fixture
def ticket(queue):
    """A004, at position 3. The threshold is 2."""
    return [create_ticket(queue, source="web") for _ in range(4)][-1]


@pytest.fixture
def subscribe(ticket, anonymous_client):
    def put_subscription(language="pt-BR"):
        path = f"/public/tickets/{ticket.notify_token}/push-subscription"
        response = anonymous_client.put(path, Browser(language=language).subscription)
        assert response.status_code == 204

    return put_subscription


@pytest.fixture
def call_next(owner_client, queue, service_point):
    body = {"servicePointId": service_point.id}
    return partial(owner_client.post, f"/queues/{queue.id}/call-next", body)


@pytest.fixture
def apply_action(owner_client, ticket, service_point):
    body = {"servicePointId": service_point.id}
    return lambda action: owner_client.post(f"/tickets/{ticket.id}/{action}", body)


@pytest.fixture
def publish_task():
    """Records the published tasks and runs none, as with a worker that has not started them."""
    with patch.object(send_queue_notices, "apply_async") as apply_async:
        yield apply_async


def list_titles(push_sender):
    return [message.title for message in push_sender.messages]


def is_near_notified(ticket):
    ticket.refresh_from_db()
    return ticket.near_notified


def test_position_three_gets_the_near_turn_notice_once(ticket, subscribe, call_next, push_sender):
    subscribe()
    assert push_sender.messages == []

    call_next()
    call_next()
    send_pending_ticket_notices()

    assert push_sender.messages == [
        (ticket.notify_token, NEAR_TITLE, "Barbearia Aurora: Faltam 2 pessoas. Fique por perto.")
    ]
    assert is_near_notified(ticket)


def test_the_board_shows_the_flag(queue, subscribe, call_next, owner_client, publish_task):
    subscribe()
    call_next()
    path = f"/queues/{queue.id}/tickets"
    assert owner_client.get(path).json()[-1]["nearNotified"] is False

    send_queue_notices(str(queue.id))

    assert owner_client.get(path).json()[-1]["nearNotified"] is True


def test_with_no_subscription_the_flag_stays_false_and_no_task_is_published(
    ticket, call_next, publish_task
):
    call_next()

    assert not is_near_notified(ticket)
    assert publish_task.call_count == 0


def test_subscribing_checks_the_position_again(subscribe, call_next, push_sender):
    call_next()
    call_next()

    subscribe("en")

    assert [(title, body) for _, title, body in push_sender.messages] == [
        ("Your turn is near · A004", "Barbearia Aurora: 1 person is ahead of you. Stay close.")
    ]


def test_somebody_leaving_ahead_sends_the_notice(queue, subscribe, anonymous_client, push_sender):
    subscribe()

    anonymous_client.delete(f"/public/tickets/{queue.tickets.get(code='A001').notify_token}")

    assert list_titles(push_sender) == [NEAR_TITLE]


def test_a_failed_send_leaves_the_flag_false(ticket, subscribe, call_next, push_sender):
    subscribe()
    push_sender.is_failing = True

    assert call_next().status_code == 200
    assert not is_near_notified(ticket)


@pytest.mark.parametrize("trigger", ["position_change", "periodic_task"])
def test_a_failed_send_is_retried(ticket, subscribe, call_next, push_sender, trigger):
    subscribe()
    push_sender.is_failing = True
    call_next()
    push_sender.is_failing = False

    {"position_change": call_next, "periodic_task": send_pending_ticket_notices}[trigger]()

    assert list_titles(push_sender) == [NEAR_TITLE]
    assert is_near_notified(ticket)


def test_concurrent_calls_send_one_notice(subscribe, call_next, push_sender):
    subscribe()

    run_in_parallel([call_next] * 3 + [send_pending_ticket_notices] * 4)

    assert list_titles(push_sender) == [NEAR_TITLE]


def test_call_next_only_publishes_a_task(subscribe, call_next, push_sender, publish_task):
    subscribe()
    publish_task.reset_mock()

    call_next()

    assert (publish_task.call_count, push_sender.messages) == (1, [])


def test_a_send_in_progress_blocks_no_call(
    queue, subscribe, call_next, apply_action, push_sender, publish_task
):
    subscribe()
    call_next()
    push_sender.is_delaying = True

    with ThreadPoolExecutor(1) as worker:
        send = worker.submit(send_queue_notices, str(queue.id))
        assert push_sender.send_started.wait(30)
        statuses = [call_next().status_code, apply_action("call").status_code]
        was_sending = not send.done()
        push_sender.send_released.set()
        worker.submit(lambda: connection.close())

    assert (statuses, was_sending) == ([200, 200], True)


def test_a_call_sends_the_service_point(subscribe, apply_action, push_sender):
    subscribe()

    apply_action("call")
    send_pending_ticket_notices()

    assert [(title, body) for _, title, body in push_sender.messages] == [
        (CALL_TITLE, "Barbearia Aurora: Vá até Cadeira 1.")
    ]


def test_a_recall_sends_the_call_again(subscribe, apply_action, push_sender):
    subscribe()
    apply_action("call")

    apply_action("recall")

    assert list_titles(push_sender) == [CALL_TITLE, CALL_TITLE]


def test_a_failed_call_notice_is_dropped_once_the_customer_arrives(
    subscribe, apply_action, push_sender
):
    subscribe()
    push_sender.is_failing = True
    apply_action("call")
    apply_action("arrived")
    push_sender.is_failing = False

    send_pending_ticket_notices()

    assert push_sender.messages == []


def test_a_skipped_ticket_gets_a_new_near_turn_notice(
    subscribe, call_next, apply_action, push_sender
):
    subscribe()
    call_next()
    apply_action("call")

    apply_action("skip")

    assert list_titles(push_sender) == [NEAR_TITLE, CALL_TITLE, NEAR_TITLE]


def test_an_expired_business_sends_nothing(business, subscribe, call_next, push_sender):
    subscribe()
    business.save_changes(trial_ends_at=business.trial_ends_at - timedelta(days=15))

    assert call_next().status_code == 200
    assert push_sender.messages == []
