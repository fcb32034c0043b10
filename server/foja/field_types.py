"""Input types that normalize a value and then validate it.

Add limits with `Annotated[Text, Field(max_length=300)]`. They apply to the normalized value.
"""

import re
import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated, TypeVar
from urllib.parse import urlsplit

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, HttpUrl
from pydantic_core import PydanticCustomError

from foja.errors import FieldErrorCode

MAX_INT32 = 2**31 - 1
MAX_FEE_CENTAVOS = 10_000_000
SUPPORTED_YEARS = range(1970, 2200)

ISO_DATE_PREFIX = re.compile(r"\d{4}-\d{2}-\d{2}")
# PostgreSQL text cannot store NUL or an unpaired surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
# Mexico dropped these dialing prefixes in 2019. Saved contacts still have them.
LEGACY_PHONE_PREFIX = re.compile(r"^(?:\+?521|04[45]|01)(?=\d{10}$)")
PHONE_PUNCTUATION = re.compile(r"[^\w+]")

DateT = TypeVar("DateT", bound=date)


def build_field_error(code: FieldErrorCode, message: str) -> PydanticCustomError:
    """Build the error that a validator raises to report `code` for its field."""
    return PydanticCustomError(code.value, "{message}", {"message": message})


def normalize_unicode(value: object) -> str:
    if not isinstance(value, str):
        raise ValueError(f"expected a string, got {type(value).__name__}")
    if UNSTORABLE_CHARACTER.search(value):
        raise ValueError("text must not contain NUL or an unpaired surrogate")
    return unicodedata.normalize("NFC", value)


def normalize_text(value: object) -> str:
    return normalize_unicode(value).strip()


def normalize_single_line(value: object) -> str:
    return " ".join(normalize_text(value).split())


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise build_field_error(FieldErrorCode.INVALID_EMAIL, str(error)) from error


def normalize_phone(value: str) -> str:
    """Return `value` in E.164. A number without a country code is Mexican."""
    compact_value = LEGACY_PHONE_PREFIX.sub("", PHONE_PUNCTUATION.sub("", value))
    try:
        number = phonenumbers.parse(compact_value, "MX")
    except phonenumbers.NumberParseException as error:
        raise build_field_error(FieldErrorCode.INVALID_PHONE, str(error)) from error
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != phonenumbers.ValidationResult.IS_POSSIBLE or number.extension:
        message = "phone must be a complete number with its area code and no extension"
        raise build_field_error(FieldErrorCode.INVALID_PHONE, message)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_https_url(value: str) -> str:
    """Return `value` as an https URL. The scheme may be omitted, as in `meet.example.com/a`."""
    try:
        url = HttpUrl(value if urlsplit(value).scheme else f"https://{value}")
    except ValueError as error:
        raise build_field_error(FieldErrorCode.INVALID_URL, "expected an https URL") from error
    if url.scheme != "https" or url.username or "." not in (url.host or ""):
        message = "URL must use https, name a domain and carry no credentials"
        raise build_field_error(FieldErrorCode.INVALID_URL, message)
    return str(url)


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def refuse_unix_timestamp(value: object) -> object:
    if not ISO_DATE_PREFIX.match(str(value)):
        raise ValueError("expected an RFC 3339 value that starts with YYYY-MM-DD")
    return value


def check_year(value: DateT) -> DateT:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(
            f"year must be in [{SUPPORTED_YEARS[0]}, {SUPPORTED_YEARS[-1]}], got {value.year}"
        )
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Text = Annotated[str, BeforeValidator(normalize_text)]
SingleLineText = Annotated[str, BeforeValidator(normalize_single_line)]
PersonName = Annotated[SingleLineText, Field(min_length=2, max_length=120)]
City = Annotated[SingleLineText, Field(min_length=2, max_length=120)]
Title = Annotated[SingleLineText, Field(min_length=1, max_length=120)]
Address = Annotated[SingleLineText, Field(max_length=300)]
Email = Annotated[
    Text,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Phone = Annotated[Text, Field(max_length=40), AfterValidator(normalize_phone)]
HttpsUrl = Annotated[Text, Field(max_length=1000), AfterValidator(normalize_https_url)]

# For an optional input, as in `Annotated[Email | None, BlankAsNone] = None`.
BlankAsNone = BeforeValidator(convert_blank_to_none)

Instant = Annotated[
    AwareDatetime,
    BeforeValidator(refuse_unix_timestamp),
    AfterValidator(check_year),
    AfterValidator(convert_to_utc),
]
LocalDate = Annotated[date, BeforeValidator(refuse_unix_timestamp), AfterValidator(check_year)]

Version = Annotated[int, Field(strict=True, ge=0, le=MAX_INT32)]
FeeCentavos = Annotated[int, Field(strict=True, ge=0, le=MAX_FEE_CENTAVOS)]
