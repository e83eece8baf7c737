"""The defence activity index and its anomaly rule."""

from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass
from datetime import date
from statistics import fmean, pstdev

from watchfloor.enums import Threat
from watchfloor.tension.days import CHART_DAYS, list_days
from watchfloor.tension.scoring import ThreatCounts

ACTIVITY_WEIGHTS = {Threat.CRITICAL: 10, Threat.HIGH: 5, Threat.MEDIUM: 2, Threat.LOW: 1}
ANOMALY_WINDOW_DAYS = 30
ANOMALY_MIN_DAYS = 7
ANOMALY_STANDARD_DEVIATIONS = 2


@dataclass(frozen=True)
class DailyActivity:
    day: date
    # None for a day without ingestion.
    value: int | None
    threshold: float | None

    @property
    def is_anomaly(self) -> bool:
        return self.value is not None and self.threshold is not None and self.value > self.threshold


def compute_anomaly_threshold(values: Sequence[int]) -> float | None:
    if len(values) < ANOMALY_MIN_DAYS:
        return None
    return fmean(values) + ANOMALY_STANDARD_DEVIATIONS * pstdev(values)


def compute_activity_index(
    *, daily_counts: Mapping[date, ThreatCounts], ingestion_days: Set[date], today: date
) -> list[DailyActivity]:
    """Return CHART_DAYS entries, each tested against the window that ends on its day."""
    values = {day: _compute_value(daily_counts.get(day, {})) for day in ingestion_days}
    index = []
    for end_day in list_days(end_day=today, day_count=CHART_DAYS):
        window = list_days(end_day=end_day, day_count=ANOMALY_WINDOW_DAYS)
        threshold = compute_anomaly_threshold([values[day] for day in window if day in values])
        index.append(DailyActivity(end_day, values.get(end_day), threshold))
    return index


def _compute_value(counts: ThreatCounts) -> int:
    return sum(ACTIVITY_WEIGHTS[threat] * count for threat, count in counts.items())
