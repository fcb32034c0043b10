"""The lawyers that the directory may show."""

from functools import cache
from uuid import UUID

from sqlalchemy import Text, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import NotFoundError
from foja.lawyers.catalogs import PracticeArea
from foja.lawyers.schemas import PublicLawyerPage
from foja.lawyers.service import get_lawyer
from foja.models import Lawyer
from foja.pagination import KeysetQuery, PageRequest


@cache
def build_list_query(*, has_city: bool, has_practice_area: bool) -> KeysetQuery:
    statement = select(Lawyer).where(Lawyer.is_listed)
    if has_city:
        statement = statement.where(
            Lawyer.search_city == func.fold_text(bindparam("city", type_=Text))
        )
    if has_practice_area:
        statement = statement.where(
            any_(Lawyer.practice_areas) == bindparam("practice_area", type_=Text)
        )
    return KeysetQuery(statement, sort_key=[Lawyer.created_at, Lawyer.id])


async def list_listed_lawyers(
    session: AsyncSession,
    *,
    city: str | None,
    practice_area: PracticeArea | None,
    page: PageRequest,
) -> PublicLawyerPage:
    query = build_list_query(has_city=city is not None, has_practice_area=practice_area is not None)
    rows, next_cursor = await query.fetch_rows(
        session, page, city=city, practice_area=practice_area
    )
    return PublicLawyerPage(items=[row.Lawyer for row in rows], next_cursor=next_cursor)


async def get_listed_lawyer(session: AsyncSession, *, lawyer_id: UUID) -> Lawyer:
    lawyer = await get_lawyer(session, lawyer_id=lawyer_id)
    if not lawyer.is_listed:
        raise NotFoundError("lawyer", lawyer_id)
    return lawyer
