from sqlalchemy.ext.asyncio import AsyncSession

from foja.mail.account import AccountMailKind
from foja.models import (
    AppointmentEvent,
    AppointmentEventType,
    AppointmentStatus,
    CalendarFeed,
    Deadline,
    DevicePlatform,
    DeviceToken,
    Hearing,
    Lawyer,
    Payment,
    Photo,
    ReportReason,
    RescheduleProposal,
    UserReport,
)
from foja.recovery.service import queue_password_link
from tests.auth.factories import create_auth_session
from tests.calendars import create_block, create_rule
from tests.clock import MONDAY, NOW
from tests.factories import create_appointment, create_case, create_client
from tests.notifications.factories import insert_notification
from tests.photos.images import PNG


async def fill_every_table(session: AsyncSession, lawyer: Lawyer) -> None:
    """Give `lawyer` a row in each table. A new table needs a row here."""
    client = await create_client(session, lawyer)
    case = await create_case(session, client, notes='Línea "uno"\nLínea dos')
    appointment = await create_appointment(
        session, lawyer, client=client, case_id=case.id, status=AppointmentStatus.COMPLETED
    )
    auth_session = await create_auth_session(session, lawyer)
    await create_rule(session, lawyer)
    await create_block(session, lawyer, "15:00", "16:00")
    await insert_notification(session, lawyer)
    queue_password_link(session, kind=AccountMailKind.RECOVERY, lawyer=lawyer, now=NOW)

    starts_at, ends_at = appointment.starts_at, appointment.ends_at
    created = {"lawyer_id": lawyer.id, "created_at": NOW}
    case_item = {"lawyer_id": lawyer.id, "case_id": case.id, "title": "Título"}
    session.add_all(
        [
            AppointmentEvent(
                appointment_id=appointment.id, type=AppointmentEventType.BOOKED, created_at=NOW
            ),
            CalendarFeed(lawyer_id=lawyer.id, includes_client_names=False),
            Deadline(due_date=MONDAY, **case_item),
            DeviceToken(
                token_hash=lawyer.id.hex,
                session_id=auth_session.id,
                platform=DevicePlatform.IOS,
                updated_at=NOW,
            ),
            Hearing(starts_at=starts_at, ends_at=ends_at, updated_at=NOW, **case_item),
            Payment(case_id=case.id, paid_on=MONDAY, amount_centavos=100, **created),
            Photo(content=PNG, **created),
            RescheduleProposal(
                appointment_id=appointment.id,
                proposed_starts_at=starts_at,
                proposed_ends_at=ends_at,
                expires_at=NOW,
                **created,
            ),
            UserReport(client_id=client.id, reason=ReportReason.OTHER, details="Texto", **created),
        ]
    )
    await session.flush()
