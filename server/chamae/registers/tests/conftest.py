from functools import partial

import pytest

from tests.support.registers import create_register, create_service_record


@pytest.fixture
def register(owner):
    """Today's register, opened with a float of R$ 100,00."""
    return create_register(owner)


@pytest.fixture
def add_sale(queue, attendant, service_point, service):
    return partial(create_service_record, queue, attendant, service_point, service)


@pytest.fixture
def add_cash_move(owner_client, register):
    def add(move_type="withdrawal", amount_cents=3000, **fields):
        body = {"type": move_type, "amountCents": amount_cents, **fields}
        return owner_client.post(f"/register/{register.id}/cash-moves", body)

    return add


@pytest.fixture
def close_register(owner_client, register):
    return lambda counted_cents: owner_client.post(
        f"/register/{register.id}/close", {"countedCents": counted_cents}
    )


@pytest.fixture
def read_register(owner_client, register):
    return lambda: owner_client.get(f"/register/{register.id}").json()
