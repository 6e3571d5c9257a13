"""Configuration from environment variables, each named as its field in upper case."""

import base64
from pathlib import Path
from typing import Literal, Self, TypeVar

from cryptography.hazmat.primitives.asymmetric.ec import SECP256R1, EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import (
    Field,
    HttpUrl,
    SecretBytes,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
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

    google_client_id: str = ""
    google_client_secret: SecretStr = SecretStr("")

    apple_client_id: str = ""
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: SecretStr = SecretStr("")

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path

    @field_validator("media_encryption_key", mode="before")
    @classmethod
    def decode_encryption_key(cls, encoded_key: str) -> bytes:
        key = base64.b64decode(encoded_key)
        if len(key) != ENCRYPTION_KEY_BYTES:
            raise ValueError(f"expected {ENCRYPTION_KEY_BYTES} bytes in base64, got {len(key)}")
        return key

    @field_validator("apple_private_key")
    @classmethod
    def check_apple_private_key(cls, value: SecretStr) -> SecretStr:
        if not value:
            return value
        # Many environment files cannot hold a line break.
        pem = value.get_secret_value().replace("\\n", "\n")
        try:
            key = load_pem_private_key(pem.encode(), password=None)
        except (TypeError, ValueError):
            key = None
        if not (isinstance(key, EllipticCurvePrivateKey) and isinstance(key.curve, SECP256R1)):
            raise ValueError("expected the content of a .p8 file, a P-256 private key in PEM")
        return SecretStr(pem)

    @model_validator(mode="after")
    def check_provider_credentials(self) -> Self:
        for prefix in ("google_", "apple_"):
            values = {name.upper(): value for name, value in self if name.startswith(prefix)}
            if any(values.values()) and not all(values.values()):
                raise ValueError(f"expected all or none of {', '.join(values)}")
        return self


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        ]
        raise SystemExit(f"Invalid environment variables. {'; '.join(problems)}") from None
