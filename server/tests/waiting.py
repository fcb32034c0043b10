import asyncio
from collections.abc import Awaitable, Callable

# Only a failing test waits this long.
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01


async def wait_until(condition: Callable[[], Awaitable[bool]]) -> None:
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
