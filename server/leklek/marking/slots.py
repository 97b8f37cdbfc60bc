"""How many scans of one worker process can be at each stage of marking."""

from threading import Semaphore

from leklek.llm.slots import ModelSlots

# One scan's OCR already runs on two cores. A second at the same time takes a worker past 1 GB.
OCR_SLOT_COUNT = 1
# A scan holds up to 100 MB of decoded pages while it waits for the model.
MODEL_SLOT_COUNT = 2
# With every model slot taken, enough threads remain to keep OCR busy.
WORKER_THREAD_COUNT = OCR_SLOT_COUNT + MODEL_SLOT_COUNT

OCR_SLOTS = Semaphore(OCR_SLOT_COUNT)
SCAN_MODEL_SLOTS = ModelSlots(MODEL_SLOT_COUNT)
