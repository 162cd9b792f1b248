import os
import signal
import socket
import subprocess
import time
from contextlib import suppress

from django.conf import settings

# Only a failing run waits this long.
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Timed out waiting until {description}."
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_ports(port_count):
    listeners = [socket.create_server(("127.0.0.1", 0)) for _ in range(port_count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports


class ManagedProcess:
    """A restartable command in a process group of its own, which appends to `log_path`."""

    def __init__(self, command, log_path, *, port=None, environment=None):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.port = port
        self.environment = environment
        self.process = None

    @property
    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def start(self):
        if self.is_running:
            return
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=settings.SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def wait_until_listening(self):
        def is_listening():
            assert self.is_running, self.read_log()
            with socket.socket() as probe:
                return probe.connect_ex(("127.0.0.1", self.port)) == 0

        wait_until(is_listening, f"{self.log_path.stem} listens")

    def send_signal(self, signal_number):
        os.killpg(self.process.pid, signal_number)

    def kill(self):
        if self.is_running:
            with suppress(ProcessLookupError):
                self.send_signal(signal.SIGKILL)
            self.process.wait()

    def read_log(self):
        return self.log_path.read_text() if self.log_path.exists() else ""
