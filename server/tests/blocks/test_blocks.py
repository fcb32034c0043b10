from uuid import uuid4

import pytest

from foja.models import AppointmentStatus
from tests.calendars import create_block, list_offered_times, post_block, post_proposal
from tests.clock import SUNDAY, TUESDAY, format_local_time, parse_local_time
from tests.factories import create_appointment
from tests.http import get_error, get_field_errors

pytestmark = pytest.mark.usefixtures("working_hours")


async def test_create_block_stores_instants_in_utc(lawyer_api):
    block_id = str(uuid4())
    payload = {"startsAt": "2027-07-12T11:00:00-06:00", "endsAt": "2027-07-12T12:00:00-06:00"}

    await lawyer_api.post("/blocks", json=payload | {"id": block_id, "reason": " Diligencia "})

    assert (await lawyer_api.get(f"/blocks/{block_id}")).json() == {
        "id": block_id,
        "startsAt": "2027-07-12T17:00:00Z",
        "endsAt": "2027-07-12T18:00:00Z",
        "reason": "Diligencia",
    }


async def test_create_block_closes_every_slot_it_overlaps(lawyer_api, directory_api, lawyer):
    await post_block(lawyer_api, "10:59", "12:00")

    assert await list_offered_times(directory_api, lawyer) == ["09:00", "12:00"]


async def test_block_may_touch_appointment(lawyer_api, appointment):
    response = await post_block(lawyer_api, "11:00", "12:00")

    assert response.status_code == 201


async def test_block_over_pending_appointment_lists_it(lawyer_api, appointment):
    response = await post_block(lawyer_api, "10:59", "12:00")

    assert get_error(response) == (422, "block_conflict")
    assert response.json()["conflicts"] == (await lawyer_api.get("/appointments")).json()["items"]


async def test_block_over_proposed_time_lists_its_appointment(lawyer_api, appointment):
    await post_proposal(lawyer_api, appointment, "12:00")

    response = await post_block(lawyer_api, "12:30", "14:00")

    assert [item["id"] for item in response.json()["conflicts"]] == [str(appointment.id)]


@pytest.mark.parametrize("status", [AppointmentStatus.COMPLETED, AppointmentStatus.CANCELED])
async def test_block_may_cover_appointment_in_final_status(lawyer_api, session, lawyer, status):
    await create_appointment(session, lawyer, status=status)

    response = await post_block(lawyer_api, "09:00", "13:00")

    assert response.status_code == 201


async def test_blocks_may_overlap(lawyer_api, session, lawyer):
    await create_block(session, lawyer, "09:00", "11:00")

    response = await post_block(lawyer_api, "10:00", "12:00")

    assert response.status_code == 201


async def test_block_for_all_of_today_starts_now(lawyer_api, appointment, clock):
    clock.set_time(parse_local_time("18:30"))

    response = await post_block(
        lawyer_api, "00:00", "00:00", endsAt=format_local_time("00:00", TUESDAY)
    )

    assert response.json()["startsAt"] == format_local_time("18:30")


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"endsAt": format_local_time("08:00")}, {"endsAt": "not_after_start"}),
        ({"endsAt": format_local_time("09:00")}, {"endsAt": "in_past"}),
        ({"startsAt": format_local_time("23:59", SUNDAY)}, {"startsAt": "in_past"}),
        ({"reason": "a" * 201}, {"reason": "too_long"}),
    ],
)
async def test_create_block_returns_field_errors(lawyer_api, clock, overrides, expected):
    clock.set_time(parse_local_time("09:00"))

    response = await post_block(lawyer_api, "08:00", "12:00", **overrides)

    assert get_field_errors(response) == expected


async def test_repeated_create_returns_first_result(lawyer_api):
    block_id = str(uuid4())
    first = await post_block(lawyer_api, "09:00", "10:00", id=block_id)

    second = await post_block(lawyer_api, "09:00", "10:00", id=block_id)

    assert (second.status_code, second.json()) == (201, first.json())


async def test_create_returns_422_when_another_lawyer_used_id(lawyer_api, other_lawyer_api):
    block_id = str(uuid4())
    await post_block(other_lawyer_api, "09:00", "10:00", id=block_id)

    response = await post_block(lawyer_api, "09:00", "10:00", id=block_id)

    assert get_field_errors(response) == {"id": "already_exists"}


async def test_list_has_own_blocks_that_have_not_ended_soonest_first(
    lawyer_api, session, lawyer, other_lawyer, clock
):
    later_block = await create_block(session, lawyer, "16:00", "17:00")
    current_block = await create_block(session, lawyer, "09:00", "18:00")
    await create_block(session, lawyer, "09:00", "10:00")
    await create_block(session, other_lawyer, "16:00", "17:00")
    clock.set_time(parse_local_time("10:00"))

    items = (await lawyer_api.get("/blocks")).json()["items"]

    assert [item["id"] for item in items] == [str(current_block.id), str(later_block.id)]


async def test_delete_block_reopens_slots(lawyer_api, directory_api, session, lawyer):
    block = await create_block(session, lawyer, "09:00", "13:00")

    response = await lawyer_api.delete(f"/blocks/{block.id}")

    assert response.status_code == 204
    assert await list_offered_times(directory_api, lawyer) == ["09:00", "10:00", "11:00", "12:00"]
