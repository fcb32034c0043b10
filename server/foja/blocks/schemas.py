from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from foja.field_types import BlankAsNone, Instant, SingleLineText
from foja.schemas import CreateRequest, Page, ResponseModel

BlockReason = Annotated[SingleLineText, Field(max_length=200)]


class BlockCreate(CreateRequest):
    """A `startsAt` earlier today is stored as the current time."""

    starts_at: Instant
    ends_at: Instant
    reason: Annotated[BlockReason | None, BlankAsNone] = None


class Block(ResponseModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    reason: str | None


class BlockPage(Page[Block]):
    pass


class Holiday(ResponseModel):
    """`startsAt` and `endsAt` bound the local day, as a block for it needs them."""

    date: date
    name: str
    starts_at: datetime
    ends_at: datetime
    is_blocked: bool


class HolidayList(ResponseModel):
    items: list[Holiday]
