from uuid import UUID

from chamae.appointments.models import Appointment
from chamae.appointments.selectors import get_appointment
from chamae.businesses.models import Business
from chamae.queues.selectors import filter_active_queues


def lock_all_queues(business: Business) -> None:
    """Lock the queues in id order, as every transaction that locks several of them does."""
    queues = filter_active_queues(business).order_by("id").select_for_update(no_key=True)
    list(queues.values_list("id"))


def lock_appointment(business: Business, appointment_id: UUID) -> Appointment:
    """Lock every queue, because a move and a series can span queues, then load the appointment."""
    lock_all_queues(business)
    return get_appointment(business, appointment_id)
