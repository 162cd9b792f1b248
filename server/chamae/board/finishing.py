from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from chamae.businesses.models import Member
from chamae.queues.models import Ticket
from chamae.queues.services.locks import lock_ticket
from chamae.queues.services.transitions import finish_service
from chamae.registers.services.service_records import ServiceRecordFields, create_service_records


@transaction.atomic
def finish_ticket(
    *,
    member: Member,
    ticket_id: UUID,
    expected_version: int | None = None,
    service_records: Sequence[ServiceRecordFields] = (),
) -> Ticket:
    """Finish the ticket and save its payment, or do neither. Only a payment needs a register."""
    if service_records:
        # The lock order is queue, register, then the change counter that `finish_service` takes.
        ticket = lock_ticket(member.business, ticket_id, expected_version)
        create_service_records(member=member, ticket=ticket, service_records=service_records)
    return finish_service(
        business=member.business, ticket_id=ticket_id, expected_version=expected_version
    )
