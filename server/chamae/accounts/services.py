from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction

from chamae.accounts.models import DeviceToken, User
from chamae.core.errors import FieldError
from chamae.core.tokens import compute_token_digest, generate_token


def create_user(*, email: str, password: str, display_name: str) -> User:
    password_hash = make_password(password)
    try:
        with transaction.atomic():
            return User.objects.create(
                email=email, password=password_hash, display_name=display_name
            )
    except IntegrityError as error:
        raise FieldError("email", "email_taken", "An account with this email exists.") from error


def create_token(*, user: User) -> str:
    """Sign a device in and return its bearer token, which is stored only as a digest."""
    token = generate_token()
    DeviceToken.objects.create(key=compute_token_digest(token), user=user)
    return token


def sign_in(*, email: str, password: str) -> str:
    user = authenticate(email=email, password=password)
    if not isinstance(user, User):
        raise FieldError("password", "invalid_credentials", "The email or password is wrong.")
    return create_token(user=user)


def verify_password(*, user: User, password: str, field_name: str) -> None:
    if not user.check_password(password):
        raise FieldError(field_name, "wrong_password", "The password is wrong.")


@transaction.atomic
def set_password(*, user: User, password: str, kept_token: DeviceToken | None = None) -> None:
    """Store `password` and sign out every device but the one that holds `kept_token`."""
    user.save_changes(password=make_password(password))
    user.tokens.exclude(key=kept_token.key if kept_token else None).delete()
