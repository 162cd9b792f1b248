import base64
import struct
import zlib

import pytest
from django.test import Client

from tests.access.table import RULES, format_rule_id
from tests.hostile_input.operations import RULES_WITH_BODY, get_authorized_client
from tests.support.clients import get_error
from tests.support.images import encode_image


def send_raw_body(rule, shop, owner_client, content, content_type="application/json", **extra):
    path = rule.route.format(**rule.arrange(shop))
    headers = get_authorized_client(rule, shop, owner_client).headers
    return Client().generic(
        rule.method, f"/api/v1{path}", content, content_type, headers=headers, **extra
    )


@pytest.mark.parametrize("rule", RULES_WITH_BODY, ids=format_rule_id)
def test_oversized_body_is_refused_by_its_header(rule, shop, owner_client):
    response = send_raw_body(rule, shop, owner_client, "{}", CONTENT_LENGTH=str(10**10))

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize("rule", RULES_WITH_BODY, ids=format_rule_id)
def test_deep_json_is_refused(rule, shop, owner_client):
    response = send_raw_body(rule, shop, owner_client, '{"a":' * 5000 + "1" + "}" * 5000)

    assert get_error(response) == (400, "parse_error")


@pytest.mark.parametrize("rule", [rule for rule in RULES if "{" in rule.route], ids=format_rule_id)
def test_nul_in_a_path_answers_404(rule, shop, owner_client):
    path = rule.route.format_map(dict.fromkeys(rule.arrange(shop), "a%00b"))

    assert get_error(owner_client.request(rule.method, path)) == (404, "not_found")


@pytest.mark.parametrize("charset", ["hex", "zlib", "utf-16"])
def test_charset_other_than_utf8_is_refused(client, db, charset):
    content_type = f"application/json; charset={charset}"

    response = client.generic("POST", "/api/v1/auth/session", b"{}", content_type)

    assert get_error(response) == (415, "unsupported_media_type")


def test_chunked_body_is_refused_and_not_read_as_empty(owner_client):
    response = owner_client.patch("/business", HTTP_TRANSFER_ENCODING="chunked")

    assert get_error(response) == (411, "length_required")


def test_query_with_too_many_parameters_is_refused(owner_client):
    assert get_error(owner_client.get("/stats?" + "a=1&" * 2000)) == (400, "parse_error")


@pytest.mark.parametrize("position", ["x", "%00", "2027-02-30"])
def test_cursor_with_an_invalid_position_is_refused(owner_client, position):
    cursor = base64.b64encode(f"p={position}".encode()).decode()

    assert get_error(owner_client.get(f"/register/history?cursor={cursor}")) == (404, "not_found")


@pytest.mark.parametrize("side_length", [5000, 60_000, 2**31 - 1])
def test_small_file_that_declares_a_huge_image_is_refused(owner_client, side_length):
    png = bytearray(base64.b64decode(encode_image()))
    png[16:24] = struct.pack(">II", side_length, side_length)
    png[29:33] = struct.pack(">I", zlib.crc32(png[12:29]))

    response = owner_client.put("/business/logo", {"imageBase64": base64.b64encode(png).decode()})

    assert get_error(response) == (400, "image_too_large")
