from datetime import timedelta

import pytest
from django.utils import timezone

from chamae.businesses.services.notices import notify_members
from chamae.notifications.models import Language, PendingNotice, PushSubscription
from chamae.notifications.services import NoticeText
from chamae.notifications.tasks import deliver_pending_notices
from tests.support.clients import create_client
from tests.support.deletion import run_purge
from tests.support.factories import PASSWORD, MemberFactory, create_ticket
from tests.support.push import Browser

# Tasks are published on commit.
pytestmark = pytest.mark.django_db(transaction=True)

TEXTS = {
    Language.PORTUGUESE: NoticeText("Novo agendamento", "Ana, 14:00"),
    Language.ENGLISH: NoticeText("New booking", "Ana, 14:00"),
}


def subscribe_member(member, language="pt-BR"):
    client = create_client(member.user)
    url = client.get("/notice-page").json()["url"]
    notify_token = url.removeprefix("https://chamae.test/n/")
    subscription = Browser(language=language).subscription
    response = client.put(f"/public/members/{notify_token}/push-subscription", subscription)
    assert response.status_code == 204
    return notify_token


def test_the_page_url_stays_the_same(owner_client):
    assert owner_client.get("/notice-page").json() == owner_client.get("/notice-page").json()


def test_each_subscribed_member_is_notified_in_their_language(
    business, owner, attendant, push_sender
):
    owner_token, attendant_token = subscribe_member(owner), subscribe_member(attendant, "en")
    MemberFactory(business=business, role="attendant")
    subscribe_member(MemberFactory())

    notify_members(business=business, texts=TEXTS)

    assert set(push_sender.messages) == {
        (owner_token, "Novo agendamento", "Ana, 14:00"),
        (attendant_token, "New booking", "Ana, 14:00"),
    }
    assert not PendingNotice.objects.exists()


def test_a_failed_notice_is_retried_after_its_delay(business, owner, push_sender, clock):
    subscribe_member(owner)
    push_sender.is_failing = True
    notify_members(business=business, texts=TEXTS)
    push_sender.is_failing = False

    deliver_pending_notices()
    assert push_sender.messages == []
    clock.shift(timedelta(seconds=30))
    deliver_pending_notices()

    assert [message.title for message in push_sender.messages] == ["Novo agendamento"]


def test_a_notice_is_dropped_after_seven_failures(business, owner, push_sender, clock):
    subscribe_member(owner)
    push_sender.is_failing = True
    notify_members(business=business, texts=TEXTS)

    pending_counts = []
    for _ in range(6):
        clock.shift(timedelta(hours=1))
        deliver_pending_notices()
        pending_counts.append(PendingNotice.objects.count())

    assert pending_counts == [1, 1, 1, 1, 1, 0]


def test_an_expired_business_sends_nothing(business, owner, push_sender, clock):
    subscribe_member(owner)
    clock.shift(timedelta(days=15))

    notify_members(business=business, texts=TEXTS)

    assert push_sender.messages == []


def test_turning_notices_off_stops_them(business, owner, anonymous_client, push_sender):
    anonymous_client.delete(f"/public/members/{subscribe_member(owner)}/push-subscription")

    notify_members(business=business, texts=TEXTS)

    assert push_sender.messages == []


def test_a_removed_member_loses_the_page_and_the_subscriptions(
    attendant, owner_client, anonymous_client
):
    notify_token = subscribe_member(attendant)

    owner_client.delete(f"/members/{attendant.id}")

    assert anonymous_client.get(f"/public/members/{notify_token}").status_code == 404
    assert not PushSubscription.objects.exists()


def test_deleting_the_account_deletes_the_subscriptions_of_all_members(attendant, owner_client):
    subscribe_member(attendant)

    owner_client.post("/auth/delete-account", {"password": PASSWORD})

    assert not PushSubscription.objects.exists()


def test_deleting_the_account_deletes_the_subscriptions_of_tickets(owner_client, queue):
    Browser().subscribe(create_ticket(queue).notify_token)

    owner_client.post("/auth/delete-account", {"password": PASSWORD})
    run_purge()

    assert not PushSubscription.objects.exists()


def test_deleting_the_account_deletes_undelivered_notices(owner, owner_client):
    PendingNotice.objects.create(
        notify_token=subscribe_member(owner), body="Ana, 14:00", next_attempt_at=timezone.now()
    )

    owner_client.post("/auth/delete-account", {"password": PASSWORD})

    assert not PendingNotice.objects.exists()
