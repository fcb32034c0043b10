import asyncio
import json

from websockets.asyncio.client import ClientConnection

from tests.waiting import TIMEOUT_SECONDS

RESYNC = {"type": "resync"}


async def receive_event(websocket: ClientConnection) -> dict[str, str]:
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(websocket: ClientConnection) -> int | None:
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code
