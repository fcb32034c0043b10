"""Mail to a client about their appointment, in the lawyer's locale and time zone.

Families share mailboxes, so it names neither the case nor the client's note.
"""

from datetime import datetime
from enum import StrEnum, auto
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.location import resolve_location
from foja.formatting import format_centavos, format_day_and_time, format_timezone
from foja.mail.content import CalendarEvent, MailContent, MailDetail, MailLink
from foja.mail.outbox import queue_mail
from foja.models import (
    Actor,
    Appointment,
    AppointmentMode,
    AppointmentStatus,
    Client,
    Lawyer,
    RescheduleProposal,
)
from foja.translations import translate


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
        if client.directory_client_id:
            is_bookable = appointment.canceled_by != Actor.MODERATOR
            path = f"/lawyers/{lawyer.id}" if is_bookable else "/"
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


def build_content(section: str, lawyer: Lawyer, client: Client) -> MailContent:
    get_text = partial(
        translate, lawyer.locale, lawyer_name=lawyer.full_name, client_name=client.full_name
    )
    return MailContent(
        locale=lawyer.locale,
        subject=get_text(f"client_mail.{section}.subject"),
        heading=get_text(f"client_mail.{section}.heading"),
        paragraphs=[
            get_text("client_mail.common.greeting"),
            get_text(f"client_mail.{section}.body"),
        ],
        footer=get_text("client_mail.common.footer"),
    )


def describe_appointment(lawyer: Lawyer, appointment: Appointment) -> list[MailDetail]:
    location_name = "video_url" if appointment.mode == AppointmentMode.VIDEO else "address"
    return build_details(
        lawyer,
        when=format_start(appointment.starts_at, lawyer),
        mode=translate(
            lawyer.locale,
            f"client_mail.modes.{appointment.mode}",
            minutes=appointment.duration_minutes,
        ),
        **{location_name: resolve_location(appointment, lawyer)},
        fee=format_centavos(appointment.fee_centavos) if appointment.fee_centavos else None,
    )


def build_details(lawyer: Lawyer, /, **values: str | None) -> list[MailDetail]:
    """Label each value with the text that has its name, and omit the empty ones."""
    return [
        MailDetail(label=translate(lawyer.locale, f"client_mail.labels.{name}"), value=value)
        for name, value in values.items()
        if value
    ]


def format_start(instant: datetime, lawyer: Lawyer) -> str:
    when = format_day_and_time(instant, lawyer.timezone, lawyer.locale)
    return translate(
        lawyer.locale,
        "client_mail.common.zoned_time",
        when=when[0].upper() + when[1:],
        city=format_timezone(lawyer.timezone, lawyer.locale),
    )


def build_appointment_links(
    lawyer: Lawyer, client: Client, appointment: Appointment
) -> list[MailLink]:
    links = []
    location = resolve_location(appointment, lawyer)
    if appointment.mode == AppointmentMode.VIDEO and location:
        links.append(
            MailLink(label=translate(lawyer.locale, "client_mail.links.join"), url=location)
        )
    if client.directory_client_id:
        links.append(build_link(lawyer, "manage", f"/appointments/{appointment.id}"))
    return links


def build_link(lawyer: Lawyer, name: str, directory_path: str) -> MailLink:
    label = translate(lawyer.locale, f"client_mail.links.{name}")
    return MailLink(label=label, url=directory_path, site="directory")


def build_calendar_event(lawyer: Lawyer, appointment: Appointment) -> CalendarEvent:
    return CalendarEvent(
        uid=appointment.id,
        sequence=appointment.version,
        summary=translate(
            lawyer.locale, "client_mail.common.event_summary", lawyer_name=lawyer.full_name
        ),
        description=appointment.cancel_reason,
        location=resolve_location(appointment, lawyer),
        starts_at=appointment.starts_at,
        ends_at=appointment.ends_at,
        organizer_name=lawyer.full_name,
        is_canceled=appointment.status == AppointmentStatus.CANCELED,
        updated_at=appointment.updated_at,
    )
