import pytest

from tests.factories import create_client
from tests.http import get_field_errors, get_item_values


@pytest.fixture(autouse=True)
async def clients(session, lawyer, other_lawyer):
    await create_client(session, lawyer, full_name="José Ángel Muñoz", phone="+525655500142")
    await create_client(session, lawyer, full_name="Inés D'Ávila & Hijos <Norte>, S.C.")
    await create_client(session, lawyer, full_name="Álvaro Ruiz", phone="+16195550142")
    await create_client(session, other_lawyer, full_name="José Pérez", phone="+525655500142")


async def list_first_names(lawyer_api, **params):
    response = await lawyer_api.get("/clients", params=params)
    return [name.split()[0] for name in get_item_values(response, "fullName")]


async def test_list_clients_sorts_names_without_accents(lawyer_api):
    assert await list_first_names(lawyer_api) == ["Álvaro", "Inés", "José"]


async def test_list_clients_continues_after_cursor(lawyer_api):
    first_page = (await lawyer_api.get("/clients", params={"limit": 2})).json()

    assert await list_first_names(lawyer_api, cursor=first_page["nextCursor"]) == ["José"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("jose", ["José"]),
        ("MUÑOZ  ángel", ["José"]),
        ("Jose\u0301", ["José"]),
        ("davila", ["Inés"]),
        ("d\u2019ávila sc", ["Inés"]),
        ("(56) 5550-0142", ["José"]),
        ("jose ruiz", []),
        ("  ", ["Álvaro", "Inés", "José"]),
    ],
)
async def test_query_matches_names_and_phones(lawyer_api, query, expected):
    assert await list_first_names(lawyer_api, query=query) == expected


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("(56) 5550-0142", ["José"]),
        ("+52 1 56 5550 0142", ["José"]),
        ("+1 619 555 0142", ["Álvaro"]),
        ("56 5550", []),
        ("", []),
    ],
)
async def test_phone_matches_the_normalized_number(lawyer_api, phone, expected):
    assert await list_first_names(lawyer_api, phone=phone) == expected


async def test_query_with_nul_returns_422(lawyer_api):
    response = await lawyer_api.get("/clients", params={"query": "jo\x00se"})

    assert get_field_errors(response) == {"query": "invalid"}


async def test_cursor_skips_no_name_with_decomposed_characters(lawyer_api, session, lawyer):
    for full_name in ("Kim 민수", "Kim 서연"):
        await create_client(session, lawyer, full_name=full_name)
    first_page = (await lawyer_api.get("/clients", params={"query": "kim", "limit": 1})).json()

    response = await lawyer_api.get("/clients", params={"cursor": first_page["nextCursor"]})

    assert get_item_values(response, "fullName") == ["Kim 서연"]
