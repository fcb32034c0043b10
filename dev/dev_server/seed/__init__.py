"""Invented development data, dated relative to the time of seeding."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev_server.seed.appointments import add_pending_appointment
from dev_server.seed.cases import add_case, add_client
from dev_server.seed.closed_cases import generate_closed_cases
from dev_server.seed.context import SeedContext
from dev_server.seed.history import add_history
from dev_server.seed.lawyers import seed_lawyers
from dev_server.seed.outlines import load_open_cases
from foja.models import Base

# A younger case consists of its first booking.
MIN_HISTORY_AGE_DAYS = 2


async def seed_database(session: AsyncSession, *, now: datetime) -> None:
    context = SeedContext(await seed_lawyers(session, now=now), now)

    # Pending appointments and hearings reserve their hours before any history is drawn.
    cases = []
    for outline in load_open_cases() + generate_closed_cases(context.random):
        client = add_client(context, outline)
        case = add_case(context, outline, client)
        for appointment in outline.appointments:
            add_pending_appointment(context, appointment, client, case)
        cases.append((outline, client, case))
    for outline, client, case in cases:
        if outline.age_days >= MIN_HISTORY_AGE_DAYS:
            add_history(context, outline, client, case)

    # The models declare no relationships, so the session does not order inserts by foreign key.
    for table in Base.metadata.sorted_tables:
        session.add_all(record for record in context.records if record.__table__ is table)
        await session.flush()
