import pytest

from chamae.appointments.tasks import issue_due_booking_tickets
from chamae.core.errors import ConflictError
from chamae.queues.models import Ticket
from tests.support.bookings import build_booking_body, create_booking
from tests.support.clients import get_error, get_field_errors
from tests.support.clock import sao_paulo_time
from tests.support.factories import create_ticket


@pytest.fixture
def block_today(owner_client):
    return lambda: owner_client.post("/blocked-days", {"date": "2027-01-09", "reason": "Curso"})


def test_blocked_day_refuses_a_web_join(block_today, anonymous_client, queue):
    block_today()

    response = anonymous_client.post(f"/public/queues/{queue.public_slug}/tickets", {"name": "Ana"})

    assert get_error(response) == (409, "day_blocked")
    assert not Ticket.objects.exists()


@pytest.mark.parametrize("source", ["counter", "station"])
def test_blocked_day_refuses_tickets_in_the_shop(source, block_today, queue):
    block_today()

    with pytest.raises(ConflictError) as refusal:
        create_ticket(queue, source=source)

    assert refusal.value.get_codes() == "day_blocked"


def test_blocked_day_refuses_a_booking(block_today, owner_client, queue, service):
    block_today()

    response = owner_client.post("/appointments", build_booking_body(queue, service))

    assert get_error(response) == (409, "slot_unavailable")


def test_blocked_day_issues_no_booking_ticket(clock, block_today, owner_client, queue, service):
    create_booking(queue, service)
    block_today()
    clock.move_to(sao_paulo_time("2027-01-09 14:00"))

    issue_due_booking_tickets()

    assert owner_client.get(f"/queues/{queue.id}/tickets").json() == []


def test_blocked_day_keeps_open_tickets_callable(block_today, owner_client, queue, service_point):
    create_ticket(queue)
    block_today()

    response = owner_client.post(
        f"/queues/{queue.id}/call-next", {"servicePointId": service_point.id}
    )

    assert response.json()["state"] == "called"


def test_blocking_lists_the_bookings_of_that_day(block_today, queue, service):
    create_booking(queue, service, "2027-01-09 14:00", customer_name="Henrique")
    create_booking(queue, service, "2027-01-10 14:00", customer_name="Gustavo")

    appointments = block_today().json()["appointments"]

    assert [appointment["customerName"] for appointment in appointments] == ["Henrique"]


def test_blocking_again_replaces_the_reason(block_today, owner_client):
    block_today()

    owner_client.post("/blocked-days", {"date": "2027-01-09", "reason": "Feriado"})

    assert [day["reason"] for day in owner_client.get("/blocked-days").json()] == ["Feriado"]


def test_past_date_cannot_be_blocked(owner_client):
    response = owner_client.post("/blocked-days", {"date": "2027-01-08"})

    assert get_field_errors(response) == {"date": "date_in_past"}


def test_unblocking_works_with_the_module_off(business, block_today, owner_client, queue):
    blocked_day_id = block_today().json()["id"]
    business.save_changes(agenda_enabled=False)

    owner_client.delete(f"/blocked-days/{blocked_day_id}")

    assert create_ticket(queue).code == "A001"
