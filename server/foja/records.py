"""Loads and edits one record of a lawyer."""

from collections.abc import Mapping
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import NotFoundError
from foja.models.base import LawyerRecord, Versioned

RecordT = TypeVar("RecordT", bound=LawyerRecord)


@cache
def build_record_query(model: type[LawyerRecord]) -> Select[Any]:
    """Built once per model. `session.get` would build its statement on every call."""
    return select(model).where(
        model.id == bindparam("record_id"), model.lawyer_id == bindparam("lawyer_id")
    )


async def load_record(
    session: AsyncSession, model: type[RecordT], *, lawyer_id: UUID, record_id: UUID
) -> RecordT:
    """Return the record, or raise NotFoundError if it is missing or another lawyer's."""
    parameters = {"lawyer_id": lawyer_id, "record_id": record_id}
    record: RecordT | None = await session.scalar(build_record_query(model), parameters)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def apply_changes(record: Versioned, changes: Mapping[str, object]) -> None:
    """Set the attributes named in `changes` and increment `version`."""
    for name, value in changes.items():
        setattr(record, name, value)
    record.version += 1
