import pytest

from chamae.appointments.models import Appointment
from chamae.businesses.services.catalog import archive_service
from chamae.queues.services.queues import archive_queue
from tests.support.clients import create_client, get_field_errors
from tests.support.factories import MemberFactory, ServiceFactory, set_daily_hours


@pytest.fixture
def add_booked_ticket(add_ticket, business, queue, service):
    def save_booked_ticket(**fields):
        ticket = add_ticket(source="booking", **fields)
        Appointment.objects.create(
            business=business,
            queue=queue,
            service=service,
            ticket=ticket,
            customer_name=ticket.name,
            start=ticket.joined_at,
            end=ticket.called_at,
            source="counter",
        )
        return ticket

    return save_booked_ticket


def get_statistics(client, day="2027-01-09"):
    return client.get(f"/stats?date={day}").json()


def list_served_counts(client, field_name):
    return [(row["name"], row["servedCount"]) for row in get_statistics(client)[field_name]]


def list_hour_counts(client, day="2027-01-09"):
    hours = get_statistics(client, day)["joinCountByHour"]
    return [(row["hour"], row["joinCount"]) for row in hours]


def test_date_defaults_to_the_current_business_day(owner_client):
    assert owner_client.get("/stats").json() == {
        "date": "2027-01-09",
        "joinCount": 0,
        "servedCount": 0,
        "noShowCount": 0,
        "gaveUpCount": 0,
        "averageWaitSeconds": None,
        "previousWeek": None,
        "joinCountByHour": [],
        "servedCountByService": [],
        "servedCountByAttendant": [],
    }


def test_invalid_date_is_refused(owner_client):
    assert get_field_errors(owner_client.get("/stats?date=09/01/2027")) == {"date": "invalid"}


def test_tickets_are_counted_by_outcome(owner_client, add_ticket):
    for state in ("done", "done", "done", "noShow", "noShow", "gaveUp", "waiting", "inService"):
        add_ticket(state=state)

    statistics = get_statistics(owner_client)

    count_names = ("joinCount", "servedCount", "noShowCount", "gaveUpCount")
    assert [statistics[name] for name in count_names] == [8, 3, 2, 1]


def test_average_wait_counts_served_tickets_only(owner_client, add_ticket):
    add_ticket(wait_minutes=10)
    add_ticket(wait_minutes=15)
    add_ticket(wait_minutes=50, state="noShow")

    assert get_statistics(owner_client)["averageWaitSeconds"] == 750


def test_call_before_the_booked_time_counts_as_no_wait(owner_client, add_ticket):
    add_ticket(wait_minutes=-30)
    add_ticket(wait_minutes=10)

    assert get_statistics(owner_client)["averageWaitSeconds"] == 300


def test_cancelled_ticket_counts_nowhere(owner_client, add_ticket):
    empty_statistics = get_statistics(owner_client)

    add_ticket(state="cancelled", wait_minutes=None)

    assert get_statistics(owner_client) == empty_statistics


def test_leftover_ticket_counts_as_gave_up_with_no_worker(owner_client, add_ticket):
    add_ticket("2027-01-08 15:00", state="waiting", wait_minutes=None)

    assert get_statistics(owner_client, "2027-01-08")["gaveUpCount"] == 1


def test_previous_week_is_the_same_weekday(owner_client, add_ticket):
    add_ticket("2027-01-02 09:00", wait_minutes=20)
    add_ticket("2027-01-08 09:00")

    previous_week = get_statistics(owner_client)["previousWeek"]

    assert (previous_week["date"], previous_week["averageWaitSeconds"]) == ("2027-01-02", 1200)


def test_joins_are_counted_by_local_hour_with_gaps_filled(owner_client, add_ticket):
    for clock_time in ("07:00", "07:59", "09:30"):
        add_ticket(f"2027-01-09 {clock_time}")

    assert list_hour_counts(owner_client) == [(7, 2), (8, 0), (9, 1)]


def test_hours_of_an_overnight_shift_stay_in_order(owner_client, business, add_ticket):
    set_daily_hours(business, "18:00", "02:00")
    add_ticket("2027-01-08 23:30")
    add_ticket("2027-01-09 01:10")

    assert list_hour_counts(owner_client, "2027-01-08") == [(23, 1), (0, 0), (1, 1)]


def test_split_payment_counts_its_service_once(owner_client, add_ticket, add_sale):
    ticket = add_ticket()
    add_sale(ticket=ticket, method="cash")
    add_sale(ticket=ticket, method="pix")

    assert list_served_counts(owner_client, "servedCountByService") == [("Corte", 1)]


def test_each_service_of_a_ticket_is_counted(owner_client, business, add_sale):
    ticket = add_sale().ticket
    add_sale(ticket=ticket, service=ServiceFactory(business=business, name="Barba"))
    add_sale()

    assert list_served_counts(owner_client, "servedCountByService") == [("Corte", 2), ("Barba", 1)]


def test_ticket_with_no_record_counts_its_bookings_service(
    owner_client, add_ticket, add_booked_ticket
):
    add_booked_ticket()
    add_ticket()

    assert list_served_counts(owner_client, "servedCountByService") == [("Corte", 1)]


def test_recorded_service_replaces_the_booked_one(
    owner_client, business, add_booked_ticket, add_sale
):
    add_sale(ticket=add_booked_ticket(), service=ServiceFactory(business=business, name="Barba"))

    assert list_served_counts(owner_client, "servedCountByService") == [("Barba", 1)]


def test_booking_that_was_not_served_counts_no_service(owner_client, add_booked_ticket):
    add_booked_ticket(state="noShow")

    assert list_served_counts(owner_client, "servedCountByService") == []


def test_attendants_are_ranked_by_served_count(owner_client, attendant, add_ticket):
    add_ticket()
    add_ticket(state="noShow")
    add_ticket(attendant=attendant)
    add_ticket(attendant=attendant)

    expected = [("Paula", 2), ("Diego", 1)]
    assert list_served_counts(owner_client, "servedCountByAttendant") == expected


def test_deleted_queue_and_service_stay_in_the_statistics(
    owner_client, business, queue, service, add_sale
):
    add_sale()
    archive_queue(business=business, queue_id=queue.id)
    archive_service(business=business, service_id=service.id)

    assert list_served_counts(owner_client, "servedCountByService") == [("Corte", 1)]


def test_statistics_omit_other_businesses(add_sale):
    add_sale()

    statistics = get_statistics(create_client(MemberFactory().user))

    assert (statistics["joinCount"], statistics["servedCountByService"]) == (0, [])
