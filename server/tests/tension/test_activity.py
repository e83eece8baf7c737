from datetime import date, timedelta

from watchfloor.enums import Threat
from watchfloor.tension.activity import compute_activity_index, compute_anomaly_threshold

TODAY = date(2026, 6, 30)


def compute_index(values):
    """values ends on TODAY; None is a day without ingestion."""
    daily_counts = {
        TODAY - timedelta(days=age): {Threat.LOW: value}
        for age, value in enumerate(reversed(values))
        if value is not None
    }
    return compute_activity_index(
        daily_counts=daily_counts, ingestion_days=set(daily_counts), today=TODAY
    )


def test_value_weights_critical_10_high_5_medium_2_and_low_1():
    index = compute_activity_index(
        daily_counts={TODAY: dict.fromkeys(Threat, 1)}, ingestion_days={TODAY}, today=TODAY
    )
    assert index[-1].value == 18


def test_threshold_is_two_standard_deviations_above_mean():
    assert compute_anomaly_threshold([2, 4, 4, 4, 5, 5, 7, 9]) == 9


def test_value_equal_to_threshold_is_not_an_anomaly():
    assert compute_index([2, 4, 4, 4, 5, 5, 7, 9])[-1].is_anomaly is False


def test_value_above_threshold_is_an_anomaly():
    assert compute_index([2, 4, 4, 4, 5, 5, 7, 10])[-1].is_anomaly is True


def test_value_far_below_mean_is_not_an_anomaly():
    assert compute_index([50] * 29 + [0])[-1].is_anomaly is False


def test_constant_series_has_no_anomaly():
    assert [entry.is_anomaly for entry in compute_index([5] * 30)] == [False] * 30


def test_six_days_are_too_few_for_an_anomaly():
    assert compute_index([1] * 5 + [99])[-1].is_anomaly is False


def test_seven_days_are_enough_for_an_anomaly():
    assert compute_index([1] * 6 + [99])[-1].is_anomaly is True


def test_value_older_than_30_days_does_not_affect_threshold():
    assert compute_index([900] + [5] * 30)[-1].threshold == 5


def test_later_value_does_not_clear_earlier_anomaly():
    assert compute_index([5] * 20 + [20, 900])[-2].is_anomaly is True


def test_day_without_ingestion_is_a_gap():
    assert [entry.value for entry in compute_index([3, None, 0])[-3:]] == [3, None, 0]


def test_gaps_are_excluded_from_threshold():
    assert compute_index([8] * 4 + [None] * 20 + [8] * 4)[-1].threshold == 8
