from chamae.board.finishing import finish_ticket
from chamae.registers.services.registers import open_register
from tests.support.factories import create_ticket_in_service


def create_register(member, opening_float_cents=10000):
    register, _ = open_register(member=member, opening_float_cents=opening_float_cents)
    return register


def create_service_record(queue, member, service_point, service, price_cents=4000, method="cash"):
    """Serve a new ticket and record its payment in the open register."""
    ticket = create_ticket_in_service(queue, member, service_point)
    fields = {"service_id": service.id, "price_cents": price_cents, "method": method}
    finish_ticket(member=member, ticket_id=ticket.id, service_records=[fields])
    return ticket.service_records.get()
