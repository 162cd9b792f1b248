from chamae.registers.services.cash_moves import create_cash_move
from tests.access.rule import Rule, Statuses, allow_owner, allow_staff
from tests.support.registers import create_register, create_service_record

PIX_ACCOUNT = {
    "keyType": "email",
    "key": "diego@example.com",
    "merchantName": "Diego",
    "merchantCity": "Santos",
}


def arrange_register(body=None):
    return lambda shop: {"register_id": create_register(shop.owner).id, "body": body}


def arrange_cash_move(shop):
    register = create_register(shop.owner)
    move = create_cash_move(
        author=shop.owner, register_id=register.id, type="withdrawal", amount_cents=3000
    )
    return {"move_id": move.id, "body": {"amountCents": 2000}}


def arrange_service_record(shop):
    create_register(shop.owner)
    record = create_service_record(shop.queue, shop.owner, shop.service_point, shop.service)
    return {"record_id": record.id, "body": {"method": "pix"}}


RULES = [
    Rule("GET", "/register", allow_owner(200), arrange_register()),
    Rule(
        "POST",
        "/register",
        Statuses(401, 201, 201, 201),
        lambda shop: {"body": {"openingFloatCents": 10000}},
    ),
    Rule("GET", "/register/status", allow_staff(200, other_owner=200)),
    Rule("GET", "/register/history", allow_owner(200, other_owner=200)),
    Rule("GET", "/register/{register_id}", allow_owner(200), arrange_register()),
    Rule(
        "PATCH",
        "/register/{register_id}",
        allow_owner(200),
        arrange_register({"openingFloatCents": 5000}),
    ),
    Rule(
        "POST",
        "/register/{register_id}/close",
        allow_owner(200),
        arrange_register({"countedCents": 10000}),
    ),
    Rule(
        "POST",
        "/register/{register_id}/cash-moves",
        allow_owner(201),
        arrange_register({"type": "withdrawal", "amountCents": 3000}),
    ),
    Rule("PATCH", "/cash-moves/{move_id}", allow_owner(200), arrange_cash_move),
    Rule("DELETE", "/cash-moves/{move_id}", allow_owner(204), arrange_cash_move),
    Rule("PATCH", "/service-records/{record_id}", allow_owner(200), arrange_service_record),
    Rule("DELETE", "/service-records/{record_id}", allow_owner(204), arrange_service_record),
    Rule(
        "PUT", "/pix-account", allow_owner(200, other_owner=200), lambda shop: {"body": PIX_ACCOUNT}
    ),
    Rule("DELETE", "/pix-account", allow_owner(204, other_owner=204)),
]
