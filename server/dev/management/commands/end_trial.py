from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from chamae.businesses.models import Business
from chamae.businesses.services.settings import update_business


class Command(BaseCommand):
    help = "End the trial of the business that has a member with the given email."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        business = Business.objects.filter(members__user__email=email).first()
        if business is None:
            raise CommandError(f"No business has a member with the email '{email}'.")
        update_business(business=business, trial_ends_at=timezone.now())
