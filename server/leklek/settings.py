"""Environment variables, grouped by the service that they configure. See docs/configuration.md."""

from pathlib import Path
from typing import Literal

from pydantic import Field, FilePath, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class StorageSettings(EnvironmentSettings):
    database_url: str
    media_directory: Path


class Settings(StorageSettings):
    """What request handlers and tasks read, under any entry point."""

    secret_key: SecretStr = Field(min_length=32)
    code_limit_per_recipient: str = "5/hour"
    # Mobile carriers put many phones behind one address.
    code_limit_per_client: str = "30/hour"


class ModelSettings(EnvironmentSettings):
    model_base_url: str
    model_name: str
    model_api_key: SecretStr


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str


class StoreSettings(EnvironmentSettings):
    """A store whose key file is unset answers that it is unavailable."""

    apple_bundle_id: str = "hk.leklek.app"
    apple_private_key_file: FilePath | None = None
    apple_key_id: str = ""
    apple_issuer_id: str = ""
    apple_api_url: str = "https://api.storekit.apple.com"
    apple_sandbox_api_url: str = "https://api.storekit-sandbox.apple.com"
    google_package_name: str = "hk.leklek.app"
    google_service_account_file: FilePath | None = None
    google_api_url: str = "https://androidpublisher.googleapis.com"

    @field_validator("apple_key_id", "apple_issuer_id")
    @classmethod
    def require_with_apple_key(cls, value: str, info: ValidationInfo) -> str:
        if bool(value) != bool(info.data.get("apple_private_key_file")):
            raise ValueError("must be set together with APPLE_PRIVATE_KEY_FILE")
        return value


class ProductionSettings(Settings, ModelSettings, SmtpSettings, StoreSettings):
    redis_url: str
    sms_gateway_url: str | None = None
    sms_gateway_token: SecretStr | None = None
