"""The API process's one LISTEN connection, which forwards published events to the hub."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog
from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from foja.database import SessionFactory, open_connection
from foja.events.hub import EventHub
from foja.events.publisher import EVENT_CHANNEL, ChannelMessage, SessionRevokedEvent
from foja.events.schemas import ResyncEvent
from foja.models import AuthSession
from foja.settings import DatabaseSettings

HEARTBEAT_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1

SELECT_EXISTING_SESSION_IDS = select(AuthSession.id).where(
    AuthSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid)))
)

logger = structlog.get_logger()


class EventListener:
    def __init__(
        self, settings: DatabaseSettings, session_factory: SessionFactory, hub: EventHub
    ) -> None:
        self._settings = settings
        self._session_factory = session_factory
        self._hub = hub
        self._has_attempted = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """Listen during the block, which starts once the first attempt to connect has ended."""
        task = asyncio.create_task(self._listen_forever())
        try:
            await self._has_attempted.wait()
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("event_listener_disconnected", error_type=type(error).__name__)
            self._has_attempted.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._settings)
        is_closed = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _: is_closed.set())
            await connection.execute("SET application_name = 'foja-events'")
            await connection.add_listener(EVENT_CHANNEL, self._forward_message)
            await self._recover_missed_events()
            self._has_attempted.set()
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(is_closed.wait(), HEARTBEAT_INTERVAL_SECONDS)
                # Raises if the connection is closed, or if the network drops packets silently.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _forward_message(self, connection: object, pid: int, channel: str, payload: object) -> None:
        message = ChannelMessage.model_validate_json(str(payload))
        for subscription in self._hub.list_lawyer_subscriptions(message.lawyer_id):
            if not isinstance(message.event, SessionRevokedEvent):
                subscription.add_event(message.event)
            elif message.event.session_id == subscription.session_id:
                subscription.mark_revoked()

    async def _recover_missed_events(self) -> None:
        """PostgreSQL keeps no events for a disconnected listener, so assume that all happened."""
        subscriptions = self._hub.list_all_subscriptions()
        session_ids = [subscription.session_id for subscription in subscriptions]
        async with self._session_factory() as session:
            existing_ids = set(
                await session.scalars(SELECT_EXISTING_SESSION_IDS, {"session_ids": session_ids})
            )
        for subscription in subscriptions:
            if subscription.session_id in existing_ids:
                subscription.add_event(ResyncEvent())
            else:
                subscription.mark_revoked()
