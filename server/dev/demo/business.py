"""The demo barbershop and its test logins."""

from datetime import timedelta

from django.utils import timezone

from chamae.businesses.models import Business, Service, ServicePoint
from chamae.businesses.services import catalog, membership
from chamae.businesses.services.settings import update_business
from chamae.queues.services.queues import create_queue

OWNER_EMAIL = "dono@chamae.test"
ATTENDANT_EMAIL = "atendente@chamae.test"
PASSWORD = "fila-de-teste"

SERVICES = [
    ("Corte", 4000, 30),
    ("Barba", 2500, 20),
    ("Corte e barba", 6000, 45),
    ("Sobrancelha", 1500, 15),
]


def find_demo_business() -> Business | None:
    return Business.objects.filter(members__user__email=OWNER_EMAIL).first()


def create_demo_business() -> Business:
    membership.sign_up(email=OWNER_EMAIL, password=PASSWORD, display_name="Diego")
    business = Business.objects.get(members__user__email=OWNER_EMAIL)
    membership.sign_up(
        email=ATTENDANT_EMAIL,
        password=PASSWORD,
        display_name="Paula",
        invite_code=membership.create_invite(business=business).code,
    )
    update_business(
        business=business,
        name="Barbearia Aurora",
        agenda_enabled=True,
        register_enabled=True,
        expenses_enabled=True,
        subscription_expires_at=timezone.now() + timedelta(days=365),
        # Open around the clock, so that the join link works whenever a developer tries it.
        opening_hours=[
            {
                "weekday": weekday,
                "open": "00:00",
                "close": "00:00",
                "lunch_start": "12:00",
                "lunch_end": "13:00",
            }
            for weekday in range(7)
        ],
    )
    business.service_points.update(name="Cadeira 1")
    for name in ("Cadeira 2", "Cadeira 3"):
        catalog.create_item(model=ServicePoint, business=business, name=name)
    for name, price_cents, duration_min in SERVICES:
        catalog.create_item(
            model=Service,
            business=business,
            name=name,
            price_cents=price_cents,
            duration_min=duration_min,
        )
    for name in ("Corte", "Barba", "Manicure"):
        create_queue(business=business, name=name)
    return business
