"""UTC day ranges."""

from datetime import date, timedelta
from functools import lru_cache

CHART_DAYS = 30


# Every pair is scored over the same ranges.
@lru_cache(maxsize=256)
def list_days(*, end_day: date, day_count: int) -> tuple[date, ...]:
    """Return the day_count days that end on end_day, oldest first."""
    return tuple(end_day - timedelta(days=offset) for offset in reversed(range(day_count)))
