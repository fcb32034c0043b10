import asyncio
from ipaddress import IPv6Network
from random import getrandbits

import pytest
from httpx import ASGITransport, AsyncClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from foja.auth.rate_limits import get_client_network
from foja.main import create_app
from tests.auth.factories import EMAIL, build_bearer_header, post_login, post_refresh
from tests.http import get_error
from tests.network import LOOPBACK_ADDRESS, find_free_port

ACCOUNT_LIMIT = 3
IP_LIMIT = 5
DOCUMENTATION_NETWORK = IPv6Network("2001:db8::/32")

pytestmark = pytest.mark.usefixtures("account", "clock")


@pytest.fixture(scope="module")
def limited_settings(settings):
    limits = {
        "rate_limit_per_account": f"{ACCOUNT_LIMIT}/10 minutes",
        "rate_limit_per_ip": f"{IP_LIMIT}/10 minutes",
    }
    return settings.model_copy(update=limits)


@pytest.fixture(scope="module")
def limited_app(limited_settings, adapters):
    return create_app(limited_settings, adapters.clock)


def generate_address():
    """Return a client address in a random network, as counters outlive a test in Redis."""
    return str(DOCUMENTATION_NETWORK[getrandbits(96)])


def create_caller(app, peer_address=None, **options):
    """Call `app` in process, through the proxy header handling that Uvicorn applies."""
    transport = ASGITransport(
        ProxyHeadersMiddleware(app, trusted_hosts=LOOPBACK_ADDRESS),
        client=(peer_address or generate_address(), 1234),
    )
    return AsyncClient(transport=transport, base_url="https://api.example.com", **options)


async def fail_logins(caller, count):
    responses = await asyncio.gather(*(post_login(caller, password="wrong") for _ in range(count)))
    return sorted(response.status_code for response in responses)


async def test_parallel_guesses_stop_at_account_limit(limited_app):
    statuses = await fail_logins(create_caller(limited_app), ACCOUNT_LIMIT + 2)

    assert statuses == [401] * ACCOUNT_LIMIT + [429] * 2


async def test_limited_login_refuses_correct_password_with_retry_after(limited_app):
    caller = create_caller(limited_app)
    await fail_logins(caller, ACCOUNT_LIMIT)

    response = await post_login(caller)

    assert get_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 600


async def test_strangers_failures_do_not_lock_lawyer_out(limited_app):
    await fail_logins(create_caller(limited_app), IP_LIMIT + 1)

    response = await post_login(create_caller(limited_app))

    assert response.status_code == 200


async def test_failures_on_different_accounts_stop_at_ip_limit(limited_app):
    caller = create_caller(limited_app)

    responses = [
        await post_login(caller, email=f"{index}@example.com") for index in range(IP_LIMIT + 1)
    ]

    assert [response.status_code for response in responses] == [401] * IP_LIMIT + [429]


async def test_successful_logins_are_not_limited(limited_app):
    caller = create_caller(limited_app)

    statuses = {(await post_login(caller)).status_code for _ in range(IP_LIMIT + 1)}

    assert statuses == {200}


async def test_counters_are_shared_between_applications(limited_app, limited_settings, clock):
    address = generate_address()
    await fail_logins(create_caller(limited_app, address), ACCOUNT_LIMIT)

    response = await post_login(create_caller(create_app(limited_settings, clock), address))

    assert response.status_code == 429


async def test_clients_behind_trusted_proxy_have_separate_counters(limited_app):
    proxy = create_caller(limited_app, LOOPBACK_ADDRESS)
    proxy.headers["X-Forwarded-For"] = generate_address()
    await fail_logins(proxy, ACCOUNT_LIMIT)

    proxy.headers["X-Forwarded-For"] = generate_address()

    assert (await post_login(proxy)).status_code == 200


async def test_forged_forwarded_header_does_not_reset_counter(limited_app):
    address = generate_address()
    proxy = create_caller(limited_app, LOOPBACK_ADDRESS, headers={"X-Forwarded-For": address})
    await fail_logins(proxy, ACCOUNT_LIMIT)

    proxy.headers["X-Forwarded-For"] = f"{generate_address()}, {address}"

    assert (await post_login(proxy)).status_code == 429


@pytest.mark.parametrize(
    ("path", "body", "allowed_status"),
    [
        ("/auth/recover", {"json": {"email": EMAIL}}, 202),
        ("/auth/recover", {"json": {"email": "unknown@example.com"}}, 202),
        ("/auth/reset", {"data": {"token": "guess"}}, 404),
        ("/me/password", {"json": {"currentPassword": "guess", "newPassword": "a" * 10}}, 422),
    ],
)
async def test_route_stops_at_account_limit(limited_app, tokens, path, body, allowed_status):
    caller = create_caller(limited_app, headers=build_bearer_header(tokens["accessToken"]))

    statuses = [(await caller.post(path, **body)).status_code for _ in range(ACCOUNT_LIMIT + 1)]

    assert statuses == [allowed_status] * ACCOUNT_LIMIT + [429]


@pytest.fixture
def caller_without_redis(settings, clock):
    redis_url = f"redis://{LOOPBACK_ADDRESS}:{find_free_port()}"
    return create_caller(create_app(settings.model_copy(update={"redis_url": redis_url}), clock))


async def test_login_returns_503_during_redis_outage(caller_without_redis):
    assert get_error(await post_login(caller_without_redis)) == (503, "service_unavailable")


async def test_refresh_succeeds_during_redis_outage(caller_without_redis, tokens):
    assert (await post_refresh(caller_without_redis, tokens)).status_code == 200


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_get_client_network_identifies_subscriber(address, expected):
    assert get_client_network(address) == expected
