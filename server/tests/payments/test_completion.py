import pytest

from tests.calendars import post_action
from tests.clock import parse_local_time
from tests.factories import create_appointment, create_case
from tests.http import get_error
from tests.income.factories import create_completed_appointment
from tests.payments.factories import get_balance, post_payment


@pytest.fixture(autouse=True)
def set_time_after_appointment(clock):
    # Already Tuesday in UTC.
    clock.set_time(parse_local_time("19:00"))


async def complete_appointment(lawyer_api, appointment, **payment):
    response = await post_action(lawyer_api, appointment, "complete", payment=payment or None)
    response.raise_for_status()
    return await get_balance(lawyer_api, appointment)


async def patch_unpaid_mark(lawyer_api, appointment, *, version, is_marked_unpaid):
    payload = {"version": version, "isMarkedUnpaid": is_marked_unpaid}
    return await lawyer_api.patch(f"/appointments/{appointment.id}/balance", json=payload)


async def test_paid_records_the_fee_on_the_local_date(lawyer_api, appointment):
    balance = await complete_appointment(lawyer_api, appointment, status="paid", method="cash")

    (payment,) = balance["payments"]
    expected = {"paidOn": "2027-02-08", "amountCentavos": 80_000, "method": "cash"}
    assert payment.items() >= expected.items()


async def test_paid_records_only_what_a_prepayment_left(lawyer_api, appointment):
    await post_payment(lawyer_api, appointment, amountCentavos=30_000)

    balance = await complete_appointment(lawyer_api, appointment, status="paid")

    assert [payment["amountCentavos"] for payment in balance["payments"]] == [50_000, 30_000]


@pytest.mark.parametrize("status", ["paid", "unpaid"])
@pytest.mark.parametrize(("fee", "agreed_fee"), [(0, None), (80_000, 2_500_000), (80_000, 0)])
async def test_free_or_covered_appointment_has_no_payment_or_debt(
    lawyer_api, session, lawyer, client, fee, agreed_fee, status
):
    case = await create_case(session, client, agreed_fee_centavos=agreed_fee)
    appointment = await create_appointment(
        session, lawyer, client=client, case_id=case.id, fee_centavos=fee
    )

    balance = await complete_appointment(lawyer_api, appointment, status=status)

    assert (balance["payments"], balance["owedCentavos"]) == ([], 0)


@pytest.mark.parametrize(("payment", "expected_owed"), [({"status": "unpaid"}, 80_000), ({}, 0)])
async def test_only_unpaid_creates_a_debt(lawyer_api, appointment, payment, expected_owed):
    balance = await complete_appointment(lawyer_api, appointment, **payment)

    assert balance["owedCentavos"] == expected_owed


@pytest.mark.parametrize(("is_marked_unpaid", "expected_owed"), [(True, 80_000), (False, 0)])
async def test_unpaid_mark_can_change_after_completion(
    lawyer_api, session, lawyer, is_marked_unpaid, expected_owed
):
    appointment = await create_completed_appointment(
        session, lawyer, is_marked_unpaid=not is_marked_unpaid
    )

    response = await patch_unpaid_mark(
        lawyer_api, appointment, version=1, is_marked_unpaid=is_marked_unpaid
    )

    assert response.json()["owedCentavos"] == expected_owed


async def test_unpaid_mark_returns_409_for_an_outdated_version(lawyer_api, appointment):
    response = await patch_unpaid_mark(lawyer_api, appointment, version=0, is_marked_unpaid=True)

    assert get_error(response) == (409, "version_conflict")


async def test_unpaid_mark_is_refused_on_a_pending_appointment(lawyer_api, appointment):
    response = await patch_unpaid_mark(lawyer_api, appointment, version=1, is_marked_unpaid=True)

    assert get_error(response) == (422, "invalid_state")
