"""Runs writes that take different locks against each other. A deadlock would answer 503."""

from functools import partial

import pytest

from chamae.businesses.models import Business
from tests.support.bookings import create_booking, enable_agenda
from tests.support.concurrency import run_in_parallel
from tests.support.deletion import run_purge
from tests.support.factories import PASSWORD, create_ticket, create_ticket_in_service
from tests.support.registers import create_register

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def writes(owner_client, business, owner, queue, service, service_point):
    enable_agenda(business)
    register = create_register(owner)
    booking = create_booking(queue, service)
    ticket = create_ticket_in_service(queue, owner, service_point)
    create_ticket(queue)
    payment = {"serviceId": service.id, "priceCents": 4000, "method": "cash"}
    requests = [
        (f"/tickets/{ticket.id}/finish", {"serviceRecords": [payment]}),
        (f"/queues/{queue.id}/call-next", {"servicePointId": service_point.id}),
        (f"/public/queues/{queue.public_slug}/tickets", {"name": "Ana"}),
        (f"/register/{register.id}/cash-moves", {"type": "withdrawal", "amountCents": 100}),
        (f"/appointments/{booking.id}/check-in", None),
        ("/queues/reorder", {"queueIds": [queue.id]}),
        ("/blocked-days", {"date": "2027-01-20"}),
    ]
    return [partial(owner_client.post, *request) for request in requests]


def test_parallel_writes_of_different_kinds_all_succeed(writes):
    assert [response.status_code < 300 for response in run_in_parallel(writes)] == [True] * 7


def test_account_deletion_succeeds_among_parallel_writes(writes, owner_client):
    delete_account = partial(owner_client.post, "/auth/delete-account", {"password": PASSWORD})

    deletion, *others = run_in_parallel([delete_account, *writes])
    run_purge()

    assert (deletion.status_code, Business.objects.count()) == (204, 0)
    assert max(response.status_code for response in others) < 500
