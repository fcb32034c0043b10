"""Which rows and columns belong in a lawyer's export. Every table is in one of the two groups."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, LargeBinary, Select, Text, bindparam, cast, func, select

from foja.models import (
    Appointment,
    AppointmentEvent,
    AuthSession,
    AvailabilityRule,
    Base,
    CalendarFeed,
    CaseFile,
    Client,
    Deadline,
    DeviceToken,
    Hearing,
    Lawyer,
    Notification,
    OutboxMail,
    PasswordResetToken,
    Payment,
    Photo,
    RescheduleProposal,
    ScheduleSettings,
    TimeBlock,
    UserReport,
)

OWNER_ID = bindparam("owner_id", type_=Lawyer.id.type)

OWNER_FILTER_BY_MODEL: dict[type[Base], ColumnElement[bool]] = {
    Lawyer: Lawyer.id == OWNER_ID,
    Photo: Photo.lawyer_id == OWNER_ID,
    ScheduleSettings: ScheduleSettings.lawyer_id == OWNER_ID,
    AvailabilityRule: AvailabilityRule.lawyer_id == OWNER_ID,
    TimeBlock: TimeBlock.lawyer_id == OWNER_ID,
    Client: Client.lawyer_id == OWNER_ID,
    CaseFile: CaseFile.lawyer_id == OWNER_ID,
    Hearing: Hearing.lawyer_id == OWNER_ID,
    Deadline: Deadline.lawyer_id == OWNER_ID,
    Payment: Payment.lawyer_id == OWNER_ID,
    CalendarFeed: CalendarFeed.lawyer_id == OWNER_ID,
    Appointment: Appointment.lawyer_id == OWNER_ID,
    AppointmentEvent: AppointmentEvent.appointment_id.in_(
        select(Appointment.id).where(Appointment.lawyer_id == OWNER_ID)
    ),
    RescheduleProposal: RescheduleProposal.lawyer_id == OWNER_ID,
    UserReport: UserReport.lawyer_id == OWNER_ID,
    Notification: Notification.lawyer_id == OWNER_ID,
    AuthSession: AuthSession.lawyer_id == OWNER_ID,
    DeviceToken: DeviceToken.session_id.in_(
        select(AuthSession.id).where(AuthSession.lawyer_id == OWNER_ID)
    ),
}

# Short-lived rows that hold secrets and copies of exported data.
OMITTED_MODELS: set[type[Base]] = {OutboxMail, PasswordResetToken}

SECRET_COLUMN_SUFFIX = "_hash"


def build_export_statement(model: type[Base]) -> Select[str]:
    """Select the rows of `owner_id` as JSON objects, without secret and generated columns."""
    columns = [
        encode_binary_column(column).label(to_camel(column.name))
        for column in Base.metadata.tables[model.__tablename__].columns
        if column.computed is None and not column.name.endswith(SECRET_COLUMN_SUFFIX)
    ]
    rows = select(*columns).where(OWNER_FILTER_BY_MODEL[model]).subquery()
    return select(cast(func.row_to_json(rows.table_valued()), Text))


def encode_binary_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.encode(column, "base64") if isinstance(column.type, LargeBinary) else column
