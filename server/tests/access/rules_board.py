from tests.access.rule import Rule, Statuses, allow_anyone, allow_owner, allow_staff
from tests.support.factories import create_called_ticket, create_ticket, create_ticket_in_service


def arrange_queue(body=None):
    return lambda shop: {"queue_id": shop.queue.id, "slug": shop.queue.public_slug, "body": body}


def arrange_waiting_ticket(shop):
    ticket = create_ticket(shop.queue)
    return {
        "queue_id": shop.queue.id,
        "ticket_id": ticket.id,
        "notify_token": ticket.notify_token,
        "body": {"servicePointId": shop.service_point.id},
    }


def arrange_called_ticket(shop):
    return {"ticket_id": create_called_ticket(shop.queue, shop.owner, shop.service_point).id}


def arrange_ticket_in_service(shop):
    return {"ticket_id": create_ticket_in_service(shop.queue, shop.owner, shop.service_point).id}


RULES = [
    Rule("GET", "/business/board", allow_staff(200, other_owner=200)),
    Rule("GET", "/business/events", allow_staff(200, other_owner=200)),
    Rule("GET", "/queues", allow_staff(200, other_owner=200)),
    Rule("POST", "/queues", allow_owner(201, other_owner=201), arrange_queue({"name": "Barba"})),
    Rule(
        "POST",
        "/queues/reorder",
        allow_owner(204, other_owner=409),
        lambda shop: {"body": {"queueIds": [shop.queue.id]}},
    ),
    Rule("PATCH", "/queues/{queue_id}", allow_owner(200), arrange_queue({"name": "Barba"})),
    Rule("DELETE", "/queues/{queue_id}", allow_owner(204), arrange_queue()),
    Rule("POST", "/queues/{queue_id}/pause", allow_staff(200), arrange_queue({"isPaused": True})),
    Rule("GET", "/queues/{queue_id}/events", Statuses(200, 200, 200, 404), arrange_queue()),
    Rule("GET", "/queues/{queue_id}/tickets", allow_staff(200), arrange_queue()),
    Rule("POST", "/queues/{queue_id}/tickets", allow_staff(201), arrange_queue({"name": "Ana"})),
    Rule("POST", "/queues/{queue_id}/call-next", allow_staff(200), arrange_waiting_ticket),
    Rule("PATCH", "/tickets/{ticket_id}", allow_staff(200), arrange_waiting_ticket),
    Rule("POST", "/tickets/{ticket_id}/call", allow_staff(200), arrange_waiting_ticket),
    Rule("POST", "/tickets/{ticket_id}/finish", allow_staff(200), arrange_ticket_in_service),
    *(
        Rule("POST", f"/tickets/{{ticket_id}}/{action}", allow_staff(200), arrange_called_ticket)
        for action in ("arrived", "noshow", "gaveup", "skip", "recall", "undo")
    ),
    Rule("GET", "/public/queues/{slug}", allow_anyone(200), arrange_queue()),
    Rule(
        "POST", "/public/queues/{slug}/tickets", allow_anyone(201), arrange_queue({"name": "Ana"})
    ),
    Rule("GET", "/public/tickets/{notify_token}", allow_anyone(200), arrange_waiting_ticket),
    Rule("DELETE", "/public/tickets/{notify_token}", allow_anyone(200), arrange_waiting_ticket),
]
