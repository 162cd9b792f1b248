import json
import logging
from http import HTTPStatus
from typing import Protocol
from urllib.parse import urlsplit

import requests
from django.conf import settings
from django.utils.module_loading import import_string
from pywebpush import WebPushException, webpush

from chamae.notifications.models import PushSubscription

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SECONDS = 5
# How long a push service keeps a message for a phone that is unreachable.
MESSAGE_TTL_SECONDS = 15 * 60
EXPIRED_STATUSES = (HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


class PushDeliveryError(Exception):
    """No push service accepted the message."""


class PushSender(Protocol):
    def send(self, notify_token: str, title: str, body: str) -> None:
        """Deliver a message to the browsers of `notify_token`, or raise PushDeliveryError."""


def get_push_sender() -> PushSender:
    sender: PushSender = import_string(settings.PUSH_SENDER)()
    return sender


class WebPushSender:
    """Standard Web Push (RFC 8030). A send succeeds when any of the token's browsers is reached."""

    def send(self, notify_token: str, title: str, body: str) -> None:
        subscriptions = PushSubscription.objects.filter(notify_token=notify_token)
        results = [self._post_message(subscription, title, body) for subscription in subscriptions]
        if not any(results):
            raise PushDeliveryError(f"None of {len(results)} subscriptions accepted the message.")

    def _post_message(self, subscription: PushSubscription, title: str, body: str) -> bool:
        payload = {"title": title, "body": body, "url": subscription.page_path}
        try:
            with requests.Session() as session:
                # A redirect could lead outside PUSH_ALLOWED_ORIGINS.
                session.max_redirects = 0
                webpush(
                    subscription_info={
                        "endpoint": subscription.endpoint,
                        "keys": {"p256dh": subscription.p256dh, "auth": subscription.auth},
                    },
                    data=json.dumps(payload, ensure_ascii=False),
                    vapid_private_key=settings.VAPID_PRIVATE_KEY,
                    # pywebpush writes this endpoint's `aud` into the dict, so it can't be shared.
                    vapid_claims={"sub": settings.VAPID_SUBJECT},
                    ttl=MESSAGE_TTL_SECONDS,
                    timeout=REQUEST_TIMEOUT_SECONDS,
                    headers={"Urgency": "high"},
                    requests_session=session,
                )
        except WebPushException as error:
            if error.status_code in EXPIRED_STATUSES:
                subscription.delete()
                return False
            reason = f"status {error.status_code}"
        except requests.RequestException as error:
            reason = type(error).__name__
        else:
            return True
        # The endpoint's path is a credential, and exception messages include it.
        logger.warning("Push to %s failed: %s.", urlsplit(subscription.endpoint).hostname, reason)
        return False
