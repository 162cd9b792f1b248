"""A month's money. An entry belongs to the month of its register's business day."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, Sum

from chamae.businesses.models import Business
from chamae.core.months import get_month_range
from chamae.expenses.models import ExpenseScope
from chamae.expenses.selectors import filter_month_expenses, list_copyable_expenses
from chamae.registers.models import CashMove, CashMoveType, ServiceRecord


@dataclass(frozen=True)
class AttendantTotals:
    # Both are None for the advances that name no member.
    id: UUID | None
    name: str | None
    takings_cents: int
    advance_cents: int


@dataclass(frozen=True)
class MonthSummary:
    month: date
    in_cents: int
    business_out_cents: int
    personal_out_cents: int
    attendants: list[AttendantTotals]
    copyable_expense_count: int

    @property
    def out_cents(self) -> int:
        return self.business_out_cents + self.personal_out_cents

    @property
    def left_cents(self) -> int:
        return self.in_cents - self.out_cents


def filter_month_service_records(business: Business, month: date) -> QuerySet[ServiceRecord]:
    return ServiceRecord.objects.filter(register_id__in=_list_register_ids(business, month))


def filter_month_cash_moves(business: Business, month: date) -> QuerySet[CashMove]:
    return CashMove.objects.filter(register_id__in=_list_register_ids(business, month))


def get_month_summary(business: Business, month: date) -> MonthSummary:
    records = filter_month_service_records(business, month)
    advances = filter_month_cash_moves(business, month).filter(type=CashMoveType.ADVANCE)
    takings_by_member = _sum_by(records, "attendant_id", "price_cents")
    advances_by_member = _sum_by(advances, "member_id", "amount_cents")
    out_by_scope = _sum_by(filter_month_expenses(business, month), "scope", "amount_cents")
    member_names = dict(business.members.values_list("id", "display_name"))
    attendants = [
        AttendantTotals(
            id=member_id,
            name=member_names.get(member_id),
            takings_cents=takings_by_member.get(member_id, 0),
            advance_cents=advances_by_member.get(member_id, 0),
        )
        for member_id in takings_by_member | advances_by_member
    ]
    attendants.sort(key=lambda totals: (totals.id is None, -totals.takings_cents, totals.name))
    return MonthSummary(
        month=month,
        in_cents=sum(takings_by_member.values()),
        business_out_cents=out_by_scope.get(ExpenseScope.BUSINESS, 0),
        personal_out_cents=out_by_scope.get(ExpenseScope.PERSONAL, 0),
        attendants=attendants,
        copyable_expense_count=len(list_copyable_expenses(business, month)),
    )


def _list_register_ids(business: Business, month: date) -> list[UUID]:
    registers = business.registers.filter(day_key__range=get_month_range(month))
    return list(registers.values_list("id", flat=True))


def _sum_by(rows: QuerySet[Any], key_column: str, cents_column: str) -> dict[Any, int]:
    return dict(rows.order_by().values_list(key_column).annotate(Sum(cents_column)))
