from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from chamae.core.jobs import enqueue_on_commit
from chamae.notifications.models import PendingNotice, PushSubscription
from chamae.notifications.senders import PushDeliveryError, get_push_sender

# The delay doubles after each failure, so the last attempt comes about 30 minutes after the first.
INITIAL_RETRY_DELAY = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 7


def filter_due_notices() -> QuerySet[PendingNotice]:
    return PendingNotice.objects.filter(next_attempt_at__lte=timezone.now())


@shared_task
@transaction.atomic
def deliver_notice(notice_id: int) -> None:
    notice = filter_due_notices().select_for_update(skip_locked=True).filter(id=notice_id).first()
    if notice is None:
        return
    try:
        get_push_sender().send(notice.notify_token, notice.title, notice.body)
    except PushDeliveryError:
        notice.next_attempt_at = timezone.now() + INITIAL_RETRY_DELAY * 2**notice.attempt_count
        notice.attempt_count += 1
        if notice.attempt_count < MAX_ATTEMPT_COUNT:
            notice.save()
            return
    notice.delete()


@shared_task
def deliver_pending_notices() -> None:
    for notice_id in filter_due_notices().values_list("id", flat=True):
        enqueue_on_commit(deliver_notice, notice_id)


@shared_task
def delete_expired_subscriptions() -> None:
    PushSubscription.objects.filter(expires_at__lte=timezone.now()).delete()
