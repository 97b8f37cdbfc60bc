"""OAuth 2.0 access tokens for a Google service account."""

from datetime import timedelta

import httpx2
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

from leklek.core.clock import get_utc_now

PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_BEARER_GRANT = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
# A token is replaced this long before it expires, so that it cannot expire in flight.
REFRESH_MARGIN = timedelta(minutes=1)


class ServiceAccount(BaseModel):
    """The fields used from the JSON key file."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


class AccessTokenProvider:
    def __init__(self, client: httpx2.Client, service_account: ServiceAccount) -> None:
        self._client = client
        self._service_account = service_account
        self._signing_key = jwt.Key.load(service_account.private_key.get_secret_value(), "RS256")
        self._access_token: str | None = None
        self._refresh_at = get_utc_now()

    def get_auth_headers(self) -> dict[str, str]:
        if self._access_token is None or get_utc_now() >= self._refresh_at:
            token = self._fetch_token()
            self._access_token = token.access_token
            self._refresh_at = get_utc_now() + token.expires_in - REFRESH_MARGIN
        return {"Authorization": f"Bearer {self._access_token}"}

    def _fetch_token(self) -> TokenResponse:
        account, now = self._service_account, get_utc_now()
        claims = {
            "iss": account.client_email,
            "scope": PUBLISHER_SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {"grant_type": JWT_BEARER_GRANT, "assertion": jwt.encode(claims, self._signing_key)}
        response = self._client.post(account.token_uri, data=form).raise_for_status()
        return TokenResponse.model_validate_json(response.content)
