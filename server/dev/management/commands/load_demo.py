from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from chamae.queues.selectors import filter_active_queues
from dev.demo import business as demo
from dev.demo.bookings import add_bookings
from dev.demo.history import add_history
from dev.demo.tickets import add_waiting_customers


class Command(BaseCommand):
    help = "Create the demo business if it is missing, and print its logins."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        business = demo.find_demo_business()
        if business is None:
            business = demo.create_demo_business()
            add_history(business)
            add_waiting_customers(business)
            add_bookings(business)
        self.stdout.write(f"Owner login      {demo.OWNER_EMAIL} / {demo.PASSWORD}")
        self.stdout.write(f"Attendant login  {demo.ATTENDANT_EMAIL} / {demo.PASSWORD}")
        if queue := filter_active_queues(business).first():
            self.stdout.write(f"Customer link    {queue.public_url}")
