"""How many scans of one worker process can be at each stage of marking."""

from threading import Semaphore

from leklek.llm.slots import ModelSlots

# One for each core. A third scan would add memory and no speed.
OCR_SLOT_COUNT = 2
# A scan holds up to 100 MB of decoded pages while it waits for the model, and a worker has 1 GB.
MODEL_SLOT_COUNT = 2
# With every model slot taken, enough threads remain to keep OCR busy.
WORKER_THREAD_COUNT = OCR_SLOT_COUNT + MODEL_SLOT_COUNT

OCR_SLOTS = Semaphore(OCR_SLOT_COUNT)
SCAN_MODEL_SLOTS = ModelSlots(MODEL_SLOT_COUNT)
