from datetime import timedelta

import pytest

from foja.models import AppointmentStatus, CaseStatus
from tests.clock import NOW, SUNDAY, format_local_time, parse_local_time
from tests.factories import create_appointment, create_case
from tests.http import get_item_values


async def list_titles(lawyer_api, **params):
    return get_item_values(await lawyer_api.get("/cases", params=params), "title")


@pytest.fixture
async def cases(session, client):
    for age_days, title, status in [
        (1, "Closed", CaseStatus.CLOSED),
        (2, "Newer", CaseStatus.OPEN),
        (3, "Older", CaseStatus.OPEN),
    ]:
        created_at = NOW - timedelta(days=age_days)
        await create_case(session, client, title=title, status=status, created_at=created_at)


@pytest.mark.parametrize("query", ["jose", "ÁNGEL", "munoz pension", "aliment"])
async def test_query_ignores_case_accents_and_word_order(lawyer_api, case, query):
    assert await list_titles(lawyer_api, query=query) == ["Pensión alimenticia"]


@pytest.mark.parametrize("query", ["%", "_", "\\", "\uff05", "munoz divorcio", "' OR 1=1 --"])
async def test_query_has_no_wildcards_and_requires_every_word(lawyer_api, case, query):
    assert await list_titles(lawyer_api, query=query) == []


@pytest.mark.parametrize(
    ("field", "value", "query"),
    [
        ("docketNumber", "1482/2026", "1482/2026"),
        ("court", "Juzgado Séptimo", "septimo"),
        ("opposingParty", "Textiles del Anáhuac", "anahuac"),
        ("practiceArea", "commercial", "mercantil"),
        ("practiceArea", "commercial", "commercial"),
    ],
)
async def test_query_matches_case_data(lawyer_api, case, field, value, query):
    await lawyer_api.patch(f"/cases/{case.id}", json={"version": 1, field: value})

    assert await list_titles(lawyer_api, query=query) == [case.title]


async def test_list_cases_omits_another_lawyers_cases(other_lawyer_api, case):
    response = await other_lawyer_api.get("/cases")

    assert response.json() == {"items": [], "nextCursor": None, "openCount": 0}


async def test_list_cases_sorts_open_first_then_newest(lawyer_api, cases):
    assert await list_titles(lawyer_api) == ["Newer", "Older", "Closed"]


async def test_list_cases_continues_after_cursor(lawyer_api, cases):
    first_page = (await lawyer_api.get("/cases", params={"limit": 1})).json()

    assert await list_titles(lawyer_api, cursor=first_page["nextCursor"]) == ["Older", "Closed"]


async def test_list_cases_filters_by_status(lawyer_api, cases):
    assert await list_titles(lawyer_api, status="closed") == ["Closed"]


async def test_open_count_ignores_filters(lawyer_api, cases):
    response = await lawyer_api.get("/cases", params={"status": "closed", "query": "closed"})

    assert response.json()["openCount"] == 2


async def test_next_appointment_is_the_soonest_future_pending_one(
    lawyer_api, session, lawyer, client, case
):
    for starts_at, status in [
        (parse_local_time("09:00", SUNDAY), AppointmentStatus.PENDING),
        (parse_local_time("09:00"), AppointmentStatus.CANCELED),
        (parse_local_time("11:00"), AppointmentStatus.PENDING),
        (parse_local_time("12:00"), AppointmentStatus.PENDING),
    ]:
        await create_appointment(
            session, lawyer, client=client, case_id=case.id, starts_at=starts_at, status=status
        )

    response = await lawyer_api.get("/cases")

    assert get_item_values(response, "nextAppointmentAt") == [format_local_time("11:00")]
