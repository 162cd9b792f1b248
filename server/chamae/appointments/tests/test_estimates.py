from tests.support.bookings import create_booking
from tests.support.clock import sao_paulo_time
from tests.support.factories import ServiceFactory


def get_join_estimate(client):
    return client.get("/business/board").json()["queues"][0]["estimate"]


def test_booked_ticket_delays_walk_ins_by_its_booked_duration(
    clock, business, owner_client, queue, service
):
    long_service = ServiceFactory(business=business, duration_min=120)
    create_booking(queue, long_service)
    long_service.save_changes(duration_min=30)
    clock.move_to(sao_paulo_time("2027-01-09 14:00"))

    assert get_join_estimate(owner_client) == {"minMinutes": 105, "maxMinutes": 135}


def test_booking_on_a_blocked_day_delays_nobody(clock, owner_client, queue, service):
    create_booking(queue, service)
    owner_client.post("/blocked-days", {"date": "2027-01-09"})
    clock.move_to(sao_paulo_time("2027-01-09 14:00"))

    assert get_join_estimate(owner_client) == {"minMinutes": 0, "maxMinutes": 2}
