"""A database of each release must open whole after the later migrations."""

import pytest
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from tests.support.bookings import create_booking, enable_agenda
from tests.support.factories import create_called_ticket, create_ticket
from tests.support.registers import create_register

pytestmark = pytest.mark.django_db(transaction=True)

LAST_MIGRATIONS_BY_RELEASE = {
    "1.0.0": {
        "accounts": "0001_initial",
        "appointments": "0001_initial",
        "businesses": "0002_member_notify_token",
        "core": "0001_initial",
        "displays": "0001_initial",
        "expenses": "0001_initial",
        "notifications": "0001_initial",
        "queues": "0003_notice_state",
        "registers": "0001_initial",
    }
}


def migrate_to_latest():
    executor = MigrationExecutor(connection)
    executor.migrate(executor.loader.graph.leaf_nodes())


def list_rows_by_model(models):
    return {
        model._meta.label: list(model._base_manager.order_by("pk").values()) for model in models
    }


@pytest.fixture(params=LAST_MIGRATIONS_BY_RELEASE)
def released_models(request, business, owner, queue, service, service_point):
    """Fill the database, return it to a release's schema, and yield that release's models."""
    enable_agenda(business)
    create_booking(queue, service)
    create_register(owner)
    create_called_ticket(queue, owner, service_point)
    create_ticket(queue)
    targets = list(LAST_MIGRATIONS_BY_RELEASE[request.param].items())
    executor = MigrationExecutor(connection)
    executor.migrate(targets)
    yield list(executor.loader.project_state(targets).apps.get_models())
    migrate_to_latest()


def test_migration_keeps_every_stored_value(released_models):
    expected_rows = list_rows_by_model(released_models)

    migrate_to_latest()

    assert list_rows_by_model(released_models) == expected_rows


def test_migrated_board_lists_its_tickets(released_models, owner_client):
    migrate_to_latest()

    [queue] = owner_client.get("/business/board").json()["queues"]

    assert [(ticket["code"], ticket["state"]) for ticket in queue["tickets"]] == [
        ("A001", "called"),
        ("A002", "waiting"),
    ]
