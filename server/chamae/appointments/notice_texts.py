"""What staff are told when a customer books or cancels by link."""

from chamae.appointments.models import Appointment
from chamae.core.names import extract_first_name
from chamae.notifications.models import Language
from chamae.notifications.services import NoticeText


def build_booking_texts(appointment: Appointment) -> dict[Language, NoticeText]:
    return _build_texts(appointment, "Novo horário marcado", "New booking")


def build_cancellation_texts(appointment: Appointment) -> dict[Language, NoticeText]:
    return _build_texts(appointment, "Horário cancelado", "Booking cancelled")


def _build_texts(
    appointment: Appointment, portuguese_title: str, english_title: str
) -> dict[Language, NoticeText]:
    start = appointment.start.astimezone(appointment.business.zone)
    # A notice shows on a locked screen, so it holds no surname.
    first_name = extract_first_name(appointment.customer_name)
    subject = " · ".join(filter(None, [first_name, appointment.service.name]))
    return {
        Language.PORTUGUESE: NoticeText(portuguese_title, f"{subject} · {start:%d/%m às %H:%M}"),
        Language.ENGLISH: NoticeText(english_title, f"{subject} · {start:%b %d at %H:%M}"),
    }
