from datetime import timedelta

import pytest
from django.utils import timezone

from chamae.notifications.models import PushSubscription
from chamae.notifications.serializers import PushSubscriptionSerializer
from chamae.notifications.tasks import delete_expired_subscriptions
from config import base_settings
from tests.support.push import Browser


@pytest.mark.parametrize(
    ("endpoint", "expected"),
    [
        ("https://fcm.googleapis.com/fcm/send/abc:123", True),
        ("https://updates.push.services.mozilla.com/wpush/v2/abc", True),
        ("https://web.push.apple.com/abc", True),
        ("https://wns2-bl2p.notify.windows.com/w/?token=abc%2b", True),
        ("http://fcm.googleapis.com/fcm/send/abc", False),
        ("https://fcm.googleapis.com:8443/abc", False),
        ("https://fcm.googleapis.com.invalid/abc", False),
        ("https://fcm.googleapis.com@host.invalid/abc", False),
        ("https://host.invalid\\@fcm.googleapis.com/abc", False),
        ("https://host.invalid/web.push.apple.com/abc", False),
        ("https://fcm.googleapis.com/abc\r\nHost: host.invalid", False),
    ],
)
def test_only_https_urls_of_known_push_services_are_valid(settings, endpoint, expected):
    settings.PUSH_ALLOWED_ORIGINS = base_settings.PUSH_ALLOWED_ORIGINS

    assert PushSubscriptionSerializer(data=Browser(endpoint).subscription).is_valid() is expected


@pytest.mark.parametrize(
    ("key_name", "value"),
    [("p256dh", "B" + "A" * 86), ("p256dh", "AAAA"), ("auth", "A"), ("auth", "é" * 22)],
)
def test_a_key_that_could_not_encrypt_is_invalid(key_name, value):
    subscription = Browser().subscription
    subscription["keys"][key_name] = value
    serializer = PushSubscriptionSerializer(data=subscription)

    assert not serializer.is_valid()
    assert list(serializer.errors["keys"]) == [key_name]


def test_subscribing_again_updates_the_same_row(db):
    Browser(language="pt-BR").subscribe("token")
    Browser(language="en").subscribe("token")

    assert PushSubscription.objects.get().language == "en"


def test_a_token_keeps_its_five_newest_subscriptions(db):
    for index in range(7):
        Browser(f"http://127.0.0.1:1/{index}").subscribe("token")

    assert sorted(row.endpoint[-1] for row in PushSubscription.objects.all()) == list("23456")


def test_only_expired_subscriptions_are_deleted(db, clock):
    Browser().subscribe("expired", expires_at=timezone.now())
    Browser().subscribe("current", expires_at=timezone.now() + timedelta(seconds=1))
    Browser().subscribe("permanent")

    delete_expired_subscriptions()

    assert {row.notify_token for row in PushSubscription.objects.all()} == {"current", "permanent"}
