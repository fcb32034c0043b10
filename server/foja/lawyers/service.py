from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import NotFoundError
from foja.events.publisher import publish_resync
from foja.lawyers.schemas import ProfileUpdate
from foja.locking import check_version, lock_lawyer
from foja.models import Lawyer
from foja.records import apply_changes

SELECT_LAWYER = select(Lawyer).where(Lawyer.id == bindparam("lawyer_id"))


async def get_lawyer(session: AsyncSession, *, lawyer_id: UUID) -> Lawyer:
    lawyer = await session.scalar(SELECT_LAWYER, {"lawyer_id": lawyer_id})
    if lawyer is None:
        raise NotFoundError("lawyer", lawyer_id)
    return lawyer


async def update_profile(
    session: AsyncSession, *, lawyer_id: UUID, changes: ProfileUpdate
) -> Lawyer:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    check_version(lawyer, changes.version)
    apply_changes(lawyer, changes.model_dump(exclude={"version"}))
    await publish_resync(session, lawyer_id=lawyer_id)
    return lawyer
