import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from chamae.queues.services.queues import create_queue
from chamae.reports.exports.tables import TABLES
from tests.support.expenses import create_expense
from tests.support.factories import MemberFactory, ServiceFactory

PATHS = [
    "/stats?date=2027-01-08",
    "/stats/history",
    "/month-summary?month=2027-01",
    *(f"/export?month=2027-01&table={table}" for table in TABLES),
]


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


@pytest.mark.parametrize("path", PATHS)
def test_query_count_is_constant_in_the_row_count(
    owner_client, business, add_ticket, add_sale, add_cash_move, path
):
    def add_rows(day):
        member = MemberFactory(business=business, role="attendant")
        queue = create_queue(business=business, name=f"Fila {day}")
        for local_time in (f"2027-01-0{day} 09:00", "2027-01-08 09:00"):
            ticket = add_ticket(local_time, queue=queue, attendant=member)
            service = ServiceFactory(business=business)
            add_sale(local_time, ticket=ticket, service=service, attendant=member)
            add_cash_move(local_time, member=member)
        create_expense(business, f"2027-01-0{day}")

    add_rows(1)
    initial_query_count = count_queries(owner_client, path)
    for day in range(2, 7):
        add_rows(day)

    assert count_queries(owner_client, path) == initial_query_count
