"""Binds the API to its settings, clock and database."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from foja.adapters.clock import Clock
from foja.api import create_api
from foja.auth.rate_limits import RateLimiter
from foja.database import create_pooled_engine, create_session_factory
from foja.events.hub import EventHub
from foja.events.listener import EventListener
from foja.settings import Settings


def create_app(settings: Settings, clock: Clock) -> FastAPI:
    engine = create_pooled_engine(settings)
    session_factory = create_session_factory(engine)
    event_hub = EventHub()

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with EventListener(settings, session_factory, event_hub).run_in_background():
            yield
        await engine.dispose()

    app = create_api(lifespan=manage_resources)
    app.state.settings = settings
    app.state.clock = clock
    app.state.session_factory = session_factory
    app.state.event_hub = event_hub
    app.state.rate_limiter = RateLimiter(settings)
    return app
