from fastapi import APIRouter

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.conflicts_of_interest import service
from foja.conflicts_of_interest.schemas import ConflictsOfInterest
from foja.dependencies import TransactionDep
from foja.error_responses import document_errors
from foja.search import SearchQuery

router = APIRouter(tags=["cases"], responses=document_errors(*LAWYER_ERRORS))


@router.get("/conflicts-of-interest")
async def find_conflicts_of_interest(
    name: SearchQuery, session: TransactionDep, lawyer: ApprovedLawyerDep
) -> ConflictsOfInterest:
    """Lists the clients, and the cases whose opposing party, match `name`."""
    return await service.find_conflicts(session, lawyer_id=lawyer.id, name=name)
