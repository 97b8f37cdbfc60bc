import secrets
from pathlib import Path

from pydantic import SecretStr

from leklek.settings import EnvironmentSettings, Settings


class DevSettings(EnvironmentSettings):
    # Every interface, so that a phone on the same network reaches the API.
    api_host: str = "0.0.0.0"
    api_port: int = 8000
    data_directory: Path = Path(__file__).parents[1] / ".data"
    database_url: str | None = None
    redis_url: str | None = None


def create_settings(dev_settings: DevSettings) -> Settings:
    """Return settings that keep all state, a generated secret included, in the data directory."""
    data_directory = dev_settings.data_directory
    data_directory.mkdir(parents=True, exist_ok=True)
    secret_path = data_directory / "secret-key"
    if not secret_path.exists():
        secret_path.write_text(secrets.token_hex(32))
    return Settings(
        secret_key=SecretStr(secret_path.read_text()),
        database_url=dev_settings.database_url or f"sqlite:///{data_directory / 'leklek.sqlite'}",
        media_directory=data_directory / "media",
        code_limit_per_recipient="1000/hour",
        code_limit_per_client="10000/hour",
    )
