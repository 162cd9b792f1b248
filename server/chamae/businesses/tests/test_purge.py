from functools import partial
from unittest.mock import patch

import pytest
from django.apps import apps
from django.utils import timezone

from chamae.accounts.password_reset import create_password_reset
from chamae.appointments.models import Appointment
from chamae.appointments.services.tickets import check_in_appointment
from chamae.businesses.models import Business
from chamae.businesses.services import purge
from chamae.businesses.services.membership import create_invite
from chamae.businesses.tasks import purge_business
from chamae.expenses.models import Expense
from chamae.notifications.models import PendingNotice
from chamae.queues.models import Ticket
from chamae.queues.services.queues import archive_queue, create_queue
from chamae.queues.services.transitions import mark_gave_up
from chamae.registers.models import PixAccount, Register
from tests.support.bookings import create_booking, enable_agenda
from tests.support.clients import create_client
from tests.support.concurrency import run_in_parallel
from tests.support.deletion import delete_owner_account, run_purge
from tests.support.displays import pair_display
from tests.support.expenses import create_expense
from tests.support.factories import (
    PASSWORD,
    MemberFactory,
    ServiceFactory,
    ServicePointFactory,
    create_ticket,
)
from tests.support.push import Browser
from tests.support.registers import create_register, create_service_record

# Neither refers to a business or holds personal data, and each has a task that expires it.
EXPIRING_MODEL_NAMES = {"IdempotencyRecord", "PairingRequest"}
MODELS = [
    model
    for model in apps.get_models()
    if model.__module__.startswith("chamae.") and model.__name__ not in EXPIRING_MODEL_NAMES
]


def populate_business(owner):
    """Give the owner's business at least one row of every model."""
    business, client = owner.business, create_client(owner.user)
    queue = create_queue(business=business, name="Corte")
    service = ServiceFactory(business=business)
    enable_agenda(business)

    create_password_reset(email=owner.user.email, language="en")
    create_invite(business=business)
    pair_display(business)
    create_expense(business, instalments=3, method="credit")
    business.blocked_days.create(date="2027-01-20")
    PixAccount.objects.create(business=business, key_type="email", key="diego@example.com")

    owner.save_changes(notify_token=owner.id.hex)
    Browser().subscribe(owner.notify_token)
    PendingNotice.objects.create(notify_token=owner.notify_token, next_attempt_at=timezone.now())

    register = create_register(owner)
    record = create_service_record(queue, owner, ServicePointFactory(business=business), service)
    client.patch(f"/service-records/{record.id}", {"method": "pix"})
    client.post(f"/register/{register.id}/cash-moves", {"type": "withdrawal", "amountCents": 100})

    booking = create_booking(queue, service, recurrence=28)
    check_in_appointment(business=business, appointment_id=booking.id)

    archived_queue = create_queue(business=business, name="Barba")
    ticket = create_ticket(archived_queue)
    Browser().subscribe(ticket.notify_token)
    mark_gave_up(business=business, ticket_id=ticket.id)
    archive_queue(business=business, queue_id=archived_queue.id)


def list_populated_models():
    return [model for model in MODELS if model.objects.exists()]


def dump_rows():
    return {model: list(model.objects.order_by("pk").values()) for model in MODELS}


def count_history_rows():
    return sum(model.objects.count() for model in (Register, Appointment, Ticket, Expense))


@pytest.fixture
def deleted_business(business, owner):
    populate_business(owner)
    delete_owner_account(owner)
    return business


def test_populated_business_has_a_row_of_every_model(owner):
    """A new model fails here until `populate_business` creates it, so the purge tests cover it."""
    populate_business(owner)

    assert list_populated_models() == MODELS


@pytest.mark.django_db(transaction=True)
def test_request_publishes_the_purge(owner, owner_client):
    populate_business(owner)

    owner_client.post("/auth/delete-account", {"password": PASSWORD})

    assert list_populated_models() == []


def test_periodic_task_purges_a_business_whose_message_was_lost(deleted_business):
    run_purge()

    assert list_populated_models() == []


def test_other_business_is_unchanged(db, clock):
    populate_business(MemberFactory())
    expected_rows = dump_rows()
    owner = MemberFactory()
    populate_business(owner)

    delete_owner_account(owner)
    run_purge()

    assert dump_rows() == expected_rows


def test_business_that_is_not_deleted_is_not_purged(business):
    purge_business(str(business.id))

    assert Business.objects.count() == 1


def test_repeated_purge_does_nothing(deleted_business):
    purge_business(str(deleted_business.id))

    purge_business(str(deleted_business.id))

    assert list_populated_models() == []


def test_each_transaction_deletes_one_batch(deleted_business, monkeypatch):
    monkeypatch.setattr(purge, "BATCH_SIZE", 1)
    row_counts = [count_history_rows()]

    while purge.purge_next_batch(business_id=deleted_business.id):
        row_counts.append(count_history_rows())

    assert row_counts == [11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0]


@pytest.fixture
def interrupted_purge(transactional_db, deleted_business):
    """Fails in the first batch of tickets, after the registers and the appointments."""
    with (
        patch.object(purge, "delete_subscriptions", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        purge_business(str(deleted_business.id))


def test_interrupted_purge_keeps_its_committed_batches(interrupted_purge):
    assert (Appointment.objects.count(), Ticket.objects.count()) == (0, 3)


def test_interrupted_purge_is_resumed(interrupted_purge):
    run_purge()

    assert list_populated_models() == []


@pytest.mark.django_db(transaction=True)
def test_parallel_workers_complete_the_purge(deleted_business, monkeypatch):
    monkeypatch.setattr(purge, "BATCH_SIZE", 1)

    run_in_parallel([partial(purge_business, str(deleted_business.id))] * 3)

    assert list_populated_models() == []
