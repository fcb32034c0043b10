import pytest

from foja.models import CaseStatus
from tests.factories import create_case
from tests.income.factories import create_completed_appointment
from tests.payments.factories import post_payment


async def get_debts(lawyer_api, **params):
    return (await lawyer_api.get("/income/owed", params=params)).raise_for_status().json()


@pytest.fixture
async def unpaid_appointment(session, lawyer, client, case):
    return await create_completed_appointment(
        session, lawyer, client=client, case_id=case.id, is_marked_unpaid=True
    )


async def test_unpaid_appointment_is_owed_less_its_payments(lawyer_api, client, unpaid_appointment):
    await post_payment(lawyer_api, unpaid_appointment, amountCentavos=30_000)

    (debt,) = (await get_debts(lawyer_api))["items"]

    expected = {
        "appointmentId": str(unpaid_appointment.id),
        "clientName": client.full_name,
        "owedCentavos": 50_000,
    }
    assert debt.items() >= expected.items()


async def test_agreed_fee_replaces_the_debts_of_its_appointments(
    lawyer_api, case, unpaid_appointment
):
    await lawyer_api.patch(f"/cases/{case.id}", json={"version": 1, "agreedFeeCentavos": 500_000})

    (debt,) = (await get_debts(lawyer_api))["items"]

    expected = {"caseId": str(case.id), "appointmentId": None, "owedCentavos": 500_000}
    assert debt.items() >= expected.items()


async def test_unmarked_appointment_is_not_a_debt(lawyer_api, session, lawyer):
    await create_completed_appointment(session, lawyer)

    assert await get_debts(lawyer_api) == {"items": [], "nextCursor": None, "totalCentavos": 0}


async def test_overpayment_does_not_offset_another_debt(
    lawyer_api, session, client, unpaid_appointment
):
    overpaid_case = await create_case(session, client, agreed_fee_centavos=10_000)
    await post_payment(lawyer_api, overpaid_case, amountCentavos=30_000)

    assert (await get_debts(lawyer_api))["totalCentavos"] == 80_000


async def test_closed_case_is_still_owed(lawyer_api, session, client):
    await create_case(session, client, agreed_fee_centavos=10_000, status=CaseStatus.CLOSED)

    assert (await get_debts(lawyer_api))["totalCentavos"] == 10_000


async def test_debts_are_paged_largest_first_with_the_full_total(
    lawyer_api, session, client, unpaid_appointment
):
    for agreed_fee in (10_000, 90_000):
        await create_case(session, client, agreed_fee_centavos=agreed_fee)
    first_page = await get_debts(lawyer_api, limit=1)

    last_page = await get_debts(lawyer_api, cursor=first_page["nextCursor"])

    assert [debt["owedCentavos"] for debt in last_page["items"]] == [80_000, 10_000]
    assert last_page["totalCentavos"] == 180_000


async def test_debts_omit_another_lawyers_clients(
    other_lawyer_api, session, client, unpaid_appointment
):
    await create_case(session, client, agreed_fee_centavos=10_000)

    assert (await get_debts(other_lawyer_api))["items"] == []
