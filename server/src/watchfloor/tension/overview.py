"""Builds the dashboard's response from coverage counts."""

from datetime import datetime, timedelta

from watchfloor.enums import Threat
from watchfloor.tension.activity import compute_activity_index
from watchfloor.tension.catalog import PAIRS, CountryPair
from watchfloor.tension.coverage import Coverage
from watchfloor.tension.models import ACTIVITY_SUBJECT_ID
from watchfloor.tension.schemas import (
    ActivityPoint,
    AlertTier,
    MentionCounts,
    ScorePoint,
    TensionOverview,
    TensionPair,
    TierReason,
)
from watchfloor.tension.scoring import WINDOW_DAYS, compute_pair_score
from watchfloor.tension.tier import compute_tier, get_score_level


def build_overview(coverage: Coverage, *, now: datetime) -> TensionOverview:
    """The tier has no previous_level and is dated now; storing it corrects both."""
    pairs = [_build_pair(pair, coverage, now) for pair in PAIRS]
    pairs.sort(key=lambda pair: (-pair.score, -pair.raw_score, pair.name))
    return TensionOverview(
        tier=_build_tier(pairs, coverage.critical_story_count, now),
        activity=_build_activity(coverage, now),
        pairs=pairs,
        updated_at=now,
    )


def _build_pair(pair: CountryPair, coverage: Coverage, now: datetime) -> TensionPair:
    counts = coverage.window_counts[pair.id]
    result = compute_pair_score(
        window_counts=counts,
        daily_counts=coverage.daily_counts[pair.id],
        ingestion_days=coverage.ingestion_days,
        today=now.date(),
    )
    previous_score = result.history[now.date() - timedelta(days=WINDOW_DAYS)]
    return TensionPair(
        pair_id=pair.id,
        name=pair.name,
        country_a=pair.country_a,
        country_b=pair.country_b,
        score=result.score,
        level=get_score_level(result.score),
        trend=None if previous_score is None else result.score - previous_score,
        counts=MentionCounts(
            critical=counts[Threat.CRITICAL], high=counts[Threat.HIGH], medium=counts[Threat.MEDIUM]
        ),
        raw_score=result.raw_score,
        median_score=result.median_score,
        history=[ScorePoint(date=day, score=score) for day, score in result.history.items()],
        updated_at=now,
    )


def _build_tier(pairs: list[TensionPair], critical_story_count: int, now: datetime) -> AlertTier:
    tier = compute_tier(
        scores=[pair.score for pair in pairs], critical_story_count=critical_story_count
    )
    return AlertTier(
        level=tier.level,
        label=tier.level.name.title(),
        previous_level=None,
        changed_at=now,
        reason=TierReason(
            rule=tier.rule,
            pair_level=tier.pair_level,
            score_threshold=tier.score_threshold,
            critical_story_count=critical_story_count,
        ),
    )


def _build_activity(coverage: Coverage, now: datetime) -> list[ActivityPoint]:
    index = compute_activity_index(
        daily_counts=coverage.daily_counts[ACTIVITY_SUBJECT_ID],
        ingestion_days=coverage.ingestion_days,
        today=now.date(),
    )
    return [
        ActivityPoint(
            date=entry.day, value=entry.value, threshold=entry.threshold, anomaly=entry.is_anomaly
        )
        for entry in index
    ]
