import pytest

from tests.calendars import get_appointment
from tests.http import get_error, get_field_errors


def build_rule(start, end, weekday=1):
    return {"weekday": weekday, "start": start, "end": end}


async def put_schedule(lawyer_api, **overrides):
    payload = {
        "version": 1,
        "slotMinutes": 45,
        "feeCentavos": 75_050,
        "modes": ["in_person", "video"],
        "rules": [build_rule("09:00", "13:00")],
    }
    return await lawyer_api.put("/schedule", json=payload | overrides)


async def test_new_lawyer_has_default_schedule(lawyer_api):
    response = await lawyer_api.get("/schedule")

    assert response.json() == {
        "version": 1,
        "slotMinutes": 60,
        "feeCentavos": 0,
        "modes": ["in_person"],
        "rules": [],
        "timezone": "America/Mexico_City",
        "minimumNoticeMinutes": 0,
        "bufferMinutes": 0,
        "maxAdvanceDays": 90,
        "isBookingPaused": False,
    }


async def test_update_schedule_stores_every_field(lawyer_api, working_hours):
    values = {
        "slotMinutes": 30,
        "feeCentavos": 10_000_000,
        "modes": ["video"],
        "rules": [build_rule("00:00", "24:00", weekday=0)],
        "timezone": "America/Tijuana",
        "minimumNoticeMinutes": 120,
        "bufferMinutes": 15,
        "maxAdvanceDays": 30,
        "isBookingPaused": True,
    }

    response = await put_schedule(lawyer_api, **values)

    assert response.json() == values | {"version": 2}
    assert (await lawyer_api.get("/schedule")).json() == response.json()


async def test_update_schedule_keeps_omitted_limits(lawyer_api):
    await put_schedule(lawyer_api, bufferMinutes=15)

    response = await put_schedule(lawyer_api, version=2)

    assert response.json()["bufferMinutes"] == 15


async def test_update_schedule_sorts_rules_that_touch(lawyer_api):
    morning, afternoon = build_rule("09:00", "13:00"), build_rule("13:00", "15:00")

    response = await put_schedule(lawyer_api, rules=[afternoon, morning])

    assert response.json()["rules"] == [morning, afternoon]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        (
            {"rules": [build_rule("09:00", "13:00"), build_rule("12:00", "15:00")]},
            {"rules.1.start": "overlap"},
        ),
        ({"rules": [build_rule("13:00", "13:00")]}, {"rules.0.end": "not_after_start"}),
        ({"rules": [build_rule("24:00", "24:00")]}, {"rules.0.start": "invalid"}),
        ({"rules": [build_rule("09:00", "13:00", weekday=7)]}, {"rules.0.weekday": "too_large"}),
        (
            {"rules": [build_rule(f"{hour:02}:00", f"{hour:02}:30") for hour in range(11)]},
            {"rules": "too_long"},
        ),
        ({"slotMinutes": 20}, {"slotMinutes": "invalid"}),
        ({"slotMinutes": 195}, {"slotMinutes": "too_large"}),
        ({"feeCentavos": -1}, {"feeCentavos": "too_small"}),
        ({"feeCentavos": 10_000_001}, {"feeCentavos": "too_large"}),
        ({"modes": []}, {"modes": "too_short"}),
        ({"timezone": "Mexico"}, {"timezone": "invalid"}),
        ({"bufferminutes": 15}, {"bufferminutes": "unknown_field"}),
    ],
)
async def test_update_schedule_returns_field_errors(lawyer_api, overrides, expected):
    response = await put_schedule(lawyer_api, **overrides)

    assert get_field_errors(response) == expected


async def test_refused_update_saves_nothing(lawyer_api, working_hours):
    before = (await lawyer_api.get("/schedule")).json()

    await put_schedule(lawyer_api, rules=[*before["rules"], build_rule("12:00", "15:00")])

    assert (await lawyer_api.get("/schedule")).json() == before


async def test_update_schedule_returns_409_for_outdated_version(lawyer_api):
    await put_schedule(lawyer_api)

    response = await put_schedule(lawyer_api)

    assert get_error(response) == (409, "version_conflict")


async def test_update_schedule_leaves_existing_appointment_unchanged(lawyer_api, appointment):
    before = await get_appointment(lawyer_api, appointment)

    await put_schedule(lawyer_api)

    assert await get_appointment(lawyer_api, appointment) == before


async def test_update_schedule_leaves_another_lawyers_rules(
    lawyer_api, other_lawyer_api, working_hours
):
    await put_schedule(other_lawyer_api, rules=[])

    assert (await lawyer_api.get("/schedule")).json()["rules"] == [build_rule("09:00", "13:00")]
