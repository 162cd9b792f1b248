import codecs
from contextlib import suppress
from typing import Any

from django.db import DatabaseError, connection
from django.http import HttpRequest, HttpResponse
from django.views.decorators.cache import never_cache
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import NotFound, UnsupportedMediaType
from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from chamae.core.database import database_outage
from chamae.core.errors import LengthRequiredError, RequestTooLargeError, ServiceUnavailableError
from chamae.core.serializers import validate_data


class ApiView(APIView):
    """The base of every API view. It denies access until a subclass declares permissions."""

    http_method_names = ["get", "post", "put", "patch", "delete"]

    @property
    def default_response_headers(self) -> dict[str, str]:
        return {**super().default_response_headers, "Cache-Control": "no-store"}

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        if database_outage.is_set():
            raise ServiceUnavailableError
        _check_body_headers(request)
        super().initial(request, *args, **kwargs)

    def get_idempotency_scope_id(self) -> Any:
        """Return the UUID within which this caller's Idempotency-Key values are unique."""
        return self.request.user.pk


class UnknownRouteView(ApiView):
    """Answers an unmatched API path, such as one with a malformed id, in the API's error shape."""

    schema = None

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        raise NotFound


def _check_body_headers(request: Request) -> None:
    # DRF reads a chunked body as empty, which would finish a ticket and drop its payment.
    if "Transfer-Encoding" in request.headers:
        raise LengthRequiredError
    if request.method == "GET" and request.headers.get("Content-Length", "0") not in ("", "0"):
        raise RequestTooLargeError("A GET request takes no body.")
    # Django decodes the body and the query with any Python codec that the client names.
    if request.encoding and codecs.lookup(request.encoding).name != "utf-8":
        raise UnsupportedMediaType(request.content_type)


def parse_body(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    """Return the validated JSON body. In a PATCH request, every field is optional."""
    return validate_data(serializer_class, request.data, partial=request.method == "PATCH")


def parse_query(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    return validate_data(serializer_class, underscoreize(request.query_params.dict()))


@never_cache
def check_health(request: HttpRequest) -> HttpResponse:
    if not database_outage.is_set():
        with suppress(DatabaseError):
            connection.ensure_connection()
            return HttpResponse("ok", content_type="text/plain")
    return HttpResponse("database unavailable", content_type="text/plain", status=503)
