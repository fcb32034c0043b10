"""Builds a case's past appointments and payments."""

from datetime import datetime, timedelta

from dev_server.seed.appointments import DURATION, add_appointment, add_event
from dev_server.seed.context import CALENDAR, SeedContext
from dev_server.seed.lawyers import FEE_CENTAVOS, HOUR_RANGES_BY_WEEKDAY
from dev_server.seed.outlines import CaseOutline
from foja.deadlines.calendars import list_dates
from foja.local_time import get_local_date
from foja.models import (
    Actor,
    Appointment,
    AppointmentEvent,
    AppointmentEventType,
    AppointmentMode,
    AppointmentStatus,
    CancellationType,
    CaseFile,
    Client,
    Payment,
    PaymentMethod,
)

CLOSED_CASE_DURATION = timedelta(days=21)
REFERRAL_FEES_CENTAVOS = [0, 60_000, FEE_CENTAVOS, FEE_CENTAVOS, 120_000, 150_000]
PAYMENT_METHODS = [PaymentMethod.CASH, PaymentMethod.TRANSFER, PaymentMethod.CARD]
CANCELLATIONS = [
    (Actor.CLIENT, CancellationType.ORDINARY, "No me dieron permiso en el trabajo."),
    (Actor.CLIENT, CancellationType.ORDINARY, "Salgo de la ciudad esa semana."),
    (Actor.LAWYER, CancellationType.ORDINARY, "Me señalaron una audiencia a la misma hora."),
    (Actor.LAWYER, CancellationType.NO_SHOW, None),
]


def add_history(context: SeedContext, outline: CaseOutline, client: Client, case: CaseFile) -> None:
    random = context.random
    free_starts = list_free_starts(context, outline, case)
    appointment_count = random.randint(1, 3) if outline.is_closed else 1 + outline.age_days // 25
    starts = sorted(random.sample(free_starts, min(appointment_count, len(free_starts))))
    for starts_at in starts:
        context.occupied_starts.add(starts_at)
        mode = AppointmentMode.VIDEO if random.random() < 0.3 else AppointmentMode.IN_PERSON
        appointment = add_appointment(context, client, case, starts_at=starts_at, mode=mode)
        if outline.is_referral:
            appointment.fee_centavos = random.choice(REFERRAL_FEES_CENTAVOS)
        is_last = starts_at == starts[-1]
        if not is_last and random.random() < 0.2:
            cancel_appointment(context, appointment, client)
        else:
            appointment.is_marked_unpaid = is_last and outline.has_unpaid_appointment
            complete_appointment(context, appointment, case)

    for index, pesos in enumerate(outline.installments):
        paid_at = case.created_at + timedelta(
            days=outline.age_days * (index + 0.9) / len(outline.installments)
        )
        add_payment(context, Payment(case_id=case.id, amount_centavos=pesos * 100), case, paid_at)


def list_free_starts(context: SeedContext, outline: CaseOutline, case: CaseFile) -> list[datetime]:
    """Return the unoccupied working hours between the case's opening and its closing or now."""
    ends_at = case.created_at + CLOSED_CASE_DURATION if outline.is_closed else context.now
    timezone = context.lawyer.timezone
    dates = list_dates(
        after=get_local_date(case.created_at, timezone), through=get_local_date(ends_at, timezone)
    )
    starts = {
        context.get_start(day, hour)
        for day in dates
        if not CALENDAR.get_skip_reason(day)
        for hour_range in HOUR_RANGES_BY_WEEKDAY[day.isoweekday()]
        for hour in range(*hour_range)
    }
    return sorted(
        start for start in starts - context.occupied_starts if start + DURATION < context.now
    )


def complete_appointment(context: SeedContext, appointment: Appointment, case: CaseFile) -> None:
    appointment.status = AppointmentStatus.COMPLETED
    appointment.completed_at = appointment.ends_at
    event = AppointmentEvent(
        type=AppointmentEventType.COMPLETED, actor=Actor.LAWYER, created_at=appointment.ends_at
    )
    add_event(context, appointment, event)
    if appointment.fee_centavos and not (appointment.is_marked_unpaid or case.has_agreed_fee):
        appointment.paid_centavos = appointment.fee_centavos
        payment = Payment(appointment_id=appointment.id, amount_centavos=appointment.fee_centavos)
        add_payment(context, payment, case, appointment.ends_at)


def cancel_appointment(context: SeedContext, appointment: Appointment, client: Client) -> None:
    # Only a directory client can cancel by themselves.
    options = [
        entry for entry in CANCELLATIONS if client.is_from_directory or Actor.LAWYER in entry
    ]
    actor, cancellation_type, reason = context.random.choice(options)
    appointment.status = AppointmentStatus.CANCELED
    appointment.canceled_by = actor
    appointment.cancellation_type = cancellation_type
    appointment.cancel_reason = reason

    event = AppointmentEvent(actor=actor, note=reason)
    if cancellation_type == CancellationType.NO_SHOW:
        event.type = AppointmentEventType.NO_SHOW
        event.created_at = appointment.ends_at
    else:
        event.type = AppointmentEventType.CANCELED
        event.created_at = appointment.starts_at - timedelta(hours=2)
    add_event(context, appointment, event)


def add_payment(context: SeedContext, payment: Payment, case: CaseFile, paid_at: datetime) -> None:
    payment.paid_on = get_local_date(paid_at, context.lawyer.timezone)
    payment.created_at = paid_at
    payment.method = context.random.choice(PAYMENT_METHODS)
    if payment.method == PaymentMethod.TRANSFER:
        payment.reference = f"SPEI {context.random.randrange(10**7):07}"
    case.paid_centavos += payment.amount_centavos
    context.add_record(payment)
