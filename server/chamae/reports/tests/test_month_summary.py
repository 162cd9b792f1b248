from chamae.businesses.services.membership import remove_member
from tests.support.clients import create_client
from tests.support.clock import sao_paulo_time
from tests.support.expenses import create_expense
from tests.support.factories import MemberFactory, create_ticket_in_service, set_daily_hours


def get_summary(client, month="2027-01"):
    return client.get(f"/month-summary?month={month}").json()


def list_attendant_totals(client):
    attendants = get_summary(client)["attendants"]
    return [(row["name"], row["takingsCents"], row["advanceCents"]) for row in attendants]


def test_left_is_takings_minus_the_instalments_due(owner_client, business, add_sale):
    add_sale(price_cents=4000, method="cash")
    add_sale(price_cents=2550)
    create_expense(business, amount_cents=10000, instalments=3)

    summary = get_summary(owner_client)

    assert (summary["inCents"], summary["outCents"], summary["leftCents"]) == (6550, 3334, 3216)


def test_business_and_personal_expenses_are_totalled_apart(owner_client, business):
    create_expense(business, amount_cents=7000)
    create_expense(business, amount_cents=1999, scope="personal")

    summary = get_summary(owner_client)

    assert (summary["businessOutCents"], summary["personalOutCents"]) == (7000, 1999)
    assert summary["leftCents"] == -8999


def test_cash_moves_are_outside_the_months_out(owner_client, add_cash_move):
    add_cash_move(type="withdrawal")
    add_cash_move(type="advance")

    assert get_summary(owner_client)["outCents"] == 0


def test_sale_at_2230_on_the_last_day_in_sao_paulo_counts_in_that_month(
    owner_client, business, owner, queue, service_point, service, clock
):
    business.save_changes(register_enabled=True)
    clock.move_to(sao_paulo_time("2027-01-31 22:30"))
    ticket = create_ticket_in_service(queue, owner, service_point)
    owner_client.post("/register", {"openingFloatCents": 0})
    record = {"serviceId": service.id, "priceCents": 4000, "method": "pix"}

    owner_client.post(f"/tickets/{ticket.id}/finish", {"serviceRecords": [record]})

    assert get_summary(owner_client, "2027-01")["inCents"] == 4000
    assert get_summary(owner_client, "2027-02")["inCents"] == 0


def test_sale_after_midnight_counts_in_the_month_of_its_shift(owner_client, business, add_sale):
    set_daily_hours(business, "18:00", "02:00")
    add_sale("2027-02-01 01:00")

    assert get_summary(owner_client, "2027-01")["inCents"] == 4000


def test_editing_a_record_changes_the_months_in(owner_client, add_sale):
    record = add_sale(price_cents=4000)

    owner_client.patch(f"/service-records/{record.id}", {"priceCents": 4500})

    assert get_summary(owner_client)["inCents"] == 4500


def test_takings_and_advances_are_totalled_per_attendant(
    owner_client, attendant, add_sale, add_cash_move
):
    add_sale(price_cents=2500)
    add_sale(price_cents=4000, attendant=attendant)
    add_sale(price_cents=6000, attendant=attendant)
    add_cash_move(amount_cents=5000, member=attendant)
    add_cash_move(amount_cents=1000)
    add_cash_move(amount_cents=3000, type="withdrawal")

    assert list_attendant_totals(owner_client) == [
        ("Paula", 10000, 5000),
        ("Diego", 2500, 0),
        (None, 0, 1000),
    ]


def test_removed_attendant_keeps_their_takings(owner_client, business, attendant, add_sale):
    add_sale(attendant=attendant)
    remove_member(business=business, member_id=attendant.id)

    assert list_attendant_totals(owner_client) == [("Paula", 4000, 0)]


def test_summary_counts_the_fixed_expenses_that_can_be_copied(owner_client, business):
    create_expense(business, "2026-12-05")

    assert get_summary(owner_client)["copyableExpenseCount"] == 1


def test_summary_omits_other_businesses(business, add_sale, add_cash_move):
    add_sale()
    add_cash_move()
    create_expense(business)

    summary = get_summary(create_client(MemberFactory().user))

    assert (summary["inCents"], summary["outCents"], summary["attendants"]) == (0, 0, [])
