"""An account's deletion request, which `foja.deletion.tasks` carries out after a grace period."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.cancellation import cancel_future_appointments
from foja.appointments.queries import list_future_appointments
from foja.auth.credentials import revoke_access
from foja.errors import ApiError, ErrorCode
from foja.formatting import format_day
from foja.local_time import get_local_date
from foja.locking import lock_lawyer
from foja.mail.account import AccountMailKind, queue_account_mail
from foja.models import Actor
from foja.translations import translate

GRACE_PERIOD = timedelta(days=15)


async def request_deletion(
    session: AsyncSession, *, lawyer_id: UUID, cancels_future_appointments: bool, now: datetime
) -> None:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    if lawyer.deletion_requested_at is not None:
        return

    if cancels_future_appointments and not lawyer.is_listed:
        reason = translate(lawyer.locale, "client_mail.common.account_deletion_reason")
        await cancel_future_appointments(
            session, lawyer=lawyer, actor=Actor.LAWYER, reason=reason, now=now
        )

    appointments = await list_future_appointments(session, lawyer_id=lawyer_id, now=now)
    if appointments:
        raise ApiError(
            ErrorCode.FUTURE_APPOINTMENTS_EXIST,
            "pending future appointments must be canceled first",
            # A lawyer without approval has no access to their clients' data.
            conflicts=appointments if lawyer.is_listed else (),
        )

    lawyer.deletion_requested_at = now
    await revoke_access(session, lawyer_id=lawyer_id)
    erasure_date = get_local_date(now + GRACE_PERIOD, lawyer.timezone)
    queue_account_mail(
        session,
        kind=AccountMailKind.DELETION_RECEIPT,
        lawyer=lawyer,
        now=now,
        erasure_day=format_day(erasure_date, lawyer.locale),
    )


async def cancel_deletion_request(session: AsyncSession, *, lawyer_id: UUID) -> None:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    lawyer.deletion_requested_at = None
