import logging

import pytest
from django.db import OperationalError

from chamae.core.logs import RedactingFormatter
from chamae.public.views import tickets
from tests.support.clients import get_error
from tests.support.factories import create_ticket


@pytest.fixture
def log(caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    return caplog


def test_failed_request_logs_its_route_and_no_token_or_row(log, monkeypatch, client, queue):
    ticket = create_ticket(queue, name="Zuleica")

    def violate_constraint(view, ticket_id):
        view.ticket.save_changes(state="called")

    monkeypatch.setattr(tickets, "render_own_ticket", violate_constraint)
    client.raise_request_exception = False

    client.get(f"/api/v1/public/tickets/{ticket.notify_token}")

    assert "GET /api/v1/public/tickets/<slug:notify_token> answered 500" in log.text
    assert "CheckViolation: constraint ticket_called_has_service_point" in log.text
    assert [value for value in (ticket.notify_token, "Zuleica") if value in log.text] == []


def test_failed_task_logs_its_name_and_no_exception_message(log):
    error = ValueError("Zuleica")
    context = {"name": "send_notice", "exc": repr(error)}

    logging.getLogger("celery").error("Task %(name)s raised %(exc)s", context, exc_info=error)

    assert "Task send_notice raised" in log.text
    assert "builtins.ValueError" in log.text
    assert "Zuleica" not in log.text


def test_lost_connection_answers_503_with_retry_after(monkeypatch, client, queue):
    def lose_connection(business_id):
        raise OperationalError

    monkeypatch.setattr(tickets, "get_board_state", lose_connection)
    client.raise_request_exception = False

    response = client.get(f"/api/v1/public/queues/{queue.public_slug}")

    assert (*get_error(response), response["Retry-After"]) == (503, "service_unavailable", "1")
