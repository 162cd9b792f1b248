import json
import secrets
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import http_ece
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from chamae.notifications.services import save_subscription
from chamae.notifications.vapid import encode_base64url


class Browser:
    """The key pair and secret with which a browser subscribes and decrypts."""

    def __init__(self, endpoint="http://127.0.0.1:1/push", language="pt-BR"):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.auth_secret = secrets.token_bytes(16)
        public_key = self.private_key.public_key()
        point = public_key.public_bytes(Encoding.X962, PublicFormat.UncompressedPoint)
        self.subscription = {
            "endpoint": endpoint,
            "keys": {"p256dh": encode_base64url(point), "auth": encode_base64url(self.auth_secret)},
            "language": language,
        }

    def subscribe(self, notify_token, **fields):
        save_subscription(
            notify_token=notify_token, page_path=f"/t/{notify_token}", **self.subscription, **fields
        )

    def decrypt(self, message):
        return json.loads(
            http_ece.decrypt(message, private_key=self.private_key, auth_secret=self.auth_secret)
        )


class PushRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append(self)
        self.send_response(self.server.response_status)
        self.send_header("Location", f"{self.server.origin}/redirected")
        self.send_header("Content-Length", "0")
        self.end_headers()

    def log_message(self, *arguments):
        pass


@contextmanager
def run_push_service():
    """Yield a server on the loopback interface that records `requests`."""
    with ThreadingHTTPServer(("127.0.0.1", 0), PushRequestHandler) as server:
        server.origin = f"http://127.0.0.1:{server.server_port}"
        server.requests = []
        server.response_status = 201
        Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()
