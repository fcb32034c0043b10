from uuid import UUID

from fastapi import APIRouter, Depends

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep, require_moderation_key
from foja.dependencies import NowDep, PageDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.reports import service
from foja.reports.schemas import ModerationReportPage, Report, ReportCreate

router = APIRouter()


@router.post(
    "/appointments/{appointment_id}/report",
    status_code=201,
    tags=["appointments"],
    responses=document_errors(*LAWYER_ERRORS, ErrorCode.NOT_FOUND),
)
async def report_client(
    appointment_id: UUID,
    payload: ReportCreate,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> Report:
    return await service.report_client(
        session, lawyer_id=lawyer.id, appointment_id=appointment_id, payload=payload, now=now
    )


@router.get(
    "/moderation/reports",
    tags=["moderation"],
    dependencies=[Depends(require_moderation_key)],
    responses=document_errors(ErrorCode.INVALID_API_KEY),
)
async def list_reports(session: TransactionDep, page: PageDep) -> ModerationReportPage:
    """Every lawyer's reports, newest first."""
    return await service.list_reports(session, page=page)
