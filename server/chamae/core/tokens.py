import hashlib
import secrets


def generate_token() -> str:
    """Return 192 random bits as 32 URL-safe characters."""
    return secrets.token_urlsafe(24)


def compute_token_digest(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
