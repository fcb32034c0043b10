from datetime import timedelta

import pytest

from tests.calendars import create_block, get_slots, post_booking, post_proposal, update_settings
from tests.http import get_error

pytestmark = pytest.mark.usefixtures("working_hours")


async def get_closed_reasons(lawyer_api):
    slots = await get_slots(lawyer_api)
    return {start: slot["closedReason"] for start, slot in slots.items() if slot["closedReason"]}


async def test_pause_closes_every_free_slot(lawyer_api, session, lawyer, appointment):
    await update_settings(session, lawyer, is_booking_paused=True)

    reasons = await get_closed_reasons(lawyer_api)

    assert reasons == {"09:00": "paused", "11:00": "paused", "12:00": "paused"}


async def test_minimum_notice_closes_slots_that_start_sooner(lawyer_api, session, lawyer):
    await update_settings(session, lawyer, minimum_notice_minutes=22 * 60)

    assert await get_closed_reasons(lawyer_api) == {"09:00": "minimum_notice"}


@pytest.mark.parametrize(("max_advance_days", "expected"), [(7, "max_advance"), (8, None)])
async def test_max_advance_counts_local_dates(
    lawyer_api, session, lawyer, clock, max_advance_days, expected
):
    clock.advance_time(timedelta(days=-7))
    await update_settings(session, lawyer, max_advance_days=max_advance_days)

    slots = await get_slots(lawyer_api)

    assert {slot["closedReason"] for slot in slots.values()} == {expected}


async def test_buffer_closes_slots_on_both_sides_of_appointment(
    lawyer_api, session, lawyer, appointment
):
    await update_settings(session, lawyer, buffer_minutes=60)

    assert await get_closed_reasons(lawyer_api) == {"09:00": "buffer", "11:00": "buffer"}


async def test_buffer_does_not_surround_block(lawyer_api, session, lawyer):
    await create_block(session, lawyer, "10:00", "11:00")
    await update_settings(session, lawyer, buffer_minutes=15)

    assert await get_closed_reasons(lawyer_api) == {}


LIMITS_THAT_CLOSE_11_00 = [
    {"is_booking_paused": True},
    {"minimum_notice_minutes": 24 * 60},
    {"buffer_minutes": 15},
    {"max_advance_days": 0},
]


@pytest.mark.parametrize("limit", LIMITS_THAT_CLOSE_11_00)
async def test_limit_refuses_directory_booking(directory_api, session, lawyer, appointment, limit):
    await update_settings(session, lawyer, **limit)

    response = await post_booking(directory_api, lawyer, "11:00")

    assert get_error(response) == (422, "slot_unavailable")


@pytest.mark.parametrize("limit", LIMITS_THAT_CLOSE_11_00)
async def test_limit_does_not_restrict_proposal(lawyer_api, session, lawyer, appointment, limit):
    await update_settings(session, lawyer, **limit)

    response = await post_proposal(lawyer_api, appointment, "11:00")

    assert response.status_code == 200
