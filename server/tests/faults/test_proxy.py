"""deploy/nginx.conf in front of the production settings."""

import re
import socket
import time
from contextlib import ExitStack

import pytest
from django.conf import settings
from django.contrib.admindocs.views import extract_views_from_urlpatterns

from config.urls import urlpatterns
from tests.faults.processes import TIMEOUT_SECONDS, wait_until
from tests.support.clients import get_error
from tests.support.images import encode_image
from tests.support.live_server import iterate_snapshots

RESET_LIMIT_PER_HOUR = 30
TOKEN = "credential-that-no-log-may-hold"
TOKEN_PATHS = [
    "/" + re.sub("<.*?>", TOKEN, route)
    for _, route, *_ in extract_views_from_urlpatterns(urlpatterns)
    if "token>" in route
]


def open_tls_socket(deployment):
    plain_socket = socket.create_connection(("127.0.0.1", deployment.nginx.port), TIMEOUT_SECONDS)
    return deployment.tls_context.wrap_socket(plain_socket, server_hostname="127.0.0.1")


def request_reset(client, forwarded_for):
    headers = {"X-Forwarded-For": forwarded_for}
    body = {"email": "nobody@example.com"}
    return client.post("/auth/password-reset", json=body, headers=headers).status_code


@pytest.fixture
def throttle_window():
    """Start early enough in the hour that the limit does not reset during the test."""
    wait_until(lambda: time.time() % 3600 < 3600 - 60, "the next hour starts")


def test_stream_is_not_buffered(deployment, shop):
    with deployment.proxy_client.stream("GET", f"/queues/{shop.queue.id}/events") as response:
        snapshots = iterate_snapshots(response)
        next(snapshots)

        shop.join_queue(shop.queue)

        ticket_lists = (snapshot["tickets"] for snapshot in snapshots if snapshot["tickets"])
        assert next(ticket_lists)[0]["code"] == "A001"


def test_stalled_uploads_hold_no_request_thread(deployment, shop):
    path = f"/public/queues/{shop.queue.public_slug}/tickets"
    body = b'{"name": "Ana"}'
    head = (
        f"POST /api/v1{path} HTTP/1.1\r\nHost: 127.0.0.1\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n\r\n"
    )
    with ExitStack() as stack:
        for _ in range(4 * settings.REQUEST_THREAD_COUNT):
            upload = stack.enter_context(open_tls_socket(deployment))
            upload.sendall(head.encode() + body[:1])

        response = deployment.proxy_client.post(path, json={"name": "Bia"})
        # It would have been disconnected, had the request above waited for its timeout.
        upload.sendall(body[1:])

        assert (response.json()["code"], upload.recv(12)) == ("A001", b"HTTP/1.1 201")


def test_chunked_body_arrives_whole(deployment, shop):
    response = deployment.proxy_client.patch(
        "/business",
        content=iter([b'{"name":', b'"Nova"}']),
        headers=shop.headers | {"Content-Type": "application/json"},
    )

    assert response.json()["name"] == "Nova"


@pytest.mark.parametrize(
    ("path", "byte_count"), [("/business", 70_000), ("/business/logo", 9_000_000)]
)
def test_oversized_body_is_refused_in_the_error_shape(deployment, path, byte_count):
    response = deployment.proxy_client.put(path, content=b" " * byte_count)

    assert get_error(response) == (413, "request_too_large")


def test_query_with_raw_bytes_is_no_server_error(deployment):
    with open_tls_socket(deployment) as client:
        client.sendall(b"GET /api/v1/stats?date=\xff HTTP/1.1\r\nHost: 127.0.0.1\r\n\r\n")

        assert client.recv(10) == b"HTTP/1.1 4"


@pytest.mark.parametrize("path", ["/t/token", "/ticket.html", "/service-worker.js"])
def test_page_and_static_file_have_a_strict_policy_and_send_no_referrer(deployment, path):
    response = deployment.proxy_client.get(deployment.proxy_client.base_url.join(path))

    assert (response.status_code, response.headers["Referrer-Policy"]) == (200, "no-referrer")
    assert set(response.headers["Content-Security-Policy"].split("; ")) == {
        "default-src 'self'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
        "object-src 'none'",
    }


def test_uploaded_logo_is_served(deployment, shop):
    client = deployment.proxy_client
    body = {"imageBase64": encode_image((500, 500), compress_level=0)}
    logo_url = client.put("/business/logo", json=body, headers=shop.headers).json()["logoUrl"]

    response = client.get(client.base_url.join(logo_url[logo_url.index("/media/") :]))

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/png")


@pytest.mark.usefixtures("throttle_window")
def test_rate_limit_holds_across_processes_and_per_address(deployment):
    statuses = [
        request_reset(deployment.server_clients[index % 2], "192.0.2.1")
        for index in range(RESET_LIMIT_PER_HOUR + 2)
    ]

    assert statuses == [204] * RESET_LIMIT_PER_HOUR + [429, 429]
    assert request_reset(deployment.server_clients[0], "192.0.2.2") == 204


@pytest.mark.usefixtures("throttle_window")
def test_forged_forwarding_header_does_not_lift_the_rate_limit(deployment):
    statuses = [
        request_reset(deployment.proxy_client, f"192.0.2.{index}")
        for index in range(RESET_LIMIT_PER_HOUR + 2)
    ]

    assert statuses == [204] * RESET_LIMIT_PER_HOUR + [429, 429]


def test_no_log_holds_a_token_even_with_both_servers_down(deployment):
    client = deployment.proxy_client
    urls = [client.base_url.join(path) for path in TOKEN_PATHS]
    for url in urls:
        client.get(url, headers={"Referer": str(url)})
        client.post(url, content=b" " * 70_000)
    for server in deployment.servers:
        server.kill()

    errors = {get_error(client.get(url)) for url in urls}

    assert errors == {(503, "service_unavailable")}
    assert "GET /t/- 503" in deployment.read_logs()
    assert TOKEN not in deployment.read_logs()
