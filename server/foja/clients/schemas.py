from typing import Annotated

from pydantic import Field

from foja.field_types import BlankAsNone, City, Email, PersonName, Phone, SingleLineText
from foja.schemas import RequestModel

DirectoryClientId = Annotated[SingleLineText, Field(min_length=1, max_length=200)]


class ContactDetails(RequestModel):
    email: Annotated[Email | None, BlankAsNone] = None
    phone: Annotated[Phone | None, BlankAsNone] = None
    city: Annotated[City | None, BlankAsNone] = None


class DirectoryClientDetails(ContactDetails):
    directory_client_id: DirectoryClientId
    full_name: PersonName
