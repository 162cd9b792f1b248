import pytest

from chamae.appointments.notice_texts import build_booking_texts
from tests.support.bookings import create_booking


@pytest.mark.parametrize(
    ("customer_name", "expected_body"),
    [
        ("Dona Lúcia Prado", "Dona Lúcia · Corte · 09/01 às 14:00"),
        ("Ana,11912345678", "Ana · Corte · 09/01 às 14:00"),
        ("11912345678", "Corte · 09/01 às 14:00"),
    ],
)
def test_booking_notice_holds_only_the_first_name(queue, service, customer_name, expected_body):
    appointment = create_booking(queue, service, customer_name=customer_name)

    assert build_booking_texts(appointment)["pt-BR"].body == expected_body
