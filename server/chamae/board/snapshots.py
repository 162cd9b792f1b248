"""Encodes a board state for each audience. An audience's serializer bounds what it can see."""

from dataclasses import dataclass, replace
from enum import Enum
from functools import lru_cache
from typing import Any
from uuid import UUID

from djangorestframework_camel_case.render import CamelCaseJSONRenderer

from chamae.board.serializers.displays import StationSnapshotSerializer, TvSnapshotSerializer
from chamae.board.serializers.snapshots import PublicSnapshotSerializer, StaffSnapshotSerializer
from chamae.board.state import BoardState
from chamae.board.tv_panel import TvPanel
from chamae.businesses.subscription import require_subscription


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


@lru_cache(maxsize=32)
def encode_snapshot(board: BoardState, audience: Audience) -> bytes:
    """Return JSON. Raises a 404 for a deleted queue and a 402 for an ended subscription."""
    if audience.kind is not AudienceKind.STAFF:
        require_subscription(board.business)
    if audience.queue_id:
        board = replace(board, queues=[board.get_queue_state(audience.queue_id)])
    encoded_snapshot: bytes = CamelCaseJSONRenderer().render(_serialize_board(board, audience.kind))
    return encoded_snapshot


def _serialize_board(board: BoardState, kind: AudienceKind) -> Any:
    match kind:
        case AudienceKind.CUSTOMER:
            return PublicSnapshotSerializer(board).data
        case AudienceKind.STAFF:
            return StaffSnapshotSerializer(board).data
        case AudienceKind.STATION:
            return StationSnapshotSerializer(board).data
        case AudienceKind.TV:
            panel = TvPanel(board)
            return TvSnapshotSerializer(panel, context={"panel": panel}).data
