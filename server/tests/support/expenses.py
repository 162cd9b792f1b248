from datetime import date

from chamae.expenses.services import create_expense_group

EXPENSE_BODY = {
    "description": "Cadeira",
    "amountCents": 10000,
    "scope": "business",
    "kind": "variable",
    "method": "credit",
    "instalments": 3,
    "firstDue": "2027-01-31",
}


def create_expense(business, first_due="2027-01-05", **fields):
    defaults = {
        "description": "Aluguel",
        "amount_cents": 10000,
        "scope": "business",
        "kind": "fixed",
        "method": "pix",
        "instalments": 1,
    }
    return create_expense_group(
        business=business, first_due=date.fromisoformat(first_due), **defaults | fields
    )
