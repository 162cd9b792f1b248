"""The near-turn and "your turn" notices.

The ticket's row is the pending work: `near_notified` and `call_notice_pending` change only after
a successful send. A request at most publishes one task, and no send holds a queue or ticket lock.
"""

from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import shared_task
from django.db import connection, transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from chamae.businesses.subscription import has_subscription
from chamae.core.changes import publish_change
from chamae.core.jobs import enqueue_on_commit
from chamae.notifications.models import PushSubscription
from chamae.notifications.selectors import get_languages_by_token
from chamae.notifications.senders import PushDeliveryError, get_push_sender
from chamae.notifications.services import save_subscription
from chamae.queues.call_order import sort_by_call_order
from chamae.queues.models import Queue, Ticket, TicketState
from chamae.queues.notice_texts import build_call_texts, build_near_turn_texts
from chamae.queues.selectors import list_waiting_rows, load_position

SUBSCRIPTION_LIFETIME = timedelta(hours=24)


@transaction.atomic
def subscribe_to_ticket(*, ticket: Ticket, **subscription: Any) -> None:
    """Subscribe a browser to the ticket's notices, and check the ticket's position again."""
    expires_at = timezone.now() + SUBSCRIPTION_LIFETIME
    save_subscription(
        notify_token=ticket.notify_token,
        page_path=f"/t/{ticket.notify_token}",
        expires_at=expires_at,
        **subscription,
    )
    ticket.queue.save_changes(has_subscribers_until=expires_at)
    schedule_queue_notices(ticket.queue)


def schedule_queue_notices(queue: Queue) -> None:
    """Send the queue's due notices after commit. It makes no query."""
    if queue.has_subscribers_until and queue.has_subscribers_until > timezone.now():
        enqueue_on_commit(send_queue_notices, str(queue.id))


def filter_unnotified_tickets() -> QuerySet[Ticket]:
    """Return the subscribed tickets that are due a notice, now or as their turn gets near."""
    return Ticket.objects.filter(
        Q(state=TicketState.WAITING, near_notified=False)
        | Q(state=TicketState.CALLED, call_notice_pending=True),
        notify_token__in=PushSubscription.objects.values("notify_token"),
        queue__archived_at__isnull=True,
    )


@shared_task
def send_queue_notices(queue_id: str) -> None:
    queue = Queue.objects.select_related("business").filter(id=queue_id).first()
    if queue is None or not has_subscription(queue.business):
        return
    waiting_rows = sort_by_call_order(list_waiting_rows(queue.id), timezone.now())
    near_ids = [row.id for row in waiting_rows[: queue.business.near_turn_threshold + 1]]
    due_tickets = filter_unnotified_tickets().filter(
        Q(state=TicketState.CALLED) | Q(id__in=near_ids), queue=queue
    )
    for ticket_id in due_tickets.order_by("called_at", "enqueued_at").values_list("id", flat=True):
        _send_ticket_notice(ticket_id)


@transaction.atomic
def _send_ticket_notice(ticket_id: UUID) -> None:
    # Workers take turns on a ticket, and each reads the flags that the previous one committed.
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [str(ticket_id)])
    tickets = filter_unnotified_tickets().select_related("queue__business", "service_point")
    ticket = tickets.filter(id=ticket_id).first()
    if ticket is None:
        return

    position = load_position(ticket).position
    if position is None:
        texts, flags = build_call_texts(ticket), {"call_notice_pending": False}
    elif position <= ticket.queue.business.near_turn_threshold:
        texts, flags = build_near_turn_texts(ticket, position), {"near_notified": True}
    else:
        return

    for notify_token, language in get_languages_by_token([ticket.notify_token]).items():
        try:
            get_push_sender().send(notify_token, *texts[language])
        except PushDeliveryError:
            return
        _save_flags(ticket, flags)


def _save_flags(ticket: Ticket, flags: dict[str, bool]) -> None:
    Queue.objects.select_for_update(no_key=True).filter(id=ticket.queue_id).first()
    # A skip during the send changed `enqueue_sequence`, and the new turn needs its own notices.
    Ticket.objects.filter(id=ticket.id, enqueue_sequence=ticket.enqueue_sequence).update(**flags)
    if "near_notified" in flags:
        publish_change(ticket.queue.business_id)
