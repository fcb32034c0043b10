from datetime import datetime

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.deletion.service import GRACE_PERIOD
from foja.models import Lawyer

ERASURE_BATCH_SIZE = 10

logger = structlog.get_logger()


async def erase_deleted_accounts(session: AsyncSession, *, now: datetime) -> None:
    """Delete the lawyers whose grace period has ended. Foreign keys cascade to every table."""
    lawyer_ids = await session.scalars(
        select(Lawyer.id)
        .where(Lawyer.deletion_requested_at <= now - GRACE_PERIOD)
        .limit(ERASURE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    # One statement for each lawyer, so that each gets the whole statement timeout.
    for lawyer_id in lawyer_ids:
        await session.execute(delete(Lawyer).where(Lawyer.id == lawyer_id))
        logger.info("account_erased", lawyer_id=str(lawyer_id))
