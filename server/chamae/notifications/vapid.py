"""VAPID keys (RFC 8292), as unpadded base64url: the form that browsers and pywebpush read."""

from base64 import urlsafe_b64encode

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from django.conf import settings
from py_vapid import Vapid


def encode_base64url(data: bytes) -> str:
    return urlsafe_b64encode(data).rstrip(b"=").decode()


def generate_private_key() -> str:
    private_key = ec.generate_private_key(ec.SECP256R1())
    return encode_base64url(private_key.private_numbers().private_value.to_bytes(32))


def get_public_key() -> str | None:
    """Return the public half of VAPID_PRIVATE_KEY, or None when notices are not configured."""
    if not settings.VAPID_PRIVATE_KEY:
        return None
    public_key = Vapid.from_string(settings.VAPID_PRIVATE_KEY).public_key
    return encode_base64url(public_key.public_bytes(Encoding.X962, PublicFormat.UncompressedPoint))
