from tests.access.rule import Rule, allow_anyone, allow_staff
from tests.support.factories import create_ticket
from tests.support.push import Browser


def arrange_ticket_subscription(shop):
    return {"notify_token": create_ticket(shop.queue).notify_token, "body": Browser().subscription}


def arrange_member_subscription(shop):
    shop.attendant.save_changes(notify_token="member-token")
    return {"notify_token": "member-token", "body": Browser().subscription}


MEMBER_ROUTE = "/public/members/{notify_token}"

RULES = [
    Rule("GET", "/notice-page", allow_staff(200, other_owner=200)),
    Rule("GET", "/public/push-key", allow_anyone(200)),
    Rule(
        "PUT",
        "/public/tickets/{notify_token}/push-subscription",
        allow_anyone(204),
        arrange_ticket_subscription,
    ),
    Rule("GET", MEMBER_ROUTE, allow_anyone(200), arrange_member_subscription),
    *(
        Rule(
            method,
            f"{MEMBER_ROUTE}/push-subscription",
            allow_anyone(204),
            arrange_member_subscription,
        )
        for method in ("PUT", "DELETE")
    ),
]
