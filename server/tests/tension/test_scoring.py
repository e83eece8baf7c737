from datetime import date, timedelta

import pytest

from watchfloor.enums import Threat
from watchfloor.tension.scoring import compute_pair_score, compute_raw_score, scale_raw_score

TODAY = date(2026, 6, 30)


def get_day(age_days):
    return TODAY - timedelta(days=age_days)


def compute_score(*, ingestion_ages, critical_counts_by_age, window_critical_count=0):
    return compute_pair_score(
        window_counts={Threat.CRITICAL: window_critical_count},
        daily_counts={
            get_day(age): {Threat.CRITICAL: count} for age, count in critical_counts_by_age.items()
        },
        ingestion_days={get_day(age) for age in ingestion_ages},
        today=TODAY,
    )


def test_raw_score_weights_critical_10_high_5_medium_2_and_low_0():
    counts = {Threat.CRITICAL: 4, Threat.HIGH: 6, Threat.MEDIUM: 6, Threat.LOW: 50}
    assert compute_raw_score(counts) == 82


@pytest.mark.parametrize("median_score", [None, 0, 12, 40])
def test_score_is_unscaled_up_to_baseline_median(median_score):
    assert scale_raw_score(raw_score=82, median_score=median_score) == 82


def test_median_week_of_heavily_covered_pair_scores_40():
    assert scale_raw_score(raw_score=300, median_score=300) == 40


def test_score_is_capped_at_100():
    assert scale_raw_score(raw_score=101, median_score=0) == 100


def test_doubled_coverage_scores_80():
    result = compute_score(
        ingestion_ages=range(100),
        critical_counts_by_age=dict.fromkeys(range(100), 1),
        window_critical_count=14,
    )
    assert (result.raw_score, result.median_score, result.score) == (140, 70, 80)


def test_six_ingestion_days_give_no_median():
    result = compute_score(
        ingestion_ages=range(6), critical_counts_by_age={1: 9}, window_critical_count=9
    )
    assert (result.median_score, result.score) == (None, 90)


def test_windows_with_a_missing_day_are_excluded_from_median():
    # Only the window of ages 20 to 26 is complete.
    result = compute_score(
        ingestion_ages=[*range(0, 20, 2), *range(20, 27)], critical_counts_by_age={26: 12}
    )
    assert result.median_score == 120


def test_days_older_than_90_are_excluded_from_median():
    result = compute_score(
        ingestion_ages=range(200), critical_counts_by_age=dict.fromkeys(range(60, 200), 5)
    )
    assert result.median_score == 0


def test_item_counts_in_history_for_seven_days():
    result = compute_score(ingestion_ages=range(40), critical_counts_by_age={8: 1})
    assert list(result.history.values())[-10:] == [0, 10, 10, 10, 10, 10, 10, 10, 0, 0]


def test_past_day_without_ingestion_is_a_gap_in_history():
    result = compute_score(ingestion_ages=[1, 3], critical_counts_by_age={})
    assert list(result.history.values())[-4:] == [0, None, 0, 0]
