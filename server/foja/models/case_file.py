from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import IdempotentRecord, Versioned


class CaseStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class CaseFile(Versioned, IdempotentRecord):
    __tablename__ = "case_files"
    __table_args__ = (Index(None, "lawyer_id", "created_at", "id"),)

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    status: Mapped[CaseStatus] = mapped_column(default=CaseStatus.OPEN)
    notes: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
