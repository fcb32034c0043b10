"""Limits password guesses and recovery mail. The counters are in Redis, shared by all processes.

Every counter includes the client's address, so a stranger cannot use up a lawyer's attempts.
"""

import math
import time
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from hashlib import sha256
from ipaddress import IPv6Address, IPv6Network

from limits import RateLimitItem, parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from foja.errors import ApiError, ErrorCode
from foja.settings import Settings

REDIS_TIMEOUT_SECONDS = 2
# One IPv6 subscriber controls a whole network of this size.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"too many attempts; retry after {retry_after_seconds} seconds",
            headers={"Retry-After": str(retry_after_seconds)},
        )


@dataclass(frozen=True)
class Attempt:
    action: str
    client_address: str
    # An email address or a reset token.
    account: str

    @property
    def address_key(self) -> str:
        return f"{self.action}:{get_client_network(self.client_address)}"

    @property
    def account_key(self) -> str:
        return f"{self.address_key}:{sha256(self.account.encode()).hexdigest()}"


def get_client_network(client_address: str) -> str:
    """Return an IPv6 address's subscriber network, and any other address unchanged."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


@contextmanager
def refuse_on_storage_error() -> Iterator[None]:
    """Without Redis, guesses would be unlimited, so the request fails instead."""
    try:
        yield
    except StorageError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable") from error


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._address_limit = parse(settings.rate_limit_per_ip)
        self._account_limit = parse(settings.rate_limit_per_account)
        self._windows = FixedWindowRateLimiter(
            RedisStorage(
                settings.redis_url,
                implementation="redispy",
                wrap_exceptions=True,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
            )
        )

    async def count_attempt(self, attempt: Attempt) -> None:
        with refuse_on_storage_error():
            await self._increment_counter(self._address_limit, attempt.address_key)
            await self._increment_counter(self._account_limit, attempt.account_key)

    @asynccontextmanager
    async def count_failure(self, attempt: Attempt) -> AsyncIterator[None]:
        """Guard a password check. It counts only if the block raises an ApiError.

        Mobile carriers put many lawyers behind one address, so their successes must not add up.
        """
        with refuse_on_storage_error():
            if not await self._windows.test(self._address_limit, attempt.address_key):
                raise await self._build_error(self._address_limit, attempt.address_key)
            # Counted in advance, so that parallel guesses cannot all pass the check.
            await self._increment_counter(self._account_limit, attempt.account_key)
            try:
                yield
            except ApiError:
                await self._windows.hit(self._address_limit, attempt.address_key)
                raise
            await self._windows.clear(self._account_limit, attempt.account_key)

    async def _increment_counter(self, limit: RateLimitItem, key: str) -> None:
        if not await self._windows.hit(limit, key):
            raise await self._build_error(limit, key)

    async def _build_error(self, limit: RateLimitItem, key: str) -> RateLimitedError:
        window = await self._windows.get_window_stats(limit, key)
        return RateLimitedError(max(1, math.ceil(window.reset_time - time.time())))
