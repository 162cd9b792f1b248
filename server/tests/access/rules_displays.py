from chamae.displays.pairing import start_pairing
from tests.access.rule import Rule, allow_anyone, allow_owner, allow_staff
from tests.support.displays import pair_display


def arrange_kind(shop):
    return {"body": {"kind": "tv"}}


def arrange_pairing(shop):
    started_pairing = start_pairing(kind="tv")
    return {"body": {"userCode": started_pairing.user_code, "token": started_pairing.token}}


def arrange_display(shop):
    display, _ = pair_display(shop.business)
    return {"display_id": display.id}


RULES = [
    Rule("POST", "/display-pairings", allow_anyone(201), arrange_kind),
    Rule("POST", "/display-pairings/status", allow_anyone(200), arrange_pairing),
    Rule("GET", "/displays", allow_owner(200, other_owner=200)),
    Rule("POST", "/displays", allow_owner(201, other_owner=201), arrange_pairing),
    Rule("DELETE", "/displays/{display_id}", allow_owner(204), arrange_display),
    Rule("PUT", "/displays/this-device", allow_staff(200, other_owner=200), arrange_kind),
    Rule("DELETE", "/displays/this-device", allow_staff(204, other_owner=204)),
    # Only a station's token opens it.
    Rule("POST", "/public/station/tickets", allow_anyone(401)),
]
