import datetime as dt

from pydantic import Field

from watchfloor.api.schemas import ApiSchema
from watchfloor.news.schemas import NewsItem
from watchfloor.tension.tier import TierLevel, TierRule


class ScorePoint(ApiSchema):
    date: dt.date
    score: int | None = Field(description="Null for a day without ingestion.")


class MentionCounts(ApiSchema):
    """The items of the last 7 days that name both countries."""

    critical: int
    high: int
    medium: int


class TensionPair(ApiSchema):
    pair_id: str
    name: str
    country_a: str
    country_b: str
    score: int
    level: TierLevel = Field(description="The tier, 1 to 4, that this score alone gives.")
    trend: int | None = Field(description="The change in 7 days; null if that day is a gap.")
    counts: MentionCounts
    raw_score: int
    median_score: float | None = Field(description="Null while the pair is calibrating.")
    history: list[ScorePoint] = Field(description="30 UTC days, oldest first.")
    updated_at: dt.datetime


class TierReason(ApiSchema):
    rule: TierRule
    pair_level: TierLevel = Field(description="The level that the pair scores alone give.")
    score_threshold: int = Field(description="The score that sets pairLevel; 40 at level 1.")
    critical_story_count: int = Field(description="Critical stories in the last 24 hours.")


class AlertTier(ApiSchema):
    level: TierLevel
    label: str
    previous_level: TierLevel | None = Field(description="Null until the level first changes.")
    changed_at: dt.datetime
    reason: TierReason


class ActivityPoint(ApiSchema):
    date: dt.date
    value: float | None = Field(description="Null for a day without ingestion.")
    threshold: float | None = Field(description="Null with fewer than 7 days of data.")
    anomaly: bool


class TensionOverview(ApiSchema):
    tier: AlertTier
    activity: list[ActivityPoint] = Field(description="30 UTC days, oldest first.")
    pairs: list[TensionPair] = Field(description="Highest score first.")
    updated_at: dt.datetime


class TensionPairDetail(ApiSchema):
    pair: TensionPair
    related_news: list[NewsItem] = Field(
        description="The newest items of threat Medium or above that name both countries."
    )
