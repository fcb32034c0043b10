from fastapi import APIRouter

from foja.auth.dependencies import SIGNED_IN_ERRORS, SignedInLawyerDep
from foja.dependencies import NowDep, TransactionDep
from foja.devices import service
from foja.devices.schemas import DeviceRegistration
from foja.error_responses import document_errors

router = APIRouter(tags=["devices"], responses=document_errors(*SIGNED_IN_ERRORS))


@router.put("/devices", status_code=204)
async def register_device(
    payload: DeviceRegistration, lawyer: SignedInLawyerDep, session: TransactionDep, now: NowDep
) -> None:
    """Attaches the installation's token to the caller's session."""
    await service.register_device(session, session_id=lawyer.session_id, device=payload, now=now)
