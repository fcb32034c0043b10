import pytest

from foja.models import AppointmentMode, AppointmentStatus
from tests.calendars import list_notification_types, post_booking
from tests.clock import parse_local_time
from tests.factories import create_appointment, create_client
from tests.http import get_error


async def test_list_has_clients_appointments_with_every_lawyer_latest_first(
    directory_api, session, lawyer, other_lawyer, appointment
):
    expected_ids = []
    for owner, start in ((lawyer, "12:00"), (other_lawyer, "11:00")):
        client = await create_client(session, owner, directory_client_id="client-1")
        starts_at = parse_local_time(start)
        booked = await create_appointment(session, owner, client=client, starts_at=starts_at)
        expected_ids.append(str(booked.id))

    response = await directory_api.get("/directory/appointments?directoryClientId=client-1")

    assert [item["id"] for item in response.json()["items"]] == expected_ids


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
async def test_directory_gets_404_for_client_outside_directory(
    directory_api, session, lawyer, method, suffix
):
    client = await create_client(session, lawyer, directory_client_id=None)
    appointment = await create_appointment(session, lawyer, client=client)

    response = await directory_api.request(
        method, f"/directory/appointments/{appointment.id}{suffix}"
    )

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("payload", "expected_reason"), [(None, None), ({}, None), ({"reason": "Ya no"}, "Ya no")]
)
async def test_client_cancels_with_optional_reason(
    directory_api, appointment, payload, expected_reason
):
    response = await directory_api.post(
        f"/directory/appointments/{appointment.id}/cancel", json=payload
    )

    body = response.json()
    assert (body["status"], body["canceledBy"]) == ("canceled", "client")
    assert body["cancelReason"] == expected_reason


async def test_client_cancellation_notifies_lawyer(directory_api, session, appointment):
    await directory_api.post(f"/directory/appointments/{appointment.id}/cancel")

    assert await list_notification_types(session) == ["appointment_canceled"]


@pytest.mark.parametrize("status", [AppointmentStatus.COMPLETED, AppointmentStatus.CANCELED])
async def test_client_cancellation_returns_422_in_final_status(
    directory_api, session, lawyer, status
):
    appointment = await create_appointment(session, lawyer, status=status)

    response = await directory_api.post(f"/directory/appointments/{appointment.id}/cancel")

    assert get_error(response) == (422, "invalid_state")


async def test_slot_can_be_booked_again_after_each_cancellation(
    directory_api, lawyer_api, lawyer, working_hours
):
    first = (await post_booking(directory_api, lawyer)).json()
    await lawyer_api.post(
        f"/appointments/{first['id']}/cancel", json={"version": 1, "reason": "Imprevisto"}
    )
    second = (await post_booking(directory_api, lawyer)).json()
    await directory_api.post(f"/directory/appointments/{second['id']}/cancel")

    response = await post_booking(directory_api, lawyer)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (AppointmentStatus.PENDING, "https://meet.example.com/irene"),
        (AppointmentStatus.COMPLETED, None),
        (AppointmentStatus.CANCELED, None),
    ],
)
async def test_only_pending_appointment_shows_video_link(
    directory_api, session, lawyer, status, expected
):
    lawyer.video_url = "https://meet.example.com/irene"
    appointment = await create_appointment(
        session, lawyer, mode=AppointmentMode.VIDEO, status=status
    )

    response = await directory_api.get(f"/directory/appointments/{appointment.id}")

    assert response.json()["location"] == expected
