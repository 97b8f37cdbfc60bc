"""Environment variables, grouped by the service that they configure. See docs/configuration.md."""

import sys
from pathlib import Path
from typing import Annotated, Literal

import limits
import phonenumbers
from pydantic import (
    AfterValidator,
    Field,
    FilePath,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def validate_rate(rate: str) -> str:
    limits.parse(rate)
    return rate


Rate = Annotated[str, AfterValidator(validate_rate)]
HttpUrlText = Annotated[str, Field(pattern="^https?://")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class StorageSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^(sqlite|postgresql(\+psycopg)?)://")
    media_directory: Path


class Settings(StorageSettings):
    """What request handlers and tasks read, under any entry point."""

    secret_key: SecretStr = Field(min_length=32)
    code_limit_per_recipient: Rate = "5/hour"
    # Mobile carriers put many phones behind one address.
    code_limit_per_client: Rate = "30/hour"
    # Unreadable and failed scans use no quota, so only this bounds the work that they cause.
    scan_limit_per_account: Rate = "60/hour"
    # Anyone can request a code, and messages to some regions pay a share of their price to the requester.
    sms_regions: Annotated[frozenset[str], NoDecode] = frozenset({"HK", "MO", "CN"})

    @field_validator("sms_regions", mode="before")
    @classmethod
    def parse_sms_regions(cls, value: str | frozenset[str]) -> frozenset[str]:
        regions = frozenset(value.upper().replace(",", " ").split()) if isinstance(value, str) else value
        if unknown_regions := regions - phonenumbers.SUPPORTED_REGIONS:
            raise ValueError(f"unknown ISO 3166 region codes: {', '.join(sorted(unknown_regions))}")
        return regions


class ModelSettings(EnvironmentSettings):
    model_base_url: HttpUrlText
    model_name: str
    model_api_key: SecretStr


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = Field(pattern=".@.")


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
    redis_url: str = Field(pattern="^rediss?://")
    sms_gateway_url: HttpUrlText | None = None
    sms_gateway_token: SecretStr | None = None


def load_production_settings() -> ProductionSettings:
    """Read the environment, or exit with the name of each variable that is missing or invalid."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [f"  {str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        sys.exit("\n".join(["Missing or invalid environment variables:", *problems]))
