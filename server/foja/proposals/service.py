"""The lawyer's side of a reschedule proposal."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.changes import (
    LockedAppointment,
    check_is_pending,
    lock_appointment,
    publish_change,
    record_event,
)
from foja.appointments.messages import mail_client
from foja.appointments.schemas import AppointmentDetail
from foja.availability.service import check_slot_is_bookable
from foja.errors import ApiError, ErrorCode
from foja.locking import check_version
from foja.mail.appointments import AppointmentMailKind, queue_proposal_mail
from foja.models import (
    Actor,
    AppointmentEvent,
    AppointmentEventType,
    ProposalStatus,
    RescheduleProposal,
)
from foja.proposals.outcomes import expire_lapsed_proposal, record_outcome
from foja.proposals.schemas import ProposalCreate
from foja.schedule.service import load_schedule

PROPOSAL_LIFETIME = timedelta(hours=48)


async def propose_reschedule(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    appointment_id: UUID,
    payload: ProposalCreate,
    now: datetime,
) -> AppointmentDetail:
    locked = await lock_appointment(session, lawyer_id=lawyer_id, appointment_id=appointment_id)
    appointment = locked.appointment
    starts_at = payload.proposed_starts_at
    check_version(appointment, payload.version)
    await expire_lapsed_proposal(session, locked, now=now)
    check_can_propose(locked, now)
    await check_slot_is_bookable(
        session,
        schedule=await load_schedule(session, lawyer_id=lawyer_id),
        timezone=locked.lawyer.timezone,
        starts_at=starts_at,
        now=now,
        appointment=appointment,
    )

    proposal = RescheduleProposal(
        lawyer_id=lawyer_id,
        appointment_id=appointment_id,
        proposed_starts_at=starts_at,
        proposed_ends_at=starts_at + timedelta(minutes=appointment.duration_minutes),
        message=payload.message,
        expires_at=min(now + PROPOSAL_LIFETIME, appointment.starts_at, starts_at),
        created_at=now,
    )
    session.add(proposal)
    event = AppointmentEvent(
        type=AppointmentEventType.PROPOSAL_SENT,
        actor=Actor.LAWYER,
        starts_at=starts_at,
        previous_starts_at=appointment.starts_at,
        note=payload.message,
        created_at=now,
    )
    record_event(session, appointment, event)
    queue_proposal_mail(
        session,
        lawyer=locked.lawyer,
        client=locked.client,
        appointment=appointment,
        proposal=proposal,
        now=now,
    )
    return await publish_change(session, appointment, now=now)


def check_can_propose(locked: LockedAppointment, now: datetime) -> None:
    check_is_pending(locked.appointment)
    if locked.appointment.starts_at <= now:
        raise ApiError(ErrorCode.INVALID_STATE, "the appointment has already started")
    if locked.client.directory_client_id is None:
        raise ApiError(ErrorCode.INVALID_STATE, "only a directory client can answer a proposal")
    if locked.proposal:
        message = f"proposal {locked.proposal.id} is awaiting an answer"
        raise ApiError(ErrorCode.PROPOSAL_ALREADY_AWAITING, message)


async def withdraw_proposal(
    session: AsyncSession, *, lawyer_id: UUID, appointment_id: UUID, now: datetime
) -> AppointmentDetail:
    locked = await lock_appointment(session, lawyer_id=lawyer_id, appointment_id=appointment_id)
    if locked.proposal is None or locked.proposal.expires_at <= now:
        raise ApiError(ErrorCode.INVALID_STATE, "the appointment has no awaiting proposal")

    record_outcome(session, locked, locked.proposal, outcome=ProposalStatus.WITHDRAWN, now=now)
    mail_client(session, locked, AppointmentMailKind.PROPOSAL_WITHDRAWN, now=now)
    return await publish_change(session, locked.appointment, now=now)
