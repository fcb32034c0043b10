from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from foja.field_types import MAX_FEE_CENTAVOS
from foja.models.base import Base, IdempotentRecord, Versioned

# Bounds the index range that an overlap query scans.
MAX_DURATION_MINUTES = 720


class AppointmentMode(StrEnum):
    IN_PERSON = auto()
    VIDEO = auto()


class AppointmentStatus(StrEnum):
    PENDING = auto()
    COMPLETED = auto()
    CANCELED = auto()


class Actor(StrEnum):
    LAWYER = auto()
    CLIENT = auto()
    MODERATOR = auto()


class CancellationType(StrEnum):
    ORDINARY = auto()
    NO_SHOW = auto()


class AppointmentEventType(StrEnum):
    BOOKED = auto()
    COMPLETED = auto()
    CANCELED = auto()
    NO_SHOW = auto()
    MOVED = auto()
    PROPOSAL_SENT = auto()
    PROPOSAL_ACCEPTED = auto()
    PROPOSAL_DECLINED = auto()
    PROPOSAL_EXPIRED = auto()
    PROPOSAL_WITHDRAWN = auto()


class Appointment(Versioned, IdempotentRecord):
    __tablename__ = "appointments"
    __table_args__ = (
        CheckConstraint(f"duration_minutes BETWEEN 1 AND {MAX_DURATION_MINUTES}", "duration_range"),
        CheckConstraint(
            "ends_at - starts_at = make_interval(mins => duration_minutes)", "ends_after_duration"
        ),
        CheckConstraint(f"fee_centavos BETWEEN 0 AND {MAX_FEE_CENTAVOS}", "fee_range"),
        CheckConstraint("(status = 'completed') = (completed_at IS NOT NULL)", "completed_at"),
        CheckConstraint("(status = 'canceled') = (canceled_by IS NOT NULL)", "canceled_by"),
        ExcludeConstraint(
            ("lawyer_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            where=text("status <> 'canceled'"),
            name="ex_appointments_overlap",
        ),
        Index(None, "lawyer_id", "status", "starts_at", "id"),
        Index(
            None,
            "lawyer_id",
            "completed_at",
            "id",
            postgresql_include=["fee_centavos"],
            postgresql_where=text("completed_at IS NOT NULL"),
        ),
        Index(None, "starts_at", postgresql_where=text("status = 'pending'")),
        Index(None, "client_id", "starts_at"),
        Index(None, "case_id", "starts_at"),
        Index(
            "ix_appointments_owed",
            "lawyer_id",
            postgresql_where=text("is_marked_unpaid AND fee_centavos > paid_centavos"),
        ),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    case_id: Mapped[UUID | None] = mapped_column(ForeignKey("case_files.id", ondelete="SET NULL"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    duration_minutes: Mapped[int]
    fee_centavos: Mapped[int]
    # The sum of its payments. `foja.payments.totals` maintains it.
    paid_centavos: Mapped[int] = mapped_column(BigInteger, server_default="0")
    is_marked_unpaid: Mapped[bool] = mapped_column(server_default="false")
    mode: Mapped[AppointmentMode]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.PENDING)
    canceled_by: Mapped[Actor | None]
    cancellation_type: Mapped[CancellationType | None]
    cancel_reason: Mapped[str | None]
    client_note: Mapped[str | None]
    # These replace the lawyer's office_address and video_url for this appointment.
    address_override: Mapped[str | None]
    video_url_override: Mapped[str | None]
    completed_at: Mapped[datetime | None]
    # The start time that the client's reminder mail was sent for.
    reminded_starts_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class AppointmentEvent(Base):
    """One entry of an appointment's history. `id` gives the order."""

    __tablename__ = "appointment_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    appointment_id: Mapped[UUID] = mapped_column(
        ForeignKey("appointments.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[AppointmentEventType]
    # None when a proposal expired.
    actor: Mapped[Actor | None]
    # The start time that was booked, proposed or moved to.
    starts_at: Mapped[datetime | None]
    previous_starts_at: Mapped[datetime | None]
    # The cancellation reason or the proposal message.
    note: Mapped[str | None]
    created_at: Mapped[datetime]
