"""Runs the files in deploy/ on loopback: nginx, two servers, a worker, a scheduler and Redis."""

import re
import shlex
import shutil
import ssl
import subprocess
import sys

import httpx
from django.conf import settings

from tests.faults.processes import TIMEOUT_SECONDS, ManagedProcess, find_free_ports, wait_until
from tests.support.live_server import get_test_database_url
from tests.support.production import build_production_environment

DEPLOY_DIRECTORY = settings.SERVER_DIRECTORY.parent / "deploy"
APPLICATION_NAME = "chamae-faults"
NGINX_TEMPORARY_PATHS = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"]


def read_unit_command(unit_name, replacements):
    unit = (DEPLOY_DIRECTORY / unit_name).read_text()
    command = replace_all(re.search("^ExecStart=(.*)$", unit, re.MULTILINE)[1], replacements)
    return [sys.executable, *shlex.split(command)[1:]]


def replace_all(text, replacements):
    for old, new in replacements.items():
        assert old in text, f"{old!r} is no longer in the deployed file."
        text = text.replace(old, str(new))
    return text


class Deployment:
    def __init__(self, directory):
        self.directory = directory
        redis_port, http_port, https_port, *server_ports = find_free_ports(5)
        self.environment = build_production_environment(
            DJANGO_SETTINGS_MODULE="tests.faults.settings",
            DATABASE_URL=get_test_database_url(),
            PGAPPNAME=APPLICATION_NAME,
            CACHE_URL=f"redis://127.0.0.1:{redis_port}/0",
            CELERY_BROKER_URL=f"redis://127.0.0.1:{redis_port}/1",
            MEDIA_ROOT=directory / "media",
            VAPID_PRIVATE_KEY=settings.VAPID_PRIVATE_KEY,
        )
        self.processes = []
        self.redis = self._add_process(
            "redis",
            ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""],
            redis_port,
        )
        self.servers = [
            self._add_process(
                f"server-{index}", read_unit_command("chamae-web@.service", {"%i": port}), port
            )
            for index, port in enumerate(server_ports)
        ]
        self.worker = self._add_process(
            "worker",
            read_unit_command("chamae-worker.service", {"--concurrency 4": "--concurrency 2"}),
        )
        self._add_process(
            "beat", read_unit_command("chamae-beat.service", {"/var/lib/chamae": directory})
        )
        self.tls_context = self._create_certificate()
        self.nginx = self._add_process(
            "nginx", self._configure_nginx(http_port, https_port), https_port
        )
        self.proxy_client = self._create_client(f"https://127.0.0.1:{https_port}")
        # These bypass nginx, so that a test chooses the process.
        self.server_clients = [
            self._create_client(f"http://127.0.0.1:{port}", {"X-Forwarded-Proto": "https"})
            for port in server_ports
        ]

    def start_stopped_processes(self):
        for process in self.processes:
            process.start()
        for process in self.processes:
            if process.port:
                process.wait_until_listening()
        wait_until(lambda: self.get_health_statuses() == [200, 200], "both servers are healthy")

    def get_health_statuses(self):
        return [
            client.get(client.base_url.join("/healthz")).status_code
            for client in self.server_clients
        ]

    def read_logs(self):
        return "\n".join(path.read_text() for path in sorted(self.directory.glob("*.log")))

    def close(self):
        for process in self.processes:
            process.kill()
        for client in [self.proxy_client, *self.server_clients]:
            client.close()

    def _add_process(self, name, command, port=None):
        log_path = self.directory / f"{name}.log"
        process = ManagedProcess(command, log_path, port=port, environment=self.environment)
        self.processes.append(process)
        return process

    def _create_client(self, origin, headers=None):
        return httpx.Client(
            base_url=f"{origin}/api/v1",
            headers=headers,
            verify=self.tls_context,
            timeout=TIMEOUT_SECONDS,
            # A kept connection to a killed process would fail the next test's first request.
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
            trust_env=False,
        )

    def _create_certificate(self):
        command = (
            "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=127.0.0.1"
            " -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem"
        )
        subprocess.run(command.split(), cwd=self.directory, check=True, capture_output=True)
        return ssl.create_default_context(cafile=self.directory / "fullchain.pem")

    def _configure_nginx(self, http_port, https_port):
        site = replace_all(
            (DEPLOY_DIRECTORY / "nginx.conf").read_text(),
            {
                ":8001 ": f":{self.servers[0].port} ",
                ":8002 ": f":{self.servers[1].port} ",
                "listen 80;": f"listen 127.0.0.1:{http_port};",
                "listen 443 ": f"listen 127.0.0.1:{https_port} ",
                "/etc/chamae": self.directory,
                "/var/log/nginx": self.directory,
            },
        )
        temporary_paths = "".join(f"{name}_temp_path {name};" for name in NGINX_TEMPORARY_PATHS)
        # With no master process, nginx keeps this user, who can write to the directory.
        main = "daemon off; master_process off; pid nginx.pid; error_log stderr; events {}"
        configuration_path = self.directory / "nginx.conf"
        configuration_path.write_text(f"{main}\nhttp {{\n{temporary_paths}\n{site}}}\n")
        executable = shutil.which("nginx") or "/usr/sbin/nginx"
        return [executable, "-p", self.directory, "-e", "stderr", "-c", configuration_path]
