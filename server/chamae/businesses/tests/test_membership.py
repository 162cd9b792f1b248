from datetime import timedelta

import pytest

from chamae.accounts.models import User
from chamae.businesses.models import Business
from tests.support.clients import ApiClient, create_client, get_error, get_field_errors
from tests.support.concurrency import run_in_parallel
from tests.support.factories import PASSWORD, UserFactory, create_called_ticket

pytestmark = pytest.mark.usefixtures("db", "clock")


def sign_up(**fields):
    body = {"email": "ana@example.com", "password": PASSWORD, "displayName": "Ana", **fields}
    return ApiClient().post("/auth/users", body)


def create_signed_up_client(**fields):
    return ApiClient(sign_up(**fields).json()["token"])


@pytest.fixture
def invite(owner_client):
    return owner_client.post("/invites").json()


def test_onboarded_business_has_its_queue_and_nobody_waiting():
    client = create_signed_up_client()

    client.post("/queues", {"name": "Corte"})
    client.patch("/business", {"name": "Barbearia Aurora"})

    [queue] = client.get("/business/board").json()["queues"]
    assert (queue["name"], queue["tickets"]) == ("Corte", [])


def test_sign_up_starts_a_14_day_trial():
    subscription = create_signed_up_client().get("/business").json()["subscription"]

    assert subscription == {
        "status": "trial",
        "trialEndsAt": "2027-01-23T13:00:00Z",
        "expiresAt": None,
    }


def test_sign_up_creates_the_first_service_point():
    assert len(create_signed_up_client().get("/service-points").json()) == 1


def test_email_is_unique_in_any_case():
    sign_up()

    assert get_field_errors(sign_up(email="ANA@example.com")) == {"email": "email_taken"}


def test_short_password_is_refused():
    assert get_field_errors(sign_up(password="x7k")) == {"password": "password_too_short"}


def test_sign_up_with_an_invite_joins_as_attendant(invite, business):
    client = create_signed_up_client(inviteCode=invite["inviteCode"])

    member = client.get("/auth/session").json()["member"]
    assert (member["role"], member["businessId"]) == ("attendant", str(business.id))


def test_invite_code_is_read_as_people_type_it(invite, business):
    business.invites.update(code="AB0C1-DEF23")

    assert sign_up(inviteCode=" aboci def23 ").status_code == 201


def test_wrong_invite_creates_no_account():
    assert get_field_errors(sign_up(inviteCode="AAAAA-AAAAA")) == {"inviteCode": "invalid_invite"}
    assert not User.objects.exists()


def test_invite_expires_after_7_days(invite, clock):
    clock.shift(timedelta(days=7))

    assert get_error(sign_up(inviteCode=invite["inviteCode"])) == (400, "invalid_invite")


def test_revoked_invite_is_refused(invite, owner_client):
    owner_client.delete(f"/invites/{invite['id']}")

    assert get_error(sign_up(inviteCode=invite["inviteCode"])) == (400, "invalid_invite")


@pytest.mark.django_db(transaction=True)
def test_invite_admits_one_of_two_parallel_users(invite):
    responses = run_in_parallel(
        [
            lambda: sign_up(email="ana@example.com", inviteCode=invite["inviteCode"]),
            lambda: sign_up(email="bia@example.com", inviteCode=invite["inviteCode"]),
        ]
    )

    assert sorted(response.status_code for response in responses) == [201, 400]


def test_user_without_a_business_is_told_so():
    assert get_error(create_client(UserFactory()).get("/business")) == (403, "no_business")


def test_user_without_a_business_can_accept_an_invite(invite):
    client = create_client(UserFactory())

    client.post("/invites/accept", {"inviteCode": invite["inviteCode"]})

    assert client.get("/business").json()["name"] == "Barbearia Aurora"


def test_removed_attendant_token_stops_working(owner_client, attendant, attendant_client):
    owner_client.delete(f"/members/{attendant.id}")

    assert attendant_client.get("/business").status_code == 401


def test_removed_attendant_leaves_the_team_list(owner_client, attendant):
    owner_client.delete(f"/members/{attendant.id}")

    assert [member["displayName"] for member in owner_client.get("/members").json()] == ["Diego"]


def test_owner_cannot_be_removed(owner_client, owner):
    assert get_error(owner_client.delete(f"/members/{owner.id}")) == (409, "owner_not_removable")


def test_attendant_account_deletion_keeps_the_business_history(
    attendant_client, attendant, queue, service_point
):
    create_called_ticket(queue, attendant, service_point)

    attendant_client.post("/auth/delete-account", {"password": PASSWORD})

    assert not User.objects.filter(id=attendant.user_id).exists()
    assert queue.tickets.get().attendant.display_name == "Paula"


def test_account_deletion_needs_the_password(owner_client):
    response = owner_client.post("/auth/delete-account", {"password": "wrong"})

    assert get_error(response) == (400, "wrong_password")
    assert Business.objects.get().deleted_at is None
