import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, select, text

from foja.dependencies import TransactionDep
from foja.errors import ApiError, ErrorCode
from foja.main import create_app
from foja.models import Lawyer
from tests.factories import create_lawyer
from tests.http import get_error


async def fail_at_commit(session: TransactionDep):
    await session.execute(text("CREATE TEMP TABLE numbers (n int UNIQUE INITIALLY DEFERRED)"))
    await session.execute(text("INSERT INTO numbers VALUES (1), (1)"))


async def refuse_after_write(session: TransactionDep):
    await create_lawyer(session)
    raise ApiError(ErrorCode.INVALID_STATE, "refused")


@pytest.fixture
def call_endpoint(settings, clock, session_factory):
    async def send_request(endpoint):
        app = create_app(settings, clock)
        app.state.session_factory = session_factory
        app.add_api_route("/test", endpoint)
        transport = ASGITransport(app, raise_app_exceptions=False)
        return await AsyncClient(transport=transport).get("https://api.example.com/test")

    return send_request


async def test_failed_commit_returns_500_in_error_format(call_endpoint):
    response = await call_endpoint(fail_at_commit)

    assert get_error(response) == (500, "server_error")


async def test_refused_request_rolls_back_its_writes(call_endpoint, session):
    response = await call_endpoint(refuse_after_write)

    assert get_error(response) == (422, "invalid_state")
    assert await session.scalar(select(func.count(Lawyer.id))) == 0


async def test_500_response_carries_request_id(call_endpoint):
    response = await call_endpoint(fail_at_commit)

    assert "X-Request-ID" in response.headers
