"""OAuth 2.0 access tokens for a Google service account."""

import threading
import time
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
# Keeps a token from expiring while a request that carries it is in flight.
EXPIRY_MARGIN_SECONDS = 300


class GoogleOAuthError(Exception):
    """The token endpoint did not issue an access token."""


class ServiceAccount(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key_id: str
    private_key: SecretStr
    token_uri: str


class TokenResponse(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    access_token: str
    expires_in: int


def load_service_account(key_path: Path) -> ServiceAccount:
    """Read the JSON key file that the Google Cloud console downloads."""
    return ServiceAccount.model_validate_json(key_path.read_text(encoding="utf-8-sig"))


class AccessTokenProvider:
    """Caches the access token of one scope. Thread-safe."""

    def __init__(self, *, account: ServiceAccount, scope: str, http_client: httpx.Client) -> None:
        self._account = account
        self._signing_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        self._scope = scope
        self._http_client = http_client
        self._lock = threading.Lock()
        self._access_token: str | None = None
        self._refresh_at = 0.0

    def get_access_token(self) -> str:
        with self._lock:
            if self._access_token is None or time.monotonic() >= self._refresh_at:
                token = self._request_token()
                self._access_token = token.access_token
                self._refresh_at = time.monotonic() + token.expires_in - EXPIRY_MARGIN_SECONDS
            return self._access_token

    def invalidate_access_token(self) -> None:
        """Discard the cached token; call it after a 401 response."""
        with self._lock:
            self._access_token = None

    def _request_token(self) -> TokenResponse:
        form = {"grant_type": JWT_BEARER_GRANT_TYPE, "assertion": self._sign_assertion()}
        try:
            response = self._http_client.post(self._account.token_uri, data=form)
            return TokenResponse.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise GoogleOAuthError(f"token request for {self._scope} failed: {error}") from error

    def _sign_assertion(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._account.client_email,
            "scope": self._scope,
            "aud": self._account.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        return jwt.encode(
            claims,
            self._signing_key,
            algorithm="RS256",
            headers={"kid": self._account.private_key_id},
        )
