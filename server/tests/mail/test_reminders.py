from datetime import timedelta

import pytest

from foja.mail.reminders import queue_client_reminders
from foja.models import AppointmentStatus
from tests.calendars import post_action, post_booking
from tests.clock import NOW, format_instant
from tests.factories import create_appointment

DAY = timedelta(hours=24)
STARTS_AT = NOW + 3 * DAY


@pytest.fixture
def count_reminders_at(session_factory, clock, send_outbox):
    """Runs the job at an instant, and counts the reminders sent during the test."""

    async def count_reminders(instant):
        clock.set_time(instant)
        async with session_factory.begin() as transaction:
            await queue_client_reminders(transaction, now=instant)
        return sum(mail.subject.startswith("Recordatorio") for mail in await send_outbox())

    return count_reminders


@pytest.mark.parametrize(("hours_before", "expected_count"), [(25, 0), (24, 1), (1, 1), (0, 0)])
async def test_reminder_is_due_during_24_hours_before_start(
    session, lawyer, count_reminders_at, hours_before, expected_count
):
    await create_appointment(session, lawyer, starts_at=STARTS_AT)

    assert await count_reminders_at(STARTS_AT - timedelta(hours=hours_before)) == expected_count


async def test_reminder_is_sent_once(session, lawyer, count_reminders_at):
    await create_appointment(session, lawyer, starts_at=STARTS_AT)
    await count_reminders_at(STARTS_AT - DAY)

    assert await count_reminders_at(STARTS_AT - DAY / 2) == 1


async def test_canceled_appointment_gets_no_reminder(session, lawyer, count_reminders_at):
    await create_appointment(
        session, lawyer, starts_at=STARTS_AT, status=AppointmentStatus.CANCELED
    )

    assert await count_reminders_at(STARTS_AT - DAY) == 0


async def test_appointment_booked_within_24_hours_gets_no_reminder(
    directory_api, lawyer, working_hours, count_reminders_at
):
    (await post_booking(directory_api, lawyer)).raise_for_status()

    assert await count_reminders_at(NOW) == 0


async def test_moved_appointment_gets_another_reminder(
    lawyer_api, session, lawyer, count_reminders_at
):
    appointment = await create_appointment(session, lawyer, starts_at=STARTS_AT)
    await count_reminders_at(STARTS_AT - DAY)

    await post_action(lawyer_api, appointment, "move", startsAt=format_instant(STARTS_AT + DAY))

    assert await count_reminders_at(STARTS_AT) == 2
