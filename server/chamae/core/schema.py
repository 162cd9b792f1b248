import inspect
from typing import Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework import serializers


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True)


class ErrorResponseSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["validation_error", "client_error", "server_error"])
    errors = ErrorSerializer(many=True)  # type: ignore[assignment]


class ApiSchema(AutoSchema):
    """Adds the one error shape to every operation."""

    def get_description(self) -> str:  # type: ignore[override]
        """Use only the handler's docstring: a class docstring describes the code, not the API."""
        return inspect.getdoc(getattr(self.view, self.method.lower())) or ""

    def _get_parameters(self) -> list[dict[str, Any]]:
        """Name query parameters in camelCase, as `parse_query` receives them."""
        parameters = super()._get_parameters()
        for parameter in parameters:
            if parameter["in"] == "query":
                parameter["name"] = camelize_re.sub(underscore_to_camel, parameter["name"])
        return parameters

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        error_response = self._get_response_for_code(ErrorResponseSerializer, "4XX")  # type: ignore[no-untyped-call]
        return {**super()._get_response_bodies(direction), "4XX": error_response}


def allow_overlapping_alternatives(result: dict[str, Any], **hook_arguments: Any) -> dict[str, Any]:
    """Write `anyOf` for a union with no discriminator: one response can match two of its shapes."""
    for schema in result["components"]["schemas"].values():
        if "oneOf" in schema and "discriminator" not in schema:
            schema["anyOf"] = schema.pop("oneOf")
    return result
