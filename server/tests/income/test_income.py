from datetime import datetime, timedelta

import pytest

from foja.models import AppointmentStatus
from tests.clock import NOW
from tests.factories import create_appointment
from tests.http import get_field_errors, get_item_values
from tests.income.factories import create_completed_appointment
from tests.payments.factories import post_payment


async def get_income(lawyer_api, **params):
    return (await lawyer_api.get("/income", params=params)).raise_for_status().json()


def get_figures(income):
    return income["totalCentavos"], income["appointmentCount"], income["averageCentavos"]


async def create_february_fees(session, lawyer, fees):
    for day, fee in enumerate(fees, start=2):
        await create_completed_appointment(
            session, lawyer, f"2027-02-0{day}T18:00Z", fee_centavos=fee
        )


@pytest.mark.parametrize(
    ("fees", "expected"),
    [
        ([], (0, 0, 0)),
        ([50_000, 75_050, 0], (125_050, 3, 41_683)),
        ([50_000, 50_001], (100_001, 2, 50_001)),
    ],
)
async def test_income_has_total_count_and_half_up_average(
    lawyer_api, session, lawyer, fees, expected
):
    await create_february_fees(session, lawyer, fees)

    assert get_figures(await get_income(lawyer_api, period="this_month")) == expected


@pytest.mark.parametrize("status", [AppointmentStatus.PENDING, AppointmentStatus.CANCELED])
async def test_income_omits_appointments_that_are_not_completed(
    lawyer_api, session, lawyer, status
):
    await create_appointment(session, lawyer, starts_at=NOW - timedelta(days=1), status=status)

    assert get_figures(await get_income(lawyer_api)) == (0, 0, 0)


async def test_income_omits_another_lawyers_money(lawyer_api, other_lawyer_api, session, lawyer):
    await post_payment(lawyer_api, await create_completed_appointment(session, lawyer))

    income = await get_income(other_lawyer_api)

    assert (income["totalCentavos"], income["collectedCentavos"], income["items"]) == (0, 0, [])


@pytest.mark.parametrize(
    ("completed_at", "now", "period", "expected_count"),
    [
        ("2027-02-01T05:30Z", "2027-02-07T18:00Z", "last_month", 1),
        ("2027-02-01T05:30Z", "2027-02-07T18:00Z", "this_month", 0),
        ("2027-02-01T06:00Z", "2027-02-07T18:00Z", "last_month", 0),
        ("2027-02-01T06:00Z", "2027-02-07T18:00Z", "this_month", 1),
        ("2028-01-01T01:00Z", "2028-01-15T18:00Z", "last_month", 1),
        ("2028-01-01T01:00Z", "2028-01-15T18:00Z", "year_to_date", 0),
        ("2027-01-01T06:00Z", "2028-01-01T05:00Z", "year_to_date", 1),
    ],
)
async def test_periods_follow_the_lawyers_calendar(
    lawyer_api, session, lawyer, clock, completed_at, now, period, expected_count
):
    await create_completed_appointment(session, lawyer, completed_at)
    clock.set_time(datetime.fromisoformat(now))

    income = await get_income(lawyer_api, period=period)

    assert income["appointmentCount"] == len(income["items"]) == expected_count


async def test_month_boundary_follows_the_lawyers_timezone(lawyer_api, session, lawyer):
    lawyer.timezone = "America/Tijuana"
    await create_completed_appointment(session, lawyer, "2027-02-01T07:30Z")

    assert (await get_income(lawyer_api, month="2027-01"))["appointmentCount"] == 1


async def test_month_opens_any_month(lawyer_api):
    income = await get_income(lawyer_api, month="2024-02")

    assert (income["startDate"], income["endDate"]) == ("2024-02-01", "2024-02-29")


async def test_monthly_totals_end_with_the_period(lawyer_api, session, lawyer):
    for completed_at in ("2026-07-31T18:00Z", "2026-08-01T18:00Z", "2027-02-01T05:30Z"):
        await create_completed_appointment(session, lawyer, completed_at)

    income = await get_income(lawyer_api, period="last_month")

    assert [(total["month"], total["totalCentavos"]) for total in income["monthlyTotals"]] == [
        ("2026-08", 80_000),
        ("2026-09", 0),
        ("2026-10", 0),
        ("2026-11", 0),
        ("2026-12", 0),
        ("2027-01", 80_000),
    ]


async def test_totals_cover_the_period_on_every_page(lawyer_api, session, lawyer):
    await create_february_fees(session, lawyer, [100, 200, 300])
    first_page = await get_income(lawyer_api, limit=2)

    last_page = await get_income(lawyer_api, cursor=first_page["nextCursor"])

    assert [item["feeCentavos"] for item in last_page["items"]] == [100]
    assert get_figures(last_page) == get_figures(first_page) == (600, 3, 200)


async def test_collected_follows_the_payment_date(lawyer_api, session, lawyer):
    appointment = await create_completed_appointment(session, lawyer, "2027-01-20T18:00Z")
    await post_payment(lawyer_api, appointment, paidOn="2027-01-31", amountCentavos=30_000)
    await post_payment(lawyer_api, appointment, paidOn="2027-02-01", amountCentavos=50_000)

    income = await get_income(lawyer_api, period="this_month")

    assert (income["totalCentavos"], income["collectedCentavos"]) == (0, 50_000)


async def test_collected_payments_are_listed_latest_first(lawyer_api, case):
    for paid_on in ("2027-02-01", "2027-01-31", "2027-02-06"):
        await post_payment(lawyer_api, case, paidOn=paid_on)

    response = await lawyer_api.get("/income/payments")

    assert get_item_values(response, "paidOn") == ["2027-02-06", "2027-02-01"]


@pytest.mark.parametrize(
    "params",
    [{"month": "2027-13"}, {"month": "0000-01"}, {"month": "2027-01", "period": "this_month"}],
)
async def test_invalid_month_returns_422(lawyer_api, params):
    assert get_field_errors(await lawyer_api.get("/income", params=params)) == {"month": "invalid"}
