import pytest

from watchfloor.tension.tier import Tier, TierRule, compute_tier


@pytest.mark.parametrize(
    ("score", "expected_level"),
    [(0, 1), (39, 1), (40, 2), (59, 2), (60, 3), (79, 3), (80, 4), (100, 4)],
)
def test_top_score_sets_level_at_each_boundary(score, expected_level):
    assert compute_tier(scores=[0, score], critical_story_count=0).level == expected_level


def test_two_pairs_at_80_give_level_5():
    assert compute_tier(scores=[80, 80], critical_story_count=0) == Tier(
        5, TierRule.SEVERE_PAIRS, pair_level=5
    )


def test_second_pair_at_79_leaves_level_4():
    assert compute_tier(scores=[100, 79], critical_story_count=0).level == 4


def test_two_critical_stories_do_not_raise_level():
    assert compute_tier(scores=[10], critical_story_count=2) == Tier(
        1, TierRule.NO_PAIR, pair_level=1
    )


def test_three_critical_stories_give_level_5_and_keep_pair_level():
    assert compute_tier(scores=[64], critical_story_count=3) == Tier(
        5, TierRule.CRITICAL_STORIES, pair_level=3
    )


def test_severe_pairs_are_the_reason_when_both_level_5_rules_match():
    assert compute_tier(scores=[80, 90], critical_story_count=9).rule == "severe_pairs"


@pytest.mark.parametrize(
    ("scores", "expected_threshold"), [([12], 40), ([45], 40), ([64], 60), ([82, 90], 80)]
)
def test_score_threshold_explains_pair_level(scores, expected_threshold):
    assert compute_tier(scores=scores, critical_story_count=0).score_threshold == expected_threshold
