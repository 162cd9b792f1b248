"""Password reset by emailed code. Limits are counted in the row, so they hold under concurrency."""

from datetime import timedelta
from string import digits
from uuid import UUID

from django.core.mail import send_mail
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string, salted_hmac

from chamae.accounts.models import PasswordReset, User
from chamae.accounts.services import create_token, set_password
from chamae.core.errors import FieldError

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=15)
MAX_FAILED_ATTEMPTS = 5
MIN_REQUEST_INTERVAL = timedelta(minutes=1)

SUBJECT_AND_BODY_BY_LANGUAGE = {
    "pt-BR": (
        "Seu código para redefinir a senha do Chamaê",
        "Digite este código no aplicativo para criar uma nova senha:\n\n{code}\n\n"
        "Ele vale por 15 minutos. Se não foi você que pediu, ignore este e-mail.\n",
    ),
    "en": (
        "Your Chamaê password reset code",
        "Type this code in the app to choose a new password:\n\n{code}\n\n"
        "It is valid for 15 minutes. If you didn't ask for it, ignore this email.\n",
    ),
}


def filter_valid_resets() -> QuerySet[PasswordReset]:
    return PasswordReset.objects.filter(
        created_at__gt=timezone.now() - CODE_LIFETIME,
        failed_attempt_count__lt=MAX_FAILED_ATTEMPTS,
    )


@transaction.atomic
def create_password_reset(*, email: str, language: str) -> PasswordReset | None:
    """Replace the user's reset. Return None for an unknown email or a too early repeat."""
    user = User.objects.select_for_update(no_key=True).filter(email=email).first()
    if user is None:
        return None
    resets = PasswordReset.objects.filter(user=user)
    if resets.filter(created_at__gt=timezone.now() - MIN_REQUEST_INTERVAL).exists():
        return None
    resets.delete()
    return PasswordReset.objects.create(user=user, language=language)


@transaction.atomic
def send_password_reset_code(*, reset_id: UUID) -> None:
    """Generate and email the code, so that it is never stored or sent through the broker."""
    unsent_resets = filter_valid_resets().filter(id=reset_id, code_digest="")
    reset = unsent_resets.select_for_update(skip_locked=True).first()
    if reset is None:
        return
    code = get_random_string(CODE_LENGTH, digits)
    reset.save_changes(code_digest=_compute_code_digest(code))
    subject, body = SUBJECT_AND_BODY_BY_LANGUAGE[reset.language]
    send_mail(subject, body.format(code=code), None, [reset.user.email])


def confirm_password_reset(*, email: str, code: str, password: str) -> str:
    """Set the password, sign out all devices, and return a token for this one."""
    with transaction.atomic():
        resets = filter_valid_resets().filter(user__email=email)
        reset = resets.select_for_update(of=["self"]).first()
        if reset and constant_time_compare(reset.code_digest, _compute_code_digest(code)):
            set_password(user=reset.user, password=password)
            reset.delete()
            return create_token(user=reset.user)
        if reset:
            reset.save_changes(failed_attempt_count=reset.failed_attempt_count + 1)
    # Raised after the commit, so that the failed attempt stays counted.
    raise FieldError("code", "invalid_reset_code", "The reset code is wrong or has expired.")


def _compute_code_digest(code: str) -> str:
    code_digits = "".join(character for character in code if character in digits)
    return salted_hmac(__name__, code_digits, algorithm="sha256").hexdigest()
