from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import IdempotentRecord, Versioned


class PaymentMethod(StrEnum):
    CASH = auto()
    TRANSFER = auto()
    CARD = auto()
    DEPOSIT = auto()
    CHECK = auto()
    OTHER = auto()


class Payment(Versioned, IdempotentRecord):
    """A record of money received, for either an appointment or a case."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_centavos > 0", "positive_amount"),
        CheckConstraint("num_nonnulls(appointment_id, case_id) = 1", "one_target"),
        Index(
            None, "lawyer_id", "paid_on", "created_at", "id", postgresql_include=["amount_centavos"]
        ),
    )

    appointment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("appointments.id", ondelete="CASCADE"), index=True
    )
    case_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("case_files.id", ondelete="CASCADE"), index=True
    )
    paid_on: Mapped[date]
    amount_centavos: Mapped[int]
    # None when the lawyer chose "paid" on completion without naming a method.
    method: Mapped[PaymentMethod | None]
    reference: Mapped[str | None]
    created_at: Mapped[datetime]
