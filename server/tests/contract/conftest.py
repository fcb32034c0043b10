import pytest
from httpx import AsyncClient
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import Appointment, CaseFile, Lawyer
from tests.sample_practice import create_sample_practice


@pytest.fixture
async def own_ids(
    session: AsyncSession, lawyer: Lawyer, lawyer_api: AsyncClient, directory_api: AsyncClient
) -> dict[str, str]:
    """The ids of `lawyer`'s records, all at the version 1 that derived requests carry."""
    ids = await create_sample_practice(session, lawyer, lawyer_api, directory_api)
    for model in (Appointment, CaseFile):
        await session.execute(update(model).values(version=1))
    return ids


@pytest.fixture
async def other_ids(
    session: AsyncSession,
    other_lawyer: Lawyer,
    other_lawyer_api: AsyncClient,
    directory_api: AsyncClient,
) -> dict[str, str]:
    return await create_sample_practice(session, other_lawyer, other_lawyer_api, directory_api)
