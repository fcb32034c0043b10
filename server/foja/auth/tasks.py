from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.service import revoke_sessions
from foja.auth.tokens import SESSION_IDLE_TIMEOUT
from foja.models import AuthSession, PasswordResetToken


async def delete_expired_credentials(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(PasswordResetToken).where(PasswordResetToken.expires_at <= now))
    await revoke_sessions(session, AuthSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)
