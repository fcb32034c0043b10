"""Ends an awaiting proposal and records the outcome in the appointment's history."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.changes import LockedAppointment, record_event
from foja.appointments.messages import notify_lawyer
from foja.models import (
    Actor,
    AppointmentEvent,
    AppointmentEventType,
    ProposalStatus,
    RescheduleProposal,
)
from foja.notifications.appointments import AppointmentChange

EVENT_BY_OUTCOME = {
    ProposalStatus.ACCEPTED: (AppointmentEventType.PROPOSAL_ACCEPTED, Actor.CLIENT),
    ProposalStatus.DECLINED: (AppointmentEventType.PROPOSAL_DECLINED, Actor.CLIENT),
    ProposalStatus.EXPIRED: (AppointmentEventType.PROPOSAL_EXPIRED, None),
    ProposalStatus.WITHDRAWN: (AppointmentEventType.PROPOSAL_WITHDRAWN, Actor.LAWYER),
}


def record_outcome(
    session: AsyncSession,
    locked: LockedAppointment,
    proposal: RescheduleProposal,
    *,
    outcome: ProposalStatus,
    now: datetime,
) -> None:
    event_type, actor = EVENT_BY_OUTCOME[outcome]
    proposal.status = outcome
    locked.proposal = None
    event = AppointmentEvent(
        type=event_type,
        actor=actor,
        starts_at=proposal.proposed_starts_at,
        previous_starts_at=locked.appointment.starts_at,
        created_at=now,
    )
    record_event(session, locked.appointment, event)


async def expire_lapsed_proposal(
    session: AsyncSession, locked: LockedAppointment, *, now: datetime
) -> None:
    if locked.proposal and locked.proposal.expires_at <= now:
        record_outcome(session, locked, locked.proposal, outcome=ProposalStatus.EXPIRED, now=now)
        await notify_lawyer(session, locked, AppointmentChange.PROPOSAL_EXPIRED, now=now)


async def discard_proposal(
    session: AsyncSession, locked: LockedAppointment, *, now: datetime
) -> None:
    """Withdraw the proposal of an appointment that is being completed, canceled or moved.

    That change has its own history entry, so the withdrawal adds none.
    """
    await expire_lapsed_proposal(session, locked, now=now)
    if locked.proposal:
        locked.proposal.status = ProposalStatus.WITHDRAWN
        locked.proposal = None
