import csv
import io

import pytest

from chamae.core.payments import PaymentMethod
from chamae.expenses.models import ExpenseKind, ExpenseScope
from chamae.queues.models import TicketSource, TicketState
from chamae.queues.tasks import erase_expired_ticket_data
from chamae.registers.models import CashMoveType
from chamae.reports.exports.labels import get_labels
from chamae.reports.exports.tables import TABLES
from tests.support.clients import create_client, get_field_errors
from tests.support.clock import sao_paulo_time
from tests.support.expenses import create_expense
from tests.support.factories import MemberFactory


def read_export(client, table, month="2027-01", language="pt-BR"):
    response = client.get(f"/export?table={table}&month={month}&language={language}")
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")), delimiter=";"))


def test_file_has_a_bom_semicolons_accents_and_decimal_commas(owner_client, business):
    create_expense(business, description="Água", amount_cents=123405, method="debit")

    response = owner_client.get("/export?table=expenses&month=2027-01")

    assert response["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content.decode() == (
        '\ufeff"Vencimento";"Descrição";"Conta";"Tipo";"Forma de pagamento";"Parcela";'
        '"Total de parcelas";"Valor (R$)"\r\n'
        '"05/01/2027";"Água";"Negócio";"Fixa";"Débito";"1";"1";"1234,05"\r\n'
    )


def test_takings_row_uses_local_time(owner_client, add_sale):
    add_sale("2027-01-31 22:30", price_cents=5, edited=True)

    assert read_export(owner_client, "takings") == [
        {
            "Data": "31/01/2027",
            "Hora": "22:30",
            "Senha": "A001",
            "Cliente": "Ana",
            "Serviço": "Corte",
            "Atendente": "Diego",
            "Forma de pagamento": "PIX",
            "Valor (R$)": "0,05",
            "Editado": "Sim",
        }
    ]


def test_cash_move_row_names_the_recipient_in_english(owner_client, attendant, add_cash_move):
    add_cash_move(member=attendant, note="Ônibus")

    assert read_export(owner_client, "cashMoves", language="en") == [
        {
            "Date": "09/01/2027",
            "Time": "09:00",
            "Type": "Advance",
            "Paid to": "Paula",
            "Note": "Ônibus",
            "Amount (R$)": "50,00",
            "Edited": "No",
        }
    ]


def test_ticket_row_has_no_phone_or_priority_reason(owner_client, add_ticket):
    add_ticket(
        phone="11912345678",
        priority=True,
        priority_reason="pregnant",
        finished_at=sao_paulo_time("2027-01-09 09:40"),
    )

    assert read_export(owner_client, "tickets") == [
        {
            "Data": "09/01/2027",
            "Fila": "Corte",
            "Senha": "A001",
            "Cliente": "Ana",
            "Preferencial": "Sim",
            "Origem": "Balcão",
            "Situação": "Atendido",
            "Entrada": "09:00",
            "Chamada": "09:10",
            "Fim": "09:40",
            "Espera (min)": "10",
            "Ponto de atendimento": "Cadeira 1",
            "Atendente": "Diego",
        }
    ]


@pytest.mark.parametrize("name", ["=1+1", "+55 11", "-2+3", "@Ana", "\uff1d1+1"])
def test_name_that_starts_like_a_formula_stays_text(owner_client, add_ticket, name):
    add_ticket(name=name)

    assert read_export(owner_client, "tickets")[0]["Cliente"] == f"'{name}"


def test_separators_and_quotes_stay_inside_their_cell(owner_client, business):
    create_expense(business, description='Tesoura 6";=1+1,=2')

    assert read_export(owner_client, "expenses")[0]["Descrição"] == 'Tesoura 6";=1+1,=2'


@pytest.mark.parametrize("table", ["takings", "tickets"])
def test_row_remains_after_its_name_is_erased(owner_client, add_sale, table):
    add_sale("2026-09-01 09:00")
    erase_expired_ticket_data()

    rows = read_export(owner_client, table, "2026-09")

    assert [(row["Senha"], row["Cliente"]) for row in rows] == [("A001", "")]


def test_cancelled_ticket_is_not_exported(owner_client, add_ticket):
    add_ticket(state="cancelled", wait_minutes=None)

    assert read_export(owner_client, "tickets") == []


def test_exported_wait_is_never_negative(owner_client, add_ticket):
    add_ticket(wait_minutes=-5)

    assert read_export(owner_client, "tickets")[0]["Espera (min)"] == "0"


def test_leftover_ticket_is_exported_as_gave_up_with_no_worker(owner_client, add_ticket):
    add_ticket("2027-01-08 15:00", state="waiting", wait_minutes=None)

    assert read_export(owner_client, "tickets")[0]["Situação"] == "Desistiu"


@pytest.mark.parametrize("table", TABLES)
def test_export_holds_only_the_callers_month(
    owner_client, business, add_sale, add_cash_move, table
):
    add_sale()
    add_cash_move()
    create_expense(business)

    assert len(read_export(owner_client, table)) == 1
    assert read_export(owner_client, table, "2026-12") == []
    assert read_export(create_client(MemberFactory().user), table) == []


def test_unknown_table_is_refused(owner_client):
    response = owner_client.get("/export?table=users&month=2027-01")

    assert get_field_errors(response) == {"table": "invalid_choice"}


def test_every_exported_choice_has_a_label():
    choice_classes = [PaymentMethod, CashMoveType, ExpenseScope, ExpenseKind, TicketSource]
    values = {value for choices in [*choice_classes, TicketState] for value in choices.values}

    assert values - set(get_labels("pt-BR")) == {"cancelled"}
