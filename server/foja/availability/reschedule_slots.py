"""The slots that an existing appointment can be proposed for."""

from collections.abc import Sequence
from datetime import date, datetime

from foja.availability.calendar import Calendar, filter_overlapping, find_overlapping
from foja.availability.schemas import AvailabilityDay, ClosedReason, SlotState
from foja.availability.slots import compute_slots
from foja.models import Appointment


def compute_reschedule_slots(
    calendar: Calendar,
    appointment: Appointment,
    *,
    first_date: date,
    last_date: date,
    now: datetime,
) -> list[AvailabilityDay]:
    """Return the grid with `is_bookable` set where all of `appointment` fits.

    The appointment keeps its duration and may overlap its own current time.
    """
    days = compute_slots(calendar, first_date=first_date, last_date=last_date, now=now)
    duration = appointment.ends_at - appointment.starts_at
    other_periods = [
        period for period in calendar.busy_periods if period.record_id != appointment.id
    ]
    for day in days:
        working_hours = calendar.get_working_hours(day.date)
        if not working_hours:
            continue
        periods = filter_overlapping(other_periods, working_hours[0][0], working_hours[-1][1])
        for slot in day.slots:
            ends_at = slot.starts_at + duration
            slot.is_bookable = (
                slot.starts_at > now
                and slot.starts_at != appointment.starts_at
                and is_within_hours(working_hours, slot.starts_at, ends_at)
                and not find_overlapping(periods, slot.starts_at, ends_at)
            )
            is_closed = slot.state == SlotState.FREE and not slot.is_bookable
            slot.closed_reason = ClosedReason.DOES_NOT_FIT if is_closed else None
    return days


def is_within_hours(
    working_hours: Sequence[tuple[datetime, datetime]], starts_at: datetime, ends_at: datetime
) -> bool:
    """Return whether one range, or several that touch, cover the interval."""
    covered_until = starts_at
    for range_start, range_end in working_hours:
        if range_start <= covered_until < range_end:
            covered_until = range_end
    return covered_until >= ends_at
