from uuid import UUID

from fastapi import APIRouter

from foja.appointments import booking, queries, service
from foja.appointments.cancellation import cancel_as_lawyer, record_no_show
from foja.appointments.schemas import (
    AppointmentCancellation,
    AppointmentCompletion,
    AppointmentCreate,
    AppointmentDetail,
    AppointmentMove,
    AppointmentPage,
    AppointmentSummary,
    AppointmentUpdate,
)
from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.dependencies import NowDep, PageDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.models import AppointmentStatus
from foja.schemas import VersionedRequest

router = APIRouter(
    prefix="/appointments", tags=["appointments"], responses=document_errors(*LAWYER_ERRORS)
)

STATE_CHANGE_ERRORS = (
    ErrorCode.NOT_FOUND,
    ErrorCode.VERSION_CONFLICT,
    ErrorCode.VALIDATION_FAILED,
    ErrorCode.INVALID_STATE,
)


@router.get("")
async def list_appointments(
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    page: PageDep,
    now: NowDep,
    status: AppointmentStatus = AppointmentStatus.PENDING,
) -> AppointmentPage:
    """Pending appointments come soonest first, and the others latest first."""
    return await queries.list_appointments(
        session, lawyer_id=lawyer.id, status=status, page=page, now=now
    )


@router.post(
    "",
    status_code=201,
    responses=document_errors(
        ErrorCode.NOT_FOUND, ErrorCode.VALIDATION_FAILED, ErrorCode.SLOT_UNAVAILABLE
    ),
)
async def create_appointment(
    payload: AppointmentCreate, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> AppointmentDetail:
    """The time may be outside working hours or in the past, and may overlap nothing."""
    return await booking.create_appointment(session, lawyer_id=lawyer.id, payload=payload, now=now)


@router.get("/summary")
async def get_appointment_summary(
    session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> AppointmentSummary:
    return await queries.get_summary(
        session, lawyer_id=lawyer.id, timezone=lawyer.timezone, now=now
    )


@router.get("/{appointment_id}", responses=document_errors(ErrorCode.NOT_FOUND))
async def get_appointment(
    appointment_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> AppointmentDetail:
    return await queries.get_appointment(
        session, lawyer_id=lawyer.id, appointment_id=appointment_id, now=now
    )


@router.patch(
    "/{appointment_id}", responses=document_errors(ErrorCode.NOT_FOUND, ErrorCode.VERSION_CONFLICT)
)
async def update_appointment(
    appointment_id: UUID,
    update: AppointmentUpdate,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> AppointmentDetail:
    """Links or unlinks one of the client's cases, or overrides the location."""
    return await service.update_appointment(
        session, lawyer_id=lawyer.id, appointment_id=appointment_id, update=update, now=now
    )


@router.post(
    "/{appointment_id}/complete",
    responses=document_errors(*STATE_CHANGE_ERRORS, ErrorCode.APPOINTMENT_NOT_STARTED),
)
async def complete_appointment(
    appointment_id: UUID,
    completion: AppointmentCompletion,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> AppointmentDetail:
    return await service.complete_appointment(
        session, lawyer_id=lawyer.id, appointment_id=appointment_id, completion=completion, now=now
    )


@router.post("/{appointment_id}/cancel", responses=document_errors(*STATE_CHANGE_ERRORS))
async def cancel_appointment(
    appointment_id: UUID,
    cancellation: AppointmentCancellation,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> AppointmentDetail:
    return await cancel_as_lawyer(
        session,
        lawyer_id=lawyer.id,
        appointment_id=appointment_id,
        cancellation=cancellation,
        now=now,
    )


@router.post(
    "/{appointment_id}/no-show",
    responses=document_errors(*STATE_CHANGE_ERRORS, ErrorCode.APPOINTMENT_NOT_STARTED),
)
async def mark_no_show(
    appointment_id: UUID,
    payload: VersionedRequest,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> AppointmentDetail:
    """Cancels an appointment that has started, with `cancellationType: no_show`."""
    return await record_no_show(
        session,
        lawyer_id=lawyer.id,
        appointment_id=appointment_id,
        version=payload.version,
        now=now,
    )


@router.post(
    "/{appointment_id}/move",
    responses=document_errors(*STATE_CHANGE_ERRORS, ErrorCode.SLOT_UNAVAILABLE),
)
async def move_appointment(
    appointment_id: UUID,
    move: AppointmentMove,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> AppointmentDetail:
    """Moves the appointment at once to any free future time that the client has agreed to."""
    return await service.move_appointment(
        session, lawyer_id=lawyer.id, appointment_id=appointment_id, move=move, now=now
    )
