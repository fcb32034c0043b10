"""Loads and edits one record of a lawyer."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import NotFoundError
from foja.models.base import LawyerRecord, Versioned

RecordT = TypeVar("RecordT", bound=LawyerRecord)


async def load_record(
    session: AsyncSession, model: type[RecordT], *, lawyer_id: UUID, record_id: UUID
) -> RecordT:
    """Return the record, or raise NotFoundError if it is missing or another lawyer's."""
    record = await session.get(model, record_id)
    if record is None or record.lawyer_id != lawyer_id:
        raise NotFoundError(model.__name__, record_id)
    return record


def apply_changes(record: Versioned, changes: Mapping[str, object]) -> None:
    """Set the attributes named in `changes` and increment `version`."""
    for name, value in changes.items():
        setattr(record, name, value)
    record.version += 1
