"""The lawyers that the directory may show."""

from uuid import UUID

from sqlalchemy import Text, any_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import NotFoundError
from foja.lawyers.catalogs import PracticeArea
from foja.lawyers.schemas import PublicLawyerPage
from foja.lawyers.service import get_lawyer
from foja.models import Lawyer
from foja.pagination import KeysetQuery, PageRequest

CITY = bindparam("city", type_=Text)
PRACTICE_AREA = bindparam("practice_area", type_=Text)

LIST_LAWYERS = KeysetQuery(
    select(Lawyer).where(
        Lawyer.is_listed,
        or_(
            CITY.is_(None),
            func.fold_text(Lawyer.city) == func.fold_text(CITY),
        ),
        or_(PRACTICE_AREA.is_(None), any_(Lawyer.practice_areas) == PRACTICE_AREA),
    ),
    sort_key=[Lawyer.created_at, Lawyer.id],
)


async def list_listed_lawyers(
    session: AsyncSession,
    *,
    city: str | None,
    practice_area: PracticeArea | None,
    page: PageRequest,
) -> PublicLawyerPage:
    rows, next_cursor = await LIST_LAWYERS.fetch_page(
        session, page, city=city, practice_area=practice_area
    )
    return PublicLawyerPage(items=[row.Lawyer for row in rows], next_cursor=next_cursor)


async def get_listed_lawyer(session: AsyncSession, *, lawyer_id: UUID) -> Lawyer:
    lawyer = await get_lawyer(session, lawyer_id=lawyer_id)
    if not lawyer.is_listed:
        raise NotFoundError("lawyer", lawyer_id)
    return lawyer
