from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.availability import service
from foja.availability.schemas import Availability
from foja.dependencies import NowDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.field_types import LocalDate
from foja.models import Appointment
from foja.records import load_record
from foja.schedule.service import load_schedule

router = APIRouter(tags=["availability"], responses=document_errors(*LAWYER_ERRORS))

FirstDateQuery = Annotated[
    LocalDate | None, Query(alias="from", description="First local date. Defaults to today.")
]
LastDateQuery = Annotated[
    LocalDate | None,
    Query(alias="to", description="Last local date, inclusive. Defaults to 14 days after `from`."),
]


@router.get("/availability", responses=document_errors(ErrorCode.NOT_FOUND))
async def get_availability(
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
    first_date: FirstDateQuery = None,
    last_date: LastDateQuery = None,
    appointment_id: Annotated[UUID | None, Query(alias="appointmentId")] = None,
) -> Availability:
    """At most 62 days. With `appointmentId`, `isBookable` means that this appointment fits."""
    appointment = None
    if appointment_id:
        appointment = await load_record(
            session, Appointment, lawyer_id=lawyer.id, record_id=appointment_id
        )
    return await service.get_availability(
        session,
        schedule=await load_schedule(session, lawyer_id=lawyer.id),
        timezone=lawyer.timezone,
        first_date=first_date,
        last_date=last_date,
        now=now,
        appointment=appointment,
    )
