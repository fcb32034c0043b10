"""Checks PostgreSQL and Redis, then creates and migrates DATABASE_URL's database."""

import argparse
import asyncio
import sys
from urllib.parse import urlsplit

import asyncpg
from redis import Redis, RedisError

from dev_server.environment import settings
from foja.database import DatabaseConnectionError, open_connection
from tests.databases import build_database_settings, upgrade_database


async def create_database(*, drop_existing: bool) -> None:
    name = urlsplit(settings.database_url).path.removeprefix("/")
    connection = await open_connection(build_database_settings("postgres"))
    try:
        if drop_existing:
            await connection.execute(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
            await connection.execute(f'CREATE DATABASE "{name}"')
    finally:
        await connection.close()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    try:
        Redis.from_url(settings.redis_url).ping()
        asyncio.run(create_database(drop_existing=arguments.reset))
        asyncio.run(upgrade_database(settings))
    except RedisError as error:
        sys.exit(f"Redis is unreachable ({error}). Start it, or set REDIS_URL.")
    except DatabaseConnectionError as error:
        sys.exit(
            f"PostgreSQL is unreachable ({error.__cause__}). Start it, or set DATABASE_URL to"
            " postgresql://USER:PASSWORD@HOST/foja_dev."
        )
    except asyncpg.InsufficientPrivilegeError as error:
        sys.exit(f"PostgreSQL refused a statement ({error}). Give DATABASE_URL's role CREATEDB.")


if __name__ == "__main__":
    main()
