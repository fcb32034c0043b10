"""One record of every kind that a route can name, created through the API."""

from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import Lawyer
from tests.auth.factories import create_auth_session
from tests.calendars import create_rule, post_booking, update_settings
from tests.clock import SUNDAY, TUESDAY, format_local_time


async def create_sample_practice(
    session: AsyncSession, lawyer: Lawyer, lawyer_api: AsyncClient, directory_api: AsyncClient
) -> dict[str, str]:
    """Return the ids of the new records by path parameter name."""

    async def create_record(path: str, **payload: object) -> str:
        return (await lawyer_api.post(path, json=payload)).raise_for_status().json()["id"]

    await create_rule(session, lawyer)
    await update_settings(session, lawyer, fee_centavos=80_000)
    appointment_id = (await post_booking(directory_api, lawyer)).json()["id"]
    proposal_response = await lawyer_api.post(
        f"/appointments/{appointment_id}/reschedule",
        json={"version": 1, "proposedStartsAt": format_local_time("12:00")},
    )
    appointment = proposal_response.json()
    case_id = appointment["caseId"]
    (notification,) = (await lawyer_api.get("/notifications")).json()["items"]

    return {
        "lawyer_id": str(lawyer.id),
        "session_id": str((await create_auth_session(session, lawyer)).id),
        "appointment_id": appointment_id,
        "proposal_id": appointment["proposal"]["id"],
        "client_id": appointment["client"]["id"],
        "case_id": case_id,
        "notification_id": notification["id"],
        "block_id": await create_record(
            "/blocks", startsAt=format_local_time("09:00"), endsAt=format_local_time("10:00")
        ),
        "hearing_id": await create_record(
            "/hearings",
            caseId=case_id,
            title="Audiencia preliminar",
            startsAt=format_local_time("09:00", TUESDAY),
            durationMinutes=60,
        ),
        "deadline_id": await create_record(
            "/deadlines", caseId=case_id, title="Contestar demanda", dueDate=str(TUESDAY)
        ),
        "payment_id": await create_record(
            "/payments", caseId=case_id, paidOn=str(SUNDAY), amountCentavos=50_000, method="cash"
        ),
    }
