from datetime import timedelta

import pytest

from chamae.queues import tasks
from chamae.queues.models import TicketEvent
from chamae.queues.services.transitions import mark_gave_up
from tests.support.clock import sao_paulo_time
from tests.support.factories import create_ticket, create_ticket_in_service, set_daily_hours


@pytest.fixture
def move_to(clock):
    return lambda local_time: clock.move_to(sao_paulo_time(local_time))


@pytest.fixture
def list_open_codes(owner_client, queue):
    return lambda: [
        ticket["code"] for ticket in owner_client.get(f"/queues/{queue.id}/tickets").json()
    ]


def test_numbering_continues_across_utc_midnight(queue, move_to):
    move_to("2027-01-09 20:59")
    first_ticket = create_ticket(queue)
    move_to("2027-01-09 21:01")

    assert (first_ticket.code, create_ticket(queue).code) == ("A001", "A002")


def test_next_morning_starts_at_a001_without_yesterdays_tickets(queue, move_to, list_open_codes):
    move_to("2027-01-09 21:01")
    create_ticket(queue)
    create_ticket(queue)
    move_to("2027-01-10 08:00")

    ticket = create_ticket(queue)

    assert (ticket.position, list_open_codes()) == (0, ["A001"])


def test_read_alone_gives_up_yesterdays_tickets(queue, move_to, list_open_codes):
    create_ticket(queue)
    move_to("2027-01-10 08:00")

    assert list_open_codes() == []
    assert queue.tickets.get().state == "gaveUp"


def test_overnight_shift_keeps_one_numbering_through_midnight(business, queue, move_to):
    set_daily_hours(business, "18:00", "02:00")
    codes = []

    for local_time in ("2027-01-09 23:59", "2027-01-10 01:59", "2027-01-10 18:00"):
        move_to(local_time)
        codes.append(create_ticket(queue, source="web").code)

    assert codes == ["A001", "A002", "A001"]


def test_returning_to_a_day_by_time_zone_repeats_no_code(business, queue, move_to):
    move_to("2027-01-09 23:50")
    create_ticket(queue)
    move_to("2027-01-10 00:10")
    create_ticket(queue)
    business.save_changes(timezone="America/Manaus")

    assert create_ticket(queue).code == "A002"


@pytest.mark.parametrize(
    ("local_time", "expected_codes"), [("2027-01-09 18:59", ["A001"]), ("2027-01-09 19:00", [])]
)
def test_tickets_expire_an_hour_after_closing(
    business, queue, move_to, list_open_codes, local_time, expected_codes
):
    set_daily_hours(business, "09:00", "18:00")
    create_ticket(queue)

    move_to(local_time)

    assert list_open_codes() == expected_codes


def test_activity_after_closing_postpones_expiry(business, queue, move_to, list_open_codes):
    set_daily_hours(business, "09:00", "18:00")
    create_ticket(queue)
    move_to("2027-01-09 18:45")
    create_ticket(queue)

    move_to("2027-01-09 19:30")

    assert list_open_codes() == ["A001", "A002"]


def test_next_opening_expires_tickets_despite_activity(business, queue, move_to, list_open_codes):
    set_daily_hours(business, "06:00", "05:30")
    create_ticket(queue)

    move_to("2027-01-10 06:00")

    assert list_open_codes() == []


def test_midnight_keeps_the_line_of_a_shop_that_never_closes(
    business, queue, move_to, list_open_codes
):
    set_daily_hours(business, "00:00", "00:00")
    move_to("2027-01-09 23:55")
    create_ticket(queue)

    move_to("2027-01-10 00:05")

    assert list_open_codes() == ["A001"]


def test_ticket_in_service_never_expires(queue, owner, service_point, move_to, list_open_codes):
    create_ticket_in_service(queue, owner, service_point)

    move_to("2027-01-11 08:00")

    assert list_open_codes() == ["A001"]


def test_periodic_task_gives_up_leftover_tickets(queue, move_to):
    create_ticket(queue)
    move_to("2027-01-10 01:00")

    tasks.close_business_days()

    assert queue.tickets.get().state == "gaveUp"


@pytest.mark.parametrize(
    ("local_time", "expected_reason"), [("2027-01-09 23:59", "elderly"), ("2027-01-10 00:00", None)]
)
def test_priority_reason_is_erased_when_the_day_closes(
    business, queue, move_to, local_time, expected_reason
):
    ticket = create_ticket(queue, priority=True, priority_reason="elderly")
    mark_gave_up(business=business, ticket_id=ticket.id)
    move_to(local_time)

    tasks.close_business_days()

    assert queue.tickets.get().priority_reason == expected_reason


@pytest.mark.parametrize(("age_days", "expected"), [(90, ("Ana", "11912345678")), (91, ("", None))])
def test_name_and_phone_are_erased_after_90_days(queue, clock, age_days, expected):
    create_ticket(queue, phone="11912345678")
    clock.shift(timedelta(days=age_days))

    tasks.erase_expired_ticket_data()

    assert queue.tickets.values_list("name", "phone").get() == expected


def test_events_are_deleted_after_a_day(queue, clock):
    create_ticket(queue)
    clock.shift(timedelta(hours=25))

    tasks.erase_expired_ticket_data()

    assert not TicketEvent.objects.exists()
