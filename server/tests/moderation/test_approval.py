from datetime import timedelta
from uuid import uuid4

import pytest

from foja.models import ApprovalStatus
from tests.clock import NOW
from tests.factories import create_appointment, create_lawyer
from tests.http import get_error


async def put_approval(moderation_api, lawyer_id, approval_status, **fields):
    return await moderation_api.put(
        f"/moderation/lawyers/{lawyer_id}/approval",
        json={"approvalStatus": approval_status} | fields,
    )


async def test_list_lawyer_accounts_returns_newest_first(moderation_api, session, lawyer):
    newer_lawyer = await create_lawyer(session, created_at=NOW + timedelta(hours=1))

    items = (await moderation_api.get("/moderation/lawyers")).json()["items"]

    assert [item["id"] for item in items] == [str(newer_lawyer.id), str(lawyer.id)]


async def test_list_lawyer_accounts_filters_by_approval_status(moderation_api, session, lawyer):
    pending_lawyer = await create_lawyer(session, approval_status=ApprovalStatus.PENDING)

    response = await moderation_api.get("/moderation/lawyers?approvalStatus=pending")

    assert [item["id"] for item in response.json()["items"]] == [str(pending_lawyer.id)]


async def test_approval_lists_lawyer_in_directory(moderation_api, directory_api, session):
    lawyer = await create_lawyer(session, approval_status=ApprovalStatus.PENDING)

    await put_approval(moderation_api, lawyer.id, "approved")

    assert (await directory_api.get(f"/directory/lawyers/{lawyer.id}")).status_code == 200


async def test_rejection_shows_reason_to_lawyer(moderation_api, lawyer_api, lawyer):
    await put_approval(moderation_api, lawyer.id, "rejected", rejectionReason="Cédula no válida")

    profile = (await lawyer_api.get("/me")).json()
    assert profile["approvalStatus"] == "rejected"
    assert profile["rejectionReason"] == "Cédula no válida"


async def test_approval_clears_rejection_reason(moderation_api, session):
    lawyer = await create_lawyer(
        session, approval_status=ApprovalStatus.REJECTED, rejection_reason="Cédula no válida"
    )

    response = await put_approval(moderation_api, lawyer.id, "approved")

    assert response.json()["rejectionReason"] is None


@pytest.mark.parametrize(
    ("approval_status", "start_offset_hours", "expected_state"),
    [
        ("rejected", 2, ("canceled", "moderator")),
        ("rejected", -2, ("pending", None)),
        ("pending", 2, ("pending", None)),
    ],
)
async def test_only_rejection_cancels_and_only_future_appointments(
    moderation_api, session, lawyer, approval_status, start_offset_hours, expected_state
):
    starts_at = NOW + timedelta(hours=start_offset_hours)
    appointment = await create_appointment(session, lawyer, starts_at=starts_at)

    await put_approval(moderation_api, lawyer.id, approval_status)

    await session.refresh(appointment)
    assert (appointment.status, appointment.canceled_by) == expected_state


async def test_repeated_decision_notifies_lawyer_once(moderation_api, lawyer_api, lawyer):
    await put_approval(moderation_api, lawyer.id, "pending")

    await put_approval(moderation_api, lawyer.id, "pending")

    items = (await lawyer_api.get("/notifications")).json()["items"]
    assert [item["type"] for item in items] == ["approval_changed"]


async def test_set_lawyer_approval_returns_404_when_lawyer_is_missing(moderation_api):
    response = await put_approval(moderation_api, uuid4(), "approved")

    assert get_error(response) == (404, "not_found")
