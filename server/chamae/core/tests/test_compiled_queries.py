import uuid
from datetime import UTC

import pytest
from django.apps import apps
from django.db import DataError, connection, transaction
from django.db.models import JSONField
from django.db.transaction import TransactionManagementError

from chamae.accounts.models import User
from chamae.businesses.models import Business
from chamae.core.compiled_queries import compile_model_query, compile_row_query
from chamae.queues.models import Ticket
from tests.support.factories import create_called_ticket, create_ticket

pytestmark = pytest.mark.django_db


@compile_row_query
def list_codes(queue, name):
    return Ticket.objects.filter(queue=queue, name=name).order_by("code").values_list("code")


@compile_model_query(Ticket, "queue__business", "service_point")
def list_tickets(ticket_id):
    return Ticket.objects.filter(id=ticket_id)


def get_column_values(instance):
    return {field.attname: getattr(instance, field.attname) for field in instance._meta.fields}


def count_prepared_statements(pattern):
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_prepared_statements WHERE statement LIKE %s", [pattern])
        return cursor.rowcount


def test_each_call_uses_its_own_arguments(queue):
    create_ticket(queue, name="Ana")
    create_ticket(queue, name="Bia")

    assert (list_codes(queue, "Ana"), list_codes(queue.id, "Bia")) == ([("A001",)], [("A002",)])


def test_queryset_is_built_once():
    build_count = 0

    @compile_row_query
    def list_names(business_id):
        nonlocal build_count
        build_count += 1
        return Business.objects.filter(id=business_id).values_list("name")

    list_names(uuid.uuid4())
    list_names(uuid.uuid4())

    assert build_count == 1


def test_argument_with_sql_syntax_stays_text(queue):
    create_ticket(queue, name="Ana")
    create_ticket(queue, name="' OR $1 %s --")

    assert list_codes(queue, "' OR $1 %s --") == [("A002",)]


def test_constant_with_a_percent_sign_stays_text(queue):
    @compile_row_query
    def list_matching_codes(queue):
        return Ticket.objects.filter(queue=queue, name__startswith="100%").values_list("code")

    create_ticket(queue, name="1000")
    create_ticket(queue, name="100% Ana")

    assert list_matching_codes(queue) == [("A002",)]


def test_argument_count_can_vary(queue):
    @compile_row_query
    def list_codes_by_id(*ticket_ids):
        return Ticket.objects.filter(id__in=ticket_ids).order_by("code").values_list("code")

    first, second = create_ticket(queue), create_ticket(queue)

    assert list_codes_by_id(second) == [("A002",)]
    assert list_codes_by_id(first, second) == [("A001",), ("A002",)]


def test_instance_equals_the_one_that_the_orm_loads(queue, owner, service_point):
    ticket_id = create_called_ticket(queue, owner, service_point).id

    [ticket] = list_tickets(ticket_id)

    assert get_column_values(ticket) == get_column_values(Ticket.objects.get(id=ticket_id))


def test_timestamps_are_in_utc(queue):
    [ticket] = list_tickets(create_ticket(queue).id)

    assert ticket.joined_at.tzinfo == UTC


def test_json_column_is_decoded(queue):
    ticket_id = create_ticket(queue).id
    queue.business.save_changes(opening_hours=[{"weekday": 1}])

    [ticket] = list_tickets(ticket_id)

    assert ticket.queue.business.opening_hours == [{"weekday": 1}]


def test_related_instances_load_in_the_same_query(
    queue, owner, service_point, django_assert_num_queries
):
    ticket_id = create_called_ticket(queue, owner, service_point).id
    expected = (queue.business, service_point)

    with django_assert_num_queries(1):
        [ticket] = list_tickets(ticket_id)
        assert (ticket.queue.business, ticket.service_point) == expected


def test_null_foreign_key_loads_as_none(queue):
    [ticket] = list_tickets(create_ticket(queue).id)

    assert ticket.service_point is None


def test_missing_reverse_relation_stays_absent():
    @compile_model_query(User, "member__business")
    def list_users(email):
        return User.objects.filter(email=email)

    User.objects.create(email="ana@example.com")

    [user] = list_users("ana@example.com")

    assert not hasattr(user, "member")


def test_database_error_has_djangos_type(queue):
    with pytest.raises(DataError):
        list_tickets("not a UUID")


@pytest.mark.parametrize(("limit", "expected_count"), [(None, 1), (20, 0)])
def test_only_a_query_with_no_limit_is_prepared(limit, expected_count):
    marker = uuid.uuid4().hex

    @compile_row_query
    def list_names(business_id):
        return Business.objects.filter(id=business_id, name=marker).values_list("name")[:limit]

    list_names(uuid.uuid4())
    list_names(uuid.uuid4())

    assert count_prepared_statements(f"%{marker}%") == expected_count


def test_query_in_a_transaction_marked_for_rollback_is_refused(queue):
    with transaction.atomic():
        transaction.set_rollback(True)

        with pytest.raises(TransactionManagementError):
            list_codes(queue, "Ana")


def test_no_field_needs_a_converter_that_compiled_queries_skip():
    converted_fields = [
        field
        for model in apps.get_models()
        for field in model._meta.concrete_fields
        if field.get_db_converters(connection) and not isinstance(field, JSONField)
    ]

    assert converted_fields == []
