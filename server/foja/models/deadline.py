from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import IdempotentRecord, Versioned


class Deadline(Versioned, IdempotentRecord):
    __tablename__ = "deadlines"
    __table_args__ = (
        Index(None, "lawyer_id", "calculated_at"),
        Index(None, "lawyer_id", "due_date", postgresql_where=text("completed_at IS NULL")),
        Index(None, "next_reminder_at", postgresql_where=text("next_reminder_at IS NOT NULL")),
    )

    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("case_files.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    # The date that the lawyer confirmed or typed. It is never derived from `calculation`.
    due_date: Mapped[date]
    # The serialized DeadlineCalculation, if the lawyer used the calculator.
    calculation: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # When `calculation` last changed.
    calculated_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    next_reminder_at: Mapped[datetime | None]
