import structlog
from sqlalchemy import delete, select

from foja.adapters.clock import Clock
from foja.database import SessionFactory
from foja.deletion.service import GRACE_PERIOD
from foja.models import Lawyer

logger = structlog.get_logger()


async def erase_deleted_accounts(session_factory: SessionFactory, *, clock: Clock) -> None:
    """Delete the lawyers whose grace period has ended. Foreign keys cascade to every table."""
    is_due = Lawyer.deletion_requested_at <= clock.now() - GRACE_PERIOD
    async with session_factory() as session:
        lawyer_ids = (await session.scalars(select(Lawyer.id).where(is_due))).all()

    # One transaction for each lawyer, so that a failure delays no other erasure.
    for lawyer_id in lawyer_ids:
        log = logger.bind(lawyer_id=str(lawyer_id))
        try:
            async with session_factory.begin() as session:
                # `is_due` is false if a moderator has restored the account since the SELECT.
                erased_id = await session.scalar(
                    delete(Lawyer).where(Lawyer.id == lawyer_id, is_due).returning(Lawyer.id)
                )
        except Exception:
            log.exception("account_erasure_failed")
        else:
            if erased_id:
                log.info("account_erased")
