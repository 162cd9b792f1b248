import pytest

from tests.support.clients import get_field_errors

RANDOM_KEY = "123e4567-e12b-12d1-a456-426655440000"


def save_key(client, key_type, key):
    body = {"keyType": key_type, "key": key, "merchantName": "Zé", "merchantCity": "São Paulo"}
    return client.put("/pix-account", body)


@pytest.mark.parametrize(
    ("key_type", "typed_key", "expected"),
    [
        ("cpf", "529.982.247-25", "52998224725"),
        ("cpf", " 529 982 247 25 ", "52998224725"),
        ("cnpj", "11.222.333/0001-81", "11222333000181"),
        ("cnpj", "12.abc.345/01de-35", "12ABC34501DE35"),
        ("phone", "(11) 91234-5678", "+5511912345678"),
        ("phone", "+55 11 91234-5678", "+5511912345678"),
        ("email", " Diego@Example.com ", "diego@example.com"),
        ("random", RANDOM_KEY.upper(), RANDOM_KEY),
        ("random", RANDOM_KEY.replace("-", ""), RANDOM_KEY),
    ],
)
def test_typed_key_is_normalized(key_type, typed_key, expected, owner_client):
    assert save_key(owner_client, key_type, typed_key).json()["key"] == expected


@pytest.mark.parametrize(
    ("key_type", "typed_key", "expected_code"),
    [
        ("cpf", "529.982.247-24", "invalid_pix_cpf"),
        ("cpf", "111.111.111-11", "invalid_pix_cpf"),
        ("cpf", "11.222.333/0001-81", "invalid_pix_cpf"),
        ("cnpj", "11.222.333/0001-80", "invalid_pix_cnpj"),
        ("phone", "91234-5678", "phone_missing_area_code"),
        ("phone", "(11) 3123-4567", "invalid_pix_phone"),
        ("email", "diego@", "invalid_pix_email"),
        ("email", "diego@salão.com", "invalid_pix_email"),
        ("random", "123e4567", "invalid_pix_random"),
    ],
)
def test_invalid_key_is_refused_with_its_cause(key_type, typed_key, expected_code, owner_client):
    assert get_field_errors(save_key(owner_client, key_type, typed_key)) == {"key": expected_code}


def test_attendant_reads_the_key_saved_last(owner_client, attendant_client):
    save_key(owner_client, "cpf", "52998224725")
    save_key(owner_client, "random", RANDOM_KEY)

    assert attendant_client.get("/register/status").json()["pixAccount"] == {
        "keyType": "random",
        "key": RANDOM_KEY,
        "merchantName": "Zé",
        "merchantCity": "São Paulo",
    }


def test_deleted_key_leaves_the_status(owner_client):
    save_key(owner_client, "cpf", "52998224725")

    owner_client.delete("/pix-account")

    assert owner_client.get("/register/status").json()["pixAccount"] is None
