"""The A4 poster of a queue. Lengths are in points, from the page's bottom left corner."""

from io import BytesIO
from threading import Lock
from typing import NamedTuple
from xml.sax.saxutils import escape

from reportlab.graphics.barcode.qr import QrCodeWidget
from reportlab.graphics.shapes import Drawing
from reportlab.lib.colors import Color, HexColor, white
from reportlab.lib.enums import TA_CENTER
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.utils import ImageReader
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Paragraph

from chamae.board.poster_texts import TEXTS_BY_LANGUAGE, PosterTexts
from chamae.businesses.models import Business
from chamae.queues.models import Queue

# Bitstream Vera is openly licensed and ships with ReportLab.
REGULAR_FONT = TTFont("Vera", "Vera.ttf")
BOLD_FONT = TTFont("VeraBold", "VeraBd.ttf")
registerFont(REGULAR_FONT)
registerFont(BOLD_FONT)
# Saving a PDF subsets each font through a read position that all threads share.
FONT_LOCK = Lock()

TEXT_COLOR = HexColor("#111827")
SECONDARY_TEXT_COLOR = HexColor("#5b6472")
BORDER_COLOR = HexColor("#cbd5e1")
# Below this relative luminance, white text has more contrast than TEXT_COLOR.
MAX_DARK_LUMINANCE = 0.2

PAGE_WIDTH, PAGE_HEIGHT = A4
# Home printers leave the edges of the sheet blank.
MARGIN = 32
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
MIN_FONT_SIZE = 6
LOGO_SIZE = 84
QR_SIZE = 330


class Box(NamedTuple):
    x: float
    y: float
    width: float
    height: float

    def inset(self, distance: float) -> "Box":
        x, y, width, height = self
        return Box(x + distance, y + distance, width - 2 * distance, height - 2 * distance)


def render_poster(*, business: Business, queue: Queue, language: str) -> bytes:
    texts = TEXTS_BY_LANGUAGE[language]
    brand_color = HexColor(business.color_hex)
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, initialFontName=REGULAR_FONT.fontName, lang=language)
    canvas.setTitle(f"{business.name} - {queue.name}")

    _draw_header(canvas, business, brand_color)
    _draw_text(canvas, texts.headline, _get_row(622, 46), 34, BOLD_FONT)
    _draw_text(canvas, texts.subtitle, _get_row(596, 24), 15, color=SECONDARY_TEXT_COLOR)
    _draw_queue_card(canvas, queue, brand_color)
    _draw_steps(canvas, texts, brand_color)
    _draw_text(canvas, queue.public_url, _get_row(50, 20), 13, BOLD_FONT)
    _draw_text(canvas, texts.footer, _get_row(MARGIN, 16), 10, color=SECONDARY_TEXT_COLOR)
    with FONT_LOCK:
        canvas.save()
    return output.getvalue()


def select_text_color(background: Color) -> Color:
    """Return white or near-black, whichever has the higher WCAG contrast on `background`."""
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else ((channel + 0.055) / 1.055) ** 2.4
        for channel in background.rgb()
    )
    luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return white if luminance < MAX_DARK_LUMINANCE else TEXT_COLOR


def _get_row(y: float, height: float) -> Box:
    return Box(MARGIN, y, CONTENT_WIDTH, height)


def _draw_header(canvas: Canvas, business: Business, brand_color: Color) -> None:
    header = _get_row(686, 124)
    _draw_panel(canvas, header, brand_color, radius=22)
    name_box = header.inset(20)
    if business.logo:
        logo_box = name_box._replace(width=LOGO_SIZE)
        _draw_panel(canvas, logo_box, white, radius=16)
        with business.logo.open("rb") as logo_file:
            logo = ImageReader(BytesIO(logo_file.read()))
        canvas.drawImage(logo, *logo_box.inset(6), mask="auto", preserveAspectRatio=True)
        offset = LOGO_SIZE + 16
        name_box = name_box._replace(x=name_box.x + offset, width=name_box.width - offset)
    _draw_text(canvas, business.name, name_box, 34, BOLD_FONT, select_text_color(brand_color))


def _draw_queue_card(canvas: Canvas, queue: Queue, brand_color: Color) -> None:
    left = (PAGE_WIDTH - QR_SIZE) / 2
    qr_box = Box(left, 244, QR_SIZE, QR_SIZE)
    name_box = Box(left, 192, QR_SIZE, 48)
    _draw_panel(canvas, Box(left, 196, QR_SIZE, 378).inset(-8), brand_color, radius=24)
    _draw_panel(canvas, qr_box, white, radius=17)
    # The widget's size includes the quiet zone of four modules.
    qr_code = QrCodeWidget(queue.public_url, barLevel="M", barWidth=QR_SIZE, barHeight=QR_SIZE)
    drawing = Drawing(QR_SIZE, QR_SIZE, initialFontName=REGULAR_FONT.fontName)
    drawing.add(qr_code)
    drawing.drawOn(canvas, qr_box.x, qr_box.y)
    _draw_text(canvas, queue.name, name_box.inset(4), 24, BOLD_FONT, select_text_color(brand_color))


def _draw_steps(canvas: Canvas, texts: PosterTexts, brand_color: Color) -> None:
    column_width = CONTENT_WIDTH / len(texts.steps)
    number_color = select_text_color(brand_color)
    for index, step in enumerate(texts.steps):
        column = Box(MARGIN + index * column_width, 80, column_width, 52)
        number_box = Box(column.x + column_width / 2 - 16, 134, 32, 32)
        _draw_panel(canvas, number_box, brand_color, radius=16)
        _draw_text(canvas, str(index + 1), number_box, 16, BOLD_FONT, number_color)
        _draw_text(canvas, step, column.inset(8), 13)


def _draw_panel(canvas: Canvas, box: Box, color: Color, *, radius: float) -> None:
    """Draw a rounded rectangle. A pale one gets an outline, so that it shows on white paper."""
    canvas.setFillColor(color)
    canvas.setStrokeColor(BORDER_COLOR)
    canvas.roundRect(*box, radius, stroke=int(min(color.rgb()) > 0.8), fill=1)


def _draw_text(
    canvas: Canvas,
    text: str,
    box: Box,
    max_font_size: int,
    font: TTFont = REGULAR_FONT,
    color: Color = TEXT_COLOR,
) -> None:
    """Centre `text` in `box` at the largest size that fits, without the glyphs `font` lacks."""
    markup = escape("".join(char for char in text if ord(char) in font.face.charToGlyph))
    for font_size in range(max_font_size, MIN_FONT_SIZE - 1, -1):
        style = ParagraphStyle(
            "poster",
            fontName=font.fontName,
            fontSize=font_size,
            leading=font_size * 1.25,
            textColor=color,
            alignment=TA_CENTER,
        )
        paragraph = Paragraph(markup, style)
        _, height = paragraph.wrap(box.width, box.height)
        if height <= box.height:
            break
    paragraph.drawOn(canvas, box.x, box.y + (box.height - height) / 2)
