"""Two requests wait for the lawyer lock together, after both have been authenticated."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from foja.locking import lock_lawyer
from tests.calendars import list_notification_types, post_block, post_booking, post_proposal
from tests.clock import parse_local_time
from tests.factories import create_appointment
from tests.http import get_error
from tests.waiting import wait_until

pytestmark = pytest.mark.usefixtures("working_hours")

COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_lock_waiters(session, waiter_count):
    async def has_waiters():
        return await session.scalar(COUNT_LOCK_WAITERS) == waiter_count

    await wait_until(has_waiters)


@pytest.fixture
def run_race(session, session_factory, lawyer):
    """Queues requests for the lock in the given order, and then releases it."""

    async def run_requests(*requests):
        tasks = []
        async with session_factory.begin() as barrier_session:
            await lock_lawyer(barrier_session, lawyer_id=lawyer.id)
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_for_lock_waiters(session, len(tasks))
        return await asyncio.gather(*tasks)

    return run_requests


async def test_booking_loses_to_booking(run_race, directory_api, session, lawyer):
    responses = await run_race(
        post_booking(directory_api, lawyer), post_booking(directory_api, lawyer)
    )

    assert list(map(get_error, responses)) == [(201, None), (422, "slot_unavailable")]
    assert await list_notification_types(session) == ["new_appointment"]


async def test_block_loses_to_booking(run_race, directory_api, lawyer_api, lawyer):
    responses = await run_race(
        post_booking(directory_api, lawyer), post_block(lawyer_api, "10:00", "11:00")
    )

    assert list(map(get_error, responses)) == [(201, None), (422, "block_conflict")]


async def test_booking_loses_to_block(run_race, directory_api, lawyer_api, session, lawyer):
    responses = await run_race(
        post_block(lawyer_api, "10:00", "11:00"), post_booking(directory_api, lawyer)
    )

    assert list(map(get_error, responses)) == [(201, None), (422, "slot_unavailable")]
    assert await list_notification_types(session) == []


async def test_booking_loses_to_proposal(run_race, directory_api, lawyer_api, lawyer, appointment):
    responses = await run_race(
        post_proposal(lawyer_api, appointment, "12:00"),
        post_booking(directory_api, lawyer, "12:00"),
    )

    assert list(map(get_error, responses)) == [(200, None), (422, "slot_unavailable")]


async def test_client_cancellation_loses_to_completion(
    run_race, directory_api, lawyer_api, session, appointment, clock
):
    clock.set_time(appointment.ends_at)

    responses = await run_race(
        lawyer_api.post(f"/appointments/{appointment.id}/complete", json={"version": 1}),
        directory_api.post(f"/directory/appointments/{appointment.id}/cancel"),
    )

    assert list(map(get_error, responses)) == [(200, None), (422, "invalid_state")]
    assert await list_notification_types(session) == []


async def test_completion_loses_to_client_cancellation(
    run_race, directory_api, lawyer_api, appointment, clock
):
    clock.set_time(appointment.ends_at)

    responses = await run_race(
        directory_api.post(f"/directory/appointments/{appointment.id}/cancel"),
        lawyer_api.post(f"/appointments/{appointment.id}/complete", json={"version": 1}),
    )

    assert list(map(get_error, responses)) == [(200, None), (409, "version_conflict")]


async def test_retry_during_first_request_returns_same_appointment(run_race, directory_api, lawyer):
    appointment_id = str(uuid4())

    responses = await run_race(
        post_booking(directory_api, lawyer, id=appointment_id),
        post_booking(directory_api, lawyer, id=appointment_id),
    )

    assert [response.json()["id"] for response in responses] == [appointment_id] * 2


async def test_database_refuses_overlap_from_writer_without_lock(session, lawyer, appointment):
    with pytest.raises(IntegrityError, match="ex_appointments_overlap"):
        await create_appointment(session, lawyer, starts_at=parse_local_time("10:59"))
