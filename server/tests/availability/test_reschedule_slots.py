import pytest

from tests.calendars import create_block, create_rule, get_slots, update_settings
from tests.clock import TUESDAY, parse_local_time
from tests.factories import create_appointment

pytestmark = pytest.mark.usefixtures("working_hours")


@pytest.fixture
async def long_appointment(session, lawyer):
    starts_at = parse_local_time("10:00", TUESDAY)
    return await create_appointment(session, lawyer, starts_at=starts_at, duration_minutes=90)


async def list_fitting_times(lawyer_api, appointment):
    slots = await get_slots(lawyer_api, appointmentId=appointment.id)
    return [start for start, slot in slots.items() if slot["isBookable"]]


async def test_appointment_does_not_fit_past_end_of_working_hours(lawyer_api, long_appointment):
    assert await list_fitting_times(lawyer_api, long_appointment) == ["09:00", "10:00", "11:00"]


async def test_appointment_fits_across_rules_that_touch(
    lawyer_api, session, lawyer, long_appointment
):
    await create_rule(session, lawyer, "13:00", "14:00")

    assert "12:00" in await list_fitting_times(lawyer_api, long_appointment)


async def test_appointment_does_not_fit_where_it_runs_into_block(
    lawyer_api, session, lawyer, long_appointment
):
    await create_block(session, lawyer, "11:00", "12:00")

    slots = await get_slots(lawyer_api, appointmentId=long_appointment.id)

    assert slots["10:00"]["closedReason"] == "does_not_fit"


async def test_appointment_fits_over_its_own_time_but_not_at_its_own_start(
    lawyer_api, session, lawyer, appointment
):
    await update_settings(session, lawyer, slot_minutes=30)

    times = await list_fitting_times(lawyer_api, appointment)

    assert times == ["09:00", "09:30", "10:30", "11:00", "11:30", "12:00"]


async def test_appointment_does_not_fit_in_past(lawyer_api, long_appointment, clock):
    clock.set_time(parse_local_time("10:00"))

    assert await list_fitting_times(lawyer_api, long_appointment) == ["11:00"]
