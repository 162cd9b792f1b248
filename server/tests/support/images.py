import base64
from io import BytesIO

from PIL import Image


def encode_image(size=(10, 10), image_format="PNG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return base64.b64encode(output.getvalue()).decode()
