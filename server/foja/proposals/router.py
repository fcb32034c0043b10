from uuid import UUID

from fastapi import APIRouter

from foja.appointments.router import STATE_CHANGE_ERRORS
from foja.appointments.schemas import AppointmentDetail
from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.dependencies import NowDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.proposals import service
from foja.proposals.schemas import ProposalCreate

router = APIRouter(
    prefix="/appointments", tags=["appointments"], responses=document_errors(*LAWYER_ERRORS)
)


@router.post(
    "/{appointment_id}/reschedule",
    responses=document_errors(
        *STATE_CHANGE_ERRORS, ErrorCode.SLOT_UNAVAILABLE, ErrorCode.PROPOSAL_ALREADY_AWAITING
    ),
)
async def propose_reschedule(
    appointment_id: UUID,
    payload: ProposalCreate,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> AppointmentDetail:
    """Offers a directory client one of the slots from `GET /availability?appointmentId`."""
    return await service.propose_reschedule(
        session, lawyer_id=lawyer.id, appointment_id=appointment_id, payload=payload, now=now
    )


@router.delete(
    "/{appointment_id}/reschedule",
    responses=document_errors(
        ErrorCode.NOT_FOUND, ErrorCode.VALIDATION_FAILED, ErrorCode.INVALID_STATE
    ),
)
async def withdraw_proposal(
    appointment_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> AppointmentDetail:
    return await service.withdraw_proposal(
        session, lawyer_id=lawyer.id, appointment_id=appointment_id, now=now
    )
