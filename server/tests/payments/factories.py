from typing import Any

from httpx import AsyncClient, Response

from foja.models import Appointment, CaseFile


async def post_payment(
    lawyer_api: AsyncClient, target: Appointment | CaseFile, **overrides: object
) -> Response:
    payload = {
        "caseId" if isinstance(target, CaseFile) else "appointmentId": str(target.id),
        "paidOn": "2027-02-05",
        "amountCentavos": 30_000,
        "method": "transfer",
    }
    return await lawyer_api.post("/payments", json=payload | overrides)


async def get_balance(lawyer_api: AsyncClient, target: Appointment | CaseFile) -> dict[str, Any]:
    collection = "cases" if isinstance(target, CaseFile) else "appointments"
    response = await lawyer_api.get(f"/{collection}/{target.id}/balance")
    return response.raise_for_status().json()
