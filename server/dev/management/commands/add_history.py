from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from chamae.businesses.models import Business
from dev.demo.history import DEFAULT_DAY_COUNT, DEFAULT_TICKETS_PER_DAY, add_history


class Command(BaseCommand):
    help = "Add past days of tickets, registers and expenses to a business that has none."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", help="The email address of a member of the business.")
        parser.add_argument("--day-count", type=int, default=DEFAULT_DAY_COUNT)
        parser.add_argument("--tickets-per-day", type=int, default=DEFAULT_TICKETS_PER_DAY)

    def handle(self, *, email: str, day_count: int, tickets_per_day: int, **options: Any) -> None:
        business = Business.objects.filter(members__user__email=email).first()
        if business is None:
            raise CommandError(f"No business has a member with the email {email}.")
        add_history(business, day_count=day_count, tickets_per_day=tickets_per_day)
