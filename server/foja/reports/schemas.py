from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from foja.field_types import Text
from foja.models import ReportReason
from foja.schemas import CreateRequest, Page, ResponseModel


class ReportCreate(CreateRequest):
    reason: ReportReason
    details: Annotated[Text, Field(min_length=10, max_length=1000)]
    blocks_client: StrictBool = Field(
        default=False, description="Also sets the client's isBlocked. Existing bookings are kept."
    )


class Report(ResponseModel):
    id: UUID
    client_id: UUID
    appointment_id: UUID | None
    reason: ReportReason
    details: str
    created_at: datetime


class ModerationReport(Report):
    lawyer_id: UUID
    lawyer_name: str
    client_name: str
    directory_client_id: str | None


class ModerationReportPage(Page[ModerationReport]):
    pass
