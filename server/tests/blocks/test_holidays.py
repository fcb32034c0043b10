import pytest

from foja.models import Locale


async def list_holidays(lawyer_api):
    return (await lawyer_api.get("/holidays")).json()["items"]


async def test_holidays_cover_next_365_days(lawyer_api):
    holidays = await list_holidays(lawyer_api)

    assert [holiday["date"] for holiday in holidays] == [
        "2027-03-15",
        "2027-05-01",
        "2027-09-16",
        "2027-11-15",
        "2027-12-25",
        "2028-01-01",
    ]


@pytest.mark.parametrize(
    ("locale", "expected_name"), [(Locale.ES, "Navidad"), (Locale.EN, "Christmas Day")]
)
async def test_holiday_names_follow_locale(lawyer_api, session, lawyer, locale, expected_name):
    lawyer.locale = locale
    await session.flush()

    names = {holiday["date"]: holiday["name"] for holiday in await list_holidays(lawyer_api)}

    assert names["2027-12-25"] == expected_name


async def test_holiday_is_blocked_after_blocking_its_range(lawyer_api):
    holiday = (await list_holidays(lawyer_api))[0]

    await lawyer_api.post(
        "/blocks", json={"startsAt": holiday["startsAt"], "endsAt": holiday["endsAt"]}
    )

    holidays = await list_holidays(lawyer_api)
    assert [item["date"] for item in holidays if item["isBlocked"]] == ["2027-03-15"]
