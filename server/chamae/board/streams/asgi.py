"""Serves event streams with no thread, database connection or Django object held per stream."""

import asyncio
import signal
from collections.abc import Callable
from contextlib import aclosing
from types import FrameType
from typing import Any

from chamae.board.streams.grants import GRANT_HEADER_NAME, StreamGrant, parse_grant
from chamae.board.streams.hub import stream_hub


async def relay_stream(application: Any, scope: Any, receive: Any, send: Any) -> None:
    """Run `application`. If its response has a grant, send that grant's frames as the body."""
    grant = None

    async def send_until_grant(message: dict[str, Any]) -> None:
        nonlocal grant
        if grant:
            return
        for name, value in message.get("headers", ()):
            if name.decode() == GRANT_HEADER_NAME:
                grant = parse_grant(value.decode())
                message["headers"].remove((name, value))
                break
        await send(message)

    await application(scope, receive, send_until_grant)
    if grant:
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(_send_frames(grant, send))
            # The server also reports a disconnect once the response is complete.
            while (await receive())["type"] != "http.disconnect":
                pass
            sender.cancel()


async def _send_frames(grant: StreamGrant, send: Any) -> None:
    async with aclosing(stream_hub.stream_frames(grant)) as frames:
        async for frame in frames:
            await send({"type": "http.response.body", "body": frame, "more_body": True})
    await send({"type": "http.response.body"})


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
