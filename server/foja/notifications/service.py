"""Creates notifications. `foja.notifications.inbox` reads and updates them."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from foja.events.publisher import PG_NOTIFY, ChannelMessage
from foja.events.schemas import NotificationEvent
from foja.models import Notification, NotificationTargetType, NotificationType

# RETURNING publishes the event in the same round trip. The "raw" strategy passes its
# `channel_message` parameter through; the default would drop it as an unknown column.
INSERT_AND_PUBLISH = insert(Notification).returning(PG_NOTIFY).execution_options(dml_strategy="raw")


async def create_notification(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    notification_type: NotificationType,
    target_type: NotificationTargetType,
    target_id: UUID | None,
    title: str,
    body: str,
    now: datetime,
) -> None:
    """Store a notification and announce it to the lawyer's sockets on commit.

    `title` and `body` are in the lawyer's locale. `title` must hold no client or case data.
    """
    event = NotificationEvent(notification_id=uuid4())
    await session.execute(
        INSERT_AND_PUBLISH,
        {
            "id": event.notification_id,
            "lawyer_id": lawyer_id,
            "type": notification_type,
            "target_type": target_type,
            "target_id": target_id,
            "title": title,
            "body": body,
            "created_at": now,
            "channel_message": ChannelMessage(lawyer_id=lawyer_id, event=event).model_dump_json(),
        },
    )
