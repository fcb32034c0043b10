from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import IdempotentRecord, Versioned


class Hearing(Versioned, IdempotentRecord):
    """A court date. The court sets the time, so it may overlap anything in the calendar."""

    __tablename__ = "hearings"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", "ends_after_start"),
        Index(None, "lawyer_id", "ends_at"),
        Index(None, "next_reminder_at", postgresql_where=text("next_reminder_at IS NOT NULL")),
    )

    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("case_files.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    location: Mapped[str | None]
    # The start time before the latest adjournment.
    adjourned_from: Mapped[datetime | None]
    next_reminder_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
