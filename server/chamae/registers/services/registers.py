"""Opening, correcting and closing. A register's row lock orders every write to its entries."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chamae.businesses.models import Business, Member
from chamae.businesses.schedule import get_day_key
from chamae.core.changes import publish_change
from chamae.core.errors import ConflictError
from chamae.registers.edits import log_edit
from chamae.registers.models import EditSubject, Register
from chamae.registers.selectors import filter_todays_registers

SUBJECT_BY_FIELD_NAME = {
    "opening_float_cents": EditSubject.OPENING_FLOAT,
    "counted_cents": EditSubject.COUNTED_AMOUNT,
}


def lock_register(business: Business, **lookup: Any) -> Register:
    registers = business.registers.select_for_update(of=["self"], no_key=True)
    return get_object_or_404(registers, **lookup)


def lock_open_register(business: Business) -> Register:
    registers = filter_todays_registers(business).filter(closed_at__isnull=True)
    register = registers.select_for_update(no_key=True).first()
    if register is None:
        raise ConflictError("register_not_open", "No register is open for today's dayKey.")
    return register


@transaction.atomic
def open_register(*, member: Member, opening_float_cents: int) -> tuple[Register, bool]:
    """Return today's open register and whether it is new. An open one keeps its float."""
    register, is_new = Register.objects.get_or_create(
        business=member.business,
        day_key=get_day_key(member.business, timezone.now()),
        closed_at=None,
        defaults={"opening_float_cents": opening_float_cents, "opened_by": member},
    )
    if is_new:
        publish_change(member.business_id)
    return register, is_new


@transaction.atomic
def close_register(*, business: Business, register_id: UUID, counted_cents: int) -> None:
    register = lock_register(business, id=register_id)
    if register.closed_at:
        raise ConflictError("register_already_closed", "The register is already closed.")
    register.save_changes(counted_cents=counted_cents, closed_at=timezone.now())
    publish_change(business.id)


@transaction.atomic
def correct_register(*, author: Member, register_id: UUID, **amounts: int) -> None:
    """Change `opening_float_cents`, or the `counted_cents` of a closed register."""
    register = lock_register(author.business, id=register_id)
    if "counted_cents" in amounts and not register.closed_at:
        raise ConflictError("register_not_closed", "An open register has no countedCents.")
    for field_name, amount_cents in amounts.items():
        previous_cents = getattr(register, field_name)
        if amount_cents != previous_cents:
            register.save_changes(**{field_name: amount_cents})
            log_edit(
                locked_register=register,
                author=author,
                subject=SUBJECT_BY_FIELD_NAME[field_name],
                before={"amount_cents": previous_cents},
                after={"amount_cents": amount_cents},
            )
    publish_change(author.business_id)
