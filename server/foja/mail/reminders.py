"""The client's reminder mail, the day before an appointment."""

from datetime import datetime, timedelta

from sqlalchemy import exists, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.mail.appointments import AppointmentMailKind, queue_appointment_mail
from foja.models import Appointment, AppointmentEvent, AppointmentEventType, Client, Lawyer

REMINDER_LEAD_TIME = timedelta(hours=24)
REMINDER_BATCH_SIZE = 1000

# The client got a mail for each of these events, which makes a reminder right after it redundant.
WAS_SCHEDULED_WITHIN_LEAD_TIME = exists().where(
    AppointmentEvent.appointment_id == Appointment.id,
    AppointmentEvent.type.in_(
        [
            AppointmentEventType.BOOKED,
            AppointmentEventType.MOVED,
            AppointmentEventType.PROPOSAL_ACCEPTED,
        ]
    ),
    AppointmentEvent.created_at > Appointment.starts_at - REMINDER_LEAD_TIME,
)


async def queue_client_reminders(session: AsyncSession, *, now: datetime) -> None:
    """Queue one reminder for each start time, so that a moved appointment gets another."""
    due_rows = await session.execute(
        select(Appointment, Client, Lawyer)
        .join(Client, Client.id == Appointment.client_id)
        .join(Lawyer, Lawyer.id == Appointment.lawyer_id)
        .where(
            # A literal, which the planner can match to the partial index.
            Appointment.status == literal_column("'pending'"),
            Appointment.starts_at > now,
            Appointment.starts_at <= now + REMINDER_LEAD_TIME,
            Appointment.reminded_starts_at.is_distinct_from(Appointment.starts_at),
            ~WAS_SCHEDULED_WITHIN_LEAD_TIME,
            Client.email.is_not(None),
        )
        .limit(REMINDER_BATCH_SIZE)
        .with_for_update(of=Appointment, key_share=True, skip_locked=True)
    )
    for appointment, client, lawyer in due_rows:
        appointment.reminded_starts_at = appointment.starts_at
        queue_appointment_mail(
            session,
            kind=AppointmentMailKind.REMINDER,
            lawyer=lawyer,
            client=client,
            appointment=appointment,
            now=now,
        )
