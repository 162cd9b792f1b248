"""An upgrade migrates while the previous release still serves requests."""

import pytest
from django.db import connection

pytestmark = pytest.mark.django_db(transaction=True)

# More than the connection pool holds.
REQUEST_COUNT = 15


def set_name_length(max_length):
    with connection.cursor() as cursor:
        cursor.execute(f"ALTER TABLE businesses_business ALTER name TYPE varchar({max_length})")


def test_changed_column_type_costs_only_a_retry(uvicorn_server, owner_client, request):
    def get_status():
        return uvicorn_server.client.get("/auth/session", headers=owner_client.headers).status_code

    get_status()
    request.addfinalizer(lambda: set_name_length(60))

    set_name_length(80)
    statuses = [get_status() for _ in range(REQUEST_COUNT)]

    assert (set(statuses), statuses[-1]) == ({200, 503}, 200)
