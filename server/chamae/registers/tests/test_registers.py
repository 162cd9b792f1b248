import uuid
from datetime import date, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from chamae.businesses.models import Business
from chamae.registers.models import CashMove, PixAccount, Register, RegisterEdit, ServiceRecord
from tests.support.clients import get_error, get_field_errors
from tests.support.clock import sao_paulo_time
from tests.support.concurrency import run_in_parallel
from tests.support.deletion import run_purge
from tests.support.factories import PASSWORD, set_daily_hours
from tests.support.registers import create_register


def create_past_registers(owner, day_count):
    Register.objects.bulk_create(
        Register(
            business=owner.business,
            opened_by=owner,
            day_key=date(2027, 1, 8) - timedelta(days=day_offset),
            opening_float_cents=0,
            counted_cents=0,
            closed_at=sao_paulo_time("2027-01-08 19:00") - timedelta(days=day_offset),
        )
        for day_offset in range(day_count)
    )


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


def test_expected_drawer_is_float_plus_cash_minus_withdrawal(owner_client, add_sale, add_cash_move):
    add_sale(price_cents=4000, method="cash")
    add_cash_move("withdrawal", 3000)

    assert owner_client.get("/register").json()["expectedCents"] == 11000


def test_only_cash_enters_the_drawer(register, add_sale, read_register):
    for method, price_cents in {"cash": 100, "pix": 200, "debit": 400, "credit": 800}.items():
        add_sale(price_cents=price_cents, method=method)

    body = read_register()

    assert body["takingsCentsByMethod"] == {"cash": 100, "pix": 200, "debit": 400, "credit": 800}
    assert (body["takingsCents"], body["expectedCents"]) == (1500, 10100)


def test_closing_stores_the_count_and_reports_the_difference(close_register):
    body = close_register(9550).json()

    assert (body["state"], body["countedCents"], body["differenceCents"]) == ("closed", 9550, -450)


def test_second_closing_is_refused_and_keeps_the_count(close_register, read_register):
    close_register(9550)

    assert get_error(close_register(1)) == (409, "register_already_closed")
    assert read_register()["countedCents"] == 9550


def test_current_register_is_not_found_before_opening(owner_client):
    assert get_error(owner_client.get("/register")) == (404, "register_not_open")


def test_opening_an_open_register_keeps_its_float(owner_client, register):
    response = owner_client.post("/register", {"openingFloatCents": 500})

    assert (response.status_code, response.json()["openingFloatCents"]) == (200, 10000)


@pytest.mark.django_db(transaction=True)
def test_two_devices_opening_together_get_one_register(owner_client, attendant_client):
    responses = run_in_parallel(
        [
            lambda: owner_client.post("/register", {"openingFloatCents": 10000}),
            lambda: attendant_client.post("/register", {"openingFloatCents": 5000}),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 201]
    assert {response.json()["id"] for response in responses} == {str(Register.objects.get().id)}


def test_opening_after_closing_starts_a_new_register(owner_client, close_register):
    close_register(10000)

    owner_client.post("/register", {"openingFloatCents": 2000})

    body = owner_client.get("/register").json()
    assert (body["state"], body["expectedCents"]) == ("open", 2000)


def test_negative_float_is_refused(owner_client):
    response = owner_client.post("/register", {"openingFloatCents": -1})

    assert get_field_errors(response) == {"openingFloatCents": "min_value"}


def test_attendant_reads_no_amount_when_opening_or_on_a_replay(
    attendant_client, register, add_sale
):
    add_sale()
    key = uuid.uuid4()

    bodies = [
        attendant_client.post("/register", {"openingFloatCents": 0}, idempotency_key=key).json()
        for _ in range(2)
    ]

    assert bodies == [{"id": str(register.id), "dayKey": "2027-01-09", "state": "open"}] * 2


def test_status_holds_no_amount(attendant_client, register):
    assert attendant_client.get("/register/status").json() == {"isOpen": True, "pixAccount": None}


def test_register_left_open_stays_uncounted_on_the_next_day(owner_client, register, clock):
    clock.move_to(sao_paulo_time("2027-01-10 09:00"))

    [unclosed] = owner_client.get("/register/history?state=open").json()["results"]

    assert (unclosed["dayKey"], unclosed["countedCents"]) == ("2027-01-09", None)
    assert owner_client.get("/register/status").json()["isOpen"] is False


def test_late_evening_register_has_the_local_date(owner, clock):
    clock.move_to(sao_paulo_time("2027-01-31 22:30"))

    assert create_register(owner).day_key == date(2027, 1, 31)


def test_register_stays_open_while_the_shift_runs_past_midnight(
    business, owner_client, register, clock
):
    set_daily_hours(business, "09:00", "02:00")

    clock.move_to(sao_paulo_time("2027-01-10 01:30"))

    assert owner_client.get("/register").json()["id"] == str(register.id)


def test_history_pages_run_from_newest_to_oldest(owner, owner_client):
    create_past_registers(owner, 31)

    first_page = owner_client.get("/register/history").json()
    second_page = owner_client.get(first_page["next"].split("/api/v1")[1]).json()

    assert (len(first_page["results"]), first_page["results"][0]["dayKey"]) == (30, "2027-01-08")
    assert [summary["dayKey"] for summary in second_page["results"]] == ["2026-12-09"]


@pytest.mark.parametrize("path", ["/register", "/register/history", "/register/status"])
def test_query_count_is_constant_in_the_row_count(
    path, owner, owner_client, attendant, add_sale, add_cash_move
):
    def add_entries():
        owner_client.patch(f"/service-records/{add_sale().id}", {"method": "pix"})
        add_cash_move("advance", memberId=attendant.id)

    add_entries()
    initial_count = count_queries(owner_client, path)
    create_past_registers(owner, 1095)
    for _ in range(5):
        add_entries()

    assert count_queries(owner_client, path) == initial_count


def test_owner_account_deletion_removes_all_register_data(
    business, owner_client, attendant, add_sale, add_cash_move
):
    owner_client.patch(f"/service-records/{add_sale().id}", {"method": "pix"})
    add_cash_move("advance", memberId=attendant.id)
    PixAccount.objects.create(business=business, key_type="email", key="diego@example.com")

    response = owner_client.post("/auth/delete-account", {"password": PASSWORD})
    run_purge()

    assert response.status_code == 204
    models = [Business, Register, ServiceRecord, CashMove, RegisterEdit, PixAccount]
    assert [model.objects.count() for model in models] == [0, 0, 0, 0, 0, 0]


def test_attendant_account_deletion_keeps_their_takings(
    attendant_client, register, add_sale, read_register
):
    add_sale()

    response = attendant_client.post("/auth/delete-account", {"password": PASSWORD})

    assert (response.status_code, read_register()["takingsCents"]) == (204, 4000)
