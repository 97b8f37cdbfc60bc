import pytest

from leklek.llm.slots import ModelBusyError, ModelSlots


def test_reservation_past_the_last_slot_is_refused():
    slots = ModelSlots(1)

    with slots.reserve_slot(), pytest.raises(ModelBusyError), slots.reserve_slot():
        pass


def test_failure_frees_its_slot():
    slots = ModelSlots(1)

    with pytest.raises(TimeoutError), slots.reserve_slot():
        raise TimeoutError

    assert slots.free_count == 1
