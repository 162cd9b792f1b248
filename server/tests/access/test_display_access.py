import pytest

from tests.access.table import RULES, build_request, format_rule_id
from tests.support.displays import pair_display

DISPLAY_ROUTES = {"/business/events", "/public/station/tickets"}
STAFF_RULES = [
    rule for rule in RULES if rule.statuses.anonymous == 401 and rule.route not in DISPLAY_ROUTES
]


@pytest.mark.parametrize("kind", ["tv", "station"])
@pytest.mark.parametrize("rule", STAFF_RULES, ids=format_rule_id)
def test_display_token_works_on_no_staff_route(rule, kind, shop):
    _, display_client = pair_display(shop.business, kind)

    assert display_client.request(*build_request(rule, shop)).status_code == 401
