from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.dependencies import NowDep, PageDep, SessionFactoryDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import FieldErrorCode, FieldValidationError
from foja.income import export, service
from foja.income.periods import IncomePeriod, MonthRange, resolve_period
from foja.income.schemas import Income
from foja.local_time import get_local_date
from foja.payments import debts
from foja.payments.queries import list_payments
from foja.payments.schemas import DebtPage, PaymentPage

router = APIRouter(prefix="/income", tags=["income"], responses=document_errors(*LAWYER_ERRORS))

MONTH_PATTERN = r"^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$"


async def resolve_months(
    lawyer: ApprovedLawyerDep,
    now: NowDep,
    period: Annotated[IncomePeriod | None, Query(description="Defaults to this_month.")] = None,
    month: Annotated[
        str | None, Query(pattern=MONTH_PATTERN, description="YYYY-MM, instead of period.")
    ] = None,
) -> MonthRange:
    if month is None:
        today = get_local_date(now, lawyer.timezone)
        return resolve_period(period or IncomePeriod.THIS_MONTH, today)
    if period:
        message = "month and period are mutually exclusive"
        raise FieldValidationError("month", FieldErrorCode.INVALID, message)
    first_day = date.fromisoformat(f"{month}-01")
    return MonthRange(first_day, first_day)


MonthsDep = Annotated[MonthRange, Depends(resolve_months)]


@router.get("")
async def get_income(
    session: TransactionDep, lawyer: ApprovedLawyerDep, months: MonthsDep, page: PageDep
) -> Income:
    return await service.get_income(
        session, lawyer_id=lawyer.id, months=months, timezone=lawyer.timezone, page=page
    )


@router.get("/payments")
async def list_collected_payments(
    session: TransactionDep, lawyer: ApprovedLawyerDep, months: MonthsDep, page: PageDep
) -> PaymentPage:
    """The payments behind `collectedCentavos`, latest first."""
    return await list_payments(
        session,
        lawyer_id=lawyer.id,
        start_date=months.first_month,
        end_date=months.end_date,
        page=page,
    )


@router.get("/owed")
async def list_debts(session: TransactionDep, lawyer: ApprovedLawyerDep, page: PageDep) -> DebtPage:
    """What clients owe now, largest first."""
    return await debts.list_debts(session, lawyer_id=lawyer.id, page=page)


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_income(
    session_factory: SessionFactoryDep, lawyer: ApprovedLawyerDep, months: MonthsDep
) -> StreamingResponse:
    """UTF-8 with a byte order mark, in the lawyer's language."""
    chunks = export.stream_income_csv(
        session_factory,
        lawyer_id=lawyer.id,
        months=months,
        timezone=lawyer.timezone,
        locale=lawyer.locale,
    )
    file_name = export.build_file_name(months, lawyer.locale)
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return StreamingResponse(chunks, media_type="text/csv", headers=headers)
