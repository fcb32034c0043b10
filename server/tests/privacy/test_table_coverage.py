"""These fail when a new table is left out of the export or of the erasure test."""

from foja.data_export.tables import OMITTED_MODELS, OWNER_FILTER_BY_MODEL
from foja.models import Base
from tests.databases import dump_rows
from tests.privacy.practice import fill_every_table


def test_every_table_is_exported_or_explicitly_omitted():
    table_names = [model.__tablename__ for model in (*OWNER_FILTER_BY_MODEL, *OMITTED_MODELS)]

    assert sorted(table_names) == sorted(Base.metadata.tables)


async def test_fill_every_table_leaves_no_table_empty(engine, session, lawyer):
    await fill_every_table(session, lawyer)

    rows_by_table = await dump_rows(engine)

    assert [name for name, rows in rows_by_table.items() if not rows] == []
