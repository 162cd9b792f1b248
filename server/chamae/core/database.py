from collections.abc import Sequence
from datetime import UTC, datetime
from threading import Event
from time import perf_counter
from typing import Any

from django.db import DEFAULT_DB_ALIAS, connection, connections
from psycopg import OperationalError, RawCursor
from psycopg.abc import Buffer
from psycopg.adapt import Loader
from psycopg.errors import FeatureNotSupported

Row = tuple[Any, ...]

# Set while the LISTEN connection can't be opened. Requests then fail at once, where each would
# hold a thread for the pool's timeout.
database_outage = Event()


def get_connection_parameters() -> dict[str, Any]:
    """Return the libpq parameters of the default database, for a connection outside the pool."""
    parameters: dict[str, Any] = connection.get_connection_params()
    del parameters["context"], parameters["cursor_factory"]
    return parameters


def execute_statement(sql: str, values: Sequence[Any], *, prepare: bool = True) -> list[Row]:
    """Run SQL that has `$1` placeholders in the current transaction, and return any rows.

    Django's own cursor can neither prepare a statement nor read binary rows, which psycopg decodes
    in C. JSON columns arrive decoded, and no field's `from_db_value` is applied.
    """
    database = connections[DEFAULT_DB_ALIAS]
    database.ensure_connection()
    database.validate_no_broken_transaction()
    start_time = perf_counter()
    with database.wrap_database_errors, RawCursor(database.connection) as cursor:
        try:
            cursor.execute(sql, values, prepare=prepare, binary=True)
        except FeatureNotSupported as error:
            # A migration changed a column's type, so this connection's statements can't run again.
            cursor.connection.close()
            raise OperationalError("A prepared statement is outdated.") from error
        rows = [] if cursor.rownumber is None else cursor.fetchall()
    if database.queries_logged:
        database.queries_log.append({"sql": sql, "time": f"{perf_counter() - start_time:.3f}"})
    return rows


class UtcTimestampLoader(Loader):
    """Parses `timestamptz` in C. Django's loader is pure Python, and a list reads hundreds."""

    # Django keeps a loader only if this attribute equals the connection's time zone.
    timezone = UTC

    def load(self, data: Buffer) -> datetime:
        return datetime.fromisoformat(str(data, "ascii"))


def register_timestamp_loader(connection: Any, **kwargs: Any) -> None:
    connection.connection.adapters.register_loader("timestamptz", UtcTimestampLoader)
