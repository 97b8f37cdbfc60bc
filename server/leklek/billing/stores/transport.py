"""What the two stores' HTTP clients share."""

from collections.abc import Iterator
from contextlib import contextmanager

import httpx2
import jwt
import structlog
from pydantic import ValidationError

from leklek.billing.verifier import Store
from leklek.core.errors import ApiError, ErrorCode

# A purchase takes up to three store requests, which must fit in the app's 15 s timeout.
STORE_TIMEOUT_SECONDS = 4

logger = structlog.get_logger()


@contextmanager
def translate_store_errors(store: Store) -> Iterator[None]:
    """Raise `store_unavailable` for a failed request or a malformed response, without logging its token."""
    try:
        yield
    except (httpx2.HTTPError, ValidationError, jwt.DecodeError) as error:
        cause = type(error).__name__
        if isinstance(error, httpx2.HTTPStatusError):
            cause = f"status {error.response.status_code}"
        logger.warning("store_request_failed", store=store, cause=cause)
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, f"request to {store} failed with {cause}") from None
