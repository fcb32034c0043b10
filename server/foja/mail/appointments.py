"""Mail to a client about their appointment, in the lawyer's locale and time zone.

Families share mailboxes, so it names neither the case nor the client's note.
"""

from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.ext.asyncio import AsyncSession

from foja.mail.appointment_parts import (
    build_appointment_links,
    build_calendar_event,
    build_content,
    build_details,
    build_link,
    describe_appointment,
    format_start,
)
from foja.mail.content import MailContent
from foja.mail.outbox import queue_mail
from foja.models import Appointment, Client, Lawyer, RescheduleProposal


class AppointmentMailKind(StrEnum):
    BOOKED = auto()
    CANCELED = auto()
    MOVED = auto()
    LOCATION_CHANGED = auto()
    PROPOSAL_WITHDRAWN = auto()
    REMINDER = auto()


def queue_appointment_mail(
    session: AsyncSession,
    *,
    kind: AppointmentMailKind,
    lawyer: Lawyer,
    client: Client,
    appointment: Appointment,
    now: datetime,
) -> None:
    """Mail the appointment as it now stands. Call it after incrementing `appointment.version`."""
    if client.email is None:
        return

    if kind == AppointmentMailKind.CANCELED:
        content = build_content(f"canceled_by_{appointment.canceled_by}", lawyer, client)
        content.details = build_details(
            lawyer,
            when=format_start(appointment.starts_at, lawyer),
            reason=appointment.cancel_reason,
        )
        if client.is_from_directory:
            path = f"/lawyers/{lawyer.id}" if lawyer.is_listed else "/"
            content.links = [build_link(lawyer, "book_again", path)]
    else:
        content = build_content(kind, lawyer, client)
        content.details = describe_appointment(lawyer, appointment)
        content.links = build_appointment_links(lawyer, client, appointment)

    content.event = build_calendar_event(lawyer, appointment)
    queue_client_mail(session, client.email, content, appointment, now)


def queue_proposal_mail(
    session: AsyncSession,
    *,
    lawyer: Lawyer,
    client: Client,
    appointment: Appointment,
    proposal: RescheduleProposal,
    now: datetime,
) -> None:
    """Ask the client to answer `proposal`. No time is confirmed yet, so there is no event."""
    if client.email is None:
        return

    content = build_content("proposed", lawyer, client)
    content.details = build_details(
        lawyer,
        proposed_time=format_start(proposal.proposed_starts_at, lawyer),
        current_time=format_start(appointment.starts_at, lawyer),
        message=proposal.message,
        answer_by=format_start(proposal.expires_at, lawyer),
    )
    content.links = [build_link(lawyer, "answer", f"/appointments/{appointment.id}")]
    queue_client_mail(session, client.email, content, appointment, now)


def queue_client_mail(
    session: AsyncSession, email: str, content: MailContent, appointment: Appointment, now: datetime
) -> None:
    queue_mail(
        session,
        lawyer_id=appointment.lawyer_id,
        recipient=email,
        content=content,
        now=now,
        # A retried confirmation must not arrive after the cancellation.
        ordering_key=appointment.id,
    )
