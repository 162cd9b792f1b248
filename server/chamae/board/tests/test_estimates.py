import json
import re
from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from chamae.accounts.services import create_token, create_user
from chamae.board.estimates import load_wait_estimates
from chamae.board.snapshots import Audience, AudienceKind, encode_snapshot
from chamae.board.state import get_board_state
from chamae.businesses.models import Service, ServicePoint
from chamae.businesses.services.membership import create_business
from chamae.core.database import execute_statement
from chamae.queues.models import Ticket, TicketSource, TicketState
from chamae.queues.services.joining import join_queue
from chamae.queues.services.queues import create_queue
from chamae.queues.wait_estimate.estimator import WaitRange
from chamae.queues.wait_estimate.inputs import WaitingTicket

pytestmark = pytest.mark.django_db

# Monday, 12:30 in São Paulo.
NOW = datetime(2026, 3, 2, 15, 30, tzinfo=UTC)


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def owner():
    return create_user(email="ana@example.com", password="correct horse", display_name="Ana")


@pytest.fixture
def queue(owner):
    return create_queue(business=create_business(owner=owner), name="Corte")


def create_history(queue, *, count=6, service_point=None):
    """Create `count` consecutive services of 10 minutes. The last one ends now."""
    service_point = service_point or queue.business.service_points.first()
    call_times = [NOW - timedelta(minutes=10 * (index + 1)) for index in range(count)]
    Ticket.objects.bulk_create(
        Ticket(
            queue=queue,
            day_key=called_at.date() - timedelta(days=1),
            code=f"{service_point.name[0]}{index}",
            source=TicketSource.WEB,
            state=TicketState.DONE,
            joined_at=called_at,
            enqueued_at=called_at,
            enqueue_sequence=0,
            called_at=called_at,
            started_at=called_at,
            finished_at=called_at + timedelta(minutes=10),
            service_point=service_point,
        )
        for index, called_at in enumerate(call_times)
    )


def create_tickets(queue, count):
    return [
        join_queue(business=queue.business, queue_id=queue.id, source=TicketSource.WEB, name="Bia")
        for _ in range(count)
    ]


def get_public_estimate(queue):
    return APIClient().get(f"/api/v1/public/queues/{queue.public_slug}").json()["estimate"]


def load_estimates(business, **arguments):
    return load_wait_estimates(
        business=business,
        now=NOW,
        queue_ids=[queue.id for queue in business.queues.all()],
        service_point_ids={point.id for point in business.service_points.all()},
        waiting_tickets=[],
        **arguments,
    )


def test_estimate_is_null_with_no_history_and_no_services(queue):
    assert get_public_estimate(queue) is None


def test_public_queue_estimates_the_wait_of_a_new_customer(queue):
    create_history(queue)
    create_tickets(queue, 3)

    assert get_public_estimate(queue) == {"minMinutes": 30, "maxMinutes": 35}


def test_estimate_uses_service_durations_before_there_is_history(queue):
    Service.objects.create(business=queue.business, name="Corte", price_cents=0, duration_min=30)
    create_tickets(queue, 1)

    assert get_public_estimate(queue) == {"minMinutes": 15, "maxMinutes": 45}


def test_own_ticket_has_its_estimate(queue):
    create_history(queue)
    ticket = create_tickets(queue, 2)[1]

    response = APIClient().get(f"/api/v1/public/tickets/{ticket.notify_token}")

    assert response.json()["estimate"] == {"minMinutes": 9, "maxMinutes": 11}


def test_staff_snapshot_estimates_waiting_tickets_from_the_open_call(owner, queue):
    create_history(queue)
    create_tickets(queue, 2)
    client = APIClient(headers={"Authorization": f"Bearer {create_token(user=owner)}"})
    body = {"servicePointId": queue.business.service_points.get().id}
    client.post(f"/api/v1/queues/{queue.id}/call-next", body, format="json")

    [board_queue] = client.get("/api/v1/business/board").json()["queues"]

    assert [ticket["estimate"] for ticket in board_queue["tickets"]] == [
        None,
        {"minMinutes": 9, "maxMinutes": 11},
    ]


def test_anonymous_snapshot_has_ticket_and_queue_estimates(queue):
    create_history(queue)
    create_tickets(queue, 1)
    audience = Audience(AudienceKind.CUSTOMER, queue.id)

    snapshot = json.loads(encode_snapshot(get_board_state(queue.business_id), audience))

    assert snapshot["tickets"][0]["estimate"] == {"minMinutes": 0, "maxMinutes": 2}
    assert snapshot["queue"]["estimate"] == {"minMinutes": 9, "maxMinutes": 11}


def test_estimate_includes_the_lunch_of_the_opening_hours(queue):
    hours = {"open": "08:00", "close": "18:00", "lunch_start": "12:00", "lunch_end": "13:00"}
    queue.business.save_changes(opening_hours=[{"weekday": 1, **hours}])
    create_history(queue)

    assert get_public_estimate(queue) == {"minMinutes": 30, "maxMinutes": 35}


def test_estimate_includes_another_queue_at_the_same_service_point(queue):
    create_history(queue)
    create_tickets(create_queue(business=queue.business, name="Barba"), 3)

    assert get_public_estimate(queue) == {"minMinutes": 30, "maxMinutes": 35}


def test_archived_service_point_adds_no_capacity(queue):
    archived_point = ServicePoint.objects.create(
        business=queue.business, name="Mesa", archived_at=NOW
    )
    create_history(queue, service_point=archived_point)
    create_history(queue, service_point=ServicePoint.objects.filter_active().get())
    create_tickets(queue, 3)

    assert get_public_estimate(queue) == {"minMinutes": 30, "maxMinutes": 35}


def test_upcoming_booking_delays_a_new_customer(queue):
    create_history(queue)
    booking = WaitingTicket("booking", queue.id, NOW, scheduled_at=NOW, duration_minutes=30)

    estimates = load_estimates(queue.business, upcoming_bookings=[booking])

    assert estimates.by_queue_id == {queue.id: WaitRange(30, 35)}


@pytest.mark.parametrize("queue_count", [1, 3])
def test_recent_calls_are_one_query_that_reads_200_rows_of_history(queue, queue_count):
    create_history(queue, count=2000)
    for index in range(1, queue_count):
        create_queue(business=queue.business, name=f"Queue {index}")

    with CaptureQueriesContext(connection) as queries:
        load_estimates(queue.business)

    [sql] = [query["sql"] for query in queries if "queues_ticket" in query["sql"]]
    queue_ids = list(queue.business.queues.values_list("id", flat=True))
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE queues_ticket")
    plan_rows = execute_statement(f"EXPLAIN (ANALYZE, COSTS OFF, TIMING OFF) {sql}", queue_ids)
    plan = "\n".join(line for (line,) in plan_rows)
    assert max(int(row_count) for row_count in re.findall(r"actual rows=(\d+)", plan)) == 200
