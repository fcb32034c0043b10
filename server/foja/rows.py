"""Loads nested columns as dictionaries, which pydantic validates faster than rows."""

from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy.orm import Bundle

from foja.pagination import AnyRow, AnySelect


class DictBundle(Bundle[Any]):
    """Nests a joined table's columns. It loads as None if the first column is NULL."""

    def create_row_processor(
        self, query: AnySelect, procs: Sequence[Callable[[AnyRow], Any]], labels: Sequence[str]
    ) -> Callable[[AnyRow], dict[str, Any] | None]:
        getters = list(zip(labels, procs, strict=True))

        def build_values(row: AnyRow) -> dict[str, Any] | None:
            if procs[0](row) is None:
                return None
            return {label: get_value(row) for label, get_value in getters}

        return build_values
