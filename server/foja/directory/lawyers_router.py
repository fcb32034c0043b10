from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from foja.auth.dependencies import require_directory_key
from foja.dependencies import NowDep, PageDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.field_types import City
from foja.lawyers import listing, registration
from foja.lawyers.catalogs import PracticeArea
from foja.lawyers.schemas import LawyerAccount, LawyerRegistration, PublicLawyer, PublicLawyerPage

router = APIRouter(
    prefix="/directory/lawyers",
    tags=["directory"],
    dependencies=[Depends(require_directory_key)],
    responses=document_errors(ErrorCode.INVALID_API_KEY),
)


@router.post("", status_code=201)
async def register_lawyer(
    payload: LawyerRegistration, session: TransactionDep, now: NowDep
) -> LawyerAccount:
    """Creates a pending lawyer. Without `password`, mails them a link to set one within 7 days."""
    return LawyerAccount.model_validate(
        await registration.register_lawyer(session, registration=payload, now=now)
    )


@router.get("")
async def list_directory_lawyers(
    session: TransactionDep,
    page: PageDep,
    city: City | None = None,
    practice_area: Annotated[PracticeArea | None, Query(alias="practiceArea")] = None,
) -> PublicLawyerPage:
    """Approved lawyers, in order of registration. `city` ignores case and accents."""
    return await listing.list_listed_lawyers(
        session, city=city, practice_area=practice_area, page=page
    )


@router.get("/{lawyer_id}", responses=document_errors(ErrorCode.NOT_FOUND))
async def get_directory_lawyer(lawyer_id: UUID, session: TransactionDep) -> PublicLawyer:
    return PublicLawyer.model_validate(
        await listing.get_listed_lawyer(session, lawyer_id=lawyer_id)
    )
