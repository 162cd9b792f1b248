from collections.abc import Collection, Iterable, Mapping
from datetime import datetime
from typing import NamedTuple

from django.db import transaction
from django.utils import timezone

from chamae.core.jobs import enqueue_on_commit
from chamae.notifications.models import Language, PendingNotice, PushSubscription
from chamae.notifications.selectors import get_languages_by_token
from chamae.notifications.tasks import deliver_notice

MAX_SUBSCRIPTIONS_PER_TOKEN = 5


class NoticeText(NamedTuple):
    title: str
    body: str


@transaction.atomic
def save_subscription(
    *,
    notify_token: str,
    endpoint: str,
    keys: Mapping[str, str],
    language: str,
    page_path: str,
    expires_at: datetime | None = None,
) -> None:
    """Add or renew a browser's subscription. Past the limit, the token's oldest one is dropped."""
    PushSubscription.objects.update_or_create(
        notify_token=notify_token,
        endpoint=endpoint,
        defaults={
            "p256dh": keys["p256dh"],
            "auth": keys["auth"],
            "language": language,
            "page_path": page_path,
            "subscribed_at": timezone.now(),
            "expires_at": expires_at,
        },
    )
    subscriptions = PushSubscription.objects.filter(notify_token=notify_token)
    excess = subscriptions.order_by("-subscribed_at", "-id")[MAX_SUBSCRIPTIONS_PER_TOKEN:]
    subscriptions.filter(id__in=excess).delete()


def delete_subscriptions(*, notify_tokens: Collection[str]) -> None:
    """Delete the tokens' subscriptions and their undelivered notices."""
    PendingNotice.objects.filter(notify_token__in=notify_tokens).delete()
    PushSubscription.objects.filter(notify_token__in=notify_tokens).delete()


def enqueue_notices(*, notify_tokens: Iterable[str], texts: Mapping[Language, NoticeText]) -> None:
    """Store a notice for each token that has a subscription, and deliver it after commit."""
    now = timezone.now()
    notices = PendingNotice.objects.bulk_create(
        PendingNotice(notify_token=notify_token, next_attempt_at=now, **texts[language]._asdict())
        for notify_token, language in get_languages_by_token(notify_tokens).items()
    )
    for notice in notices:
        enqueue_on_commit(deliver_notice, notice.id)
