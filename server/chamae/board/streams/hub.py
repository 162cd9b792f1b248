"""Fans snapshots out to this process's subscribers. Everything here runs on the event loop."""

import asyncio
import logging
from collections.abc import AsyncGenerator
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from uuid import UUID

from chamae.board.streams.frames import HEARTBEAT_FRAME, build_frames
from chamae.board.streams.grants import StreamGrant
from chamae.core.changes import listen_for_changes

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 15
# Time alone changes a snapshot: estimates age, a booking falls due, a subscription ends.
REFRESH_INTERVAL_SECONDS = 30
RETRY_DELAY_SECONDS = 1

frame_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="snapshot")


class Subscriber:
    """Holds at most one unsent frame, so a slow reader costs bounded memory."""

    def __init__(self, grant: StreamGrant) -> None:
        self.grant = grant
        self._frame: bytes | None = None
        self._is_ready = asyncio.Event()

    def offer_frame(self, frame: bytes | None) -> None:
        """Replace the unsent frame. None ends the stream."""
        self._frame = frame
        self._is_ready.set()

    async def take_frame(self) -> bytes | None:
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                await self._is_ready.wait()
        except TimeoutError:
            return HEARTBEAT_FRAME
        self._is_ready.clear()
        return self._frame


class BusinessChannel:
    """One business's subscribers. A single task serves them, so frames never go out of order."""

    def __init__(self, business_id: UUID) -> None:
        self.business_id = business_id
        self.subscribers: set[Subscriber] = set()
        self._outdated_subscribers: set[Subscriber] = set()
        self._has_work = asyncio.Event()
        self.task = asyncio.create_task(self._serve_subscribers())

    def add_subscriber(self, subscriber: Subscriber) -> None:
        self.subscribers.add(subscriber)
        self._outdated_subscribers.add(subscriber)
        self._has_work.set()

    def refresh_subscribers(self) -> None:
        self._outdated_subscribers = set(self.subscribers)
        self._has_work.set()

    async def _serve_subscribers(self) -> None:
        loop = asyncio.get_running_loop()
        while True:
            refresh_time = loop.time() + REFRESH_INTERVAL_SECONDS
            while loop.time() < refresh_time:
                with suppress(TimeoutError):
                    async with asyncio.timeout_at(refresh_time):
                        await self._has_work.wait()
                await self._send_frames()
            self.refresh_subscribers()

    async def _send_frames(self) -> None:
        self._has_work.clear()
        recipients, self._outdated_subscribers = self._outdated_subscribers, set()
        if not recipients:
            return
        grants = {subscriber.grant for subscriber in recipients}
        try:
            frames = await asyncio.get_running_loop().run_in_executor(
                frame_executor, build_frames, self.business_id, grants
            )
        except Exception:
            logger.exception("Snapshot of business %s failed; retrying", self.business_id)
            await asyncio.sleep(RETRY_DELAY_SECONDS)
            self.refresh_subscribers()
            return
        for subscriber in recipients:
            subscriber.offer_frame(frames.get(subscriber.grant))


class StreamHub:
    def __init__(self) -> None:
        self._channels: dict[UUID, BusinessChannel] = {}
        self._is_closed = False

    async def stream_frames(self, grant: StreamGrant) -> AsyncGenerator[bytes, None]:
        """Yield the current snapshot, then later ones and heartbeats, until the grant ends."""
        if self._is_closed:
            return
        business_id = grant.business_id
        if business_id not in self._channels:
            self._channels[business_id] = BusinessChannel(business_id)
        channel = self._channels[business_id]
        subscriber = Subscriber(grant)
        channel.add_subscriber(subscriber)
        try:
            while frame := await subscriber.take_frame():
                yield frame
        finally:
            channel.subscribers.discard(subscriber)
            if not channel.subscribers:
                channel.task.cancel()
                del self._channels[business_id]

    async def relay_changes(self) -> None:
        await listen_for_changes(on_change=self._refresh_business, on_connect=self._refresh_all)

    def close_streams(self) -> None:
        self._is_closed = True
        for channel in self._channels.values():
            channel.task.cancel()
            for subscriber in channel.subscribers:
                subscriber.offer_frame(None)

    def _refresh_business(self, business_id: UUID) -> None:
        if channel := self._channels.get(business_id):
            channel.refresh_subscribers()

    def _refresh_all(self) -> None:
        for channel in self._channels.values():
            channel.refresh_subscribers()


stream_hub = StreamHub()
