"""Reads of the lawyer's clients."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.linked import list_linked_appointments
from foja.cases.list_items import SELECT_CASE_ITEMS
from foja.clients.schemas import ClientDetail, ClientPage
from foja.conflicts_of_interest.service import find_opposing_cases
from foja.errors import NotFoundError
from foja.field_types import normalize_phone
from foja.models import Appointment, CancellationType, CaseFile, Client
from foja.pagination import KeysetQuery, PageRequest
from foja.search import match_query

SELECT_CLIENTS = select(
    Client.id,
    Client.version,
    Client.full_name,
    Client.email,
    Client.phone,
    Client.city,
    Client.is_from_directory,
    Client.is_blocked,
).where(Client.lawyer_id == bindparam("lawyer_id"))

SORT_KEY = [Client.search_name, Client.id]
LIST_QUERY = KeysetQuery(SELECT_CLIENTS, sort_key=SORT_KEY)
SEARCH_QUERY = KeysetQuery(
    SELECT_CLIENTS.where(match_query(Client.search_name + " " + func.coalesce(Client.phone, ""))),
    sort_key=SORT_KEY,
)
PHONE_QUERY = KeysetQuery(
    SELECT_CLIENTS.where(Client.phone == bindparam("phone")), sort_key=SORT_KEY
)

# SELECT_CLIENT checks the owner. Repeating that here would scan an index of all their cases.
SELECT_CLIENT_CASES = SELECT_CASE_ITEMS.where(
    CaseFile.client_id == bindparam("client_id")
).order_by(CaseFile.status.desc(), CaseFile.created_at.desc())

NO_SHOW_COUNT = select(func.count()).where(
    Appointment.client_id == Client.id, Appointment.cancellation_type == CancellationType.NO_SHOW
)
SELECT_CLIENT = SELECT_CLIENTS.add_columns(
    Client.name_words, NO_SHOW_COUNT.label("no_show_count")
).where(Client.id == bindparam("client_id"))


async def list_clients(
    session: AsyncSession, *, lawyer_id: UUID, query: str, page: PageRequest
) -> ClientPage:
    page_query = SEARCH_QUERY if query else LIST_QUERY
    rows, next_cursor = await page_query.fetch_page(session, page, lawyer_id=lawyer_id, query=query)
    return ClientPage(items=rows, next_cursor=next_cursor)


async def list_clients_by_phone(
    session: AsyncSession, *, lawyer_id: UUID, phone: str, page: PageRequest
) -> ClientPage:
    """`phone` is as typed. An incomplete number matches nothing."""
    try:
        normalized_phone = normalize_phone(phone)
    except ValueError:
        return ClientPage(items=[], next_cursor=None)
    rows, next_cursor = await PHONE_QUERY.fetch_page(
        session, page, lawyer_id=lawyer_id, phone=normalized_phone
    )
    return ClientPage(items=rows, next_cursor=next_cursor)


async def get_client(
    session: AsyncSession, *, lawyer_id: UUID, client_id: UUID, now: datetime
) -> ClientDetail:
    parameters = {"lawyer_id": lawyer_id, "client_id": client_id, "now": now}
    client = (await session.execute(SELECT_CLIENT, parameters)).one_or_none()
    if client is None:
        raise NotFoundError("client", client_id)
    cases = await session.execute(SELECT_CLIENT_CASES, parameters)
    return ClientDetail(
        **client._asdict(),
        cases=cases.all(),
        appointments=await list_linked_appointments(
            session, Client, parent_id=client_id, page=PageRequest()
        ),
        opposing_cases=await find_opposing_cases(
            session, lawyer_id=lawyer_id, name_words=client.name_words
        ),
    )
