import math
import time

from limits import parse
from limits.errors import StorageError
from limits.strategies import RateLimiter

from leklek.core.errors import ApiError, ErrorCode


def enforce_rate_limit(limiter: RateLimiter, rate: str, scope: str, key: str) -> None:
    """Count one request by `key` and raise if it exceeds `rate`, such as "5/hour"."""
    limit = parse(rate)
    try:
        if limiter.hit(limit, scope, key):
            return
        reset_time = limiter.get_window_stats(limit, scope, key).reset_time
    except StorageError:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "rate limit storage is unreachable") from None
    retry_after_seconds = max(math.ceil(reset_time - time.time()), 1)
    message = f"{scope} limit of {rate} is exceeded"
    raise ApiError(ErrorCode.RATE_LIMITED, message, {"retryAfterSeconds": retry_after_seconds})
