from chamae.appointments.services.blocked_days import block_day
from tests.access.rule import Rule, allow_anyone, allow_owner, allow_staff
from tests.support.bookings import create_booking, enable_agenda
from tests.support.clock import sao_paulo_time


def arrange_agenda(shop):
    enable_agenda(shop.business)
    return {
        "queue_id": shop.queue.id,
        "slug": shop.queue.public_slug,
        "query": {
            "startDate": "2027-01-09",
            "endDate": "2027-01-15",
            "date": "2027-01-09",
            "serviceId": shop.service.id,
        },
    }


def arrange_new_booking(shop):
    body = {
        "queueId": shop.queue.id,
        "serviceId": shop.service.id,
        "customerName": "Ana",
        "start": "2027-01-09T14:00:00-03:00",
    }
    return {**arrange_agenda(shop), "body": body}


def arrange_booking(shop):
    enable_agenda(shop.business)
    appointment = create_booking(shop.queue, shop.service)
    return {"appointment_id": appointment.id, "booking_token": appointment.booking_token}


def arrange_blocked_day(shop):
    day_key = sao_paulo_time("2027-01-10 10:00").date()
    return {"blocked_day_id": block_day(business=shop.business, day_key=day_key).id}


RULES = [
    Rule("GET", "/agenda", allow_staff(200, other_owner=200), arrange_agenda),
    Rule("GET", "/appointments", allow_staff(200, other_owner=200), arrange_agenda),
    Rule("POST", "/appointments", allow_staff(201), arrange_new_booking),
    Rule("PATCH", "/appointments/{appointment_id}", allow_staff(200), arrange_booking),
    Rule("POST", "/appointments/{appointment_id}/cancel", allow_staff(200), arrange_booking),
    Rule("POST", "/appointments/{appointment_id}/check-in", allow_staff(200), arrange_booking),
    Rule("GET", "/queues/{queue_id}/slots", allow_staff(200), arrange_agenda),
    Rule("GET", "/blocked-days", allow_staff(200, other_owner=200)),
    Rule(
        "POST",
        "/blocked-days",
        allow_owner(201, other_owner=201),
        lambda shop: {"body": {"date": "2027-01-10"}},
    ),
    Rule("DELETE", "/blocked-days/{blocked_day_id}", allow_owner(204), arrange_blocked_day),
    Rule("GET", "/public/queues/{slug}/booking-options", allow_anyone(200), arrange_agenda),
    Rule("GET", "/public/queues/{slug}/slots", allow_anyone(200), arrange_agenda),
    Rule("POST", "/public/queues/{slug}/appointments", allow_anyone(201), arrange_new_booking),
    Rule("GET", "/public/appointments/{booking_token}", allow_anyone(200), arrange_booking),
    Rule("DELETE", "/public/appointments/{booking_token}", allow_anyone(200), arrange_booking),
    Rule(
        "GET", "/public/appointments/{booking_token}/calendar", allow_anyone(200), arrange_booking
    ),
]
