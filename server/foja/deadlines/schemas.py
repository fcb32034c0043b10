from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, StrictBool, StrictInt

from foja.deadlines.calendars import CalendarKey, SkipReason
from foja.field_types import LocalDate, Title
from foja.schemas import CreateRequest, RequestModel, ResponseModel, VersionedRequest


def sort_distinct_dates(dates: list[date]) -> list[date]:
    return sorted(set(dates))


class DeadlineCalculation(RequestModel):
    """The calculator's input."""

    notice_date: LocalDate
    effective_after_days: Annotated[StrictInt, Field(ge=0, le=2)]
    day_count: Annotated[StrictInt, Field(ge=1, le=365)]
    calendar: CalendarKey
    non_business_dates: Annotated[
        list[LocalDate], Field(max_length=366), AfterValidator(sort_distinct_dates)
    ]


class DayRole(StrEnum):
    NOTICE = auto()
    # A business day between the notice and the day on which it takes effect.
    WAITING = auto()
    EFFECTIVE = auto()
    COUNTED = auto()
    SKIPPED = auto()


class CalculatedDay(ResponseModel):
    date: date
    role: DayRole
    day_number: int | None = Field(description="The position in the count, from 1, if counted.")
    skip_reason: SkipReason | None


class CalculatedDeadline(ResponseModel):
    effective_date: date
    due_date: date
    days: list[CalculatedDay] = Field(description="Every date from the notice through dueDate.")


class CalendarHoliday(ResponseModel):
    month: int
    day: int
    skip_reason: SkipReason


class DeadlineCalendar(ResponseModel):
    key: CalendarKey
    legal_source: str | None
    holidays: list[CalendarHoliday] = Field(description="Skipped in addition to weekends.")


class DeadlineCalendarList(ResponseModel):
    items: list[DeadlineCalendar]


class CourtCalendar(ResponseModel):
    calendar: CalendarKey
    non_business_dates: list[date]


class DeadlineCreate(CreateRequest):
    """`dueDate` is stored as given, even where `calculation` leads to another date."""

    case_id: UUID
    title: Title
    due_date: LocalDate
    calculation: DeadlineCalculation | None = None


class DeadlineUpdate(VersionedRequest):
    """An omitted field keeps its value. A new `calculation` does not change `dueDate`."""

    title: Title | MISSING = MISSING
    due_date: LocalDate | MISSING = MISSING
    calculation: DeadlineCalculation | None = None
    is_completed: StrictBool | MISSING = MISSING


class DeadlineItem(ResponseModel):
    id: UUID
    version: int
    case_id: UUID
    case_title: str
    client_name: str
    title: str
    due_date: date
    completed_at: datetime | None
    calculation: DeadlineCalculation | None
    business_days_left: int | None = Field(
        description="After countedOn through dueDate. Null if completed, overdue or distant."
    )
    counted_on: date = Field(description="The lawyer's local date at the time of the response.")
