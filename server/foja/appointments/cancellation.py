"""Cancellation by the lawyer, the client or a moderator, and no-shows."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.changes import (
    LockedAppointment,
    check_has_started,
    check_is_pending,
    lock_appointment,
    publish_change,
    record_event,
)
from foja.appointments.messages import mail_client, notify_lawyer
from foja.appointments.queries import IS_OWNED, IS_UPCOMING
from foja.appointments.schemas import AppointmentCancellation, AppointmentDetail
from foja.locking import check_version
from foja.mail.appointments import AppointmentMailKind
from foja.models import (
    Actor,
    Appointment,
    AppointmentEvent,
    AppointmentEventType,
    AppointmentStatus,
    CancellationType,
    Lawyer,
)
from foja.notifications.appointments import AppointmentChange
from foja.proposals.outcomes import discard_proposal

EVENT_TYPE_BY_CANCELLATION_TYPE = {
    CancellationType.ORDINARY: AppointmentEventType.CANCELED,
    CancellationType.NO_SHOW: AppointmentEventType.NO_SHOW,
}


async def cancel_as_lawyer(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    appointment_id: UUID,
    cancellation: AppointmentCancellation,
    now: datetime,
) -> AppointmentDetail:
    locked = await lock_appointment(session, lawyer_id=lawyer_id, appointment_id=appointment_id)
    check_version(locked.appointment, cancellation.version)
    check_is_pending(locked.appointment)

    await mark_canceled(session, locked, actor=Actor.LAWYER, reason=cancellation.reason, now=now)
    return await publish_change(session, locked.appointment, now=now)


async def cancel_as_client(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    appointment_id: UUID,
    reason: str | None,
    now: datetime,
) -> None:
    locked = await lock_appointment(session, lawyer_id=lawyer_id, appointment_id=appointment_id)
    check_is_pending(locked.appointment)

    await mark_canceled(session, locked, actor=Actor.CLIENT, reason=reason, now=now)
    await notify_lawyer(session, locked, AppointmentChange.CANCELED, now=now)


async def cancel_future_appointments(
    session: AsyncSession, *, lawyer: Lawyer, actor: Actor, now: datetime, reason: str | None = None
) -> None:
    """Cancel every pending appointment that starts after `now`. The caller holds `lock_lawyer`."""
    appointment_ids = await session.scalars(
        select(Appointment.id).where(IS_OWNED, IS_UPCOMING), {"lawyer_id": lawyer.id, "now": now}
    )
    for appointment_id in appointment_ids:
        locked = await lock_appointment(session, lawyer_id=lawyer.id, appointment_id=appointment_id)
        await mark_canceled(session, locked, actor=actor, reason=reason, now=now)


async def record_no_show(
    session: AsyncSession, *, lawyer_id: UUID, appointment_id: UUID, version: int, now: datetime
) -> AppointmentDetail:
    locked = await lock_appointment(session, lawyer_id=lawyer_id, appointment_id=appointment_id)
    check_version(locked.appointment, version)
    check_is_pending(locked.appointment)
    check_has_started(locked.appointment, now)

    await mark_canceled(
        session, locked, actor=Actor.LAWYER, cancellation_type=CancellationType.NO_SHOW, now=now
    )
    return await publish_change(session, locked.appointment, now=now)


async def mark_canceled(
    session: AsyncSession,
    locked: LockedAppointment,
    *,
    actor: Actor,
    now: datetime,
    reason: str | None = None,
    cancellation_type: CancellationType = CancellationType.ORDINARY,
) -> None:
    await discard_proposal(session, locked, now=now)
    appointment = locked.appointment
    appointment.status = AppointmentStatus.CANCELED
    appointment.canceled_by = actor
    appointment.cancellation_type = cancellation_type
    appointment.cancel_reason = reason
    event_type = EVENT_TYPE_BY_CANCELLATION_TYPE[cancellation_type]
    event = AppointmentEvent(type=event_type, actor=actor, note=reason, created_at=now)
    record_event(session, appointment, event)
    if cancellation_type == CancellationType.ORDINARY:
        mail_client(session, locked, AppointmentMailKind.CANCELED, now=now)
