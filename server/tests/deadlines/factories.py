from httpx import AsyncClient, Response

from foja.models import CaseFile


def build_calculation(**overrides: object) -> dict[str, object]:
    """Without overrides, the due date is Monday 2027-02-15."""
    return {
        "noticeDate": "2027-01-28",
        "effectiveAfterDays": 1,
        "dayCount": 10,
        "calendar": "amparo_article_19",
        "nonBusinessDates": [],
    } | overrides


async def post_deadline(lawyer_api: AsyncClient, case: CaseFile, **overrides: object) -> Response:
    payload = {"caseId": str(case.id), "title": "Presentar réplica", "dueDate": "2027-02-15"}
    return await lawyer_api.post("/deadlines", json=payload | overrides)
