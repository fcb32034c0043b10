from uuid import UUID

from fastapi import APIRouter

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.blocks import holidays, service
from foja.blocks.schemas import Block, BlockCreate, BlockPage, HolidayList
from foja.dependencies import NowDep, PageDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode

router = APIRouter(tags=["blocks"], responses=document_errors(*LAWYER_ERRORS))


@router.get("/blocks")
async def list_blocks(
    session: TransactionDep, lawyer: ApprovedLawyerDep, page: PageDep, now: NowDep
) -> BlockPage:
    """Blocks that have not ended, soonest first."""
    return await service.list_blocks(session, lawyer_id=lawyer.id, page=page, now=now)


@router.post(
    "/blocks",
    status_code=201,
    responses=document_errors(ErrorCode.VALIDATION_FAILED, ErrorCode.BLOCK_CONFLICT),
)
async def create_block(
    payload: BlockCreate, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> Block:
    return await service.create_block(session, lawyer_id=lawyer.id, payload=payload, now=now)


@router.get("/blocks/{block_id}", responses=document_errors(ErrorCode.NOT_FOUND))
async def get_block(block_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep) -> Block:
    return await service.get_block(session, lawyer_id=lawyer.id, block_id=block_id)


@router.delete(
    "/blocks/{block_id}", status_code=204, responses=document_errors(ErrorCode.NOT_FOUND)
)
async def delete_block(block_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep) -> None:
    await service.delete_block(session, lawyer_id=lawyer.id, block_id=block_id)


@router.get("/holidays")
async def list_holidays(
    session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> HolidayList:
    """Mexico's statutory holidays in the next 365 days, named in the lawyer's language."""
    return await holidays.list_holidays(
        session, lawyer_id=lawyer.id, timezone=lawyer.timezone, locale=lawyer.locale, now=now
    )
