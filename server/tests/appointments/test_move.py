import pytest

from tests.calendars import list_offered_times, post_action, post_proposal
from tests.clock import NOW, format_instant, format_local_time, parse_local_time
from tests.factories import create_appointment
from tests.http import get_error, get_field_errors


async def post_move(lawyer_api, appointment, start):
    return await post_action(lawyer_api, appointment, "move", startsAt=format_local_time(start))


@pytest.mark.parametrize(
    ("start", "end"), [("17:15", "18:15"), ("10:30", "11:30")], ids=["elsewhere", "over_itself"]
)
async def test_move_keeps_duration(lawyer_api, appointment, start, end):
    body = (await post_move(lawyer_api, appointment, start)).json()

    assert (body["startsAt"], body["endsAt"]) == (format_local_time(start), format_local_time(end))


async def test_move_records_both_times(lawyer_api, appointment):
    response = await post_move(lawyer_api, appointment, "17:00")

    assert response.json()["history"][0] == {
        "type": "moved",
        "actor": "lawyer",
        "startsAt": format_local_time("17:00"),
        "previousStartsAt": format_local_time("10:00"),
        "note": None,
        "createdAt": format_instant(NOW),
    }


async def test_move_accepts_appointment_whose_time_has_passed(lawyer_api, appointment, clock):
    clock.set_time(parse_local_time("12:00"))

    response = await post_move(lawyer_api, appointment, "17:00")

    assert response.status_code == 200


async def test_move_frees_previous_and_proposed_times(
    lawyer_api, directory_api, lawyer, working_hours, appointment
):
    await post_proposal(lawyer_api, appointment, "12:00")

    await post_move(lawyer_api, appointment, "09:00")

    assert await list_offered_times(directory_api, lawyer) == ["10:00", "11:00", "12:00"]


async def test_move_returns_422_over_another_appointment(lawyer_api, session, lawyer, appointment):
    await create_appointment(session, lawyer, starts_at=parse_local_time("17:30"))

    response = await post_move(lawyer_api, appointment, "17:00")

    assert get_error(response) == (422, "slot_unavailable")


@pytest.mark.parametrize(("start", "expected_code"), [("09:00", "in_past"), ("10:00", "invalid")])
async def test_move_returns_422_for_past_or_unchanged_start(
    lawyer_api, appointment, clock, start, expected_code
):
    clock.set_time(parse_local_time("09:00"))

    response = await post_move(lawyer_api, appointment, start)

    assert get_field_errors(response) == {"startsAt": expected_code}
