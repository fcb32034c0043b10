from datetime import datetime, timedelta

import pytest

from foja.proposals.tasks import expire_proposals
from tests.calendars import (
    get_appointment,
    list_notification_types,
    list_offered_times,
    post_answer,
    post_proposal,
)
from tests.clock import format_local_time, parse_local_time
from tests.factories import create_appointment
from tests.http import get_error

pytestmark = pytest.mark.usefixtures("working_hours")

EXPIRES_AT = parse_local_time("10:00")


async def run_expiry_job(session_factory, now):
    async with session_factory.begin() as session:
        await expire_proposals(session, now=now)


@pytest.mark.parametrize(("proposed_start", "expected"), [("12:00", "10:00"), ("09:00", "09:00")])
async def test_proposal_expires_at_earlier_of_both_times(
    lawyer_api, appointment, proposed_start, expected
):
    response = await post_proposal(lawyer_api, appointment, proposed_start)

    assert response.json()["proposal"]["expiresAt"] == format_local_time(expected)


async def test_proposal_expires_after_48_elapsed_hours_across_clock_change(
    lawyer_api, session, lawyer, clock
):
    lawyer.timezone = "America/Tijuana"
    starts_at = datetime.fromisoformat("2027-03-22T16:00:00Z")
    appointment = await create_appointment(session, lawyer, starts_at=starts_at)
    clock.set_time(datetime.fromisoformat("2027-03-13T18:00:00Z"))

    response = await post_proposal(lawyer_api, appointment, proposedStartsAt="2027-03-22T18:00:00Z")

    assert response.json()["proposal"]["expiresAt"] == "2027-03-15T18:00:00Z"


async def test_lapsed_proposal_is_hidden_before_job_runs(lawyer_api, appointment, proposal, clock):
    clock.set_time(EXPIRES_AT)

    assert (await get_appointment(lawyer_api, appointment))["proposal"] is None


async def test_lapsed_proposal_frees_slot_before_job_runs(directory_api, lawyer, proposal, clock):
    clock.set_time(EXPIRES_AT)

    assert "12:00" in await list_offered_times(directory_api, lawyer)


@pytest.mark.parametrize("answer", ["accept", "decline"])
async def test_lapsed_proposal_cannot_be_answered(directory_api, proposal, clock, answer):
    clock.set_time(EXPIRES_AT)

    response = await post_answer(directory_api, proposal, answer)

    assert get_error(response) == (422, "invalid_state")


async def test_new_proposal_replaces_lapsed_one_before_job_runs(lawyer_api, appointment, clock):
    await post_proposal(lawyer_api, appointment, "09:00")
    clock.set_time(parse_local_time("09:00"))

    response = await post_proposal(lawyer_api, appointment, "12:00")

    event_types = [entry["type"] for entry in response.json()["history"]]
    assert event_types == ["proposal_sent", "proposal_expired", "proposal_sent"]


async def test_job_records_expiry_in_history(lawyer_api, session_factory, appointment, proposal):
    await run_expiry_job(session_factory, EXPIRES_AT)

    entry = (await get_appointment(lawyer_api, appointment))["history"][0]
    assert (entry["type"], entry["actor"]) == ("proposal_expired", None)


async def test_repeated_job_notifies_lawyer_once(session, session_factory, proposal):
    await run_expiry_job(session_factory, EXPIRES_AT)

    await run_expiry_job(session_factory, EXPIRES_AT)

    assert await list_notification_types(session) == ["reschedule_expired"]


async def test_job_leaves_proposal_until_it_lapses(
    lawyer_api, session_factory, appointment, proposal
):
    await run_expiry_job(session_factory, EXPIRES_AT - timedelta(seconds=1))

    assert (await get_appointment(lawyer_api, appointment))["proposal"] == proposal
