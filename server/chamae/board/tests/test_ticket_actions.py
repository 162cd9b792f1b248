from datetime import timedelta

import pytest

from chamae.queues.models import Ticket
from tests.support.clients import get_error
from tests.support.factories import (
    BusinessFactory,
    ServicePointFactory,
    create_called_ticket,
    create_ticket,
)

ALLOWED_MOVES = {
    ("waiting", "call"): "called",
    ("waiting", "gaveup"): "gaveUp",
    ("called", "arrived"): "inService",
    ("called", "noshow"): "noShow",
    ("called", "gaveup"): "gaveUp",
    ("called", "skip"): "waiting",
    ("called", "recall"): "called",
    ("inService", "finish"): "done",
}
REFUSED_MOVES = [
    (state, action)
    for state in ("waiting", "called", "inService", "done", "noShow", "gaveUp", "cancelled")
    for action in ("call", "arrived", "finish", "noshow", "gaveup", "skip", "recall")
    if (state, action) not in ALLOWED_MOVES
]


@pytest.fixture
def post_action(owner_client, service_point):
    return lambda ticket, action, **fields: owner_client.post(
        f"/tickets/{ticket.id}/{action}", {"servicePointId": service_point.id, **fields}
    )


@pytest.fixture
def call_next(owner_client, queue, service_point):
    return lambda: owner_client.post(
        f"/queues/{queue.id}/call-next", {"servicePointId": service_point.id}
    )


@pytest.fixture
def list_waiting_codes(owner_client, queue):
    return lambda: [
        ticket["code"]
        for ticket in owner_client.get(f"/queues/{queue.id}/tickets").json()
        if ticket["state"] == "waiting"
    ]


@pytest.fixture
def called_ticket(queue, owner, service_point):
    return create_called_ticket(queue, owner, service_point)


def test_call_next_selects_priority_before_regular(queue, call_next, clock):
    create_ticket(queue)
    clock.shift(timedelta(minutes=5))
    create_ticket(queue, priority=True)

    ticket = call_next().json()

    assert (ticket["code"], ticket["state"]) == ("P001", "called")


def test_call_next_records_the_service_point_and_attendant(queue, call_next, owner):
    create_ticket(queue)

    ticket = call_next().json()

    assert (ticket["servicePointName"], ticket["attendantUid"]) == ("Cadeira 1", str(owner.id))


def test_call_next_on_an_empty_queue_is_a_conflict(call_next):
    assert get_error(call_next()) == (409, "queue_empty")


def test_call_next_refuses_another_business_service_point(owner_client, queue):
    create_ticket(queue)
    foreign_point = ServicePointFactory(business=BusinessFactory())

    response = owner_client.post(
        f"/queues/{queue.id}/call-next", {"servicePointId": foreign_point.id}
    )

    assert response.status_code == 404


@pytest.mark.parametrize(("move", "expected_state"), ALLOWED_MOVES.items(), ids=str)
def test_allowed_move_changes_the_state(called_ticket, post_action, move, expected_state):
    state, action = move
    called_ticket.save_changes(state=state)

    assert post_action(called_ticket, action).json()["state"] == expected_state


@pytest.mark.parametrize(("state", "action"), REFUSED_MOVES)
def test_other_moves_are_refused(called_ticket, post_action, state, action):
    called_ticket.save_changes(state=state)

    assert get_error(post_action(called_ticket, action)) == (409, "invalid_transition")
    assert Ticket.objects.get().state == state


def test_skip_returns_the_ticket_to_the_end_of_the_list(
    called_ticket, queue, post_action, list_waiting_codes
):
    create_ticket(queue)
    create_ticket(queue)

    post_action(called_ticket, "skip")

    assert list_waiting_codes() == ["A002", "A003", "A001"]


def test_skipped_priority_ticket_stays_ahead_of_regular_ones(
    queue, owner, service_point, post_action, list_waiting_codes
):
    ticket = create_called_ticket(queue, owner, service_point, priority=True)
    create_ticket(queue)
    create_ticket(queue, priority=True)

    post_action(ticket, "skip")

    assert list_waiting_codes() == ["P002", "P001", "A001"]


def test_skip_keeps_the_entry_time(called_ticket, post_action, clock):
    clock.shift(timedelta(minutes=10))

    assert post_action(called_ticket, "skip").json()["joinedAt"] == "2027-01-09T13:00:00Z"


def test_action_on_an_outdated_version_is_refused(called_ticket, post_action):
    response = post_action(called_ticket, "noshow", expectedVersion=called_ticket.version - 1)

    assert get_error(response) == (409, "version_conflict")


@pytest.mark.parametrize("action", ["call", "gaveup"])
def test_undo_restores_the_exact_order(queue, post_action, list_waiting_codes, clock, action):
    tickets = []
    for _ in range(3):
        clock.shift(timedelta(microseconds=100))
        tickets.append(create_ticket(queue))
    post_action(tickets[1], action)

    post_action(tickets[1], "undo")

    assert list_waiting_codes() == ["A001", "A002", "A003"]


@pytest.mark.parametrize("action", ["arrived", "noshow", "gaveup", "skip"])
def test_undo_restores_every_column(called_ticket, post_action, clock, action):
    clock.shift(timedelta(seconds=30, microseconds=123))
    ignored_columns = {"version": None, "updated_at": None}
    expected_row = Ticket.objects.values().get() | ignored_columns
    post_action(called_ticket, action)

    post_action(called_ticket, "undo")

    assert Ticket.objects.values().get() | ignored_columns == expected_row


def test_undo_reaches_the_call_behind_a_recall(called_ticket, post_action):
    post_action(called_ticket, "recall")

    assert post_action(called_ticket, "undo").json()["state"] == "waiting"


def test_undo_expires_after_two_minutes(called_ticket, post_action, clock):
    clock.shift(timedelta(seconds=121))

    assert get_error(post_action(called_ticket, "undo")) == (409, "invalid_transition")


def test_finish_cannot_be_undone(called_ticket, post_action):
    post_action(called_ticket, "arrived")
    post_action(called_ticket, "finish")

    assert get_error(post_action(called_ticket, "undo")) == (409, "invalid_transition")


def test_undo_cannot_be_repeated(called_ticket, post_action):
    post_action(called_ticket, "arrived")
    post_action(called_ticket, "undo")

    assert get_error(post_action(called_ticket, "undo")) == (409, "invalid_transition")


def test_priority_correction_moves_the_ticket_and_keeps_its_code(
    owner_client, queue, list_waiting_codes
):
    create_ticket(queue)
    ticket = create_ticket(queue)

    owner_client.patch(f"/tickets/{ticket.id}", {"priority": True, "priorityReason": "elderly"})

    assert list_waiting_codes() == ["A002", "A001"]


def test_removing_priority_erases_its_reason(owner_client, queue):
    ticket = create_ticket(queue, priority=True, priority_reason="pregnant")

    response = owner_client.patch(f"/tickets/{ticket.id}", {"priority": False})

    assert response.json()["priorityReason"] is None


def test_name_correction_keeps_the_phone(owner_client, queue):
    ticket = create_ticket(queue, phone="11912345678")

    corrected_ticket = owner_client.patch(f"/tickets/{ticket.id}", {"name": "Anna"}).json()

    assert (corrected_ticket["name"], corrected_ticket["phone"]) == ("Anna", "11912345678")
