from datetime import UTC, datetime
from threading import Event
from typing import Any

from django.db import connection
from psycopg.abc import Buffer
from psycopg.adapt import Loader

# Set while the LISTEN connection can't be opened. Requests then fail at once, where each would
# hold a thread for the pool's timeout.
database_outage = Event()


def get_connection_parameters() -> dict[str, Any]:
    """Return the libpq parameters of the default database, for a connection outside the pool."""
    parameters: dict[str, Any] = connection.get_connection_params()
    del parameters["context"], parameters["cursor_factory"]
    return parameters


class UtcTimestampLoader(Loader):
    """Parses `timestamptz` in C. Django's loader is pure Python, and a board reads hundreds."""

    # Django keeps a loader only if this attribute equals the connection's time zone.
    timezone = UTC

    def load(self, data: Buffer) -> datetime:
        return datetime.fromisoformat(str(data, "ascii"))


def register_timestamp_loader(connection: Any, **kwargs: Any) -> None:
    connection.connection.adapters.register_loader("timestamptz", UtcTimestampLoader)
