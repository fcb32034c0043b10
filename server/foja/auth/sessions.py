"""A lawyer's list of their sessions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.identity import AuthenticatedLawyer
from foja.auth.schemas import SessionPage
from foja.auth.service import revoke_sessions
from foja.auth.tokens import SESSION_IDLE_TIMEOUT
from foja.errors import NotFoundError
from foja.models import AuthSession, DeviceToken
from foja.pagination import KeysetQuery, PageRequest

LIST_SESSIONS = KeysetQuery(
    select(
        AuthSession.id,
        AuthSession.device_name,
        DeviceToken.platform,
        AuthSession.created_at,
        AuthSession.last_used_at,
        (AuthSession.id == bindparam("current_id")).label("is_current"),
    )
    .outerjoin_from(AuthSession, DeviceToken)
    .where(
        AuthSession.lawyer_id == bindparam("lawyer_id"),
        AuthSession.last_used_at > bindparam("idle_cutoff"),
    ),
    sort_key=[AuthSession.created_at, AuthSession.id],
    is_descending=True,
)


async def list_sessions(
    session: AsyncSession, *, lawyer: AuthenticatedLawyer, page: PageRequest, now: datetime
) -> SessionPage:
    rows, next_cursor = await LIST_SESSIONS.fetch_page(
        session,
        page,
        lawyer_id=lawyer.id,
        current_id=lawyer.session_id,
        idle_cutoff=now - SESSION_IDLE_TIMEOUT,
    )
    return SessionPage(items=rows, next_cursor=next_cursor)


async def revoke_own_session(session: AsyncSession, *, lawyer_id: UUID, session_id: UUID) -> None:
    revoked_count = await revoke_sessions(
        session, AuthSession.lawyer_id == lawyer_id, AuthSession.id == session_id
    )
    if revoked_count == 0:
        raise NotFoundError("session", session_id)
