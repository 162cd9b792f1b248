"""The rows of each monthly export. A row's date is its business day, and times are local."""

from collections.abc import Callable, Iterator
from datetime import date, datetime, time
from typing import NamedTuple

from chamae.businesses.models import Business
from chamae.core.months import get_month_range
from chamae.expenses.selectors import filter_month_expenses
from chamae.reports.exports.csv_format import Cell, convert_to_reais, encode_csv
from chamae.reports.exports.labels import get_labels
from chamae.reports.month_summary import filter_month_cash_moves, filter_month_service_records
from chamae.reports.statistics import filter_business_tickets

Labels = dict[str, str]
Rows = Iterator[list[Cell]]


class Table(NamedTuple):
    column_keys: list[str]
    iterate_rows: Callable[[Business, date, Labels], Rows]


def _iterate_takings(business: Business, month: date, labels: Labels) -> Rows:
    records = filter_month_service_records(business, month).order_by("created_at", "id")
    for record in records.values_list(
        "register__day_key",
        "created_at",
        "ticket__code",
        "ticket__name",
        "service__name",
        "attendant__display_name",
        "method",
        "price_cents",
        "edited",
        named=True,
    ):
        yield [
            record.register__day_key,
            _get_local_time(business, record.created_at),
            record.ticket__code,
            record.ticket__name,
            record.service__name,
            record.attendant__display_name,
            labels[record.method],
            convert_to_reais(record.price_cents),
            labels["yes" if record.edited else "no"],
        ]


def _iterate_cash_moves(business: Business, month: date, labels: Labels) -> Rows:
    moves = filter_month_cash_moves(business, month).select_related("register", "member")
    for move in moves.order_by("register__day_key", "created_at", "id"):
        yield [
            move.register.day_key,
            _get_local_time(business, move.created_at),
            labels[move.type],
            move.member.display_name if move.member else None,
            move.note,
            convert_to_reais(move.amount_cents),
            labels["yes" if move.edited else "no"],
        ]


def _iterate_expenses(business: Business, month: date, labels: Labels) -> Rows:
    for expense in filter_month_expenses(business, month):
        yield [
            expense.due_date,
            expense.description,
            labels[expense.scope],
            labels[expense.kind],
            labels[expense.method],
            # Two columns, because a spreadsheet reads "1/3" as a date.
            expense.instalment_no,
            expense.instalments,
            convert_to_reais(expense.amount_cents),
        ]


def _iterate_tickets(business: Business, month: date, labels: Labels) -> Rows:
    tickets = filter_business_tickets(business).filter(day_key__range=get_month_range(month))
    for ticket in tickets.order_by("joined_at", "code").values_list(
        "day_key",
        "queue__name",
        "code",
        "name",
        "priority",
        "source",
        "state",
        "joined_at",
        "called_at",
        "finished_at",
        "service_point__name",
        "attendant__display_name",
        named=True,
    ):
        yield [
            ticket.day_key,
            ticket.queue__name,
            ticket.code,
            ticket.name,
            labels["yes" if ticket.priority else "no"],
            labels[ticket.source],
            labels[ticket.state],
            _get_local_time(business, ticket.joined_at),
            _get_local_time(business, ticket.called_at),
            _get_local_time(business, ticket.finished_at),
            _get_wait_minutes(ticket.joined_at, ticket.called_at),
            ticket.service_point__name,
            ticket.attendant__display_name,
        ]


def _get_local_time(business: Business, instant: datetime | None) -> time | None:
    return instant.astimezone(business.zone).time() if instant else None


def _get_wait_minutes(joined_at: datetime, called_at: datetime | None) -> int | None:
    return max(0, round((called_at - joined_at).total_seconds() / 60)) if called_at else None


TABLES = {
    "takings": Table(
        ["date", "time", "code", "customer", "service", "attendant", "method", "amount", "edited"],
        _iterate_takings,
    ),
    "cashMoves": Table(
        ["date", "time", "type", "recipient", "note", "amount", "edited"], _iterate_cash_moves
    ),
    "expenses": Table(
        [
            *("due_date", "description", "scope", "type", "method"),
            *("instalment_no", "instalments", "amount"),
        ],
        _iterate_expenses,
    ),
    "tickets": Table(
        [
            *("date", "queue", "code", "customer", "priority", "source", "state"),
            *("joined_at", "called_at", "finished_at", "wait_minutes"),
            *("service_point", "attendant"),
        ],
        _iterate_tickets,
    ),
}


def export_table(*, business: Business, table: str, month: date, language: str) -> bytes:
    labels = get_labels(language)
    column_keys, iterate_rows = TABLES[table]
    headings = [labels[key] for key in column_keys]
    return encode_csv([headings, *iterate_rows(business, month, labels)])
