import re
from pathlib import Path

import pytest

from dev.settings import DevSettings
from leklek.settings import ProductionSettings, load_production_settings

DOCS_DIRECTORY = Path(__file__).parents[3] / "docs"
REQUIRED_NAMES = [
    "SECRET_KEY",
    "DATABASE_URL",
    "MEDIA_DIRECTORY",
    "REDIS_URL",
    "SMTP_HOST",
    "SMTP_SENDER",
    "MODEL_BASE_URL",
    "MODEL_NAME",
    "MODEL_API_KEY",
]


@pytest.fixture(autouse=True)
def set_required_environment(monkeypatch, required_environment):
    for name, value in required_environment.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_production_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too short"),
        ("SECRET_KEY", ""),
        ("DATABASE_URL", "postgres://localhost/leklek"),
        ("REDIS_URL", "localhost"),
        ("SMTP_SENDER", "Leklek"),
        ("MODEL_BASE_URL", "localhost/v1"),
        ("SMS_GATEWAY_URL", "localhost/sms"),
        ("SMS_REGIONS", "HK,UK"),
        ("SCAN_LIMIT_PER_ACCOUNT", "60"),
    ],
)
def test_invalid_variable_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_production_settings()


def test_sms_regions_may_have_spaces_and_lower_case(monkeypatch):
    monkeypatch.setenv("SMS_REGIONS", "hk, GB")

    assert load_production_settings().sms_regions == {"HK", "GB"}


def test_every_variable_is_documented():
    text = "".join((DOCS_DIRECTORY / name).read_text() for name in ("configuration.md", "billing.md"))
    names = {name.upper() for name in [*ProductionSettings.model_fields, *DevSettings.model_fields]}

    assert names - set(re.findall(r"`(\w+)`", text)) == set()
