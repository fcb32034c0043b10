"""The lawyer's changes to an appointment, other than cancellations and proposals."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.changes import (
    change_start,
    check_has_started,
    check_is_pending,
    lock_appointment,
    publish_change,
    record_event,
)
from foja.appointments.location import resolve_location
from foja.appointments.messages import mail_client
from foja.appointments.schemas import (
    AppointmentCompletion,
    AppointmentDetail,
    AppointmentMove,
    AppointmentUpdate,
)
from foja.appointments.start_time import check_new_start
from foja.errors import FieldErrorCode, FieldValidationError
from foja.locking import check_version
from foja.mail.appointments import AppointmentMailKind
from foja.models import Actor, AppointmentEvent, AppointmentEventType, AppointmentStatus, CaseFile
from foja.payments.service import settle_appointment
from foja.payments.totals import update_case_total
from foja.proposals.outcomes import discard_proposal
from foja.records import apply_changes, load_record


async def update_appointment(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    appointment_id: UUID,
    update: AppointmentUpdate,
    now: datetime,
) -> AppointmentDetail:
    locked = await lock_appointment(session, lawyer_id=lawyer_id, appointment_id=appointment_id)
    appointment = locked.appointment
    check_version(appointment, update.version)
    if update.case_id:
        await check_case_belongs_to_client(
            session, lawyer_id=lawyer_id, case_id=update.case_id, client_id=appointment.client_id
        )

    previous_case_id = appointment.case_id
    previous_location = resolve_location(appointment, locked.lawyer)
    changes = update.model_dump(exclude={"version"}, exclude_unset=True)
    apply_changes(appointment, changes | {"updated_at": now})

    if appointment.paid_centavos:
        await update_case_total(session, case_id=previous_case_id)
        await update_case_total(session, case_id=appointment.case_id)
    is_still_due = appointment.status == AppointmentStatus.PENDING and appointment.ends_at > now
    if is_still_due and resolve_location(appointment, locked.lawyer) != previous_location:
        mail_client(session, locked, AppointmentMailKind.LOCATION_CHANGED, now=now)
    return await publish_change(session, appointment, now=now)


async def check_case_belongs_to_client(
    session: AsyncSession, *, lawyer_id: UUID, case_id: UUID, client_id: UUID
) -> None:
    case_file = await load_record(session, CaseFile, lawyer_id=lawyer_id, record_id=case_id)
    if case_file.client_id != client_id:
        message = f"case {case_id} does not belong to client {client_id}"
        raise FieldValidationError("caseId", FieldErrorCode.INVALID, message)


async def complete_appointment(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    appointment_id: UUID,
    completion: AppointmentCompletion,
    now: datetime,
) -> AppointmentDetail:
    locked = await lock_appointment(session, lawyer_id=lawyer_id, appointment_id=appointment_id)
    appointment = locked.appointment
    check_version(appointment, completion.version)
    check_is_pending(appointment)
    check_has_started(appointment, now)

    await discard_proposal(session, locked, now=now)
    appointment.status = AppointmentStatus.COMPLETED
    appointment.completed_at = now
    if completion.payment:
        await settle_appointment(
            session, appointment, settlement=completion.payment, lawyer=locked.lawyer, now=now
        )
    event = AppointmentEvent(
        type=AppointmentEventType.COMPLETED, actor=Actor.LAWYER, created_at=now
    )
    record_event(session, appointment, event)
    return await publish_change(session, appointment, now=now)


async def move_appointment(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    appointment_id: UUID,
    move: AppointmentMove,
    now: datetime,
) -> AppointmentDetail:
    """Move the appointment to a time that the client has already agreed to."""
    locked = await lock_appointment(session, lawyer_id=lawyer_id, appointment_id=appointment_id)
    appointment = locked.appointment
    previous_starts_at = appointment.starts_at
    check_version(appointment, move.version)
    check_is_pending(appointment)
    check_new_start(move.starts_at, current_starts_at=previous_starts_at, now=now)

    await discard_proposal(session, locked, now=now)
    await change_start(session, appointment, starts_at=move.starts_at, now=now)
    event = AppointmentEvent(
        type=AppointmentEventType.MOVED,
        actor=Actor.LAWYER,
        starts_at=move.starts_at,
        previous_starts_at=previous_starts_at,
        created_at=now,
    )
    record_event(session, appointment, event)
    mail_client(session, locked, AppointmentMailKind.MOVED, now=now)
    return await publish_change(session, appointment, now=now)
