from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field, StrictBool

from foja.appointments.linked import LinkedAppointmentPage
from foja.cases.list_items import CaseListItem
from foja.conflicts_of_interest.schemas import OpposingCase
from foja.field_types import BlankAsNone, City, Email, PersonName, Phone, SingleLineText
from foja.schemas import CreateRequest, Page, RequestModel, ResponseModel, VersionedRequest

DirectoryClientId = Annotated[SingleLineText, Field(min_length=1, max_length=200)]


class ContactDetails(RequestModel):
    email: Annotated[Email | None, BlankAsNone] = None
    phone: Annotated[Phone | None, BlankAsNone] = None
    city: Annotated[City | None, BlankAsNone] = None


class DirectoryClientDetails(ContactDetails):
    directory_client_id: DirectoryClientId
    full_name: PersonName


class ClientCreate(ContactDetails, CreateRequest):
    full_name: PersonName


class ClientUpdate(ContactDetails, VersionedRequest):
    """An omitted field keeps its value, and null clears it."""

    full_name: PersonName | MISSING = MISSING
    is_blocked: StrictBool | MISSING = MISSING


class ClientSummary(ResponseModel):
    id: UUID
    version: int
    full_name: str
    email: str | None
    phone: str | None
    city: str | None
    is_from_directory: bool
    is_blocked: bool = Field(description="The directory refuses this client's new bookings.")


class ClientPage(Page[ClientSummary]):
    pass


class ClientDetail(ClientSummary):
    no_show_count: int
    cases: list[CaseListItem]
    appointments: LinkedAppointmentPage
    opposing_cases: list[OpposingCase]
