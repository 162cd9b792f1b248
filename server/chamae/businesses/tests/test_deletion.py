"""The state between the deletion of the owner's account and the purge of the business."""

from urllib.parse import urlsplit

import pytest
from django.test import Client

from chamae.appointments.models import Appointment
from chamae.appointments.tasks import extend_all_series, issue_due_booking_tickets
from chamae.businesses.models import Business
from chamae.businesses.services.membership import create_invite
from chamae.queues.models import Ticket
from chamae.queues.notices import send_queue_notices
from chamae.queues.services.queues import create_queue
from chamae.queues.tasks import close_business_days
from tests.support.bookings import create_booking, enable_agenda
from tests.support.clients import ApiClient, create_client, get_error
from tests.support.clock import sao_paulo_time
from tests.support.deletion import delete_owner_account
from tests.support.displays import pair_display
from tests.support.factories import PASSWORD, MemberFactory, UserFactory, create_ticket
from tests.support.images import encode_image
from tests.support.push import Browser


def test_owner_token_is_revoked(owner, owner_client):
    delete_owner_account(owner)

    assert owner_client.get("/auth/session").status_code == 401


def test_owner_email_can_sign_up_again(owner):
    body = {"email": owner.user.email, "password": PASSWORD, "displayName": "Diego"}

    delete_owner_account(owner)

    assert ApiClient().post("/auth/users", body).status_code == 201


def test_attendant_can_join_another_business(owner, attendant_client):
    invite = create_invite(business=MemberFactory().business)

    delete_owner_account(owner)

    assert attendant_client.post("/invites/accept", {"inviteCode": invite.code}).status_code == 200


def test_pending_invite_is_refused(business, owner):
    invite = create_invite(business=business)

    delete_owner_account(owner)

    response = create_client(UserFactory()).post("/invites/accept", {"inviteCode": invite.code})
    assert get_error(response) == (400, "invalid_invite")


def test_display_token_is_revoked(business, owner):
    _, display_client = pair_display(business)

    delete_owner_account(owner)

    assert display_client.get("/business/events").status_code == 401


def test_logo_answers_404(owner, owner_client):
    upload = owner_client.put("/business/logo", {"imageBase64": encode_image()})

    delete_owner_account(owner)

    assert Client().get(urlsplit(upload.json()["logoUrl"]).path).status_code == 404


@pytest.mark.parametrize("subscriber", ["customer", "attendant", "display"])
def test_open_stream_ends(uvicorn_server, business, owner, attendant_client, queue, subscriber):
    headers = {
        "customer": {},
        "attendant": attendant_client.headers,
        "display": pair_display(business)[1].headers,
    }[subscriber]
    path = f"/queues/{queue.id}/events" if subscriber == "customer" else "/business/events"
    with uvicorn_server.open_stream(path, headers) as snapshots:
        first_version = next(snapshots)["version"]

        delete_owner_account(owner)

        assert all(snapshot["version"] == first_version for snapshot in snapshots)


def test_write_authorized_before_the_deletion_creates_no_queue(business, owner):
    delete_owner_account(owner)

    with pytest.raises(Business.DoesNotExist):
        create_queue(business=business, name="Barba")


def test_subscribed_ticket_gets_no_notice(owner, queue, push_sender):
    Browser().subscribe(create_ticket(queue).notify_token)
    delete_owner_account(owner)

    send_queue_notices(str(queue.id))

    assert push_sender.messages == []


def test_due_booking_gets_no_ticket(clock, business, owner, queue, service):
    enable_agenda(business)
    create_booking(queue, service, "2027-01-09 14:00")
    delete_owner_account(owner)
    clock.move_to(sao_paulo_time("2027-01-09 14:00"))

    issue_due_booking_tickets()

    assert not Ticket.objects.exists()


def test_series_is_not_extended(clock, business, owner, queue, service):
    enable_agenda(business)
    create_booking(queue, service, "2027-01-09 14:00", recurrence=28)
    delete_owner_account(owner)
    clock.move_to(sao_paulo_time("2027-03-09 14:00"))

    extend_all_series()

    assert Appointment.objects.count() == 4


def test_day_close_skips_the_business(clock, owner, queue):
    create_ticket(queue)
    delete_owner_account(owner)
    clock.move_to(sao_paulo_time("2027-01-10 10:00"))

    close_business_days()

    assert Ticket.objects.get().state == "waiting"
