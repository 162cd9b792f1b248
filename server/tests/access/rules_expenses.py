from tests.access.rule import Rule, allow_owner
from tests.support.expenses import EXPENSE_BODY, create_expense


def arrange_expense(shop):
    expense = create_expense(shop.business, instalments=3)
    return {"expense_id": expense.id, "group_id": expense.group_id, "body": {"amountCents": 5000}}


RULES = [
    Rule(
        "GET",
        "/expenses",
        allow_owner(200, other_owner=200),
        lambda shop: {"query": {"month": "2027-01"}},
    ),
    Rule(
        "POST", "/expenses", allow_owner(201, other_owner=201), lambda shop: {"body": EXPENSE_BODY}
    ),
    Rule(
        "POST",
        "/expenses/copy-fixed",
        allow_owner(204, other_owner=204),
        lambda shop: {"body": {"month": "2027-01"}},
    ),
    Rule("PATCH", "/expenses/{expense_id}", allow_owner(200), arrange_expense),
    Rule("DELETE", "/expenses/{expense_id}", allow_owner(204), arrange_expense),
    Rule("PATCH", "/expense-groups/{group_id}", allow_owner(200), arrange_expense),
    Rule("DELETE", "/expense-groups/{group_id}", allow_owner(204), arrange_expense),
]
