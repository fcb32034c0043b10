from collections.abc import AsyncIterator, Awaitable, Callable

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from foja.adapters import Adapters
from foja.adapters.mail import Mail
from foja.database import SessionFactory, create_pooled_engine, create_session_factory
from foja.mail.tasks import send_due_mail
from foja.main import create_app
from foja.models import Appointment, AvailabilityRule, CaseFile, Client, Lawyer
from foja.settings import Settings
from tests.auth.factories import create_account, create_lawyer_client, post_login
from tests.calendars import create_rule
from tests.clock import NOW, FakeClock
from tests.databases import create_temporary_database, delete_all_rows, upgrade_database
from tests.factories import create_appointment, create_case, create_client, create_lawyer
from tests.http import DIRECTORY_API_KEY, MODERATION_API_KEY, create_http_client
from tests.mail.fake_sender import FakeMailSender


@pytest.fixture(scope="session")
async def settings() -> AsyncIterator[Settings]:
    """Settings for a migrated temporary database. REDIS_URL comes from the environment."""
    async with create_temporary_database() as database_settings:
        await upgrade_database(database_settings)
        yield Settings(
            **database_settings.model_dump(),
            jwt_secret="test-jwt-secret-0123456789abcdef0123456789",
            directory_api_key=DIRECTORY_API_KEY,
            moderation_api_key=MODERATION_API_KEY,
            public_base_url="https://api.example.com",
            directory_base_url="https://directory.example.com",
            smtp_host="127.0.0.1",
            # Mails are then sent in a predictable order.
            smtp_connection_count=1,
            mail_from="foja@example.com",
            # Counters outlive a test in Redis.
            rate_limit_per_ip="1000/second",
            rate_limit_per_account="1000/second",
        )


@pytest.fixture(scope="session")
async def engine(settings: Settings) -> AsyncIterator[AsyncEngine]:
    engine = create_pooled_engine(settings)
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def adapters() -> Adapters:
    return Adapters(clock=FakeClock(), mail_sender=FakeMailSender())


@pytest.fixture(scope="session")
async def running_app(settings: Settings, adapters: Adapters) -> AsyncIterator[FastAPI]:
    app = create_app(settings, adapters.clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def clock(adapters: Adapters) -> FakeClock:
    """The application's clock, set to NOW."""
    adapters.clock.set_time(NOW)
    return adapters.clock


@pytest.fixture
async def session_factory(engine: AsyncEngine) -> SessionFactory:
    """Opens transactional sessions on the emptied database."""
    await delete_all_rows(engine)
    return create_session_factory(engine)


@pytest.fixture
async def session(
    engine: AsyncEngine, session_factory: SessionFactory
) -> AsyncIterator[AsyncSession]:
    """An autocommit session: the API sees whatever it flushes."""
    autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    async with session_factory(bind=autocommit_engine) as session:
        yield session


@pytest.fixture
def app(running_app: FastAPI, session_factory: SessionFactory, clock: FakeClock) -> FastAPI:
    """The application, with an empty database and its clock at NOW."""
    return running_app


@pytest.fixture
async def api(app: FastAPI) -> AsyncIterator[AsyncClient]:
    """Calls the API without credentials."""
    async with create_http_client(app) as http_client:
        yield http_client


@pytest.fixture
async def directory_api(app: FastAPI) -> AsyncIterator[AsyncClient]:
    async with create_http_client(app, headers={"X-API-Key": DIRECTORY_API_KEY}) as http_client:
        yield http_client


@pytest.fixture
async def moderation_api(app: FastAPI) -> AsyncIterator[AsyncClient]:
    async with create_http_client(app, headers={"X-API-Key": MODERATION_API_KEY}) as http_client:
        yield http_client


@pytest.fixture
async def lawyer(session: AsyncSession) -> Lawyer:
    return await create_lawyer(session)


@pytest.fixture
async def other_lawyer(session: AsyncSession) -> Lawyer:
    return await create_lawyer(session, full_name="Tomás Aguirre Lara")


@pytest.fixture
async def lawyer_api(app: FastAPI, session: AsyncSession, lawyer: Lawyer) -> AsyncClient:
    """Calls the API as `lawyer`."""
    return await create_lawyer_client(app, session, lawyer)


@pytest.fixture
async def other_lawyer_api(
    app: FastAPI, session: AsyncSession, other_lawyer: Lawyer
) -> AsyncClient:
    """Calls the API as `other_lawyer`."""
    return await create_lawyer_client(app, session, other_lawyer)


@pytest.fixture
async def working_hours(session: AsyncSession, lawyer: Lawyer) -> AvailabilityRule:
    """`lawyer` works on Mondays from 09:00 to 13:00, in 60-minute slots."""
    return await create_rule(session, lawyer)


@pytest.fixture
async def client(session: AsyncSession, lawyer: Lawyer) -> Client:
    """A directory client of `lawyer`."""
    return await create_client(session, lawyer)


@pytest.fixture
async def case(session: AsyncSession, client: Client) -> CaseFile:
    """An open case of `client`."""
    return await create_case(session, client)


@pytest.fixture
async def appointment(session: AsyncSession, lawyer: Lawyer) -> Appointment:
    """A pending appointment of `lawyer`, on Monday from 10:00 to 11:00."""
    return await create_appointment(session, lawyer)


@pytest.fixture
def mail_sender(adapters: Adapters) -> FakeMailSender:
    adapters.mail_sender.reset_state()
    return adapters.mail_sender


@pytest.fixture
def send_outbox(
    session_factory: SessionFactory,
    settings: Settings,
    adapters: Adapters,
    clock: FakeClock,
    mail_sender: FakeMailSender,
) -> Callable[[], Awaitable[list[Mail]]]:
    """Runs the outbox job, and returns every mail that was sent during the test."""

    async def run_job() -> list[Mail]:
        await send_due_mail(session_factory, settings=settings, adapters=adapters)
        return mail_sender.sent_mails

    return run_job


@pytest.fixture
async def account(session: AsyncSession) -> Lawyer:
    return await create_account(session)


@pytest.fixture
async def tokens(api: AsyncClient, account: Lawyer) -> dict[str, str]:
    """The response body of a login to `account`."""
    return (await post_login(api)).json()
