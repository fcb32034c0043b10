from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.cancellation import cancel_future_appointments
from foja.locking import lock_lawyer
from foja.models import Actor, ApprovalStatus, Lawyer, NotificationTargetType, NotificationType
from foja.moderation.schemas import ApprovalDecision, ModeratedLawyerPage
from foja.notifications.service import create_notification
from foja.pagination import KeysetQuery, PageRequest
from foja.translations import translate

LIST_LAWYERS = KeysetQuery(
    select(Lawyer).where(Lawyer.approval_status.in_(bindparam("approval_statuses"))),
    sort_key=[Lawyer.created_at, Lawyer.id],
    is_descending=True,
)


async def list_lawyer_accounts(
    session: AsyncSession, *, approval_status: ApprovalStatus | None, page: PageRequest
) -> ModeratedLawyerPage:
    statuses = [approval_status] if approval_status else list(ApprovalStatus)
    rows, next_cursor = await LIST_LAWYERS.fetch_rows(session, page, approval_statuses=statuses)
    return ModeratedLawyerPage(items=[row.Lawyer for row in rows], next_cursor=next_cursor)


async def set_lawyer_approval(
    session: AsyncSession, *, lawyer_id: UUID, decision: ApprovalDecision, now: datetime
) -> Lawyer:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    is_rejected = decision.approval_status == ApprovalStatus.REJECTED
    reason = decision.rejection_reason if is_rejected else None
    if (lawyer.approval_status, lawyer.rejection_reason) == (decision.approval_status, reason):
        return lawyer

    lawyer.approval_status = decision.approval_status
    lawyer.rejection_reason = reason
    lawyer.version += 1
    if is_rejected:
        await cancel_future_appointments(session, lawyer=lawyer, actor=Actor.MODERATOR, now=now)
    await notify_approval_change(session, lawyer, now)
    return lawyer


async def notify_approval_change(session: AsyncSession, lawyer: Lawyer, now: datetime) -> None:
    key = f"notifications.account_{lawyer.approval_status}"
    await create_notification(
        session,
        lawyer_id=lawyer.id,
        notification_type=NotificationType.APPROVAL_CHANGED,
        target_type=NotificationTargetType.PROFILE,
        target_id=None,
        title=translate(lawyer.locale, f"{key}.title"),
        body=lawyer.rejection_reason or translate(lawyer.locale, f"{key}.body"),
        now=now,
    )
