from io import BytesIO

from PIL import Image, ImageOps

from chamae.core.errors import FieldError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_SOURCE_PIXEL_COUNT = 50_000_000
MAX_DECODED_PIXEL_COUNT = 16_000_000
LOGO_SIZE = (384, 384)


def convert_logo(image_bytes: bytes) -> bytes:
    """Return the image upright, scaled to fit `LOGO_SIZE`, as a PNG with no metadata."""
    try:
        with Image.open(BytesIO(image_bytes), formats=ACCEPTED_FORMATS) as source:
            _check_pixel_count(source, MAX_SOURCE_PIXEL_COUNT)
            # A JPEG can be decoded at up to an eighth of its size; other formats ignore this.
            source.draft(None, LOGO_SIZE)
            _check_pixel_count(source, MAX_DECODED_PIXEL_COUNT)
            logo = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise FieldError("image_base64", "image_too_large", str(error)) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise FieldError(
            "image_base64", "invalid_image", "Expected a complete JPEG, PNG or WebP image."
        ) from error
    logo.thumbnail(LOGO_SIZE, Image.Resampling.LANCZOS)
    logo.info.clear()
    output = BytesIO()
    logo.save(output, "PNG", optimize=True)
    return output.getvalue()


def _check_pixel_count(image: Image.Image, max_pixel_count: int) -> None:
    if image.width * image.height > max_pixel_count:
        raise Image.DecompressionBombError(f"The image exceeds {max_pixel_count} pixels.")
