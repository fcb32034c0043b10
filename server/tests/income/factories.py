from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import Appointment, AppointmentStatus, Lawyer
from tests.factories import create_appointment


async def create_completed_appointment(
    session: AsyncSession,
    lawyer: Lawyer,
    completed_at: str = "2027-02-03T18:00Z",
    **overrides: object,
) -> Appointment:
    return await create_appointment(
        session,
        lawyer,
        starts_at=datetime.fromisoformat(completed_at) - timedelta(minutes=15),
        duration_minutes=15,
        status=AppointmentStatus.COMPLETED,
        **overrides,
    )
