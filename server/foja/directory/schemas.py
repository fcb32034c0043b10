"""What the public directory sends and receives. Nothing here carries case data."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from foja.appointments.schemas import MAX_CANCEL_REASON_LENGTH, Proposal
from foja.clients.schemas import DirectoryClientDetails
from foja.field_types import BlankAsNone, Instant, Text
from foja.models import Actor, AppointmentMode, AppointmentStatus, CancellationType
from foja.schemas import CreateRequest, Page, RequestModel, ResponseModel

ClientNote = Annotated[Text, Field(max_length=1000)]
ClientCancelReason = Annotated[Text, Field(max_length=MAX_CANCEL_REASON_LENGTH)]


class DirectoryBooking(CreateRequest):
    """The duration and the fee come from the lawyer's settings."""

    lawyer_id: UUID
    starts_at: Instant
    mode: AppointmentMode
    client_note: Annotated[ClientNote | None, BlankAsNone] = None
    client: DirectoryClientDetails


class DirectoryCancellation(RequestModel):
    reason: Annotated[ClientCancelReason | None, BlankAsNone] = None


class DirectorySlot(ResponseModel):
    starts_at: datetime
    ends_at: datetime


class DirectorySlotList(ResponseModel):
    """The bookable slots, and the terms on which any of them is booked."""

    timezone: str
    fee_centavos: int
    modes: list[AppointmentMode]
    items: list[DirectorySlot]


class DirectoryAppointment(ResponseModel):
    id: UUID
    lawyer_id: UUID
    directory_client_id: str
    status: AppointmentStatus
    starts_at: datetime
    ends_at: datetime
    duration_minutes: int
    fee_centavos: int
    mode: AppointmentMode
    location: str | None = Field(
        description="The address or the video link, for `mode`. Null unless pending."
    )
    client_note: str | None
    canceled_by: Actor | None
    cancellation_type: CancellationType | None
    cancel_reason: str | None
    proposal: Proposal | None = Field(description="The proposal that awaits the client's answer.")


class DirectoryAppointmentPage(Page[DirectoryAppointment]):
    pass
