import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.expenses import create_expense


def copy_into_february(client):
    return client.post("/expenses/copy-fixed", {"month": "2027-02"})


def list_february(client):
    expenses = client.get("/expenses?month=2027-02").json()
    return [(row["description"], row["amountCents"], row["dueDate"]) for row in expenses]


def test_fixed_expense_is_copied_to_the_same_day_clamped_to_the_month(owner_client, business):
    create_expense(business, "2027-01-31")

    copy_into_february(owner_client)

    assert list_february(owner_client) == [("Aluguel", 10000, "2027-02-28")]


def test_variable_expense_is_not_copied(owner_client, business):
    create_expense(business, kind="variable")

    copy_into_february(owner_client)

    assert list_february(owner_client) == []


def test_last_instalment_of_a_fixed_purchase_is_not_copied(owner_client, business):
    create_expense(business, "2026-12-05", instalments=2)

    copy_into_february(owner_client)

    assert list_february(owner_client) == []


def test_expense_that_was_entered_again_is_not_copied(owner_client, business):
    create_expense(business)
    create_expense(business, "2027-02-06", description="aluguel", amount_cents=11000)

    copy_into_february(owner_client)

    assert list_february(owner_client) == [("aluguel", 11000, "2027-02-06")]


def test_renamed_copy_is_not_copied_again(owner_client, business):
    create_expense(business)
    copy_into_february(owner_client)
    business.expenses.filter(due_date="2027-02-05").update(description="Aluguel de fevereiro")

    copy_into_february(owner_client)

    assert list_february(owner_client) == [("Aluguel de fevereiro", 10000, "2027-02-05")]


@pytest.mark.django_db(transaction=True)
def test_two_devices_copying_together_copy_once(owner_client, business):
    create_expense(business)

    run_in_parallel([lambda: copy_into_february(owner_client)] * 2)

    assert list_february(owner_client) == [("Aluguel", 10000, "2027-02-05")]


@pytest.mark.parametrize("day", [28, 30, 31])
def test_copy_of_a_clamped_copy_returns_to_the_original_day(owner_client, business, day):
    create_expense(business, f"2027-01-{day}")
    copy_into_february(owner_client)

    owner_client.post("/expenses/copy-fixed", {"month": "2027-03"})

    assert owner_client.get("/expenses?month=2027-03").json()[0]["dueDate"] == f"2027-03-{day}"


def test_copy_of_an_edited_copy_keeps_the_edited_day(owner_client, business):
    create_expense(business, "2027-01-31")
    copy_into_february(owner_client)
    [copy] = owner_client.get("/expenses?month=2027-02").json()
    owner_client.patch(f"/expenses/{copy['id']}", {"dueDate": "2027-02-10"})

    owner_client.post("/expenses/copy-fixed", {"month": "2027-03"})

    assert owner_client.get("/expenses?month=2027-03").json()[0]["dueDate"] == "2027-03-10"
