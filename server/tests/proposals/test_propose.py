import pytest

from tests.calendars import (
    create_block,
    get_slots,
    list_offered_times,
    post_booking,
    post_proposal,
)
from tests.clock import format_local_time, parse_local_time
from tests.factories import create_appointment, create_client
from tests.http import get_error, get_field_errors

pytestmark = pytest.mark.usefixtures("working_hours")


async def test_propose_keeps_appointment_time(lawyer_api, appointment):
    body = (await post_proposal(lawyer_api, appointment, message="¿Le queda bien?")).json()

    assert body["startsAt"] == format_local_time("10:00")
    assert body["proposal"]["proposedStartsAt"] == format_local_time("12:00")
    assert body["proposal"]["message"] == "¿Le queda bien?"
    assert body["history"][0]["type"] == "proposal_sent"


async def test_list_item_embeds_awaiting_proposal(lawyer_api, proposal):
    (item,) = (await lawyer_api.get("/appointments")).json()["items"]

    assert item["proposal"] == proposal


async def test_directory_sees_awaiting_proposal(directory_api, appointment, proposal):
    response = await directory_api.get(f"/directory/appointments/{appointment.id}")

    assert response.json()["proposal"] == proposal


async def test_proposed_slot_is_free_but_closed(lawyer_api, proposal):
    slot = (await get_slots(lawyer_api))["12:00"]

    assert (slot["state"], slot["isBookable"], slot["closedReason"]) == ("free", False, "proposed")


async def test_proposed_slot_cannot_be_booked(directory_api, lawyer, proposal):
    response = await post_booking(directory_api, lawyer, "12:00")

    assert get_error(response) == (422, "slot_unavailable")


async def test_second_proposal_returns_422(lawyer_api, appointment, proposal):
    response = await post_proposal(lawyer_api, appointment, "11:00")

    assert get_error(response) == (422, "proposal_already_awaiting")


@pytest.mark.parametrize(
    "start",
    ["09:00", "10:00", "11:00", "12:00", "10:15", "13:00"],
    ids=["past", "unchanged", "blocked", "booked", "off_grid", "outside_hours"],
)
async def test_propose_returns_422_for_slot_that_is_not_offered(
    lawyer_api, session, lawyer, appointment, clock, start
):
    await create_block(session, lawyer, "11:30", "12:00")
    await create_appointment(session, lawyer, starts_at=parse_local_time("12:00"))
    clock.set_time(parse_local_time("09:00"))

    response = await post_proposal(lawyer_api, appointment, start)

    assert get_error(response) == (422, "slot_unavailable")


async def test_propose_returns_422_when_appointment_has_started(lawyer_api, appointment, clock):
    clock.set_time(appointment.starts_at)

    response = await post_proposal(lawyer_api, appointment)

    assert get_error(response) == (422, "invalid_state")


async def test_propose_returns_422_for_client_outside_directory(lawyer_api, session, lawyer):
    client = await create_client(session, lawyer, directory_client_id=None)
    appointment = await create_appointment(session, lawyer, client=client)

    response = await post_proposal(lawyer_api, appointment)

    assert get_error(response) == (422, "invalid_state")


async def test_propose_returns_422_for_message_over_300_characters(lawyer_api, appointment):
    response = await post_proposal(lawyer_api, appointment, message="a" * 301)

    assert get_field_errors(response) == {"message": "too_long"}


async def test_withdraw_removes_proposal(lawyer_api, appointment, proposal):
    body = (await lawyer_api.delete(f"/appointments/{appointment.id}/reschedule")).json()

    assert body["proposal"] is None
    assert body["history"][0]["type"] == "proposal_withdrawn"


async def test_withdraw_reopens_proposed_slot(
    lawyer_api, directory_api, lawyer, appointment, proposal
):
    await lawyer_api.delete(f"/appointments/{appointment.id}/reschedule")

    assert "12:00" in await list_offered_times(directory_api, lawyer)


async def test_withdraw_returns_422_without_proposal(lawyer_api, appointment):
    response = await lawyer_api.delete(f"/appointments/{appointment.id}/reschedule")

    assert get_error(response) == (422, "invalid_state")
