from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from foja.appointments import booking as booking_service
from foja.appointments.cancellation import cancel_as_client
from foja.auth.dependencies import require_directory_key
from foja.availability.router import FirstDateQuery, LastDateQuery
from foja.clients.schemas import DirectoryClientId
from foja.dependencies import NowDep, PageDep, TransactionDep
from foja.directory import queries
from foja.directory.schemas import (
    DirectoryAppointment,
    DirectoryAppointmentPage,
    DirectoryBooking,
    DirectoryCancellation,
    DirectorySlotList,
)
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.proposals import answers

router = APIRouter(
    prefix="/directory",
    tags=["directory"],
    dependencies=[Depends(require_directory_key)],
    responses=document_errors(ErrorCode.INVALID_API_KEY),
)

STATE_CHANGE_ERRORS = (ErrorCode.NOT_FOUND, ErrorCode.VALIDATION_FAILED, ErrorCode.INVALID_STATE)


@router.get("/lawyers/{lawyer_id}/slots", responses=document_errors(ErrorCode.NOT_FOUND))
async def list_directory_slots(
    lawyer_id: UUID,
    session: TransactionDep,
    now: NowDep,
    first_date: FirstDateQuery = None,
    last_date: LastDateQuery = None,
) -> DirectorySlotList:
    """The bookable slots of at most 62 days, in the lawyer's time zone."""
    return await queries.list_slots(
        session, lawyer_id=lawyer_id, first_date=first_date, last_date=last_date, now=now
    )


@router.post(
    "/appointments",
    status_code=201,
    responses=document_errors(
        ErrorCode.NOT_FOUND,
        ErrorCode.VALIDATION_FAILED,
        ErrorCode.SLOT_UNAVAILABLE,
        ErrorCode.CLIENT_BLOCKED,
    ),
)
async def book_appointment(
    booking: DirectoryBooking, session: TransactionDep, now: NowDep
) -> DirectoryAppointment:
    appointment_id = await booking_service.book_appointment(session, booking=booking, now=now)
    return await queries.get_appointment(session, appointment_id=appointment_id, now=now)


@router.get("/appointments")
async def list_directory_appointments(
    directory_client_id: Annotated[DirectoryClientId, Query(alias="directoryClientId")],
    session: TransactionDep,
    page: PageDep,
    now: NowDep,
) -> DirectoryAppointmentPage:
    """One client's appointments with every lawyer, latest first."""
    return await queries.list_appointments(
        session, directory_client_id=directory_client_id, page=page, now=now
    )


@router.get("/appointments/{appointment_id}", responses=document_errors(ErrorCode.NOT_FOUND))
async def get_directory_appointment(
    appointment_id: UUID, session: TransactionDep, now: NowDep
) -> DirectoryAppointment:
    return await queries.get_appointment(session, appointment_id=appointment_id, now=now)


@router.post(
    "/appointments/{appointment_id}/cancel", responses=document_errors(*STATE_CHANGE_ERRORS)
)
async def cancel_directory_appointment(
    appointment_id: UUID,
    session: TransactionDep,
    now: NowDep,
    cancellation: DirectoryCancellation | None = None,
) -> DirectoryAppointment:
    appointment = await queries.get_appointment(session, appointment_id=appointment_id, now=now)
    await cancel_as_client(
        session,
        lawyer_id=appointment.lawyer_id,
        appointment_id=appointment_id,
        reason=cancellation.reason if cancellation else None,
        now=now,
    )
    return await queries.get_appointment(session, appointment_id=appointment_id, now=now)


@router.post(
    "/proposals/{proposal_id}/accept",
    responses=document_errors(*STATE_CHANGE_ERRORS, ErrorCode.SLOT_UNAVAILABLE),
)
async def accept_proposal(
    proposal_id: UUID, session: TransactionDep, now: NowDep
) -> DirectoryAppointment:
    appointment_id = await answers.accept_proposal(session, proposal_id=proposal_id, now=now)
    return await queries.get_appointment(session, appointment_id=appointment_id, now=now)


@router.post("/proposals/{proposal_id}/decline", responses=document_errors(*STATE_CHANGE_ERRORS))
async def decline_proposal(
    proposal_id: UUID, session: TransactionDep, now: NowDep
) -> DirectoryAppointment:
    appointment_id = await answers.decline_proposal(session, proposal_id=proposal_id, now=now)
    return await queries.get_appointment(session, appointment_id=appointment_id, now=now)
