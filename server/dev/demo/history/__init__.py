"""Plausible past days for a business. The same arguments always give the same figures."""

from datetime import timedelta
from random import Random

from django.db import transaction
from django.utils import timezone

from chamae.businesses.models import Business
from chamae.businesses.schedule import ONE_DAY, get_day_key
from dev.demo.history.days import DayGenerator
from dev.demo.history.expenses import add_expenses

DEFAULT_DAY_COUNT = 62
DEFAULT_TICKETS_PER_DAY = 28


@transaction.atomic
def add_history(
    business: Business,
    *,
    day_count: int = DEFAULT_DAY_COUNT,
    tickets_per_day: int = DEFAULT_TICKETS_PER_DAY,
) -> None:
    """Add tickets, closed registers and expenses for the `day_count` days before today.

    `tickets_per_day` is the weekly average. The business needs an owner, a queue, a service point
    and a service, and no tickets on those days.
    """
    random = Random(0)
    today = get_day_key(business, timezone.now())
    first_day_key = today - timedelta(days=day_count)
    generator = DayGenerator(business, tickets_per_day, random)
    for day_index in range(day_count):
        generator.add_day(first_day_key + day_index * ONE_DAY)
    add_expenses(business, first_day_key, today, random)
