"""`INSERT` and `UPDATE` statements that are built once per model, for ticket writes.

They take half the time of `Model.save`, during which the queue's lock is held. They send no signal
and take no expression as a value.
"""

from functools import cache
from typing import Any

from django.db import DEFAULT_DB_ALIAS, connections
from django.db.models import Field, Model

from chamae.core.database import execute_statement

Statement = tuple[str, list[Field[Any, Any]]]


def insert_instance(instance: Model) -> None:
    """Like `save(force_insert=True)`, except that an automatic primary key is not read back."""
    _execute_for_instance(_build_insert(type(instance)), instance)
    instance._state.adding, instance._state.db = False, DEFAULT_DB_ALIAS


def update_instance(instance: Model, *field_names: str) -> None:
    """Like `save(update_fields=field_names)`, for a row that a lock keeps from being deleted."""
    _execute_for_instance(_build_update(type(instance), field_names), instance)


@cache
def _build_insert(model: type[Model]) -> Statement:
    fields = [field for field in model._meta.concrete_fields if field is not model._meta.auto_field]
    columns = ", ".join(f'"{field.column}"' for field in fields)
    placeholders = ", ".join(f"${index + 1}" for index in range(len(fields)))
    return f'INSERT INTO "{model._meta.db_table}" ({columns}) VALUES ({placeholders})', fields


@cache
def _build_update(model: type[Model], field_names: tuple[str, ...]) -> Statement:
    fields: list[Any] = [model._meta.pk, *map(model._meta.get_field, field_names)]
    condition, *assignments = (
        f'"{field.column}" = ${index + 1}' for index, field in enumerate(fields)
    )
    return f'UPDATE "{model._meta.db_table}" SET {", ".join(assignments)} WHERE {condition}', fields


def _execute_for_instance(statement: Statement, instance: Model) -> None:
    sql, fields = statement
    database = connections[DEFAULT_DB_ALIAS]
    values = [
        field.get_db_prep_save(getattr(instance, field.attname), database) for field in fields
    ]
    execute_statement(sql, values)
