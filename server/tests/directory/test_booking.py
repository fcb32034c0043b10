from uuid import uuid4

import pytest
from sqlalchemy import func, select

from foja.models import Appointment, ApprovalStatus
from tests.calendars import (
    create_block,
    list_notification_types,
    list_offered_times,
    post_booking,
    update_settings,
)
from tests.clock import NOW, parse_local_time
from tests.factories import create_client
from tests.http import get_error, get_field_errors

pytestmark = pytest.mark.usefixtures("working_hours")

UNLISTED_STATES = [
    ("approval_status", ApprovalStatus.PENDING),
    ("approval_status", ApprovalStatus.REJECTED),
    ("deletion_requested_at", NOW),
]


async def test_directory_is_offered_only_bookable_slots(
    directory_api, session, lawyer, appointment, clock
):
    await create_block(session, lawyer, "11:00", "12:00")
    clock.set_time(parse_local_time("09:00"))

    response = await directory_api.get(f"/directory/lawyers/{lawyer.id}/slots?to=2027-02-08")

    assert response.json()["items"] == [
        {"startsAt": "2027-02-08T18:00:00Z", "endsAt": "2027-02-08T19:00:00Z"}
    ]


async def test_slot_list_states_fee_and_modes(directory_api, session, lawyer):
    await update_settings(session, lawyer, fee_centavos=75_050, modes=["video"])

    response = await directory_api.get(f"/directory/lawyers/{lawyer.id}/slots?to=2027-02-07")

    assert response.json() == {
        "timezone": "America/Mexico_City",
        "feeCentavos": 75_050,
        "modes": ["video"],
        "items": [],
    }


@pytest.mark.parametrize(("column", "value"), UNLISTED_STATES)
async def test_slots_return_404_for_unlisted_lawyer(directory_api, session, lawyer, column, value):
    setattr(lawyer, column, value)
    await session.flush()

    response = await directory_api.get(f"/directory/lawyers/{lawyer.id}/slots")

    assert get_error(response) == (404, "not_found")


async def test_booking_takes_duration_and_fee_from_settings(directory_api, session, lawyer):
    await update_settings(session, lawyer, slot_minutes=30, fee_centavos=75_050)
    appointment_id = str(uuid4())

    response = await post_booking(directory_api, lawyer, id=appointment_id, clientNote=" Uno\nDos ")

    assert response.status_code == 201
    assert response.json() == {
        "id": appointment_id,
        "lawyerId": str(lawyer.id),
        "directoryClientId": "client-1",
        "status": "pending",
        "startsAt": "2027-02-08T16:00:00Z",
        "endsAt": "2027-02-08T16:30:00Z",
        "durationMinutes": 30,
        "feeCentavos": 75_050,
        "mode": "in_person",
        "location": None,
        "clientNote": "Uno\nDos",
        "canceledBy": None,
        "cancellationType": None,
        "cancelReason": None,
        "proposal": None,
    }


async def test_booking_reaches_lawyer_with_client_case_and_history(
    directory_api, lawyer_api, lawyer
):
    booking = (await post_booking(directory_api, lawyer)).json()

    detail = (await lawyer_api.get(f"/appointments/{booking['id']}")).json()

    assert detail["client"]["fullName"] == "Rosa Elena Castañeda"
    assert detail["caseFile"]["title"] == "Consulta inicial"
    assert [(entry["type"], entry["actor"]) for entry in detail["history"]] == [
        ("booked", "client")
    ]


async def test_booking_notifies_lawyer(directory_api, session, lawyer):
    await post_booking(directory_api, lawyer)

    assert await list_notification_types(session) == ["new_appointment"]


async def test_booking_accepts_any_utc_offset(directory_api, lawyer):
    response = await post_booking(directory_api, lawyer, startsAt="2027-02-08T10:00:00-06:00")

    assert response.json()["startsAt"] == "2027-02-08T16:00:00Z"


async def test_every_offered_45_minute_slot_can_be_booked(directory_api, session, lawyer):
    await update_settings(session, lawyer, slot_minutes=45)
    offered_times = await list_offered_times(directory_api, lawyer)

    statuses = {
        start: (await post_booking(directory_api, lawyer, start)).status_code
        for start in offered_times
    }

    assert statuses == dict.fromkeys(["09:00", "09:45", "10:30", "11:15", "12:00"], 201)


@pytest.mark.parametrize(
    "start",
    ["09:00", "10:00", "11:00", "12:15", "13:00"],
    ids=["started", "booked", "blocked", "off_grid", "outside_hours"],
)
async def test_booking_returns_422_for_slot_that_is_not_offered(
    directory_api, session, lawyer, appointment, clock, start
):
    await create_block(session, lawyer, "11:00", "12:00")
    clock.set_time(parse_local_time("09:00"))

    response = await post_booking(directory_api, lawyer, start)

    assert get_error(response) == (422, "slot_unavailable")
    assert "conflicts" not in response.json()


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"mode": "video"}, {"mode": "invalid"}),
        ({"startsAt": "2027-02-08T10:00:00"}, {"startsAt": "invalid"}),
        ({"clientNote": "a" * 1001}, {"clientNote": "too_long"}),
        ({"client": {"directoryClientId": "client-1"}}, {"client.fullName": "required"}),
        ({"feeCentavos": 1}, {"feeCentavos": "unknown_field"}),
    ],
)
async def test_booking_returns_field_errors(directory_api, lawyer, overrides, expected):
    response = await post_booking(directory_api, lawyer, **overrides)

    assert get_field_errors(response) == expected


@pytest.mark.parametrize(("column", "value"), UNLISTED_STATES)
async def test_booking_returns_404_for_unlisted_lawyer(
    directory_api, session, lawyer, column, value
):
    setattr(lawyer, column, value)
    await session.flush()

    response = await post_booking(directory_api, lawyer)

    assert get_error(response) == (404, "not_found")


async def test_booking_returns_404_for_missing_lawyer(directory_api, lawyer):
    response = await post_booking(directory_api, lawyer, lawyerId=str(uuid4()))

    assert get_error(response) == (404, "not_found")


async def test_booking_returns_422_for_blocked_client(directory_api, session, lawyer):
    await create_client(session, lawyer, directory_client_id="client-1", is_blocked=True)

    response = await post_booking(directory_api, lawyer)

    assert get_error(response) == (422, "client_blocked")


async def test_client_blocked_by_another_lawyer_can_book(
    directory_api, session, lawyer, other_lawyer
):
    await create_client(session, other_lawyer, directory_client_id="client-1", is_blocked=True)

    response = await post_booking(directory_api, lawyer)

    assert response.status_code == 201


async def test_repeated_booking_creates_one_appointment(directory_api, session, lawyer):
    appointment_id = str(uuid4())
    first = await post_booking(directory_api, lawyer, id=appointment_id)

    second = await post_booking(directory_api, lawyer, id=appointment_id)

    assert second.json() == first.json()
    assert await session.scalar(select(func.count(Appointment.id))) == 1
    assert await list_notification_types(session) == ["new_appointment"]


async def test_booking_returns_422_when_id_is_reused_with_another_payload(directory_api, lawyer):
    appointment_id = str(uuid4())
    await post_booking(directory_api, lawyer, id=appointment_id)

    response = await post_booking(directory_api, lawyer, "11:00", id=appointment_id)

    assert get_field_errors(response) == {"id": "already_exists"}
