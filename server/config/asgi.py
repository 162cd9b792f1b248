"""Runs Django in bounded thread pools, and event streams on the event loop."""

import gc
import os
import re
from typing import Any
from wsgiref.headers import Headers

from a2wsgi import WSGIMiddleware
from csp.utils import build_policy
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from whitenoise import WhiteNoise

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_wsgi_application = get_wsgi_application()

from chamae.board.streams.asgi import handle_lifespan, relay_stream  # noqa: E402

STREAM_PATH_PATTERN = re.compile(r"/api/v1/(business|queues/[^/]+)/events")


def add_security_headers(headers: Headers, file_path: str, url: str) -> None:
    """WhiteNoise answers before Django's middleware, and the build holds the pages' HTML too."""
    headers["Content-Security-Policy"] = build_policy()
    headers["Referrer-Policy"] = settings.SECURE_REFERRER_POLICY
    headers["X-Content-Type-Options"] = "nosniff"


static_application: Any = WhiteNoise(
    django_wsgi_application,
    root=settings.WEB_BUILD_DIRECTORY,
    add_headers_function=add_security_headers,
    autorefresh=settings.DEBUG,
    immutable_file_test=r"^/assets/",
    mimetypes={".wav": "audio/wav", ".webmanifest": "application/manifest+json"},
)
request_application = WSGIMiddleware(static_application, workers=settings.REQUEST_THREAD_COUNT)
# A thread of its own, so that staff don't queue behind every stream that reconnects at once.
stream_application = WSGIMiddleware(static_application, workers=1)

# Open streams hold many long-lived objects, and a full collection stops every thread while it
# visits them. The default threshold is 700.
gc.freeze()
gc.set_threshold(10_000)


async def application(scope: Any, receive: Any, send: Any) -> None:
    if scope["type"] == "lifespan":
        await handle_lifespan(receive, send)
    elif scope.get("method") == "GET" and STREAM_PATH_PATTERN.fullmatch(scope["path"]):
        await relay_stream(stream_application, scope, receive, send)
    else:
        await request_application(scope, receive, send)
