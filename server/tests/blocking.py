"""Synchronous access to the API, for Hypothesis, which runs in a thread."""

import asyncio
from collections.abc import Coroutine
from dataclasses import dataclass
from typing import Any, TypeVar

from httpx import AsyncClient, Response

ResultT = TypeVar("ResultT")
JsonObject = dict[str, Any]


def run_on_loop(
    loop: asyncio.AbstractEventLoop, coroutine: Coroutine[Any, Any, ResultT]
) -> ResultT:
    return asyncio.run_coroutine_threadsafe(coroutine, loop).result()


@dataclass(frozen=True)
class BlockingClient:
    http_client: AsyncClient
    loop: asyncio.AbstractEventLoop

    def send_request(self, method: str, url: str, payload: JsonObject | None = None) -> Response:
        """Send a request that a scheduling rule may refuse."""
        response = run_on_loop(self.loop, self.http_client.request(method, url, json=payload))
        assert response.is_success or response.status_code == 422, response.text
        return response

    def expect_success(
        self, method: str, url: str, payload: JsonObject | None = None
    ) -> JsonObject:
        response = self.send_request(method, url, payload)
        assert response.is_success, response.text
        return response.json() if response.content else {}
