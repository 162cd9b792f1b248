"""The log of who changed what in a register."""

from typing import TypedDict

from chamae.businesses.models import Member
from chamae.registers.models import CashMove, EditSubject, Register, RegisterEdit, ServiceRecord


class EntryValues(TypedDict, total=False):
    amount_cents: int
    ticket_code: str
    service_name: str
    method: str
    type: str
    note: str
    member_name: str | None


def get_service_record_values(record: ServiceRecord) -> EntryValues:
    return {
        "amount_cents": record.price_cents,
        "ticket_code": record.ticket.code,
        "service_name": record.service.name,
        "method": record.method,
    }


def get_cash_move_values(move: CashMove) -> EntryValues:
    return {
        "amount_cents": move.amount_cents,
        "type": move.type,
        "note": move.note,
        "member_name": move.member.display_name if move.member else None,
    }


def log_edit(
    *,
    locked_register: Register,
    author: Member,
    subject: EditSubject,
    before: EntryValues | None,
    after: EntryValues | None,
) -> None:
    """Store the change, and mark the register as edited if it is closed."""
    RegisterEdit.objects.create(
        register=locked_register, author=author, subject=subject, before=before, after=after
    )
    if locked_register.closed_at:
        locked_register.save_changes(edited=True)
