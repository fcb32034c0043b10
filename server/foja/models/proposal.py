from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, bindparam, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import LawyerRecord


class ProposalStatus(StrEnum):
    AWAITING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    EXPIRED = auto()
    WITHDRAWN = auto()


class RescheduleProposal(LawyerRecord):
    __tablename__ = "reschedule_proposals"
    __table_args__ = (
        CheckConstraint("proposed_ends_at > proposed_starts_at", "ends_after_start"),
        Index(
            "uq_reschedule_proposals_awaiting",
            "appointment_id",
            unique=True,
            postgresql_where=text("status = 'awaiting'"),
        ),
        Index(None, "expires_at", postgresql_where=text("status = 'awaiting'")),
        Index(None, "lawyer_id", "status"),
    )

    appointment_id: Mapped[UUID] = mapped_column(
        ForeignKey("appointments.id", ondelete="CASCADE"), index=True
    )
    proposed_starts_at: Mapped[datetime]
    proposed_ends_at: Mapped[datetime]
    message: Mapped[str | None]
    status: Mapped[ProposalStatus] = mapped_column(default=ProposalStatus.AWAITING)
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime]


# A literal: the generic plan of a prepared statement cannot match a partial index to a parameter.
IS_AWAITING = RescheduleProposal.status == literal_column("'awaiting'")
# A proposal lapses at expires_at, before the expiry job updates its status. Takes a `now` value.
IS_ANSWERABLE = IS_AWAITING & (RescheduleProposal.expires_at > bindparam("now"))
