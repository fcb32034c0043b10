"""Counts a deadline in business days, after arts. 22 and 31 of the Ley de Amparo."""

from collections.abc import Mapping

from foja.deadlines.calendars import BusinessCalendar, list_dates
from foja.deadlines.schemas import CalculatedDay, CalculatedDeadline, DayRole, DeadlineCalculation


def build_calendar(
    calculation: DeadlineCalculation | Mapping[str, object] | None,
) -> BusinessCalendar:
    """Return the calendar of a request's or a stored `calculation`. None skips only weekends."""
    if calculation is None:
        return BusinessCalendar()
    calculation = DeadlineCalculation.model_validate(calculation)
    return BusinessCalendar(calculation.calendar, frozenset(calculation.non_business_dates))


def calculate_deadline(calculation: DeadlineCalculation) -> CalculatedDeadline:
    """Count from the business day after the notice takes effect, the last day included."""
    calendar = build_calendar(calculation)
    notice_date = calculation.notice_date
    effective_date = calendar.add_business_days(notice_date, calculation.effective_after_days)
    due_date = calendar.add_business_days(effective_date, calculation.day_count)

    days = [CalculatedDay(date=notice_date, role=DayRole.NOTICE, day_number=None, skip_reason=None)]
    counted_day_count = 0
    for day in list_dates(after=notice_date, through=due_date):
        skip_reason = calendar.get_skip_reason(day)
        day_number = None
        if skip_reason:
            role = DayRole.SKIPPED
        elif day < effective_date:
            role = DayRole.WAITING
        elif day == effective_date:
            role = DayRole.EFFECTIVE
        else:
            role = DayRole.COUNTED
            counted_day_count += 1
            day_number = counted_day_count
        days.append(
            CalculatedDay(date=day, role=role, day_number=day_number, skip_reason=skip_reason)
        )
    return CalculatedDeadline(effective_date=effective_date, due_date=due_date, days=days)
