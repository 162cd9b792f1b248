from datetime import timedelta
from itertools import count

import pytest

from chamae.businesses.schedule import get_day_key
from chamae.queues.models import Ticket
from chamae.registers.models import CashMove, Register, ServiceRecord
from tests.support.clock import sao_paulo_time


@pytest.fixture
def add_ticket(business, queue, owner, service_point):
    """Returns a function that saves a ticket, served by the owner unless `fields` differ."""
    numbers = count(1)

    def save_ticket(local_time="2027-01-09 09:00", *, wait_minutes=10, **fields):
        joined_at = sao_paulo_time(local_time)
        number = next(numbers)
        defaults = {
            "queue": queue,
            "day_key": get_day_key(business, joined_at),
            "code": f"A{number:03}",
            "name": "Ana",
            "source": "counter",
            "state": "done",
            "joined_at": joined_at,
            "updated_at": joined_at,
            "enqueued_at": joined_at,
            "enqueue_sequence": number,
        }
        if wait_minutes is not None:
            called_at = joined_at + timedelta(minutes=wait_minutes)
            defaults |= {"called_at": called_at, "service_point": service_point, "attendant": owner}
        return Ticket.objects.create(**defaults | fields)

    return save_ticket


@pytest.fixture
def get_register(business, owner):
    def get_or_open_register(instant):
        return Register.objects.get_or_create(
            business=business,
            day_key=get_day_key(business, instant),
            opening_float_cents=10000,
            opened_by=owner,
        )[0]

    return get_or_open_register


@pytest.fixture
def add_sale(add_ticket, get_register, owner, service):
    def save_sale(local_time="2027-01-09 09:00", **fields):
        created_at = sao_paulo_time(local_time)
        defaults = {
            "register": get_register(created_at),
            "ticket": fields.get("ticket") or add_ticket(local_time),
            "service": service,
            "attendant": owner,
            "price_cents": 4000,
            "method": "pix",
        }
        return ServiceRecord.objects.create(created_at=created_at, **defaults | fields)

    return save_sale


@pytest.fixture
def add_cash_move(get_register):
    def save_cash_move(local_time="2027-01-09 09:00", **fields):
        created_at = sao_paulo_time(local_time)
        defaults = {"register": get_register(created_at), "type": "advance", "amount_cents": 5000}
        return CashMove.objects.create(created_at=created_at, **defaults | fields)

    return save_cash_move
