import json
from base64 import urlsafe_b64decode

import pytest
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.asymmetric.utils import encode_dss_signature

from chamae.notifications.models import PushSubscription
from chamae.notifications.senders import PushDeliveryError, WebPushSender
from config import base_settings
from tests.support.clients import get_field_errors
from tests.support.factories import create_ticket
from tests.support.push import Browser, run_push_service

pytestmark = pytest.mark.django_db


@pytest.fixture
def push_service():
    with run_push_service() as server:
        yield server


@pytest.fixture
def browser(push_service):
    subscribed_browser = Browser(f"{push_service.origin}/secret-path")
    subscribed_browser.subscribe("token")
    return subscribed_browser


def decode(text):
    return urlsafe_b64decode(text + "==")


def verify_vapid_claims(request, public_key):
    """Check the request's ES256 signature against `public_key`, and return its claims."""
    token, key = request.headers["Authorization"].removeprefix("vapid t=").split(",k=")
    assert key == public_key
    signed_text, signature = token.rsplit(".", 1)
    r, s = int.from_bytes(decode(signature)[:32]), int.from_bytes(decode(signature)[32:])
    ec.EllipticCurvePublicKey.from_encoded_point(ec.SECP256R1(), decode(key)).verify(
        encode_dss_signature(r, s), signed_text.encode(), ec.ECDSA(hashes.SHA256())
    )
    return json.loads(decode(signed_text.split(".")[1]))


def test_the_browser_decrypts_the_message(push_service, browser):
    WebPushSender().send("token", "É a sua vez!", "Vá até Cadeira 1.")

    [request] = push_service.requests
    assert browser.decrypt(request.body) == {
        "title": "É a sua vez!",
        "body": "Vá até Cadeira 1.",
        "url": "/t/token",
    }


def test_the_published_key_verifies_the_signature_for_each_push_service(
    push_service, browser, anonymous_client
):
    public_key = anonymous_client.get("/public/push-key").json()["publicKey"]
    with run_push_service() as other_service:
        Browser(f"{other_service.origin}/push").subscribe("token")

        WebPushSender().send("token", "Title", "Body")

    for service in [push_service, other_service]:
        claims = verify_vapid_claims(service.requests[0], public_key)
        assert (claims["aud"], claims["sub"]) == (service.origin, "mailto:chamae@example.com")


def test_the_message_is_urgent_and_waits_for_an_unreachable_phone(push_service, browser):
    WebPushSender().send("token", "Title", "Body")

    [request] = push_service.requests
    assert (request.headers["Urgency"], request.headers["TTL"]) == ("high", "900")


@pytest.mark.parametrize(("status", "subscription_count"), [(404, 0), (410, 0), (429, 1), (500, 1)])
def test_a_refusal_fails_the_send_and_drops_only_an_expired_subscription(
    push_service, browser, status, subscription_count
):
    push_service.response_status = status

    with pytest.raises(PushDeliveryError):
        WebPushSender().send("token", "Title", "Body")

    assert PushSubscription.objects.count() == subscription_count


def test_one_reachable_browser_is_enough(push_service, browser):
    with run_push_service() as failing_service:
        failing_service.response_status = 500
        Browser(f"{failing_service.origin}/push").subscribe("token")

        WebPushSender().send("token", "Title", "Body")

    assert len(push_service.requests) == 1


def test_a_redirect_is_not_followed(push_service, browser):
    push_service.response_status = 307

    with pytest.raises(PushDeliveryError):
        WebPushSender().send("token", "Title", "Body")

    assert [request.path for request in push_service.requests] == ["/secret-path"]


def test_a_failure_is_logged_without_the_endpoint_path(push_service, browser, caplog):
    push_service.response_status = 500

    with pytest.raises(PushDeliveryError):
        WebPushSender().send("token", "Title", "Body")

    assert caplog.messages == ["Push to 127.0.0.1 failed: status 500."]


def test_an_endpoint_outside_the_allowlist_is_refused_with_no_request(
    push_service, queue, anonymous_client, settings, django_capture_on_commit_callbacks
):
    settings.PUSH_SENDER = base_settings.PUSH_SENDER
    settings.PUSH_ALLOWED_ORIGINS = base_settings.PUSH_ALLOWED_ORIGINS
    path = f"/public/tickets/{create_ticket(queue).notify_token}/push-subscription"

    with django_capture_on_commit_callbacks(execute=True):
        response = anonymous_client.put(path, Browser(f"{push_service.origin}/push").subscription)

    assert get_field_errors(response) == {"endpoint": "endpoint_not_allowed"}
    assert push_service.requests == []
    assert not PushSubscription.objects.exists()


def test_the_public_key_is_null_when_no_private_key_is_set(anonymous_client, settings):
    settings.VAPID_PRIVATE_KEY = ""

    assert anonymous_client.get("/public/push-key").json() == {"publicKey": None}
