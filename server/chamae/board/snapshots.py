"""Encodes a board state for each audience. An audience's serializer bounds what it can see."""

from dataclasses import dataclass, replace
from enum import Enum
from functools import lru_cache
from typing import Any
from uuid import UUID

from chamae.board.serializers.displays import StationSnapshotSerializer, TvSnapshotSerializer
from chamae.board.serializers.snapshots import PublicSnapshotSerializer, StaffSnapshotSerializer
from chamae.board.state import BoardState, get_board_lock
from chamae.board.tv_panel import TvPanel
from chamae.businesses.subscription import require_subscription
from chamae.core.renderers import CamelCaseRenderer
from chamae.core.serializers import serialize_instance


class AudienceKind(Enum):
    CUSTOMER = "customer"
    STAFF = "staff"
    TV = "tv"
    STATION = "station"


@dataclass(frozen=True)
class Audience:
    kind: AudienceKind
    # None means all queues, which a customer can't ask for.
    queue_id: UUID | None = None


def encode_snapshot(board: BoardState, audience: Audience) -> bytes:
    """Return JSON. Raises a 404 for a deleted queue and a 402 for an ended subscription."""
    with get_board_lock(board.business.id):
        return _encode_snapshot(board, audience)


@lru_cache(maxsize=32)
def _encode_snapshot(board: BoardState, audience: Audience) -> bytes:
    if audience.kind is not AudienceKind.STAFF:
        require_subscription(board.business)
    if audience.queue_id:
        board = replace(board, queues=[board.get_queue_state(audience.queue_id)])
    return CamelCaseRenderer().render(_serialize_board(board, audience.kind))


def _serialize_board(board: BoardState, kind: AudienceKind) -> Any:
    match kind:
        case AudienceKind.CUSTOMER:
            return serialize_instance(PublicSnapshotSerializer, board)
        case AudienceKind.STAFF:
            return serialize_instance(StaffSnapshotSerializer, board)
        case AudienceKind.STATION:
            return serialize_instance(StationSnapshotSerializer, board)
        case AudienceKind.TV:
            panel = TvPanel(board)
            return TvSnapshotSerializer(panel, context={"panel": panel}).data
