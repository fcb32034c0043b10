"""Sends the outbox. Delivery is at least once: a crash before the commit repeats its batch."""

import asyncio
from collections import deque
from collections.abc import Sequence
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

# The mails of a batch share one transaction and one SMTP handshake.
BATCH_SIZE = 20
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 1800
MAX_MAIL_AGE = timedelta(days=5)

EarlierMail = aliased(OutboxMail)
LOCK_DUE_MAILS = (
    select(OutboxMail)
    .where(
        OutboxMail.next_attempt_at <= bindparam("now"),
        ~exists().where(
            EarlierMail.ordering_key == OutboxMail.ordering_key, EarlierMail.id < OutboxMail.id
        ),
    )
    .order_by(OutboxMail.next_attempt_at)
    .limit(BATCH_SIZE)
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
    """Send batches of due mails. Concurrent calls share the work."""
    while (now := adapters.clock.now()) < deadline:
        async with session_factory.begin() as session:
            batch = (await session.scalars(LOCK_DUE_MAILS, {"now": now})).all()
            if not batch:
                return
            await send_batch(session, batch, settings, adapters)


async def send_batch(
    session: AsyncSession, batch: Sequence[OutboxMail], settings: Settings, adapters: Adapters
) -> None:
    """Send mails until one fails. The mails after it stay due, so the next batch takes them."""
    unsent_mails = deque(batch)
    try:
        async with adapters.mail_sender.open_connection() as connection:
            for queued_mail in batch:
                content = MailContent.model_validate(queued_mail.content)
                mail = render_mail(content, recipient=queued_mail.recipient, settings=settings)
                await connection.send_mail(mail)
                await session.delete(unsent_mails.popleft())
    except Exception as error:
        # With no mail left, only closing the connection failed.
        if unsent_mails:
            await record_failure(session, unsent_mails[0], error, adapters.clock.now())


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
