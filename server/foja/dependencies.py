"""Dependencies that routers share. All are `async def`, which avoids FastAPI's thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from foja.adapters.clock import Clock
from foja.database import SessionFactory
from foja.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from foja.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def get_now(connection: HTTPConnection) -> datetime:
    clock: Clock = connection.app.state.clock
    return clock.now()


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. It takes a pooled connection at its first statement."""
    session_factory = await get_session_factory(connection)
    async with session_factory() as session:
        yield session
        await session.commit()


async def get_page_request(
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


SettingsDep = Annotated[Settings, Depends(get_settings)]
SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]
NowDep = Annotated[datetime, Depends(get_now)]
PageDep = Annotated[PageRequest, Depends(get_page_request)]
# scope="function" commits before the response is sent, so a failed commit is not a 2xx.
TransactionDep = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
