"""Reads production's environment variables. An error names the variable, never its value."""

import os
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured
from py_vapid import Vapid

ValueT = TypeVar("ValueT")

MIN_SECRET_KEY_LENGTH = 50
MIN_SECRET_KEY_CHARACTER_COUNT = 10


def read_variable(
    name: str, parse: Callable[[str], ValueT], expected: str, *, default: str | None = None
) -> ValueT:
    """Return `parse(value)`. A ValueError from `parse` means that the value is not `expected`."""
    value = os.environ.get(name, "").strip() or default
    if value is None:
        raise ImproperlyConfigured(f"{name} is not set; expected {expected}.")
    try:
        return parse(value)
    except ValueError:
        raise ImproperlyConfigured(f"{name} is invalid; expected {expected}.") from None


def read_url(name: str, *schemes: str) -> str:
    def parse_url(value: str) -> str:
        if urlsplit(value).scheme not in schemes:
            raise ValueError
        return value

    return read_variable(name, parse_url, f"a URL with the scheme {' or '.join(schemes)}")


def parse_secret_key(value: str) -> str:
    if (
        len(value) < MIN_SECRET_KEY_LENGTH
        or len(set(value)) < MIN_SECRET_KEY_CHARACTER_COUNT
        or value.startswith("django-insecure-")
    ):
        raise ValueError
    return value


def parse_https_origin(value: str) -> str:
    origin = value.rstrip("/")
    parts = urlsplit(origin)
    if not parts.hostname or origin != f"https://{parts.netloc}":
        raise ValueError
    return origin


def parse_absolute_path(value: str) -> Path:
    if not Path(value).is_absolute():
        raise ValueError
    return Path(value)


def parse_sender(value: str) -> str:
    if "@" not in value:
        raise ValueError
    return value


def parse_proxy_count(value: str) -> int:
    if not value.isdecimal():
        raise ValueError
    return int(value)


def parse_vapid_key(value: str) -> str:
    if value:
        Vapid.from_string(value)
    return value
