"""The accounts of dev/test-logins.json."""

import json
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.passwords import hash_password
from foja.models import AppointmentMode, ApprovalStatus, AvailabilityRule, Lawyer, ScheduleSettings

TEST_LOGINS_PATH = Path(__file__).parents[2] / "test-logins.json"

FEE_CENTAVOS = 80_000
# Weekday 0 is Sunday.
HOUR_RANGES_BY_WEEKDAY = {weekday: [(9, 14), (16, 19)] for weekday in range(1, 6)} | {6: [(10, 13)]}

BUSY_LAWYER_EMAIL = "ana.robles@example.com"
PROFILE_BY_EMAIL: dict[str, dict[str, object]] = {
    BUSY_LAWYER_EMAIL: {
        "approval_status": ApprovalStatus.APPROVED,
        "city": "Ciudad de México",
        "bio": "Doce años defendiendo a trabajadores y familias. Te explico cada paso.",
        "practice_areas": ["labor", "family", "amparo"],
        "languages": ["es", "en"],
        "office_address": "Av. Insurgentes Sur 1602, piso 4, Benito Juárez",
        "video_url": "https://video.example.com/ana-robles",
    },
    "nuevo@example.com": {"approval_status": ApprovalStatus.APPROVED, "city": "Guadalajara"},
    "pendiente@example.com": {"approval_status": ApprovalStatus.PENDING, "city": "Puebla"},
    "rechazado@example.com": {
        "approval_status": ApprovalStatus.REJECTED,
        "city": "Querétaro",
        "rejection_reason": "La cédula profesional no coincide con el nombre registrado.",
    },
}


async def seed_lawyers(session: AsyncSession, *, now: datetime) -> Lawyer:
    """Insert a lawyer for each test login, and return the one who gets a practice."""
    lawyers = {
        login["email"]: Lawyer(
            email=login["email"],
            password_hash=await hash_password(login["password"]),
            full_name=login["fullName"],
            licence_number=f"{index:08}",
            created_at=now - timedelta(days=400),
            **PROFILE_BY_EMAIL[login["email"]],
        )
        for index, login in enumerate(json.loads(TEST_LOGINS_PATH.read_text("utf-8")), start=1)
    }
    session.add_all(lawyers.values())
    await session.flush()

    busy_lawyer = lawyers.pop(BUSY_LAWYER_EMAIL)
    session.add_all(ScheduleSettings(lawyer_id=lawyer.id) for lawyer in lawyers.values())
    session.add(
        ScheduleSettings(
            lawyer_id=busy_lawyer.id, fee_centavos=FEE_CENTAVOS, modes=list(AppointmentMode)
        )
    )
    session.add_all(
        AvailabilityRule(
            lawyer_id=busy_lawyer.id, weekday=weekday, start_minute=start * 60, end_minute=end * 60
        )
        for weekday, hour_ranges in HOUR_RANGES_BY_WEEKDAY.items()
        for start, end in hour_ranges
    )
    return busy_lawyer
