import pytest

from tests.deadlines.factories import build_calculation
from tests.http import get_field_errors, get_item_values


async def calculate_deadline(lawyer_api, **overrides):
    return await lawyer_api.post("/deadlines/calculate", json=build_calculation(**overrides))


# Model-computed from arts. 19, 22 and 31 of the Ley de Amparo. No lawyer has reviewed them.
@pytest.mark.parametrize(
    ("notice_date", "effective_after_days", "day_count", "added_dates", "expected"),
    [
        ("2027-01-28", 1, 10, [], "2027-02-15"),
        ("2027-01-28", 1, 10, ["2027-02-01"], "2027-02-16"),
        ("2027-01-28", 0, 10, ["2027-02-01"], "2027-02-15"),
        ("2027-09-10", 1, 5, [], "2027-09-22"),
    ],
)
async def test_amparo_due_date(
    lawyer_api, notice_date, effective_after_days, day_count, added_dates, expected
):
    response = await calculate_deadline(
        lawyer_api,
        noticeDate=notice_date,
        effectiveAfterDays=effective_after_days,
        dayCount=day_count,
        nonBusinessDates=added_dates,
    )

    assert response.json()["dueDate"] == expected


async def test_weekends_only_counts_holidays(lawyer_api):
    response = await calculate_deadline(lawyer_api, calendar="weekends_only")

    assert response.json()["dueDate"] == "2027-02-12"


async def test_calculation_explains_every_day(lawyer_api):
    response = await calculate_deadline(
        lawyer_api,
        noticeDate="2027-02-02",
        effectiveAfterDays=2,
        dayCount=2,
        nonBusinessDates=["2027-02-09"],
    )

    assert [tuple(day.values()) for day in response.json()["days"]] == [
        ("2027-02-02", "notice", None, None),
        ("2027-02-03", "waiting", None, None),
        ("2027-02-04", "effective", None, None),
        ("2027-02-05", "skipped", None, "constitution_day"),
        ("2027-02-06", "skipped", None, "weekend"),
        ("2027-02-07", "skipped", None, "weekend"),
        ("2027-02-08", "counted", 1, None),
        ("2027-02-09", "skipped", None, "added_by_lawyer"),
        ("2027-02-10", "counted", 2, None),
    ]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("effectiveAfterDays", 3, "too_large"),
        ("dayCount", 0, "too_small"),
        ("dayCount", 366, "too_large"),
        ("noticeDate", "2027-02-30", "invalid"),
        ("noticeDate", "9999-12-31", "invalid"),
    ],
)
async def test_calculation_reports_an_invalid_field(lawyer_api, field, value, expected_code):
    response = await calculate_deadline(lawyer_api, **{field: value})

    assert get_field_errors(response) == {field: expected_code}


async def test_calendars_name_their_legal_source(lawyer_api):
    response = await lawyer_api.get("/deadline-calendars")

    assert get_item_values(response, "legalSource") == [None, "Ley de Amparo, art. 19"]
