"""Fan-out of events to the WebSockets of one API process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from foja.events.schemas import ResyncEvent, ServerEvent

MAX_QUEUED_EVENTS = 100


class Subscription:
    """The events that one socket has yet to send."""

    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self._is_revoked = False
        self._events: list[ServerEvent] = []
        self._has_update = asyncio.Event()

    def add_event(self, event: ServerEvent) -> None:
        if len(self._events) < MAX_QUEUED_EVENTS:
            self._events.append(event)
        else:
            # A resync makes the app refetch everything, so it can replace the backlog.
            self._events = [ResyncEvent()]
        self._has_update.set()

    def mark_revoked(self) -> None:
        self._is_revoked = True
        self._has_update.set()

    async def take_events(self) -> list[ServerEvent]:
        """Wait for events and dequeue them. The list is empty once the session is revoked."""
        await self._has_update.wait()
        self._has_update.clear()
        events, self._events = self._events, []
        return [] if self._is_revoked else events


class EventHub:
    def __init__(self) -> None:
        self._subscriptions_by_lawyer: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def open_subscription(self, lawyer_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        subscriptions = self._subscriptions_by_lawyer[lawyer_id]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_lawyer[lawyer_id]

    def list_lawyer_subscriptions(self, lawyer_id: UUID) -> list[Subscription]:
        return list(self._subscriptions_by_lawyer.get(lawyer_id, ()))

    def list_all_subscriptions(self) -> list[Subscription]:
        return [item for group in self._subscriptions_by_lawyer.values() for item in group]
