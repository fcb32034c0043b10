"""Concurrency control: the per-lawyer row lock and optimistic record versions."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import ApiError, ErrorCode, NotFoundError
from foja.models import Lawyer
from foja.models.base import Versioned

# key_share=True emits FOR NO KEY UPDATE, which does not block inserts that reference the lawyer.
LOCK_LAWYER = (
    select(Lawyer)
    .where(Lawyer.id == bindparam("lawyer_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_lawyer(session: AsyncSession, *, lawyer_id: UUID) -> Lawyer:
    """Serialize the lawyer's writes until the transaction ends, and return the current row.

    Call it before reading anything that the write depends on: under READ COMMITTED, only the
    statements that follow the lock see what its previous holder committed.
    """
    lawyer = await session.scalar(LOCK_LAWYER, {"lawyer_id": lawyer_id})
    if lawyer is None:
        raise NotFoundError("lawyer", lawyer_id)
    return lawyer


def check_version(record: Versioned, expected_version: int) -> None:
    """Refuse an edit of an outdated copy. The caller holds a lock and increments `version`."""
    if record.version != expected_version:
        raise ApiError(
            ErrorCode.VERSION_CONFLICT, f"version must be {record.version}, got {expected_version}"
        )
