"""Collects the `FAMILIES` of every `*_families` module in this package."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import select

from dev.seed.family import DemoFamily, create_family
from leklek.accounts.models import Account
from leklek.context import AppContext
from leklek.core.locale import Locale

DEMO_FAMILIES: list[DemoFamily] = [
    family
    for module_path in sorted(Path(__file__).parent.glob("*_families.py"))
    for family in import_module(f"dev.seed.{module_path.stem}").FAMILIES
]


def seed_demo_families(context: AppContext) -> None:
    """Create each demo family that does not exist yet."""
    for family in DEMO_FAMILIES:
        with context.create_session() as session:
            if session.scalar(select(Account.id).filter_by(auth_uid=family.email)) is None:
                create_family(context, session, family, family.email, Locale.EN)
                session.commit()
