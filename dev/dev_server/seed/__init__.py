"""Invented development data, dated relative to the time of seeding."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev_server.seed.lawyers import seed_lawyers


async def seed_database(session: AsyncSession, *, now: datetime) -> None:
    await seed_lawyers(session, now=now)
