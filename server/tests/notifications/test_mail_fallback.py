from datetime import timedelta

import pytest

from foja.models import ApprovalStatus, NotificationTargetType, NotificationType
from foja.notifications.tasks import mail_undelivered_notifications
from tests.factories import create_lawyer
from tests.notifications.factories import insert_notification

DELAY = timedelta(seconds=30)


@pytest.fixture
def run_fallback_after(session_factory, clock, send_outbox):
    async def run_jobs(duration):
        clock.advance_time(duration)
        async with session_factory.begin() as transaction:
            await mail_undelivered_notifications(transaction, delay=DELAY, now=clock.now())
        return await send_outbox()

    return run_jobs


async def test_unacknowledged_notification_is_mailed_with_link(session, lawyer, run_fallback_after):
    notification = await insert_notification(session, lawyer)

    [mail] = await run_fallback_after(DELAY)

    assert mail.recipient == lawyer.email
    assert f"https://api.example.com/open/appointment/{notification.target_id}" in mail.text


async def test_mail_keeps_details_out_of_subject(session, lawyer, run_fallback_after):
    notification = await insert_notification(session, lawyer)

    [mail] = await run_fallback_after(DELAY)

    assert mail.subject == "Foja: Nueva cita"
    assert notification.body in mail.text


async def test_notification_is_not_mailed_before_delay(session, lawyer, run_fallback_after):
    await insert_notification(session, lawyer)

    assert await run_fallback_after(DELAY - timedelta(seconds=1)) == []


async def test_notification_is_mailed_once(session, lawyer, run_fallback_after):
    await insert_notification(session, lawyer)
    await run_fallback_after(DELAY)

    assert len(await run_fallback_after(DELAY)) == 1


async def test_acknowledged_notification_is_not_mailed(
    lawyer_api, session, lawyer, run_fallback_after
):
    notification = await insert_notification(session, lawyer)

    await lawyer_api.post(f"/notifications/{notification.id}/acknowledge")

    assert await run_fallback_after(DELAY) == []


async def test_unapproved_lawyer_is_mailed_only_approval_changes(session, run_fallback_after):
    lawyer = await create_lawyer(session, approval_status=ApprovalStatus.REJECTED)
    await insert_notification(session, lawyer)
    await insert_notification(
        session,
        lawyer,
        type=NotificationType.APPROVAL_CHANGED,
        target_type=NotificationTargetType.PROFILE,
        target_id=None,
    )

    [mail] = await run_fallback_after(DELAY)

    assert f"/open/profile/{lawyer.id}" in mail.text
