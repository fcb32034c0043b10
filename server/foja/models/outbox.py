from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import Base


class OutboxMail(Base):
    """A mail that waits for the worker. It is deleted once sent, as it can hold a secret link."""

    __tablename__ = "outbox_mails"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    lawyer_id: Mapped[UUID] = mapped_column(
        ForeignKey("lawyers.id", ondelete="CASCADE"), index=True
    )
    # Mails with the same value are sent in the order of `id`.
    ordering_key: Mapped[UUID | None] = mapped_column(index=True)
    recipient: Mapped[str]
    # A serialized `foja.mail.content.MailContent`.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]
