from typing import Any

from django.db import DatabaseError, connection
from django.http import HttpRequest, HttpResponse
from django.views.decorators.cache import never_cache
from djangorestframework_camel_case.util import underscoreize
from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.views import APIView


class ApiView(APIView):
    """The base of every API view. It denies access until a subclass declares permissions."""

    http_method_names = ["get", "post", "put", "patch", "delete"]

    @property
    def default_response_headers(self) -> dict[str, str]:
        return {**super().default_response_headers, "Cache-Control": "no-store"}

    def get_idempotency_scope_id(self) -> Any:
        """Return the UUID within which this caller's Idempotency-Key values are unique."""
        return self.request.user.pk


def parse_body(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    """Return the validated JSON body. In a PATCH request, every field is optional."""
    return _validate(serializer_class(data=request.data, partial=request.method == "PATCH"))


def parse_query(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    return _validate(serializer_class(data=underscoreize(request.query_params.dict())))


def _validate(serializer: Serializer[Any]) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


@never_cache
def check_health(request: HttpRequest) -> HttpResponse:
    try:
        connection.ensure_connection()
    except DatabaseError:
        return HttpResponse("database unavailable", content_type="text/plain", status=503)
    return HttpResponse("ok", content_type="text/plain")
