"""Turns a PIX key as people type it into the form that the central bank's directory stores."""

import re
from collections.abc import Callable
from itertools import cycle
from uuid import UUID

from django.core.exceptions import ValidationError as DjangoValidationError
from django.core.validators import validate_email
from rest_framework.exceptions import ValidationError

from chamae.core.errors import FieldError
from chamae.core.fields import PhoneField
from chamae.registers.models import PixKeyType

MOBILE_DIGIT_COUNT = 11


def normalize_pix_key(key_type: str, typed_key: str) -> str:
    """The caller states `key_type`, because 11 digits may be a CPF or a phone number."""
    try:
        return NORMALIZER_BY_KEY_TYPE[key_type](typed_key)
    except (ValueError, DjangoValidationError) as error:
        detail = f"key is not a valid PIX key of type '{key_type}'."
        raise FieldError("key", f"invalid_pix_{key_type}", detail) from error
    except ValidationError as error:
        raise ValidationError({"key": error.detail}) from error


def _normalize_cpf(typed_key: str) -> str:
    return _normalize_tax_id(typed_key, pattern=r"[0-9]{11}", max_weight=11)


def _normalize_cnpj(typed_key: str) -> str:
    # A CNPJ issued since July 2026 may hold letters before its two check digits.
    return _normalize_tax_id(typed_key, pattern=r"[0-9A-Z]{12}[0-9]{2}", max_weight=9)


def _normalize_tax_id(typed_key: str, *, pattern: str, max_weight: int) -> str:
    tax_id = re.sub(r"[\s./-]", "", typed_key).upper()
    if not re.fullmatch(pattern, tax_id) or len(set(tax_id)) == 1:
        raise ValueError("The tax id has the wrong format.")
    if _append_check_digit(_append_check_digit(tax_id[:-2], max_weight), max_weight) != tax_id:
        raise ValueError("The tax id has the wrong check digits.")
    return tax_id


def _append_check_digit(characters: str, max_weight: int) -> str:
    """Modulo 11, with weights that run from 2 to `max_weight` from right to left."""
    weighted = zip(reversed(characters), cycle(range(2, max_weight + 1)))
    remainder = sum((ord(character) - ord("0")) * weight for character, weight in weighted) % 11
    return characters + str(0 if remainder < 2 else 11 - remainder)


def _normalize_phone(typed_key: str) -> str:
    digits = PhoneField().to_internal_value(typed_key)
    if len(digits) != MOBILE_DIGIT_COUNT:
        raise ValueError("Only a mobile number can be a PIX key.")
    return f"+55{digits}"


def _normalize_email(typed_key: str) -> str:
    validate_email(typed_key)
    if not typed_key.isascii():
        raise ValueError("A PIX payload holds only ASCII characters.")
    return typed_key.lower()


def _normalize_random_key(typed_key: str) -> str:
    return str(UUID(typed_key.replace(" ", "")))


NORMALIZER_BY_KEY_TYPE: dict[str, Callable[[str], str]] = {
    PixKeyType.CPF: _normalize_cpf,
    PixKeyType.CNPJ: _normalize_cnpj,
    PixKeyType.PHONE: _normalize_phone,
    PixKeyType.EMAIL: _normalize_email,
    PixKeyType.RANDOM: _normalize_random_key,
}
