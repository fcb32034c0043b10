from uuid import UUID

from fastapi import APIRouter

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.deadlines import calculator, court_calendar, queries, service
from foja.deadlines.calendars import CALENDAR_DEFINITIONS
from foja.deadlines.schemas import (
    CalculatedDeadline,
    CalendarHoliday,
    CourtCalendar,
    DeadlineCalculation,
    DeadlineCalendar,
    DeadlineCalendarList,
    DeadlineCreate,
    DeadlineItem,
    DeadlineUpdate,
)
from foja.dependencies import NowDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.local_time import get_local_date

router = APIRouter(tags=["deadlines"], responses=document_errors(*LAWYER_ERRORS))

NOT_FOUND_RESPONSES = document_errors(ErrorCode.NOT_FOUND)


@router.get("/deadline-calendars")
async def list_deadline_calendars(lawyer: ApprovedLawyerDep) -> DeadlineCalendarList:
    items = [
        DeadlineCalendar(
            key=key,
            legal_source=definition.legal_source,
            holidays=[
                CalendarHoliday(month=month, day=day, skip_reason=skip_reason)
                for (month, day), skip_reason in definition.holidays_by_month_and_day.items()
            ],
        )
        for key, definition in CALENDAR_DEFINITIONS.items()
    ]
    return DeadlineCalendarList(items=items)


@router.get("/cases/{case_id}/court-calendar", responses=NOT_FOUND_RESPONSES)
async def get_court_calendar(
    case_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep
) -> CourtCalendar:
    """The calendar and added dates of the last calculation saved for this case or its court."""
    return await court_calendar.get_court_calendar(session, lawyer_id=lawyer.id, case_id=case_id)


@router.post("/deadlines/calculate")
async def calculate_deadline(
    calculation: DeadlineCalculation, lawyer: ApprovedLawyerDep
) -> CalculatedDeadline:
    """Stores nothing: the lawyer confirms the date by creating the deadline."""
    return calculator.calculate_deadline(calculation)


@router.post("/deadlines", status_code=201, responses=NOT_FOUND_RESPONSES)
async def create_deadline(
    payload: DeadlineCreate, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> DeadlineItem:
    return await service.create_deadline(session, lawyer_id=lawyer.id, payload=payload, now=now)


@router.get("/deadlines/{deadline_id}", responses=NOT_FOUND_RESPONSES)
async def get_deadline(
    deadline_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> DeadlineItem:
    today = get_local_date(now, lawyer.timezone)
    return await queries.get_deadline(
        session, lawyer_id=lawyer.id, deadline_id=deadline_id, today=today
    )


@router.patch(
    "/deadlines/{deadline_id}",
    responses=document_errors(ErrorCode.NOT_FOUND, ErrorCode.VERSION_CONFLICT),
)
async def update_deadline(
    deadline_id: UUID,
    update: DeadlineUpdate,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> DeadlineItem:
    return await service.update_deadline(
        session, lawyer_id=lawyer.id, deadline_id=deadline_id, update=update, now=now
    )


@router.delete("/deadlines/{deadline_id}", status_code=204, responses=NOT_FOUND_RESPONSES)
async def delete_deadline(
    deadline_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep
) -> None:
    await service.delete_deadline(session, lawyer_id=lawyer.id, deadline_id=deadline_id)
