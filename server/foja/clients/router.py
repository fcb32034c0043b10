from uuid import UUID

from fastapi import APIRouter

from foja.appointments.linked import LinkedAppointmentPage, list_linked_appointments
from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.clients import queries, service
from foja.clients.schemas import ClientCreate, ClientDetail, ClientPage, ClientUpdate
from foja.dependencies import NowDep, PageDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.models import Client
from foja.records import load_record
from foja.search import SearchQuery

router = APIRouter(prefix="/clients", tags=["clients"], responses=document_errors(*LAWYER_ERRORS))


@router.get("")
async def list_clients(
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    page: PageDep,
    query: SearchQuery = "",
    phone: SearchQuery | None = None,
) -> ClientPage:
    """Sorted by name. `query` searches names and phones; `phone` instead matches a whole number."""
    if phone is not None:
        return await queries.list_clients_by_phone(
            session, lawyer_id=lawyer.id, phone=phone, page=page
        )
    return await queries.list_clients(session, lawyer_id=lawyer.id, query=query, page=page)


@router.post("", status_code=201)
async def create_client(
    payload: ClientCreate, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> ClientDetail:
    return await service.create_client(session, lawyer_id=lawyer.id, payload=payload, now=now)


@router.get("/{client_id}", responses=document_errors(ErrorCode.NOT_FOUND))
async def get_client(
    client_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> ClientDetail:
    return await queries.get_client(session, lawyer_id=lawyer.id, client_id=client_id, now=now)


@router.patch(
    "/{client_id}", responses=document_errors(ErrorCode.NOT_FOUND, ErrorCode.VERSION_CONFLICT)
)
async def update_client(
    client_id: UUID,
    update: ClientUpdate,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> ClientDetail:
    return await service.update_client(
        session, lawyer_id=lawyer.id, client_id=client_id, update=update, now=now
    )


@router.get("/{client_id}/appointments", responses=document_errors(ErrorCode.NOT_FOUND))
async def list_client_appointments(
    client_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep, page: PageDep
) -> LinkedAppointmentPage:
    client = await load_record(session, Client, lawyer_id=lawyer.id, record_id=client_id)
    return await list_linked_appointments(session, Client, parent_id=client.id, page=page)
