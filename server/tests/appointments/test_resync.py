"""A calendar change made on one phone tells the lawyer's other phones to refetch."""

import asyncio

import pytest

from foja.database import open_connection
from foja.events.publisher import EVENT_CHANNEL, ChannelMessage
from tests.clock import format_local_time
from tests.waiting import TIMEOUT_SECONDS

NOON = format_local_time("12:00")
SCHEDULE = {"version": 1, "slotMinutes": 30, "feeCentavos": 0, "modes": ["video"], "rules": []}


@pytest.fixture
async def channel_messages(settings):
    messages = asyncio.Queue()

    def add_message(connection, pid, channel, payload):
        messages.put_nowait(ChannelMessage.model_validate_json(payload))

    connection = await open_connection(settings)
    await connection.add_listener(EVENT_CHANNEL, add_message)
    yield messages
    await connection.close()


@pytest.mark.parametrize(
    ("method", "path", "payload"),
    [
        ("PUT", "/schedule", SCHEDULE),
        ("POST", "/blocks", {"startsAt": NOON, "endsAt": format_local_time("13:00")}),
        ("PATCH", "/appointments/{id}", {"version": 1, "addressOverride": "Sala 3"}),
        ("POST", "/appointments/{id}/cancel", {"version": 1, "reason": "Imprevisto"}),
        ("POST", "/appointments/{id}/move", {"version": 1, "startsAt": NOON}),
        ("POST", "/appointments/{id}/reschedule", {"version": 1, "proposedStartsAt": NOON}),
    ],
)
async def test_calendar_change_publishes_resync(
    lawyer_api, lawyer, working_hours, appointment, channel_messages, method, path, payload
):
    await lawyer_api.request(method, path.format(id=appointment.id), json=payload)

    message = await asyncio.wait_for(channel_messages.get(), TIMEOUT_SECONDS)
    assert (message.lawyer_id, message.event.type) == (lawyer.id, "resync")
