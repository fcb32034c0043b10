from datetime import datetime
from uuid import UUID

from foja.models import Actor, AppointmentMode, AppointmentStatus, ProposalStatus
from foja.schemas import ResponseModel


class AppointmentClient(ResponseModel):
    id: UUID
    full_name: str
    email: str | None
    phone: str | None
    city: str | None
    is_from_directory: bool


class Proposal(ResponseModel):
    id: UUID
    status: ProposalStatus
    proposed_starts_at: datetime
    message: str | None
    expires_at: datetime
    created_at: datetime


class AppointmentListItem(ResponseModel):
    id: UUID
    version: int
    status: AppointmentStatus
    starts_at: datetime
    ends_at: datetime
    duration_minutes: int
    fee_centavos: int
    mode: AppointmentMode
    case_id: UUID | None
    client_note: str | None
    canceled_by: Actor | None
    cancel_reason: str | None
    completed_at: datetime | None
    updated_at: datetime
    client: AppointmentClient
    proposal: Proposal | None
