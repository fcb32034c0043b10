"""A case as lists show it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select

from foja.models import Appointment, AppointmentStatus, CaseFile, CaseStatus
from foja.schemas import ResponseModel


class CaseListItem(ResponseModel):
    id: UUID
    title: str
    status: CaseStatus
    docket_number: str | None
    client_id: UUID
    client_name: str
    next_appointment_at: datetime | None


NEXT_APPOINTMENT_AT = select(func.min(Appointment.starts_at)).where(
    Appointment.case_id == CaseFile.id,
    Appointment.starts_at > bindparam("now"),
    Appointment.status == AppointmentStatus.PENDING,
)

# Its rows validate as CaseListItem. Takes a `now` value.
SELECT_CASE_ITEMS = select(
    CaseFile.id,
    CaseFile.title,
    CaseFile.status,
    CaseFile.docket_number,
    CaseFile.client_id,
    CaseFile.client_name,
    NEXT_APPOINTMENT_AT.label("next_appointment_at"),
)
