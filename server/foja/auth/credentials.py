"""Password checks. They run before the request's transaction, since bcrypt is slow by design."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.passwords import verify_password
from foja.database import SessionFactory
from foja.errors import ApiError, ErrorCode
from foja.locking import lock_lawyer
from foja.models import Lawyer


@dataclass(frozen=True)
class VerifiedCredentials:
    lawyer_id: UUID
    password_hash: str


class IncorrectPasswordError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CREDENTIALS, "password does not match")


async def verify_credentials(
    session_factory: SessionFactory, *, email: str, password: str
) -> VerifiedCredentials:
    async with session_factory() as session:
        result = await session.execute(
            select(Lawyer.id, Lawyer.password_hash).where(Lawyer.email == email)
        )
    account = result.first()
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
