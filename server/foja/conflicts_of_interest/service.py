"""Finds clients and opposing parties that may be the same person. A match refuses nothing."""

from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from foja.conflicts_of_interest.schemas import ConflictingClient, ConflictsOfInterest, OpposingCase
from foja.models import CaseFile, Client

MAX_MATCH_COUNT = 20

EXTRACT_NAME_WORDS = select(func.extract_name_words(bindparam("name", type_=Text)))
NAME_WORDS = bindparam("name_words", type_=ARRAY(Text))
NAME_PAIRS = select(func.pair_words(NAME_WORDS)).scalar_subquery()


def match_name(words: QueryableAttribute[list[str]]) -> ColumnElement[bool]:
    """Build the condition that `words` contains, or is contained in, the `name_words` value.

    A one-word name must match in full, because a surname alone would match many people.
    """
    return words.bool_op("&&")(NAME_WORDS) & or_(
        words == NAME_WORDS,
        words.bool_op("@>")(NAME_WORDS) & (func.cardinality(NAME_WORDS) > 1),
        words.bool_op("<@")(NAME_WORDS) & (func.cardinality(words) > 1),
    )


SELECT_CONFLICTING_CLIENTS = (
    select(Client.id, Client.full_name)
    .where(Client.lawyer_id == bindparam("lawyer_id"), match_name(Client.name_words))
    .order_by(Client.search_name, Client.id)
    .limit(MAX_MATCH_COUNT)
)

SELECT_OPPOSING_CASES = (
    select(
        CaseFile.id,
        CaseFile.title,
        CaseFile.status,
        CaseFile.opposing_party,
        CaseFile.client_name,
    )
    .where(
        CaseFile.lawyer_id == bindparam("lawyer_id"),
        # match_name implies this condition, which can use an index.
        CaseFile.opposing_party_pairs.bool_op("&&")(NAME_PAIRS),
        match_name(CaseFile.opposing_party_words),
    )
    .order_by(CaseFile.status.desc(), CaseFile.title)
    .limit(MAX_MATCH_COUNT)
)


async def find_conflicts(
    session: AsyncSession, *, lawyer_id: UUID, name: str
) -> ConflictsOfInterest:
    name_words = (await session.execute(EXTRACT_NAME_WORDS, {"name": name})).scalar_one()
    return ConflictsOfInterest(
        clients=await find_conflicting_clients(session, lawyer_id=lawyer_id, name_words=name_words),
        cases=await find_opposing_cases(session, lawyer_id=lawyer_id, name_words=name_words),
    )


async def find_conflicting_clients(
    session: AsyncSession, *, lawyer_id: UUID, name_words: list[str]
) -> list[ConflictingClient]:
    if not name_words:
        return []
    parameters = {"lawyer_id": lawyer_id, "name_words": name_words}
    rows = await session.execute(SELECT_CONFLICTING_CLIENTS, parameters)
    return [ConflictingClient.model_validate(row) for row in rows]


async def find_opposing_cases(
    session: AsyncSession, *, lawyer_id: UUID, name_words: list[str]
) -> list[OpposingCase]:
    parameters = {"lawyer_id": lawyer_id, "name_words": name_words}
    rows = await session.execute(SELECT_OPPOSING_CASES, parameters)
    return [OpposingCase.model_validate(row) for row in rows]
