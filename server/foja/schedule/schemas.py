from typing import Annotated

from pydantic import MISSING, Field, StrictBool, StrictInt

from foja.field_types import FeeCentavos
from foja.local_time import MINUTES_PER_DAY, Timezone
from foja.models import AppointmentMode
from foja.schemas import RequestModel, ResponseModel, VersionedRequest

MAX_RULES_PER_WEEKDAY = 10

NoticeMinutes = Annotated[StrictInt, Field(ge=0, le=30 * MINUTES_PER_DAY)]


class ScheduleRule(RequestModel):
    """A weekly range of working hours, in local `HH:MM`. Weekday 0 is Sunday."""

    weekday: Annotated[StrictInt, Field(ge=0, le=6)]
    start: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    end: Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]


class ScheduleUpdate(VersionedRequest):
    """An omitted time zone or booking limit keeps its value."""

    slot_minutes: Annotated[StrictInt, Field(ge=15, le=180, multiple_of=15)]
    fee_centavos: FeeCentavos
    modes: Annotated[list[AppointmentMode], Field(min_length=1, max_length=len(AppointmentMode))]
    rules: Annotated[list[ScheduleRule], Field(max_length=7 * MAX_RULES_PER_WEEKDAY)]
    timezone: Timezone | MISSING = MISSING
    minimum_notice_minutes: NoticeMinutes | MISSING = MISSING
    buffer_minutes: Annotated[StrictInt, Field(ge=0, le=180)] | MISSING = MISSING
    max_advance_days: Annotated[StrictInt, Field(ge=1, le=365)] | MISSING = MISSING
    is_booking_paused: StrictBool | MISSING = MISSING


class Schedule(ResponseModel):
    version: int
    slot_minutes: int
    fee_centavos: int
    modes: list[AppointmentMode]
    rules: list[ScheduleRule]
    timezone: Timezone
    minimum_notice_minutes: int
    buffer_minutes: int
    max_advance_days: int
    is_booking_paused: bool
