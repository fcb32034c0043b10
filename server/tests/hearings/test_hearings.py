from uuid import uuid4

import pytest

from tests.calendars import list_offered_times, post_action
from tests.clock import MONDAY, SUNDAY, TUESDAY, format_local_time
from tests.hearings.factories import post_hearing
from tests.http import get_error, get_field_errors


@pytest.fixture
async def hearing_path(lawyer_api, case):
    """A hearing on Monday from 10:00 to 11:30."""
    return f"/hearings/{(await post_hearing(lawyer_api, case)).json()['id']}"


async def post_adjournment(lawyer_api, hearing_path, starts_at, version=1):
    payload = {"version": version, "startsAt": starts_at}
    return await lawyer_api.post(f"{hearing_path}/adjourn", json=payload)


async def test_hearing_closes_its_slots(directory_api, lawyer, working_hours, hearing_path):
    assert await list_offered_times(directory_api, lawyer) == ["09:00", "12:00"]


async def test_deleted_hearing_frees_its_slots(
    lawyer_api, directory_api, lawyer, working_hours, hearing_path
):
    await lawyer_api.delete(hearing_path)

    assert await list_offered_times(directory_api, lawyer) == ["09:00", "10:00", "11:00", "12:00"]


@pytest.mark.parametrize(("start", "expected_count"), [("10:59", 1), ("11:00", 0), ("08:30", 0)])
async def test_hearing_is_saved_and_lists_overlapped_bookings(
    lawyer_api, case, appointment, start, expected_count
):
    response = await post_hearing(lawyer_api, case, start)

    assert (response.status_code, len(response.json()["conflicts"])) == (201, expected_count)


async def test_moved_appointment_is_no_longer_a_conflict(lawyer_api, appointment, hearing_path):
    await post_action(lawyer_api, appointment, "move", startsAt=format_local_time("12:00"))

    assert (await lawyer_api.get(hearing_path)).json()["conflicts"] == []


async def test_create_hearing_is_idempotent(lawyer_api, case):
    first = await post_hearing(lawyer_api, case, id=str(uuid4()))

    second = await post_hearing(lawyer_api, case, id=first.json()["id"])

    assert second.json() == first.json()


async def test_adjournment_keeps_the_duration_and_the_previous_start(lawyer_api, hearing_path):
    response = await post_adjournment(lawyer_api, hearing_path, format_local_time("12:00", TUESDAY))

    expected = {
        "endsAt": format_local_time("13:30", TUESDAY),
        "adjournedFrom": format_local_time("10:00"),
    }
    assert response.json().items() >= expected.items()


@pytest.mark.parametrize(
    ("local_date", "expected_code"), [(SUNDAY, "in_past"), (MONDAY, "invalid")]
)
async def test_adjournment_requires_another_future_time(
    lawyer_api, hearing_path, local_date, expected_code
):
    response = await post_adjournment(
        lawyer_api, hearing_path, format_local_time("10:00", local_date)
    )

    assert get_field_errors(response) == {"startsAt": expected_code}


async def test_adjournment_returns_409_for_an_outdated_version(lawyer_api, hearing_path):
    response = await post_adjournment(
        lawyer_api, hearing_path, format_local_time("12:00"), version=0
    )

    assert get_error(response) == (409, "version_conflict")


@pytest.mark.parametrize(
    ("changes", "expected_end"),
    [
        ({"location": "Sala 3"}, "11:30"),
        ({"durationMinutes": 30}, "10:30"),
        ({"startsAt": format_local_time("12:00")}, "13:30"),
    ],
)
async def test_correction_recomputes_the_end_and_is_not_an_adjournment(
    lawyer_api, hearing_path, changes, expected_end
):
    hearing = (await lawyer_api.patch(hearing_path, json={"version": 1} | changes)).json()

    assert (hearing["endsAt"], hearing["adjournedFrom"]) == (format_local_time(expected_end), None)


async def test_correction_returns_409_for_an_outdated_version(lawyer_api, hearing_path):
    response = await lawyer_api.patch(hearing_path, json={"version": 0, "location": "Sala 3"})

    assert get_error(response) == (409, "version_conflict")
