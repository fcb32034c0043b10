"""Builds an outline's client, case, hearings and deadlines."""

import unicodedata
from datetime import timedelta

from dev_server.seed.context import CALENDAR, SeedContext
from dev_server.seed.outlines import CaseOutline, DeadlineOutline, HearingOutline
from foja.agenda.reminders import schedule_deadline_reminder, schedule_hearing_reminder
from foja.cases.service import build_area_labels
from foja.deadlines.schemas import DeadlineCalculation
from foja.deadlines.service import set_calculation
from foja.models import CaseFile, CaseStatus, Client, Deadline, Hearing


def add_client(context: SeedContext, outline: CaseOutline) -> Client:
    ascii_name = unicodedata.normalize("NFKD", outline.client).encode("ascii", "ignore").decode()
    username = ascii_name.lower().replace(" ", ".")
    client = Client(
        directory_client_id=None if outline.is_referral else username,
        full_name=outline.client,
        email=None if outline.is_referral else f"{username}@example.com",
        phone=f"+52555555{context.random.randrange(10_000):04}",
        city=context.lawyer.city,
        created_at=context.now - timedelta(days=outline.age_days, minutes=25),
    )
    return context.add_record(client)


def add_case(context: SeedContext, outline: CaseOutline, client: Client) -> CaseFile:
    serial = outline.docket_serial
    case = CaseFile(
        client_id=client.id,
        title=outline.title,
        status=CaseStatus.CLOSED if outline.is_closed else CaseStatus.OPEN,
        notes=outline.notes,
        docket_number=f"{serial}/{client.created_at.year}" if serial else None,
        court=outline.court,
        practice_area=outline.practice_area,
        area_labels=build_area_labels(outline.practice_area),
        opposing_party=outline.opposing_party,
        agreed_fee_centavos=outline.agreed_fee * 100 if outline.agreed_fee else None,
        paid_centavos=0,
        created_at=client.created_at,
    )
    context.add_record(case)
    for hearing in outline.hearings:
        add_hearing(context, hearing, case)
    for deadline in outline.deadlines:
        add_deadline(context, deadline, case)
    return case


def add_hearing(context: SeedContext, outline: HearingOutline, case: CaseFile) -> None:
    starts_at = context.reserve_hour(outline.day, outline.hour)
    hearing = Hearing(
        case_id=case.id,
        title=outline.title,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=1),
        location=outline.location,
        updated_at=case.created_at,
    )
    schedule_hearing_reminder(hearing, timezone=context.lawyer.timezone, after=context.now)
    context.add_record(hearing)


def add_deadline(context: SeedContext, outline: DeadlineOutline, case: CaseFile) -> None:
    due_date = context.get_date(outline.day)
    deadline = Deadline(
        case_id=case.id,
        title=outline.title,
        due_date=due_date,
        completed_at=context.get_start(due_date, 13) if outline.day < 0 else None,
    )
    if outline.day_count:
        calculation = DeadlineCalculation(
            notice_date=CALENDAR.add_business_days(due_date, -outline.day_count - 1),
            effective_after_days=1,
            day_count=outline.day_count,
            calendar=CALENDAR.key,
            non_business_dates=[],
        )
        set_calculation(deadline, calculation, case=case, now=context.now)
    schedule_deadline_reminder(deadline, timezone=context.lawyer.timezone, after=context.now)
    context.add_record(deadline)
