import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from chamae.appointments.models import Appointment
from chamae.appointments.tasks import erase_expired_booking_data, issue_due_booking_tickets
from chamae.queues.models import Ticket
from tests.support.bookings import create_booking
from tests.support.clients import get_error
from tests.support.clock import sao_paulo_time
from tests.support.deletion import run_purge
from tests.support.factories import PASSWORD, create_ticket


@pytest.fixture
def appointment(queue, service):
    """Henrique's booking, today at 14:00."""
    return create_booking(queue, service, phone="11912345678")


@pytest.fixture
def call_next(owner_client, queue, service_point):
    body = {"servicePointId": service_point.id}
    return lambda: owner_client.post(f"/queues/{queue.id}/call-next", body)


@pytest.fixture
def check_in(owner_client, appointment):
    return lambda: owner_client.post(f"/appointments/{appointment.id}/check-in")


@pytest.mark.parametrize("has_worker", [True, False])
def test_call_next_takes_the_booked_customer_at_the_start(
    has_worker, clock, queue, appointment, call_next
):
    create_ticket(queue, "Bruno")
    create_ticket(queue, "Lúcia", priority=True)
    clock.move_to(sao_paulo_time("2027-01-09 14:00"))
    if has_worker:
        issue_due_booking_tickets()

    ticket = call_next().json()

    assert (ticket["name"], ticket["source"]) == ("Henrique", "booking")
    assert ticket["bookedServiceId"] == str(appointment.service_id)


@pytest.mark.parametrize(("local_time", "ticket_count"), [("13:44:59", 0), ("13:45", 1)])
def test_job_issues_one_ticket_15_minutes_early(local_time, ticket_count, clock, appointment):
    clock.move_to(sao_paulo_time(f"2027-01-09 {local_time}"))

    issue_due_booking_tickets()
    issue_due_booking_tickets()

    assert Ticket.objects.count() == ticket_count


def test_board_read_issues_a_due_ticket_and_announces_no_join(clock, owner_client, appointment):
    clock.move_to(sao_paulo_time("2027-01-09 13:50"))

    board = owner_client.get("/business/board").json()

    [ticket] = board["queues"][0]["tickets"]
    assert (ticket["scheduledAt"], ticket["joinedAt"]) == ("2027-01-09T17:00:00Z",) * 2
    assert board["recentEvents"] == []


def test_absent_booking_is_not_called_early(clock, appointment, call_next):
    clock.move_to(sao_paulo_time("2027-01-09 13:50"))

    assert get_error(call_next()) == (409, "queue_empty")


def test_checked_in_booking_is_called_early_after_walk_ins(queue, check_in, call_next):
    check_in()
    create_ticket(queue, "Bruno")

    assert [call_next().json()["name"] for _ in range(2)] == ["Bruno", "Henrique"]


def test_check_in_reuses_the_ticket_and_sets_its_entry_time(clock, check_in):
    clock.move_to(sao_paulo_time("2027-01-09 13:50"))
    issue_due_booking_tickets()

    response = check_in()

    assert response.json()["state"] == "checkedIn"
    assert Ticket.objects.get().joined_at == sao_paulo_time("2027-01-09 13:50")


def test_check_in_on_another_day_is_refused(owner_client, queue, service):
    appointment = create_booking(queue, service, "2027-01-10 14:00")

    response = owner_client.post(f"/appointments/{appointment.id}/check-in")

    assert get_error(response) == (409, "booking_not_today")


def test_moving_a_booking_cancels_its_waiting_ticket(owner_client, appointment, check_in):
    check_in()

    moved = owner_client.patch(f"/appointments/{appointment.id}", {"start": "2027-01-09T19:00Z"})

    assert (moved.json()["state"], moved.json()["ticketId"]) == ("booked", None)
    assert Ticket.objects.get().state == "cancelled"


def test_cancelling_a_booking_cancels_its_waiting_ticket(owner_client, appointment, check_in):
    check_in()

    owner_client.post(f"/appointments/{appointment.id}/cancel")

    assert Ticket.objects.get().state == "cancelled"


def test_renaming_a_booking_renames_its_ticket(owner_client, appointment, check_in):
    check_in()

    owner_client.patch(f"/appointments/{appointment.id}", {"customerName": "Rique"})

    assert (Ticket.objects.get().name, Ticket.objects.get().state) == ("Rique", "waiting")


def test_called_booking_cannot_be_cancelled(owner_client, appointment, check_in, call_next):
    check_in()
    call_next()

    response = owner_client.post(f"/appointments/{appointment.id}/cancel")

    assert get_error(response) == (409, "booking_in_progress")


def test_finished_ticket_makes_the_booking_done(owner_client, check_in, call_next):
    check_in()
    ticket_id = call_next().json()["id"]
    owner_client.post(f"/tickets/{ticket_id}/arrived")

    owner_client.post(f"/tickets/{ticket_id}/finish")

    assert Appointment.objects.get().state == "done"


def test_upcoming_booking_lengthens_the_estimate(owner_client, queue, service, service_point):
    create_ticket(queue)
    [queue_before] = owner_client.get("/business/board").json()["queues"]

    create_booking(queue, service, "2027-01-09 10:30")

    [queue_after] = owner_client.get("/business/board").json()["queues"]
    assert queue_after["estimate"]["maxMinutes"] > queue_before["estimate"]["maxMinutes"]


def test_module_off_adds_no_appointment_query(business, owner_client, queue, call_next):
    business.save_changes(agenda_enabled=False)
    create_ticket(queue)

    with CaptureQueriesContext(connection) as queries:
        call_next()
        owner_client.get("/business/board")

    assert [query for query in queries if 'FROM "appointments_' in query["sql"]] == []


def test_queue_with_a_future_booking_cannot_be_deleted(owner_client, queue, appointment):
    assert get_error(owner_client.delete(f"/queues/{queue.id}")) == (409, "queue_has_bookings")


def test_queue_with_only_cancelled_bookings_can_be_deleted(owner_client, queue, appointment):
    owner_client.post(f"/appointments/{appointment.id}/cancel")

    assert owner_client.delete(f"/queues/{queue.id}").status_code == 204


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("2027-04-09 14:00", ("Henrique", "11912345678")), ("2027-04-09 15:00", ("", None))],
)
def test_name_and_phone_are_erased_after_90_days(local_time, expected, clock, appointment):
    clock.move_to(sao_paulo_time(local_time))

    erase_expired_booking_data()

    assert Appointment.objects.values_list("customer_name", "phone").get() == expected


def test_deleting_the_owner_account_deletes_bookings(owner_client, queue, service, check_in):
    check_in()
    create_booking(queue, service, "2027-01-09 16:00", recurrence=7)

    response = owner_client.post("/auth/delete-account", {"password": PASSWORD})
    run_purge()

    assert (response.status_code, Appointment.objects.count()) == (204, 0)


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [("POST", "/cancel", {}), ("PATCH", "", {"start": "2027-01-09T16:00:00-03:00"})],
)
def test_no_show_cannot_be_undone_once_its_booking_is_cancelled_or_moved(
    clock, owner_client, appointment, call_next, method, path_suffix, body
):
    clock.move_to(sao_paulo_time("2027-01-09 14:00"))
    ticket_id = call_next().json()["id"]
    owner_client.post(f"/tickets/{ticket_id}/noshow")
    owner_client.request(method, f"/appointments/{appointment.id}{path_suffix}", body)

    response = owner_client.post(f"/tickets/{ticket_id}/undo")

    assert get_error(response) == (409, "invalid_transition")
