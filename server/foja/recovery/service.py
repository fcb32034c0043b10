"""Single-use links that set a password: after a recovery request, or as an invitation."""

import secrets
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.credentials import set_password
from foja.auth.tokens import hash_token
from foja.locking import lock_lawyer
from foja.mail.account import AccountMailKind, queue_account_mail
from foja.models import Lawyer, PasswordResetToken

LINK_LIFETIMES = {
    AccountMailKind.RECOVERY: timedelta(minutes=30),
    AccountMailKind.INVITATION: timedelta(days=7),
}
# Stops a flood of mail requested from many IP addresses. The links already sent still work.
MAX_VALID_LINKS = 5


async def request_recovery(session: AsyncSession, *, email: str, now: datetime) -> None:
    """Mail a link if `email` has an account. The caller cannot tell whether it has."""
    valid_link_count = (
        select(func.count())
        .where(PasswordResetToken.lawyer_id == Lawyer.id, PasswordResetToken.expires_at > now)
        .scalar_subquery()
    )
    lawyer = await session.scalar(
        select(Lawyer).where(
            Lawyer.email == email,
            Lawyer.deletion_requested_at.is_(None),
            valid_link_count < MAX_VALID_LINKS,
        )
    )
    if lawyer is not None:
        queue_password_link(session, kind=AccountMailKind.RECOVERY, lawyer=lawyer, now=now)


def queue_password_link(
    session: AsyncSession, *, kind: AccountMailKind, lawyer: Lawyer, now: datetime
) -> None:
    token = secrets.token_urlsafe(32)
    session.add(
        PasswordResetToken(
            token_hash=hash_token(token), lawyer_id=lawyer.id, expires_at=now + LINK_LIFETIMES[kind]
        )
    )
    link_path = f"/auth/reset?token={token}&locale={lawyer.locale}"
    queue_account_mail(session, kind=kind, lawyer=lawyer, link_path=link_path, now=now)


async def find_token_owner(session: AsyncSession, *, token: str, now: datetime) -> Lawyer | None:
    return await session.scalar(
        select(Lawyer)
        .join(PasswordResetToken)
        .where(
            PasswordResetToken.token_hash == hash_token(token), PasswordResetToken.expires_at > now
        )
    )


async def reset_password(
    session: AsyncSession, *, owner: Lawyer, token: str, password_hash: str, now: datetime
) -> bool:
    """Consume `token` and set the password. Returns False if another request consumed it first."""
    lawyer = await lock_lawyer(session, lawyer_id=owner.id)
    if await find_token_owner(session, token=token, now=now) is None:
        return False
    await set_password(session, lawyer=lawyer, password_hash=password_hash, now=now)
    return True
