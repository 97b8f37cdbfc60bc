"""Many small requests, so that none approaches the client's timeout."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from leklek.marking.model.types import ScanPage

# Per scan. A request that waits in the model server's queue uses up its timeout there.
MAX_CONCURRENT_REQUESTS = 8

InputT = TypeVar("InputT")
OutputT = TypeVar("OutputT")


def map_page_batches(
    process_batch: Callable[[ScanPage, Sequence[InputT]], list[OutputT]],
    pages: Sequence[ScanPage],
    inputs_by_page: Sequence[Sequence[InputT]],
    batch_size: int,
) -> list[list[OutputT]]:
    """Process the batches of all pages concurrently, and return each page's outputs in order."""
    executor = ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS)
    try:
        futures_by_page = [
            [
                executor.submit(process_batch, page, inputs[start : start + batch_size])
                for start in range(0, len(inputs), batch_size)
            ]
            for page, inputs in zip(pages, inputs_by_page, strict=True)
        ]
        return [[output for future in futures for output in future.result()] for futures in futures_by_page]
    finally:
        # After a failure, the batches that have not started are not sent.
        executor.shutdown(cancel_futures=True)
