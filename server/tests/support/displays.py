import json

from chamae.board.snapshots import Audience, AudienceKind, encode_snapshot
from chamae.board.state import get_board_state
from chamae.displays.pairing import approve_pairing, start_pairing
from tests.support.clients import ApiClient


def pair_display(business, kind="tv"):
    """Return the paired display and a client that sends its token."""
    started_pairing = start_pairing(kind=kind)
    display = approve_pairing(business=business, user_code=started_pairing.user_code)
    return display, ApiClient(started_pairing.token)


def get_display_snapshot(business, kind="tv", queue_id=None):
    audience = Audience(AudienceKind(kind), queue_id)
    return json.loads(encode_snapshot(get_board_state(business.id), audience))
