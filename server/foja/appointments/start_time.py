from datetime import datetime

from foja.errors import FieldErrorCode, FieldValidationError


def check_new_start(starts_at: datetime, *, current_starts_at: datetime, now: datetime) -> None:
    """Refuse to move an appointment or a hearing to the past or to its current start."""
    if starts_at <= now:
        raise FieldValidationError("startsAt", FieldErrorCode.IN_PAST)
    if starts_at == current_starts_at:
        message = f"startsAt must differ from the current start, {current_starts_at.isoformat()}"
        raise FieldValidationError("startsAt", FieldErrorCode.INVALID, message)
