from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from foja.appointments.schemas import AppointmentListItem, DurationMinutes
from foja.field_types import BlankAsNone, Instant, SingleLineText, Title
from foja.schemas import CreateRequest, ResponseModel, VersionedRequest

Location = Annotated[SingleLineText, Field(max_length=200)]


class HearingCreate(CreateRequest):
    case_id: UUID
    title: Title
    starts_at: Instant
    duration_minutes: DurationMinutes
    location: Annotated[Location | None, BlankAsNone] = None


class HearingUpdate(VersionedRequest):
    """A correction. An omitted field keeps its value, and null clears it."""

    title: Title | MISSING = MISSING
    starts_at: Instant | MISSING = MISSING
    duration_minutes: DurationMinutes | MISSING = MISSING
    location: Annotated[Location | None, BlankAsNone] = None


class HearingAdjournment(VersionedRequest):
    starts_at: Instant


class HearingItem(ResponseModel):
    id: UUID
    version: int
    case_id: UUID
    case_title: str
    client_name: str
    title: str
    starts_at: datetime
    ends_at: datetime
    location: str | None
    adjourned_from: datetime | None = Field(description="The start before the last adjournment.")


class HearingDetail(HearingItem):
    conflicts: list[AppointmentListItem] = Field(
        description="Pending appointments whose time or proposed time overlaps the hearing."
    )
