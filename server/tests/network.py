import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI

LOOPBACK_ADDRESS = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server:
        port: int = server.getsockname()[1]
    return port


@asynccontextmanager
async def serve_app(app: FastAPI) -> AsyncIterator[str]:
    """Serve a started application from the running event loop, and yield its `host:port`."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"{LOOPBACK_ADDRESS}:{listener.getsockname()[1]}"
        server.should_exit = True
        await task
