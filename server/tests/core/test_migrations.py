import pytest
from alembic.script import ScriptDirectory
from sqlalchemy import text

from foja.database import create_session_factory, create_unpooled_engine
from foja.main import create_app
from foja.models import Base
from tests.auth.factories import create_lawyer_client
from tests.databases import (
    SERVER_DIRECTORY,
    create_temporary_database,
    downgrade_database,
    dump_rows,
    upgrade_database,
)
from tests.factories import create_lawyer
from tests.http import DIRECTORY_API_KEY, create_http_client
from tests.sample_practice import create_sample_practice

SCRIPTS = ScriptDirectory(SERVER_DIRECTORY / "migrations")
REVISIONS_NEWEST_FIRST = [script.revision for script in SCRIPTS.walk_revisions()]

# Alembic's own comparison skips check and exclusion constraints, and index predicates.
DESCRIBE_SCHEMA = text("""
    SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length,
                     is_nullable, column_default, generation_expression)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT concat_ws(' ', conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
""")


@pytest.fixture
async def seeded_settings(settings, clock):
    """Settings for a separate, migrated database that holds a sample practice."""
    async with create_temporary_database() as database_settings:
        await upgrade_database(database_settings)
        app = create_app(settings.model_copy(update=database_settings.model_dump()), clock)
        engine = create_unpooled_engine(database_settings)
        autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        async with (
            app.router.lifespan_context(app),
            create_session_factory(autocommit_engine)() as session,
        ):
            lawyer = await create_lawyer(session)
            lawyer_api = await create_lawyer_client(app, session, lawyer)
            directory_api = create_http_client(app, headers={"X-API-Key": DIRECTORY_API_KEY})
            await create_sample_practice(session, lawyer, lawyer_api, directory_api)
        yield database_settings


def find_lost_rows(rows_before, rows_after):
    """Return the earlier rows whose values no later row of the same table contains."""
    return [
        (table_name, row)
        for table_name, rows in rows_before.items()
        for row in rows
        if not any(row.items() <= other.items() for other in rows_after[table_name])
    ]


async def test_migrations_build_schema_of_models(engine):
    # The transaction is rolled back, so the shared database keeps its tables.
    async with engine.connect() as connection:
        migrated_schema = set(await connection.scalars(DESCRIBE_SCHEMA))
        await connection.run_sync(Base.metadata.drop_all)
        await connection.run_sync(Base.metadata.create_all)
        model_schema = set(await connection.scalars(DESCRIBE_SCHEMA))

    assert migrated_schema == model_schema


async def test_upgrade_from_every_revision_keeps_existing_rows(seeded_settings):
    engine = create_unpooled_engine(seeded_settings)

    for revision in REVISIONS_NEWEST_FIRST[1:]:
        await downgrade_database(seeded_settings, revision)
        rows_before = await dump_rows(engine)
        await upgrade_database(seeded_settings)

        assert len(rows_before["appointments"]) == 1
        assert find_lost_rows(rows_before, await dump_rows(engine)) == [], revision


async def test_database_can_be_rebuilt_after_full_downgrade(seeded_settings):
    await downgrade_database(seeded_settings, "base")

    await upgrade_database(seeded_settings)

    rows = await dump_rows(create_unpooled_engine(seeded_settings))
    assert rows == {table_name: [] for table_name in Base.metadata.tables}
