import asyncio
from dataclasses import replace
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from foja.adapters.smtp import SmtpMailSender
from foja.mail.outbox import queue_mail
from foja.mail.tasks import MAX_MAIL_AGE, send_due_mail
from foja.models import OutboxMail
from tests.clock import NOW
from tests.mail.factories import build_mail_content

COUNT_QUEUED_MAILS = select(func.count(OutboxMail.id))


async def queue_subjects(session, lawyer, subjects, ordering_key=None):
    for subject in subjects:
        queue_mail(
            session,
            lawyer_id=lawyer.id,
            recipient="jose.munoz@example.com",
            content=build_mail_content(subject=subject),
            now=NOW,
            ordering_key=ordering_key,
        )
    await session.flush()


async def test_sent_mail_is_deleted_from_outbox(session, lawyer, send_outbox):
    await queue_subjects(session, lawyer, ["first"])

    mails = await send_outbox()

    assert [mail.subject for mail in mails] == ["first"]
    assert await session.scalar(COUNT_QUEUED_MAILS) == 0


async def test_mail_of_rolled_back_transaction_is_not_sent(session_factory, lawyer, send_outbox):
    async with session_factory() as transaction:
        await queue_subjects(transaction, lawyer, ["first"])
        await transaction.rollback()

    assert await send_outbox() == []


async def test_retry_delay_doubles_after_each_failure(
    session, lawyer, clock, mail_sender, send_outbox
):
    await queue_subjects(session, lawyer, ["first"])
    mail_sender.failure_count = 2

    sent_count_by_second = {}
    for second in (0, 4, 5, 14, 15):
        clock.set_time(NOW + timedelta(seconds=second))
        sent_count_by_second[second] = len(await send_outbox())

    assert sent_count_by_second == {0: 0, 4: 0, 5: 0, 14: 0, 15: 1}


async def test_failed_mail_does_not_delay_unrelated_mail(session, lawyer, mail_sender, send_outbox):
    await queue_subjects(session, lawyer, ["first", "second"])
    mail_sender.failure_count = 1

    assert len(await send_outbox()) == 1


async def test_mails_with_same_ordering_key_keep_order_after_failure(
    session, lawyer, clock, mail_sender, send_outbox
):
    await queue_subjects(session, lawyer, ["booked", "canceled"], ordering_key=uuid4())
    mail_sender.failure_count = 1
    await send_outbox()
    clock.advance_time(timedelta(minutes=1))

    mails = await send_outbox()

    assert [mail.subject for mail in mails] == ["booked", "canceled"]


async def test_mail_that_still_fails_at_maximum_age_is_discarded(
    session, lawyer, clock, mail_sender, send_outbox
):
    await queue_subjects(session, lawyer, ["first"])
    mail_sender.failure_count = 1
    clock.advance_time(MAX_MAIL_AGE)

    await send_outbox()

    assert await session.scalar(COUNT_QUEUED_MAILS) == 0


async def test_concurrent_runs_send_each_mail_once(session, lawyer, mail_sender, send_outbox):
    subjects = [f"mail {index}" for index in range(10)]
    await queue_subjects(session, lawyer, subjects)

    await asyncio.gather(send_outbox(), send_outbox(), send_outbox())

    assert sorted(mail.subject for mail in mail_sender.sent_mails) == subjects


async def test_invalid_mail_neither_repeats_nor_delays_its_batch(session, lawyer, send_outbox):
    await queue_subjects(session, lawyer, ["first"])
    session.add(
        OutboxMail(
            lawyer_id=lawyer.id, recipient="", content={}, next_attempt_at=NOW, created_at=NOW
        )
    )
    await queue_subjects(session, lawyer, ["third"])

    assert sorted(mail.subject for mail in await send_outbox()) == ["first", "third"]


@pytest.fixture
def send_outbox_by_smtp(session_factory, smtp_settings, adapters, clock):
    smtp_adapters = replace(adapters, mail_sender=SmtpMailSender(smtp_settings))
    return partial(send_due_mail, session_factory, settings=smtp_settings, adapters=smtp_adapters)


async def test_batch_uses_one_smtp_connection(session, lawyer, smtp_server, send_outbox_by_smtp):
    await queue_subjects(session, lawyer, ["first", "second", "third"])

    await send_outbox_by_smtp()

    assert (len(smtp_server.messages), len(smtp_server.sessions)) == (3, 1)


async def test_accepted_mail_is_not_retried_when_quit_fails(
    session, lawyer, smtp_server, send_outbox_by_smtp
):
    await queue_subjects(session, lawyer, ["first"])
    smtp_server.quit_reply = "421 Service closing"

    await send_outbox_by_smtp()

    assert await session.scalar(COUNT_QUEUED_MAILS) == 0
