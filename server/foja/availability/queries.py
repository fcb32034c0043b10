"""Loads a lawyer's calendar for a time range. The cost does not depend on their history."""

from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, bindparam, literal, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from foja.availability.calendar import BookingLimits, BusyKind, BusyPeriod, Calendar
from foja.local_time import get_day_end, get_day_start
from foja.models import (
    Appointment,
    AppointmentStatus,
    Client,
    Hearing,
    RescheduleProposal,
    TimeBlock,
)
from foja.models.appointment import MAX_DURATION_MINUTES
from foja.models.proposal import IS_ANSWERABLE
from foja.schedule.service import StoredSchedule

# The columns of each SELECT are the fields of BusyPeriod.
SELECT_BUSY_PERIODS: CompoundSelect[*tuple[Any, ...]] = union_all(
    select(
        literal(BusyKind.APPOINTMENT.value),
        Appointment.starts_at,
        Appointment.ends_at,
        Appointment.id,
        Client.full_name,
        Appointment.case_id,
    )
    .join_from(Appointment, Client)
    .where(
        Appointment.lawyer_id == bindparam("lawyer_id"),
        Appointment.status.in_(
            [literal(AppointmentStatus.PENDING.value), literal(AppointmentStatus.COMPLETED.value)]
        ),
        Appointment.starts_at > bindparam("earliest_start"),
        Appointment.starts_at < bindparam("ends_at"),
        Appointment.ends_at > bindparam("starts_at"),
    ),
    select(
        literal(BusyKind.HEARING.value),
        Hearing.starts_at,
        Hearing.ends_at,
        Hearing.id,
        Hearing.title,
        Hearing.case_id,
    ).where(
        Hearing.lawyer_id == bindparam("lawyer_id"),
        Hearing.starts_at < bindparam("ends_at"),
        Hearing.ends_at > bindparam("starts_at"),
    ),
    select(
        literal(BusyKind.BLOCK.value),
        TimeBlock.starts_at,
        TimeBlock.ends_at,
        TimeBlock.id,
        TimeBlock.reason,
        null(),
    ).where(
        TimeBlock.lawyer_id == bindparam("lawyer_id"),
        TimeBlock.starts_at < bindparam("ends_at"),
        TimeBlock.ends_at > bindparam("starts_at"),
    ),
    select(
        literal(BusyKind.PROPOSAL.value),
        RescheduleProposal.proposed_starts_at,
        RescheduleProposal.proposed_ends_at,
        RescheduleProposal.appointment_id,
        null(),
        null(),
    ).where(
        RescheduleProposal.lawyer_id == bindparam("lawyer_id"),
        IS_ANSWERABLE,
        RescheduleProposal.proposed_starts_at < bindparam("ends_at"),
        RescheduleProposal.proposed_ends_at > bindparam("starts_at"),
    ),
)


async def list_busy_periods(
    session: AsyncSession, *, lawyer_id: UUID, starts_at: datetime, ends_at: datetime, now: datetime
) -> list[BusyPeriod]:
    """Return everything on the lawyer's calendar that overlaps the half-open interval."""
    result = await session.execute(
        SELECT_BUSY_PERIODS,
        {
            "lawyer_id": lawyer_id,
            "earliest_start": starts_at - timedelta(minutes=MAX_DURATION_MINUTES),
            "starts_at": starts_at,
            "ends_at": ends_at,
            "now": now,
        },
    )
    return [BusyPeriod(BusyKind(kind), *fields) for kind, *fields in result.all()]


async def load_calendar(
    session: AsyncSession,
    *,
    schedule: StoredSchedule,
    timezone: str,
    first_date: date,
    last_date: date,
    now: datetime,
) -> Calendar:
    settings = schedule.settings
    buffer = timedelta(minutes=settings.buffer_minutes)
    busy_periods = await list_busy_periods(
        session,
        lawyer_id=settings.lawyer_id,
        starts_at=get_day_start(first_date, timezone) - buffer,
        ends_at=get_day_end(last_date, timezone) + buffer,
        now=now,
    )
    return Calendar(
        timezone=timezone,
        slot_length=timedelta(minutes=settings.slot_minutes),
        limits=BookingLimits(
            minimum_notice=timedelta(minutes=settings.minimum_notice_minutes),
            buffer=buffer,
            max_advance=timedelta(days=settings.max_advance_days),
            is_booking_paused=settings.is_booking_paused,
        ),
        rules=schedule.rules,
        busy_periods=busy_periods,
    )
