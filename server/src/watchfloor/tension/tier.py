"""The global alert tier."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum

TIER_LABELS = {1: "Calm", 2: "Guarded", 3: "Elevated", 4: "Severe", 5: "Extreme"}
# Level -> the lowest score at which a single pair sets it.
MIN_SCORE_BY_LEVEL = {1: 0, 2: 40, 3: 60, 4: 80}
SEVERE_LEVEL = 4
EXTREME_LEVEL = 5
EXTREME_PAIR_COUNT = 2
EXTREME_CRITICAL_STORY_COUNT = 3


class TierRule(StrEnum):
    NO_PAIR = "no_pair"
    TOP_PAIR = "top_pair"
    SEVERE_PAIRS = "severe_pairs"
    CRITICAL_STORIES = "critical_stories"


@dataclass(frozen=True)
class Tier:
    level: int
    rule: TierRule
    # The level that the pair scores give without the rule on Critical stories.
    pair_level: int

    @property
    def score_threshold(self) -> int:
        """The score that explains pair_level; at level 1, the score that no pair reaches."""
        return MIN_SCORE_BY_LEVEL[min(max(self.pair_level, 2), SEVERE_LEVEL)]


def get_score_level(score: int) -> int:
    return max(level for level, min_score in MIN_SCORE_BY_LEVEL.items() if score >= min_score)


def compute_tier(*, scores: Collection[int], critical_story_count: int) -> Tier:
    levels = [get_score_level(score) for score in scores]
    if levels.count(SEVERE_LEVEL) >= EXTREME_PAIR_COUNT:
        return Tier(EXTREME_LEVEL, TierRule.SEVERE_PAIRS, pair_level=EXTREME_LEVEL)
    pair_level = max(levels, default=1)
    if critical_story_count >= EXTREME_CRITICAL_STORY_COUNT:
        return Tier(EXTREME_LEVEL, TierRule.CRITICAL_STORIES, pair_level)
    return Tier(pair_level, TierRule.TOP_PAIR if pair_level > 1 else TierRule.NO_PAIR, pair_level)
