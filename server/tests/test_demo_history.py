from datetime import date

import pytest
from django.db import connection
from django.db.models import F
from django.test.utils import CaptureQueriesContext

from chamae.businesses.models import Business
from chamae.businesses.services.membership import delete_account
from chamae.queues.models import OPEN_STATES, Ticket
from chamae.registers.models import ServiceRecord
from dev.demo.history import add_history
from tests.support.deletion import delete_owner_account, run_purge
from tests.support.factories import PASSWORD

pytestmark = pytest.mark.usefixtures("owner", "attendant", "queue", "service_point", "service")


def test_history_fills_the_requested_days_before_today(business):
    add_history(business, day_count=2, tickets_per_day=10)

    day_keys = set(Ticket.objects.values_list("day_key", flat=True))
    assert day_keys == {date(2027, 1, 7), date(2027, 1, 8)}


def test_week_averages_the_requested_tickets_per_day(business):
    add_history(business, day_count=7, tickets_per_day=100)

    assert Ticket.objects.count() == pytest.approx(700, rel=0.15)


def test_history_leaves_nothing_open(business):
    add_history(business, day_count=3)

    assert not Ticket.objects.filter(state__in=OPEN_STATES).exists()
    assert not business.registers.filter(closed_at=None).exists()


def test_each_served_ticket_has_one_record_in_its_days_register(business):
    add_history(business, day_count=3)

    records = ServiceRecord.objects.filter(register__day_key=F("ticket__day_key"))
    served_ticket_ids = Ticket.objects.filter(state="done").values_list("id", flat=True)
    assert sorted(records.values_list("ticket_id", flat=True)) == sorted(served_ticket_ids)


def test_account_with_history_can_be_deleted(business, owner):
    add_history(business, day_count=7)

    delete_account(user=owner.user, password=PASSWORD)
    run_purge()

    assert not Business.objects.exists()
    assert not ServiceRecord.objects.exists()


def test_account_deletion_request_does_not_query_tickets(business, owner):
    add_history(business, day_count=7)

    with CaptureQueriesContext(connection) as queries:
        delete_owner_account(owner)

    assert [query["sql"] for query in queries if Ticket._meta.db_table in query["sql"]] == []


def test_purge_makes_no_query_per_ticket(business, owner, django_assert_max_num_queries):
    add_history(business, day_count=7, tickets_per_day=100)
    delete_owner_account(owner)

    with django_assert_max_num_queries(150):
        run_purge()
