"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal
from urllib.parse import urlsplit

import limits
from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    NonNegativeFloat,
    PositiveFloat,
    PositiveInt,
    SecretStr,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "::1"})


def validate_base_url(url: str) -> str:
    parts = urlsplit(url)
    allowed_schemes = {"http", "https"} if parts.hostname in LOOPBACK_HOSTS else {"https"}
    if parts.scheme not in allowed_schemes or not parts.hostname:
        raise ValueError(f"URL must use https unless its host is loopback, got {url!r}")
    return url.rstrip("/")


def validate_rate_limit(rate_limit: str) -> str:
    limits.parse(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
BaseUrl = Annotated[str, AfterValidator(validate_base_url)]
Secret = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10
    # Applies separately to connecting, waiting for a pooled connection and each statement.
    database_timeout_seconds: PositiveFloat = 10


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)

    jwt_secret: Secret
    directory_api_key: Secret
    moderation_api_key: Secret

    public_base_url: BaseUrl
    directory_base_url: BaseUrl

    smtp_host: str = Field(min_length=1)
    smtp_port: PositiveInt = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_connection_count: PositiveInt = 4
    mail_from: EmailStr
    outbox_interval_seconds: PositiveFloat = 5
    notification_mail_delay_seconds: NonNegativeFloat = 30

    rate_limit_per_ip: RateLimit = "100/15 minutes"
    rate_limit_per_account: RateLimit = "10/15 minutes"

    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    # The data controller that the privacy notice names.
    operator_name: str | None = None
    operator_address: str | None = None
    privacy_email: EmailStr | None = None
