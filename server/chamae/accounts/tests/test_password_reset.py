import re
from datetime import timedelta
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from chamae.accounts.tasks import send_password_reset_email, send_pending_password_reset_emails
from tests.support.clients import get_error

NEW_PASSWORD = "navalha-nova"


@pytest.fixture
def request_reset(anonymous_client, owner, django_capture_on_commit_callbacks):
    def send(email=owner.user.email, **fields):
        with django_capture_on_commit_callbacks(execute=True):
            return anonymous_client.post("/auth/password-reset", {"email": email, **fields})

    return send


@pytest.fixture
def confirm_reset(anonymous_client, owner):
    return lambda code: anonymous_client.post(
        "/auth/password-reset/confirm",
        {"email": owner.user.email, "code": code, "password": NEW_PASSWORD},
    )


@pytest.fixture
def code(request_reset, mailoutbox):
    request_reset()
    return re.search(r"\d{8}", mailoutbox[0].body).group()


def test_emailed_code_sets_the_password(code, confirm_reset, owner):
    confirm_reset(code)

    owner.user.refresh_from_db()
    assert owner.user.check_password(NEW_PASSWORD)


def test_code_may_be_typed_with_spaces(code, confirm_reset):
    assert confirm_reset(f"{code[:4]} {code[4:]}").status_code == 200


def test_reset_signs_out_existing_devices(code, confirm_reset, owner_client):
    confirm_reset(code)

    assert owner_client.get("/business").status_code == 401


def test_code_works_once(code, confirm_reset):
    confirm_reset(code)

    assert get_error(confirm_reset(code)) == (400, "invalid_reset_code")


def test_code_expires_after_15_minutes(code, confirm_reset, clock):
    clock.shift(timedelta(minutes=15))

    assert get_error(confirm_reset(code)) == (400, "invalid_reset_code")


@pytest.mark.parametrize(("wrong_try_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_expires_after_five_wrong_tries(code, confirm_reset, wrong_try_count, expected_status):
    for _ in range(wrong_try_count):
        confirm_reset("1")

    assert confirm_reset(code).status_code == expected_status


def test_second_request_within_a_minute_sends_nothing(request_reset, mailoutbox):
    request_reset()
    request_reset()

    assert len(mailoutbox) == 1


def test_unknown_email_gets_the_same_answer_and_no_mail(request_reset, mailoutbox):
    assert request_reset("nobody@example.com").status_code == 204
    assert mailoutbox == []


def test_email_is_in_the_requested_language(request_reset, mailoutbox):
    request_reset(language="en")

    assert mailoutbox[0].subject == "Your Chamaê password reset code"


def test_periodic_task_sends_the_email_that_a_stopped_broker_lost(request_reset, mailoutbox):
    with patch.object(send_password_reset_email, "apply_async", side_effect=OperationalError):
        response = request_reset()

    send_pending_password_reset_emails()

    assert (response.status_code, len(mailoutbox)) == (204, 1)
