import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from rest_framework.exceptions import ValidationError

from chamae.core.fields import BoundedDateField, InstantField, NameField, PhoneField


def get_refusal_code(field, typed_value):
    with pytest.raises(ValidationError) as refusal:
        field.run_validation(typed_value)
    return refusal.value.get_codes()[0]


@pytest.mark.parametrize(
    ("typed_phone", "expected"),
    [
        ("(11) 91234-5678", "11912345678"),
        ("+55 11 91234-5678", "11912345678"),
        ("5511912345678", "11912345678"),
        ("011 91234-5678", "11912345678"),
        ("(55) 99123-4567", "55991234567"),
        ("(11) 3123-4567", "1131234567"),
        ("\u202a+55 11 91234\u20115678\u202c", "11912345678"),
        ("  ", None),
        (None, None),
    ],
)
def test_phone_is_reduced_to_national_digits(typed_phone, expected):
    assert PhoneField().run_validation(typed_phone) == expected


@pytest.mark.parametrize(
    ("typed_phone", "expected_code"),
    [
        ("91234-5678", "phone_missing_area_code"),
        ("3123-4567", "phone_missing_area_code"),
        ("0000000000", "invalid_phone"),
        ("0800 123 4567", "invalid_phone"),
        ("+1 415 555 2671", "invalid_phone"),
        ("(11) 91234-56789", "invalid_phone"),
        ("não tenho", "invalid_phone"),
    ],
)
def test_phone_refusal_names_the_cause(typed_phone, expected_code):
    assert get_refusal_code(PhoneField(), typed_phone) == expected_code


@settings(derandomize=True, deadline=None)
@given(
    area_code=st.sampled_from(["11", "21", "55", "92"]),
    subscriber_number=st.from_regex(r"9[6-9][0-9]{7}", fullmatch=True),
    template=st.sampled_from(["{}{}", "({}) {}", "+55 {} {}", "0{} {}", "55{}{}"]),
)
def test_mobile_number_gives_the_same_digits_in_any_format(area_code, subscriber_number, template):
    typed_phone = template.format(area_code, subscriber_number)

    assert PhoneField().run_validation(typed_phone) == area_code + subscriber_number


@pytest.mark.parametrize(
    ("typed_name", "expected"),
    [
        ("  João   Pedro ", "João Pedro"),
        ("D'Ávila", "D'Ávila"),
        ("<b>Ana</b>", "<b>Ana</b>"),
        ("Joa\u0303o", "João"),
        ("Ana\nMaria\u00a0Silva", "Ana Maria Silva"),
        ("\u202eAna\u200b", "Ana"),
        ("Ana 👩\u200d🔧", "Ana 👩\u200d🔧"),
    ],
)
def test_name_is_normalized(typed_name, expected):
    assert NameField().run_validation(typed_name) == expected


@pytest.mark.parametrize(
    ("typed_name", "expected_code"),
    [
        ("   ", "blank"),
        ("\u200b\u200d", "blank"),
        ("a" * 41, "max_length"),
        ("An\x00a", "null_characters_not_allowed"),
    ],
)
def test_name_refusal_names_the_cause(typed_name, expected_code):
    assert get_refusal_code(NameField(), typed_name) == expected_code


def test_instant_without_offset_is_refused():
    assert get_refusal_code(InstantField(), "2027-01-09T10:00:00") == "missing_offset"


@pytest.mark.parametrize(
    ("field", "value"),
    [(InstantField(), "0001-01-01T00:00:00+03:00"), (BoundedDateField(), "9999-12-31")],
)
def test_year_out_of_range_is_refused(field, value):
    assert get_refusal_code(field, value) == "date_out_of_range"
