from uuid import uuid4

import pytest

from tests.calendars import (
    create_block,
    list_notification_types,
    list_offered_times,
    post_proposal,
)
from tests.clock import SUNDAY, format_local_time
from tests.factories import create_case, create_client
from tests.http import get_error, get_field_errors


@pytest.fixture
async def client(session, lawyer):
    return await create_client(session, lawyer, directory_client_id=None)


async def post_appointment(lawyer_api, client, start="17:00", **overrides):
    payload = {
        "clientId": str(client.id),
        "startsAt": format_local_time(start),
        "durationMinutes": 90,
        "feeCentavos": 150_000,
        "mode": "video",
    }
    return await lawyer_api.post("/appointments", json=payload | overrides)


async def test_create_outside_working_hours_keeps_own_duration_and_fee(lawyer_api, client):
    response = await post_appointment(lawyer_api, client)

    body = response.json()
    assert (response.status_code, body["status"]) == (201, "pending")
    assert (body["endsAt"], body["feeCentavos"]) == (format_local_time("18:30"), 150_000)
    assert [(entry["type"], entry["actor"]) for entry in body["history"]] == [("booked", "lawyer")]


async def test_create_removes_overlapped_slots_from_directory(
    lawyer_api, directory_api, lawyer, working_hours, client
):
    await post_appointment(lawyer_api, client, "09:30")

    assert await list_offered_times(directory_api, lawyer) == ["11:00", "12:00"]


async def test_create_does_not_notify_lawyer(lawyer_api, session, client):
    (await post_appointment(lawyer_api, client)).raise_for_status()

    assert await list_notification_types(session) == []


async def test_create_accepts_past_start(lawyer_api, client):
    response = await post_appointment(
        lawyer_api, client, startsAt=format_local_time("09:00", SUNDAY)
    )

    assert response.status_code == 201


async def test_create_joins_clients_only_open_case(lawyer_api, session, client):
    case = await create_case(session, client)

    response = await post_appointment(lawyer_api, client)

    assert response.json()["caseId"] == str(case.id)


async def test_create_joins_given_case(lawyer_api, session, client):
    await create_case(session, client)
    case = await create_case(session, client)

    response = await post_appointment(lawyer_api, client, caseId=str(case.id))

    assert response.json()["caseId"] == str(case.id)


async def test_create_returns_422_for_another_clients_case(lawyer_api, session, lawyer, client):
    case = await create_case(session, await create_client(session, lawyer))

    response = await post_appointment(lawyer_api, client, caseId=str(case.id))

    assert get_field_errors(response) == {"caseId": "invalid"}


@pytest.mark.parametrize("start", ["08:30", "11:00"])
async def test_create_may_touch_another_appointment(lawyer_api, client, appointment, start):
    response = await post_appointment(lawyer_api, client, start)

    assert response.status_code == 201


@pytest.mark.parametrize("start", ["08:31", "10:59"])
async def test_create_lists_overlapped_appointment(lawyer_api, client, appointment, start):
    response = await post_appointment(lawyer_api, client, start)

    assert get_error(response) == (422, "slot_unavailable")
    assert [item["id"] for item in response.json()["conflicts"]] == [str(appointment.id)]


async def test_create_returns_422_over_block(lawyer_api, session, lawyer, client):
    await create_block(session, lawyer, "18:00", "19:00")

    response = await post_appointment(lawyer_api, client)

    assert get_error(response) == (422, "slot_unavailable")


async def test_create_returns_422_over_proposed_time(
    lawyer_api, client, working_hours, appointment
):
    await post_proposal(lawyer_api, appointment, "12:00")

    response = await post_appointment(lawyer_api, client, "12:30")

    assert get_error(response) == (422, "slot_unavailable")


async def test_repeated_create_returns_first_result(lawyer_api, client):
    appointment_id = str(uuid4())
    first = await post_appointment(lawyer_api, client, id=appointment_id)

    second = await post_appointment(lawyer_api, client, id=appointment_id)

    assert (second.status_code, second.json()) == (201, first.json())
