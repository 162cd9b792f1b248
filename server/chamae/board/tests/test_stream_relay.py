import asyncio
import uuid

import pytest

from chamae.board.snapshots import Audience, AudienceKind
from chamae.board.streams import asgi
from chamae.board.streams.grants import GRANT_HEADER_NAME, StreamGrant, format_grant, parse_grant

CUSTOMER_GRANT = StreamGrant(uuid.uuid4(), Audience(AudienceKind.CUSTOMER, uuid.uuid4()))
STAFF_GRANT = StreamGrant(uuid.uuid4(), Audience(AudienceKind.STAFF), token_digest="ab12")


@pytest.mark.parametrize("grant", [CUSTOMER_GRANT, STAFF_GRANT], ids=["customer", "staff"])
def test_formatted_grant_parses_to_an_equal_one(grant):
    assert parse_grant(format_grant(grant)) == grant


def test_disconnect_ends_the_subscription(monkeypatch):
    ended_grants = []
    has_frame = asyncio.Event()

    async def stream_frames(grant):
        try:
            yield b"frame"
            await asyncio.Future()
        finally:
            ended_grants.append(grant)

    async def authorize(scope, receive, send):
        headers = [(GRANT_HEADER_NAME.encode(), format_grant(STAFF_GRANT).encode())]
        await send({"type": "http.response.start", "status": 200, "headers": headers})

    async def receive_disconnect():
        await has_frame.wait()
        return {"type": "http.disconnect"}

    async def send(message):
        if message.get("body"):
            has_frame.set()

    async def list_ended_grants():
        await asgi.relay_stream(authorize, {}, receive_disconnect, send)
        return list(ended_grants)

    monkeypatch.setattr(asgi.stream_hub, "stream_frames", stream_frames)

    assert asyncio.run(list_ended_grants()) == [STAFF_GRANT]
