"""Serializer fields that accept input as people type it."""

import re
import unicodedata
from datetime import date, datetime
from typing import Any

import phonenumbers
from rest_framework import serializers

MAX_AMOUNT_CENTS = 1_000_000_00
MIN_YEAR, MAX_YEAR = 2000, 2100

# Control characters, and format characters that hide or reorder text. The zero-width joiner
# (U+200D) stays, because emoji sequences contain it. NUL stays so that validation refuses it.
INVISIBLE_CHARACTER_PATTERN = re.compile(
    "[\x01-\x08\x0e-\x1b\x7f-\x84\x86-\x9f\xad\u200b\u200c\u200e\u200f\u202a-\u202e"
    "\u2060-\u2069\ufeff]"
)
PERSONAL_PHONE_TYPES = {
    phonenumbers.PhoneNumberType.FIXED_LINE,
    phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE,
    phonenumbers.PhoneNumberType.MOBILE,
}


class SingleLineField(serializers.CharField):
    """Text in NFC, with white space collapsed and invisible characters removed."""

    def to_internal_value(self, data: Any) -> str:
        text = INVISIBLE_CHARACTER_PATTERN.sub("", super().to_internal_value(data))
        text = " ".join(unicodedata.normalize("NFC", text).split()).strip("\u200d ")
        if not text and not self.allow_blank:
            self.fail("blank")
        return text


class NameField(SingleLineField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"max_length": 40, **kwargs})


class PhoneField(serializers.CharField):
    """An optional Brazilian phone number, reduced to its 10 or 11 national digits, or None."""

    default_error_messages = {
        "phone_missing_area_code": "The phone number has no two-digit area code.",
        "invalid_phone": "Expected a Brazilian phone number with 10 or 11 digits.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(required=False, allow_null=True, allow_blank=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> str | None:
        phone: str | None = super().run_validation(data)
        return phone or None

    def to_internal_value(self, data: Any) -> str:
        try:
            number = phonenumbers.parse(super().to_internal_value(data), "BR")
        except phonenumbers.NumberParseException:
            self.fail("invalid_phone")
        digits = phonenumbers.national_significant_number(number)
        if number.country_code != 55:
            self.fail("invalid_phone")
        if len(digits) in (8, 9) and not digits.startswith("0"):
            self.fail("phone_missing_area_code")
        if phonenumbers.number_type(number) not in PERSONAL_PHONE_TYPES or len(digits) < 10:
            self.fail("invalid_phone")
        return digits


class CentsField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"min_value": 0, "max_value": MAX_AMOUNT_CENTS, **kwargs})


class BoundedDateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        _validate_year(parsed_date)
        return parsed_date


class InstantField(serializers.DateTimeField):
    """An ISO 8601 date and time that states its UTC offset."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.tzinfo is None:
            raise serializers.ValidationError("The time has no UTC offset.", "missing_offset")
        _validate_year(value)
        return super().enforce_timezone(value)


def _validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(
            f"The year must be from {MIN_YEAR} to {MAX_YEAR}; got {value.year}.",
            "date_out_of_range",
        )
