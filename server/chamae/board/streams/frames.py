"""The blocking half of a stream: checks credentials and encodes snapshots in a worker thread."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import QuerySet
from django.http import Http404

from chamae.accounts.models import DeviceToken
from chamae.board.snapshots import Audience, encode_snapshot
from chamae.board.state import get_board_state
from chamae.board.streams.grants import StreamGrant
from chamae.businesses.subscription import SubscriptionExpiredError
from chamae.core.compiled_queries import compile_row_query
from chamae.displays.models import Display

HEARTBEAT_FRAME = b"event: heartbeat\ndata: {}\n\n"


def build_frames(business_id: UUID, grants: Collection[StreamGrant]) -> dict[StreamGrant, bytes]:
    """Return the current frame for each grant, omitting the grants that no longer hold."""
    try:
        valid_digests = _find_valid_token_digests(business_id, grants)
        frames = {
            audience: _build_frame(business_id, audience)
            for audience in {grant.audience for grant in grants}
        }
    finally:
        connection.close()
    return {
        grant: frame
        for grant in grants
        if (frame := frames[grant.audience])
        and (grant.token_digest is None or grant.token_digest in valid_digests)
    }


def _build_frame(business_id: UUID, audience: Audience) -> bytes | None:
    try:
        snapshot = encode_snapshot(get_board_state(business_id), audience)
    except (Http404, SubscriptionExpiredError):
        return None
    return b"event: snapshot\ndata: " + snapshot + b"\n\n"


def _find_valid_token_digests(business_id: UUID, grants: Collection[StreamGrant]) -> set[str]:
    if not any(grant.token_digest for grant in grants):
        return set()
    return {token_digest for (token_digest,) in _list_token_digests(business_id)}


@compile_row_query
def _list_token_digests(business_id: UUID) -> QuerySet[DeviceToken, Any]:
    tokens = DeviceToken.objects.filter(user__member__business_id=business_id)
    displays = Display.objects.filter(business_id=business_id).order_by()
    return tokens.values_list("key").union(displays.values_list("token_digest"), all=True)
