"""Expense writes. Each locks the business row, so concurrent edits of a group apply in turn."""

import uuid
from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_list_or_404, get_object_or_404

from chamae.businesses.models import Business
from chamae.businesses.services.settings import lock_business
from chamae.core.changes import publish_change
from chamae.core.errors import ConflictError, FieldError
from chamae.core.months import add_months
from chamae.expenses.instalments import get_due_date, plan_instalments
from chamae.expenses.models import Expense
from chamae.expenses.selectors import filter_month_expenses, list_copyable_expenses

MAX_MONTH_EXPENSE_COUNT = 2000
DETAIL_FIELD_NAMES = ("description", "scope", "kind", "method")


@transaction.atomic
def create_expense_group(
    *,
    business: Business,
    amount_cents: int,
    instalments: int,
    first_due: date,
    group_id: UUID | None = None,
    **details: Any,
) -> Expense:
    """Save a purchase of `amount_cents` and return its first instalment, whose id is `group_id`."""
    lock_business(business)
    group_id = group_id or uuid.uuid4()
    if Expense.objects.filter(Q(id=group_id) | Q(group_id=group_id)).exists():
        raise ConflictError("duplicate_id", f"An expense with id {group_id} exists.")
    expenses = _build_group(business, group_id, amount_cents, instalments, first_due, details)
    Expense.objects.bulk_create(expenses)
    _check_month_limit(business, first_due)
    publish_change(business.id)
    return expenses[0]


@transaction.atomic
def update_expense_group(*, business: Business, group_id: UUID, **changes: Any) -> Expense:
    """Apply `changes` to every instalment, and return the earliest one.

    A new `amount_cents` or `instalments` splits the purchase again. Otherwise each instalment
    keeps its amount, and keeps its due date unless `first_due` changes.
    """
    lock_business(business)
    expenses = get_list_or_404(business.expenses.order_by("instalment_no"), group_id=group_id)
    current_split = sum(expense.amount_cents for expense in expenses), expenses[0].instalments
    total_cents = changes.pop("amount_cents", current_split[0])
    instalment_count = changes.pop("instalments", current_split[1])
    first_due = changes.pop("first_due", expenses[0].first_due)

    if (total_cents, instalment_count) != current_split:
        details = _get_details(expenses[0]) | changes
        rebuilt = _build_group(
            business, group_id, total_cents, instalment_count, first_due, details
        )
        _reuse_instalment_ids(expenses, rebuilt)
        expenses = rebuilt
    for expense in expenses:
        if expense.first_due != first_due:
            expense.first_due = first_due
            expense.due_date = get_due_date(first_due, expense.instalment_no)
        for field_name, value in changes.items():
            setattr(expense, field_name, value)

    business.expenses.filter(group_id=group_id).delete()
    Expense.objects.bulk_create(expenses)
    publish_change(business.id)
    return expenses[0]


@transaction.atomic
def delete_expense_group(*, business: Business, group_id: UUID) -> None:
    lock_business(business)
    get_list_or_404(business.expenses, group_id=group_id)
    business.expenses.filter(group_id=group_id).delete()
    publish_change(business.id)


@transaction.atomic
def update_expense(*, business: Business, expense_id: UUID, **changes: Any) -> Expense:
    """Change one instalment and leave the rest of its group alone."""
    lock_business(business)
    expense = get_object_or_404(business.expenses, id=expense_id)
    if expense.instalments == 1 and "due_date" in changes:
        changes["first_due"] = changes["due_date"]
    expense.save_changes(**changes)
    publish_change(business.id)
    return expense


@transaction.atomic
def delete_expense(*, business: Business, expense_id: UUID) -> None:
    lock_business(business)
    get_object_or_404(business.expenses, id=expense_id).delete()
    publish_change(business.id)


@transaction.atomic
def copy_fixed_expenses(*, business: Business, month: date) -> None:
    """Copy the previous month's fixed expenses into `month`. A repeat copies nothing twice."""
    lock_business(business)
    sources = list_copyable_expenses(business, month)
    origins = business.expenses.in_bulk(
        [source.source_id for source in sources if source.source_id]
    )
    copies = []
    for source in sources:
        details = _get_details(source) | {"source_id": source.id}
        due_date = _get_copy_due_date(source, origins.get(source.source_id))
        copies += _build_group(business, uuid.uuid4(), source.amount_cents, 1, due_date, details)
    Expense.objects.bulk_create(copies)
    _check_month_limit(business, month)
    publish_change(business.id)


def _get_copy_due_date(source: Expense, origin: Expense | None) -> date:
    """`origin` is what `source` was copied from. It has the day that a short month clamped."""
    if origin and add_months(origin.due_date, 1) == source.due_date:
        return add_months(origin.due_date, 2)
    return add_months(source.due_date, 1)


def _build_group(
    business: Business,
    group_id: UUID,
    total_cents: int,
    instalment_count: int,
    first_due: date,
    details: dict[str, Any],
) -> list[Expense]:
    if total_cents < instalment_count:
        raise FieldError(
            "amount_cents",
            "amount_below_instalments",
            f"amountCents ({total_cents}) must be at least instalments ({instalment_count}).",
        )
    return [
        Expense(
            id=group_id if instalment.instalment_no == 1 else uuid.uuid4(),
            business=business,
            group_id=group_id,
            instalments=instalment_count,
            first_due=first_due,
            **instalment._asdict(),
            **details,
        )
        for instalment in plan_instalments(total_cents, instalment_count, first_due)
    ]


def _reuse_instalment_ids(old_expenses: list[Expense], new_expenses: list[Expense]) -> None:
    """Reuse each instalment number's id, which another device's pending edit may refer to."""
    old_by_number = {expense.instalment_no: expense for expense in old_expenses}
    for expense in new_expenses:
        if old := old_by_number.get(expense.instalment_no):
            expense.id, expense.created_at, expense.source_id = (
                old.id,
                old.created_at,
                old.source_id,
            )


def _get_details(expense: Expense) -> dict[str, Any]:
    return {field_name: getattr(expense, field_name) for field_name in DETAIL_FIELD_NAMES}


def _check_month_limit(business: Business, month: date) -> None:
    if filter_month_expenses(business, month).count() > MAX_MONTH_EXPENSE_COUNT:
        raise ConflictError(
            "limit_reached", f"A month holds at most {MAX_MONTH_EXPENSE_COUNT} expenses."
        )
