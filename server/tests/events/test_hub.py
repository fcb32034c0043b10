from uuid import uuid4

from foja.events.hub import MAX_QUEUED_EVENTS, Subscription
from foja.events.schemas import NotificationEvent, ResyncEvent


async def test_backlog_over_limit_becomes_one_resync():
    subscription = Subscription(uuid4())

    for _ in range(MAX_QUEUED_EVENTS + 1):
        subscription.add_event(NotificationEvent(notification_id=uuid4()))

    assert await subscription.take_events() == [ResyncEvent()]


async def test_revocation_discards_queued_events():
    subscription = Subscription(uuid4())
    subscription.add_event(ResyncEvent())

    subscription.mark_revoked()

    assert await subscription.take_events() == []
