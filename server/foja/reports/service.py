from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import FieldErrorCode, FieldValidationError
from foja.events.publisher import publish_resync
from foja.idempotency import find_created_record, hash_payload
from foja.locking import lock_lawyer
from foja.models import Appointment, Client, Lawyer, UserReport
from foja.pagination import KeysetQuery, PageRequest
from foja.records import apply_changes, load_record
from foja.reports.schemas import ModerationReportPage, Report, ReportCreate

REPORT_QUERY = KeysetQuery(
    select(
        UserReport.id,
        UserReport.lawyer_id,
        UserReport.client_id,
        UserReport.appointment_id,
        UserReport.reason,
        UserReport.details,
        UserReport.created_at,
        Lawyer.full_name.label("lawyer_name"),
        Client.full_name.label("client_name"),
        Client.directory_client_id,
    )
    .join_from(UserReport, Client)
    .join(Lawyer, Lawyer.id == UserReport.lawyer_id),
    sort_key=[UserReport.created_at, UserReport.id],
    is_descending=True,
)


async def report_client(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    appointment_id: UUID,
    payload: ReportCreate,
    now: datetime,
) -> Report:
    await lock_lawyer(session, lawyer_id=lawyer_id)
    appointment = await load_record(
        session, Appointment, lawyer_id=lawyer_id, record_id=appointment_id
    )
    existing = await find_created_record(session, UserReport, lawyer_id=lawyer_id, payload=payload)
    if existing:
        if existing.appointment_id != appointment_id:
            message = f"id {payload.id} was already used for another appointment"
            raise FieldValidationError("id", FieldErrorCode.ALREADY_EXISTS, message)
        return Report.model_validate(existing)

    report = UserReport(
        **payload.model_dump(exclude={"blocks_client"}),
        lawyer_id=lawyer_id,
        client_id=appointment.client_id,
        appointment_id=appointment_id,
        payload_hash=hash_payload(payload),
        created_at=now,
    )
    session.add(report)
    await session.flush()
    if payload.blocks_client:
        apply_changes(await session.get_one(Client, appointment.client_id), {"is_blocked": True})
        await publish_resync(session, lawyer_id=lawyer_id)
    return Report.model_validate(report)


async def list_reports(session: AsyncSession, *, page: PageRequest) -> ModerationReportPage:
    rows, next_cursor = await REPORT_QUERY.fetch_page(session, page)
    return ModerationReportPage(items=rows, next_cursor=next_cursor)
