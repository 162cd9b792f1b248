import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from chamae.registers.models import ServiceRecord
from tests.support.clients import get_error
from tests.support.clock import sao_paulo_time
from tests.support.concurrency import run_in_parallel
from tests.support.factories import (
    MemberFactory,
    ServiceFactory,
    create_called_ticket,
    create_ticket_in_service,
)
from tests.support.registers import create_register


@pytest.fixture
def register(owner):
    return create_register(owner)


@pytest.fixture
def ticket(queue, attendant, service_point):
    return create_ticket_in_service(queue, attendant, service_point)


@pytest.fixture
def payment(service):
    return {"serviceId": service.id, "priceCents": 4000, "method": "cash"}


def finish_ticket(client, ticket, service_records, **options):
    body = {"serviceRecords": service_records}
    return client.post(f"/tickets/{ticket.id}/finish", body, **options)


def assert_nothing_saved(ticket):
    ticket.refresh_from_db()
    assert (ticket.state, ServiceRecord.objects.count()) == ("inService", 0)


def test_finish_saves_each_record_of_a_split_payment(attendant_client, register, ticket, payment):
    payments = [payment, {**payment, "priceCents": 2500, "method": "pix"}]

    response = finish_ticket(attendant_client, ticket, payments)

    assert response.json()["state"] == "done"
    records = register.service_records.values_list("method", "price_cents")
    assert sorted(records) == [("cash", 4000), ("pix", 2500)]


def test_takings_go_to_the_member_who_called(owner_client, attendant, register, ticket, payment):
    finish_ticket(owner_client, ticket, [payment])

    assert ServiceRecord.objects.get().attendant == attendant


def test_finish_with_no_payment_needs_no_register(attendant_client, ticket):
    assert attendant_client.post(f"/tickets/{ticket.id}/finish").json()["state"] == "done"


def test_payment_with_no_open_register_saves_nothing(attendant_client, ticket, payment):
    response = finish_ticket(attendant_client, ticket, [payment])

    assert get_error(response) == (409, "register_not_open")
    assert_nothing_saved(ticket)


def test_payment_does_not_use_a_register_left_open_yesterday(
    attendant_client, register, ticket, payment, clock
):
    clock.move_to(sao_paulo_time("2027-01-10 09:00"))

    response = finish_ticket(attendant_client, ticket, [payment])

    assert get_error(response) == (409, "register_not_open")


def test_service_of_another_business_saves_nothing(attendant_client, register, ticket, payment):
    foreign_service = ServiceFactory(business=MemberFactory().business)
    payments = [payment, {**payment, "serviceId": foreign_service.id}]

    assert finish_ticket(attendant_client, ticket, payments).status_code == 404
    assert_nothing_saved(ticket)


def test_refused_transition_rolls_back_the_records(
    attendant_client, attendant, queue, service_point, register, payment
):
    called_ticket = create_called_ticket(queue, attendant, service_point)

    response = finish_ticket(attendant_client, called_ticket, [payment])

    assert (get_error(response), ServiceRecord.objects.count()) == ((409, "invalid_transition"), 0)


def test_service_deleted_during_the_payment_is_accepted(
    owner_client, service, register, ticket, payment
):
    owner_client.delete(f"/services/{service.id}")

    assert finish_ticket(owner_client, ticket, [payment]).status_code == 200


def test_retry_charges_once(attendant_client, register, ticket, payment):
    key = uuid.uuid4()
    finish_ticket(attendant_client, ticket, [payment], idempotency_key=key)

    retry = finish_ticket(attendant_client, ticket, [payment], idempotency_key=key)

    assert (retry.status_code, ServiceRecord.objects.count()) == (200, 1)


@pytest.mark.django_db(transaction=True)
def test_two_devices_finishing_together_charge_once(
    owner_client, attendant_client, register, ticket, payment
):
    responses = run_in_parallel(
        [
            lambda: finish_ticket(owner_client, ticket, [payment]),
            lambda: finish_ticket(attendant_client, ticket, [payment]),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert ServiceRecord.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_payment_during_closing_is_in_the_closing_totals_or_refused(
    owner_client, attendant_client, register, ticket, payment
):
    finish_response, close_response = run_in_parallel(
        [
            lambda: finish_ticket(attendant_client, ticket, [payment]),
            lambda: owner_client.post(f"/register/{register.id}/close", {"countedCents": 0}),
        ]
    )

    outcome = (finish_response.status_code, close_response.json()["expectedCents"])
    assert outcome in [(200, 14000), (409, 10000)]


def test_query_count_is_constant_in_the_record_count(
    attendant_client, attendant, queue, service_point, register, payment
):
    def count_queries(record_count):
        ticket = create_ticket_in_service(queue, attendant, service_point)
        with CaptureQueriesContext(connection) as queries:
            assert (
                finish_ticket(attendant_client, ticket, [payment] * record_count).status_code == 200
            )
        return len(queries)

    assert count_queries(10) == count_queries(1)
