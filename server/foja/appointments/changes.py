"""The steps that every change to an existing appointment shares."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.conflicts import check_time_is_free
from foja.appointments.queries import IS_OWNED, get_appointment
from foja.appointments.schemas import AppointmentDetail
from foja.errors import ApiError, ErrorCode, NotFoundError
from foja.events.publisher import publish_resync
from foja.locking import lock_lawyer
from foja.models import (
    Appointment,
    AppointmentEvent,
    AppointmentStatus,
    Client,
    Lawyer,
    RescheduleProposal,
)
from foja.models.proposal import IS_AWAITING

SELECT_FOR_CHANGE = (
    select(Appointment, Client, RescheduleProposal)
    .join_from(Appointment, Client)
    .outerjoin(
        RescheduleProposal, (RescheduleProposal.appointment_id == Appointment.id) & IS_AWAITING
    )
    .where(IS_OWNED, Appointment.id == bindparam("appointment_id"))
    .execution_options(populate_existing=True)
)


@dataclass
class LockedAppointment:
    """An appointment and its related rows, read under the lawyer lock."""

    lawyer: Lawyer
    appointment: Appointment
    client: Client
    # The proposal whose status is awaiting. Its expires_at may have passed.
    proposal: RescheduleProposal | None


async def lock_appointment(
    session: AsyncSession, *, lawyer_id: UUID, appointment_id: UUID
) -> LockedAppointment:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    parameters = {"lawyer_id": lawyer_id, "appointment_id": appointment_id}
    row = (await session.execute(SELECT_FOR_CHANGE, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("appointment", appointment_id)
    return LockedAppointment(lawyer, *row)


def check_is_pending(appointment: Appointment) -> None:
    if appointment.status != AppointmentStatus.PENDING:
        message = f"appointment status must be pending, got {appointment.status}"
        raise ApiError(ErrorCode.INVALID_STATE, message)


def check_has_started(appointment: Appointment, now: datetime) -> None:
    if now < appointment.starts_at:
        message = f"the appointment does not start until {appointment.starts_at.isoformat()}"
        raise ApiError(ErrorCode.APPOINTMENT_NOT_STARTED, message)


def record_event(session: AsyncSession, appointment: Appointment, event: AppointmentEvent) -> None:
    """Append `event` to the appointment's history and increment its version."""
    event.appointment_id = appointment.id
    session.add(event)
    appointment.version += 1
    appointment.updated_at = event.created_at


async def change_start(
    session: AsyncSession, appointment: Appointment, *, starts_at: datetime, now: datetime
) -> None:
    """Move the appointment and keep its duration, or refuse if the new time is taken."""
    ends_at = starts_at + timedelta(minutes=appointment.duration_minutes)
    await check_time_is_free(
        session,
        lawyer_id=appointment.lawyer_id,
        starts_at=starts_at,
        ends_at=ends_at,
        now=now,
        ignored_appointment_id=appointment.id,
    )
    appointment.starts_at = starts_at
    appointment.ends_at = ends_at


async def publish_change(
    session: AsyncSession, appointment: Appointment, *, now: datetime
) -> AppointmentDetail:
    """Tell the lawyer's devices to refetch, and return the appointment as it now stands."""
    await publish_resync(session, lawyer_id=appointment.lawyer_id)
    return await get_appointment(
        session, lawyer_id=appointment.lawyer_id, appointment_id=appointment.id, now=now
    )
