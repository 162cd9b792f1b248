from chamae.accounts.password_reset import create_password_reset
from chamae.businesses.services.membership import create_invite
from tests.access.rule import Rule, Statuses, allow_anyone, allow_owner, allow_staff
from tests.support.factories import PASSWORD, ServicePointFactory
from tests.support.images import encode_image


def arrange_wrong_reset_code(shop):
    email = shop.owner.user.email
    create_password_reset(email=email, language="en")
    return {"body": {"email": email, "code": "00000000", "password": PASSWORD}}


def send_body(body):
    return lambda shop: {"body": body}


SIGN_UP_BODY = {"email": "new@example.com", "password": PASSWORD, "displayName": "Ana"}
SERVICE_BODY = {"name": "Barba", "priceCents": 2500, "durationMin": 20}

RULES = [
    Rule("POST", "/auth/users", allow_anyone(201), send_body(SIGN_UP_BODY)),
    Rule(
        "POST",
        "/auth/session",
        allow_anyone(200),
        lambda shop: {"body": {"email": shop.owner.user.email, "password": PASSWORD}},
    ),
    Rule("GET", "/auth/session", allow_staff(200, other_owner=200)),
    Rule("DELETE", "/auth/session", allow_staff(204, other_owner=204)),
    Rule(
        "POST",
        "/auth/password",
        allow_staff(204, other_owner=204),
        send_body({"currentPassword": PASSWORD, "newPassword": "navalha-nova"}),
    ),
    Rule("POST", "/auth/password-reset", allow_anyone(204), send_body({"email": "a@example.com"})),
    Rule("POST", "/auth/password-reset/confirm", allow_anyone(400), arrange_wrong_reset_code),
    Rule(
        "POST",
        "/auth/delete-account",
        allow_staff(204, other_owner=204),
        send_body({"password": PASSWORD}),
    ),
    Rule("GET", "/business", allow_staff(200, other_owner=200)),
    Rule("PATCH", "/business", allow_owner(200, other_owner=200), send_body({"name": "Nova"})),
    Rule(
        "PUT",
        "/business/logo",
        allow_owner(200, other_owner=200),
        send_body({"imageBase64": encode_image()}),
    ),
    Rule("DELETE", "/business/logo", allow_owner(200, other_owner=200)),
    Rule(
        "POST", "/subscription", allow_owner(200, other_owner=200), send_body({"status": "trial"})
    ),
    Rule("GET", "/members", allow_owner(200, other_owner=200)),
    Rule(
        "DELETE",
        "/members/{member_id}",
        allow_owner(204),
        lambda shop: {"member_id": shop.attendant.id},
    ),
    Rule("GET", "/invites", allow_owner(200, other_owner=200)),
    Rule("POST", "/invites", allow_owner(201, other_owner=201)),
    Rule(
        "POST",
        "/invites/accept",
        Statuses(401, 409, 409, 409),
        lambda shop: {"body": {"inviteCode": create_invite(business=shop.business).code}},
    ),
    Rule(
        "DELETE",
        "/invites/{invite_id}",
        allow_owner(204),
        lambda shop: {"invite_id": create_invite(business=shop.business).id},
    ),
    Rule("GET", "/services", allow_staff(200, other_owner=200)),
    Rule("POST", "/services", allow_owner(201, other_owner=201), send_body(SERVICE_BODY)),
    Rule(
        "PATCH",
        "/services/{item_id}",
        allow_owner(200),
        lambda shop: {"item_id": shop.service.id, "body": SERVICE_BODY},
    ),
    Rule(
        "DELETE", "/services/{item_id}", allow_owner(204), lambda shop: {"item_id": shop.service.id}
    ),
    Rule("GET", "/service-points", allow_staff(200, other_owner=200)),
    Rule("POST", "/service-points", allow_owner(201, other_owner=201), send_body({"name": "Mesa"})),
    Rule(
        "PATCH",
        "/service-points/{item_id}",
        allow_owner(200),
        lambda shop: {"item_id": shop.service_point.id, "body": {"name": "Mesa"}},
    ),
    Rule(
        "DELETE",
        "/service-points/{item_id}",
        allow_owner(204),
        lambda shop: {"item_id": ServicePointFactory(business=shop.business).id},
    ),
]
