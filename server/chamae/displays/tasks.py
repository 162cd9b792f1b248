from celery import shared_task
from django.utils import timezone

from chamae.displays.models import PairingRequest


@shared_task
def delete_expired_pairing_requests() -> None:
    PairingRequest.objects.filter(expires_at__lte=timezone.now()).delete()
