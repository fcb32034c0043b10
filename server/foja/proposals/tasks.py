from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.changes import lock_appointment
from foja.models import RescheduleProposal
from foja.models.proposal import IS_AWAITING
from foja.proposals.outcomes import expire_lapsed_proposal

# Bounds how long one run holds lawyer locks. The next run takes the rest.
EXPIRY_BATCH_SIZE = 100


async def expire_proposals(session: AsyncSession, *, now: datetime) -> None:
    """Mark lapsed proposals as expired and notify their lawyers."""
    lapsed_proposals = await session.execute(
        select(RescheduleProposal.lawyer_id, RescheduleProposal.appointment_id)
        .where(IS_AWAITING, RescheduleProposal.expires_at <= now)
        .order_by(RescheduleProposal.expires_at)
        .limit(EXPIRY_BATCH_SIZE)
    )
    # A fixed lock order keeps concurrent runs from deadlocking.
    for lawyer_id, appointment_id in sorted(lapsed_proposals):
        locked = await lock_appointment(session, lawyer_id=lawyer_id, appointment_id=appointment_id)
        await expire_lapsed_proposal(session, locked, now=now)
