"""Schemathesis over every operation. For a longer run, set FUZZ_EXAMPLE_COUNT and FUZZ_SEED."""

import os
from urllib.parse import urlencode

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies
from schemathesis.specs.openapi import checks

from tests.access.table import RULES, format_rule_id
from tests.hostile_input.operations import (
    camelize_name,
    get_authorized_client,
    get_operation,
    roll_back_changes,
)

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 5))
SEED = int(os.environ.get("FUZZ_SEED", 0))
CHECKS = [
    schemathesis.checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def build_real_ids(shop):
    return {
        "queueId": shop.queue.id,
        "serviceId": shop.service.id,
        "servicePointId": shop.service_point.id,
        "memberId": shop.attendant.id,
    }


def insert_real_ids(value, real_ids):
    """Replace generated references, which would all answer 404."""
    if isinstance(value, list):
        return [insert_real_ids(item, real_ids) for item in value]
    if isinstance(value, dict):
        return {key: real_ids.get(key) or insert_real_ids(value[key], real_ids) for key in value}
    return value


def send_and_validate(case, client, path, query, body):
    with roll_back_changes():
        query_string = urlencode(query, doseq=True, errors="replace")
        response = client.request(case.method, f"{path}?{query_string}", body)
    is_stream = response.get("Content-Type") == "text/event-stream"
    case.validate_response(
        schemathesis.Response(
            status_code=response.status_code,
            headers={name.lower(): [value] for name, value in response.items()},
            content=b"" if is_stream else response.getvalue(),
            request=requests.Request(case.method, f"https://chamae.test{path}").prepare(),
            elapsed=0,
            verify=False,
        ),
        checks=CHECKS,
    )


@pytest.mark.parametrize("rule", RULES, ids=format_rule_id)
def test_responses_match_the_schema(rule, shop, owner_client):
    operation = get_operation(rule)
    client = get_authorized_client(rule, shop, owner_client)
    parameters = rule.arrange(shop)
    path = rule.route.format(**parameters)
    real_ids = build_real_ids(shop)
    modes = schemathesis.GenerationMode
    path_parameters = {camelize_name(name): str(value) for name, value in parameters.items()}

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategies.one_of(operation.as_strategy(mode) for mode in modes))
    def check_generated_case(case):
        query = insert_real_ids(case.query or {}, real_ids)
        body = insert_real_ids(case.body, real_ids) if operation.body else None
        send_and_validate(case, client, path, query, body)

    valid_case = operation.Case(path_parameters=path_parameters)
    valid_query, valid_body = parameters.get("query", {}), parameters.get("body")
    send_and_validate(valid_case, client, path, valid_query, valid_body)
    if operation.body or operation.query:
        check_generated_case()
