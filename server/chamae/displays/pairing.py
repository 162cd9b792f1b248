"""Pairs a display by the device flow of RFC 8628: it shows a code, and the owner types it."""

from dataclasses import dataclass
from datetime import timedelta

from django.db import models, transaction
from django.utils import timezone
from django.utils.crypto import get_random_string
from rest_framework.exceptions import Throttled

from chamae.businesses.models import Business
from chamae.core.changes import publish_change
from chamae.core.errors import ConflictError, FieldError
from chamae.core.tokens import compute_token_digest
from chamae.displays.authentication import generate_display_token
from chamae.displays.models import Display, PairingAttemptCounter, PairingRequest

CODE_LIFETIME = timedelta(minutes=10)
# Section 6.1 of the RFC: eight consonants hold 34 bits, spell no word and resemble no digit.
CODE_ALPHABET = "BCDFGHJKLMNPQRSTVWXZ"
MAX_FAILED_ATTEMPT_COUNT = 10
MAX_PAIRED_DISPLAY_COUNT = 50


class PairingStatus(models.TextChoices):
    PENDING = "pending"
    PAIRED = "paired"
    EXPIRED = "expired"


@dataclass(frozen=True)
class StartedPairing:
    user_code: str
    token: str


def start_pairing(*, kind: str) -> StartedPairing:
    token = generate_display_token()
    while True:
        request, is_created = PairingRequest.objects.get_or_create(
            user_code=_normalize_code(get_random_string(8, CODE_ALPHABET)),
            defaults={
                "kind": kind,
                "token_digest": compute_token_digest(token),
                "expires_at": timezone.now() + CODE_LIFETIME,
            },
        )
        if is_created:
            return StartedPairing(request.user_code, token)


@transaction.atomic
def get_pairing_status(*, token: str) -> PairingStatus:
    token_digest = compute_token_digest(token)
    # The lock waits for an approval in progress, so a display never discards an approved token.
    request = PairingRequest.objects.select_for_update().filter(token_digest=token_digest).first()
    if request and timezone.now() < request.expires_at:
        return PairingStatus.PENDING
    if Display.objects.filter(token_digest=token_digest).exists():
        return PairingStatus.PAIRED
    return PairingStatus.EXPIRED


def approve_pairing(*, business: Business, user_code: str, name: str = "") -> Display:
    """Pair the display that shows `user_code`. Call it outside any transaction."""
    with transaction.atomic():
        counter = _lock_attempt_counter(business)
        requests = PairingRequest.objects.filter(user_code=_normalize_code(user_code))
        request = requests.select_for_update().first()
        if request and timezone.now() < request.expires_at:
            return _create_paired_display(business, request, name)
        counter.save_changes(failed_attempt_count=counter.failed_attempt_count + 1)
    # Raised after the commit, so that the failed attempt stays counted.
    raise FieldError("user_code", "invalid_pairing_code", "The code is unknown, used or expired.")


def _lock_attempt_counter(business: Business) -> PairingAttemptCounter:
    now = timezone.now()
    counter, _ = PairingAttemptCounter.objects.select_for_update().get_or_create(
        business=business, defaults={"resets_at": now + CODE_LIFETIME}
    )
    if counter.resets_at <= now:
        counter.save_changes(failed_attempt_count=0, resets_at=now + CODE_LIFETIME)
    if counter.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        raise Throttled(wait=(counter.resets_at - now).total_seconds())
    return counter


def _create_paired_display(business: Business, request: PairingRequest, name: str) -> Display:
    if business.displays.filter(device_token=None).count() >= MAX_PAIRED_DISPLAY_COUNT:
        raise ConflictError(
            "limit_reached", f"A business has at most {MAX_PAIRED_DISPLAY_COUNT} paired displays."
        )
    display = Display.objects.create(
        business=business, kind=request.kind, name=name, token_digest=request.token_digest
    )
    request.delete()
    publish_change(business.id)
    return display


def _normalize_code(typed_code: str) -> str:
    code = "".join(filter(str.isalnum, typed_code)).upper()
    return f"{code[:4]}-{code[4:]}"
