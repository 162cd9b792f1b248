from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from chamae.core.models import IdempotencyRecord

IDEMPOTENCY_RETENTION = timedelta(days=30)


@shared_task
def delete_expired_idempotency_records() -> None:
    IdempotencyRecord.objects.filter(created_at__lt=timezone.now() - IDEMPOTENCY_RETENTION).delete()
