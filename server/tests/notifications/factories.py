from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import Lawyer, Notification, NotificationTargetType, NotificationType
from tests.clock import NOW
from tests.factories import insert_record


async def insert_notification(
    session: AsyncSession, lawyer: Lawyer, **overrides: object
) -> Notification:
    values = {
        "lawyer_id": lawyer.id,
        "type": NotificationType.NEW_APPOINTMENT,
        "target_type": NotificationTargetType.APPOINTMENT,
        "target_id": uuid4(),
        "title": "Nueva cita",
        "body": "José Ángel Muñoz reservó el lunes 8 de febrero a las 10:00.",
        "created_at": NOW,
    }
    return await insert_record(session, Notification(**values | overrides))
