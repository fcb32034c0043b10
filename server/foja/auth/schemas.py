from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from foja.field_types import BlankAsNone, Email, SingleLineText, Text, normalize_unicode
from foja.models import ApprovalStatus, DevicePlatform
from foja.schemas import Page, RequestModel, ResponseModel

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

# Normalized, because keyboards send "ñ" as either one code point or two. Never trimmed.
UntrimmedText = Annotated[str, BeforeValidator(normalize_unicode)]
Password = Annotated[UntrimmedText, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    UntrimmedText, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
DeviceName = Annotated[SingleLineText, Field(max_length=120)]


class LoginRequest(RequestModel):
    email: Email
    password: Password
    device_name: Annotated[DeviceName | None, BlankAsNone] = None


class RefreshTokenRequest(RequestModel):
    refresh_token: Annotated[Text, Field(max_length=1000)]


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str
    approval_status: ApprovalStatus


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword


class SessionItem(ResponseModel):
    id: UUID
    device_name: str | None
    platform: DevicePlatform | None
    created_at: datetime
    last_used_at: datetime
    is_current: bool


class SessionPage(Page[SessionItem]):
    pass
