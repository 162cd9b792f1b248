from django.core.management.base import BaseCommand

from chamae.notifications.vapid import generate_private_key


class Command(BaseCommand):
    help = "Print a new value for VAPID_PRIVATE_KEY."

    def handle(self, *args: object, **options: object) -> None:
        self.stdout.write(generate_private_key())
