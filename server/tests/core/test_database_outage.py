import asyncio

import pytest
from structlog.testing import capture_logs

from foja.main import create_app
from tests.core.database_proxy import DatabaseProxy
from tests.http import create_http_client, get_error
from tests.waiting import TIMEOUT_SECONDS


@pytest.fixture(autouse=True)
def log_entries():
    with capture_logs() as entries:
        yield entries


@pytest.fixture
async def proxy(settings):
    proxy = DatabaseProxy(settings.database_url)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def proxied_api(settings, clock, proxy):
    """An API whose pool already holds a connection through `proxy`."""
    overrides = {"database_url": proxy.database_url, "database_timeout_seconds": 2}
    app = create_app(settings.model_copy(update=overrides), clock)
    async with create_http_client(app) as http_client:
        (await http_client.get("/ready")).raise_for_status()
        yield http_client


@pytest.mark.parametrize("start_outage", [DatabaseProxy.stop, DatabaseProxy.drop_traffic])
async def test_outage_returns_503_on_pooled_and_new_connection(proxied_api, proxy, start_outage):
    start_outage(proxy)

    async with asyncio.timeout(TIMEOUT_SECONDS):
        responses = await asyncio.gather(proxied_api.get("/ready"), proxied_api.get("/ready"))

    assert list(map(get_error, responses)) == [(503, "service_unavailable")] * 2


async def test_outage_is_logged(proxied_api, proxy, log_entries):
    proxy.stop()

    await proxied_api.get("/ready")

    assert "database_unavailable" in [entry["event"] for entry in log_entries]


async def test_health_succeeds_during_outage(proxied_api, proxy):
    proxy.stop()

    response = await proxied_api.get("/health")

    assert response.status_code == 204


async def test_api_recovers_after_outage(proxied_api, proxy):
    proxy.stop()
    await proxied_api.get("/ready")
    await proxy.start()

    response = await proxied_api.get("/ready")

    assert response.status_code == 204
