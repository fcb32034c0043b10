"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from types import GenericAlias
from typing import Annotated, Any, TypeAlias
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Integer, Row, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from foja.errors import FieldErrorCode, FieldValidationError
from foja.field_types import MAX_INT32, Instant, LocalDate

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

# A cursor is caller input, so each key is validated like a request field.
INPUT_TYPE_BY_KEY_TYPE: dict[type, object] = {
    UUID: UUID,
    datetime: Instant,
    date: LocalDate,
    # Not normalized, because the key must equal the stored value.
    str: Annotated[str, Field(pattern=r"^[^\x00]*$")],
    int: Annotated[int, Field(ge=0, le=MAX_INT32)],
}

AnyRow: TypeAlias = Row[*tuple[Any, ...]]
AnySelect: TypeAlias = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


class KeysetQuery:
    """A paged SELECT. Create it at module level, so that its statements are built once.

    `statement` takes its values from `bindparam`s. `sort_key` must be unique and not null, and
    should match an index.
    """

    def __init__(
        self,
        statement: AnySelect,
        *,
        sort_key: Sequence[ColumnElement[Any] | QueryableAttribute[Any]],
        is_descending: bool = False,
    ) -> None:
        columns = {f"cursor_{index}": column for index, column in enumerate(sort_key)}
        input_types = tuple(INPUT_TYPE_BY_KEY_TYPE[column.type.python_type] for column in sort_key)
        key_type: Any = GenericAlias(tuple, input_types)
        row_key = tuple_(*sort_key)
        cursor_key = tuple_(
            *(bindparam(name, type_=column.type) for name, column in columns.items())
        )

        self._key_names = list(columns)
        self._key_adapter = TypeAdapter[tuple[Any, ...]](key_type)
        self._first_page = (
            statement.add_columns(*(column.label(name) for name, column in columns.items()))
            .order_by(*(column.desc() if is_descending else column.asc() for column in sort_key))
            .limit(bindparam("row_limit", type_=Integer))
        )
        self._next_page = self._first_page.where(
            row_key < cursor_key if is_descending else row_key > cursor_key
        )

    async def fetch_page(
        self, session: AsyncSession, page: PageRequest, **parameters: object
    ) -> tuple[list[dict[str, Any]], str | None]:
        """Like `fetch_rows`, with dictionaries, which pydantic validates faster than rows."""
        rows, next_cursor = await self.fetch_rows(session, page, **parameters)
        names = rows[0]._fields if rows else ()
        return [dict(zip(names, row, strict=True)) for row in rows], next_cursor

    async def fetch_rows(
        self, session: AsyncSession, page: PageRequest, **parameters: object
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return the rows of `page` and the next cursor, which is None on the last page."""
        statement = self._first_page
        if page.cursor:
            statement = self._next_page
            parameters |= self._decode_cursor(page.cursor)

        # The extra row shows whether another page exists.
        result = await session.execute(statement, parameters | {"row_limit": page.limit + 1})
        rows = result.all()
        if len(rows) <= page.limit:
            return rows, None
        return rows[: page.limit], self._encode_cursor(rows[page.limit - 1])

    def _encode_cursor(self, row: AnyRow) -> str:
        key = tuple(getattr(row, name) for name in self._key_names)
        return urlsafe_b64encode(self._key_adapter.dump_json(key)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        try:
            key = self._key_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            message = "cursor must be a nextCursor that this list returned"
            raise FieldValidationError("cursor", FieldErrorCode.INVALID, message) from error
        return dict(zip(self._key_names, key, strict=True))
