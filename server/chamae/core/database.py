from typing import Any

from django.db import connection


def get_connection_parameters() -> dict[str, Any]:
    """Return the libpq parameters of the default database, for a connection outside the pool."""
    parameters: dict[str, Any] = connection.get_connection_params()
    del parameters["context"], parameters["cursor_factory"]
    return parameters
