"""Reads of the lawyer's appointments."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from foja.appointments.location import resolve_location
from foja.appointments.schemas import (
    AppointmentDetail,
    AppointmentListItem,
    AppointmentPage,
    AppointmentSummary,
)
from foja.errors import NotFoundError
from foja.local_time import get_day_end, get_day_start, get_local_date
from foja.models import (
    Appointment,
    AppointmentEvent,
    AppointmentStatus,
    CaseFile,
    Client,
    Lawyer,
    RescheduleProposal,
)
from foja.models.proposal import IS_ANSWERABLE
from foja.pagination import MAX_PAGE_SIZE, KeysetQuery, PageRequest
from foja.rows import DictBundle

IS_OWNED = Appointment.lawyer_id == bindparam("lawyer_id")
IS_PENDING = Appointment.status == AppointmentStatus.PENDING
IS_UPCOMING = IS_PENDING & (Appointment.starts_at > bindparam("now"))
IS_CURRENT_PROPOSAL = (RescheduleProposal.appointment_id == Appointment.id) & IS_ANSWERABLE

PROPOSAL_BUNDLE = DictBundle(
    "proposal",
    RescheduleProposal.id,
    RescheduleProposal.status,
    RescheduleProposal.proposed_starts_at,
    RescheduleProposal.message,
    RescheduleProposal.expires_at,
    RescheduleProposal.created_at,
)

# Its rows validate as AppointmentListItem. Takes `lawyer_id` and `now` values.
SELECT_LIST_ITEMS = (
    select(
        Appointment.id,
        Appointment.version,
        Appointment.status,
        Appointment.starts_at,
        Appointment.ends_at,
        Appointment.duration_minutes,
        Appointment.fee_centavos,
        Appointment.mode,
        Appointment.case_id,
        Appointment.client_note,
        Appointment.canceled_by,
        Appointment.cancellation_type,
        Appointment.cancel_reason,
        Appointment.completed_at,
        Appointment.updated_at,
        DictBundle(
            "client",
            Client.id,
            Client.full_name,
            Client.email,
            Client.phone,
            Client.city,
            Client.is_from_directory.label("is_from_directory"),
        ),
        PROPOSAL_BUNDLE,
    )
    .join_from(Appointment, Client)
    .outerjoin(RescheduleProposal, IS_CURRENT_PROPOSAL)
    .where(IS_OWNED)
)

PAGE_QUERY_BY_STATUS = {
    status: KeysetQuery(
        SELECT_LIST_ITEMS.where(Appointment.status == status),
        sort_key=[Appointment.starts_at, Appointment.id],
        is_descending=status != AppointmentStatus.PENDING,
    )
    for status in AppointmentStatus
}

SELECT_DETAIL = (
    SELECT_LIST_ITEMS.add_columns(
        Appointment.address_override,
        Appointment.video_url_override,
        Bundle("lawyer", Lawyer.office_address, Lawyer.video_url),
        DictBundle("case_file", CaseFile.id, CaseFile.title, CaseFile.status),
    )
    .join(Lawyer, Lawyer.id == Appointment.lawyer_id)
    .outerjoin(CaseFile, CaseFile.id == Appointment.case_id)
    .where(Appointment.id == bindparam("appointment_id"))
)

SELECT_HISTORY = (
    select(AppointmentEvent)
    .where(AppointmentEvent.appointment_id == bindparam("appointment_id"))
    .order_by(AppointmentEvent.id.desc())
)

SELECT_SUMMARY = select(
    select(func.count())
    .where(
        IS_OWNED,
        IS_PENDING,
        Appointment.starts_at >= bindparam("day_start"),
        Appointment.starts_at < bindparam("day_end"),
    )
    .label("today_count"),
    select(func.min(Appointment.starts_at)).where(IS_OWNED, IS_UPCOMING).label("next_starts_at"),
)


async def list_appointments(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    status: AppointmentStatus,
    page: PageRequest,
    now: datetime,
) -> AppointmentPage:
    query = PAGE_QUERY_BY_STATUS[status]
    rows, next_cursor = await query.fetch_page(session, page, lawyer_id=lawyer_id, now=now)
    return AppointmentPage(items=rows, next_cursor=next_cursor)


async def list_future_appointments(
    session: AsyncSession, *, lawyer_id: UUID, now: datetime
) -> list[AppointmentListItem]:
    """Return the next pending appointments, at most MAX_PAGE_SIZE."""
    result = await session.execute(
        SELECT_LIST_ITEMS.where(IS_UPCOMING).order_by(Appointment.starts_at).limit(MAX_PAGE_SIZE),
        {"lawyer_id": lawyer_id, "now": now},
    )
    return [AppointmentListItem.model_validate(row) for row in result]


async def get_appointment(
    session: AsyncSession, *, lawyer_id: UUID, appointment_id: UUID, now: datetime
) -> AppointmentDetail:
    parameters = {"lawyer_id": lawyer_id, "appointment_id": appointment_id, "now": now}
    row = (await session.execute(SELECT_DETAIL, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("appointment", appointment_id)
    history = await session.scalars(SELECT_HISTORY, {"appointment_id": appointment_id})
    return AppointmentDetail(
        **row._asdict(), location=resolve_location(row, row.lawyer), history=history.all()
    )


async def get_summary(
    session: AsyncSession, *, lawyer_id: UUID, timezone: str, now: datetime
) -> AppointmentSummary:
    today = get_local_date(now, timezone)
    parameters = {
        "lawyer_id": lawyer_id,
        "day_start": get_day_start(today, timezone),
        "day_end": get_day_end(today, timezone),
        "now": now,
    }
    result = await session.execute(SELECT_SUMMARY, parameters)
    return AppointmentSummary.model_validate(result.one())
