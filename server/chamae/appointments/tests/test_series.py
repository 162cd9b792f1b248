import pytest

from chamae.appointments.models import Appointment, Series
from chamae.appointments.tasks import erase_expired_booking_data, extend_all_series
from tests.support.bookings import build_booking_body, create_booking, list_active_starts
from tests.support.clients import get_error
from tests.support.clock import sao_paulo_time
from tests.support.factories import ServiceFactory


@pytest.fixture
def occurrences(queue, service):
    """A weekly series on Saturdays at 14:00, from 9 January to 3 April."""
    create_booking(queue, service, recurrence=7)
    return list(Appointment.objects.order_by("start"))


def edit_following(client, appointment, **changes):
    return client.patch(f"/appointments/{appointment.id}", {"scope": "following", **changes})


def test_weekly_series_has_an_occurrence_three_weeks_later(clock, owner_client, queue, service):
    owner_client.post("/appointments", build_booking_body(queue, service, recurrence=7))
    clock.move_to(sao_paulo_time("2027-01-30 09:00"))

    week = owner_client.get("/appointments?startDate=2027-01-25&endDate=2027-01-31").json()

    assert [(row["start"], row["recurrence"]) for row in week] == [("2027-01-30T17:00:00Z", 7)]


def test_series_reports_taken_and_blocked_dates_and_books_the_rest(owner_client, queue, service):
    create_booking(queue, service, "2027-01-23 14:15")
    owner_client.post("/blocked-days", {"date": "2027-02-06"})

    response = owner_client.post("/appointments", build_booking_body(queue, service, recurrence=7))

    assert response.json()["skippedDates"] == ["2027-01-23", "2027-02-06"]
    assert Appointment.objects.filter(series_id=response.json()["seriesId"]).count() == 11


def test_30_day_series_skips_a_closed_weekday(business, owner_client, queue, service):
    business.save_changes(opening_hours=business.opening_hours[2:])

    response = owner_client.post("/appointments", build_booking_body(queue, service, recurrence=30))

    assert response.json()["skippedDates"] == ["2027-02-08"]
    assert list_active_starts(business) == ["01-09 14:00", "03-10 14:00", "04-09 14:00"]


def test_series_keeps_its_local_time_across_daylight_saving(business, queue, service):
    business.save_changes(timezone="America/New_York")

    create_booking(queue, service, "2027-01-09 16:00", recurrence=30)

    assert list_active_starts(business) == [
        "01-09 14:00",
        "02-08 14:00",
        "03-10 14:00",
        "04-09 14:00",
    ]


def test_job_keeps_a_series_90_days_ahead(clock, business, occurrences):
    clock.move_to(sao_paulo_time("2027-01-18 10:00"))

    extend_all_series()
    extend_all_series()

    assert list_active_starts(business)[-3:] == ["04-03 14:00", "04-10 14:00", "04-17 14:00"]


def test_editing_one_occurrence_leaves_the_others(business, owner_client, occurrences):
    owner_client.patch(f"/appointments/{occurrences[1].id}", {"start": "2027-01-15T09:00-03:00"})

    assert list_active_starts(business)[:3] == ["01-09 14:00", "01-15 09:00", "01-23 14:00"]


def test_moving_following_occurrences_leaves_earlier_ones(business, owner_client, occurrences):
    edit_following(owner_client, occurrences[1], start="2027-01-15T09:00-03:00")

    assert list_active_starts(business)[:3] == ["01-09 14:00", "01-15 09:00", "01-22 09:00"]


def test_cancelled_occurrence_stays_cancelled_after_a_move(business, owner_client, occurrences):
    owner_client.post(f"/appointments/{occurrences[2].id}/cancel")

    edit_following(owner_client, occurrences[1], start="2027-01-15T09:00-03:00")
    extend_all_series()

    assert list_active_starts(business)[:3] == ["01-09 14:00", "01-15 09:00", "01-29 09:00"]


def test_cancelled_date_stays_cancelled_under_a_new_interval(business, owner_client, occurrences):
    owner_client.post(f"/appointments/{occurrences[2].id}/cancel")

    edit_following(owner_client, occurrences[0], recurrence=14)

    assert list_active_starts(business)[:3] == ["01-09 14:00", "02-06 14:00", "02-20 14:00"]


def test_refused_move_of_a_series_changes_nothing(business, owner_client, occurrences):
    response = edit_following(owner_client, occurrences[1], start="2027-01-16T12:00-03:00")

    assert get_error(response) == (409, "slot_unavailable")
    assert len(list_active_starts(business)) == 13


def test_longer_service_reports_the_dates_it_no_longer_fits(
    business, owner_client, queue, service, occurrences
):
    create_booking(queue, service, "2027-01-23 14:30")
    long_service = ServiceFactory(business=business, duration_min=60)

    response = edit_following(owner_client, occurrences[0], serviceId=long_service.id)

    assert response.json()["skippedDates"] == ["2027-01-23"]


def test_renaming_following_occurrences_reaches_future_ones(clock, owner_client, occurrences):
    edit_following(owner_client, occurrences[1], customerName="Rique")
    clock.move_to(sao_paulo_time("2027-01-11 10:00"))
    extend_all_series()

    names = Appointment.objects.order_by("start").values_list("customer_name", flat=True)

    assert list(names) == ["Henrique"] + ["Rique"] * 13


def test_cancelling_following_occurrences_ends_the_series(
    clock, business, owner_client, occurrences
):
    owner_client.post(f"/appointments/{occurrences[2].id}/cancel", {"scope": "following"})
    clock.move_to(sao_paulo_time("2027-02-20 10:00"))

    extend_all_series()

    assert list_active_starts(business) == ["01-09 14:00", "01-16 14:00"]


def test_removing_the_recurrence_keeps_the_edited_occurrence(business, owner_client, occurrences):
    response = edit_following(owner_client, occurrences[1], recurrence=None)

    assert response.json()["recurrence"] is None
    assert list_active_starts(business) == ["01-09 14:00", "01-16 14:00"]


def test_recurrence_of_one_occurrence_cannot_change(owner_client, occurrences):
    response = owner_client.patch(f"/appointments/{occurrences[1].id}", {"recurrence": 14})

    assert get_error(response) == (400, "invalid")


def test_single_booking_can_become_a_series(business, owner_client, queue, service):
    appointment = create_booking(queue, service)

    owner_client.patch(f"/appointments/{appointment.id}", {"recurrence": 28})

    assert list_active_starts(business) == [
        "01-09 14:00",
        "02-06 14:00",
        "03-06 14:00",
        "04-03 14:00",
    ]


def test_ended_series_is_erased_with_its_last_booking(clock, owner_client, occurrences):
    edit_following(owner_client, occurrences[1], recurrence=None)
    clock.move_to(sao_paulo_time("2027-04-10 10:00"))

    erase_expired_booking_data()

    assert Series.objects.get().customer_name == ""


def cancel_following(client, appointment):
    return client.post(f"/appointments/{appointment.id}/cancel", {"scope": "following"})


def test_longer_interval_books_nothing_past_the_end_of_the_series(
    business, owner_client, occurrences
):
    cancel_following(owner_client, occurrences[6])

    edit_following(owner_client, occurrences[0], recurrence=30)

    assert list_active_starts(business) == ["01-09 14:00", "02-08 14:00"]


def test_shorter_interval_books_up_to_the_end_of_the_series(business, owner_client, queue, service):
    first_occurrence = create_booking(queue, service, recurrence=21)
    cancel_following(owner_client, Appointment.objects.get(occurrence_index=1))

    edit_following(owner_client, first_occurrence, recurrence=7)

    assert list_active_starts(business) == ["01-09 14:00", "01-16 14:00", "01-23 14:00"]


def test_ending_a_series_keeps_its_earlier_skipped_dates(owner_client, queue, service):
    create_booking(queue, service, "2027-01-16 14:00")
    create_booking(queue, service, "2027-02-06 14:00")
    create_booking(queue, service, recurrence=7)

    cancel_following(owner_client, Appointment.objects.get(occurrence_index=2))

    first_day = owner_client.get("/appointments?startDate=2027-01-09&endDate=2027-01-09").json()
    assert first_day[0]["skippedDates"] == ["2027-01-16"]
