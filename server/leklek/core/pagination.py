"""Offset pagination. A query fetches one row more than a page, which shows whether another page follows."""

from typing import Annotated

from fastapi import Query

PAGE_SIZE = 20
FETCH_ROW_COUNT = PAGE_SIZE + 1
# Far beyond any child's list, and within the integer range of both databases.
MAX_OFFSET = 1_000_000

Offset = Annotated[int, Query(ge=0, le=MAX_OFFSET)]


def get_next_offset(offset: int, fetched_row_count: int) -> int | None:
    """Return None on the last page."""
    return offset + PAGE_SIZE if fetched_row_count > PAGE_SIZE else None
