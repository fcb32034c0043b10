"""The mail fallback, which is what reaches a lawyer whose app is closed."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.mail.account import AccountMailKind, queue_account_mail
from foja.models import Lawyer, Notification, NotificationType

MAIL_BATCH_SIZE = 500


async def mail_undelivered_notifications(
    session: AsyncSession, *, delay: timedelta, now: datetime
) -> None:
    """Mail, once, each notification that no device acknowledged within `delay`."""
    due_rows = await session.execute(
        select(Notification, Lawyer)
        .join_from(Notification, Lawyer)
        .where(
            Notification.delivered_at.is_(None),
            Notification.mailed_at.is_(None),
            Notification.created_at <= now - delay,
        )
        .order_by(Notification.created_at)
        .limit(MAIL_BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True)
    )
    for notification, lawyer in due_rows:
        notification.mailed_at = now
        if lawyer.is_listed or notification.type == NotificationType.APPROVAL_CHANGED:
            # A notification about the profile has no target_id.
            target_id = notification.target_id or lawyer.id
            queue_account_mail(
                session,
                kind=AccountMailKind.NOTIFICATION,
                lawyer=lawyer,
                now=now,
                link_path=f"/open/{notification.target_type}/{target_id}?locale={lawyer.locale}",
                title=notification.title,
                body=notification.body,
            )
