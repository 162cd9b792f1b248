from uuid import UUID

from chamae.appointments.models import Appointment
from chamae.appointments.selectors import get_appointment
from chamae.businesses.models import Business
from chamae.queues.services.locks import lock_all_queues


def lock_appointment(business: Business, appointment_id: UUID) -> Appointment:
    """Lock every queue, because a move and a series can span queues, then load the appointment."""
    lock_all_queues(business)
    return get_appointment(business, appointment_id)
