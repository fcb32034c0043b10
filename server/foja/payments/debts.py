"""What clients owe: agreed case fees and appointments marked unpaid, less their payments."""

from uuid import UUID

from sqlalchemy import bindparam, func, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import Appointment, CaseFile, Client
from foja.pagination import KeysetQuery, PageRequest
from foja.payments.schemas import DebtPage

# Needs an outer join from the appointment to its case.
IS_APPOINTMENT_OWED = (
    Appointment.is_marked_unpaid
    & (Appointment.fee_centavos > Appointment.paid_centavos)
    & ~CaseFile.has_agreed_fee
)

DEBTS = union_all(
    select(
        Appointment.id,
        Appointment.client_id,
        Appointment.case_id,
        CaseFile.title.label("case_title"),
        Appointment.id.label("appointment_id"),
        Appointment.starts_at,
        (Appointment.fee_centavos - Appointment.paid_centavos).label("owed_centavos"),
    )
    .outerjoin_from(Appointment, CaseFile)
    .where(Appointment.lawyer_id == bindparam("lawyer_id"), IS_APPOINTMENT_OWED),
    select(
        CaseFile.id,
        CaseFile.client_id,
        CaseFile.id.label("case_id"),
        CaseFile.title,
        null(),
        null(),
        CaseFile.agreed_fee_centavos - CaseFile.paid_centavos,
    ).where(
        CaseFile.lawyer_id == bindparam("lawyer_id"),
        CaseFile.agreed_fee_centavos > CaseFile.paid_centavos,
    ),
).subquery("debts")

DEBT_QUERY = KeysetQuery(
    select(DEBTS, Client.full_name.label("client_name")).join(
        Client, Client.id == DEBTS.c.client_id
    ),
    sort_key=[DEBTS.c.owed_centavos, DEBTS.c.id],
    is_descending=True,
)
SUM_DEBTS = select(func.coalesce(func.sum(DEBTS.c.owed_centavos), 0))


async def list_debts(session: AsyncSession, *, lawyer_id: UUID, page: PageRequest) -> DebtPage:
    rows, next_cursor = await DEBT_QUERY.fetch_page(session, page, lawyer_id=lawyer_id)
    total_centavos = await session.scalar(SUM_DEBTS, {"lawyer_id": lawyer_id})
    return DebtPage(items=rows, next_cursor=next_cursor, total_centavos=total_centavos)
