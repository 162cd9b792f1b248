from datetime import timedelta
from urllib.parse import urlsplit

import pypdfium2
import pytest
import zxingcpp
from reportlab.lib.colors import HexColor

from chamae.board.poster import select_text_color
from chamae.queues.services.queues import create_queue
from tests.support.clients import get_error, get_field_errors
from tests.support.images import encode_image

HEADER_PIXEL = (300, 40)
LOGO_PIXEL = (94, 94)


@pytest.fixture
def download_poster(owner_client):
    def download(queue, query=""):
        response = owner_client.get(f"/queues/{queue.id}/poster{query}")
        assert response["Content-Type"] == "application/pdf"
        return pypdfium2.PdfDocument(response.content)

    return download


def render_image(poster):
    return poster[0].render().to_pil().convert("RGB")


def extract_lines(poster):
    return poster[0].get_textpage().get_text_bounded().splitlines()


def decode_qr_code(poster):
    (barcode,) = zxingcpp.read_barcodes(render_image(poster))
    return barcode.text


def test_qr_code_opens_the_requested_queue(download_poster, business, queue, anonymous_client):
    second_queue = create_queue(business=business, name="Barba")

    url = decode_qr_code(download_poster(second_queue))

    assert url == second_queue.public_url
    slug = urlsplit(url).path.removeprefix("/q/")
    assert anonymous_client.get(f"/public/queues/{slug}").json()["name"] == "Barba"


def test_poster_is_one_a4_page(download_poster, queue):
    assert [page.get_size() for page in download_poster(queue)] == [
        pytest.approx((595.28, 841.89), abs=0.01)
    ]


@pytest.mark.parametrize(
    ("query", "expected"),
    [("", "Pegue sua senha aqui"), ("?language=en", "Take your ticket here")],
)
def test_headline_follows_the_language(download_poster, queue, query, expected):
    assert expected in extract_lines(download_poster(queue, query))


def test_unknown_language_is_refused(owner_client, queue):
    response = owner_client.get(f"/queues/{queue.id}/poster?language=fr")

    assert get_field_errors(response) == {"language": "invalid_choice"}


def test_header_has_the_business_color_and_logo(download_poster, owner_client, queue):
    owner_client.patch("/business", {"colorHex": "#1d4ed8"})
    owner_client.put("/business/logo", {"imageBase64": encode_image()})

    image = render_image(download_poster(queue))

    assert image.getpixel(HEADER_PIXEL) == (0x1D, 0x4E, 0xD8)
    assert image.getpixel(LOGO_PIXEL) == (0, 0, 0)


@pytest.mark.parametrize("color_hex", ["#ffffff", "#fde047", "#000000"])
def test_qr_code_is_readable_with_any_color(download_poster, business, queue, color_hex):
    business.save_changes(color_hex=color_hex)

    assert decode_qr_code(download_poster(queue)) == queue.public_url


@pytest.mark.parametrize(
    ("background", "expected"),
    [("#ffffff", "0x111827"), ("#fde047", "0x111827"), ("#c2410c", "0xffffff")],
)
def test_text_contrasts_with_its_background(background, expected):
    assert select_text_color(HexColor(background)).hexval() == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Açaí 💈 São João", "Açaí São João"), ("<b>Zé</b> & Cia", "<b>Zé</b> & Cia")],
)
def test_name_stays_text_without_missing_glyphs(download_poster, business, queue, name, expected):
    business.save_changes(name=name)

    assert extract_lines(download_poster(queue))[0] == expected


def test_name_with_no_printable_glyph_leaves_the_header_blank(download_poster, business, queue):
    business.save_changes(name="💈")

    assert extract_lines(download_poster(queue))[0] == "Pegue sua senha aqui"


def test_longest_name_fits_whole_inside_the_header(download_poster, business, queue):
    business.save_changes(name="W" * 60)

    text_page = download_poster(queue)[0].get_textpage()

    assert text_page.get_text_bounded(left=50, bottom=704, right=545, top=792).count("W") == 60


def test_expired_subscription_gets_no_poster(owner_client, queue, clock):
    clock.shift(timedelta(days=15))

    assert get_error(owner_client.get(f"/queues/{queue.id}/poster")) == (
        402,
        "subscription_expired",
    )
