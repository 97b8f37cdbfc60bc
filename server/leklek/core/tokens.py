"""Expiring tokens signed with SECRET_KEY. The audience keeps one kind from being used as another."""

from datetime import datetime

import jwt
from pydantic import SecretStr

TOKEN_ALGORITHM = "HS256"


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def create_token(secret_key: SecretStr, audience: str, subject: str, expires_at: datetime) -> str:
    claims = {"sub": subject, "aud": audience, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(secret_key), TOKEN_ALGORITHM)


def read_token_subject(secret_key: SecretStr, audience: str, token: str) -> str | None:
    """Return the subject of `token`, or `None` if it is altered, expired or for another audience."""
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), [TOKEN_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None
    return str(claims["sub"])
