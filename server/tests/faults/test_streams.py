import http.client
import json
import signal
import socket
from contextlib import ExitStack, closing

from tests.faults.processes import TIMEOUT_SECONDS
from tests.support.factories import create_ticket
from tests.support.live_server import iterate_snapshots

CHANGE_COUNT = 40


def open_unread_stream(server, headers):
    """Return a staff stream whose socket buffers hold about one snapshot of 100 tickets."""
    connection = http.client.HTTPConnection("127.0.0.1", server.port)
    connection.sock = socket.socket()
    connection.sock.settimeout(TIMEOUT_SECONDS)
    connection.sock.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 4096)
    # The sender's kernel sizes its buffer by the segment size.
    connection.sock.setsockopt(socket.IPPROTO_TCP, socket.TCP_MAXSEG, 536)
    connection.sock.connect(("127.0.0.1", server.port))
    headers = headers | {"X-Forwarded-Proto": "https"}
    connection.request("GET", "/api/v1/business/events", headers=headers)
    return closing(connection)


def test_subscriber_that_stops_reading_gets_no_backlog(deployment, shop):
    for _ in range(100):
        create_ticket(shop.queue)
    client = deployment.server_clients[0]

    with open_unread_stream(deployment.servers[0], shop.headers) as connection:
        unread_response = connection.getresponse()
        with client.stream("GET", "/business/events", headers=shop.headers) as response:
            snapshots = iterate_snapshots(response)
            for _ in range(CHANGE_COUNT):
                ticket_id = str(create_ticket(shop.queue).id)
                next(snapshot for snapshot in snapshots if ticket_id in json.dumps(snapshot))
        snapshot_lines = (line for line in unread_response if b'"version"' in line)
        backlog_length = next(
            index for index, line in enumerate(snapshot_lines) if ticket_id.encode() in line
        )

    assert backlog_length <= CHANGE_COUNT / 4


def test_stream_request_with_a_body_is_refused_before_the_body_arrives(deployment, shop):
    connection = http.client.HTTPConnection(
        "127.0.0.1", deployment.servers[0].port, timeout=TIMEOUT_SECONDS
    )
    headers = {"X-Forwarded-Proto": "https", "Content-Length": str(10**10)}

    with closing(connection):
        connection.request("GET", f"/api/v1/queues/{shop.queue.id}/events", headers=headers)

        assert connection.getresponse().status == 413


def test_sigterm_ends_open_streams_and_logs_nothing(deployment, shop):
    server, client = deployment.servers[0], deployment.server_clients[0]
    earlier_log = server.read_log()
    with ExitStack() as stack:
        path = f"/queues/{shop.queue.id}/events"
        streams = [
            iterate_snapshots(stack.enter_context(client.stream("GET", path))) for _ in range(20)
        ]
        versions = {next(snapshots)["version"] for snapshots in streams}

        server.process.terminate()

        # A stream that is cut, and not ended, raises here.
        assert {snapshot["version"] for snapshots in streams for snapshot in snapshots} <= versions
    # Uvicorn raises the signal again after a graceful shutdown.
    assert server.process.wait(TIMEOUT_SECONDS) == -signal.SIGTERM
    assert server.read_log() == earlier_log
