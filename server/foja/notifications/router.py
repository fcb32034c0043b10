from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from foja.auth.dependencies import SIGNED_IN_ERRORS, SignedInLawyerDep
from foja.dependencies import NowDep, PageDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.notifications import inbox
from foja.notifications.schemas import NotificationItem, NotificationPage

router = APIRouter(
    prefix="/notifications", tags=["notifications"], responses=document_errors(*SIGNED_IN_ERRORS)
)

NOT_FOUND = document_errors(ErrorCode.NOT_FOUND)


@router.get("")
async def list_notifications(
    lawyer: SignedInLawyerDep,
    session: TransactionDep,
    page: PageDep,
    is_delivered: Annotated[bool | None, Query(alias="isDelivered")] = None,
) -> NotificationPage:
    """Newest first. A lawyer who is not approved sees only `approval_changed`."""
    return await inbox.list_notifications(
        session, lawyer=lawyer, is_delivered=is_delivered, page=page
    )


@router.post("/read-all", status_code=204)
async def mark_all_notifications_read(
    lawyer: SignedInLawyerDep, session: TransactionDep, now: NowDep
) -> None:
    await inbox.mark_all_notifications_read(session, lawyer=lawyer, now=now)


@router.get("/{notification_id}", responses=NOT_FOUND)
async def get_notification(
    notification_id: UUID, lawyer: SignedInLawyerDep, session: TransactionDep
) -> NotificationItem:
    return await inbox.get_notification(session, lawyer=lawyer, notification_id=notification_id)


@router.post("/{notification_id}/read", responses=NOT_FOUND)
async def mark_notification_read(
    notification_id: UUID, lawyer: SignedInLawyerDep, session: TransactionDep, now: NowDep
) -> NotificationItem:
    return await inbox.mark_notification_read(
        session, lawyer=lawyer, notification_id=notification_id, now=now
    )


@router.post("/{notification_id}/acknowledge", responses=NOT_FOUND)
async def acknowledge_notification(
    notification_id: UUID, lawyer: SignedInLawyerDep, session: TransactionDep, now: NowDep
) -> NotificationItem:
    """Records that a device displayed the notification, so that it is not mailed."""
    return await inbox.acknowledge_notification(
        session, lawyer=lawyer, notification_id=notification_id, now=now
    )


@router.delete("/{notification_id}", status_code=204, responses=NOT_FOUND)
async def delete_notification(
    notification_id: UUID, lawyer: SignedInLawyerDep, session: TransactionDep
) -> None:
    await inbox.delete_notification(session, lawyer=lawyer, notification_id=notification_id)
