"""The slot grid. The app, the directory, proposals and bookings all rely on `compute_slots`."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from foja.availability.calendar import (
    BusyKind,
    BusyPeriod,
    Calendar,
    filter_overlapping,
    find_overlapping,
)
from foja.availability.schemas import AvailabilityDay, ClosedReason, Slot, SlotState
from foja.local_time import get_day_end, get_day_start, get_local_date


def compute_slots(
    calendar: Calendar, *, first_date: date, last_date: date, now: datetime
) -> list[AvailabilityDay]:
    """Return the slots of each local date from `first_date` to `last_date`, inclusive."""
    day_count = (last_date - first_date).days + 1
    local_dates = (first_date + timedelta(days=offset) for offset in range(day_count))
    return [compute_day(calendar, local_date, now) for local_date in local_dates]


def compute_day(calendar: Calendar, local_date: date, now: datetime) -> AvailabilityDay:
    day_start = get_day_start(local_date, calendar.timezone)
    day_end = get_day_end(local_date, calendar.timezone)
    buffer = calendar.limits.buffer
    periods = sorted(
        filter_overlapping(calendar.busy_periods, day_start - buffer, day_end + buffer)
    )

    slots = build_grid_slots(calendar, local_date, periods, now)
    apply_booking_limits(slots, calendar, local_date, periods, now)
    add_off_grid_slots(
        slots, [period for period in periods if day_start <= period.starts_at < day_end], now
    )
    return AvailabilityDay(local_date, slots)


def build_grid_slots(
    calendar: Calendar, local_date: date, periods: Sequence[BusyPeriod], now: datetime
) -> list[Slot]:
    """Step through each rule in elapsed minutes. A remainder shorter than a slot is dropped."""
    slots = []
    for starts_at, rule_end in calendar.get_working_hours(local_date):
        while (ends_at := starts_at + calendar.slot_length) <= rule_end:
            if period := find_overlapping(periods, starts_at, ends_at):
                slots.append(build_busy_slot(starts_at, ends_at, period, now))
            elif starts_at <= now:
                slots.append(Slot(starts_at, ends_at, SlotState.PAST))
            else:
                slots.append(Slot(starts_at, ends_at, SlotState.FREE, is_bookable=True))
            starts_at = ends_at
    return slots


def build_busy_slot(
    starts_at: datetime, ends_at: datetime, period: BusyPeriod, now: datetime
) -> Slot:
    slot = Slot(starts_at, ends_at, SlotState.BLOCKED, label=period.label, case_id=period.case_id)
    match period.kind:
        case BusyKind.APPOINTMENT:
            slot.state = SlotState.BOOKED
            slot.appointment_id = period.record_id
        case BusyKind.HEARING:
            slot.hearing_id = period.record_id
        case BusyKind.BLOCK:
            slot.block_id = period.record_id
        case BusyKind.PROPOSAL:
            slot.state = SlotState.PAST if starts_at <= now else SlotState.FREE
            slot.closed_reason = ClosedReason.PROPOSED
            slot.appointment_id = period.record_id
    return slot


def apply_booking_limits(
    slots: Sequence[Slot],
    calendar: Calendar,
    local_date: date,
    periods: Sequence[BusyPeriod],
    now: datetime,
) -> None:
    """Close each bookable slot that a limit excludes, and name the first such limit."""
    limits = calendar.limits
    earliest_start = now + limits.minimum_notice
    is_too_far_ahead = local_date - get_local_date(now, calendar.timezone) > limits.max_advance
    buffer = limits.buffer
    buffered_periods = [period for period in periods if period.kind != BusyKind.BLOCK]

    for slot in slots:
        if not slot.is_bookable:
            continue
        if limits.is_booking_paused:
            slot.closed_reason = ClosedReason.PAUSED
        elif slot.starts_at < earliest_start:
            slot.closed_reason = ClosedReason.MINIMUM_NOTICE
        elif is_too_far_ahead:
            slot.closed_reason = ClosedReason.MAX_ADVANCE
        elif buffer and filter_overlapping(
            buffered_periods, slot.starts_at - buffer, slot.ends_at + buffer
        ):
            slot.closed_reason = ClosedReason.BUFFER
        slot.is_bookable = slot.closed_reason is None


def add_off_grid_slots(slots: list[Slot], periods: Sequence[BusyPeriod], now: datetime) -> None:
    """Give each appointment or hearing that no slot shows a slot with its own times."""
    shown_ids = {slot.appointment_id or slot.hearing_id for slot in slots if not slot.closed_reason}
    for period in periods:
        if (
            period.kind in (BusyKind.APPOINTMENT, BusyKind.HEARING)
            and period.record_id not in shown_ids
            and all(slot.starts_at != period.starts_at for slot in slots)
        ):
            slots.append(build_busy_slot(period.starts_at, period.ends_at, period, now))
            slots.sort(key=lambda slot: slot.starts_at)
