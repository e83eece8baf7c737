"""UTC day ranges."""

from datetime import date, timedelta

CHART_DAYS = 30


def list_days(*, end_day: date, day_count: int) -> list[date]:
    """Return the day_count days that end on end_day, oldest first."""
    return [end_day - timedelta(days=offset) for offset in reversed(range(day_count))]
