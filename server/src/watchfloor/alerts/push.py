"""The contract between the outbox and a provider's sender."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated, Protocol

import httpx
from pydantic import StringConstraints

from watchfloor.alerts.rules import MAX_ITEM_AGE
from watchfloor.enums import Threat
from watchfloor.news.models import NewsItemRecord
from watchfloor.text import truncate_text

# JSON takes at most 6 bytes a character, so a payload stays under the providers' 4,096 bytes.
MAX_BODY_LENGTH = 500

# A provider's error name. The pattern keeps an echoed token out of the logs.
ErrorName = Annotated[str, StringConstraints(pattern=r"^[A-Za-z_]{1,40}$")]


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    # Also the collapse id, so a device shows a resent push once.
    news_id: str
    threat: Threat
    title: str
    body: str
    expires_at: datetime

    @property
    def data(self) -> dict[str, str]:
        """The fields that the app reads from the notification."""
        return {"newsId": self.news_id, "threat": self.threat.value}


class SendOutcome(StrEnum):
    SENT = "sent"
    RETRYABLE_ERROR = "retryable_error"
    PERMANENT_ERROR = "permanent_error"
    TOKEN_INVALID = "token_invalid"
    TOKEN_UNREGISTERED = "token_unregistered"


@dataclass(frozen=True)
class SendResult:
    outcome: SendOutcome
    reason: str = ""
    is_credential_error: bool = False
    retry_after: timedelta | None = None
    unregistered_at: datetime | None = None


class PushSender(Protocol):
    async def send_push(
        self, http_client: httpx.AsyncClient, *, token: str, message: PushMessage, now: datetime
    ) -> SendResult:
        """Raise httpx.HTTPError if the provider gives no response."""


def build_message(item: NewsItemRecord) -> PushMessage:
    labels = [value.replace("_", " ").title() for value in (item.threat, item.region) if value]
    return PushMessage(
        news_id=item.id,
        threat=item.threat,
        title=" · ".join(labels),
        body=truncate_text(item.title, MAX_BODY_LENGTH),
        expires_at=item.published_at + MAX_ITEM_AGE,
    )
