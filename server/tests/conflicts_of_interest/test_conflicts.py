import pytest

from foja.models import CaseStatus
from tests.factories import create_case, create_client


async def find_conflicts(lawyer_api, name):
    return (await lawyer_api.get("/conflicts-of-interest", params={"name": name})).json()


@pytest.mark.parametrize(
    ("client_name", "name", "expected_count"),
    [
        ("José Ángel Muñoz", "MUNOZ, Jose Angel", 1),
        ("José Ángel Muñoz", "Sr. José Muñoz", 1),
        ("José Ángel Muñoz", "José Ángel Muñoz Rivas y otros", 1),
        ("Textiles del Anáhuac, S.A. de C.V.", "Textiles Anahuac SA de CV", 1),
        ("Zentrika, S. de R.L.", "Zéntrika", 1),
        ("José Ángel Muñoz", "Muñoz", 0),
        ("José Ángel Muñoz", "José Ángel Pérez", 0),
        ("Ana Mar", "Mariana Márquez", 0),
        ("Aceros del Norte, S.A. de C.V.", "S.A. de C.V.", 0),
        ("José Ángel Muñoz", "%", 0),
    ],
)
async def test_name_matches_clients(lawyer_api, session, lawyer, client_name, name, expected_count):
    await create_client(session, lawyer, full_name=client_name)

    conflicts = await find_conflicts(lawyer_api, name)

    assert len(conflicts["clients"]) == expected_count


async def test_name_matches_the_opposing_party_of_a_closed_case(lawyer_api, session, client):
    case = await create_case(
        session, client, opposing_party="Verónica Lira", status=CaseStatus.CLOSED
    )

    conflicts = await find_conflicts(lawyer_api, "veronica lira campos")

    assert [item["id"] for item in conflicts["cases"]] == [str(case.id)]


async def test_name_does_not_match_another_lawyers_records(other_lawyer_api, session, client):
    await create_case(session, client, opposing_party=client.full_name)

    assert await find_conflicts(other_lawyer_api, client.full_name) == {"clients": [], "cases": []}


async def test_case_is_saved_with_a_warning_when_it_opposes_a_client(
    lawyer_api, session, lawyer, case
):
    opponent = await create_client(session, lawyer, full_name="Verónica Lira")

    response = await lawyer_api.patch(
        f"/cases/{case.id}", json={"version": 1, "opposingParty": "Veronica Lira"}
    )

    assert response.json()["conflictingClients"] == [
        {"id": str(opponent.id), "fullName": "Verónica Lira"}
    ]


async def test_client_is_saved_with_a_warning_when_a_case_opposes_them(lawyer_api, session, client):
    case = await create_case(session, client, opposing_party="Verónica Lira")

    response = await lawyer_api.post("/clients", json={"fullName": "Verónica Lira Campos"})

    assert [item["id"] for item in response.json()["opposingCases"]] == [str(case.id)]


async def test_get_case_warns_when_another_case_opposes_its_client(
    lawyer_api, session, lawyer, client, case
):
    other_client = await create_client(session, lawyer, full_name="Verónica Lira")
    opposing_case = await create_case(session, other_client, opposing_party=client.full_name)

    detail = (await lawyer_api.get(f"/cases/{case.id}")).json()

    assert [item["id"] for item in detail["opposingCases"]] == [str(opposing_case.id)]
