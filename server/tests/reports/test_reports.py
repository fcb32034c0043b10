from datetime import timedelta
from uuid import uuid4

import pytest

from tests.calendars import post_booking
from tests.clock import parse_local_time
from tests.factories import create_appointment, create_client
from tests.http import get_error, get_field_errors, get_item_values


async def post_report(lawyer_api, appointment, **overrides):
    payload = {"reason": "abuse", "details": "Insultó al personal."}
    return await lawyer_api.post(f"/appointments/{appointment.id}/report", json=payload | overrides)


@pytest.fixture
async def client(session, lawyer):
    """The client whom `post_booking` books for."""
    return await create_client(session, lawyer, directory_client_id="client-1")


@pytest.fixture
async def appointment(session, lawyer, client, working_hours):
    return await create_appointment(session, lawyer, client=client)


async def test_moderator_sees_the_report(lawyer_api, moderation_api, lawyer, client, appointment):
    report = (await post_report(lawyer_api, appointment)).json()

    response = await moderation_api.get("/moderation/reports")

    parties = {
        "lawyerId": str(lawyer.id),
        "lawyerName": lawyer.full_name,
        "clientName": client.full_name,
        "directoryClientId": "client-1",
    }
    assert response.json()["items"] == [report | parties]


async def test_list_reports_sorts_newest_first(lawyer_api, moderation_api, appointment, clock):
    await post_report(lawyer_api, appointment)
    clock.advance_time(timedelta(minutes=1))
    await post_report(lawyer_api, appointment, reason="fraud_attempt")

    response = await moderation_api.get("/moderation/reports")

    assert get_item_values(response, "reason") == ["fraud_attempt", "abuse"]


@pytest.mark.parametrize(
    ("details", "expected_code"),
    [
        ("Abuso", "too_short"),
        ("Abuso      ", "too_short"),
        pytest.param("a" * 1001, "too_long", id="1001"),
    ],
)
async def test_report_validates_details_length(lawyer_api, appointment, details, expected_code):
    response = await post_report(lawyer_api, appointment, details=details)

    assert get_field_errors(response) == {"details": expected_code}


async def test_report_is_idempotent(lawyer_api, appointment):
    first = await post_report(lawyer_api, appointment, id=str(uuid4()))

    second = await post_report(lawyer_api, appointment, id=first.json()["id"])

    assert second.json() == first.json()


async def test_report_id_cannot_be_reused_on_another_appointment(
    lawyer_api, session, lawyer, appointment
):
    first = await post_report(lawyer_api, appointment, id=str(uuid4()))
    other_appointment = await create_appointment(
        session, lawyer, starts_at=parse_local_time("12:00")
    )

    response = await post_report(lawyer_api, other_appointment, id=first.json()["id"])

    assert get_field_errors(response) == {"id": "already_exists"}


@pytest.mark.parametrize(
    ("blocks_client", "expected"), [(False, (201, None)), (True, (422, "client_blocked"))]
)
async def test_blocks_client_decides_later_bookings(
    lawyer_api, directory_api, lawyer, appointment, blocks_client, expected
):
    await post_report(lawyer_api, appointment, blocksClient=blocks_client)

    assert get_error(await post_booking(directory_api, lawyer, "12:00")) == expected


async def test_unblocked_client_can_book_again(
    lawyer_api, directory_api, lawyer, client, appointment
):
    await post_report(lawyer_api, appointment, blocksClient=True)
    await lawyer_api.patch(f"/clients/{client.id}", json={"version": 2, "isBlocked": False})

    response = await post_booking(directory_api, lawyer, "12:00")

    assert response.status_code == 201
