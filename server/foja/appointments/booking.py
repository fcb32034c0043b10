"""Creates appointments: booked by a client in the directory, or entered by the lawyer."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.changes import LockedAppointment, publish_change
from foja.appointments.conflicts import check_time_is_free
from foja.appointments.messages import mail_client, notify_lawyer
from foja.appointments.queries import get_appointment
from foja.appointments.schemas import AppointmentCreate, AppointmentDetail
from foja.appointments.service import check_case_belongs_to_client
from foja.availability.service import check_slot_is_bookable
from foja.cases.service import resolve_booking_case
from foja.clients.service import upsert_directory_client
from foja.directory.schemas import DirectoryBooking
from foja.errors import ApiError, ErrorCode, FieldErrorCode, FieldValidationError, NotFoundError
from foja.idempotency import find_created_record, hash_payload
from foja.locking import lock_lawyer
from foja.mail.appointments import AppointmentMailKind
from foja.models import Actor, Appointment, AppointmentEvent, AppointmentEventType, Client, Lawyer
from foja.notifications.appointments import AppointmentChange
from foja.records import load_record
from foja.schedule.service import load_schedule


async def book_appointment(
    session: AsyncSession, *, booking: DirectoryBooking, now: datetime
) -> UUID:
    """Book a published slot for a directory client, and return the appointment's id."""
    lawyer = await lock_lawyer(session, lawyer_id=booking.lawyer_id)
    existing = await find_created_record(session, Appointment, lawyer_id=lawyer.id, payload=booking)
    if existing:
        return existing.id
    if not lawyer.is_listed:
        raise NotFoundError("lawyer", lawyer.id)

    schedule = await load_schedule(session, lawyer_id=lawyer.id)
    settings = schedule.settings
    if booking.mode not in settings.modes:
        message = f"mode must be one of [{', '.join(settings.modes)}], got {booking.mode}"
        raise FieldValidationError("mode", FieldErrorCode.INVALID, message)
    await check_slot_is_bookable(
        session, schedule=schedule, timezone=lawyer.timezone, starts_at=booking.starts_at, now=now
    )
    client = await upsert_directory_client(
        session, lawyer_id=lawyer.id, details=booking.client, now=now
    )
    if client.is_blocked:
        raise ApiError(ErrorCode.CLIENT_BLOCKED, "the lawyer takes no bookings from this client")

    appointment = Appointment(
        id=booking.id,
        payload_hash=hash_payload(booking),
        starts_at=booking.starts_at,
        ends_at=booking.starts_at + timedelta(minutes=settings.slot_minutes),
        duration_minutes=settings.slot_minutes,
        fee_centavos=settings.fee_centavos,
        mode=booking.mode,
        client_note=booking.client_note,
    )
    locked = await insert_appointment(
        session, appointment, lawyer=lawyer, client=client, actor=Actor.CLIENT, now=now
    )
    mail_client(session, locked, AppointmentMailKind.BOOKED, now=now)
    await notify_lawyer(session, locked, AppointmentChange.BOOKED, now=now)
    return appointment.id


async def create_appointment(
    session: AsyncSession, *, lawyer_id: UUID, payload: AppointmentCreate, now: datetime
) -> AppointmentDetail:
    """Enter the lawyer's own appointment at any free time. A past time records a walk-in."""
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    # A rejection or deletion request can commit between authentication and the lock.
    if not lawyer.is_listed:
        raise ApiError(ErrorCode.LAWYER_NOT_APPROVED, f"lawyer {lawyer_id} is no longer listed")
    existing = await find_created_record(session, Appointment, lawyer_id=lawyer_id, payload=payload)
    if existing:
        return await get_appointment(
            session, lawyer_id=lawyer_id, appointment_id=existing.id, now=now
        )

    client = await load_record(session, Client, lawyer_id=lawyer_id, record_id=payload.client_id)
    if payload.case_id:
        await check_case_belongs_to_client(
            session, lawyer_id=lawyer_id, case_id=payload.case_id, client_id=client.id
        )
    ends_at = payload.starts_at + timedelta(minutes=payload.duration_minutes)
    await check_time_is_free(
        session, lawyer_id=lawyer_id, starts_at=payload.starts_at, ends_at=ends_at, now=now
    )

    appointment = Appointment(
        **payload.model_dump(), ends_at=ends_at, payload_hash=hash_payload(payload)
    )
    locked = await insert_appointment(
        session, appointment, lawyer=lawyer, client=client, actor=Actor.LAWYER, now=now
    )
    if appointment.starts_at > now:
        mail_client(session, locked, AppointmentMailKind.BOOKED, now=now)
    return await publish_change(session, appointment, now=now)


async def insert_appointment(
    session: AsyncSession,
    appointment: Appointment,
    *,
    lawyer: Lawyer,
    client: Client,
    actor: Actor,
    now: datetime,
) -> LockedAppointment:
    """Attach `appointment` to its lawyer, client and case, store it and start its history."""
    appointment.lawyer_id = lawyer.id
    appointment.client_id = client.id
    appointment.created_at = appointment.updated_at = now
    if appointment.case_id is None:
        appointment.case_id = await resolve_booking_case(
            session, lawyer=lawyer, client_id=client.id, now=now
        )
    session.add(appointment)
    await session.flush()

    session.add(
        AppointmentEvent(
            appointment_id=appointment.id,
            type=AppointmentEventType.BOOKED,
            actor=actor,
            starts_at=appointment.starts_at,
            created_at=now,
        )
    )
    return LockedAppointment(lawyer, appointment, client, proposal=None)
