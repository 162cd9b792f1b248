import pytest
from django.test import Client

from tests.support.clients import get_error, get_field_errors

pytestmark = pytest.mark.django_db


def post_raw_body(content):
    return Client().post("/api/v1/auth/users", content, content_type="application/json")


def test_deeply_nested_json_is_a_parse_error():
    assert get_error(post_raw_body("[" * 5000 + "]" * 5000)) == (400, "parse_error")


def test_oversized_body_is_refused():
    assert get_error(post_raw_body(f'"{"a" * 70_000}"')) == (413, "request_too_large")


def test_error_names_its_field_in_camel_case(anonymous_client):
    response = anonymous_client.post("/auth/users", {})

    assert get_field_errors(response)["displayName"] == "required"


def test_error_that_quotes_a_lone_surrogate_is_still_json(anonymous_client):
    response = anonymous_client.post(
        "/auth/password-reset", {"email": "a@example.com", "language": "\ud800"}
    )

    assert get_error(response) == (400, "invalid_choice")


def test_api_response_is_not_cacheable(owner_client):
    assert owner_client.get("/business")["Cache-Control"] == "no-store"


def test_unsupported_method_answers_405(owner_client):
    assert get_error(owner_client.delete("/business")) == (405, "method_not_allowed")


def test_health_check_answers_ok():
    assert Client().get("/healthz").content == b"ok"
