from datetime import date, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from foja.deadlines.calculator import calculate_deadline
from foja.deadlines.calendars import CalendarKey
from foja.deadlines.schemas import DayRole, DeadlineCalculation

# Written apart from the calculator's table, so that a typo in either one fails.
ARTICLE_19_DAYS = [
    "01-01",
    "02-05",
    "03-21",
    "05-01",
    "05-05",
    "09-14",
    "09-16",
    "10-12",
    "11-20",
    "12-25",
]

SEEDED = settings(derandomize=True, deadline=None, max_examples=200)


@st.composite
def generate_calculations(draw):
    notice_date = draw(st.dates(date(2020, 1, 1), date(2040, 12, 31)))
    return DeadlineCalculation(
        notice_date=notice_date,
        effective_after_days=draw(st.integers(0, 2)),
        day_count=draw(st.integers(1, 90)),
        calendar=draw(st.sampled_from(CalendarKey)),
        non_business_dates=draw(
            st.lists(st.dates(notice_date, notice_date + timedelta(days=60)), max_size=30)
        ),
    )


def list_business_days_after_notice(calculation):
    holidays = ARTICLE_19_DAYS if calculation.calendar == CalendarKey.AMPARO_ARTICLE_19 else []
    days = (calculation.notice_date + timedelta(days=offset) for offset in range(1, 366))
    return [
        day
        for day in days
        if day.isoweekday() <= 5
        and f"{day:%m-%d}" not in holidays
        and day not in calculation.non_business_dates
    ]


@SEEDED
@given(generate_calculations())
def test_counted_days_are_the_business_days_after_the_notice_takes_effect(calculation):
    business_days = list_business_days_after_notice(calculation)
    expected = business_days[calculation.effective_after_days :][: calculation.day_count]

    result = calculate_deadline(calculation)

    counted_days = [(day.day_number, day.date) for day in result.days if day.day_number]
    assert counted_days == list(enumerate(expected, start=1))
    assert result.due_date == expected[-1]


@SEEDED
@given(generate_calculations())
def test_a_day_is_skipped_exactly_when_the_calendar_lists_it(calculation):
    business_days = list_business_days_after_notice(calculation)

    _, *later_days = calculate_deadline(calculation).days

    assert [day.role == DayRole.SKIPPED for day in later_days] == [
        day.date not in business_days for day in later_days
    ]


@SEEDED
@given(generate_calculations())
def test_days_cover_every_date_from_notice_through_due_date(calculation):
    result = calculate_deadline(calculation)

    expected = range(calculation.notice_date.toordinal(), result.due_date.toordinal() + 1)
    assert [day.date.toordinal() for day in result.days] == list(expected)


@SEEDED
@given(generate_calculations())
def test_added_dates_never_make_the_due_date_earlier(calculation):
    baseline = calculation.model_copy(update={"non_business_dates": []})

    assert calculate_deadline(calculation).due_date >= calculate_deadline(baseline).due_date
