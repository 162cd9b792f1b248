import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from urllib.parse import urlsplit

import httpx
from django.conf import settings
from django.db import connection

TIMEOUT_SECONDS = 60


@dataclass
class LiveServer:
    process: subprocess.Popen
    client: httpx.Client

    @contextmanager
    def open_stream(self, path, headers=None):
        """Yield an iterator of snapshots, which ends when the server ends the stream."""
        with self.client.stream("GET", path, headers=headers) as response:
            response.raise_for_status()
            yield iterate_snapshots(response)


def iterate_snapshots(response):
    lines = response.iter_lines()
    for line in lines:
        if line == "event: snapshot":
            yield json.loads(next(lines).removeprefix("data: "))


def get_test_database_url():
    configured_url = urlsplit(os.environ.get("DATABASE_URL", "postgres://"))
    database_name = connection.settings_dict["NAME"]
    return f"postgres://{configured_url.netloc}/{database_name}?{configured_url.query}"


@contextmanager
def run_live_server():
    # The socket listens before uvicorn starts, so the first request waits and needs no polling.
    with socket.create_server(("127.0.0.1", 0), backlog=1024) as listener:
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application"]
        process = subprocess.Popen(
            [*command, "--fd", str(listener.fileno()), "--log-level", "warning"],
            cwd=settings.SERVER_DIRECTORY,
            env=os.environ | {"DATABASE_URL": get_test_database_url()},
            pass_fds=[listener.fileno()],
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}/api/v1"
    limits = httpx.Limits(max_connections=None)
    try:
        with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, limits=limits) as client:
            yield LiveServer(process, client)
    finally:
        process.kill()
        process.wait()
