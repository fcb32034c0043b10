import pytest

from tests.calendars import (
    get_appointment,
    list_notification_types,
    list_offered_times,
    post_action,
    post_answer,
    update_settings,
)
from tests.clock import format_local_time
from tests.http import get_error

ANSWERS = ["accept", "decline"]


async def test_accept_moves_appointment_and_keeps_id_fee_and_duration(
    directory_api, session, lawyer, appointment, proposal
):
    await update_settings(session, lawyer, slot_minutes=45, fee_centavos=1)

    body = (await post_answer(directory_api, proposal, "accept")).json()

    assert (body["startsAt"], body["proposal"]) == (format_local_time("12:00"), None)
    assert body["id"] == str(appointment.id)
    assert (body["feeCentavos"], body["durationMinutes"]) == (80_000, 60)


@pytest.mark.parametrize(
    ("answer", "expected"),
    [("accept", ["09:00", "10:00", "11:00"]), ("decline", ["09:00", "11:00", "12:00"])],
)
async def test_answer_frees_unused_time(directory_api, lawyer, proposal, answer, expected):
    await post_answer(directory_api, proposal, answer)

    assert await list_offered_times(directory_api, lawyer) == expected


@pytest.mark.parametrize(
    ("answer", "expected_type"), [("accept", "proposal_accepted"), ("decline", "proposal_declined")]
)
async def test_answer_reaches_history(
    directory_api, lawyer_api, appointment, proposal, answer, expected_type
):
    await post_answer(directory_api, proposal, answer)

    entry = (await get_appointment(lawyer_api, appointment))["history"][0]
    assert (entry["type"], entry["actor"]) == (expected_type, "client")
    assert entry["previousStartsAt"] == format_local_time("10:00")
    assert entry["startsAt"] == format_local_time("12:00")


@pytest.mark.parametrize("answer", ANSWERS)
async def test_repeated_answer_notifies_lawyer_once(directory_api, session, proposal, answer):
    first = await post_answer(directory_api, proposal, answer)

    second = await post_answer(directory_api, proposal, answer)

    assert (second.status_code, second.json()) == (200, first.json())
    assert await list_notification_types(session) == ["reschedule_answered"]


@pytest.mark.parametrize(("first_answer", "second_answer"), [ANSWERS, ANSWERS[::-1]])
async def test_opposite_answer_returns_422(directory_api, proposal, first_answer, second_answer):
    await post_answer(directory_api, proposal, first_answer)

    response = await post_answer(directory_api, proposal, second_answer)

    assert get_error(response) == (422, "invalid_state")


async def test_accept_leaves_canceled_appointment_canceled(
    directory_api, lawyer_api, appointment, proposal
):
    await post_action(lawyer_api, appointment, "cancel", reason="Imprevisto")

    response = await post_answer(directory_api, proposal, "accept")

    assert get_error(response) == (422, "invalid_state")
    assert (await get_appointment(lawyer_api, appointment))["status"] == "canceled"


async def test_accept_returns_422_after_withdrawal(
    directory_api, lawyer_api, appointment, proposal
):
    await lawyer_api.delete(f"/appointments/{appointment.id}/reschedule")

    response = await post_answer(directory_api, proposal, "accept")

    assert get_error(response) == (422, "invalid_state")
