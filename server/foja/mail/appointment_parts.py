"""The texts, details, links and calendar event that make up a mail to a client."""

from datetime import datetime
from functools import partial

from foja.appointments.location import resolve_location
from foja.formatting import format_centavos, format_day_and_time, format_timezone
from foja.mail.content import CalendarEvent, MailContent, MailDetail, MailLink
from foja.models import (
    Appointment,
    AppointmentMode,
    AppointmentStatus,
    Client,
    Lawyer,
)
from foja.translations import translate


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
    """Label each non-empty value with the text that has its name. The first value is a time."""
    details = [
        MailDetail(label=translate(lawyer.locale, f"client_mail.labels.{name}"), value=value)
        for name, value in values.items()
        if value
    ]
    city = format_timezone(lawyer.timezone, lawyer.locale)
    details[0].caption = translate(lawyer.locale, "client_mail.common.timezone", city=city)
    return details


def format_start(instant: datetime, lawyer: Lawyer) -> str:
    when = format_day_and_time(instant, lawyer.timezone, lawyer.locale)
    return when[0].upper() + when[1:]


def build_appointment_links(
    lawyer: Lawyer, client: Client, appointment: Appointment
) -> list[MailLink]:
    links = []
    location = resolve_location(appointment, lawyer)
    if appointment.mode == AppointmentMode.VIDEO and location:
        links.append(
            MailLink(label=translate(lawyer.locale, "client_mail.links.join"), url=location)
        )
    if client.is_from_directory:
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
