from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, Password

from chamae.accounts.models import User
from chamae.businesses.models import Business, Member, Service, ServicePoint
from chamae.queues.services import transitions
from chamae.queues.services.joining import join_queue

PASSWORD = "tesoura-afiada"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = Password(PASSWORD)
    display_name = "Diego"


class BusinessFactory(DjangoModelFactory):
    class Meta:
        model = Business

    name = "Barbearia Aurora"
    trial_ends_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=14))


class MemberFactory(DjangoModelFactory):
    class Meta:
        model = Member

    business = factory.SubFactory(BusinessFactory)
    user = factory.SubFactory(UserFactory)
    role = "owner"
    display_name = "Diego"


class ServicePointFactory(DjangoModelFactory):
    class Meta:
        model = ServicePoint

    name = factory.Sequence(lambda index: f"Mesa {index}")


class ServiceFactory(DjangoModelFactory):
    class Meta:
        model = Service

    name = factory.Sequence(lambda index: f"Serviço {index}")
    price_cents = 4000
    duration_min = 30


def set_daily_hours(business, open_time, close_time, lunch_start=None, lunch_end=None):
    hours = {
        "open": open_time,
        "close": close_time,
        "lunch_start": lunch_start,
        "lunch_end": lunch_end,
    }
    business.save_changes(opening_hours=[{"weekday": weekday, **hours} for weekday in range(7)])


def create_ticket(queue, name="Ana", source="counter", **fields):
    return join_queue(
        business=queue.business, queue_id=queue.id, source=source, name=name, **fields
    )


def create_called_ticket(queue, member, service_point, **fields):
    ticket = create_ticket(queue, **fields)
    return transitions.call_ticket(
        member=member, ticket_id=ticket.id, service_point_id=service_point.id
    )


def create_ticket_in_service(queue, member, service_point, **fields):
    ticket = create_called_ticket(queue, member, service_point, **fields)
    return transitions.start_service(business=queue.business, ticket_id=ticket.id)
