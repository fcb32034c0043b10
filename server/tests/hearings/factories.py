from datetime import date

from httpx import AsyncClient, Response

from foja.models import CaseFile
from tests.clock import MONDAY, format_local_time


async def post_hearing(
    lawyer_api: AsyncClient,
    case: CaseFile,
    start: str = "10:00",
    local_date: date = MONDAY,
    **overrides: object,
) -> Response:
    payload = {
        "caseId": str(case.id),
        "title": "Audiencia preliminar",
        "startsAt": format_local_time(start, local_date),
        "durationMinutes": 90,
    }
    return await lawyer_api.post("/hearings", json=payload | overrides)
