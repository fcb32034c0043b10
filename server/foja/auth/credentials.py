"""Checks and changes a lawyer's password."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.passwords import verify_password
from foja.auth.service import revoke_sessions
from foja.database import release_connection
from foja.errors import ApiError, ErrorCode
from foja.locking import lock_lawyer
from foja.mail.account import AccountMailKind, queue_account_mail
from foja.models import AuthSession, Lawyer, PasswordResetToken


@dataclass(frozen=True)
class VerifiedCredentials:
    lawyer_id: UUID
    password_hash: str


class IncorrectPasswordError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CREDENTIALS, "password does not match")


async def verify_credentials(
    session: AsyncSession, *, email: str, password: str
) -> VerifiedCredentials:
    """Check the password. Call it before any write, as it releases the session's connection."""
    result = await session.execute(
        select(Lawyer.id, Lawyer.password_hash).where(Lawyer.email == email)
    )
    account = result.first()
    await release_connection(session)
    if account is None:
        raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND, "no account has this email")
    if not await verify_password(password, account.password_hash):
        raise IncorrectPasswordError
    return VerifiedCredentials(account.id, account.password_hash)


async def lock_verified_lawyer(
    session: AsyncSession, *, credentials: VerifiedCredentials
) -> Lawyer:
    """Lock the lawyer, unless the password changed after `credentials` were verified."""
    lawyer = await lock_lawyer(session, lawyer_id=credentials.lawyer_id)
    if lawyer.password_hash != credentials.password_hash:
        raise IncorrectPasswordError
    return lawyer


async def set_password(
    session: AsyncSession,
    *,
    lawyer: Lawyer,
    password_hash: str,
    now: datetime,
    kept_session_id: UUID | None = None,
) -> None:
    """Replace the password of a locked `lawyer`, and end what the previous one gave access to."""
    if lawyer.password_hash is not None:
        queue_account_mail(session, kind=AccountMailKind.PASSWORD_CHANGED, lawyer=lawyer, now=now)
    lawyer.password_hash = password_hash
    await revoke_access(session, lawyer_id=lawyer.id, kept_session_id=kept_session_id)


async def revoke_access(
    session: AsyncSession, *, lawyer_id: UUID, kept_session_id: UUID | None = None
) -> None:
    """Revoke the lawyer's reset links, and every session except `kept_session_id`."""
    await session.execute(
        delete(PasswordResetToken).where(PasswordResetToken.lawyer_id == lawyer_id)
    )
    await revoke_sessions(
        session,
        AuthSession.lawyer_id == lawyer_id,
        AuthSession.id.is_distinct_from(kept_session_id),
    )
