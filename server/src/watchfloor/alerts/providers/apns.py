"""Sends pushes to iOS devices through the Apple Push Notification service."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import httpx
import jwt
from pydantic import BaseModel, Field, ValidationError

from watchfloor.alerts.push import ErrorName, PushMessage, SendOutcome, SendResult
from watchfloor.retries import parse_retry_after

# Apple requires a renewal interval of between 20 and 60 minutes.
JWT_LIFETIME = timedelta(minutes=45)
INVALID_TOKEN_REASONS = {"BadDeviceToken", "DeviceTokenNotForTopic"}
TOPIC_REASONS = {"BadTopic", "MissingTopic", "TopicDisallowed"}
RETRYABLE_REASONS = {"IdleTimeout", "TooManyRequests", "TooManyProviderTokenUpdates"}


class ApnsError(BaseModel):
    reason: ErrorName
    timestamp: int | None = Field(default=None, ge=0, lt=10**13, description="Epoch milliseconds.")


class ApnsJwtProvider:
    """Caches the JWT that authenticates requests."""

    def __init__(self, *, private_key: str, key_id: str, team_id: str) -> None:
        self._signing_key = jwt.Key.load(private_key, "ES256")
        self._key_id = key_id
        self._team_id = team_id
        self._jwt: str | None = None
        self._refresh_at = datetime.min.replace(tzinfo=UTC)

    def get_jwt(self, *, now: datetime) -> str:
        if self._jwt is None or now >= self._refresh_at:
            claims = {"iss": self._team_id, "iat": int(now.timestamp())}
            self._jwt = jwt.encode(
                claims, self._signing_key, algorithm="ES256", headers={"kid": self._key_id}
            )
            self._refresh_at = now + JWT_LIFETIME
        return self._jwt

    def invalidate_jwt(self, expired_jwt: str) -> None:
        """Concurrent requests that report the same expired_jwt cause one renewal."""
        if self._jwt == expired_jwt:
            self._jwt = None


class ApnsSender:
    def __init__(self, *, base_url: str, topic: str, jwt_provider: ApnsJwtProvider) -> None:
        self._base_url = base_url
        self._topic = topic
        self._jwt_provider = jwt_provider

    async def send_push(
        self, http_client: httpx.AsyncClient, *, token: str, message: PushMessage, now: datetime
    ) -> SendResult:
        async def post_notification(provider_jwt: str) -> SendResult:
            response = await http_client.post(
                f"{self._base_url}/3/device/{token}",
                headers=self._build_headers(message, provider_jwt),
                json=_build_payload(message),
            )
            return _parse_response(response, now=now)

        provider_jwt = self._jwt_provider.get_jwt(now=now)
        result = await post_notification(provider_jwt)
        if result.reason != "ExpiredProviderToken":
            return result
        self._jwt_provider.invalidate_jwt(provider_jwt)
        return await post_notification(self._jwt_provider.get_jwt(now=now))

    def _build_headers(self, message: PushMessage, provider_jwt: str) -> dict[str, str]:
        return {
            "authorization": f"bearer {provider_jwt}",
            "apns-topic": self._topic,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-expiration": str(int(message.expires_at.timestamp())),
            "apns-collapse-id": message.news_id,
        }


def _build_payload(message: PushMessage) -> dict[str, object]:
    return {
        "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
        # expo-notifications exposes the top-level "body" object as content.data.
        "body": message.data,
    }


def _parse_response(response: httpx.Response, *, now: datetime) -> SendResult:
    if response.status_code == HTTPStatus.OK and not response.content:
        return SendResult(SendOutcome.SENT)
    retry_after = parse_retry_after(response.headers, now=now)
    try:
        error = ApnsError.model_validate_json(response.content)
    except ValidationError:
        reason = f"HTTP {response.status_code} with an invalid body"
        return SendResult(SendOutcome.RETRYABLE_ERROR, reason, retry_after=retry_after)

    if response.status_code == HTTPStatus.GONE:
        timestamp = datetime.fromtimestamp(error.timestamp / 1000, UTC) if error.timestamp else None
        return SendResult(SendOutcome.TOKEN_UNREGISTERED, error.reason, unregistered_at=timestamp)
    if error.reason in INVALID_TOKEN_REASONS:
        return SendResult(SendOutcome.TOKEN_INVALID, error.reason)
    if response.status_code == HTTPStatus.FORBIDDEN or error.reason in TOPIC_REASONS:
        return SendResult(SendOutcome.RETRYABLE_ERROR, error.reason, is_credential_error=True)
    if response.is_client_error and error.reason not in RETRYABLE_REASONS:
        return SendResult(SendOutcome.PERMANENT_ERROR, error.reason)
    return SendResult(SendOutcome.RETRYABLE_ERROR, error.reason, retry_after=retry_after)
