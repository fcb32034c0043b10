"""The life cycle of a session: start, refresh token rotation and revocation."""

from datetime import datetime
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.identity import SessionRevokedError, load_identity
from foja.auth.schemas import TokenPair
from foja.auth.tokens import TokenClaims, TokenType, decode_token, encode_token, hash_token
from foja.errors import ApiError, ErrorCode
from foja.events.publisher import publish_session_revoked
from foja.models import ApprovalStatus, AuthSession, Lawyer


def start_session(
    session: AsyncSession,
    *,
    lawyer: Lawyer,
    device_name: str | None,
    secret: SecretStr,
    now: datetime,
) -> TokenPair:
    if lawyer.deletion_requested_at is not None:
        raise ApiError(ErrorCode.DELETION_REQUESTED, "the account is scheduled for deletion")

    claims = TokenClaims(lawyer.id, session_id=uuid4())
    tokens = issue_tokens(claims, lawyer.approval_status, secret=secret, now=now)
    session.add(
        AuthSession(
            id=claims.session_id,
            lawyer_id=lawyer.id,
            refresh_token_hash=hash_token(tokens.refresh_token),
            device_name=device_name,
            created_at=now,
            last_used_at=now,
        )
    )
    return tokens


async def rotate_refresh_token(
    session: AsyncSession, *, refresh_token: str, secret: SecretStr, now: datetime
) -> TokenPair | None:
    """Issue the successor of `refresh_token`, or revoke its session and return None on reuse.

    The token that was used last stays valid until one of its successors is used, so a lost
    response does not end the session.
    """
    claims = decode_token(TokenType.REFRESH, refresh_token, secret=secret, now=now)
    auth_session = await lock_session(session, session_id=claims.session_id)

    token_hash = hash_token(refresh_token)
    if auth_session.refresh_token_hash not in (token_hash, claims.predecessor_hash):
        await revoke_sessions(session, AuthSession.id == claims.session_id)
        return None

    lawyer = await load_identity(session, claims=claims)
    auth_session.refresh_token_hash = token_hash
    auth_session.last_used_at = now
    successor_claims = TokenClaims(lawyer.id, lawyer.session_id, predecessor_hash=token_hash)
    return issue_tokens(successor_claims, lawyer.approval_status, secret=secret, now=now)


def issue_tokens(
    claims: TokenClaims, approval_status: ApprovalStatus, *, secret: SecretStr, now: datetime
) -> TokenPair:
    access_claims = TokenClaims(claims.lawyer_id, claims.session_id)
    return TokenPair(
        access_token=encode_token(TokenType.ACCESS, access_claims, secret=secret, now=now),
        refresh_token=encode_token(TokenType.REFRESH, claims, secret=secret, now=now),
        approval_status=approval_status,
    )


async def lock_session(session: AsyncSession, *, session_id: UUID) -> AuthSession:
    auth_session = await session.get(AuthSession, session_id, with_for_update=True)
    if auth_session is None:
        raise SessionRevokedError(session_id)
    return auth_session


async def revoke_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    """Delete the matching sessions with their device tokens, and close their sockets.

    Returns the number of revoked sessions.
    """
    result = await session.execute(
        delete(AuthSession).where(*conditions).returning(AuthSession.lawyer_id, AuthSession.id)
    )
    revoked_sessions = result.all()
    for lawyer_id, session_id in revoked_sessions:
        await publish_session_revoked(session, lawyer_id=lawyer_id, session_id=session_id)
    return len(revoked_sessions)
