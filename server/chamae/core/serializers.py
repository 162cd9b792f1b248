"""Serialization for the routes that run on every ticket change."""

from collections.abc import Callable
from datetime import UTC
from functools import cache
from operator import attrgetter
from typing import Any

from django.utils.functional import cached_property
from rest_framework.fields import DateTimeField, Field, SkipField
from rest_framework.serializers import Serializer

AnyField = Field[Any, Any, Any, Any]


# For the items of a long list. An item is an object, not a mapping, and no field's `source` is a
# method. DRF tests for both on every value, which takes longer than converting the value.
class RowSerializer(Serializer[Any]):
    def to_representation(self, instance: Any) -> dict[str, Any]:
        row = {}
        for field_name, get_value, convert_value in self._columns:
            try:
                value = get_value(instance)
            except SkipField:
                continue
            row[field_name] = None if value is None else convert_value(value)
        return row

    @cached_property
    def _columns(self) -> list[tuple[str, Callable[[Any], Any], Callable[[Any], Any]]]:
        return [
            (field_name, _select_getter(field), _select_converter(field))
            for field_name, field in self.fields.items()
            if not field.write_only
        ]


def serialize_instance(serializer_class: type[Serializer[Any]], instance: Any) -> dict[str, Any]:
    """Return `serializer_class(instance).data`, without a deep copy of the fields for each call."""
    return _get_shared_serializer(serializer_class).to_representation(instance)


def validate_data(
    serializer_class: type[Serializer[Any]], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    """Return the validated data or raise ValidationError, with no deep copy of the fields."""
    return dict(_get_shared_serializer(serializer_class, partial).run_validation(data))


@cache
def _get_shared_serializer(
    serializer_class: type[Serializer[Any]], partial: bool = False
) -> Serializer[Any]:
    """All requests and threads use this one instance, so its class must keep no state on it."""
    return serializer_class(partial=partial)


def _select_getter(field: AnyField) -> Callable[[Any], Any]:
    if len(field.source_attrs) == 1 and type(field).get_attribute is Field.get_attribute:
        return attrgetter(field.source_attrs[0])
    return field.get_attribute


def _select_converter(field: AnyField) -> Callable[[Any], Any]:
    if isinstance(field, DateTimeField):
        # With no `default_timezone`, DRF reads the current one from a thread local for each value.
        return DateTimeField(default_timezone=UTC).to_representation
    return field.to_representation
