"""Serves event streams with no thread and no database connection held per stream."""

import asyncio
import signal
from collections.abc import Callable
from io import BytesIO
from types import FrameType
from typing import Any

from asgiref.sync import sync_to_async
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.db import connections
from django.http import HttpRequest, HttpResponseBase

from chamae.board.streams.hub import stream_hub


class StreamHandler(ASGIHandler):
    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # The parent's __call__ gives each request a thread of its own until the response ends.
        # Without it, the short synchronous part of all stream requests shares one thread.
        await self.handle(scope, receive, send)

    async def read_body(self, receive: Any) -> BytesIO:
        # The parent spools a body of any size to disk. The view refuses one by its headers.
        return BytesIO()

    async def listen_for_disconnect(self, receive: Any) -> None:
        while (await receive())["type"] != "http.disconnect":
            pass
        raise RequestAborted

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        try:
            return await super().get_response_async(request)
        finally:
            await sync_to_async(connections.close_all)()


async def handle_lifespan(receive: Any, send: Any) -> None:
    await receive()  # lifespan.startup
    relay_task = asyncio.create_task(stream_hub.relay_changes())
    # The server waits for open responses before lifespan.shutdown, so streams must end earlier.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        _prepend_signal_handler(signal_number, stream_hub.close_streams)
    await send({"type": "lifespan.startup.complete"})

    await receive()  # lifespan.shutdown
    relay_task.cancel()
    await send({"type": "lifespan.shutdown.complete"})


def _prepend_signal_handler(signal_number: signal.Signals, callback: Callable[[], None]) -> None:
    loop = asyncio.get_running_loop()
    server_handler = signal.getsignal(signal_number)

    def handle_signal(received_number: int, frame: FrameType | None) -> None:
        loop.call_soon_threadsafe(callback)
        if callable(server_handler):
            server_handler(received_number, frame)

    signal.signal(signal_number, handle_signal)
