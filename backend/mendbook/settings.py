"""Configuration from environment variables, each named as its field in upper case."""

import base64
from pathlib import Path
from typing import Literal, TypeVar

from pydantic import Field, HttpUrl, SecretBytes, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

ENCRYPTION_KEY_BYTES = 32


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    public_url: HttpUrl
    session_secret: SecretStr = Field(min_length=32)
    sign_in_requests_per_client_hour: int = Field(default=60, gt=0)

    media_directory: Path
    media_encryption_key: SecretBytes

    mail_from: str
    smtp_host: str
    smtp_port: int = Field(default=587, gt=0, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    @field_validator("media_encryption_key", mode="before")
    @classmethod
    def decode_encryption_key(cls, encoded_key: str) -> bytes:
        key = base64.b64decode(encoded_key)
        if len(key) != ENCRYPTION_KEY_BYTES:
            raise ValueError(f"expected {ENCRYPTION_KEY_BYTES} bytes in base64, got {len(key)}")
        return key


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid environment variables. {'; '.join(problems)}") from None
