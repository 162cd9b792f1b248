import re

# "Dona" and "Seu" precede a first name. A digit or "@" starts a phone number or an email domain.
FIRST_NAME_PATTERN = re.compile(r"(?:(?:dona|seu) )?[^\s\d,(@]+", re.IGNORECASE)


def extract_first_name(typed_name: str) -> str | None:
    """Return the part of a customer's name that a TV or a locked screen may show."""
    match = FIRST_NAME_PATTERN.match(typed_name)
    return match[0] if match else None
