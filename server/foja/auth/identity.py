"""Resolves an access token's claims to the lawyer's current state."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.tokens import InvalidTokenError, TokenClaims
from foja.models import ApprovalStatus, AuthSession, Lawyer, Locale

SELECT_IDENTITY = (
    select(Lawyer.id, AuthSession.id, Lawyer.approval_status, Lawyer.timezone, Lawyer.locale)
    .join_from(AuthSession, Lawyer)
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class AuthenticatedLawyer:
    id: UUID
    session_id: UUID
    approval_status: ApprovalStatus
    timezone: str
    locale: Locale

    @property
    def is_approved(self) -> bool:
        return self.approval_status == ApprovalStatus.APPROVED


class SessionRevokedError(InvalidTokenError):
    def __init__(self, session_id: UUID) -> None:
        super().__init__(f"session {session_id} was revoked")


async def load_identity(session: AsyncSession, *, claims: TokenClaims) -> AuthenticatedLawyer:
    result = await session.execute(SELECT_IDENTITY, {"session_id": claims.session_id})
    row = result.first()
    if row is None:
        raise SessionRevokedError(claims.session_id)
    return AuthenticatedLawyer(*row)
