from fastapi import APIRouter

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.dependencies import TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.schedule import service
from foja.schedule.schemas import Schedule, ScheduleUpdate

router = APIRouter(prefix="/schedule", tags=["schedule"], responses=document_errors(*LAWYER_ERRORS))


@router.get("")
async def get_schedule(session: TransactionDep, lawyer: ApprovedLawyerDep) -> Schedule:
    return await service.get_schedule(session, lawyer_id=lawyer.id, timezone=lawyer.timezone)


@router.put("", responses=document_errors(ErrorCode.VERSION_CONFLICT))
async def update_schedule(
    update: ScheduleUpdate, session: TransactionDep, lawyer: ApprovedLawyerDep
) -> Schedule:
    return await service.update_schedule(session, lawyer_id=lawyer.id, update=update)
