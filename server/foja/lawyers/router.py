from fastapi import APIRouter

from foja.auth.dependencies import (
    LAWYER_ERRORS,
    SIGNED_IN_ERRORS,
    ApprovedLawyerDep,
    SignedInLawyerDep,
)
from foja.dependencies import TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.lawyers import service
from foja.lawyers.schemas import Profile, ProfileUpdate

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("", responses=document_errors(*SIGNED_IN_ERRORS))
async def get_profile(lawyer: SignedInLawyerDep, session: TransactionDep) -> Profile:
    return Profile.model_validate(await service.get_lawyer(session, lawyer_id=lawyer.id))


@router.patch("", responses=document_errors(*LAWYER_ERRORS, ErrorCode.VERSION_CONFLICT))
async def update_profile(
    payload: ProfileUpdate, lawyer: ApprovedLawyerDep, session: TransactionDep
) -> Profile:
    return Profile.model_validate(
        await service.update_profile(session, lawyer_id=lawyer.id, changes=payload)
    )
