"""The global alert tier."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import IntEnum, StrEnum


class TierLevel(IntEnum):
    CALM = 1
    GUARDED = 2
    ELEVATED = 3
    SEVERE = 4
    EXTREME = 5


# The lowest score at which a single pair sets each level.
MIN_SCORE_BY_LEVEL = {
    TierLevel.CALM: 0,
    TierLevel.GUARDED: 40,
    TierLevel.ELEVATED: 60,
    TierLevel.SEVERE: 80,
}
EXTREME_PAIR_COUNT = 2
EXTREME_CRITICAL_STORY_COUNT = 3


class TierRule(StrEnum):
    NO_PAIR = "no_pair"
    TOP_PAIR = "top_pair"
    SEVERE_PAIRS = "severe_pairs"
    CRITICAL_STORIES = "critical_stories"


@dataclass(frozen=True)
class Tier:
    level: TierLevel
    rule: TierRule
    # The level that the pair scores give without the rule on Critical stories.
    pair_level: TierLevel

    @property
    def score_threshold(self) -> int:
        """The score that explains pair_level; at level 1, the score that no pair reaches."""
        return MIN_SCORE_BY_LEVEL[min(max(self.pair_level, TierLevel.GUARDED), TierLevel.SEVERE)]


def get_score_level(score: int) -> TierLevel:
    return max(level for level, min_score in MIN_SCORE_BY_LEVEL.items() if score >= min_score)


def compute_tier(*, scores: Collection[int], critical_story_count: int) -> Tier:
    levels = [get_score_level(score) for score in scores]
    if levels.count(TierLevel.SEVERE) >= EXTREME_PAIR_COUNT:
        return Tier(TierLevel.EXTREME, TierRule.SEVERE_PAIRS, pair_level=TierLevel.EXTREME)
    pair_level = max(levels, default=TierLevel.CALM)
    if critical_story_count >= EXTREME_CRITICAL_STORY_COUNT:
        return Tier(TierLevel.EXTREME, TierRule.CRITICAL_STORIES, pair_level)
    rule = TierRule.NO_PAIR if pair_level is TierLevel.CALM else TierRule.TOP_PAIR
    return Tier(pair_level, rule, pair_level)
