"""Runs writes that take different locks against each other. A deadlock would answer 503."""

from functools import partial
from threading import Event

import pytest
from django.db import connection, transaction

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


def wait_until_blocking_another_transaction():
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL statement_timeout = '30s'")
        cursor.execute(
            """DO $$ BEGIN
            WHILE NOT EXISTS (
                SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))
            ) LOOP PERFORM pg_sleep(0.01); END LOOP;
            END $$"""
        )


def send_during_register_opening(member, send_request):
    """Return the status of a request that starts between the opening's last write and commit."""
    is_written = Event()

    @transaction.atomic
    def open_register():
        create_register(member)
        is_written.set()
        wait_until_blocking_another_transaction()

    def get_status():
        is_written.wait()
        return send_request().status_code

    return run_in_parallel([open_register, get_status])[1]


def test_account_deletion_waits_for_a_write_by_a_member(attendant, owner_client):
    delete_account = partial(owner_client.post, "/auth/delete-account", {"password": PASSWORD})

    assert send_during_register_opening(attendant, delete_account) == 204


def test_member_removal_waits_for_a_write_by_that_member(attendant, owner_client):
    remove_member = partial(owner_client.delete, f"/members/{attendant.id}")

    assert send_during_register_opening(attendant, remove_member) == 204
