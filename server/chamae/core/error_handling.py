from typing import Any

from django.core.exceptions import RequestDataTooBig
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.handler import ExceptionHandler
from drf_standardized_errors.types import ErrorResponse

from chamae.core.errors import RequestTooLargeError


class ApiExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, RequestDataTooBig):
            return RequestTooLargeError()
        return super().convert_known_exceptions(exc)


class CamelCaseExceptionFormatter(ExceptionFormatter):
    """Names each `attr` as the client sent it."""

    def format_error_response(self, error_response: ErrorResponse) -> Any:
        for error in error_response.errors:
            if error.attr:
                error.attr = camelize_re.sub(underscore_to_camel, error.attr)
        return super().format_error_response(error_response)
