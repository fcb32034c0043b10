from uuid import UUID

from fastapi import APIRouter

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.dependencies import NowDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.hearings import queries, service
from foja.hearings.schemas import HearingAdjournment, HearingCreate, HearingDetail, HearingUpdate

router = APIRouter(
    prefix="/hearings",
    tags=["hearings"],
    responses=document_errors(*LAWYER_ERRORS, ErrorCode.NOT_FOUND),
)


@router.post("", status_code=201)
async def create_hearing(
    payload: HearingCreate, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> HearingDetail:
    """A hearing over a booking is saved, and `conflicts` lists what to reschedule."""
    return await service.create_hearing(session, lawyer_id=lawyer.id, payload=payload, now=now)


@router.get("/{hearing_id}")
async def get_hearing(
    hearing_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> HearingDetail:
    return await queries.get_hearing(session, lawyer_id=lawyer.id, hearing_id=hearing_id, now=now)


@router.patch("/{hearing_id}", responses=document_errors(ErrorCode.VERSION_CONFLICT))
async def update_hearing(
    hearing_id: UUID,
    update: HearingUpdate,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> HearingDetail:
    return await service.update_hearing(
        session, lawyer_id=lawyer.id, hearing_id=hearing_id, update=update, now=now
    )


@router.post("/{hearing_id}/adjourn", responses=document_errors(ErrorCode.VERSION_CONFLICT))
async def adjourn_hearing(
    hearing_id: UUID,
    adjournment: HearingAdjournment,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> HearingDetail:
    """Moves the hearing to the court's new time, keeps its duration and records the old start."""
    return await service.adjourn_hearing(
        session, lawyer_id=lawyer.id, hearing_id=hearing_id, adjournment=adjournment, now=now
    )


@router.delete("/{hearing_id}", status_code=204)
async def delete_hearing(
    hearing_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep
) -> None:
    await service.delete_hearing(session, lawyer_id=lawyer.id, hearing_id=hearing_id)
