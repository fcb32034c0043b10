from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy.orm import Bundle

from foja.pagination import AnyRow, AnySelect


class OptionalBundle(Bundle[Any]):
    """Nests the columns of an outer-joined table. It loads as None if its first column is NULL."""

    def create_row_processor(
        self, query: AnySelect, procs: Sequence[Callable[[AnyRow], Any]], labels: Sequence[str]
    ) -> Callable[[AnyRow], Any]:
        get_first_column = procs[0]
        build_nested_row = super().create_row_processor(query, procs, labels)
        return lambda row: None if get_first_column(row) is None else build_nested_row(row)
