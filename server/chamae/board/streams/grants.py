"""The result of a stream's authorization, which the view hands to the relay in a header."""

from dataclasses import dataclass
from uuid import UUID

from chamae.board.snapshots import Audience, AudienceKind

GRANT_HEADER_NAME = "x-stream-grant"


@dataclass(frozen=True)
class StreamGrant:
    """What a subscriber was authorized to receive. All customers of a queue share one grant."""

    business_id: UUID
    audience: Audience
    token_digest: str | None = None


def format_grant(grant: StreamGrant) -> str:
    audience = grant.audience
    parts = (grant.business_id, audience.kind.value, audience.queue_id, grant.token_digest)
    return ",".join(str(part or "") for part in parts)


def parse_grant(header_value: str) -> StreamGrant:
    business_id, kind, queue_id, token_digest = header_value.split(",")
    audience = Audience(AudienceKind(kind), UUID(queue_id) if queue_id else None)
    return StreamGrant(UUID(business_id), audience, token_digest or None)
