"""Encodes a board state for each audience. An audience's serializer bounds what it can see."""

from dataclasses import dataclass, replace
from enum import Enum
from functools import lru_cache
from uuid import UUID

from djangorestframework_camel_case.render import CamelCaseJSONRenderer

from chamae.board.serializers.snapshots import PublicSnapshotSerializer, StaffSnapshotSerializer
from chamae.board.state import BoardState
from chamae.businesses.subscription import require_subscription


class AudienceKind(Enum):
    CUSTOMER = "customer"
    STAFF = "staff"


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
    serializer_class = {
        AudienceKind.CUSTOMER: PublicSnapshotSerializer,
        AudienceKind.STAFF: StaffSnapshotSerializer,
    }[audience.kind]
    encoded_snapshot: bytes = CamelCaseJSONRenderer().render(serializer_class(board).data)
    return encoded_snapshot
