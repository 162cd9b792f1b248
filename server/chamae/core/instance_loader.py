from collections import defaultdict
from collections.abc import Iterable
from typing import Any, cast

from django.db import DEFAULT_DB_ALIAS
from django.db.models import Model


class InstanceLoader:
    """Builds an instance and its related instances from a row of `values_list(*column_names)`."""

    def __init__(self, model: type[Model], related_paths: Iterable[str]) -> None:
        self._model = model
        self._field_names = [field.attname for field in model._meta.concrete_fields]
        self._primary_key_index = self._field_names.index(model._meta.pk.attname)
        self._related_loaders: list[tuple[str, int, InstanceLoader]] = []
        self.column_names = list(self._field_names)

        subpaths_by_name = defaultdict(list)
        for path in filter(None, related_paths):
            name, _, subpath = path.partition("__")
            subpaths_by_name[name].append(subpath)
        for name, subpaths in subpaths_by_name.items():
            related_model = cast(type[Model], model._meta.get_field(name).related_model)
            loader = InstanceLoader(related_model, subpaths)
            self._related_loaders.append((name, len(self.column_names), loader))
            self.column_names += [f"{name}__{column_name}" for column_name in loader.column_names]

    def load_row(self, row: tuple[Any, ...]) -> Model | None:
        """Return None for the columns of an outer join that matched nothing."""
        if row[self._primary_key_index] is None:
            return None
        values = row[: len(self._field_names)]
        instance = self._model.from_db(DEFAULT_DB_ALIAS, self._field_names, values)
        for name, start_index, loader in self._related_loaders:
            if related_instance := loader.load_row(row[start_index:]):
                setattr(instance, name, related_instance)
        return instance
