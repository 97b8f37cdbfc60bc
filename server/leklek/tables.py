"""Imports every model, so that `metadata` describes the whole database."""

# ruff: noqa: F401
import leklek.accounts.models
import leklek.auth.models
import leklek.billing.models
import leklek.children.models
import leklek.mastery.models
import leklek.parent_pin.models
import leklek.privacy.models
import leklek.quotas.models
import leklek.scans.models
import leklek.tutor.models
import leklek.worksheets.models
from leklek.core.database import Base

metadata = Base.metadata
