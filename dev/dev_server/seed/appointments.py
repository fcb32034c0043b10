"""Builds pending appointments, with their proposals and notifications."""

from datetime import datetime, timedelta

from dev_server.seed.context import SeedContext
from dev_server.seed.lawyers import FEE_CENTAVOS
from dev_server.seed.outlines import AppointmentOutline
from foja.formatting import format_day_and_time
from foja.models import (
    Actor,
    Appointment,
    AppointmentEvent,
    AppointmentEventType,
    AppointmentMode,
    CaseFile,
    Client,
    Notification,
    NotificationTargetType,
    NotificationType,
    RescheduleProposal,
)
from foja.translations import translate

DURATION = timedelta(hours=1)


def add_appointment(
    context: SeedContext,
    client: Client,
    case: CaseFile,
    *,
    starts_at: datetime,
    mode: AppointmentMode,
) -> Appointment:
    lead_time = timedelta(minutes=context.random.randrange(3 * 24 * 60, 7 * 24 * 60))
    created_at = max(case.created_at, min(starts_at, context.now) - lead_time)
    appointment = Appointment(
        client_id=client.id,
        case_id=case.id,
        starts_at=starts_at,
        ends_at=starts_at + DURATION,
        duration_minutes=DURATION // timedelta(minutes=1),
        fee_centavos=FEE_CENTAVOS,
        paid_centavos=0,
        mode=mode,
        created_at=created_at,
    )
    context.add_record(appointment)
    event = AppointmentEvent(
        type=AppointmentEventType.BOOKED,
        actor=Actor.CLIENT if client.is_from_directory else Actor.LAWYER,
        starts_at=starts_at,
        created_at=created_at,
    )
    add_event(context, appointment, event)
    return appointment


def add_event(context: SeedContext, appointment: Appointment, event: AppointmentEvent) -> None:
    event.appointment_id = appointment.id
    appointment.updated_at = event.created_at
    context.records.append(event)


def add_pending_appointment(
    context: SeedContext, outline: AppointmentOutline, client: Client, case: CaseFile
) -> None:
    starts_at = context.reserve_hour(outline.day, outline.hour)
    appointment = add_appointment(context, client, case, starts_at=starts_at, mode=outline.mode)
    appointment.client_note = outline.note
    if client.is_from_directory:
        add_booking_notification(context, appointment, client)
    if outline.proposed_day:
        add_proposal(context, appointment, context.reserve_hour(outline.proposed_day, outline.hour))


def add_proposal(context: SeedContext, appointment: Appointment, starts_at: datetime) -> None:
    proposal = RescheduleProposal(
        appointment_id=appointment.id,
        proposed_starts_at=starts_at,
        proposed_ends_at=starts_at + DURATION,
        message="Ese día tengo una diligencia. ¿Le queda bien este otro horario?",
        expires_at=min(context.now + timedelta(hours=48), appointment.starts_at),
        created_at=context.now,
    )
    context.add_record(proposal)
    event = AppointmentEvent(
        type=AppointmentEventType.PROPOSAL_SENT,
        actor=Actor.LAWYER,
        starts_at=starts_at,
        previous_starts_at=appointment.starts_at,
        note=proposal.message,
        created_at=context.now,
    )
    add_event(context, appointment, event)


def add_booking_notification(
    context: SeedContext, appointment: Appointment, client: Client
) -> None:
    locale = context.lawyer.locale
    when = format_day_and_time(appointment.starts_at, context.lawyer.timezone, locale)
    is_recent = context.now - appointment.created_at < timedelta(days=2)
    notification = Notification(
        type=NotificationType.NEW_APPOINTMENT,
        target_type=NotificationTargetType.APPOINTMENT,
        target_id=appointment.id,
        title=translate(locale, "notifications.booked.title"),
        body=translate(
            locale, "notifications.booked.body", client_name=client.full_name, when=when
        ),
        read_at=None if is_recent else appointment.created_at,
        # An undelivered notification would be mailed to the lawyer.
        delivered_at=appointment.created_at,
        created_at=appointment.created_at,
    )
    context.add_record(notification)
