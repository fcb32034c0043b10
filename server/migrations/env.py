"""Runs the migrations on DATABASE_URL, or on the `database_settings` attribute of the config."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from foja.database import create_unpooled_engine
from foja.models import Base
from foja.settings import DatabaseSettings

# An index build on a large table exceeds the timeout of a request's statement.
MIGRATION_TIMEOUT_SECONDS = 3600


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(settings: DatabaseSettings) -> None:
    engine = create_unpooled_engine(
        settings.model_copy(update={"database_timeout_seconds": MIGRATION_TIMEOUT_SECONDS})
    )
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(
    migrate_database(context.config.attributes.get("database_settings") or DatabaseSettings())
)
