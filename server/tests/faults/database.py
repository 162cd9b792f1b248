"""Faults of the suite's own database. They touch no other database's connections."""

from contextlib import contextmanager

import psycopg
from django.db import connection, transaction
from psycopg import sql

from chamae.core.database import get_connection_parameters
from chamae.core.models import ChangeCounter
from tests.faults.deployment import APPLICATION_NAME
from tests.faults.processes import wait_until

DEPLOYMENT_CONNECTIONS = "pg_stat_activity WHERE datname = %s AND application_name = %s"


def connect_to_maintenance_database():
    parameters = get_connection_parameters() | {"dbname": "postgres"}
    return psycopg.connect(**parameters, autocommit=True)


def count_connections(expression):
    with connect_to_maintenance_database() as maintenance:
        statement = f"SELECT {expression} FROM {DEPLOYMENT_CONNECTIONS}"
        parameters = [connection.settings_dict["NAME"], APPLICATION_NAME]
        return maintenance.execute(statement, parameters).fetchone()[0]


def cut_connections():
    assert count_connections("count(pg_terminate_backend(pid))") > 0


@contextmanager
def refuse_connections():
    def allow_connections(is_allowed):
        statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
        with connect_to_maintenance_database() as maintenance:
            database_name = sql.Identifier(connection.settings_dict["NAME"])
            maintenance.execute(statement.format(database_name, is_allowed))

    allow_connections(False)
    try:
        cut_connections()
        yield
    finally:
        allow_connections(True)


@contextmanager
def hold_writes_uncommitted(business_id, write_count):
    """Take a write's last lock, so that a fault hits `write_count` transactions in progress."""
    with transaction.atomic():
        ChangeCounter.objects.select_for_update().get(pk=business_id)
        wait_until(
            lambda: (
                count_connections("count(*) FILTER (WHERE wait_event_type = 'Lock')") >= write_count
            ),
            f"{write_count} writes are blocked",
        )
        yield
