from collections.abc import Collection, Sequence
from typing import Any, TypedDict
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from chamae.businesses.models import Business, Member
from chamae.core.changes import publish_change
from chamae.queues.models import Ticket
from chamae.registers.edits import get_service_record_values, log_edit
from chamae.registers.models import EditSubject, ServiceRecord
from chamae.registers.selectors import get_service_record
from chamae.registers.services.registers import lock_open_register, lock_register


class ServiceRecordFields(TypedDict):
    service_id: UUID
    price_cents: int
    method: str


def create_service_records(
    *, member: Member, ticket: Ticket, service_records: Sequence[ServiceRecordFields]
) -> None:
    """Add to today's open register, in the caller's transaction. The caller publishes the change.

    The takings go to whoever called the ticket, even when another member takes the payment.
    """
    register = lock_open_register(member.business)
    _check_services_exist(member.business, {fields["service_id"] for fields in service_records})
    now = timezone.now()
    ServiceRecord.objects.bulk_create(
        ServiceRecord(
            register=register,
            ticket=ticket,
            attendant_id=ticket.attendant_id or member.id,
            created_at=now,
            **fields,
        )
        for fields in service_records
    )


@transaction.atomic
def update_service_record(*, author: Member, record_id: UUID, **changes: Any) -> ServiceRecord:
    register = lock_register(author.business, service_records__id=record_id)
    record = get_service_record(author.business, record_id)
    if "service_id" in changes:
        _check_services_exist(author.business, [changes["service_id"]])
    if any(getattr(record, name) != value for name, value in changes.items()):
        before = get_service_record_values(record)
        record.save_changes(**changes, edited=True)
        log_edit(
            locked_register=register,
            author=author,
            subject=EditSubject.SERVICE_RECORD,
            before=before,
            after=get_service_record_values(record),
        )
        publish_change(author.business_id)
    return record


@transaction.atomic
def delete_service_record(*, author: Member, record_id: UUID) -> None:
    register = lock_register(author.business, service_records__id=record_id)
    record = get_service_record(author.business, record_id)
    log_edit(
        locked_register=register,
        author=author,
        subject=EditSubject.SERVICE_RECORD,
        before=get_service_record_values(record),
        after=None,
    )
    record.delete()
    publish_change(author.business_id)


def _check_services_exist(business: Business, service_ids: Collection[UUID]) -> None:
    # An archived service counts: it may have been deleted while the payment was being typed.
    if business.services.filter(id__in=service_ids).count() != len(service_ids):
        raise Http404
