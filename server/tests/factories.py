"""Insert valid rows. Keyword arguments override columns."""

from datetime import datetime, timedelta
from typing import TypeVar
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import (
    Actor,
    Appointment,
    AppointmentMode,
    AppointmentStatus,
    ApprovalStatus,
    Base,
    CaseFile,
    Client,
    Lawyer,
    ScheduleSettings,
)
from tests.clock import NOW, parse_local_time

ModelT = TypeVar("ModelT", bound=Base)

DEFAULT_STARTS_AT = parse_local_time("10:00")


async def insert_record(session: AsyncSession, record: ModelT) -> ModelT:
    session.add(record)
    await session.flush()
    return record


async def create_lawyer(session: AsyncSession, **overrides: object) -> Lawyer:
    """Insert an approved lawyer with default schedule settings and no working hours."""
    values = {
        "email": f"lawyer.{uuid4().hex}@example.com",
        "approval_status": ApprovalStatus.APPROVED,
        "full_name": "Irene Solís Vega",
        "licence_number": "12345678",
        "city": "Ciudad de México",
        "created_at": NOW,
    }
    lawyer = await insert_record(session, Lawyer(**values | overrides))
    await insert_record(session, ScheduleSettings(lawyer_id=lawyer.id))
    return lawyer


async def create_client(session: AsyncSession, lawyer: Lawyer, **overrides: object) -> Client:
    values = {
        "lawyer_id": lawyer.id,
        "directory_client_id": uuid4().hex,
        "full_name": "José Ángel Muñoz",
        "email": "jose.munoz@example.com",
        "created_at": NOW,
    }
    return await insert_record(session, Client(**values | overrides))


async def create_case(session: AsyncSession, client: Client, **overrides: object) -> CaseFile:
    values = {
        "lawyer_id": client.lawyer_id,
        "client_id": client.id,
        "title": "Pensión alimenticia",
        "created_at": NOW,
    }
    return await insert_record(session, CaseFile(**values | overrides))


async def create_appointment(
    session: AsyncSession,
    lawyer: Lawyer,
    *,
    client: Client | None = None,
    starts_at: datetime = DEFAULT_STARTS_AT,
    duration_minutes: int = 60,
    status: AppointmentStatus = AppointmentStatus.PENDING,
    **overrides: object,
) -> Appointment:
    """Insert an appointment, by default pending on Monday at 10:00 with a new client."""
    client = client or await create_client(session, lawyer)
    ends_at = starts_at + timedelta(minutes=duration_minutes)
    values = {
        "lawyer_id": lawyer.id,
        "client_id": client.id,
        "starts_at": starts_at,
        "ends_at": ends_at,
        "duration_minutes": duration_minutes,
        "fee_centavos": 80_000,
        "mode": AppointmentMode.IN_PERSON,
        "status": status,
        "completed_at": ends_at if status == AppointmentStatus.COMPLETED else None,
        "canceled_by": Actor.CLIENT if status == AppointmentStatus.CANCELED else None,
        "created_at": NOW,
        "updated_at": NOW,
    }
    return await insert_record(session, Appointment(**values | overrides))
