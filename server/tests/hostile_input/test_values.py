"""Sends each field of each route values that generators rarely produce, in a valid request."""

from urllib.parse import urlencode

import pytest

from tests.access.table import format_rule_id
from tests.hostile_input.operations import (
    RULES_WITH_BODY,
    RULES_WITH_QUERY,
    SCHEMA,
    get_authorized_client,
    get_operation,
    roll_back_changes,
)

# No field of the given type or format accepts any of these.
INVALID_VALUES = {
    "string": ["a\x00b", "a\ud800b", "a" * 5000, {"a": 1}],
    "uuid": ["a\x00b", 2**130, -1, [1]],
    "integer": [-(2**63), 2**63, 1e308, float("nan"), float("inf"), "\x00"],
    "date": ["0001-01-01", "9999-12-31", "2027-02-30", "\x00"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "\x00", 0],
    "boolean": ["\x00", [1]],
    "array": ["\x00", [None], [[1]]],
    "object": ["\x00", [1]],
}


def resolve_schema(schema):
    while "$ref" in schema or "allOf" in schema or "oneOf" in schema:
        if "$ref" in schema:
            schema = SCHEMA.raw_schema["components"]["schemas"][schema["$ref"].split("/")[-1]]
        else:
            schema = (schema.get("allOf") or schema["oneOf"])[0]
    return schema


def list_invalid_values(schema):
    schema = resolve_schema(schema)
    return INVALID_VALUES.get(schema.get("format")) or INVALID_VALUES[schema["type"]]


def list_accepted_requests(client, method, requests):
    """Return the label and status of each `(label, path, body)` that got no 400 or 404."""
    accepted_requests = []
    for label, path, body in requests:
        with roll_back_changes():
            status = client.request(method, path, body).status_code
        if status not in (400, 404):
            accepted_requests.append((ascii(label)[:80], status))
    return accepted_requests


@pytest.mark.parametrize("rule", RULES_WITH_BODY, ids=format_rule_id)
def test_invalid_body_value_is_refused(rule, shop, owner_client):
    parameters = rule.arrange(shop)
    path, valid_body = rule.route.format(**parameters), parameters.get("body") or {}
    content = get_operation(rule).definition.raw["requestBody"]["content"]
    properties = resolve_schema(content["application/json"]["schema"])["properties"]
    requests = [
        ((name, value), path, valid_body | {name: value})
        for name, schema in properties.items()
        for value in list_invalid_values(schema)
    ]
    requests += [(body, path, body) for body in ([1], "a", 1)]
    client = get_authorized_client(rule, shop, owner_client)

    assert list_accepted_requests(client, rule.method, requests) == []


@pytest.mark.parametrize("rule", RULES_WITH_QUERY, ids=format_rule_id)
def test_invalid_query_value_is_refused(rule, shop, owner_client):
    parameters = rule.arrange(shop)
    path, valid_query = rule.route.format(**parameters), parameters.get("query", {})
    queries = [
        ((parameter["name"], value), valid_query | {parameter["name"]: value})
        for parameter in get_operation(rule).definition.raw["parameters"]
        # A cursor is opaque, and test_requests.py covers it.
        if parameter["in"] == "query" and parameter["name"] != "cursor"
        for value in list_invalid_values(parameter["schema"])
    ]
    requests = [
        (label, f"{path}?{urlencode(query, errors='replace')}", None) for label, query in queries
    ]

    assert list_accepted_requests(owner_client, rule.method, requests) == []
