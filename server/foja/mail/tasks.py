"""Sends the outbox. Delivery is at least once: a crash before the commit repeats one mail."""

import asyncio
from datetime import datetime, timedelta

import structlog
from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from foja.adapters import Adapters
from foja.database import SessionFactory
from foja.mail.content import MailContent
from foja.mail.rendering import render_mail
from foja.models import OutboxMail
from foja.settings import Settings

FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 1800
MAX_MAIL_AGE = timedelta(days=5)

EarlierMail = aliased(OutboxMail)
LOCK_NEXT_MAIL = (
    select(OutboxMail)
    .where(
        OutboxMail.next_attempt_at <= bindparam("now"),
        ~exists().where(
            EarlierMail.ordering_key == OutboxMail.ordering_key, EarlierMail.id < OutboxMail.id
        ),
    )
    .order_by(OutboxMail.next_attempt_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)

logger = structlog.get_logger()


async def send_due_mail(
    session_factory: SessionFactory, *, settings: Settings, adapters: Adapters
) -> None:
    # A run ends when the next is due. Longer runs would overlap and occupy every worker.
    deadline = adapters.clock.now() + timedelta(seconds=settings.outbox_interval_seconds)
    await asyncio.gather(
        *(
            send_mail_until(deadline, session_factory, settings, adapters)
            for _ in range(settings.smtp_connection_count)
        )
    )


async def send_mail_until(
    deadline: datetime, session_factory: SessionFactory, settings: Settings, adapters: Adapters
) -> None:
    """Send due mails one by one, each in its own transaction. Concurrent calls share the work."""
    while (now := adapters.clock.now()) < deadline:
        async with session_factory.begin() as session:
            queued_mail = await session.scalar(LOCK_NEXT_MAIL, {"now": now})
            if queued_mail is None:
                return
            try:
                content = MailContent.model_validate(queued_mail.content)
                mail = render_mail(content, recipient=queued_mail.recipient, settings=settings)
                await adapters.mail_sender.send_mail(mail)
            except Exception as error:
                await record_failure(session, queued_mail, error, now)
            else:
                await session.delete(queued_mail)


async def record_failure(
    session: AsyncSession, queued_mail: OutboxMail, error: Exception, now: datetime
) -> None:
    # The message of an SMTP error can name the recipient, so only its type is logged.
    log = logger.bind(mail_id=queued_mail.id, error_type=type(error).__name__)
    if now - queued_mail.created_at >= MAX_MAIL_AGE:
        log.error("mail_discarded")
        await session.delete(queued_mail)
        return

    log.warning("mail_deferred")
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2**queued_mail.attempt_count
    queued_mail.attempt_count += 1
    queued_mail.next_attempt_at = now + timedelta(
        seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS)
    )
