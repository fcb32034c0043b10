from fastapi import APIRouter

from foja.auth.dependencies import SIGNED_IN_ERRORS, SignedInLawyerDep
from foja.deletion import service
from foja.deletion.schemas import DeletionRequest
from foja.dependencies import NowDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode

router = APIRouter(tags=["privacy"])


@router.post(
    "/me/deletion-request",
    status_code=204,
    responses=document_errors(*SIGNED_IN_ERRORS, ErrorCode.FUTURE_APPOINTMENTS_EXIST),
)
async def request_deletion(
    lawyer: SignedInLawyerDep,
    session: TransactionDep,
    now: NowDep,
    payload: DeletionRequest | None = None,
) -> None:
    """Unlists the lawyer, revokes their sessions and mails a receipt. Erasure is in 15 days."""
    await service.request_deletion(
        session,
        lawyer_id=lawyer.id,
        cancels_future_appointments=payload is not None and payload.cancels_future_appointments,
        now=now,
    )
