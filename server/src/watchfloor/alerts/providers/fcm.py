"""Sends pushes to Android devices through Firebase Cloud Messaging (HTTP v1)."""

import asyncio
from datetime import datetime, timedelta
from http import HTTPStatus

import httpx
import orjson
from pydantic import AliasPath, BaseModel, Field, ValidationError

from watchfloor.alerts.push import ErrorName, PushMessage, SendOutcome, SendResult
from watchfloor.google_oauth import AccessTokenProvider, GoogleOAuthError
from watchfloor.retries import parse_retry_after

FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
DEFAULT_QUOTA_DELAY = timedelta(minutes=1)
DENIED_STATUS_CODES = {HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN}


class FcmSuccess(BaseModel):
    name: str


class FcmErrorDetail(BaseModel):
    error_code: ErrorName | None = Field(default=None, validation_alias="errorCode")


class FcmError(BaseModel):
    status: ErrorName = Field(validation_alias=AliasPath("error", "status"))
    message: str = Field(default="", validation_alias=AliasPath("error", "message"))
    details: list[FcmErrorDetail] = Field(
        default=[], validation_alias=AliasPath("error", "details")
    )

    @property
    def code(self) -> str:
        return next(filter(None, (detail.error_code for detail in self.details)), self.status)


class FcmSender:
    def __init__(
        self, *, base_url: str, project_id: str, token_provider: AccessTokenProvider
    ) -> None:
        self._send_url = f"{base_url}/v1/projects/{project_id}/messages:send"
        self._token_provider = token_provider

    async def send_push(
        self, http_client: httpx.AsyncClient, *, token: str, message: PushMessage, now: datetime
    ) -> SendResult:
        async def post_message() -> httpx.Response:
            access_token = await asyncio.to_thread(self._token_provider.get_access_token)
            return await http_client.post(
                self._send_url,
                headers={"Authorization": f"Bearer {access_token}"},
                json={"message": _build_payload(message, token=token, now=now)},
            )

        try:
            response = await post_message()
            if response.status_code == HTTPStatus.UNAUTHORIZED:
                await asyncio.to_thread(self._token_provider.invalidate_access_token)
                response = await post_message()
        except GoogleOAuthError as error:
            return _parse_oauth_error(error)
        return _parse_response(response, now=now)


def _build_payload(message: PushMessage, *, token: str, now: datetime) -> dict[str, object]:
    ttl_seconds = max(0, int((message.expires_at - now).total_seconds()))
    return {
        "token": token,
        "android": {"priority": "high", "ttl": f"{ttl_seconds}s"},
        # expo-notifications displays "title" and "message", and parses "body" into content.data.
        "data": {
            "title": message.title,
            "message": message.body,
            "body": orjson.dumps(message.data).decode(),
            "channelId": message.threat.value,
            "tag": message.news_id,
        },
    }


def _parse_oauth_error(error: GoogleOAuthError) -> SendResult:
    if not isinstance(error.__cause__, httpx.HTTPStatusError):
        return SendResult(SendOutcome.RETRYABLE_ERROR, "OAuth token request failed")
    status_code = error.__cause__.response.status_code
    return SendResult(
        SendOutcome.RETRYABLE_ERROR,
        f"OAuth token request returned HTTP {status_code}",
        is_credential_error=status_code in {HTTPStatus.BAD_REQUEST, *DENIED_STATUS_CODES},
    )


def _parse_response(response: httpx.Response, *, now: datetime) -> SendResult:
    is_throttled = response.status_code == HTTPStatus.TOO_MANY_REQUESTS
    default_delay = DEFAULT_QUOTA_DELAY if is_throttled else None
    retry_after = parse_retry_after(response.headers, now=now) or default_delay
    try:
        if response.status_code == HTTPStatus.OK:
            FcmSuccess.model_validate_json(response.content)
            return SendResult(SendOutcome.SENT)
        error = FcmError.model_validate_json(response.content)
    except ValidationError:
        reason = f"HTTP {response.status_code} with an invalid body"
        return SendResult(SendOutcome.RETRYABLE_ERROR, reason, retry_after=retry_after)

    if error.code == "UNREGISTERED":
        return SendResult(SendOutcome.TOKEN_UNREGISTERED, error.code)
    if error.code == "SENDER_ID_MISMATCH":
        return SendResult(SendOutcome.TOKEN_INVALID, error.code, is_credential_error=True)
    # INVALID_ARGUMENT is also the code of an invalid payload.
    if error.code == "INVALID_ARGUMENT" and "registration token" in error.message:
        return SendResult(SendOutcome.TOKEN_INVALID, error.code)
    if response.status_code in DENIED_STATUS_CODES:
        return SendResult(SendOutcome.RETRYABLE_ERROR, error.code, is_credential_error=True)
    if response.is_client_error and not is_throttled:
        return SendResult(SendOutcome.PERMANENT_ERROR, error.code)
    return SendResult(SendOutcome.RETRYABLE_ERROR, error.code, retry_after=retry_after)
