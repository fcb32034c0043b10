from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from foja.auth.schemas import NewPassword
from foja.field_types import (
    Address,
    BlankAsNone,
    City,
    Email,
    HttpsUrl,
    PersonName,
    SingleLineText,
    Text,
)
from foja.lawyers.catalogs import PracticeArea, SpokenLanguage
from foja.local_time import Timezone
from foja.models import ApprovalStatus, Locale
from foja.schemas import CreateRequest, Page, ResponseModel, VersionedRequest

ItemT = TypeVar("ItemT")


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


Bio = Annotated[Text, Field(max_length=1000)]
PracticeAreas = Annotated[
    list[PracticeArea], Field(max_length=len(PracticeArea)), AfterValidator(remove_duplicates)
]
SpokenLanguages = Annotated[
    list[SpokenLanguage], Field(max_length=len(SpokenLanguage)), AfterValidator(remove_duplicates)
]


class LawyerRegistration(CreateRequest):
    email: Email
    # Excluded from dumps, so that the stored payload hash cannot be used to guess it.
    password: NewPassword | None = Field(default=None, exclude=True)
    full_name: PersonName
    licence_number: Annotated[SingleLineText, Field(min_length=1, max_length=40)]
    city: City
    timezone: Timezone = Timezone.MEXICO_CITY


class ProfileUpdate(VersionedRequest):
    """An omitted field keeps its value."""

    full_name: PersonName | MISSING = MISSING
    bio: Bio | MISSING = MISSING
    practice_areas: PracticeAreas | MISSING = MISSING
    city: City | MISSING = MISSING
    languages: SpokenLanguages | MISSING = MISSING
    timezone: Timezone | MISSING = MISSING
    locale: Locale | MISSING = MISSING
    office_address: Annotated[Address | None, BlankAsNone] | MISSING = MISSING
    video_url: Annotated[HttpsUrl | None, BlankAsNone] | MISSING = MISSING


class PublicLawyer(ResponseModel):
    """What the directory may show. `photoUrl` is relative to the API's base URL."""

    id: UUID
    full_name: str
    photo_url: str | None
    licence_number: str
    bio: str
    practice_areas: list[PracticeArea]
    city: str
    office_address: str | None
    languages: list[SpokenLanguage]
    timezone: Timezone


class PublicLawyerPage(Page[PublicLawyer]):
    pass


class LawyerAccount(PublicLawyer):
    email: str
    approval_status: ApprovalStatus
    rejection_reason: str | None


class Profile(LawyerAccount):
    version: int
    locale: Locale
    video_url: str | None
