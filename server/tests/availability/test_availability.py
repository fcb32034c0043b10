import pytest

from foja.models import AppointmentStatus
from tests.calendars import create_block, create_rule, get_slots, update_settings
from tests.clock import SUNDAY, format_local_time, parse_local_time
from tests.factories import create_appointment
from tests.http import get_field_errors


async def get_states(lawyer_api):
    return {start: slot["state"] for start, slot in (await get_slots(lawyer_api)).items()}


async def test_new_lawyer_has_fifteen_days_without_slots(lawyer_api):
    body = (await lawyer_api.get("/availability")).json()

    assert body["hasWorkingHours"] is False
    assert [day["slots"] for day in body["days"]] == [[]] * 15


async def test_grid_shows_free_booked_and_blocked_slots(
    lawyer_api, session, lawyer, working_hours, appointment
):
    await create_block(session, lawyer, "11:00", "12:00")

    states = await get_states(lawyer_api)

    assert states == {"09:00": "free", "10:00": "booked", "11:00": "blocked", "12:00": "free"}


async def test_booked_slot_identifies_its_appointment(lawyer_api, working_hours, appointment):
    slots = await get_slots(lawyer_api)

    assert slots["10:00"] == {
        "startsAt": "2027-02-08T16:00:00Z",
        "endsAt": "2027-02-08T17:00:00Z",
        "state": "booked",
        "isBookable": False,
        "closedReason": None,
        "label": "José Ángel Muñoz",
        "appointmentId": str(appointment.id),
        "blockId": None,
        "hearingId": None,
        "caseId": None,
    }


async def test_blocked_slot_identifies_its_block(lawyer_api, session, lawyer, working_hours):
    block = await create_block(session, lawyer, "11:00", "12:00")

    slot = (await get_slots(lawyer_api))["11:00"]

    assert (slot["blockId"], slot["label"]) == (str(block.id), block.reason)


@pytest.mark.parametrize(
    ("status", "expected_state"),
    [(AppointmentStatus.COMPLETED, "booked"), (AppointmentStatus.CANCELED, "free")],
)
async def test_only_active_appointment_occupies_slot(
    lawyer_api, session, lawyer, working_hours, status, expected_state
):
    await create_appointment(session, lawyer, status=status)

    assert (await get_states(lawyer_api))["10:00"] == expected_state


async def test_another_lawyers_records_occupy_no_slot(
    lawyer_api, session, other_lawyer, working_hours
):
    await create_appointment(session, other_lawyer)
    await create_block(session, other_lawyer, "11:00", "12:00")

    assert set((await get_states(lawyer_api)).values()) == {"free"}


async def test_appointment_outside_working_hours_gets_its_own_slot(
    lawyer_api, session, lawyer, working_hours
):
    await create_appointment(
        session, lawyer, starts_at=parse_local_time("07:15"), duration_minutes=30
    )

    slots = await get_slots(lawyer_api)

    assert list(slots) == ["07:15", "09:00", "10:00", "11:00", "12:00"]
    assert slots["07:15"]["endsAt"] == format_local_time("07:45")


async def test_second_appointment_in_one_slot_gets_its_own_slot(
    lawyer_api, session, lawyer, working_hours
):
    first = await create_appointment(session, lawyer, duration_minutes=30)
    second = await create_appointment(
        session, lawyer, starts_at=parse_local_time("10:30"), duration_minutes=30
    )

    slots = await get_slots(lawyer_api)

    assert slots["10:00"]["appointmentId"] == str(first.id)
    assert slots["10:30"]["appointmentId"] == str(second.id)


async def test_appointment_from_previous_day_occupies_slot(lawyer_api, session, lawyer):
    await create_rule(session, lawyer, "00:00", "02:00")
    await create_appointment(session, lawyer, starts_at=parse_local_time("23:30", SUNDAY))

    assert await get_states(lawyer_api) == {"00:00": "booked", "01:00": "free"}


async def test_appointment_occupies_every_slot_it_overlaps_after_slot_length_changes(
    lawyer_api, session, lawyer, working_hours, appointment
):
    await update_settings(session, lawyer, slot_minutes=45)

    states = await get_states(lawyer_api)

    assert [start for start, state in states.items() if state == "booked"] == ["09:45", "10:30"]


async def test_grid_starts_on_local_date_when_utc_date_is_later(lawyer_api, session, lawyer, clock):
    await create_rule(session, lawyer, "16:00", "21:00")
    clock.set_time(parse_local_time("18:30"))

    today = (await lawyer_api.get("/availability")).json()["days"][0]

    assert today["date"] == "2027-02-08"
    assert [slot["state"] for slot in today["slots"]] == ["past", "past", "past", "free", "free"]


async def test_grid_keeps_local_hours_across_clock_change(
    lawyer_api, session, lawyer, working_hours
):
    lawyer.timezone = "America/Tijuana"
    await session.flush()

    response = await lawyer_api.get("/availability?from=2027-11-01&to=2027-11-08")

    first_starts = [day["slots"][0]["startsAt"] for day in response.json()["days"] if day["slots"]]
    assert first_starts == ["2027-11-01T16:00:00Z", "2027-11-08T17:00:00Z"]


async def test_availability_spans_up_to_62_days(lawyer_api):
    response = await lawyer_api.get("/availability?from=2027-03-01&to=2027-05-01")

    assert len(response.json()["days"]) == 62


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("from=2027-03-01&to=2027-05-02", {"to": "too_large"}),
        ("from=2027-03-02&to=2027-03-01", {"to": "too_small"}),
        ("from=tomorrow", {"from": "invalid"}),
        ("from=9999-12-31", {"from": "invalid"}),
    ],
)
async def test_availability_returns_422_for_invalid_range(lawyer_api, query, expected):
    response = await lawyer_api.get(f"/availability?{query}")

    assert get_field_errors(response) == expected
