"""Tells the lawyer or the client about a change to their appointment."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.changes import LockedAppointment
from foja.mail.appointments import AppointmentMailKind, queue_appointment_mail
from foja.notifications.appointments import AppointmentChange, notify_appointment_change


async def notify_lawyer(
    session: AsyncSession, locked: LockedAppointment, change: AppointmentChange, *, now: datetime
) -> None:
    await notify_appointment_change(
        session,
        lawyer=locked.lawyer,
        change=change,
        appointment_id=locked.appointment.id,
        client_name=locked.client.full_name,
        starts_at=locked.appointment.starts_at,
        now=now,
    )


def mail_client(
    session: AsyncSession, locked: LockedAppointment, kind: AppointmentMailKind, *, now: datetime
) -> None:
    queue_appointment_mail(
        session,
        kind=kind,
        lawyer=locked.lawyer,
        client=locked.client,
        appointment=locked.appointment,
        now=now,
    )
