from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field, StrictInt

from foja.appointments.linked import LinkedAppointmentPage
from foja.cases.list_items import CaseListItem
from foja.clients.schemas import ClientSummary
from foja.conflicts_of_interest.schemas import ConflictingClient, OpposingCase
from foja.deadlines.schemas import DeadlineItem
from foja.field_types import BlankAsNone, SingleLineText, Text, Title
from foja.hearings.schemas import HearingItem
from foja.lawyers.catalogs import PracticeArea
from foja.models import CaseStatus
from foja.models.case_file import MAX_AGREED_FEE_CENTAVOS
from foja.schemas import CreateRequest, Page, RequestModel, ResponseModel, VersionedRequest

Notes = Annotated[Text, Field(max_length=50_000)]
DocketNumber = Annotated[SingleLineText, Field(max_length=60)]
EntityName = Annotated[SingleLineText, Field(max_length=200)]
AgreedFeeCentavos = Annotated[StrictInt, Field(ge=0, le=MAX_AGREED_FEE_CENTAVOS)]


class OptionalCaseFields(RequestModel):
    docket_number: Annotated[DocketNumber | None, BlankAsNone] = None
    court: Annotated[EntityName | None, BlankAsNone] = None
    practice_area: PracticeArea | None = None
    opposing_party: Annotated[EntityName | None, BlankAsNone] = None
    agreed_fee_centavos: AgreedFeeCentavos | None = None


class CaseCreate(OptionalCaseFields, CreateRequest):
    client_id: UUID
    title: Title
    notes: Notes = ""


class CaseUpdate(OptionalCaseFields, VersionedRequest):
    """An omitted field keeps its value, and null clears it."""

    title: Title | MISSING = MISSING
    status: CaseStatus | MISSING = MISSING
    notes: Notes | MISSING = MISSING


class CasePage(Page[CaseListItem]):
    open_count: int = Field(description="All open cases, whatever the filters.")


class CaseColumns(ResponseModel):
    id: UUID
    version: int
    client_id: UUID
    title: str
    status: CaseStatus
    notes: str
    docket_number: str | None
    court: str | None
    practice_area: PracticeArea | None
    opposing_party: str | None
    agreed_fee_centavos: int | None
    paid_centavos: int = Field(description="Payments on the case and on its appointments.")
    owed_centavos: int
    created_at: datetime


class CaseDetail(CaseColumns):
    client: ClientSummary
    appointments: LinkedAppointmentPage
    hearings: list[HearingItem] = Field(description="Past ones included, earliest first.")
    deadlines: list[DeadlineItem] = Field(description="Completed ones included, earliest first.")
    conflicting_clients: list[ConflictingClient]
    opposing_cases: list[OpposingCase]
