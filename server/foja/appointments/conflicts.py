"""Overlap checks for times that need not lie on the slot grid."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.queries import SELECT_LIST_ITEMS
from foja.appointments.schemas import AppointmentListItem
from foja.availability.calendar import BusyKind, BusyPeriod
from foja.availability.queries import list_busy_periods
from foja.errors import ApiError, ErrorCode
from foja.models import Appointment, AppointmentStatus

SELECT_CONFLICTS = SELECT_LIST_ITEMS.where(
    Appointment.id.in_(bindparam("appointment_ids"))
).order_by(Appointment.starts_at)


async def list_pending_conflicts(
    session: AsyncSession, *, lawyer_id: UUID, starts_at: datetime, ends_at: datetime, now: datetime
) -> list[AppointmentListItem]:
    """Return the pending appointments whose time or proposed time overlaps the interval."""
    periods = await list_busy_periods(
        session, lawyer_id=lawyer_id, starts_at=starts_at, ends_at=ends_at, now=now
    )
    conflicts = await load_conflicts(session, lawyer_id=lawyer_id, periods=periods, now=now)
    return [item for item in conflicts if item.status == AppointmentStatus.PENDING]


async def check_time_is_free(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    starts_at: datetime,
    ends_at: datetime,
    now: datetime,
    ignored_appointment_id: UUID | None = None,
) -> None:
    """Refuse an interval that overlaps any busy period. The caller holds the lawyer lock."""
    periods = await list_busy_periods(
        session, lawyer_id=lawyer_id, starts_at=starts_at, ends_at=ends_at, now=now
    )
    periods = [period for period in periods if period.record_id != ignored_appointment_id]
    if periods:
        kinds = ", ".join(sorted({period.kind.name.lower() for period in periods}))
        raise ApiError(
            ErrorCode.SLOT_UNAVAILABLE,
            f"{starts_at.isoformat()} to {ends_at.isoformat()} overlaps: {kinds}",
            conflicts=await load_conflicts(session, lawyer_id=lawyer_id, periods=periods, now=now),
        )


async def load_conflicts(
    session: AsyncSession, *, lawyer_id: UUID, periods: Sequence[BusyPeriod], now: datetime
) -> list[AppointmentListItem]:
    appointment_ids = [
        period.record_id
        for period in periods
        if period.kind in (BusyKind.APPOINTMENT, BusyKind.PROPOSAL)
    ]
    if not appointment_ids:
        return []
    parameters = {"lawyer_id": lawyer_id, "appointment_ids": appointment_ids, "now": now}
    result = await session.execute(SELECT_CONFLICTS, parameters)
    return [AppointmentListItem.model_validate(row) for row in result]
