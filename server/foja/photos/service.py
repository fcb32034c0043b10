from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import NotFoundError
from foja.events.publisher import publish_resync
from foja.locking import lock_lawyer
from foja.models import Lawyer, Photo

SELECT_CONTENT = (
    select(Photo.content)
    .join_from(Photo, Lawyer)
    .where(Photo.id == bindparam("photo_id"), Lawyer.deletion_requested_at.is_(None))
)


async def replace_photo(
    session: AsyncSession, *, lawyer_id: UUID, content: bytes, now: datetime
) -> Lawyer:
    lawyer = await delete_photo(session, lawyer_id=lawyer_id)
    lawyer.photo_id = uuid4()
    session.add(Photo(id=lawyer.photo_id, lawyer_id=lawyer_id, content=content, created_at=now))
    return lawyer


async def delete_photo(session: AsyncSession, *, lawyer_id: UUID) -> Lawyer:
    """Remove the photo. `version` stays, so that a profile edit in progress does not conflict."""
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    await session.execute(delete(Photo).where(Photo.lawyer_id == lawyer_id))
    await publish_resync(session, lawyer_id=lawyer_id)
    lawyer.photo_id = None
    return lawyer


async def get_photo_content(session: AsyncSession, *, photo_id: UUID) -> bytes:
    content = await session.scalar(SELECT_CONTENT, {"photo_id": photo_id})
    if content is None:
        raise NotFoundError("photo", photo_id)
    return content
