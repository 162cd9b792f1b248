"""Calls each route after the owner's account is deleted and before the business is purged."""

import pytest

from tests.access.table import RULES, build_request, format_rule_id
from tests.support.clients import get_error
from tests.support.deletion import delete_owner_account

CUSTOMER_RULES = [rule for rule in RULES if "{" in rule.route and rule.statuses.anonymous < 300]
STAFF_RULES = [
    rule
    for rule in RULES
    if rule.statuses.anonymous == 401
    and not rule.route.startswith(("/auth/", "/invites/accept", "/public/"))
]


@pytest.mark.parametrize("rule", CUSTOMER_RULES, ids=format_rule_id)
def test_customer_route_answers_404(rule, shop, anonymous_client):
    request = build_request(rule, shop)

    delete_owner_account(shop.owner)

    assert get_error(anonymous_client.request(*request)) == (404, "not_found")


@pytest.mark.parametrize("rule", STAFF_RULES, ids=format_rule_id)
def test_staff_route_refuses_a_former_attendant(rule, shop, attendant_client):
    request = build_request(rule, shop)

    delete_owner_account(shop.owner)

    assert get_error(attendant_client.request(*request)) == (403, "no_business")
