import uuid

import pytest

from tests.support.clients import get_error, get_field_errors
from tests.support.clock import sao_paulo_time
from tests.support.factories import MemberFactory, ServiceFactory

pytestmark = pytest.mark.usefixtures("register")


def test_changing_pix_to_cash_raises_the_drawer(owner_client, add_sale, read_register):
    record = add_sale(price_cents=4000, method="pix")

    response = owner_client.patch(f"/service-records/{record.id}", {"method": "cash"})

    assert response.json()["edited"] is True
    assert (read_register()["expectedCents"], read_register()["edited"]) == (14000, False)


def test_changing_pix_to_cash_after_closing_keeps_the_count_and_marks_edited(
    owner_client, add_sale, close_register, read_register
):
    record = add_sale(price_cents=4000, method="pix")
    close_register(14000)

    owner_client.patch(f"/service-records/{record.id}", {"method": "cash"})

    body = read_register()
    assert (body["expectedCents"], body["countedCents"]) == (14000, 14000)
    assert (body["differenceCents"], body["state"], body["edited"]) == (0, "closed", True)


def test_edit_stores_who_changed_what(business, owner_client, add_sale, read_register):
    record = add_sale(price_cents=4000, method="pix")
    other_service = ServiceFactory(business=business, name="Barba")

    owner_client.patch(
        f"/service-records/{record.id}", {"serviceId": other_service.id, "priceCents": 2500}
    )

    [edit] = read_register()["edits"]
    assert (edit["authorName"], edit["subject"]) == ("Diego", "serviceRecord")
    assert (edit["before"]["serviceName"], edit["before"]["amountCents"]) == ("Corte", 4000)
    assert (edit["after"]["serviceName"], edit["after"]["amountCents"]) == ("Barba", 2500)


def test_saving_unchanged_values_is_not_an_edit(
    owner_client, register, add_sale, add_cash_move, close_register, read_register
):
    record = add_sale(method="pix")
    move_id = add_cash_move(amount_cents=3000).json()["id"]
    close_register(7000)

    owner_client.patch(f"/service-records/{record.id}", {"method": "pix"})
    owner_client.patch(f"/cash-moves/{move_id}", {"amountCents": 3000, "memberId": None})
    owner_client.patch(f"/register/{register.id}", {"countedCents": 7000})

    assert (read_register()["edited"], read_register()["edits"]) == (False, [])


def test_deleting_a_record_after_closing_recomputes_and_is_logged(
    owner_client, add_sale, close_register, read_register
):
    record = add_sale(price_cents=4000)
    close_register(10000)

    owner_client.delete(f"/service-records/{record.id}")

    body = read_register()
    assert (body["serviceRecords"], body["differenceCents"], body["edited"]) == ([], 0, True)
    assert (body["edits"][0]["before"]["ticketCode"], body["edits"][0]["after"]) == ("A001", None)


def test_record_refuses_a_service_of_another_business(owner_client, add_sale):
    foreign_service = ServiceFactory(business=MemberFactory().business)

    response = owner_client.patch(
        f"/service-records/{add_sale().id}", {"serviceId": foreign_service.id}
    )

    assert response.status_code == 404


def test_correcting_the_float_after_closing_recomputes_the_difference(
    owner_client, register, close_register
):
    close_register(8000)

    body = owner_client.patch(f"/register/{register.id}", {"openingFloatCents": 8000}).json()

    assert (body["differenceCents"], body["edited"]) == (0, True)
    assert body["edits"][0]["subject"] == "openingFloat"


def test_open_register_refuses_a_count_correction(owner_client, register):
    response = owner_client.patch(f"/register/{register.id}", {"countedCents": 8000})

    assert get_error(response) == (409, "register_not_closed")


def test_advance_names_its_member(attendant, add_cash_move):
    assert add_cash_move("advance", memberId=attendant.id).json()["memberName"] == "Paula"


def test_advance_refuses_a_member_of_another_business(add_cash_move):
    assert add_cash_move("advance", memberId=MemberFactory().id).status_code == 404


def test_advance_changed_to_a_withdrawal_loses_its_member(owner_client, attendant, add_cash_move):
    move_id = add_cash_move("advance", memberId=attendant.id).json()["id"]

    body = owner_client.patch(f"/cash-moves/{move_id}", {"type": "withdrawal"}).json()

    assert (body["type"], body["memberId"]) == ("withdrawal", None)


def test_cash_move_of_zero_is_refused(add_cash_move):
    assert get_field_errors(add_cash_move(amount_cents=0)) == {"amountCents": "min_value"}


def test_cash_move_that_arrives_after_closing_is_an_edit(
    add_cash_move, close_register, read_register
):
    close_register(7000)

    add_cash_move(amount_cents=3000)

    body = read_register()
    assert (body["differenceCents"], body["edited"], body["edits"][0]["before"]) == (0, True, None)


def test_cash_move_id_is_used_only_once(add_cash_move):
    move_id = str(uuid.uuid4())

    assert add_cash_move(id=move_id).json()["id"] == move_id
    assert get_error(add_cash_move(id=move_id)) == (409, "duplicate_id")


@pytest.mark.parametrize(
    ("created_at", "expected"),
    [
        ("2027-01-09T11:00:00-03:00", "2027-01-09T14:00:00Z"),
        ("2027-01-09T08:00:00-03:00", "2027-01-09T13:00:00Z"),
        ("2027-01-09T18:00:00-03:00", "2027-01-09T15:00:00Z"),
    ],
)
def test_offline_cash_move_keeps_its_time_between_opening_and_now(
    created_at, expected, add_cash_move, clock
):
    clock.move_to(sao_paulo_time("2027-01-09 12:00"))

    assert add_cash_move(createdAt=created_at).json()["createdAt"] == expected


def test_replay_does_not_restore_a_deleted_cash_move(owner_client, register, read_register):
    path, idempotency_key = f"/register/{register.id}/cash-moves", uuid.uuid4()
    body = {"id": uuid.uuid4(), "type": "withdrawal", "amountCents": 3000}
    owner_client.post(path, body, idempotency_key=idempotency_key)
    owner_client.delete(f"/cash-moves/{body['id']}")

    response = owner_client.post(path, body, idempotency_key=idempotency_key)

    assert (response.status_code, read_register()["expectedCents"]) == (404, 10000)
