from uuid import UUID

from fastapi import APIRouter

from foja.auth import sessions
from foja.auth.credentials import (
    IncorrectPasswordError,
    lock_verified_lawyer,
    set_password,
    verify_credentials,
)
from foja.auth.dependencies import (
    LAWYER_ERRORS,
    ApprovedLawyerDep,
    ClientAddressDep,
    RateLimiterDep,
)
from foja.auth.passwords import hash_password
from foja.auth.rate_limits import Attempt
from foja.auth.schemas import PasswordChange, SessionPage
from foja.dependencies import NowDep, PageDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode, FieldErrorCode, FieldValidationError
from foja.lawyers.service import get_lawyer

router = APIRouter(prefix="/me", tags=["security"], responses=document_errors(*LAWYER_ERRORS))


@router.get("/sessions")
async def list_sessions(
    lawyer: ApprovedLawyerDep, session: TransactionDep, page: PageDep, now: NowDep
) -> SessionPage:
    """Newest sign-in first."""
    return await sessions.list_sessions(session, lawyer=lawyer, page=page, now=now)


@router.delete(
    "/sessions/{session_id}", status_code=204, responses=document_errors(ErrorCode.NOT_FOUND)
)
async def revoke_session(
    session_id: UUID, lawyer: ApprovedLawyerDep, session: TransactionDep
) -> None:
    """Refuses the session's tokens from now on, and closes its socket."""
    await sessions.revoke_own_session(session, lawyer_id=lawyer.id, session_id=session_id)


@router.post("/password", status_code=204, responses=document_errors(ErrorCode.RATE_LIMITED))
async def change_password(
    payload: PasswordChange,
    lawyer: ApprovedLawyerDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
    session: TransactionDep,
    now: NowDep,
) -> None:
    """Sets the password and revokes every other session."""
    email = (await get_lawyer(session, lawyer_id=lawyer.id)).email
    try:
        async with rate_limiter.count_failure(Attempt("password", client_address, email)):
            credentials = await verify_credentials(
                session, email=email, password=payload.current_password
            )
        password_hash = await hash_password(payload.new_password)
        locked_lawyer = await lock_verified_lawyer(session, credentials=credentials)
    except IncorrectPasswordError as error:
        # Not a 401, which would tell the app that its token has expired.
        raise FieldValidationError("currentPassword", FieldErrorCode.INCORRECT_PASSWORD) from error

    await set_password(
        session,
        lawyer=locked_lawyer,
        password_hash=password_hash,
        kept_session_id=lawyer.session_id,
        now=now,
    )
