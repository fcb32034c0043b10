from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from foja.field_types import Address, BlankAsNone, FeeCentavos, HttpsUrl, Instant, Text
from foja.models import (
    Actor,
    AppointmentEventType,
    AppointmentMode,
    AppointmentStatus,
    CancellationType,
    CaseStatus,
    ProposalStatus,
)
from foja.models.appointment import MAX_DURATION_MINUTES
from foja.payments.schemas import Settlement
from foja.schemas import CreateRequest, Page, RequestModel, ResponseModel, VersionedRequest

MAX_CANCEL_REASON_LENGTH = 500

DurationMinutes = Annotated[StrictInt, Field(ge=5, le=MAX_DURATION_MINUTES)]


class LocationOverrides(RequestModel):
    address_override: Annotated[Address | None, BlankAsNone] = None
    video_url_override: Annotated[HttpsUrl | None, BlankAsNone] = None


class AppointmentCreate(LocationOverrides, CreateRequest):
    """Without `caseId`, the appointment joins a case as a directory booking does."""

    client_id: UUID
    case_id: UUID | None = None
    starts_at: Instant
    duration_minutes: DurationMinutes
    fee_centavos: FeeCentavos
    mode: AppointmentMode


class AppointmentUpdate(LocationOverrides, VersionedRequest):
    """An omitted field keeps its value, and null clears it."""

    case_id: UUID | None = None


class AppointmentCompletion(VersionedRequest):
    payment: Settlement | None = None


class AppointmentCancellation(VersionedRequest):
    reason: Annotated[Text, Field(min_length=5, max_length=MAX_CANCEL_REASON_LENGTH)]


class AppointmentMove(VersionedRequest):
    starts_at: Instant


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
    cancellation_type: CancellationType | None
    cancel_reason: str | None
    completed_at: datetime | None
    updated_at: datetime
    client: AppointmentClient
    proposal: Proposal | None


class AppointmentPage(Page[AppointmentListItem]):
    pass


class AppointmentCase(ResponseModel):
    id: UUID
    title: str
    status: CaseStatus


class AppointmentHistoryEntry(ResponseModel):
    """`startsAt` is the time booked, proposed or moved to. `note` is the reason or message."""

    type: AppointmentEventType
    actor: Actor | None
    starts_at: datetime | None
    previous_starts_at: datetime | None
    note: str | None
    created_at: datetime


class AppointmentDetail(AppointmentListItem):
    case_file: AppointmentCase | None
    address_override: str | None
    video_url_override: str | None
    location: str | None = Field(
        description="The address or the video link for `mode`: the override, else the profile's."
    )
    history: list[AppointmentHistoryEntry] = Field(description="Newest first.")


class AppointmentSummary(ResponseModel):
    today_count: int = Field(description="Pending appointments that start on the local date.")
    next_starts_at: datetime | None = Field(description="The next pending start, on any date.")
