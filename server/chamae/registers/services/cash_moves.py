import uuid
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chamae.businesses.models import Business, Member
from chamae.core.changes import publish_change
from chamae.core.errors import ConflictError
from chamae.registers.edits import get_cash_move_values, log_edit
from chamae.registers.models import CashMove, CashMoveType, EditSubject
from chamae.registers.selectors import get_cash_move
from chamae.registers.services.registers import lock_register


@transaction.atomic
def create_cash_move(
    *,
    author: Member,
    register_id: UUID,
    move_id: UUID | None = None,
    created_at: datetime | None = None,
    member_id: UUID | None = None,
    **fields: Any,
) -> CashMove:
    """`move_id` and `created_at` come from a device that may have been offline.

    A closed register accepts the move as an edit, so a late or forgotten one is never lost.
    """
    register = lock_register(author.business, id=register_id)
    if move_id and CashMove.objects.filter(id=move_id).exists():
        raise ConflictError("duplicate_id", f"A cash move with id {move_id} exists.")
    now = timezone.now()
    move = CashMove.objects.create(
        id=move_id or uuid.uuid4(),
        register=register,
        created_at=max(register.created_at, min(created_at or now, now)),
        member=_find_recipient(author.business, fields["type"], member_id),
        edited=register.closed_at is not None,
        **fields,
    )
    if register.closed_at:
        log_edit(
            locked_register=register,
            author=author,
            subject=EditSubject.CASH_MOVE,
            before=None,
            after=get_cash_move_values(move),
        )
    publish_change(author.business_id)
    return move


@transaction.atomic
def update_cash_move(*, author: Member, move_id: UUID, **changes: Any) -> CashMove:
    register = lock_register(author.business, cash_moves__id=move_id)
    move = get_cash_move(author.business, move_id)
    changes["member"] = _find_recipient(
        author.business, changes.get("type", move.type), changes.pop("member_id", move.member_id)
    )
    if any(getattr(move, name) != value for name, value in changes.items()):
        before = get_cash_move_values(move)
        move.save_changes(**changes, edited=True)
        log_edit(
            locked_register=register,
            author=author,
            subject=EditSubject.CASH_MOVE,
            before=before,
            after=get_cash_move_values(move),
        )
        publish_change(author.business_id)
    return move


@transaction.atomic
def delete_cash_move(*, author: Member, move_id: UUID) -> None:
    register = lock_register(author.business, cash_moves__id=move_id)
    move = get_cash_move(author.business, move_id)
    log_edit(
        locked_register=register,
        author=author,
        subject=EditSubject.CASH_MOVE,
        before=get_cash_move_values(move),
        after=None,
    )
    move.delete()
    publish_change(author.business_id)


def _find_recipient(business: Business, move_type: str, member_id: UUID | None) -> Member | None:
    """Only an advance names a member, who may since have left the business."""
    if move_type != CashMoveType.ADVANCE or member_id is None:
        return None
    return get_object_or_404(Member, business=business, id=member_id)
