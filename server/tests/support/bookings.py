from chamae.appointments.models import Appointment
from chamae.appointments.services.booking import create_appointment
from tests.support.clock import sao_paulo_time
from tests.support.factories import set_daily_hours


def enable_agenda(business):
    """Turn the module on, with hours from 09:00 to 18:00 and lunch from 12:00 to 13:00."""
    business.save_changes(agenda_enabled=True)
    set_daily_hours(business, "09:00", "18:00", "12:00", "13:00")


def create_booking(queue, service, local_start="2027-01-09 14:00", **fields):
    return create_appointment(
        business=queue.business,
        queue_id=queue.id,
        service_id=service.id,
        start=sao_paulo_time(local_start),
        **{"customer_name": "Henrique", "source": "counter", **fields},
    )


def build_booking_body(queue, service, local_start="2027-01-09 14:00", **fields):
    return {
        "queueId": queue.id,
        "serviceId": service.id,
        "customerName": "Henrique",
        "start": sao_paulo_time(local_start).isoformat(),
        **fields,
    }


def list_active_starts(business):
    """Return the local start of each uncancelled booking, as "01-09 14:00"."""
    appointments = Appointment.objects.filter(business=business, cancelled_at__isnull=True)
    starts = appointments.order_by("start").values_list("start", flat=True)
    return [f"{start.astimezone(business.zone):%m-%d %H:%M}" for start in starts]
