from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import IdempotentRecord


class ReportReason(StrEnum):
    ABUSE = auto()
    NO_SHOW_PATTERN = auto()
    FRAUD_ATTEMPT = auto()
    OTHER = auto()


class UserReport(IdempotentRecord):
    __tablename__ = "user_reports"
    __table_args__ = (Index(None, "lawyer_id"), Index(None, "created_at", "id"))

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    appointment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("appointments.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[datetime]
