"""The app's side: learns of notifications only through one API process's socket."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass, field

from aiohttp import ClientError, ClientSession, WSMsgType

from faults.bookings import SignedInLawyer
from tests.auth.factories import build_bearer_header

RECONNECT_DELAY_SECONDS = 0.5


@dataclass
class SocketObserver:
    api_url: str
    lawyer: SignedInLawyer
    notification_ids: set[str] = field(default_factory=set)
    resync_count: int = 0

    async def observe_forever(self, http: ClientSession) -> None:
        while True:
            with suppress(ClientError):
                await self._observe_until_closed(http)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _observe_until_closed(self, http: ClientSession) -> None:
        async with http.ws_connect(f"{self.api_url}/events") as socket:
            await socket.send_json({"accessToken": self.lawyer.access_token})
            while (message := await socket.receive()).type == WSMsgType.TEXT:
                event = message.json()
                if event["type"] == "resync":
                    self.resync_count += 1
                    await self._fetch_notifications(http)
                else:
                    self.notification_ids.add(event["notificationId"])

    async def _fetch_notifications(self, http: ClientSession) -> None:
        cursor: str | None = ""
        while cursor is not None:
            response = await http.get(
                f"{self.api_url}/notifications",
                params={"cursor": cursor},
                headers=build_bearer_header(self.lawyer.access_token),
            )
            page = await response.json()
            self.notification_ids.update(item["id"] for item in page["items"])
            cursor = page["nextCursor"]
