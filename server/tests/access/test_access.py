import uuid

import pytest
from drf_spectacular.generators import EndpointEnumerator

from tests.access.rule import Statuses
from tests.access.table import RULES, build_request, format_rule_id
from tests.support.clients import ApiClient, create_client, get_error
from tests.support.factories import MemberFactory

API_ENDPOINTS = {
    (method, path.removeprefix("/api/v1")): view
    for path, _, method, view in EndpointEnumerator().get_api_endpoints()
}
IDEMPOTENT_RULES = [
    rule
    for rule in RULES
    if rule.statuses.owner < 300
    and (view := API_ENDPOINTS.get((rule.method, rule.route)))
    and getattr(getattr(view.cls, rule.method.lower()), "is_idempotent", False)
]
PUBLIC_RULES = [
    rule
    for rule in RULES
    if rule.route.startswith("/public/") and "{" in rule.route and rule.statuses.anonymous < 300
]


def create_caller_client(caller, shop):
    if caller == "anonymous":
        return ApiClient()
    member = MemberFactory() if caller == "other_owner" else getattr(shop, caller)
    return create_client(member.user)


def test_every_route_has_exactly_one_rule():
    assert sorted((rule.method, rule.route) for rule in RULES) == sorted(API_ENDPOINTS)


@pytest.mark.parametrize("caller", Statuses._fields)
@pytest.mark.parametrize("rule", RULES, ids=format_rule_id)
def test_route_answers_with_the_status_of_its_rule(rule, caller, shop):
    client = create_caller_client(caller, shop)

    response = client.request(*build_request(rule, shop))

    assert response.status_code == getattr(rule.statuses, caller)


@pytest.mark.parametrize("rule", IDEMPOTENT_RULES, ids=format_rule_id)
def test_repeated_write_replays_the_first_response(rule, shop, owner_client):
    request = build_request(rule, shop)
    idempotency_key = uuid.uuid4()
    first_response = owner_client.request(*request, idempotency_key=idempotency_key)

    replay = owner_client.request(*request, idempotency_key=idempotency_key)

    assert (replay.status_code, replay.content) == (rule.statuses.owner, first_response.content)


@pytest.mark.parametrize("rule", PUBLIC_RULES, ids=format_rule_id)
def test_public_route_answers_402_when_the_subscription_has_ended(rule, shop, anonymous_client):
    request = build_request(rule, shop)
    shop.business.save_changes(trial_ends_at=shop.business.created_at)

    assert get_error(anonymous_client.request(*request)) == (402, "subscription_expired")
