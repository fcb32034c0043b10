import pytest

from foja.models import Hearing
from tests.calendars import get_slots, list_offered_times, post_action, post_answer, post_proposal
from tests.clock import NOW, format_local_time, parse_local_time
from tests.factories import create_case, create_client, insert_record
from tests.http import get_error

pytestmark = pytest.mark.usefixtures("working_hours")


async def create_hearing(session, lawyer, start, end):
    case = await create_case(session, await create_client(session, lawyer))
    hearing = Hearing(
        lawyer_id=lawyer.id,
        case_id=case.id,
        title="Audiencia preliminar",
        starts_at=parse_local_time(start),
        ends_at=parse_local_time(end),
        updated_at=NOW,
    )
    return await insert_record(session, hearing)


async def test_hearing_closes_slots_to_directory(directory_api, session, lawyer):
    await create_hearing(session, lawyer, "10:30", "12:00")

    assert await list_offered_times(directory_api, lawyer) == ["09:00", "12:00"]


@pytest.mark.parametrize(("start", "end"), [("10:00", "11:00"), ("15:30", "17:00")])
async def test_hearing_appears_as_blocked_slot(lawyer_api, session, lawyer, start, end):
    hearing = await create_hearing(session, lawyer, start, end)

    slot = (await get_slots(lawyer_api))[start]

    assert (slot["state"], slot["label"]) == ("blocked", hearing.title)
    assert (slot["hearingId"], slot["caseId"]) == (str(hearing.id), str(hearing.case_id))


async def test_slot_under_hearing_and_appointment_stays_booked(
    lawyer_api, session, lawyer, appointment
):
    await create_hearing(session, lawyer, "10:00", "11:00")

    assert (await get_slots(lawyer_api))["10:00"]["state"] == "booked"


async def test_move_returns_422_over_hearing(lawyer_api, session, lawyer, appointment):
    await create_hearing(session, lawyer, "16:30", "17:30")

    response = await post_action(
        lawyer_api, appointment, "move", startsAt=format_local_time("17:00")
    )

    assert get_error(response) == (422, "slot_unavailable")


async def test_accept_returns_422_when_hearing_took_proposed_time(
    lawyer_api, directory_api, session, lawyer, appointment
):
    proposal = (await post_proposal(lawyer_api, appointment, "12:00")).json()["proposal"]
    await create_hearing(session, lawyer, "12:00", "13:00")

    response = await post_answer(directory_api, proposal, "accept")

    assert get_error(response) == (422, "slot_unavailable")
