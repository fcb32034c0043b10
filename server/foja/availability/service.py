from datetime import date, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from foja.availability.queries import load_calendar
from foja.availability.reschedule_slots import compute_reschedule_slots
from foja.availability.schemas import Availability, Slot
from foja.availability.slots import compute_slots
from foja.errors import ApiError, ErrorCode, FieldErrorCode, FieldValidationError
from foja.local_time import get_local_date
from foja.models import Appointment
from foja.schedule.service import StoredSchedule

DEFAULT_DAY_COUNT = 15
MAX_DAY_COUNT = 62


async def get_availability(
    session: AsyncSession,
    *,
    schedule: StoredSchedule,
    timezone: str,
    first_date: date | None,
    last_date: date | None,
    now: datetime,
    appointment: Appointment | None = None,
) -> Availability:
    """Return the grid, by default for today and the next 14 days.

    `is_bookable` means that the directory can book the slot or, given `appointment`, that the
    appointment fits there.
    """
    first_date = first_date or get_local_date(now, timezone)
    last_date = last_date or first_date + timedelta(days=DEFAULT_DAY_COUNT - 1)
    check_date_range(first_date, last_date)

    calendar = await load_calendar(
        session,
        schedule=schedule,
        timezone=timezone,
        first_date=first_date,
        last_date=last_date,
        now=now,
    )
    if appointment:
        days = compute_reschedule_slots(
            calendar, appointment, first_date=first_date, last_date=last_date, now=now
        )
    else:
        days = compute_slots(calendar, first_date=first_date, last_date=last_date, now=now)
    return Availability(timezone=timezone, has_working_hours=bool(schedule.rules), days=days)


def check_date_range(first_date: date, last_date: date) -> None:
    day_count = (last_date - first_date).days + 1
    if not 1 <= day_count <= MAX_DAY_COUNT:
        raise FieldValidationError(
            "to",
            FieldErrorCode.TOO_SMALL if day_count < 1 else FieldErrorCode.TOO_LARGE,
            f"from and to must span 1 to {MAX_DAY_COUNT} days, got {first_date} and {last_date}",
        )


def get_bookable_slots(availability: Availability) -> list[Slot]:
    return [slot for day in availability.days for slot in day.slots if slot.is_bookable]


async def check_slot_is_bookable(
    session: AsyncSession,
    *,
    schedule: StoredSchedule,
    timezone: str,
    starts_at: datetime,
    now: datetime,
    appointment: Appointment | None = None,
) -> None:
    """Refuse `starts_at` unless `get_availability` offers it. The caller holds the lawyer lock."""
    local_date = get_local_date(starts_at, timezone)
    availability = await get_availability(
        session,
        schedule=schedule,
        timezone=timezone,
        first_date=local_date,
        last_date=local_date,
        now=now,
        appointment=appointment,
    )
    if all(slot.starts_at != starts_at for slot in get_bookable_slots(availability)):
        raise ApiError(
            ErrorCode.SLOT_UNAVAILABLE, f"no bookable slot starts at {starts_at.isoformat()}"
        )
