from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from chamae.businesses.models import Business, Role
from chamae.businesses.services.settings import update_business

MAX_DAY_COUNT = 3660


class Command(BaseCommand):
    help = "Add days to a business's subscription, after any trial or paid time that is left."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("owner_email")
        parser.add_argument("--days", type=int, required=True)

    def handle(self, *args: Any, owner_email: str, days: int, **options: Any) -> None:
        if not 1 <= days <= MAX_DAY_COUNT:
            raise CommandError(f"--days must be from 1 to {MAX_DAY_COUNT}; got {days}.")
        business = Business.objects.filter(
            members__role=Role.OWNER, members__user__email=owner_email.strip().lower()
        ).first()
        if business is None:
            raise CommandError(f"No business has an owner with the email '{owner_email}'.")
        now = timezone.now()
        current_end = max(now, business.trial_ends_at, business.subscription_expires_at or now)
        expires_at = current_end + timedelta(days=days)
        update_business(business=business, subscription_expires_at=expires_at)
        self.stdout.write(f"{business.name} is active until {expires_at:%Y-%m-%d %H:%M} UTC.")
