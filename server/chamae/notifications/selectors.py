from collections.abc import Iterable

from chamae.notifications.models import Language, PushSubscription


def get_languages_by_token(notify_tokens: Iterable[str]) -> dict[str, Language]:
    """Map each subscribed token to the language of its newest subscription."""
    subscriptions = PushSubscription.objects.filter(notify_token__in=notify_tokens)
    rows = subscriptions.order_by("subscribed_at").values_list("notify_token", "language")
    return {notify_token: Language(language) for notify_token, language in rows}


def has_push_subscription(notify_token: str) -> bool:
    return PushSubscription.objects.filter(notify_token=notify_token).exists()
