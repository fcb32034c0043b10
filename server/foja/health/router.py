from fastapi import APIRouter
from sqlalchemy import select

from foja.dependencies import TransactionDep

router = APIRouter(tags=["health"])

SELECT_ONE = select(1)


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health() -> None:
    """Succeeds while the process is up."""


@router.get("/ready", status_code=204)
async def check_readiness(session: TransactionDep) -> None:
    """Succeeds while the database answers."""
    await session.execute(SELECT_ONE)
