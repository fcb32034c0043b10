"""Routes that only the directory console and the end-to-end tests call."""

from uuid import UUID

from fastapi import APIRouter, Depends, status
from sqlalchemy import func, select

from dev_server.environment import mailbox
from dev_server.mailbox import StoredMail
from foja.appointments.queries import IS_CURRENT_PROPOSAL
from foja.auth.dependencies import require_directory_key
from foja.dependencies import NowDep, TransactionDep
from foja.errors import NotFoundError
from foja.field_types import Instant
from foja.models import Appointment, Client, RescheduleProposal
from foja.schemas import RequestModel, ResponseModel

router = APIRouter(
    prefix="/dev", dependencies=[Depends(require_directory_key)], include_in_schema=False
)


class AppointmentStart(RequestModel):
    starts_at: Instant


class DirectoryAccount(ResponseModel):
    directory_client_id: str
    full_name: str
    has_proposal: bool


@router.get("/clients")
async def list_directory_accounts(session: TransactionDep, now: NowDep) -> list[DirectoryAccount]:
    """Stand in for the directory's user table. The latest activity comes first."""
    has_proposal = (func.count(RescheduleProposal.id) > 0).label("has_proposal")
    rows = await session.execute(
        select(Client.directory_client_id, Client.full_name, has_proposal)
        .join_from(Client, Appointment)
        .outerjoin(RescheduleProposal, IS_CURRENT_PROPOSAL)
        .where(Client.directory_client_id.is_not(None))
        .group_by(Client.directory_client_id, Client.full_name)
        .order_by(func.max(Appointment.updated_at).desc()),
        {"now": now},
    )
    return [DirectoryAccount(**row._asdict()) for row in rows]


@router.get("/mail")
async def list_mail(recipient: str | None = None) -> list[StoredMail]:
    return [mail for mail in await mailbox.list_mail() if recipient in (None, mail.recipient)]


@router.put("/appointments/{appointment_id}/start", status_code=status.HTTP_204_NO_CONTENT)
async def set_appointment_start(
    appointment_id: UUID, body: AppointmentStart, session: TransactionDep
) -> None:
    """Move an appointment without any check, since no production route books in the past."""
    appointment = await session.get(Appointment, appointment_id)
    if appointment is None:
        raise NotFoundError("appointment", appointment_id)
    appointment.ends_at += body.starts_at - appointment.starts_at
    appointment.starts_at = body.starts_at
