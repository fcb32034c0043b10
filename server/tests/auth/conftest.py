import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import Lawyer
from tests.auth.factories import create_account, post_login


@pytest.fixture
async def account(session: AsyncSession) -> Lawyer:
    return await create_account(session)


@pytest.fixture
async def tokens(api: AsyncClient, account: Lawyer) -> dict[str, str]:
    """The response body of a login to `account`."""
    return (await post_login(api)).json()
