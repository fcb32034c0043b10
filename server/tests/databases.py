"""Temporary databases on DATABASE_URL's server. The database that it names is never opened."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import inspect, text
from sqlalchemy.ext.asyncio import AsyncEngine

from foja.database import open_connection
from foja.models import Base
from foja.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parent.parent


def build_database_settings(database_name: str) -> DatabaseSettings:
    url = urlsplit(DatabaseSettings().database_url)._replace(path=f"/{database_name}")
    return DatabaseSettings(database_url=url.geturl(), database_timeout_seconds=60)


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[DatabaseSettings]:
    database_name = f"foja_test_{uuid4().hex}"
    connection = await open_connection(build_database_settings("postgres"))
    await connection.execute(f"CREATE DATABASE {database_name}")
    try:
        yield build_database_settings(database_name)
    finally:
        await connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
        await connection.close()


def build_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_settings": settings})


async def upgrade_database(settings: DatabaseSettings) -> None:
    # In a thread, because the migration environment starts its own event loop.
    await asyncio.to_thread(command.upgrade, build_alembic_config(settings), "head")


async def downgrade_database(settings: DatabaseSettings, revision: str) -> None:
    await asyncio.to_thread(command.downgrade, build_alembic_config(settings), revision)


async def delete_all_rows(engine: AsyncEngine) -> None:
    # DELETE is much faster than TRUNCATE on nearly empty tables.
    statements = "".join(
        f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)
    )
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {statements} END $$"))


async def dump_rows(engine: AsyncEngine) -> dict[str, list[dict[str, object]]]:
    """Return the rows of every application table that exists, by table name."""
    async with engine.connect() as connection:
        table_names = await connection.run_sync(lambda sync: inspect(sync).get_table_names())
        columns = ", ".join(
            f"ARRAY(SELECT to_jsonb({name}) FROM {name} ORDER BY 1) AS {name}"
            for name in table_names
            if name != "alembic_version"
        )
        return (await connection.execute(text(f"SELECT {columns}"))).one()._asdict()
