"""Makes a create request safe to repeat when it carries a caller-generated `id`."""

from functools import cache
from hashlib import sha256
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import FieldErrorCode, FieldValidationError
from foja.models.base import IdempotentRecord
from foja.schemas import CreateRequest

RecordT = TypeVar("RecordT", bound=IdempotentRecord)

LOCK_RECORD_ID = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("record_id", type_=Text), 0))
)


@cache
def build_lookup_query(model: type[IdempotentRecord]) -> Select[Any]:
    """Unlike `build_record_query`, it also finds other lawyers' records."""
    return select(model).where(model.id == bindparam("record_id"))


def hash_payload(payload: CreateRequest) -> bytes:
    """Return the value to store in the new record's `payload_hash`."""
    return sha256(payload.model_dump_json(exclude_defaults=True).encode()).digest()


async def find_created_record(
    session: AsyncSession, model: type[RecordT], *, lawyer_id: UUID, payload: CreateRequest
) -> RecordT | None:
    """Return the record that an identical earlier request created, or None if `id` is unused.

    Raises FieldValidationError if `id` was used with another payload or by another lawyer.
    """
    if payload.id is None:
        return None

    # A concurrent request with this id waits here, and then finds the committed record.
    await session.execute(LOCK_RECORD_ID, {"record_id": str(payload.id)})
    record: RecordT | None = await session.scalar(
        build_lookup_query(model), {"record_id": payload.id}
    )
    if record and (record.lawyer_id, record.payload_hash) != (lawyer_id, hash_payload(payload)):
        message = f"id {payload.id} was already used by a different request"
        raise FieldValidationError("id", FieldErrorCode.ALREADY_EXISTS, message)
    return record
