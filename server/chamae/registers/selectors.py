from uuid import UUID

from django.db.models import F, OuterRef, Prefetch, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chamae.businesses.models import Business
from chamae.businesses.schedule import get_day_key
from chamae.core.payments import PaymentMethod
from chamae.registers.models import CashMove, CashMoveType, Register, RegisterEdit, ServiceRecord

SERVICE_RECORD_RELATIONS = ("ticket", "service", "attendant")


def filter_todays_registers(business: Business) -> QuerySet[Register]:
    return business.registers.filter(day_key=get_day_key(business, timezone.now()))


def find_current_register_id(business: Business) -> UUID | None:
    """Return today's open register, or else the one closed last today."""
    registers = filter_todays_registers(business).order_by(F("closed_at").desc(nulls_first=True))
    return registers.values_list("id", flat=True).first()


def filter_registers_with_totals(business: Business) -> QuerySet[Register]:
    """Annotate each register with its totals, which are never stored."""
    service_records = ServiceRecord.objects.all()
    registers: QuerySet[Register] = business.registers.annotate(
        **{
            f"{method}_cents": _sum_entries(service_records.filter(method=method), "price_cents")
            for method in PaymentMethod
        },
        **{
            f"{move_type}_cents": _sum_entries(
                CashMove.objects.filter(type=move_type), "amount_cents"
            )
            for move_type in CashMoveType
        },
        takings_cents=_sum_entries(service_records, "price_cents"),
        expected_cents=(
            F("opening_float_cents") + F("cash_cents") - F("withdrawal_cents") - F("advance_cents")
        ),
        difference_cents=F("counted_cents") - F("expected_cents"),
    )
    return registers


def get_register_detail(business: Business, register_id: UUID) -> Register:
    """Return the register with its totals, entries and edits, each list newest first."""
    service_records = ServiceRecord.objects.select_related(*SERVICE_RECORD_RELATIONS)
    registers = (
        filter_registers_with_totals(business)
        .select_related("opened_by")
        .prefetch_related(
            Prefetch("service_records", service_records.order_by("-created_at", "id")),
            Prefetch(
                "cash_moves", CashMove.objects.select_related("member").order_by("-created_at")
            ),
            Prefetch(
                "edits", RegisterEdit.objects.select_related("author").order_by("-created_at")
            ),
        )
    )
    return get_object_or_404(registers, id=register_id)


def get_service_record(business: Business, record_id: UUID) -> ServiceRecord:
    records = ServiceRecord.objects.select_related(*SERVICE_RECORD_RELATIONS)
    return get_object_or_404(records, id=record_id, register__business=business)


def get_cash_move(business: Business, move_id: UUID) -> CashMove:
    moves = CashMove.objects.select_related("member")
    return get_object_or_404(moves, id=move_id, register__business=business)


def _sum_entries(entries: QuerySet[ServiceRecord] | QuerySet[CashMove], column: str) -> Coalesce:
    totals = entries.filter(register=OuterRef("id")).values("register").annotate(total=Sum(column))
    return Coalesce(Subquery(totals.values("total")), 0)
