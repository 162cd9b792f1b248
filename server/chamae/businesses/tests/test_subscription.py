from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command

from tests.support.clients import get_error


def get_subscription(client):
    return client.get("/business").json()["subscription"]


@pytest.fixture
def ended_trial(business, clock):
    clock.shift(timedelta(days=14))


def test_trial_expires_with_no_job(owner_client, ended_trial):
    assert get_subscription(owner_client)["status"] == "expired"


def test_counter_adds_tickets_after_the_trial(owner_client, queue, ended_trial):
    assert owner_client.post(f"/queues/{queue.id}/tickets", {"name": "Ana"}).status_code == 201


def test_anonymous_stream_answers_402_after_the_trial(anonymous_client, queue, ended_trial):
    response = anonymous_client.get(f"/queues/{queue.id}/events")

    assert get_error(response) == (402, "subscription_expired")


def test_402_precedes_validation(anonymous_client, queue, ended_trial):
    response = anonymous_client.post(f"/public/queues/{queue.public_slug}/tickets", {})

    assert response.status_code == 402


def test_active_report_activates_the_subscription(owner_client, ended_trial):
    owner_client.post("/subscription", {"status": "active", "expiresAt": "2027-03-01T00:00:00Z"})

    assert get_subscription(owner_client)["status"] == "active"


def test_trial_report_does_not_restart_the_trial(owner_client, ended_trial):
    owner_client.post("/subscription", {"status": "trial", "expiresAt": "2027-03-01T00:00:00Z"})

    assert get_subscription(owner_client)["status"] == "expired"


def test_expired_report_ends_a_paid_subscription(owner_client, ended_trial):
    owner_client.post("/subscription", {"status": "active", "expiresAt": "2027-03-01T00:00:00Z"})

    owner_client.post("/subscription", {"status": "expired", "expiresAt": "2027-03-01T00:00:00Z"})

    assert get_subscription(owner_client)["status"] == "expired"


def test_report_is_refused_unless_the_settings_accept_it(owner_client, settings):
    settings.ACCEPT_SUBSCRIPTION_REPORTS = False

    response = owner_client.post("/subscription", {"status": "trial"})

    assert get_error(response) == (403, "reports_not_accepted")


def test_operator_extension_starts_where_the_trial_ends(owner_client, owner):
    call_command("extend_subscription", owner.user.email, days=30)

    assert get_subscription(owner_client)["expiresAt"] == "2027-02-22T13:00:00Z"


def test_operator_extension_names_an_unknown_email(db):
    with pytest.raises(CommandError, match=r"nobody@example\.com"):
        call_command("extend_subscription", "nobody@example.com", days=30)
