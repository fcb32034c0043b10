"""The directory's view of calendars. It sees only its own clients' appointments."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from foja.appointments.location import resolve_location
from foja.appointments.queries import IS_CURRENT_PROPOSAL, PROPOSAL_BUNDLE
from foja.availability.service import get_availability, get_bookable_slots
from foja.directory.schemas import DirectoryAppointment, DirectoryAppointmentPage, DirectorySlotList
from foja.errors import NotFoundError
from foja.models import Appointment, AppointmentStatus, Client, Lawyer, RescheduleProposal
from foja.pagination import AnyRow, KeysetQuery, PageRequest
from foja.schedule.service import load_schedule

SELECT_LISTED_TIMEZONE = select(Lawyer.timezone).where(
    Lawyer.id == bindparam("lawyer_id"), Lawyer.is_listed
)

SELECT_APPOINTMENTS = (
    select(
        Appointment.id,
        Appointment.lawyer_id,
        Client.directory_client_id,
        Appointment.status,
        Appointment.starts_at,
        Appointment.ends_at,
        Appointment.duration_minutes,
        Appointment.fee_centavos,
        Appointment.mode,
        Appointment.address_override,
        Appointment.video_url_override,
        Appointment.client_note,
        Appointment.canceled_by,
        Appointment.cancellation_type,
        Appointment.cancel_reason,
        Bundle("lawyer", Lawyer.office_address, Lawyer.video_url),
        PROPOSAL_BUNDLE,
    )
    .join_from(Appointment, Client)
    .join(Lawyer, Lawyer.id == Appointment.lawyer_id)
    .outerjoin(RescheduleProposal, IS_CURRENT_PROPOSAL)
)

SELECT_APPOINTMENT = SELECT_APPOINTMENTS.where(
    Appointment.id == bindparam("appointment_id"), Client.is_from_directory
)

CLIENT_APPOINTMENTS = KeysetQuery(
    SELECT_APPOINTMENTS.where(Client.directory_client_id == bindparam("directory_client_id")),
    sort_key=[Appointment.starts_at, Appointment.id],
    is_descending=True,
)


async def list_slots(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    first_date: date | None,
    last_date: date | None,
    now: datetime,
) -> DirectorySlotList:
    timezone = await session.scalar(SELECT_LISTED_TIMEZONE, {"lawyer_id": lawyer_id})
    if timezone is None:
        raise NotFoundError("lawyer", lawyer_id)
    schedule = await load_schedule(session, lawyer_id=lawyer_id)
    availability = await get_availability(
        session,
        schedule=schedule,
        timezone=timezone,
        first_date=first_date,
        last_date=last_date,
        now=now,
    )
    return DirectorySlotList(
        timezone=timezone,
        fee_centavos=schedule.settings.fee_centavos,
        modes=schedule.settings.modes,
        items=get_bookable_slots(availability),
    )


async def list_appointments(
    session: AsyncSession, *, directory_client_id: str, page: PageRequest, now: datetime
) -> DirectoryAppointmentPage:
    rows, next_cursor = await CLIENT_APPOINTMENTS.fetch_rows(
        session, page, directory_client_id=directory_client_id, now=now
    )
    return DirectoryAppointmentPage(
        items=[build_appointment(row) for row in rows], next_cursor=next_cursor
    )


async def get_appointment(
    session: AsyncSession, *, appointment_id: UUID, now: datetime
) -> DirectoryAppointment:
    parameters = {"appointment_id": appointment_id, "now": now}
    row = (await session.execute(SELECT_APPOINTMENT, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("appointment", appointment_id)
    return build_appointment(row)


def build_appointment(row: AnyRow) -> DirectoryAppointment:
    # The location follows the profile, so a former client would otherwise see each new video link.
    is_pending = row.status == AppointmentStatus.PENDING
    location = resolve_location(row, row.lawyer) if is_pending else None
    return DirectoryAppointment(**row._asdict(), location=location)
