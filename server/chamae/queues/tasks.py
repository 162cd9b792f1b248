from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from chamae.businesses.models import Business
from chamae.core.jobs import enqueue_on_commit
from chamae.queues.models import UNSERVED_STATES, Ticket, TicketEvent
from chamae.queues.notices import filter_unnotified_tickets, send_queue_notices
from chamae.queues.services.day_close import erase_priority_reasons, expire_business_tickets

PERSONAL_DATA_RETENTION = timedelta(days=90)
EVENT_RETENTION = timedelta(days=1)


@shared_task
def close_business_days() -> None:
    tickets = Ticket.objects.filter(Q(state__in=UNSERVED_STATES) | Q(priority_reason__isnull=False))
    businesses = Business.objects.filter(deleted_at__isnull=True)
    for business in businesses.filter(id__in=tickets.values("queue__business_id")):
        expire_business_tickets(business=business)
        erase_priority_reasons(business=business)


@shared_task
def erase_expired_ticket_data() -> None:
    now = timezone.now()
    old_tickets = Ticket.objects.filter(day_key__lt=(now - PERSONAL_DATA_RETENTION).date())
    old_tickets.exclude(name="").update(name="", phone=None, priority_reason=None)
    TicketEvent.objects.filter(occurred_at__lt=now - EVENT_RETENTION).delete()


@shared_task
def send_pending_ticket_notices() -> None:
    """Retry failed sends, and cover lost task messages and positions that time alone changed."""
    for queue_id in filter_unnotified_tickets().values_list("queue_id", flat=True).distinct():
        enqueue_on_commit(send_queue_notices, str(queue_id))
