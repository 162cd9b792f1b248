"""CSV as a spreadsheet with Brazilian regional settings opens it."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date, time
from decimal import Decimal

Cell = str | int | Decimal | date | time | None

# Spreadsheets with East Asian settings also start a formula at the full-width forms.
FORMULA_PREFIXES = tuple("=+-@\t\r\n\uff1d\uff0b\uff0d\uff20")


def encode_csv(rows: Iterable[Sequence[Cell]]) -> bytes:
    output = io.StringIO()
    # Quoting every cell keeps it whole in a program that also splits on commas.
    writer = csv.writer(output, delimiter=";", quoting=csv.QUOTE_ALL)
    writer.writerows([format_cell(cell) for cell in row] for row in rows)
    # Without a byte order mark, Excel decodes the file as Windows-1252.
    return output.getvalue().encode("utf-8-sig")


def format_cell(cell: Cell) -> str:
    match cell:
        case None:
            return ""
        case str():
            return f"'{cell}" if cell.lstrip(" ").startswith(FORMULA_PREFIXES) else cell
        case Decimal():
            return f"{cell:.2f}".replace(".", ",")
        case date():
            return cell.strftime("%d/%m/%Y")
        case time():
            return cell.strftime("%H:%M")
        case int():
            return str(cell)


def convert_to_reais(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)
