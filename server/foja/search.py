"""Word search over generated columns.

Two SQL functions, created by a migration, normalize both the stored text and the input:

- `fold_text(VARIADIC text[])` gives lower-case words without accents or punctuation.
- `extract_name_words(text)` gives a name's sorted words, less particles, titles and company types.
"""

from typing import Annotated

from pydantic import Field
from sqlalchemy import ARRAY, ColumnElement, Text, all_, bindparam, cast, func, select
from sqlalchemy.orm import QueryableAttribute

from foja.field_types import SingleLineText

SearchQuery = Annotated[SingleLineText, Field(max_length=200)]

QUERY_WORD = func.string_to_table(
    func.fold_text(bindparam("query", type_=Text)), " ", type_=Text
).column_valued("word")
# fold_text removes LIKE's wildcards. A query with no words gives NULL, which matches nothing.
QUERY_PATTERNS = cast(select(func.array_agg("%" + QUERY_WORD + "%")).scalar_subquery(), ARRAY(Text))


def match_query(*columns: QueryableAttribute[str | None]) -> ColumnElement[bool]:
    """Build the condition that every word of the `query` parameter occurs in one of `columns`."""
    return func.concat_ws(" ", *columns).like(all_(QUERY_PATTERNS))
