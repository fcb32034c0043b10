"""The notifications that tell a lawyer what happened to an appointment."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from foja.formatting import format_day_and_time
from foja.models import Lawyer, NotificationTargetType, NotificationType
from foja.notifications.service import create_notification
from foja.translations import translate


class AppointmentChange(StrEnum):
    BOOKED = auto()
    CANCELED = auto()
    PROPOSAL_ACCEPTED = auto()
    PROPOSAL_DECLINED = auto()
    PROPOSAL_EXPIRED = auto()


NOTIFICATION_TYPE_BY_CHANGE = {
    AppointmentChange.BOOKED: NotificationType.NEW_APPOINTMENT,
    AppointmentChange.CANCELED: NotificationType.APPOINTMENT_CANCELED,
    AppointmentChange.PROPOSAL_ACCEPTED: NotificationType.RESCHEDULE_ANSWERED,
    AppointmentChange.PROPOSAL_DECLINED: NotificationType.RESCHEDULE_ANSWERED,
    AppointmentChange.PROPOSAL_EXPIRED: NotificationType.RESCHEDULE_EXPIRED,
}


async def notify_appointment_change(
    session: AsyncSession,
    *,
    lawyer: Lawyer,
    change: AppointmentChange,
    appointment_id: UUID,
    client_name: str,
    starts_at: datetime,
    now: datetime,
) -> None:
    """`starts_at` is the appointment's start after `change`."""
    when = format_day_and_time(starts_at, lawyer.timezone, lawyer.locale)
    key = f"notifications.{change}"
    await create_notification(
        session,
        lawyer_id=lawyer.id,
        notification_type=NOTIFICATION_TYPE_BY_CHANGE[change],
        target_type=NotificationTargetType.APPOINTMENT,
        target_id=appointment_id,
        title=translate(lawyer.locale, f"{key}.title"),
        body=translate(lawyer.locale, f"{key}.body", client_name=client_name, when=when),
        now=now,
    )
