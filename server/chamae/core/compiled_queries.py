"""Querysets that are compiled to SQL once, for the routes that run on every ticket change.

Building and compiling a queryset takes about five times as long as running its SQL. A decorated
function therefore runs only once, with a placeholder for each argument: it may pass an argument
to a lookup, and may not inspect it. An argument is a model instance or a plain value, never None.
"""

from collections.abc import Callable
from functools import cache, wraps
from typing import Any, TypeVar, TypeVarTuple, cast

from django.db import connection
from django.db.models import Expression, Field, Model, QuerySet
from django.http import Http404

from chamae.core.database import Row, execute_statement
from chamae.core.instance_loader import InstanceLoader

ArgumentTs = TypeVarTuple("ArgumentTs")
ModelT = TypeVar("ModelT", bound=Model)


def compile_row_query(
    build_queryset: Callable[[*ArgumentTs], QuerySet[Any, Any]],
) -> Callable[[*ArgumentTs], list[Row]]:
    """Turn a function that returns a `values_list` queryset into one that returns its rows."""

    @cache
    def compile_sql(argument_count: int) -> str:
        placeholders: Any = [_Placeholder(index) for index in range(argument_count)]
        sql, constants = build_queryset(*placeholders).query.sql_with_params()
        # Only with the constants in the text can a prepared statement use a partial index.
        with connection.cursor() as cursor:
            return cast(str, cursor.mogrify(sql, constants))

    @wraps(build_queryset)
    def list_rows(*arguments: *ArgumentTs) -> list[Row]:
        values: list[Any] = [item.pk if isinstance(item, Model) else item for item in arguments]
        sql = compile_sql(len(values))
        # PostgreSQL may plan a prepared statement once, for an average business. For a LIMIT, that
        # plan can sort a large business's whole history.
        return execute_statement(sql, values, prepare=" LIMIT " not in sql)

    return list_rows


def compile_model_query(
    model: type[ModelT], *related_paths: str
) -> Callable[[Callable[[*ArgumentTs], QuerySet[ModelT]]], Callable[[*ArgumentTs], list[ModelT]]]:
    """Like `compile_row_query`, for instances. `related_paths` replaces `select_related`."""

    def decorate(
        build_queryset: Callable[[*ArgumentTs], QuerySet[ModelT]],
    ) -> Callable[[*ArgumentTs], list[ModelT]]:
        loader = InstanceLoader(model, related_paths)

        @compile_row_query
        def list_rows(*arguments: *ArgumentTs) -> QuerySet[Any, Any]:
            return build_queryset(*arguments).values_list(*loader.column_names)

        @wraps(build_queryset)
        def list_instances(*arguments: *ArgumentTs) -> list[ModelT]:
            return cast(list[ModelT], [loader.load_row(row) for row in list_rows(*arguments)])

        return list_instances

    return decorate


def get_first_or_404(instances: list[ModelT]) -> ModelT:
    if not instances:
        raise Http404
    return instances[0]


class _Placeholder(Expression):
    def __init__(self, argument_index: int) -> None:
        super().__init__(output_field=Field())
        self.argument_index = argument_index

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[()]]:
        return f"${self.argument_index + 1}", ()
