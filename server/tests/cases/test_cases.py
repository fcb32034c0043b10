import asyncio
from uuid import uuid4

import pytest

from tests.clock import (
    format_local_time,
    parse_local_time,
)
from tests.deadlines.factories import post_deadline
from tests.factories import create_appointment, create_case
from tests.hearings.factories import post_hearing
from tests.http import get_field_errors, get_item_values

CASE_DATA = {
    "title": "Despido injustificado",
    "notes": "Primera línea\nSegunda línea",
    "docketNumber": "1482/2026",
    "court": "Tribunal Laboral 4",
    "practiceArea": "labor",
    "opposingParty": "Inés D'Ávila & Hijos <Norte>, S.C.",
    "agreedFeeCentavos": 2_500_000,
}


async def post_case(lawyer_api, client, **overrides):
    payload = CASE_DATA | {"clientId": str(client.id)}
    return await lawyer_api.post("/cases", json=payload | overrides)


async def test_create_case_stores_every_field(lawyer_api, client):
    response = await post_case(lawyer_api, client)

    assert response.status_code == 201
    assert response.json().items() >= (CASE_DATA | {"status": "open", "version": 1}).items()


async def test_create_case_is_idempotent(lawyer_api, client):
    first = await post_case(lawyer_api, client, id=str(uuid4()))

    second = await post_case(lawyer_api, client, id=first.json()["id"])

    assert second.json() == first.json()


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("title", "   ", "too_short"),
        ("title", "a" * 121, "too_long"),
        ("title", None, "invalid"),
        pytest.param("notes", "a" * 50_001, "too_long", id="notes"),
        ("practiceArea", "astrology", "invalid"),
        ("agreedFeeCentavos", -1, "too_small"),
    ],
)
async def test_update_case_reports_an_invalid_field(lawyer_api, case, field, value, expected_code):
    response = await lawyer_api.patch(f"/cases/{case.id}", json={"version": 1, field: value})

    assert get_field_errors(response) == {field: expected_code}


async def test_update_case_keeps_omitted_fields(lawyer_api, client):
    case_id = (await post_case(lawyer_api, client)).json()["id"]

    response = await lawyer_api.patch(f"/cases/{case_id}", json={"version": 1, "status": "closed"})

    assert response.json().items() >= (CASE_DATA | {"status": "closed", "version": 2}).items()


async def test_update_case_clears_a_blank_field(lawyer_api, session, client):
    case = await create_case(session, client, court="Tribunal Laboral 4")

    response = await lawyer_api.patch(f"/cases/{case.id}", json={"version": 1, "court": " "})

    assert response.json()["court"] is None


async def test_concurrent_note_edits_give_one_conflict(lawyer_api, case):
    responses = await asyncio.gather(
        lawyer_api.patch(f"/cases/{case.id}", json={"version": 1, "notes": "Desde el celular"}),
        lawyer_api.patch(f"/cases/{case.id}", json={"version": 1, "notes": "Desde la tableta"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_get_case_embeds_the_client(lawyer_api, client, case):
    detail = (await lawyer_api.get(f"/cases/{case.id}")).json()

    expected = {"id": str(client.id), "email": client.email, "isFromDirectory": True}
    assert detail["client"].items() >= expected.items()


async def test_get_case_lists_only_linked_appointments(lawyer_api, session, lawyer, client, case):
    linked = await create_appointment(session, lawyer, client=client, case_id=case.id)
    await create_appointment(session, lawyer, client=client, starts_at=parse_local_time("12:00"))

    detail = (await lawyer_api.get(f"/cases/{case.id}")).json()

    assert [item["id"] for item in detail["appointments"]["items"]] == [str(linked.id)]


@pytest.mark.parametrize(
    ("field", "post_record"), [("hearings", post_hearing), ("deadlines", post_deadline)]
)
async def test_get_case_lists_only_its_court_dates(
    lawyer_api, session, client, case, field, post_record
):
    record = (await post_record(lawyer_api, case)).json()
    await post_record(lawyer_api, await create_case(session, client))

    detail = (await lawyer_api.get(f"/cases/{case.id}")).json()

    assert [item["id"] for item in detail[field]] == [record["id"]]


async def test_list_case_appointments_continues_after_cursor(
    lawyer_api, session, lawyer, client, case
):
    for starts_at in map(parse_local_time, ["09:00", "12:00"]):
        await create_appointment(
            session, lawyer, client=client, case_id=case.id, starts_at=starts_at
        )
    path = f"/cases/{case.id}/appointments"
    first_page = (await lawyer_api.get(path, params={"limit": 1})).json()

    response = await lawyer_api.get(path, params={"cursor": first_page["nextCursor"]})

    assert get_item_values(response, "startsAt") == [format_local_time("09:00")]
