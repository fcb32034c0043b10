from fastapi import APIRouter

from foja.agenda.schemas import Agenda
from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.deadlines.queries import list_incomplete_deadlines
from foja.dependencies import NowDep, TransactionDep
from foja.error_responses import document_errors
from foja.hearings.queries import list_hearings
from foja.local_time import get_day_start, get_local_date

router = APIRouter(tags=["agenda"], responses=document_errors(*LAWYER_ERRORS))


@router.get("/agenda")
async def get_agenda(session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep) -> Agenda:
    today = get_local_date(now, lawyer.timezone)
    day_start = get_day_start(today, lawyer.timezone)
    return Agenda(
        hearings=await list_hearings(session, lawyer_id=lawyer.id, ends_after=day_start),
        deadlines=await list_incomplete_deadlines(session, lawyer_id=lawyer.id, today=today),
    )
