from uuid import UUID

from fastapi import APIRouter

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.dependencies import NowDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.payments import balances, queries, service
from foja.payments.schemas import (
    Balance,
    PaymentCreate,
    PaymentItem,
    PaymentUpdate,
    UnpaidMarkUpdate,
)

router = APIRouter(
    tags=["payments"], responses=document_errors(*LAWYER_ERRORS, ErrorCode.NOT_FOUND)
)


@router.post("/payments", status_code=201)
async def create_payment(
    payload: PaymentCreate, session: TransactionDep, lawyer: ApprovedLawyerDep, now: NowDep
) -> PaymentItem:
    return await service.create_payment(session, lawyer_id=lawyer.id, payload=payload, now=now)


@router.get("/payments/{payment_id}")
async def get_payment(
    payment_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep
) -> PaymentItem:
    return await queries.get_payment(session, lawyer_id=lawyer.id, payment_id=payment_id)


@router.patch("/payments/{payment_id}", responses=document_errors(ErrorCode.VERSION_CONFLICT))
async def update_payment(
    payment_id: UUID,
    update: PaymentUpdate,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> PaymentItem:
    return await service.update_payment(
        session, lawyer_id=lawyer.id, payment_id=payment_id, update=update, now=now
    )


@router.delete("/payments/{payment_id}", status_code=204)
async def delete_payment(
    payment_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep
) -> None:
    await service.delete_payment(session, lawyer_id=lawyer.id, payment_id=payment_id)


@router.get("/cases/{case_id}/balance")
async def get_case_balance(
    case_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep
) -> Balance:
    """Payments on the case's appointments count toward its agreed fee."""
    return await balances.get_case_balance(session, lawyer_id=lawyer.id, case_id=case_id)


@router.get("/appointments/{appointment_id}/balance")
async def get_appointment_balance(
    appointment_id: UUID, session: TransactionDep, lawyer: ApprovedLawyerDep
) -> Balance:
    return await balances.get_appointment_balance(
        session, lawyer_id=lawyer.id, appointment_id=appointment_id
    )


@router.patch(
    "/appointments/{appointment_id}/balance",
    responses=document_errors(
        ErrorCode.VERSION_CONFLICT, ErrorCode.VALIDATION_FAILED, ErrorCode.INVALID_STATE
    ),
)
async def update_unpaid_mark(
    appointment_id: UUID,
    update: UnpaidMarkUpdate,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    now: NowDep,
) -> Balance:
    """Sets whether a completed appointment's fee is a debt."""
    return await balances.update_unpaid_mark(
        session, lawyer_id=lawyer.id, appointment_id=appointment_id, update=update, now=now
    )
