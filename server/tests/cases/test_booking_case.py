import pytest

from foja.cases.service import resolve_booking_case
from foja.models import CaseFile, CaseStatus, Locale
from tests.clock import NOW
from tests.factories import create_case


async def resolve_case_id(session, lawyer, client):
    return await resolve_booking_case(session, lawyer=lawyer, client_id=client.id, now=NOW)


async def test_booking_joins_the_only_open_case(session, lawyer, client, case):
    await create_case(session, client, status=CaseStatus.CLOSED)

    assert await resolve_case_id(session, lawyer, client) == case.id


async def test_booking_stays_unlinked_with_several_open_cases(session, lawyer, client, case):
    await create_case(session, client)

    assert await resolve_case_id(session, lawyer, client) is None


@pytest.mark.parametrize(
    ("locale", "expected_title"),
    [(Locale.ES, "Consulta inicial"), (Locale.EN, "Initial consultation")],
)
async def test_booking_creates_a_case_without_an_open_one(
    session, lawyer, client, locale, expected_title
):
    lawyer.locale = locale

    case_id = await resolve_case_id(session, lawyer, client)

    assert (await session.get_one(CaseFile, case_id)).title == expected_title
