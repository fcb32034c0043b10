import asyncio
from uuid import uuid4

import pytest

from foja.models import (
    AppointmentStatus,
    CancellationType,
)
from tests.clock import (
    format_local_time,
    parse_local_time,
)
from tests.factories import create_appointment, create_case, create_client
from tests.http import get_error, get_field_errors, get_item_values

PAYLOAD = {"fullName": "  Héctor   Salgado ", "phone": "(56) 5550-0142", "email": ""}


async def test_create_client_normalizes_typed_input(lawyer_api):
    response = await lawyer_api.post("/clients", json=PAYLOAD)

    expected = {
        "fullName": "Héctor Salgado",
        "phone": "+525655500142",
        "email": None,
        "isFromDirectory": False,
    }
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


async def test_create_client_reports_each_invalid_field(lawyer_api):
    response = await lawyer_api.post("/clients", json={"fullName": "H", "phone": "5550"})

    assert get_field_errors(response) == {"fullName": "too_short", "phone": "invalid_phone"}


async def test_create_client_does_not_merge_by_phone(lawyer_api):
    first = await lawyer_api.post("/clients", json=PAYLOAD)

    second = await lawyer_api.post("/clients", json=PAYLOAD)

    assert second.json()["id"] != first.json()["id"]


async def test_create_client_is_idempotent(lawyer_api):
    payload = PAYLOAD | {"id": str(uuid4())}

    first, second = await asyncio.gather(
        lawyer_api.post("/clients", json=payload), lawyer_api.post("/clients", json=payload)
    )

    assert (first.status_code, first.json()) == (201, second.json())


async def test_update_client_keeps_omitted_fields(lawyer_api, client):
    response = await lawyer_api.patch(f"/clients/{client.id}", json={"version": 1, "city": "León"})

    expected = {"version": 2, "city": "León", "email": client.email, "fullName": client.full_name}
    assert response.json().items() >= expected.items()


async def test_update_client_clears_a_null_field(lawyer_api, client):
    response = await lawyer_api.patch(f"/clients/{client.id}", json={"version": 1, "email": None})

    assert response.json()["email"] is None


async def test_renamed_client_is_found_by_the_new_name(lawyer_api, client, case):
    await lawyer_api.patch(f"/clients/{client.id}", json={"version": 1, "fullName": "Óscar Peña"})

    response = await lawyer_api.get("/cases", params={"query": "oscar"})

    assert get_item_values(response, "id") == [str(case.id)]


async def test_update_client_returns_409_for_an_outdated_version(lawyer_api, client):
    response = await lawyer_api.patch(f"/clients/{client.id}", json={"version": 0, "city": "León"})

    assert get_error(response) == (409, "version_conflict")


async def test_get_client_lists_only_their_cases(lawyer_api, session, lawyer, client, case):
    await create_case(session, await create_client(session, lawyer))

    detail = (await lawyer_api.get(f"/clients/{client.id}")).json()

    assert [item["id"] for item in detail["cases"]] == [str(case.id)]


async def test_get_client_counts_only_no_shows(lawyer_api, session, lawyer, client):
    for cancellation_type in CancellationType:
        await create_appointment(
            session,
            lawyer,
            client=client,
            status=AppointmentStatus.CANCELED,
            cancellation_type=cancellation_type,
        )

    detail = (await lawyer_api.get(f"/clients/{client.id}")).json()

    assert (detail["noShowCount"], len(detail["appointments"]["items"])) == (1, 2)


@pytest.mark.usefixtures("appointment")
async def test_list_client_appointments_sorts_latest_first(lawyer_api, session, lawyer, client):
    for start in ("09:00", "12:00"):
        await create_appointment(session, lawyer, client=client, starts_at=parse_local_time(start))

    response = await lawyer_api.get(f"/clients/{client.id}/appointments")

    assert get_item_values(response, "startsAt") == [
        format_local_time("12:00"),
        format_local_time("09:00"),
    ]
