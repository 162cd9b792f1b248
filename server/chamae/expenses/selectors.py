from datetime import date

from django.db.models import OuterRef, QuerySet, Subquery, Sum

from chamae.businesses.models import Business
from chamae.core.months import add_months, get_month_range
from chamae.expenses.models import Expense, ExpenseKind


def filter_month_expenses(business: Business, month: date) -> QuerySet[Expense]:
    return Expense.objects.filter(business=business, due_date__range=get_month_range(month))


def annotate_group_totals(expenses: QuerySet[Expense]) -> QuerySet[Expense]:
    """Add `total_cents`, the sum of all instalments of each expense's group."""
    groups = Expense.objects.filter(group_id=OuterRef("group_id")).values("group_id")
    totals = groups.annotate(total_cents=Sum("amount_cents")).values("total_cents")
    return expenses.annotate(total_cents=Subquery(totals))


def list_copyable_expenses(business: Business, month: date) -> list[Expense]:
    """Return the previous month's fixed expenses that `month` has not received yet.

    An expense was received if it was copied, or entered again with the same description and scope.
    A purchase in instalments is never copied, because each part already falls in its own month.
    """
    current_expenses = list(filter_month_expenses(business, month))
    source_ids = {expense.source_id for expense in current_expenses}
    entered_keys = {_get_match_key(expense) for expense in current_expenses}
    fixed_expenses = filter_month_expenses(business, add_months(month, -1)).filter(
        kind=ExpenseKind.FIXED, instalments=1
    )
    return [
        expense
        for expense in fixed_expenses
        if expense.id not in source_ids and _get_match_key(expense) not in entered_keys
    ]


def _get_match_key(expense: Expense) -> tuple[str, str]:
    return expense.description.casefold(), expense.scope
