from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from rest_framework.authtoken.models import Token

from chamae.core.models import BaseModel


class User(BaseModel, AbstractBaseUser):
    USERNAME_FIELD = "email"

    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=40)

    objects = BaseUserManager["User"]()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=models.Q(email=Lower("email"))
            )
        ]


class DeviceToken(Token):
    """One signed-in device. `key` is the SHA-256 digest of the bearer token."""

    key = models.CharField(max_length=64, primary_key=True)
    user = models.ForeignKey(User, models.CASCADE, related_name="tokens")


class PasswordReset(BaseModel):
    """A user's latest reset request. `code_digest` is empty until the email is sent."""

    user = models.OneToOneField(User, models.CASCADE, related_name="password_reset")
    language = models.CharField(max_length=5)
    code_digest = models.CharField(max_length=64, default="")
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
