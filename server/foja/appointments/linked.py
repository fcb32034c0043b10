"""The appointments of one case or one client, latest start first."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import (
    Appointment,
    AppointmentMode,
    AppointmentStatus,
    CancellationType,
    CaseFile,
    Client,
)
from foja.pagination import KeysetQuery, PageRequest
from foja.schemas import Page, ResponseModel


class LinkedAppointment(ResponseModel):
    id: UUID
    case_id: UUID | None
    starts_at: datetime
    duration_minutes: int
    mode: AppointmentMode
    status: AppointmentStatus
    cancellation_type: CancellationType | None
    fee_centavos: int


class LinkedAppointmentPage(Page[LinkedAppointment]):
    """Latest start first, so upcoming appointments precede past ones."""


SELECT_LINKED_APPOINTMENTS = select(
    Appointment.id,
    Appointment.case_id,
    Appointment.starts_at,
    Appointment.duration_minutes,
    Appointment.mode,
    Appointment.status,
    Appointment.cancellation_type,
    Appointment.fee_centavos,
)

QUERY_BY_PARENT_TYPE = {
    parent_type: KeysetQuery(
        SELECT_LINKED_APPOINTMENTS.where(foreign_key == bindparam("parent_id")),
        sort_key=[Appointment.starts_at, Appointment.id],
        is_descending=True,
    )
    for parent_type, foreign_key in [
        (CaseFile, Appointment.case_id),
        (Client, Appointment.client_id),
    ]
}


async def list_linked_appointments(
    session: AsyncSession,
    parent_type: type[CaseFile | Client],
    *,
    parent_id: UUID,
    page: PageRequest,
) -> LinkedAppointmentPage:
    """The caller has checked that the case or client belongs to the lawyer."""
    query = QUERY_BY_PARENT_TYPE[parent_type]
    rows, next_cursor = await query.fetch_page(session, page, parent_id=parent_id)
    return LinkedAppointmentPage(items=rows, next_cursor=next_cursor)
