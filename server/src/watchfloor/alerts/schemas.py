import re
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated, Self
from zoneinfo import available_timezones

from pydantic import Field, field_validator, model_validator

from watchfloor.api.schemas import ApiSchema
from watchfloor.enums import Region
from watchfloor.news.schemas import MAX_WATCHLIST_ENTRIES, CountryCode, NewsItem, SearchText

MINUTES_PER_DAY = 24 * 60

MinuteOfDay = Annotated[int, Field(ge=0, lt=MINUTES_PER_DAY)]

_get_time_zone_names = cache(available_timezones)


class PushProvider(StrEnum):
    APNS = "apns"
    APNS_SANDBOX = "apns_sandbox"
    FCM = "fcm"


class AlertThreshold(StrEnum):
    CRITICAL = "critical"
    ALL = "all"


class PushToken(ApiSchema):
    provider: PushProvider
    token: str = Field(pattern=r"^[A-Za-z0-9_:.-]+$", max_length=1024)

    @model_validator(mode="after")
    def check_apns_token(self) -> Self:
        # An APNs token becomes a segment of the request path.
        if self.provider is not PushProvider.FCM and not re.fullmatch("[0-9A-Fa-f]+", self.token):
            raise ValueError(f"token must be hexadecimal when provider is {self.provider}")
        return self


class AlertWatchlist(ApiSchema):
    countries: list[CountryCode]
    keywords: list[SearchText]

    @model_validator(mode="after")
    def check_size(self) -> Self:
        entry_count = len(self.countries) + len(self.keywords)
        if entry_count > MAX_WATCHLIST_ENTRIES:
            raise ValueError(
                f"watchlist has {entry_count} entries; the maximum is {MAX_WATCHLIST_ENTRIES}"
            )
        return self


class QuietHours(ApiSchema):
    """From startMinute up to endMinute of the local day. The interval can span midnight."""

    start_minute: MinuteOfDay
    end_minute: MinuteOfDay
    time_zone: str = Field(max_length=64, examples=["Europe/London"])
    allows_critical: bool

    @field_validator("time_zone")
    @classmethod
    def check_time_zone(cls, time_zone: str) -> str:
        if time_zone not in _get_time_zone_names():
            raise ValueError(f"{time_zone!r} is not an IANA time zone")
        return time_zone

    @property
    def duration_minutes(self) -> int:
        return (self.end_minute - self.start_minute) % MINUTES_PER_DAY


class AlertFilters(ApiSchema):
    regions: list[Region]
    watchlist: AlertWatchlist | None = Field(
        default=None, description="If set, an item must also match one of its entries."
    )
    quiet_hours: QuietHours | None = None


class AlertPreferences(AlertFilters):
    enabled: bool
    threshold: AlertThreshold
    priority: bool = Field(description="Takes effect only while the install is Pro.")


class AlertEstimate(ApiSchema):
    """The number of alerts that each threshold would have sent in the last 7 days."""

    critical: int
    all: int


class SentAlert(ApiSchema):
    sent_at: datetime
    item: NewsItem


class AlertHistory(ApiSchema):
    alerts: list[SentAlert] = Field(description="Newest first.")
