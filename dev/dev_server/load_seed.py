"""Loads the seed data into a database that has no lawyer."""

import asyncio

from sqlalchemy import exists, select

from dev_server.environment import adapters, settings
from dev_server.seed import seed_database
from foja.database import create_session_factory, create_unpooled_engine
from foja.models import Lawyer


async def seed_empty_database() -> None:
    async with create_session_factory(create_unpooled_engine(settings)).begin() as session:
        if not await session.scalar(select(exists(Lawyer.id))):
            await seed_database(session, now=adapters.clock.now())


if __name__ == "__main__":
    asyncio.run(seed_empty_database())
