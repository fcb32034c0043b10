import asyncio
from uuid import uuid4

import pytest

from tests.factories import create_appointment, create_case
from tests.http import get_error, get_field_errors
from tests.payments.factories import get_balance, post_payment


@pytest.fixture
async def case(session, client):
    return await create_case(session, client, agreed_fee_centavos=100_000)


@pytest.fixture
async def payment_path(lawyer_api, case):
    return f"/payments/{(await post_payment(lawyer_api, case)).json()['id']}"


async def test_get_payment_names_its_case_and_client(lawyer_api, client, case, payment_path):
    response = await lawyer_api.get(payment_path)

    expected = {"caseTitle": case.title, "clientName": client.full_name, "amountCentavos": 30_000}
    assert response.json().items() >= expected.items()


@pytest.mark.parametrize(("amount", "expected_owed"), [(30_000, 70_000), (120_000, 0)])
async def test_payment_reduces_the_case_balance(lawyer_api, case, amount, expected_owed):
    await post_payment(lawyer_api, case, amountCentavos=amount)

    detail = (await lawyer_api.get(f"/cases/{case.id}")).json()

    assert (detail["paidCentavos"], detail["owedCentavos"]) == (amount, expected_owed)


async def test_payment_does_not_change_the_case_version(lawyer_api, case, payment_path):
    assert (await get_balance(lawyer_api, case))["version"] == 1


async def test_repeated_request_counts_once(lawyer_api, case):
    first = await post_payment(lawyer_api, case, id=str(uuid4()))

    second = await post_payment(lawyer_api, case, id=first.json()["id"])

    assert (await get_balance(lawyer_api, case))["payments"] == [second.json()]


async def test_concurrent_payments_all_count(lawyer_api, case):
    await asyncio.gather(*(post_payment(lawyer_api, case, amountCentavos=100) for _ in range(5)))

    assert (await get_balance(lawyer_api, case))["paidCentavos"] == 500


async def test_correction_updates_the_balance(lawyer_api, case, payment_path):
    await lawyer_api.patch(payment_path, json={"version": 1, "amountCentavos": 3_000})

    assert (await get_balance(lawyer_api, case))["owedCentavos"] == 97_000


async def test_deletion_restores_the_balance(lawyer_api, case, payment_path):
    await lawyer_api.delete(payment_path)

    assert (await get_balance(lawyer_api, case))["owedCentavos"] == 100_000


async def test_correction_returns_409_for_an_outdated_version(lawyer_api, payment_path):
    response = await lawyer_api.patch(payment_path, json={"version": 0, "method": "cash"})

    assert get_error(response) == (409, "version_conflict")


async def test_refused_correction_changes_nothing(lawyer_api, payment_path):
    expected = (await lawyer_api.get(payment_path)).json()

    response = await lawyer_api.patch(payment_path, json={"version": 1, "paidOn": "2027-02-08"})

    assert get_field_errors(response) == {"paidOn": "too_large"}
    assert (await lawyer_api.get(payment_path)).json() == expected


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"amountCentavos": 0}, {"amountCentavos": "too_small"}),
        ({"amountCentavos": 10.5}, {"amountCentavos": "invalid"}),
        ({"paidOn": "2027-02-08"}, {"paidOn": "too_large"}),
        ({"caseId": None}, {"body": "invalid"}),
        ({"appointmentId": str(uuid4())}, {"body": "invalid"}),
    ],
)
async def test_create_payment_reports_invalid_input(lawyer_api, case, overrides, expected):
    assert get_field_errors(await post_payment(lawyer_api, case, **overrides)) == expected


async def test_appointment_payment_counts_toward_its_case(
    lawyer_api, session, lawyer, client, case, payment_path
):
    appointment = await create_appointment(session, lawyer, client=client, case_id=case.id)

    await post_payment(lawyer_api, appointment, amountCentavos=5_000)

    balance = await get_balance(lawyer_api, case)
    assert (balance["owedCentavos"], len(balance["payments"])) == (65_000, 2)


async def test_payment_follows_a_relinked_appointment(lawyer_api, session, lawyer, client, case):
    new_case = await create_case(session, client)
    appointment = await create_appointment(session, lawyer, client=client, case_id=case.id)
    await post_payment(lawyer_api, appointment)

    await lawyer_api.patch(
        f"/appointments/{appointment.id}", json={"version": 1, "caseId": str(new_case.id)}
    )

    assert (await get_balance(lawyer_api, case))["paidCentavos"] == 0
    assert (await get_balance(lawyer_api, new_case))["paidCentavos"] == 30_000
