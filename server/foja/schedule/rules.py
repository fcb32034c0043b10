"""Converts weekly rules between `HH:MM` and minutes, and validates them as a set."""

from collections.abc import Iterator, Sequence

from foja.availability.calendar import WeeklyRule
from foja.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from foja.schedule.schemas import MAX_RULES_PER_WEEKDAY, ScheduleRule


def parse_rules(rules: Sequence[ScheduleRule]) -> list[WeeklyRule]:
    """Return `rules` in minutes, or raise an error that lists every invalid one."""
    weekly_rules = [
        WeeklyRule(rule.weekday, parse_time(rule.start), parse_time(rule.end)) for rule in rules
    ]
    if field_errors := list(find_rule_errors(weekly_rules)):
        message = "; ".join(f"{error.field}: {error.code}" for error in field_errors)
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors)
    return weekly_rules


def format_rules(rules: Sequence[WeeklyRule]) -> list[ScheduleRule]:
    return [
        ScheduleRule(weekday=weekday, start=format_time(start_minute), end=format_time(end_minute))
        for weekday, start_minute, end_minute in sorted(rules)
    ]


def find_rule_errors(rules: Sequence[WeeklyRule]) -> Iterator[FieldError]:
    """Report an overlap on the rule that comes later in `rules`, which is the one just added."""
    for index, rule in enumerate(rules):
        earlier_rules = [other for other in rules[:index] if other.weekday == rule.weekday]
        if rule.end_minute <= rule.start_minute:
            yield FieldError(f"rules.{index}.end", FieldErrorCode.NOT_AFTER_START)
        elif any(has_overlap(rule, other) for other in earlier_rules):
            yield FieldError(f"rules.{index}.start", FieldErrorCode.OVERLAP)
        elif len(earlier_rules) == MAX_RULES_PER_WEEKDAY:
            yield FieldError("rules", FieldErrorCode.TOO_LONG)


def has_overlap(first: WeeklyRule, second: WeeklyRule) -> bool:
    return max(first.start_minute, second.start_minute) < min(first.end_minute, second.end_minute)


def parse_time(time_of_day: str) -> int:
    hours, minutes = time_of_day.split(":")
    return int(hours) * 60 + int(minutes)


def format_time(minute_of_day: int) -> str:
    hours, minutes = divmod(minute_of_day, 60)
    return f"{hours:02}:{minutes:02}"
