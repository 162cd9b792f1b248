import uuid

import pytest

from chamae.businesses.services.membership import delete_account
from chamae.expenses import services
from chamae.expenses.models import Expense
from tests.support.clients import get_error, get_field_errors
from tests.support.deletion import run_purge
from tests.support.expenses import EXPENSE_BODY, create_expense
from tests.support.factories import PASSWORD, BusinessFactory


@pytest.fixture
def purchase(owner_client):
    """The three instalments of R$ 100,00 from 31 January."""
    owner_client.post("/expenses", EXPENSE_BODY)
    return list_expenses(owner_client)


def list_expenses(client):
    months = ("2027-01", "2027-02", "2027-03", "2027-04")
    return [row for month in months for row in client.get(f"/expenses?month={month}").json()]


def list_values(client, field_name):
    return [expense[field_name] for expense in list_expenses(client)]


def update_group(client, purchase, changes):
    return client.patch(f"/expense-groups/{purchase[0]['groupId']}", changes)


def test_100_reais_in_three_instalments_lists_one_part_in_each_month(owner_client, purchase):
    amounts_by_month = [
        [row["amountCents"] for row in owner_client.get(f"/expenses?month={month}").json()]
        for month in ("2026-12", "2027-01", "2027-02", "2027-03", "2027-04")
    ]

    assert amounts_by_month == [[], [3334], [3333], [3333], []]


def test_instalments_from_31_january_fall_on_each_months_last_day(purchase):
    assert [row["dueDate"] for row in purchase] == ["2027-01-31", "2027-02-28", "2027-03-31"]


def test_create_answers_with_the_first_instalment_under_the_clients_id(owner_client, business):
    expense_id = str(uuid.uuid4())

    response = owner_client.post("/expenses", EXPENSE_BODY | {"id": expense_id})

    assert response.json() == {
        **EXPENSE_BODY,
        "id": expense_id,
        "businessId": str(business.id),
        "groupId": expense_id,
        "amountCents": 3334,
        "totalCents": 10000,
        "instalmentNo": 1,
        "dueDate": "2027-01-31",
    }


def test_create_refuses_an_id_in_use(owner_client, purchase):
    response = owner_client.post("/expenses", EXPENSE_BODY | {"id": purchase[1]["id"]})

    assert get_error(response) == (409, "duplicate_id")


def test_retried_create_saves_the_purchase_once(owner_client):
    idempotency_key = uuid.uuid4()

    for _ in range(2):
        owner_client.post("/expenses", EXPENSE_BODY, idempotency_key=idempotency_key)

    assert Expense.objects.count() == 3


@pytest.mark.parametrize(
    ("field_name", "value", "code"),
    [
        ("description", "   ", "blank"),
        ("description", "a" * 81, "max_length"),
        ("amountCents", 0, "min_value"),
        ("amountCents", 2, "amount_below_instalments"),
        ("amountCents", 100_000_001, "max_value"),
        ("instalments", 0, "min_value"),
        ("instalments", 25, "max_value"),
        ("method", "cheque", "invalid_choice"),
        ("firstDue", "2027-02-30", "invalid"),
        ("firstDue", "9999-12-01", "date_out_of_range"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_saved(owner_client, field_name, value, code):
    response = owner_client.post("/expenses", EXPENSE_BODY | {field_name: value})

    assert get_field_errors(response) == {field_name: code}
    assert not Expense.objects.exists()


@pytest.mark.parametrize("month", ["2027-13", "2027-01-05", "janeiro", "0001-01"])
def test_list_refuses_an_invalid_month(owner_client, month):
    assert list(get_field_errors(owner_client.get(f"/expenses?month={month}"))) == ["month"]


def test_create_refuses_a_full_month(owner_client, business, monkeypatch):
    monkeypatch.setattr(services, "MAX_MONTH_EXPENSE_COUNT", 1)
    create_expense(business)

    assert get_error(owner_client.post("/expenses", EXPENSE_BODY)) == (409, "limit_reached")
    assert Expense.objects.count() == 1


def test_list_omits_other_businesses(owner_client):
    create_expense(BusinessFactory())

    assert list_expenses(owner_client) == []


@pytest.mark.parametrize("expense_count", [1, 20])
def test_list_query_count_is_constant(
    owner_client, business, expense_count, django_assert_num_queries
):
    for _ in range(expense_count):
        create_expense(business, instalments=2)

    with django_assert_num_queries(2):
        owner_client.get("/expenses?month=2027-01")


def test_editing_one_instalment_leaves_the_others(owner_client, purchase):
    owner_client.patch(f"/expenses/{purchase[1]['id']}", {"amountCents": 4000})

    assert list_values(owner_client, "amountCents") == [3334, 4000, 3333]
    assert list_values(owner_client, "totalCents") == [10667, 10667, 10667]


def test_moving_a_single_payment_moves_its_first_due(owner_client, business):
    expense = create_expense(business)

    response = owner_client.patch(f"/expenses/{expense.id}", {"dueDate": "2027-02-10"})

    assert response.json()["firstDue"] == "2027-02-10"


def test_new_total_splits_the_purchase_again(owner_client, purchase):
    update_group(owner_client, purchase, {"amountCents": 20000})

    assert list_values(owner_client, "amountCents") == [6668, 6666, 6666]


@pytest.mark.parametrize(("count", "expected"), [(2, [5000, 5000]), (4, [2500, 2500, 2500, 2500])])
def test_new_instalment_count_keeps_the_total(owner_client, purchase, count, expected):
    update_group(owner_client, purchase, {"instalments": count})

    assert list_values(owner_client, "amountCents") == expected


def test_splitting_again_keeps_the_instalment_ids(owner_client, purchase):
    update_group(owner_client, purchase, {"amountCents": 20000})

    assert list_values(owner_client, "id") == [row["id"] for row in purchase]


def test_new_first_due_moves_every_instalment(owner_client, purchase):
    update_group(owner_client, purchase, {"firstDue": "2027-02-10"})

    assert list_values(owner_client, "dueDate") == ["2027-02-10", "2027-03-10", "2027-04-10"]


def test_renaming_the_purchase_keeps_an_edited_instalments_amount(owner_client, purchase):
    owner_client.patch(f"/expenses/{purchase[1]['id']}", {"amountCents": 4000})

    update_group(owner_client, purchase, {"description": "Poltrona", "amountCents": 10667})

    assert list_values(owner_client, "description") == ["Poltrona"] * 3
    assert list_values(owner_client, "amountCents") == [3334, 4000, 3333]


def test_refused_purchase_edit_changes_nothing(owner_client, purchase):
    response = update_group(owner_client, purchase, {"description": "Poltrona", "amountCents": 1})

    assert get_field_errors(response) == {"amountCents": "amount_below_instalments"}
    assert list_expenses(owner_client) == purchase


def test_deleting_one_instalment_leaves_the_others(owner_client, purchase):
    owner_client.delete(f"/expenses/{purchase[0]['id']}")

    assert list_values(owner_client, "instalmentNo") == [2, 3]


def test_deleting_the_purchase_deletes_every_instalment(owner_client, purchase):
    owner_client.delete(f"/expense-groups/{purchase[0]['groupId']}")

    assert list_expenses(owner_client) == []


def test_deleting_the_owners_account_deletes_the_expenses(owner, purchase):
    delete_account(user=owner.user, password=PASSWORD)
    run_purge()

    assert not Expense.objects.exists()
