from typing import Any

from django.db import connection
from django.db.models import Model

Row = dict[str, Any]


def copy_rows(model: type[Model], rows: list[Row]) -> None:
    """Insert `rows`, keyed by column name, with COPY. A missing column gets its field's default."""
    fields = model._meta.concrete_fields
    columns = ", ".join(f'"{field.column}"' for field in fields)
    statement = f"COPY {model._meta.db_table} ({columns}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            values = [
                row[field.attname] if field.attname in row else field.get_default()
                for field in fields
            ]
            copy.write_row(values)
