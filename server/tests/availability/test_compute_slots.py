import json
from datetime import date, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import pytest

from foja.availability.calendar import BookingLimits, BusyKind, BusyPeriod, Calendar, WeeklyRule
from foja.availability.slots import compute_slots
from foja.schedule.rules import parse_time
from tests.clock import format_instant

CASES = json.loads(Path(__file__).with_name("slot_cases.json").read_text())
WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"]
NO_LIMITS = BookingLimits(
    minimum_notice=timedelta(),
    buffer=timedelta(),
    max_advance=timedelta.max,
    is_booking_paused=False,
)


def build_appointment_period(appointment):
    starts_at = datetime.fromisoformat(appointment["startsAt"])
    ends_at = starts_at + timedelta(minutes=appointment["durationMinutes"])
    return BusyPeriod(BusyKind.APPOINTMENT, starts_at, ends_at, uuid4())


def build_block_period(block):
    starts_at = datetime.fromisoformat(block["startsAt"])
    return BusyPeriod(BusyKind.BLOCK, starts_at, datetime.fromisoformat(block["endsAt"]), uuid4())


def build_calendar(case):
    weekday = WEEKDAYS.index(case["ruleWeekday"])
    appointments = [item for item in case["appointments"] if item["status"] != "canceled"]
    return Calendar(
        timezone=case["timezone"],
        slot_length=timedelta(minutes=case["slotMinutes"]),
        limits=NO_LIMITS,
        rules=[WeeklyRule(weekday, *map(parse_time, rule.split("-"))) for rule in case["rules"]],
        busy_periods=[
            *map(build_block_period, case["blocks"]),
            *map(build_appointment_period, appointments),
        ],
    )


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["id"])
def test_compute_slots_returns_expected_states(case):
    local_date = date.fromisoformat(case["date"])
    now = datetime.fromisoformat(case["now"])

    (day,) = compute_slots(
        build_calendar(case), first_date=local_date, last_date=local_date, now=now
    )

    actual = [(format_instant(slot.starts_at), slot.state) for slot in day.slots]
    assert actual == list(case["expectedSlots"].items())
