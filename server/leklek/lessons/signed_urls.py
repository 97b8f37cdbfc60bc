from datetime import timedelta

from pydantic import SecretStr

from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.tokens import create_token, read_token_subject

ASSET_ROUTE = "/lessons/assets/{asset_key}"
TOKEN_AUDIENCE = "lesson-asset"
# Covers pauses and replays, yet a shared link soon stops working.
URL_LIFETIME = timedelta(hours=1)


def create_signed_url(secret_key: SecretStr, asset_key: str) -> str:
    token = create_token(secret_key, TOKEN_AUDIENCE, asset_key, get_utc_now() + URL_LIFETIME)
    return f"{ASSET_ROUTE.format(asset_key=asset_key)}?token={token}"


def require_valid_signature(secret_key: SecretStr, asset_key: str, token: str) -> None:
    if read_token_subject(secret_key, TOKEN_AUDIENCE, token) != asset_key:
        raise ApiError(ErrorCode.LINK_EXPIRED, "token is expired, altered or for another asset")
