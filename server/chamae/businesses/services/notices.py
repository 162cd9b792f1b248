"""Notices to staff. The app opens a member's page, which subscribes the phone's browser."""

from collections.abc import Iterable, Mapping
from typing import Any

from django.conf import settings
from django.db.models import QuerySet

from chamae.businesses.models import Business, Member
from chamae.businesses.subscription import has_subscription
from chamae.core.tokens import generate_token
from chamae.notifications.models import Language
from chamae.notifications.services import (
    NoticeText,
    delete_subscriptions,
    enqueue_notices,
    save_subscription,
)


def filter_notifiable_members() -> QuerySet[Member]:
    return Member.objects.filter_active().filter(notify_token__isnull=False)


def issue_notice_page_url(*, member: Member) -> str:
    """Return the URL of the member's subscribe page. The first call creates its token."""
    members = Member.objects.filter(id=member.id)
    members.filter(notify_token__isnull=True).update(notify_token=generate_token())
    return f"{settings.PUBLIC_URL}/n/{members.get().notify_token}"


def subscribe_member(*, notify_token: str, **subscription: Any) -> None:
    save_subscription(notify_token=notify_token, page_path=f"/n/{notify_token}", **subscription)


def delete_member_subscriptions(*, members: Iterable[Member]) -> None:
    delete_subscriptions(notify_tokens=_list_notify_tokens(members))


def notify_members(*, business: Business, texts: Mapping[Language, NoticeText]) -> None:
    """Send a notice, after commit, to each member of `business` who turned notices on."""
    if has_subscription(business):
        members = filter_notifiable_members().filter(business=business)
        enqueue_notices(notify_tokens=_list_notify_tokens(members), texts=texts)


def _list_notify_tokens(members: Iterable[Member]) -> list[str]:
    return [member.notify_token for member in members if member.notify_token]
