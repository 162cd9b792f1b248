import re
from base64 import urlsafe_b64decode
from typing import Any

from cryptography.hazmat.primitives.asymmetric import ec
from django.conf import settings
from rest_framework import serializers

from chamae.notifications.models import Language

AUTH_SECRET_BYTE_COUNT = 16
PUBLIC_KEY_BYTE_COUNT = 65


def decode_key(value: str, byte_count: int) -> bytes:
    if not re.fullmatch(r"[\w-]+={0,2}", value, re.ASCII):
        raise serializers.ValidationError("The key is not base64url.")
    try:
        key = urlsafe_b64decode(value + "==")
    except ValueError as error:
        raise serializers.ValidationError("The key is not base64url.") from error
    if len(key) != byte_count:
        raise serializers.ValidationError(f"The key has {len(key)} bytes, not {byte_count}.")
    return key


class PushKeysSerializer(serializers.Serializer[Any]):
    p256dh = serializers.CharField(max_length=88)
    auth = serializers.CharField(max_length=24)

    def validate_p256dh(self, value: str) -> str:
        point = decode_key(value, PUBLIC_KEY_BYTE_COUNT)
        try:
            ec.EllipticCurvePublicKey.from_encoded_point(ec.SECP256R1(), point)
        except ValueError as error:
            raise serializers.ValidationError("p256dh is not a point on P-256.") from error
        return value.rstrip("=")

    def validate_auth(self, value: str) -> str:
        decode_key(value, AUTH_SECRET_BYTE_COUNT)
        return value.rstrip("=")


class PushSubscriptionSerializer(serializers.Serializer[Any]):
    """A browser's `PushSubscription.toJSON()`, and the language of its notices."""

    endpoint = serializers.CharField(max_length=2048)
    keys = PushKeysSerializer()
    language = serializers.ChoiceField(Language.choices)

    def validate_endpoint(self, value: str) -> str:
        # Matching the raw text up to the first "/" leaves no room for user info or a backslash,
        # on which URL parsers disagree.
        origins = "|".join(settings.PUSH_ALLOWED_ORIGINS)
        if not re.fullmatch(f"(?:{origins})/[!-~]*", value):
            raise serializers.ValidationError(
                "endpoint does not match PUSH_ALLOWED_ORIGINS.", code="endpoint_not_allowed"
            )
        return value


class PushKeySerializer(serializers.Serializer[Any]):
    public_key = serializers.CharField(
        allow_null=True, help_text="The VAPID public key, or null when notices are not configured."
    )
