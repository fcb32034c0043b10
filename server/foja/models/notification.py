from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from foja.models.base import LawyerRecord


class NotificationType(StrEnum):
    NEW_APPOINTMENT = auto()
    APPOINTMENT_CANCELED = auto()
    RESCHEDULE_ANSWERED = auto()
    RESCHEDULE_EXPIRED = auto()
    APPROVAL_CHANGED = auto()
    HEARING_REMINDER = auto()
    DEADLINE_REMINDER = auto()


class NotificationTargetType(StrEnum):
    APPOINTMENT = auto()
    CASE = auto()
    PROFILE = auto()


class Notification(LawyerRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "lawyer_id", "created_at", "id"),
        Index("ix_notifications_unread", "lawyer_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "ix_notifications_undelivered",
            "lawyer_id",
            "created_at",
            "id",
            postgresql_where=text("delivered_at IS NULL"),
        ),
        Index(
            "ix_notifications_unmailed",
            "created_at",
            postgresql_where=text("delivered_at IS NULL AND mailed_at IS NULL"),
        ),
    )

    type: Mapped[NotificationType]
    target_type: Mapped[NotificationTargetType]
    target_id: Mapped[UUID | None]
    # Shown on the lock screen and as a mail subject, so it never holds client or case data.
    title: Mapped[str]
    body: Mapped[str]
    read_at: Mapped[datetime | None]
    # When a device first displayed it.
    delivered_at: Mapped[datetime | None]
    # When the mail fallback processed it.
    mailed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
