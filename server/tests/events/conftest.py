import json
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AsyncExitStack

import pytest
from fastapi import FastAPI
from websockets.asyncio.client import ClientConnection, connect

from tests.events.messages import RESYNC, receive_event
from tests.network import serve_app


@pytest.fixture(scope="package")
async def events_url(running_app: FastAPI) -> AsyncIterator[str]:
    """Serves the application on a local port, as the in-process client has no WebSockets."""
    async with serve_app(running_app) as address:
        yield f"ws://{address}/events"


@pytest.fixture
async def open_socket(
    app: FastAPI, events_url: str
) -> AsyncIterator[Callable[[str], Awaitable[ClientConnection]]]:
    """Opens a socket with an access token, and consumes its initial resync."""
    async with AsyncExitStack() as stack:

        async def open_authenticated_socket(access_token: str) -> ClientConnection:
            websocket = await stack.enter_async_context(connect(events_url, proxy=None))
            await websocket.send(json.dumps({"accessToken": access_token}))
            assert await receive_event(websocket) == RESYNC
            return websocket

        yield open_authenticated_socket
