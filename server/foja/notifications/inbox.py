"""A lawyer's view of their notifications."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Boolean, and_, bindparam, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql import Executable

from foja.auth.identity import AuthenticatedLawyer
from foja.errors import NotFoundError
from foja.events.publisher import publish_resync
from foja.models import Notification, NotificationType
from foja.notifications.schemas import NotificationItem, NotificationPage
from foja.pagination import KeysetQuery, PageRequest

ITEM_COLUMNS = [getattr(Notification, name) for name in NotificationItem.model_fields]

# The other types name clients, whom a lawyer without approval must not see.
IS_VISIBLE = and_(
    Notification.lawyer_id == bindparam("owner_id"),
    or_(
        bindparam("is_approved", type_=Boolean),
        Notification.type == NotificationType.APPROVAL_CHANGED,
    ),
)
IS_REQUESTED = and_(IS_VISIBLE, Notification.id == bindparam("notification_id"))

LIST_BY_IS_DELIVERED = {
    is_delivered: KeysetQuery(
        select(*ITEM_COLUMNS).where(IS_VISIBLE, *conditions),
        sort_key=[Notification.created_at, Notification.id],
        is_descending=True,
    )
    for is_delivered, conditions in (
        (None, []),
        (True, [Notification.delivered_at.is_not(None)]),
        (False, [Notification.delivered_at.is_(None)]),
    )
}
COUNT_UNREAD = select(func.count()).where(IS_VISIBLE, Notification.read_at.is_(None))

SET_DELIVERED = (
    update(Notification)
    .values(delivered_at=func.coalesce(Notification.delivered_at, bindparam("now")))
    .execution_options(synchronize_session=False)
)
# A notification that the lawyer has read needs no further delivery.
SET_READ = SET_DELIVERED.values(read_at=func.coalesce(Notification.read_at, bindparam("now")))

SELECT_ONE = select(*ITEM_COLUMNS).where(IS_REQUESTED)
ACKNOWLEDGE_ONE = SET_DELIVERED.where(IS_REQUESTED).returning(*ITEM_COLUMNS)
READ_ONE = SET_READ.where(IS_REQUESTED).returning(*ITEM_COLUMNS)
READ_ALL = SET_READ.where(IS_VISIBLE, Notification.read_at.is_(None))
DELETE_ONE = delete(Notification).where(IS_REQUESTED).returning(*ITEM_COLUMNS)


async def list_notifications(
    session: AsyncSession,
    *,
    lawyer: AuthenticatedLawyer,
    is_delivered: bool | None,
    page: PageRequest,
) -> NotificationPage:
    parameters = build_visibility_parameters(lawyer)
    query = LIST_BY_IS_DELIVERED[is_delivered]
    rows, next_cursor = await query.fetch_page(session, page, **parameters)
    unread_count = (await session.execute(COUNT_UNREAD, parameters)).scalar_one()
    return NotificationPage(items=rows, next_cursor=next_cursor, unread_count=unread_count)


async def get_notification(
    session: AsyncSession, *, lawyer: AuthenticatedLawyer, notification_id: UUID
) -> NotificationItem:
    return await execute_for_notification(session, SELECT_ONE, lawyer, notification_id)


async def acknowledge_notification(
    session: AsyncSession, *, lawyer: AuthenticatedLawyer, notification_id: UUID, now: datetime
) -> NotificationItem:
    return await execute_for_notification(
        session, ACKNOWLEDGE_ONE, lawyer, notification_id, now=now
    )


async def mark_notification_read(
    session: AsyncSession, *, lawyer: AuthenticatedLawyer, notification_id: UUID, now: datetime
) -> NotificationItem:
    item = await execute_for_notification(session, READ_ONE, lawyer, notification_id, now=now)
    await publish_resync(session, lawyer_id=lawyer.id)
    return item


async def mark_all_notifications_read(
    session: AsyncSession, *, lawyer: AuthenticatedLawyer, now: datetime
) -> None:
    await session.execute(READ_ALL, build_visibility_parameters(lawyer) | {"now": now})
    await publish_resync(session, lawyer_id=lawyer.id)


async def delete_notification(
    session: AsyncSession, *, lawyer: AuthenticatedLawyer, notification_id: UUID
) -> None:
    await execute_for_notification(session, DELETE_ONE, lawyer, notification_id)
    await publish_resync(session, lawyer_id=lawyer.id)


async def execute_for_notification(
    session: AsyncSession,
    statement: Executable,
    lawyer: AuthenticatedLawyer,
    notification_id: UUID,
    **parameters: object,
) -> NotificationItem:
    """Execute a `statement` that filters on IS_REQUESTED and returns ITEM_COLUMNS."""
    parameters |= build_visibility_parameters(lawyer) | {"notification_id": notification_id}
    row = (await session.execute(statement, parameters)).first()
    if row is None:
        raise NotFoundError("notification", notification_id)
    return NotificationItem.model_validate(row)


def build_visibility_parameters(lawyer: AuthenticatedLawyer) -> dict[str, object]:
    return {"owner_id": lawyer.id, "is_approved": lawyer.is_approved}
