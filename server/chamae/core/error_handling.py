from typing import Any

from django.core.exceptions import ObjectDoesNotExist, RequestDataTooBig, SuspiciousOperation
from django.db import InterfaceError, OperationalError
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.handler import ExceptionHandler
from drf_standardized_errors.types import ErrorResponse
from psycopg.errors import ForeignKeyViolation
from rest_framework.exceptions import NotFound, ParseError

from chamae.core.errors import RequestTooLargeError, ServiceUnavailableError
from chamae.core.renderers import camelize_name


class ApiExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, RequestDataTooBig):
            return RequestTooLargeError()
        if isinstance(exc, SuspiciousOperation):
            return ParseError()
        # Another request deleted the row, such as the whole business, after this one loaded it.
        if isinstance(exc, ObjectDoesNotExist) or isinstance(exc.__cause__, ForeignKeyViolation):
            return NotFound()
        # A lost connection, a pool or lock timeout, or a deadlock: a retry can succeed.
        if isinstance(exc, OperationalError | InterfaceError):
            return ServiceUnavailableError()
        return super().convert_known_exceptions(exc)


class CamelCaseExceptionFormatter(ExceptionFormatter):
    """Names each `attr` as the client sent it."""

    def format_error_response(self, error_response: ErrorResponse) -> Any:
        for error in error_response.errors:
            if error.attr:
                error.attr = camelize_name(error.attr)
        return super().format_error_response(error_response)
