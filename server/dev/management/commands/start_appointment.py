from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction
from django.utils import timezone

from chamae.appointments.models import Appointment
from chamae.core.changes import publish_change


class Command(BaseCommand):
    help = "Move an appointment that has no ticket so that it starts now. It issues no ticket."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("appointment_id", type=UUID)

    @transaction.atomic
    def handle(self, *args: Any, appointment_id: UUID, **options: Any) -> None:
        appointment = Appointment.objects.filter(id=appointment_id, ticket__isnull=True).first()
        if appointment is None:
            raise CommandError(f"No appointment without a ticket has the id {appointment_id}.")
        now = timezone.now()
        appointment.save_changes(start=now, end=now + appointment.duration)
        publish_change(appointment.business_id)
