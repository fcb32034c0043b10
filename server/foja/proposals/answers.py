"""The client's answer to a proposal. Repeating the same answer changes nothing."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.changes import LockedAppointment, change_start, lock_appointment
from foja.appointments.messages import mail_client, notify_lawyer
from foja.errors import ApiError, ErrorCode, NotFoundError
from foja.mail.appointments import AppointmentMailKind
from foja.models import ProposalStatus, RescheduleProposal
from foja.notifications.appointments import AppointmentChange
from foja.proposals.outcomes import record_outcome

SELECT_PROPOSAL_OWNER = select(
    RescheduleProposal.lawyer_id, RescheduleProposal.appointment_id
).where(RescheduleProposal.id == bindparam("proposal_id"))


async def accept_proposal(session: AsyncSession, *, proposal_id: UUID, now: datetime) -> UUID:
    """Move the appointment to the proposed time, and return its id."""
    locked, proposal = await lock_proposal(session, proposal_id=proposal_id)
    if proposal.status != ProposalStatus.ACCEPTED:
        check_is_answerable(proposal, now)
        record_outcome(session, locked, proposal, outcome=ProposalStatus.ACCEPTED, now=now)
        await change_start(
            session, locked.appointment, starts_at=proposal.proposed_starts_at, now=now
        )
        mail_client(session, locked, AppointmentMailKind.MOVED, now=now)
        await notify_lawyer(session, locked, AppointmentChange.PROPOSAL_ACCEPTED, now=now)
    return proposal.appointment_id


async def decline_proposal(session: AsyncSession, *, proposal_id: UUID, now: datetime) -> UUID:
    """Keep the appointment's time, and return its id."""
    locked, proposal = await lock_proposal(session, proposal_id=proposal_id)
    if proposal.status != ProposalStatus.DECLINED:
        check_is_answerable(proposal, now)
        record_outcome(session, locked, proposal, outcome=ProposalStatus.DECLINED, now=now)
        await notify_lawyer(session, locked, AppointmentChange.PROPOSAL_DECLINED, now=now)
    return proposal.appointment_id


async def lock_proposal(
    session: AsyncSession, *, proposal_id: UUID
) -> tuple[LockedAppointment, RescheduleProposal]:
    result = await session.execute(SELECT_PROPOSAL_OWNER, {"proposal_id": proposal_id})
    owner = result.one_or_none()
    if owner is None:
        raise NotFoundError("proposal", proposal_id)
    locked = await lock_appointment(
        session, lawyer_id=owner.lawyer_id, appointment_id=owner.appointment_id
    )
    return locked, await session.get_one(RescheduleProposal, proposal_id)


def check_is_answerable(proposal: RescheduleProposal, now: datetime) -> None:
    if proposal.status != ProposalStatus.AWAITING:
        message = f"proposal status must be awaiting, got {proposal.status}"
        raise ApiError(ErrorCode.INVALID_STATE, message)
    if proposal.expires_at <= now:
        message = f"the proposal expired at {proposal.expires_at.isoformat()}"
        raise ApiError(ErrorCode.INVALID_STATE, message)
