from datetime import time, timedelta

from django.utils import timezone

from chamae.appointments.models import AppointmentSource
from chamae.appointments.services.blocked_days import block_day
from chamae.appointments.services.booking import create_appointment
from chamae.businesses.models import Business
from chamae.businesses.schedule import get_day_key, to_instant

# Days from today, local time, customer, service, source and recurrence.
BOOKINGS = [
    (0, time(11, 0), "Felipe", "Corte", AppointmentSource.COUNTER, None),
    (0, time(14, 0), "Henrique", "Corte", AppointmentSource.COUNTER, 7),
    (0, time(15, 0), "Gustavo", "Corte e barba", AppointmentSource.LINK, None),
    (0, time(21, 30), "André Souza", "Barba", AppointmentSource.LINK, None),
    (1, time(9, 0), "Seu Antônio", "Corte e barba", AppointmentSource.COUNTER, 14),
    (1, time(10, 30), "Mariana", "Sobrancelha", AppointmentSource.LINK, None),
    (2, time(16, 0), "Leandro", "Corte", AppointmentSource.LINK, None),
]
BLOCKED_DAY_OFFSET = timedelta(days=10)


def add_bookings(business: Business) -> None:
    now = timezone.now()
    today = get_day_key(business, now)
    block_day(business=business, day_key=today + BLOCKED_DAY_OFFSET, reason="Curso da equipe")
    for day_offset, local_time, name, service_name, source, recurrence in BOOKINGS:
        start = to_instant(business, today + timedelta(days=day_offset), local_time)
        if start > now + timedelta(minutes=1):
            create_appointment(
                business=business,
                queue_id=business.queues.get(name="Corte").id,
                service_id=business.services.get(name=service_name).id,
                customer_name=name,
                phone="11912345678",
                start=start,
                source=source,
                recurrence=recurrence,
            )
