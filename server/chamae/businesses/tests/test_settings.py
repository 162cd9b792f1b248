import pytest

from tests.support.clients import get_error, get_field_errors

MONDAY = {"weekday": 1, "open": "09:00", "close": "18:00"}


def test_module_switch_leaves_the_other_modules_unchanged(owner_client):
    owner_client.patch("/business", {"modules": {"agenda": True}})
    owner_client.patch("/business", {"modules": {"register": True}})

    modules = owner_client.get("/business").json()["modules"]

    assert modules == {"agenda": True, "register": True, "expenses": False}


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"timezone": "America/Atlantis"}, {"timezone": "invalid_timezone"}),
        ({"colorHex": "red"}, {"colorHex": "invalid"}),
        ({"name": " "}, {"name": "blank"}),
        ({"nearTurnThreshold": -1}, {"nearTurnThreshold": "min_value"}),
    ],
)
def test_invalid_setting_is_refused(owner_client, changes, expected_errors):
    assert get_field_errors(owner_client.patch("/business", changes)) == expected_errors


@pytest.mark.parametrize(
    "hours",
    [
        {**MONDAY, "lunchStart": "12:00", "lunchEnd": "13:00"},
        {**MONDAY, "open": "18:00", "close": "04:00", "lunchStart": "23:30", "lunchEnd": "00:30"},
        {**MONDAY, "open": "00:00", "close": "00:00", "lunchStart": None, "lunchEnd": None},
    ],
)
def test_opening_hours_are_stored(owner_client, hours):
    owner_client.patch("/business", {"openingHours": [hours]})

    assert owner_client.get("/business").json()["openingHours"] == [hours]


@pytest.mark.parametrize(
    ("opening_hours", "expected_code"),
    [
        ([{**MONDAY, "lunchStart": "12:00"}], "lunch_incomplete"),
        ([{**MONDAY, "lunchStart": "08:00", "lunchEnd": "10:00"}], "lunch_outside_hours"),
        ([{**MONDAY, "lunchStart": "13:00", "lunchEnd": "12:00"}], "lunch_outside_hours"),
        ([{**MONDAY, "close": "24:00"}], "invalid"),
        ([{"weekday": 1, "open": "09:00"}], "required"),
        ([MONDAY, MONDAY], "duplicate_weekday"),
        ([{"weekday": 0, "open": "20:00", "close": "10:00"}, MONDAY], "overlapping_hours"),
    ],
)
def test_invalid_opening_hours_are_refused(owner_client, opening_hours, expected_code):
    response = owner_client.patch("/business", {"openingHours": opening_hours})

    assert get_error(response) == (400, expected_code)


def test_deleted_service_leaves_the_list_but_keeps_its_row(owner_client, service, business):
    owner_client.delete(f"/services/{service.id}")

    assert owner_client.get("/services").json() == []
    assert business.services.count() == 1


def test_service_name_is_unique_in_any_case(owner_client, service):
    response = owner_client.post("/services", {"name": "CORTE", "priceCents": 1, "durationMin": 5})

    assert get_field_errors(response) == {"name": "name_taken"}


def test_last_service_point_cannot_be_deleted(owner_client, service_point):
    response = owner_client.delete(f"/service-points/{service_point.id}")

    assert get_error(response) == (409, "last_service_point")
    assert len(owner_client.get("/service-points").json()) == 1
