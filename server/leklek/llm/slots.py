"""Bounds the threads that wait for the model, so that a slow model leaves the others free."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock

from leklek.llm.client import ModelError


class ModelBusyError(ModelError):
    """Every slot is taken, so no request was sent."""


class ModelSlots:
    def __init__(self, slot_count: int) -> None:
        self.free_count = slot_count
        self._lock = Lock()

    @contextmanager
    def reserve_slot(self) -> Iterator[None]:
        """Hold a slot while the block runs, or raise `ModelBusyError` without waiting."""
        with self._lock:
            if self.free_count == 0:
                raise ModelBusyError("every model slot is taken")
            self.free_count -= 1
        try:
            yield
        finally:
            with self._lock:
                self.free_count += 1


# Of an API process's 40 threads. A tutor stream holds no thread, and so takes no slot.
ROUTE_MODEL_SLOTS = ModelSlots(12)
