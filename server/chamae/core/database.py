from threading import Event
from typing import Any

from django.db import connection

# Set while the LISTEN connection can't be opened. Requests then fail at once, where each would
# hold a thread for the pool's timeout.
database_outage = Event()


def get_connection_parameters() -> dict[str, Any]:
    """Return the libpq parameters of the default database, for a connection outside the pool."""
    parameters: dict[str, Any] = connection.get_connection_params()
    del parameters["context"], parameters["cursor_factory"]
    return parameters
