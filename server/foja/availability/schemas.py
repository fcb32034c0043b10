from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from foja.schemas import ResponseModel


class SlotState(StrEnum):
    FREE = auto()
    BOOKED = auto()
    BLOCKED = auto()
    PAST = auto()


class ClosedReason(StrEnum):
    """Why a free slot cannot be booked."""

    PROPOSED = auto()
    PAUSED = auto()
    MINIMUM_NOTICE = auto()
    MAX_ADVANCE = auto()
    BUFFER = auto()
    DOES_NOT_FIT = auto()


# Slot and AvailabilityDay are dataclasses because a response builds hundreds of them from values
# that need no validation. They take their camelCase aliases from the enclosing model.
@dataclass(slots=True)
class Slot:
    """`label` is the client's name, the hearing's title or the block's reason."""

    starts_at: datetime
    ends_at: datetime
    state: SlotState
    is_bookable: bool = False
    closed_reason: ClosedReason | None = None
    label: str | None = None
    appointment_id: UUID | None = None
    block_id: UUID | None = None
    hearing_id: UUID | None = None
    case_id: UUID | None = None


@dataclass(slots=True)
class AvailabilityDay:
    date: date
    slots: list[Slot]


class Availability(ResponseModel, json_schema_serialization_defaults_required=True):
    timezone: str
    has_working_hours: bool
    days: list[AvailabilityDay]
