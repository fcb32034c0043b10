from datetime import datetime
from uuid import UUID

from foja.models import NotificationTargetType, NotificationType
from foja.schemas import Page, ResponseModel


class NotificationItem(ResponseModel):
    """`title` holds no client or case data. `body` may, so it is not for the lock screen."""

    id: UUID
    type: NotificationType
    target_type: NotificationTargetType
    target_id: UUID | None
    title: str
    body: str
    read_at: datetime | None
    delivered_at: datetime | None
    created_at: datetime


class NotificationPage(Page[NotificationItem]):
    unread_count: int
