from datetime import timedelta

import pytest

from foja.models import AppointmentStatus
from tests.calendars import format_clock_time, get_appointment
from tests.clock import SUNDAY, TUESDAY, format_local_time, parse_local_time
from tests.factories import create_appointment, create_case, create_client


async def list_start_times(lawyer_api, status):
    response = await lawyer_api.get("/appointments", params={"status": status})
    return [format_clock_time(item["startsAt"]) for item in response.json()["items"]]


async def test_new_lawyer_has_empty_list(lawyer_api):
    response = await lawyer_api.get("/appointments")

    assert response.json() == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (AppointmentStatus.PENDING, ["09:00", "10:00", "11:00"]),
        (AppointmentStatus.COMPLETED, ["11:00", "10:00", "09:00"]),
        (AppointmentStatus.CANCELED, ["11:00", "10:00", "09:00"]),
    ],
)
async def test_list_order_depends_on_status(lawyer_api, session, lawyer, status, expected):
    for start in ("10:00", "11:00", "09:00"):
        await create_appointment(session, lawyer, starts_at=parse_local_time(start), status=status)

    assert await list_start_times(lawyer_api, status) == expected


async def test_list_excludes_other_statuses(lawyer_api, appointment):
    assert await list_start_times(lawyer_api, "completed") == []


async def test_list_excludes_another_lawyers_appointments(other_lawyer_api, appointment):
    assert await list_start_times(other_lawyer_api, "pending") == []


async def test_past_appointment_stays_pending(lawyer_api, appointment, clock):
    clock.advance_time(timedelta(days=30))

    assert await list_start_times(lawyer_api, "pending") == ["10:00"]


async def test_list_item_embeds_client(lawyer_api, session, lawyer):
    client = await create_client(session, lawyer, phone="+525655500142", city="Toluca")
    await create_appointment(session, lawyer, client=client)

    (item,) = (await lawyer_api.get("/appointments")).json()["items"]

    assert item["client"] == {
        "id": str(client.id),
        "fullName": "José Ángel Muñoz",
        "email": "jose.munoz@example.com",
        "phone": "+525655500142",
        "city": "Toluca",
        "isFromDirectory": True,
    }


async def test_detail_contains_list_item(lawyer_api, appointment):
    (item,) = (await lawyer_api.get("/appointments")).json()["items"]

    detail = await get_appointment(lawyer_api, appointment)

    assert {name: detail[name] for name in item} == item


async def test_detail_embeds_case(lawyer_api, session, lawyer):
    client = await create_client(session, lawyer)
    case = await create_case(session, client)
    appointment = await create_appointment(session, lawyer, client=client, case_id=case.id)

    detail = await get_appointment(lawyer_api, appointment)

    assert detail["caseFile"] == {"id": str(case.id), "title": case.title, "status": "open"}


async def test_summary_is_empty_without_own_appointments(other_lawyer_api, appointment):
    response = await other_lawyer_api.get("/appointments/summary")

    assert response.json() == {"todayCount": 0, "nextStartsAt": None}


async def test_summary_counts_pending_appointments_of_local_date(
    lawyer_api, session, lawyer, clock
):
    for starts_at in (
        parse_local_time("23:00", SUNDAY),
        parse_local_time("00:00"),
        parse_local_time("20:00"),
        parse_local_time("00:00", TUESDAY),
    ):
        await create_appointment(session, lawyer, starts_at=starts_at)
    await create_appointment(
        session, lawyer, starts_at=parse_local_time("19:00"), status=AppointmentStatus.CANCELED
    )
    clock.set_time(parse_local_time("18:30"))

    response = await lawyer_api.get("/appointments/summary")

    assert response.json() == {"todayCount": 2, "nextStartsAt": format_local_time("20:00")}
