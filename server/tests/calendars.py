"""Arranges and reads a lawyer's calendar. Times are local `HH:MM` on MONDAY unless stated."""

from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from httpx import AsyncClient, Response
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import (
    Appointment,
    AvailabilityRule,
    Lawyer,
    Notification,
    ScheduleSettings,
    TimeBlock,
)
from foja.schedule.rules import parse_time
from tests.clock import MONDAY, format_local_time, parse_local_time
from tests.factories import insert_record


async def create_rule(
    session: AsyncSession,
    lawyer: Lawyer,
    start: str = "09:00",
    end: str = "13:00",
    weekday: int = 1,
) -> AvailabilityRule:
    rule = AvailabilityRule(
        lawyer_id=lawyer.id,
        weekday=weekday,
        start_minute=parse_time(start),
        end_minute=parse_time(end),
    )
    return await insert_record(session, rule)


async def update_settings(session: AsyncSession, lawyer: Lawyer, **values: object) -> None:
    await session.execute(update(ScheduleSettings).filter_by(lawyer_id=lawyer.id).values(values))


async def create_block(
    session: AsyncSession, lawyer: Lawyer, start: str, end: str, local_date: date = MONDAY
) -> TimeBlock:
    block = TimeBlock(
        lawyer_id=lawyer.id,
        starts_at=parse_local_time(start, local_date),
        ends_at=parse_local_time(end, local_date),
        reason="Diligencia en Toluca",
    )
    return await insert_record(session, block)


def build_booking_payload(
    lawyer: Lawyer, start: str = "10:00", **overrides: object
) -> dict[str, object]:
    return {
        "lawyerId": str(lawyer.id),
        "startsAt": format_local_time(start),
        "mode": "in_person",
        "client": {
            "directoryClientId": "client-1",
            "fullName": "Rosa Elena Castañeda",
            "email": "rosa@example.com",
        },
    } | overrides


async def post_booking(
    directory_api: AsyncClient, lawyer: Lawyer, start: str = "10:00", **overrides: object
) -> Response:
    payload = build_booking_payload(lawyer, start, **overrides)
    return await directory_api.post("/directory/appointments", json=payload)


async def post_block(
    lawyer_api: AsyncClient, start: str, end: str, **overrides: object
) -> Response:
    payload = {"startsAt": format_local_time(start), "endsAt": format_local_time(end)}
    return await lawyer_api.post("/blocks", json=payload | overrides)


async def post_action(
    lawyer_api: AsyncClient, appointment: Appointment, action: str, **payload: object
) -> Response:
    """POST to `/appointments/{id}/{action}` with the appointment's current version."""
    current = await get_appointment(lawyer_api, appointment)
    return await lawyer_api.post(
        f"/appointments/{appointment.id}/{action}", json={"version": current["version"]} | payload
    )


async def post_proposal(
    lawyer_api: AsyncClient, appointment: Appointment, start: str = "12:00", **overrides: object
) -> Response:
    payload = {"proposedStartsAt": format_local_time(start)} | overrides
    return await post_action(lawyer_api, appointment, "reschedule", **payload)


async def post_answer(
    directory_api: AsyncClient, proposal: dict[str, Any], answer: str
) -> Response:
    return await directory_api.post(f"/directory/proposals/{proposal['id']}/{answer}")


async def get_appointment(lawyer_api: AsyncClient, appointment: Appointment) -> dict[str, Any]:
    response = await lawyer_api.get(f"/appointments/{appointment.id}")
    return response.raise_for_status().json()


def format_clock_time(instant: str) -> str:
    return (
        datetime.fromisoformat(instant)
        .astimezone(ZoneInfo("America/Mexico_City"))
        .strftime("%H:%M")
    )


async def get_slots(lawyer_api: AsyncClient, **params: object) -> dict[str, dict[str, Any]]:
    """Return the lawyer's grid by start time."""
    response = await lawyer_api.get("/availability", params={"from": MONDAY, "to": MONDAY} | params)
    (day,) = response.raise_for_status().json()["days"]
    return {format_clock_time(slot["startsAt"]): slot for slot in day["slots"]}


async def list_offered_times(directory_api: AsyncClient, lawyer: Lawyer) -> list[str]:
    """Return the start times that the directory offers."""
    response = await directory_api.get(
        f"/directory/lawyers/{lawyer.id}/slots", params={"from": MONDAY, "to": MONDAY}
    )
    items = response.raise_for_status().json()["items"]
    return [format_clock_time(slot["startsAt"]) for slot in items]


async def list_notification_types(session: AsyncSession) -> list[str]:
    return list(await session.scalars(select(Notification.type).order_by(Notification.type)))
