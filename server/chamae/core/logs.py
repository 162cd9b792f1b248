"""Keeps credentials and personal data out of the log."""

import copy
import logging
import traceback
from typing import Any

import psycopg
from django.http import HttpRequest


class RedactingFormatter(logging.Formatter):
    """Logs a request's route pattern for its path, and an exception's type for its message.

    A path can hold a ticket or booking token, and a message can quote a row or a request body.
    """

    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        record.exc_text = None
        request = getattr(record, "request", None)
        if isinstance(request, HttpRequest):
            route = request.resolver_match.route if request.resolver_match else "(no route)"
            record.msg = "%s /%s answered %s"
            record.args = (request.method, route, getattr(record, "status_code", None))
        elif record.exc_info and isinstance(record.args, dict):
            # Celery passes the exception's text as these two arguments.
            record.args = record.args | {"exc": "", "traceback": ""}
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        """Return the stack and the type of each exception in the chain, the root cause first."""
        chain: list[BaseException] = []
        error: BaseException | None = exc_info[1]
        while error is not None and error not in chain:
            chain.append(error)
            error = error.__cause__ or error.__context__
        return "\n".join(_format_error(error) for error in reversed(chain))


def _format_error(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    description = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error) and error.diag.constraint_name:
        description += f": constraint {error.diag.constraint_name}"
    elif isinstance(error, OSError) and error.strerror:
        description += f": {error.strerror}"
    return f"Traceback (most recent call last):\n{stack}{description}"
