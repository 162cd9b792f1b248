import base64
from io import BytesIO
from urllib.parse import urlsplit

import pytest
from django.test import Client
from PIL import ExifTags, Image

from tests.support.clients import get_error
from tests.support.images import encode_image


@pytest.fixture
def upload_logo(owner_client, django_capture_on_commit_callbacks):
    def send(encoded_image):
        with django_capture_on_commit_callbacks(execute=True):
            return owner_client.put("/business/logo", {"imageBase64": encoded_image})

    return send


def request_logo(upload_response):
    return Client().get(urlsplit(upload_response.json()["logoUrl"]).path)


def download_logo(upload_response):
    return Image.open(BytesIO(request_logo(upload_response).getvalue()))


def encode_sideways_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"
    return encode_image((200, 100), "JPEG", exif=exif)


def test_photo_is_resized_and_encoded_as_png(upload_logo):
    logo = download_logo(upload_logo(encode_image((4000, 3000), "JPEG")))

    assert (logo.format, logo.size) == ("PNG", (384, 288))


def test_photo_orientation_is_applied(upload_logo):
    assert download_logo(upload_logo(encode_sideways_photo())).size == (100, 200)


def test_photo_metadata_is_removed(upload_logo):
    assert dict(download_logo(upload_logo(encode_sideways_photo())).getexif()) == {}


def test_transparency_is_kept(upload_logo):
    assert download_logo(upload_logo(encode_image(mode="RGBA"))).getpixel((0, 0)) == (0, 0, 0, 0)


def test_replaced_logo_is_deleted(upload_logo):
    first_upload = upload_logo(encode_image())

    upload_logo(encode_image())

    assert request_logo(first_upload).status_code == 404


@pytest.mark.parametrize(
    "encoded_image",
    [
        base64.b64encode(b"<svg xmlns='http://www.w3.org/2000/svg'/>").decode(),
        encode_image((500, 500), "JPEG")[:1200],
        "não é base64",
    ],
    ids=["svg", "truncated", "not_base64"],
)
def test_invalid_image_is_refused(upload_logo, encoded_image):
    assert get_error(upload_logo(encoded_image)) == (400, "invalid_image")


def test_image_with_too_many_pixels_is_refused(upload_logo):
    response = upload_logo(encode_image((8000, 8000), mode="1"))

    assert get_error(response) == (400, "image_too_large")
