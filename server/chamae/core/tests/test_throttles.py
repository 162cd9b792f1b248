from functools import partial
from unittest.mock import Mock

import pytest
from django.core.cache import caches
from redis import RedisError

from chamae.core.throttles import PublicReadThrottle, get_shared_cache, process_cache
from tests.support.concurrency import run_in_parallel

pytestmark = pytest.mark.usefixtures("clock")

RESET_LIMIT = 30


def request_reset(client, **extra):
    return client.post("/auth/password-reset", {"email": "a@example.com"}, **extra).status_code


def exhaust_limit(client, **extra):
    assert {request_reset(client, **extra) for _ in range(RESET_LIMIT)} == {204}


def test_forwarding_header_does_not_lift_the_limit_with_no_proxy(anonymous_client):
    exhaust_limit(anonymous_client)

    assert request_reset(anonymous_client, HTTP_X_FORWARDED_FOR="192.0.2.1") == 429


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_limit_covers_one_ipv6_network(
    anonymous_client, first_address, second_address, expected_status
):
    exhaust_limit(anonymous_client, REMOTE_ADDR=first_address)

    assert request_reset(anonymous_client, REMOTE_ADDR=second_address) == expected_status


@pytest.mark.parametrize("error_class", [RedisError, ValueError])
def test_limit_holds_in_one_process_while_the_cache_fails(
    anonymous_client, monkeypatch, error_class
):
    def fail_increment(key):
        raise error_class

    monkeypatch.setattr(get_shared_cache(), "incr", fail_increment)
    process_cache.clear()
    exhaust_limit(anonymous_client)

    assert request_reset(anonymous_client) == 429


def test_requests_in_new_threads_open_no_cache_connection(monkeypatch, rf):
    count_request = partial(PublicReadThrottle().allow_request, rf.get("/"), None)
    count_request()
    create_connection = Mock(wraps=caches.create_connection)
    monkeypatch.setattr(caches, "create_connection", create_connection)

    assert run_in_parallel([count_request] * 2) == [True, True]
    assert create_connection.call_count == 0
