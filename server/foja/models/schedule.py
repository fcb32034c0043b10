from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from foja.field_types import MAX_FEE_CENTAVOS
from foja.models.appointment import AppointmentMode
from foja.models.base import Base, IdempotentRecord, LawyerRecord, Versioned, create_enum_type


class ScheduleSettings(Versioned, Base):
    """Every lawyer has one row, created at registration with these defaults. Fees are in MXN."""

    __tablename__ = "schedule_settings"
    __table_args__ = (
        CheckConstraint("slot_minutes BETWEEN 15 AND 180", "slot_minutes_range"),
        CheckConstraint(f"fee_centavos BETWEEN 0 AND {MAX_FEE_CENTAVOS}", "fee_range"),
    )

    lawyer_id: Mapped[UUID] = mapped_column(
        ForeignKey("lawyers.id", ondelete="CASCADE"), primary_key=True
    )
    slot_minutes: Mapped[int] = mapped_column(default=60)
    fee_centavos: Mapped[int] = mapped_column(default=0)
    modes: Mapped[list[AppointmentMode]] = mapped_column(
        ARRAY(create_enum_type(AppointmentMode)), default=lambda: [AppointmentMode.IN_PERSON]
    )
    minimum_notice_minutes: Mapped[int] = mapped_column(server_default="0")
    buffer_minutes: Mapped[int] = mapped_column(server_default="0")
    max_advance_days: Mapped[int] = mapped_column(server_default="90")
    is_booking_paused: Mapped[bool] = mapped_column(server_default="false")


class AvailabilityRule(LawyerRecord):
    """A weekly range of working hours, in minutes after local midnight. Weekday 0 is Sunday."""

    __tablename__ = "availability_rules"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 0 AND 6", "weekday_range"),
        CheckConstraint(
            "0 <= start_minute AND start_minute < end_minute AND end_minute <= 1440", "minute_range"
        ),
        Index(None, "lawyer_id"),
    )

    weekday: Mapped[int]
    start_minute: Mapped[int]
    end_minute: Mapped[int]


class TimeBlock(IdempotentRecord):
    __tablename__ = "time_blocks"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", "ends_after_start"),
        Index(None, "lawyer_id", "ends_at"),
    )

    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    reason: Mapped[str | None]
