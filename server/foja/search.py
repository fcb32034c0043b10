"""Word search over generated columns.

SQL functions, created by migrations, normalize both the stored text and the input:

- `fold_text(VARIADIC text[])` gives lower-case words without accents or punctuation.
- `extract_name_words(text)` gives a name's sorted words, less particles, titles and company types.
- `pair_words(text[])` gives every unordered pair of the words. A lone word pairs with itself.
"""

from typing import Annotated

from pydantic import Field
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    all_,
    bindparam,
    cast,
    false,
    func,
    select,
)

from foja.field_types import SingleLineText

SearchQuery = Annotated[SingleLineText, Field(max_length=200)]

QUERY_WORD = func.string_to_table(
    func.fold_text(bindparam("query", type_=Text)), " ", type_=Text
).column_valued("word")
# fold_text removes LIKE's wildcards. A query with no words gives NULL, which matches nothing.
QUERY_PATTERNS = cast(select(func.array_agg("%" + QUERY_WORD + "%")).scalar_subquery(), ARRAY(Text))


def match_query(folded_text: ColumnElement[str]) -> ColumnElement[bool]:
    """Build the condition that every word of the `query` parameter occurs in `folded_text`."""
    # The planner expects a bare LIKE ALL to match one row, and would sort every match. With
    # coalesce it reads the index in order and stops when the page is full.
    return func.coalesce(folded_text.like(all_(QUERY_PATTERNS)), false())
