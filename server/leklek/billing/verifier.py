from enum import StrEnum
from typing import Protocol


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class StoreVerifier(Protocol):
    """Asks one store for the current state of a subscription."""
