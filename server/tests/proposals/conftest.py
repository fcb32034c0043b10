from typing import Any

import pytest
from httpx import AsyncClient

from foja.models import Appointment, AvailabilityRule
from tests.calendars import post_proposal


@pytest.fixture
async def proposal(
    lawyer_api: AsyncClient, working_hours: AvailabilityRule, appointment: Appointment
) -> dict[str, Any]:
    """An awaiting proposal to move `appointment` from 10:00 to 12:00."""
    response = await post_proposal(lawyer_api, appointment, "12:00")
    return response.json()["proposal"]
