import pytest
from icalendar import Calendar

from chamae.appointments.models import Appointment
from chamae.businesses.services.notices import subscribe_member
from dev.fake_push import FakePushSender
from tests.support.bookings import build_booking_body, create_booking
from tests.support.clients import get_error, get_field_errors
from tests.support.clock import sao_paulo_time


@pytest.fixture
def book(anonymous_client, queue, service):
    def post_booking(local_start="2027-01-09 14:00", **fields):
        body = build_booking_body(queue, service, local_start, **fields)
        return anonymous_client.post(f"/public/queues/{queue.public_slug}/appointments", body)

    return post_booking


@pytest.fixture
def own_path(book):
    return f"/public/appointments/{book().json()['bookingToken']}"


def test_link_booking_is_announced_to_open_apps(book, owner_client):
    book()

    [event] = owner_client.get("/business/board").json()["recentEvents"]

    assert (event["type"], event["name"]) == ("booking", "Henrique")
    assert event["start"] == "2027-01-09T17:00:00Z"


def test_link_booking_notifies_members_in_the_business_time_zone(
    book, business, owner, django_capture_on_commit_callbacks
):
    business.save_changes(timezone="America/Manaus")
    owner.save_changes(notify_token="owner-token")
    keys = {"p256dh": "key", "auth": "secret"}
    subscribe_member(notify_token="owner-token", endpoint="endpoint", keys=keys, language="pt-BR")

    with django_capture_on_commit_callbacks(execute=True):
        book("2027-01-09 15:00", customerName="Henrique Alves")

    assert FakePushSender.messages == [
        ("owner-token", "Novo horário marcado", "Henrique · Corte · 09/01 às 14:00")
    ]


def test_customer_cannot_create_a_series(book):
    book(recurrence=7)

    assert Appointment.objects.count() == 1


def test_invalid_input_names_each_field(book):
    response = book(customerName=" ", phone="91234-5678", start="2027-01-09T14:00")

    assert get_field_errors(response) == {
        "customerName": "blank",
        "phone": "phone_missing_area_code",
        "start": "missing_offset",
    }


@pytest.mark.parametrize(("date", "status"), [("2027-02-08", 201), ("2027-02-09", 409)])
def test_horizon_is_30_days(date, status, book):
    assert book(f"{date} 14:00").status_code == status


def test_61st_attempt_in_an_hour_is_throttled(book):
    statuses = [book(customerName="").status_code for _ in range(61)]

    assert statuses[-2:] == [400, 429]


def test_options_give_each_day_a_status(clock, business, queue, service, anonymous_client):
    business.save_changes(opening_hours=business.opening_hours[1:])
    business.blocked_days.create(date="2027-01-11")
    clock.move_to(sao_paulo_time("2027-01-09 17:45"))

    options = anonymous_client.get(f"/public/queues/{queue.public_slug}/booking-options").json()

    assert [(day["status"], day["firstSlot"]) for day in options["days"][:4]] == [
        ("full", None),
        ("closed", None),
        ("blocked", None),
        ("available", "2027-01-12T12:00:00Z"),
    ]


def test_cancelling_frees_the_slot(own_path, book, anonymous_client):
    response = anonymous_client.delete(own_path)

    assert (response.json()["state"], book().status_code) == ("cancelled", 201)


def test_ended_booking_cannot_be_cancelled(clock, own_path, anonymous_client):
    clock.move_to(sao_paulo_time("2027-01-09 14:30"))

    assert get_error(anonymous_client.delete(own_path)) == (409, "booking_in_past")


def test_own_booking_says_that_its_day_was_blocked(business, own_path, anonymous_client):
    business.blocked_days.create(date="2027-01-09")

    assert anonymous_client.get(own_path).json()["isDayBlocked"] is True


def test_calendar_file_holds_the_instant_and_escapes_text(business, own_path, anonymous_client):
    business.save_changes(name="Aurora; Centro, SP")

    [event] = Calendar.from_ical(anonymous_client.get(f"{own_path}/calendar").content).events

    assert event["summary"] == "Corte · Aurora; Centro, SP"
    assert event["dtstart"].to_ical() == b"20270109T170000Z"


def test_module_off_closes_public_routes(business, own_path, book, anonymous_client):
    business.save_changes(agenda_enabled=False)

    assert get_error(book("2027-01-09 16:00")) == (404, "agenda_disabled")
    assert get_error(anonymous_client.get(own_path)) == (404, "agenda_disabled")


def test_module_off_keeps_bookings_for_staff(business, owner_client, queue, service):
    create_booking(queue, service)
    business.save_changes(agenda_enabled=False)

    response = owner_client.get("/appointments?startDate=2027-01-09&endDate=2027-01-09")

    assert [appointment["customerName"] for appointment in response.json()] == ["Henrique"]
