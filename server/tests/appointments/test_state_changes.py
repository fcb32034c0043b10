from datetime import timedelta

import pytest

from foja.models import AppointmentStatus
from tests.calendars import list_notification_types, list_offered_times, post_action
from tests.clock import format_local_time
from tests.factories import create_appointment
from tests.http import get_error, get_field_errors

REASON = "Tengo una audiencia"
ACTIONS = [
    ("complete", {}),
    ("no-show", {}),
    ("cancel", {"reason": REASON}),
    ("move", {"startsAt": format_local_time("12:00")}),
    ("reschedule", {"proposedStartsAt": format_local_time("12:00")}),
]


async def test_complete_succeeds_at_start_time(lawyer_api, appointment, clock):
    clock.set_time(appointment.starts_at)

    body = (await post_action(lawyer_api, appointment, "complete")).json()

    assert (body["status"], body["version"]) == ("completed", 2)
    assert body["completedAt"] == format_local_time("10:00")
    assert body["history"][0]["type"] == "completed"


@pytest.mark.parametrize("action", ["complete", "no-show"])
async def test_action_returns_422_before_start_time(lawyer_api, appointment, clock, action):
    clock.set_time(appointment.starts_at - timedelta(seconds=1))

    response = await post_action(lawyer_api, appointment, action)

    assert get_error(response) == (422, "appointment_not_started")


async def test_cancel_records_actor_and_reason(lawyer_api, appointment):
    body = (await post_action(lawyer_api, appointment, "cancel", reason=f" {REASON}\n")).json()

    assert (body["status"], body["cancellationType"]) == ("canceled", "ordinary")
    assert (body["canceledBy"], body["cancelReason"]) == ("lawyer", REASON)
    assert (body["history"][0]["type"], body["history"][0]["note"]) == ("canceled", REASON)


async def test_cancel_frees_slot(lawyer_api, directory_api, lawyer, working_hours, appointment):
    await post_action(lawyer_api, appointment, "cancel", reason=REASON)

    assert "10:00" in await list_offered_times(directory_api, lawyer)


async def test_cancel_does_not_notify_lawyer_who_canceled(lawyer_api, session, appointment):
    (await post_action(lawyer_api, appointment, "cancel", reason=REASON)).raise_for_status()

    assert await list_notification_types(session) == []


@pytest.mark.parametrize(
    ("payload", "expected_code"),
    [({}, "required"), ({"reason": " abcd  "}, "too_short"), ({"reason": "a" * 501}, "too_long")],
)
async def test_cancel_validates_reason(lawyer_api, appointment, payload, expected_code):
    response = await post_action(lawyer_api, appointment, "cancel", **payload)

    assert get_field_errors(response) == {"reason": expected_code}


async def test_no_show_cancels_appointment(lawyer_api, appointment, clock):
    clock.set_time(appointment.starts_at)

    body = (await post_action(lawyer_api, appointment, "no-show")).json()

    assert (body["status"], body["cancellationType"]) == ("canceled", "no_show")
    assert body["completedAt"] is None
    assert body["history"][0]["type"] == "no_show"


@pytest.mark.parametrize(("action", "payload"), ACTIONS)
@pytest.mark.parametrize("status", [AppointmentStatus.COMPLETED, AppointmentStatus.CANCELED])
async def test_action_returns_422_in_final_status(
    lawyer_api, session, lawyer, status, action, payload
):
    appointment = await create_appointment(session, lawyer, status=status)

    response = await post_action(lawyer_api, appointment, action, **payload)

    assert get_error(response) == (422, "invalid_state")


@pytest.mark.parametrize(("action", "payload"), ACTIONS)
async def test_action_returns_409_after_client_canceled(
    lawyer_api, directory_api, appointment, action, payload
):
    await directory_api.post(f"/directory/appointments/{appointment.id}/cancel")

    response = await post_action(lawyer_api, appointment, action, version=1, **payload)

    assert get_error(response) == (409, "version_conflict")
