from datetime import datetime, timedelta

import pytest
from django.db import IntegrityError, connection
from django.test.utils import CaptureQueriesContext

from chamae.appointments.models import Appointment
from chamae.queues.services.queues import create_queue
from tests.support.bookings import build_booking_body, create_booking, list_active_starts
from tests.support.clients import ApiClient, get_error
from tests.support.clock import sao_paulo_time
from tests.support.concurrency import run_in_parallel
from tests.support.factories import ServiceFactory, set_daily_hours


def list_slot_times(queue, service, date="2027-01-09"):
    path = f"/public/queues/{queue.public_slug}/slots?date={date}&serviceId={service.id}"
    starts = [datetime.fromisoformat(slot["start"]) for slot in ApiClient().get(path).json()]
    return [f"{start.astimezone(queue.business.zone):%H:%M}" for start in starts]


def book_by_link(queue, service, local_start):
    body = build_booking_body(queue, service, local_start)
    return ApiClient().post(f"/public/queues/{queue.public_slug}/appointments", body)


@pytest.fixture
def long_service(business):
    return ServiceFactory(business=business, duration_min=60)


def test_slots_may_end_exactly_at_lunch_or_closing_but_not_cross_them(queue, long_service):
    assert " ".join(list_slot_times(queue, long_service, "2027-01-11")) == (
        "09:00 09:15 09:30 09:45 10:00 10:15 10:30 10:45 11:00 "
        "13:00 13:15 13:30 13:45 14:00 14:15 14:30 14:45 15:00 15:15 15:30 15:45 "
        "16:00 16:15 16:30 16:45 17:00"
    )


@pytest.mark.parametrize("local_time", ["09:45", "11:30", "14:10", "17:30", "18:00"])
def test_time_that_is_not_offered_is_refused(local_time, owner_client, queue, long_service):
    body = build_booking_body(queue, long_service, f"2027-01-09 {local_time}")

    assert get_error(owner_client.post("/appointments", body)) == (409, "slot_unavailable")
    assert not Appointment.objects.exists()


def test_past_times_are_not_offered(clock, queue, service):
    clock.move_to(sao_paulo_time("2027-01-09 16:50:30"))

    assert list_slot_times(queue, service) == ["17:00", "17:15", "17:30"]


def test_booking_that_has_begun_blocks_its_whole_duration(clock, queue, service, long_service):
    create_booking(queue, long_service, "2027-01-09 14:00")
    clock.move_to(sao_paulo_time("2027-01-09 14:10"))

    assert list_slot_times(queue, service)[0] == "15:00"


def test_booking_in_another_queue_blocks_nothing(business, queue, service):
    create_booking(create_queue(business=business, name="Barba"), service, "2027-01-09 14:00")

    assert "14:00" in list_slot_times(queue, service)


def test_business_with_no_hours_offers_no_slot(business, queue, service):
    business.save_changes(opening_hours=[])

    assert list_slot_times(queue, service) == []


def test_shift_past_midnight_keeps_its_opening_date(business, queue, long_service, owner_client):
    set_daily_hours(business, "23:00", "01:30")
    create_booking(queue, long_service, "2027-01-10 00:30")

    [day] = owner_client.get("/agenda?startDate=2027-01-09&endDate=2027-01-09").json()

    assert list_slot_times(queue, long_service) == ["23:00", "23:15", "23:30"]
    assert [booking["dayKey"] for booking in day["appointments"]] == ["2027-01-09"]


def test_staff_slots_count_the_moved_booking_as_free(clock, owner_client, queue, long_service):
    appointment = create_booking(queue, long_service, "2027-01-09 17:00")
    clock.move_to(sao_paulo_time("2027-01-09 16:40"))
    query = f"date=2027-01-09&serviceId={long_service.id}&appointmentId={appointment.id}"

    slots = owner_client.get(f"/queues/{queue.id}/slots?{query}").json()

    assert slots == [{"start": "2027-01-09T19:45:00Z"}, {"start": "2027-01-09T20:00:00Z"}]


def test_manaus_booking_is_stored_in_utc(business, queue, service, anonymous_client):
    business.save_changes(timezone="America/Manaus")
    body = build_booking_body(queue, service, start="2027-01-09T15:00:00-03:00")

    response = anonymous_client.post(f"/public/queues/{queue.public_slug}/appointments", body)

    assert response.json()["start"] == "2027-01-09T18:00:00Z"
    assert list_active_starts(business) == ["01-09 14:00"]


@pytest.mark.django_db(transaction=True)
def test_parallel_overlapping_requests_have_one_winner(queue, service):
    responses = run_in_parallel(
        [
            lambda: book_by_link(queue, service, "2027-01-09 14:00"),
            lambda: book_by_link(queue, service, "2027-01-09 14:15"),
        ]
    )

    winner, loser = sorted(responses, key=lambda response: response.status_code)
    assert (winner.status_code, get_error(loser)) == (201, (409, "slot_unavailable"))
    assert {"14:00", "14:15"}.isdisjoint(list_slot_times(queue, service))


def test_database_refuses_an_overlap(queue, service):
    create_booking(queue, service, "2027-01-09 14:00")
    later_appointment = create_booking(queue, service, "2027-01-09 14:30")

    with pytest.raises(IntegrityError, match="appointment_no_overlap"):
        later_appointment.save_changes(start=sao_paulo_time("2027-01-09 14:15"))


def test_slots_read_only_nearby_rows_of_three_years_of_bookings(business, queue, service):
    first_start = sao_paulo_time("2024-01-09 09:00")
    starts = [
        first_start + timedelta(days=day, hours=hour) for day in range(1100) for hour in (0, 5)
    ]
    Appointment.objects.bulk_create(
        Appointment(
            business=business,
            queue=queue,
            service=service,
            start=start,
            end=start + timedelta(minutes=30),
        )
        for start in starts
    )
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE appointments_appointment")
        with CaptureQueriesContext(connection) as queries:
            list_slot_times(queue, service)
        [sql] = [query["sql"] for query in queries if "appointments_appointment" in query["sql"]]
        cursor.execute(f"EXPLAIN (ANALYZE, FORMAT JSON) {sql}")
        plan = cursor.fetchone()[0][0]["Plan"]

    assert (plan["Actual Rows"], plan.get("Rows Removed by Filter", 0)) == (4, 0)
