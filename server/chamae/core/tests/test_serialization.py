from datetime import UTC, datetime
from types import SimpleNamespace

import pytest
from django.db import connection
from rest_framework import serializers

from chamae.core.renderers import CamelCaseRenderer
from chamae.core.serializers import RowSerializer, serialize_instance, validate_data


class ExampleSerializer(RowSerializer):
    count = serializers.IntegerField(allow_null=True)
    owner_name = serializers.CharField(source="owner.name", allow_null=True)
    note = serializers.CharField(source="owner.note", required=False)


def test_row_converts_direct_and_nested_attributes():
    row = SimpleNamespace(count="3", owner=SimpleNamespace(name="Ana", note="new"))

    assert serialize_instance(ExampleSerializer, row) == {
        "count": 3,
        "owner_name": "Ana",
        "note": "new",
    }


def test_row_with_no_relation_nulls_nullable_fields_and_omits_optional_ones():
    row = SimpleNamespace(count=None, owner=None)

    assert serialize_instance(ExampleSerializer, row) == {"count": None, "owner_name": None}


class NameSerializer(serializers.Serializer):
    name = serializers.CharField()


def test_partial_validation_leaves_fields_required_for_the_next_caller():
    validate_data(NameSerializer, {}, partial=True)

    with pytest.raises(serializers.ValidationError, match="required"):
        validate_data(NameSerializer, {})


def test_null_data_is_refused():
    with pytest.raises(serializers.ValidationError, match="null"):
        validate_data(NameSerializer, None)


def test_renderer_camelizes_nested_keys_and_no_values():
    data = {"recent_events": [{"queue_name": "corte_e_barba", "p256dh": 1}]}

    assert CamelCaseRenderer().render(data) == (
        b'{"recentEvents":[{"queueName":"corte_e_barba","p256dh":1}]}'
    )


def test_timestamp_loads_in_utc_with_its_microseconds(db):
    with connection.cursor() as cursor:
        cursor.execute("SELECT '2027-01-09 10:00:00.25-03'::timestamptz")
        [timestamp] = cursor.fetchone()

    assert (timestamp, timestamp.tzinfo) == (datetime(2027, 1, 9, 13, 0, 0, 250000, UTC), UTC)
