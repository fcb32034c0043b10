from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from foja.auth.dependencies import require_moderation_key
from foja.deletion import service as deletion_service
from foja.dependencies import NowDep, PageDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.models import ApprovalStatus
from foja.moderation import service
from foja.moderation.schemas import ApprovalDecision, ModeratedLawyer, ModeratedLawyerPage

router = APIRouter(
    prefix="/moderation/lawyers",
    tags=["moderation"],
    dependencies=[Depends(require_moderation_key)],
    responses=document_errors(ErrorCode.INVALID_API_KEY),
)


@router.get("")
async def list_lawyer_accounts(
    session: TransactionDep,
    page: PageDep,
    approval_status: Annotated[ApprovalStatus | None, Query(alias="approvalStatus")] = None,
) -> ModeratedLawyerPage:
    """Newest registration first."""
    return await service.list_lawyer_accounts(session, approval_status=approval_status, page=page)


@router.put("/{lawyer_id}/approval", responses=document_errors(ErrorCode.NOT_FOUND))
async def set_lawyer_approval(
    lawyer_id: UUID, payload: ApprovalDecision, session: TransactionDep, now: NowDep
) -> ModeratedLawyer:
    """Notifies the lawyer. Rejection cancels their future appointments and mails the clients.

    Repeating a decision changes nothing.
    """
    return ModeratedLawyer.model_validate(
        await service.set_lawyer_approval(session, lawyer_id=lawyer_id, decision=payload, now=now)
    )


@router.delete(
    "/{lawyer_id}/deletion-request", status_code=204, responses=document_errors(ErrorCode.NOT_FOUND)
)
async def cancel_deletion_request(lawyer_id: UUID, session: TransactionDep) -> None:
    """Restores an account that has not been erased yet."""
    await deletion_service.cancel_deletion_request(session, lawyer_id=lawyer_id)
