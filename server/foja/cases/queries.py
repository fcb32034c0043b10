"""Reads of the lawyer's cases."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.linked import list_linked_appointments
from foja.cases.list_items import SELECT_CASE_ITEMS
from foja.cases.schemas import CaseColumns, CaseDetail, CasePage
from foja.conflicts_of_interest.service import find_conflicting_clients, find_opposing_cases
from foja.deadlines.queries import list_case_deadlines
from foja.errors import NotFoundError
from foja.hearings.queries import list_case_hearings
from foja.local_time import get_local_date
from foja.models import CaseFile, CaseStatus, Client
from foja.pagination import KeysetQuery, PageRequest
from foja.records import build_record_query
from foja.search import match_query

IS_OWNED = CaseFile.lawyer_id == bindparam("lawyer_id")
SEARCHED_TEXT = CaseFile.client_search_name + " " + CaseFile.search_text

SELECT_CASE_AND_CLIENT = build_record_query(CaseFile).add_columns(Client).join(Client)

COUNT_OPEN_CASES = select(func.count()).where(IS_OWNED, CaseFile.status == CaseStatus.OPEN)


@cache
def build_page_query(*, status: CaseStatus | None, has_query: bool) -> KeysetQuery:
    statement = SELECT_CASE_ITEMS.where(IS_OWNED)
    if status:
        statement = statement.where(CaseFile.status == status)
    if has_query:
        statement = statement.where(match_query(SEARCHED_TEXT))
    # In descending order, "open" precedes "closed".
    return KeysetQuery(
        statement,
        sort_key=[type_coerce(CaseFile.status, Text), CaseFile.created_at, CaseFile.id],
        is_descending=True,
    )


async def list_cases(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    query: str,
    status: CaseStatus | None,
    page: PageRequest,
    now: datetime,
) -> CasePage:
    page_query = build_page_query(status=status, has_query=bool(query))
    rows, next_cursor = await page_query.fetch_page(
        session, page, lawyer_id=lawyer_id, query=query, now=now
    )
    open_count = await session.scalar(COUNT_OPEN_CASES, {"lawyer_id": lawyer_id})
    return CasePage(items=rows, next_cursor=next_cursor, open_count=open_count)


async def get_case(
    session: AsyncSession, *, lawyer_id: UUID, case_id: UUID, timezone: str, now: datetime
) -> CaseDetail:
    parameters = {"lawyer_id": lawyer_id, "record_id": case_id}
    row = (await session.execute(SELECT_CASE_AND_CLIENT, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("case", case_id)
    case, client = row
    today = get_local_date(now, timezone)
    return CaseDetail(
        **CaseColumns.model_validate(case).model_dump(),
        client=client,
        appointments=await list_linked_appointments(
            session, CaseFile, parent_id=case_id, page=PageRequest()
        ),
        hearings=await list_case_hearings(session, case=case),
        deadlines=await list_case_deadlines(session, case=case, today=today),
        conflicting_clients=await find_conflicting_clients(
            session, lawyer_id=lawyer_id, name_words=case.opposing_party_words
        ),
        opposing_cases=await find_opposing_cases(
            session, lawyer_id=lawyer_id, name_words=client.name_words
        ),
    )
