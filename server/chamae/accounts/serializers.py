from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from chamae.accounts.password_reset import CODE_LENGTH, SUBJECT_AND_BODY_BY_LANGUAGE


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class NewPasswordField(PasswordField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            validators=[validate_password],
            help_text="Errors: password_too_short (under 8 characters), password_too_common, "
            "password_entirely_numeric.",
            **kwargs,
        )


class UserSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.CharField()
    display_name = serializers.CharField()


class TokenSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()


class SignInSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    password = PasswordField()


class PasswordChangeSerializer(serializers.Serializer[Any]):
    current_password = PasswordField()
    new_password = NewPasswordField()


class PasswordResetSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    language = serializers.ChoiceField(list(SUBJECT_AND_BODY_BY_LANGUAGE), default="pt-BR")


class PasswordResetConfirmSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    code = serializers.CharField(max_length=20, help_text=f"The {CODE_LENGTH} emailed digits.")
    password = NewPasswordField()
