from datetime import timedelta

import pytest

from chamae.accounts.models import DeviceToken
from tests.support.clients import ApiClient, create_client, get_error, get_field_errors
from tests.support.factories import PASSWORD


@pytest.fixture
def sign_in(anonymous_client, owner):
    def send(email=owner.user.email, password=PASSWORD, **options):
        body = {"email": email, "password": password}
        return anonymous_client.post("/auth/session", body, **options)

    return send


def test_token_opens_the_session(sign_in):
    client = ApiClient(sign_in().json()["token"])

    assert client.get("/auth/session").json()["member"]["role"] == "owner"


def test_email_is_matched_without_case_or_surrounding_spaces(sign_in, owner):
    assert sign_in(email=f" {owner.user.email.upper()} ").status_code == 200


@pytest.mark.parametrize("credentials", [{"password": "wrong"}, {"email": "nobody@example.com"}])
def test_wrong_email_and_wrong_password_get_the_same_error(sign_in, credentials):
    assert get_error(sign_in(**credentials)) == (400, "invalid_credentials")


def test_token_is_not_stored_in_plain_text(sign_in):
    token = sign_in().json()["token"]

    assert token not in DeviceToken.objects.get().key


def test_eleventh_attempt_in_a_minute_is_throttled_from_any_address(sign_in):
    for index in range(10):
        sign_in(password="wrong", REMOTE_ADDR=f"127.0.0.{index + 2}")

    assert get_error(sign_in()) == (429, "throttled")


def test_throttle_lifts_after_a_minute(sign_in, clock):
    for _ in range(11):
        sign_in(password="wrong")
    clock.shift(timedelta(minutes=1))

    assert sign_in().status_code == 200


def test_sign_out_revokes_only_this_device(owner, owner_client):
    other_device = create_client(owner.user)

    owner_client.delete("/auth/session")

    assert owner_client.get("/business").status_code == 401
    assert other_device.get("/business").status_code == 200


def test_password_change_signs_out_only_other_devices(owner, owner_client):
    other_device = create_client(owner.user)

    owner_client.post("/auth/password", {"currentPassword": PASSWORD, "newPassword": "pente-fino"})

    assert owner_client.get("/business").status_code == 200
    assert other_device.get("/business").status_code == 401


def test_changed_password_signs_in(sign_in, owner_client):
    owner_client.post("/auth/password", {"currentPassword": PASSWORD, "newPassword": "pente-fino"})

    assert sign_in(password="pente-fino").status_code == 200


def test_password_change_needs_the_current_password(owner_client):
    response = owner_client.post(
        "/auth/password", {"currentPassword": "wrong", "newPassword": "pente-fino"}
    )

    assert get_field_errors(response) == {"currentPassword": "wrong_password"}
