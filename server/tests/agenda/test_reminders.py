import asyncio
from datetime import date, timedelta

import pytest
from sqlalchemy import select

from foja.agenda.tasks import send_deadline_reminders, send_hearing_reminders
from foja.models import (
    ApprovalStatus,
    Notification,
)
from tests.clock import (
    TUESDAY,
    format_local_time,
    parse_local_time,
)
from tests.deadlines.factories import build_calculation, post_deadline
from tests.hearings.factories import post_hearing
from tests.http import get_item_values


def get_morning(day):
    return parse_local_time("08:00", date(2027, 2, day))


async def run_jobs(session_factory, now):
    async with session_factory.begin() as session:
        await send_deadline_reminders(session, now=now)
        await send_hearing_reminders(session, now=now)


async def list_reminder_times(session_factory):
    """Run the jobs just before, at and after 08:00 from 8 to 20 February."""
    for day in range(8, 21):
        for minutes in (-1, 0, 1):
            await run_jobs(session_factory, get_morning(day) + timedelta(minutes=minutes))
    async with session_factory() as session:
        return sorted(await session.scalars(select(Notification.created_at)))


async def list_titles(lawyer_api):
    return get_item_values(await lawyer_api.get("/notifications"), "title")


@pytest.mark.parametrize(
    ("overrides", "expected_days"),
    [
        ({}, [10, 14, 15]),
        ({"calculation": build_calculation(nonBusinessDates=["2027-02-11"])}, [9, 14, 15]),
        ({"dueDate": "2027-02-09"}, [8, 9]),
        ({"dueDate": "2027-02-01"}, []),
    ],
)
async def test_deadline_reminder_days(lawyer_api, session_factory, case, overrides, expected_days):
    await post_deadline(lawyer_api, case, **overrides)

    assert await list_reminder_times(session_factory) == list(map(get_morning, expected_days))


@pytest.mark.parametrize(
    ("changes", "expected_days"),
    [({"dueDate": "2027-02-19"}, [16, 18, 19]), ({"isCompleted": True}, [])],
)
async def test_reminders_follow_an_edit(lawyer_api, session_factory, case, changes, expected_days):
    deadline = (await post_deadline(lawyer_api, case)).json()

    await lawyer_api.patch(f"/deadlines/{deadline['id']}", json={"version": 1} | changes)

    assert await list_reminder_times(session_factory) == list(map(get_morning, expected_days))


async def test_deadline_reminder_opens_the_case(lawyer_api, session_factory, case):
    await post_deadline(lawyer_api, case)

    await run_jobs(session_factory, get_morning(10))

    (notification,) = (await lawyer_api.get("/notifications")).json()["items"]
    expected = {
        "type": "deadline_reminder",
        "targetType": "case",
        "targetId": str(case.id),
        "title": "Plazo por vencer",
        "body": "Presentar réplica (Pensión alimenticia) vence el lunes 15 de febrero.",
    }
    assert notification.items() >= expected.items()


@pytest.mark.parametrize(
    ("day", "expected_title"), [(15, "Último día de un plazo"), (16, "Plazo vencido")]
)
async def test_missed_reminders_are_sent_as_one(
    lawyer_api, session_factory, case, day, expected_title
):
    await post_deadline(lawyer_api, case)

    for _ in range(3):
        await run_jobs(session_factory, get_morning(day))

    assert await list_titles(lawyer_api) == [expected_title]


async def test_concurrent_workers_send_one_reminder(lawyer_api, session_factory, case):
    await post_deadline(lawyer_api, case)

    await asyncio.gather(*(run_jobs(session_factory, get_morning(10)) for _ in range(4)))

    assert await list_titles(lawyer_api) == ["Plazo por vencer"]


async def test_unapproved_lawyer_gets_no_reminder(
    lawyer_api, session, session_factory, lawyer, case
):
    await post_deadline(lawyer_api, case)
    lawyer.approval_status = ApprovalStatus.PENDING
    await session.flush()

    assert await list_reminder_times(session_factory) == []


async def test_hearing_is_announced_the_morning_before(lawyer_api, session_factory, case):
    await post_hearing(lawyer_api, case, "19:00", TUESDAY)

    assert await list_reminder_times(session_factory) == [get_morning(8)]


async def test_reminder_follows_an_adjournment(lawyer_api, session_factory, case):
    hearing = (await post_hearing(lawyer_api, case, "10:00", TUESDAY)).json()
    payload = {"version": 1, "startsAt": format_local_time("10:00", date(2027, 2, 18))}

    await lawyer_api.post(f"/hearings/{hearing['id']}/adjourn", json=payload)

    assert await list_reminder_times(session_factory) == [get_morning(17)]


async def test_hearing_that_has_started_is_not_announced(lawyer_api, session_factory, case):
    await post_hearing(lawyer_api, case, "10:00", TUESDAY)

    await run_jobs(session_factory, get_morning(10))

    assert await list_titles(lawyer_api) == []


async def test_renaming_a_deadline_keeps_its_due_reminder(lawyer_api, session_factory, case, clock):
    deadline = (await post_deadline(lawyer_api, case)).json()
    clock.set_time(get_morning(15))
    await lawyer_api.patch(f"/deadlines/{deadline['id']}", json={"version": 1, "title": "Réplica"})

    await run_jobs(session_factory, clock.now())

    assert await list_titles(lawyer_api) == ["Último día de un plazo"]


async def test_renaming_a_hearing_keeps_its_due_reminder(lawyer_api, session_factory, case, clock):
    hearing = (await post_hearing(lawyer_api, case, "10:00", TUESDAY)).json()
    clock.set_time(get_morning(8))
    await lawyer_api.patch(f"/hearings/{hearing['id']}", json={"version": 1, "title": "Juicio"})

    await run_jobs(session_factory, clock.now())

    assert await list_titles(lawyer_api) == ["Audiencia próxima"]


async def test_timezone_change_does_not_repeat_a_reminder(lawyer_api, session_factory, case):
    await post_deadline(lawyer_api, case)
    await lawyer_api.patch("/me", json={"version": 1, "timezone": "America/Tijuana"})

    for hours in (0, 2):
        await run_jobs(session_factory, get_morning(10) + timedelta(hours=hours))

    assert await list_titles(lawyer_api) == ["Plazo por vencer"]
