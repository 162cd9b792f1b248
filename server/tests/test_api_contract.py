"""The API's fixed routes, called with minimal bodies and no Idempotency-Key or expectedVersion."""

import pytest

from tests.support.clients import ApiClient, get_error

CREDENTIALS = {"email": "marcos@example.com", "password": "fila-de-teste-42"}
START = "2027-01-09T14:00:00-03:00"
EXPENSE = {
    "description": "Cadeira",
    "amountCents": 10000,
    "scope": "business",
    "kind": "variable",
    "method": "pix",
    "instalments": 3,
    "firstDue": "2027-01-09",
}


def read_body(response, expected_status=200):
    assert response.status_code == expected_status, response.content
    return response.json()


def assert_has_fields(resource, field_names):
    assert set(field_names.split()) - resource.keys() == set()


@pytest.fixture
def client(db, clock):
    body = {**CREDENTIALS, "displayName": "Marcos"}
    client = ApiClient(read_body(ApiClient().post("/auth/users", body), 201)["token"])
    settings = {
        "modules": {"agenda": True, "register": True, "expenses": True},
        "openingHours": [{"weekday": 6, "open": "09:00", "close": "18:00"}],
    }
    read_body(client.patch("/business", settings))
    return client


@pytest.fixture
def queue(client):
    return read_body(client.post("/queues", {"name": "Corte"}), 201)


@pytest.fixture
def service(client):
    body = {"name": "Corte", "priceCents": 4000, "durationMin": 30}
    return read_body(client.post("/services", body), 201)


@pytest.fixture
def service_point(client):
    return read_body(client.post("/service-points", {"name": "Cadeira 2"}), 201)


@pytest.fixture
def ticket(client, queue):
    return read_body(client.post(f"/queues/{queue['id']}/tickets", {"name": "Ana"}), 201)


@pytest.fixture
def register(client):
    return read_body(client.post("/register", {"openingFloatCents": 10000}), 201)


def test_a_session_starts_with_credentials_and_ends_with_delete(client):
    device = ApiClient(read_body(ApiClient().post("/auth/session", CREDENTIALS))["token"])

    assert device.delete("/auth/session").status_code == 204
    assert device.get("/business").status_code == 401


def test_business_has_its_fields(client):
    business = read_body(client.get("/business"))
    [member] = read_body(client.get("/members"))

    assert_has_fields(
        business,
        "id name colorHex logoUrl modules voiceOn nearTurnThreshold openingHours timezone",
    )
    assert_has_fields(business["subscription"], "status trialEndsAt expiresAt")
    assert_has_fields(member, "role displayName")
    assert (business["ownerUid"], business["id"]) == (member["uid"], member["businessId"])


def test_an_invite_needs_no_body(client):
    invite = read_body(client.post("/invites"), 201)
    body = {**CREDENTIALS, "email": "bruna@example.com", "displayName": "Bruna"}

    grant = read_body(
        ApiClient().post("/auth/users", {**body, "inviteCode": invite["inviteCode"]}), 201
    )

    assert ApiClient(grant["token"]).get("/business").json() == client.get("/business").json()


def test_catalog_items_have_their_fields(client, queue, service, service_point):
    assert_has_fields(queue, "id businessId name order publicSlug nextNumber dayKey")
    assert_has_fields(service, "id businessId name priceCents durationMin")
    assert_has_fields(service_point, "id businessId name")
    assert read_body(client.get("/queues")) == [queue]
    assert read_body(client.get("/services")) == [service]
    assert service_point in read_body(client.get("/service-points"))


def test_a_ticket_has_its_fields(client, queue, ticket):
    [listed_ticket] = read_body(client.get(f"/queues/{queue['id']}/tickets"))

    assert_has_fields(
        listed_ticket,
        "id queueId code name phone priority priorityReason source state joinedAt calledAt "
        "servicePointId attendantUid startedAt finishedAt nearNotified position",
    )
    [listed_queue] = read_body(client.get("/queues"))
    assert (listed_queue["dayKey"], listed_queue["nextNumber"]) == ("2027-01-09", 2)


@pytest.mark.parametrize(
    ("actions", "expected_state"),
    [
        (["arrived"], "inService"),
        (["noshow"], "noShow"),
        (["gaveup"], "gaveUp"),
        (["skip"], "waiting"),
        (["recall"], "called"),
        (["undo"], "waiting"),
        (["arrived", "finish"], "done"),
    ],
)
def test_ticket_actions_need_no_body(
    client, ticket, service_point, register, actions, expected_state
):
    path = f"/tickets/{ticket['id']}"
    read_body(client.post(f"{path}/call", {"servicePointId": service_point["id"]}))

    results = [read_body(client.post(f"{path}/{action}")) for action in actions]

    assert results[-1]["state"] == expected_state


def test_call_next_answers_the_ticket_and_then_queue_empty(client, queue, ticket, service_point):
    request = (f"/queues/{queue['id']}/call-next", {"servicePointId": service_point["id"]})

    assert read_body(client.post(*request))["id"] == ticket["id"]
    assert get_error(client.post(*request)) == (409, "queue_empty")


def test_an_appointment_has_its_fields(client, queue, service):
    ids = {"queueId": queue["id"], "serviceId": service["id"]}
    body = {**ids, "customerName": "Ana", "start": START, "recurrence": None}

    appointment = read_body(client.post("/appointments", body), 201)

    assert_has_fields(
        appointment,
        "id businessId queueId serviceId customerName phone start durationMin recurrence "
        "seriesId state source skippedDates",
    )
    assert get_error(client.post("/appointments", body)) == (409, "slot_unavailable")
    path = "/appointments?startDate=2027-01-09&endDate=2027-01-09"
    assert read_body(client.get(path)) == [appointment]
    read_body(client.post(f"/appointments/{appointment['id']}/check-in"))
    [ticket] = read_body(client.get(f"/queues/{queue['id']}/tickets"))
    assert ticket["appointmentId"] == appointment["id"]


def test_a_blocked_day_has_its_fields(client):
    blocked_day = read_body(client.post("/blocked-days", {"date": "2027-01-16"}), 201)

    assert_has_fields(blocked_day, "businessId date reason")
    assert read_body(client.get("/blocked-days")) == [blocked_day]


def test_a_register_and_its_entries_have_their_fields(
    client, ticket, service, service_point, register
):
    ticket_path, register_path = f"/tickets/{ticket['id']}", f"/register/{register['id']}"
    client.post(f"{ticket_path}/call", {"servicePointId": service_point["id"]})
    client.post(f"{ticket_path}/arrived")
    payment = {"serviceId": service["id"], "priceCents": 4000, "method": "pix"}
    read_body(client.post(f"{ticket_path}/finish", {"serviceRecords": [payment]}))
    [record] = read_body(client.get("/register"))["serviceRecords"]

    record = read_body(client.patch(f"/service-records/{record['id']}", {"method": "cash"}))
    withdrawal = {"type": "withdrawal", "amountCents": 3000}
    cash_move = read_body(client.post(f"{register_path}/cash-moves", withdrawal), 201)
    register = read_body(client.post(f"{register_path}/close", {"countedCents": 10500}))

    assert_has_fields(
        record, "id ticketId serviceId attendantUid priceCents method registerId createdAt"
    )
    assert_has_fields(cash_move, "id registerId type amountCents note createdAt")
    assert_has_fields(
        register, "id businessId dayKey openingFloatCents state countedCents closedAt cashMoves"
    )
    assert (register["expectedCents"], register["differenceCents"]) == (11000, -500)


def test_an_expense_has_its_fields(client):
    read_body(client.post("/expenses", EXPENSE), 201)

    [expense] = read_body(client.get("/expenses?month=2027-02"))

    assert_has_fields(
        expense, "id businessId description scope kind method instalments firstDue groupId"
    )
    assert (expense["instalmentNo"], expense["amountCents"], expense["dueDate"]) == (
        2,
        3333,
        "2027-02-09",
    )


def test_statistics_have_their_fields(client):
    assert_has_fields(
        read_body(client.get("/stats?date=2027-01-09")),
        "servedCount averageWaitSeconds joinCountByHour servedCountByService "
        "servedCountByAttendant",
    )


def test_a_subscription_report_answers_the_stored_subscription(client):
    report = {"status": "active", "expiresAt": "2027-02-09T12:00:00Z"}

    assert read_body(client.post("/subscription", report)).items() >= report.items()


def test_a_customer_joins_reads_the_ticket_and_leaves(client, queue):
    customer, path = ApiClient(), f"/public/queues/{queue['publicSlug']}"

    ticket = read_body(customer.post(f"{path}/tickets", {"name": "Ana"}), 201)

    assert_has_fields(ticket, "id queueId notifyToken code position")
    assert read_body(customer.get(path))["waitingCount"] == 1
    ticket_path = f"/public/tickets/{ticket['notifyToken']}"
    assert read_body(customer.get(ticket_path))["code"] == "A001"
    assert read_body(customer.delete(ticket_path))["state"] == "gaveUp"


def test_a_customer_books_a_listed_slot_once(queue, service):
    customer, path = ApiClient(), f"/public/queues/{queue['publicSlug']}"
    slots = read_body(customer.get(f"{path}/slots?date=2027-01-09&serviceId={service['id']}"))
    body = {"serviceId": service["id"], "customerName": "Ana", "start": slots[0]["start"]}

    assert customer.post(f"{path}/appointments", body).status_code == 201
    assert get_error(customer.post(f"{path}/appointments", body)) == (409, "slot_unavailable")
