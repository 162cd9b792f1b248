import re
from collections import Counter
from datetime import timedelta

import pytest
from django.core.cache import cache

from chamae.displays import pairing
from chamae.displays.models import Display, PairingRequest
from chamae.displays.tasks import delete_expired_pairing_requests
from tests.support.clients import ApiClient, create_client, get_error, get_field_errors
from tests.support.concurrency import run_in_parallel
from tests.support.displays import pair_display
from tests.support.factories import PASSWORD, MemberFactory

WRONG_CODE = {"userCode": "AAAA-AAAA"}


def start_pairing(kind="tv"):
    return ApiClient().post("/display-pairings", {"kind": kind}).json()


def get_status(started_pairing):
    return ApiClient().post("/display-pairings/status", started_pairing).json()["status"]


def get_stream_status(token):
    return ApiClient(token).get("/business/events").status_code


def test_unapproved_token_is_pending_and_opens_nothing(business):
    started_pairing = start_pairing()

    assert re.fullmatch("[A-Z]{4}-[A-Z]{4}", started_pairing["userCode"])
    assert get_status(started_pairing) == "pending"
    assert get_stream_status(started_pairing["token"]) == 401


def test_typing_the_code_pairs_the_display(owner_client):
    started_pairing = start_pairing("station")

    owner_client.post("/displays", {"userCode": started_pairing["userCode"], "name": "Entrada"})

    [display] = owner_client.get("/displays").json()
    assert (display["kind"], display["name"], display["isApp"]) == ("station", "Entrada", False)
    assert get_status(started_pairing) == "paired"
    assert get_stream_status(started_pairing["token"]) == 200


@pytest.mark.parametrize("separator", ["", " ", " - "])
def test_code_is_accepted_in_lower_case_with_any_separator(owner_client, separator):
    typed_code = start_pairing()["userCode"].lower().replace("-", separator)

    assert owner_client.post("/displays", {"userCode": typed_code}).status_code == 201


def test_code_is_single_use(owner_client):
    started_pairing = start_pairing()
    owner_client.post("/displays", started_pairing)

    response = create_client(MemberFactory().user).post("/displays", started_pairing)

    assert get_field_errors(response) == {"userCode": "invalid_pairing_code"}


def test_code_expires_after_ten_minutes(owner_client, clock):
    started_pairing = start_pairing()

    clock.shift(timedelta(minutes=10))

    assert get_status(started_pairing) == "expired"
    assert get_error(owner_client.post("/displays", started_pairing)) == (
        400,
        "invalid_pairing_code",
    )


def test_colliding_code_is_drawn_again(business, monkeypatch):
    codes = iter(["BBBBBBBB", "BBBBBBBB", "CCCCCCCC"])
    monkeypatch.setattr(pairing, "get_random_string", lambda length, alphabet: next(codes))

    assert [start_pairing()["userCode"] for _ in range(2)] == ["BBBB-BBBB", "CCCC-CCCC"]


def test_token_is_stored_only_as_a_digest(business):
    _, client = pair_display(business)

    assert client.token not in str(Display.objects.values().get())


def test_ten_wrong_codes_refuse_a_right_one_even_with_an_empty_cache(owner_client):
    for _ in range(10):
        owner_client.post("/displays", WRONG_CODE)
    cache.clear()

    assert owner_client.post("/displays", start_pairing()).status_code == 429


def test_attempt_limit_resets_after_ten_minutes(owner_client, clock):
    for _ in range(10):
        owner_client.post("/displays", WRONG_CODE)

    clock.shift(timedelta(minutes=10))

    assert owner_client.post("/displays", start_pairing()).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_parallel_wrong_codes_are_all_counted(owner_client):
    for _ in range(7):
        owner_client.post("/displays", WRONG_CODE)

    responses = run_in_parallel([lambda: owner_client.post("/displays", WRONG_CODE)] * 6)

    assert Counter(response.status_code for response in responses) == {400: 3, 429: 3}


def test_pairing_beyond_the_display_limit_is_refused(business, owner_client, monkeypatch):
    monkeypatch.setattr(pairing, "MAX_PAIRED_DISPLAY_COUNT", 1)
    pair_display(business)

    assert get_error(owner_client.post("/displays", start_pairing())) == (409, "limit_reached")


def test_cleanup_deletes_only_expired_codes(business, clock):
    start_pairing()
    clock.shift(timedelta(minutes=10))
    current_code = start_pairing()["userCode"]

    delete_expired_pairing_requests()

    assert [request.user_code for request in PairingRequest.objects.all()] == [current_code]


def test_revoked_token_is_refused(business, owner_client):
    display, client = pair_display(business)

    owner_client.delete(f"/displays/{display.id}")

    assert get_stream_status(client.token) == 401


def test_deleting_the_owner_account_deletes_the_displays(business, owner_client):
    pair_display(business)
    owner_client.put("/displays/this-device", {"kind": "tv"})

    owner_client.post("/auth/delete-account", {"password": PASSWORD})

    assert Display.objects.count() == 0


def start_app_display(client):
    return client.put("/displays/this-device", {"kind": "tv"}).json()["token"]


def test_new_app_token_replaces_the_earlier_one(attendant_client):
    tokens = [start_app_display(attendant_client) for _ in range(2)]

    assert [get_stream_status(token) for token in tokens] == [401, 200]


@pytest.mark.parametrize("path", ["/displays/this-device", "/auth/session"])
def test_app_token_ends_with_the_mode_or_the_sign_in(attendant_client, path):
    token = start_app_display(attendant_client)

    attendant_client.delete(path)

    assert get_stream_status(token) == 401


def test_app_token_ends_when_the_attendant_is_removed(attendant, attendant_client, owner_client):
    token = start_app_display(attendant_client)

    owner_client.delete(f"/members/{attendant.id}")

    assert get_stream_status(token) == 401


def test_app_mode_needs_a_subscription(business, owner_client):
    business.save_changes(trial_ends_at=business.created_at)

    response = owner_client.put("/displays/this-device", {"kind": "tv"})

    assert get_error(response) == (402, "subscription_expired")
