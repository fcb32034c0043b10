from uuid import UUID

from fastapi import APIRouter

from foja.appointments.linked import LinkedAppointmentPage, list_linked_appointments
from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.cases import queries, service
from foja.cases.schemas import CaseCreate, CaseDetail, CasePage, CaseUpdate
from foja.dependencies import NowDep, PageDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.models import CaseFile, CaseStatus
from foja.records import load_record
from foja.search import SearchQuery

router = APIRouter(prefix="/cases", tags=["cases"], responses=document_errors(*LAWYER_ERRORS))


@router.get("")
async def list_cases(
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    page: PageDep,
    now: NowDep,
    query: SearchQuery = "",
    status: CaseStatus | None = None,
) -> CasePage:
    """Open cases come first, newest first.

    `query` searches the title, client, docket number, court, practice area and opposing party.
    It ignores case, accents, punctuation and word order.
    """
    return await queries.list_cases(
        session, lawyer_id=lawyer.id, query=query, status=status, page=page, now=now
    )


@router.post("", status_code=201, responses=document_errors(ErrorCode.NOT_FOUND))
async def create_case(
    payload: CaseCreate, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> CaseDetail:
    return await service.create_case(
        session, lawyer_id=lawyer.id, payload=payload, timezone=lawyer.timezone, now=now
    )


@router.get("/{case_id}", responses=document_errors(ErrorCode.NOT_FOUND))
async def get_case(
    case_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> CaseDetail:
    return await queries.get_case(
        session, lawyer_id=lawyer.id, case_id=case_id, timezone=lawyer.timezone, now=now
    )


@router.patch(
    "/{case_id}", responses=document_errors(ErrorCode.NOT_FOUND, ErrorCode.VERSION_CONFLICT)
)
async def update_case(
    case_id: UUID,
    update: CaseUpdate,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> CaseDetail:
    return await service.update_case(
        session, lawyer_id=lawyer.id, case_id=case_id, update=update, now=now
    )


@router.get("/{case_id}/appointments", responses=document_errors(ErrorCode.NOT_FOUND))
async def list_case_appointments(
    case_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep, page: PageDep
) -> LinkedAppointmentPage:
    case = await load_record(session, CaseFile, lawyer_id=lawyer.id, record_id=case_id)
    return await list_linked_appointments(session, CaseFile, parent_id=case.id, page=page)
