import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

from httpx import AsyncClient, Limits
from sqlalchemy import func, select

from foja.models import Appointment
from tests.calendars import build_booking_payload, create_rule, list_notification_types
from tests.clock import format_local_time
from tests.http import DIRECTORY_API_KEY, get_error
from tests.processes import run_api_process
from tests.waiting import TIMEOUT_SECONDS

BOOKING_COUNT = 200


async def send_bookings(urls, payloads):
    """Send each payload on its own connection, alternating between `urls`."""
    async with AsyncClient(
        headers={"X-API-Key": DIRECTORY_API_KEY},
        limits=Limits(max_connections=None, max_keepalive_connections=0),
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ) as http_client:
        for url in urls:
            (await http_client.get(f"{url}/ready")).raise_for_status()
        return await asyncio.gather(
            *(
                http_client.post(f"{urls[index % len(urls)]}/directory/appointments", json=payload)
                for index, payload in enumerate(payloads)
            )
        )


async def test_concurrent_bookings_of_one_slot_create_one_appointment(settings, session, lawyer):
    local_date = datetime.now(UTC).date() + timedelta(days=7)
    await create_rule(session, lawyer, weekday=local_date.isoweekday() % 7)
    payloads = [
        build_booking_payload(
            lawyer,
            startsAt=format_local_time("10:00", local_date),
            client={"directoryClientId": f"client-{index}", "fullName": f"Cliente {index}"},
        )
        for index in range(BOOKING_COUNT)
    ]

    with run_api_process(settings) as first, run_api_process(settings) as second:
        responses = await send_bookings([first.url, second.url], payloads)

    assert Counter(map(get_error, responses)) == {
        (201, None): 1,
        (422, "slot_unavailable"): BOOKING_COUNT - 1,
    }
    assert await session.scalar(select(func.count(Appointment.id))) == 1
    assert await list_notification_types(session) == ["new_appointment"]
