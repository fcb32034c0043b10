"""What a mail says, as plain text. `foja.mail.rendering` lays it out."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from foja.models import Locale


class MailDetail(BaseModel):
    label: str
    value: str
    caption: str | None = None


class MailLink(BaseModel):
    """`url` is a path under the base URL of `site`, or an absolute URL if `site` is None."""

    label: str
    url: str
    site: Literal["api", "directory"] | None = None


class CalendarEvent(BaseModel):
    """A calendar replaces its copy of `uid` when `sequence` is higher."""

    uid: UUID
    sequence: int
    summary: str
    description: str | None
    location: str | None
    starts_at: datetime
    ends_at: datetime
    organizer_name: str
    is_canceled: bool
    updated_at: datetime


class MailContent(BaseModel):
    locale: Locale
    subject: str
    heading: str
    paragraphs: list[str]
    details: list[MailDetail] = []
    # The first link is the primary action.
    links: list[MailLink] = []
    footer: str
    event: CalendarEvent | None = None
