"""The use cases that span the queue and the agenda."""

from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from chamae.appointments.models import Appointment
from chamae.appointments.services.booking import release_queue
from chamae.appointments.services.tickets import issue_due_tickets
from chamae.businesses.models import Business, Member
from chamae.queues.models import Ticket
from chamae.queues.services.queues import archive_queue
from chamae.queues.services.transitions import call_next_ticket
from chamae.queues.wait_estimate.inputs import WaitingTicket


def call_next_customer(*, member: Member, queue_id: UUID, service_point_id: UUID) -> Ticket:
    """Issue due booking tickets first, so that the order is right with no worker running."""
    issue_due_tickets(business=member.business, queue_id=queue_id)
    return call_next_ticket(member=member, queue_id=queue_id, service_point_id=service_point_id)


@transaction.atomic
def archive_unbooked_queue(*, business: Business, queue_id: UUID) -> None:
    release_queue(business=business, queue_id=queue_id)
    archive_queue(business=business, queue_id=queue_id)


def list_upcoming_bookings(appointments: Iterable[Appointment]) -> list[WaitingTicket]:
    """Return the appointments that have no ticket yet, as the wait estimator takes them."""
    return [
        WaitingTicket(
            id=appointment.id,
            queue_id=appointment.queue_id,
            enqueued_at=appointment.start,
            scheduled_at=appointment.start,
            duration_minutes=appointment.duration_min,
        )
        for appointment in appointments
        if appointment.ticket_id is None
    ]
