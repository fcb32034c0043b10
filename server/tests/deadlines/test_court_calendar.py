from datetime import timedelta

import pytest

from tests.deadlines.factories import build_calculation, post_deadline
from tests.factories import create_case, create_client


async def get_court_calendar(lawyer_api, case):
    return (await lawyer_api.get(f"/cases/{case.id}/court-calendar")).raise_for_status().json()


async def save_added_dates(lawyer_api, case, dates):
    response = await post_deadline(
        lawyer_api, case, calculation=build_calculation(nonBusinessDates=dates)
    )
    response.raise_for_status()


@pytest.mark.parametrize(
    ("practice_area", "expected"), [("amparo", "amparo_article_19"), ("labor", "weekends_only")]
)
async def test_default_calendar_follows_the_practice_area(
    lawyer_api, session, client, practice_area, expected
):
    case = await create_case(session, client, practice_area=practice_area)

    assert (await get_court_calendar(lawyer_api, case))["calendar"] == expected


@pytest.mark.parametrize(
    ("first_court", "second_court", "expected"),
    [
        ("Juzgado Séptimo", "juzgado septimo", ["2027-02-01"]),
        ("Juzgado Séptimo", "Juzgado Octavo", []),
        (None, None, []),
    ],
)
async def test_added_dates_are_shared_only_within_a_court(
    lawyer_api, session, client, first_court, second_court, expected
):
    first_case = await create_case(session, client, court=first_court)
    second_case = await create_case(session, client, court=second_court)
    await save_added_dates(lawyer_api, first_case, ["2027-02-01"])

    assert (await get_court_calendar(lawyer_api, second_case))["nonBusinessDates"] == expected


async def test_added_dates_are_not_shared_with_another_lawyer(
    lawyer_api, other_lawyer_api, session, client, other_lawyer
):
    case = await create_case(session, client, court="Juzgado 7")
    other_case = await create_case(
        session, await create_client(session, other_lawyer), court="Juzgado 7"
    )
    await save_added_dates(lawyer_api, case, ["2027-02-01"])

    assert (await get_court_calendar(other_lawyer_api, other_case))["nonBusinessDates"] == []


async def test_removed_date_is_not_suggested_again(lawyer_api, case, clock):
    await save_added_dates(lawyer_api, case, ["2027-02-01", "2027-02-02"])
    clock.advance_time(timedelta(minutes=1))
    await save_added_dates(lawyer_api, case, ["2027-02-02"])

    assert (await get_court_calendar(lawyer_api, case))["nonBusinessDates"] == ["2027-02-02"]
