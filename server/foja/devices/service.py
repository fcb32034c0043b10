from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.service import lock_session
from foja.auth.tokens import hash_token
from foja.devices.schemas import DeviceRegistration
from foja.models import DeviceToken


async def register_device(
    session: AsyncSession, *, session_id: UUID, device: DeviceRegistration, now: datetime
) -> None:
    """Make `device` the session's only device, and detach it from any other session."""
    await lock_session(session, session_id=session_id)
    await session.execute(delete(DeviceToken).where(DeviceToken.session_id == session_id))
    values = {"session_id": session_id, "platform": device.platform, "updated_at": now}
    await session.execute(
        insert(DeviceToken)
        .values(token_hash=hash_token(device.token), **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token_hash], set_=values)
    )
