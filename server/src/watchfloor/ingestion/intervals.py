"""The delay before the next poll of a source."""

import random
import re
from collections.abc import Mapping
from datetime import datetime, timedelta

from watchfloor.ingestion.dates import parse_date

POLL_INTERVAL = timedelta(minutes=2)
MAX_CACHE_INTERVAL = timedelta(minutes=15)
MAX_BACKOFF_INTERVAL = timedelta(hours=6)
MAX_RETRY_AFTER = timedelta(hours=24)
MAX_JITTER = 0.2


def compute_poll_interval(headers: Mapping[str, str]) -> timedelta:
    """Return Cache-Control's max-age, clamped to POLL_INTERVAL and MAX_CACHE_INTERVAL."""
    match = re.search(r"\bmax-age=(\d{1,9})", headers.get("Cache-Control", ""))
    max_age = timedelta(seconds=int(match[1]) if match else 0)
    return min(max(max_age, POLL_INTERVAL), MAX_CACHE_INTERVAL)


def compute_backoff_interval(failure_count: int) -> timedelta:
    """Double POLL_INTERVAL for each failure, up to MAX_BACKOFF_INTERVAL, and subtract jitter."""
    factor: float = min(2**failure_count, MAX_BACKOFF_INTERVAL / POLL_INTERVAL)
    return POLL_INTERVAL * factor * random.uniform(1 - MAX_JITTER, 1)


def parse_retry_after(headers: Mapping[str, str], *, now: datetime) -> timedelta | None:
    """Read Retry-After, which is a number of seconds or an HTTP date."""
    value = headers.get("Retry-After", "")
    if re.fullmatch(r"[0-9]{1,9}", value):
        return min(timedelta(seconds=int(value)), MAX_RETRY_AFTER)
    retry_at = parse_date(value)
    return min(retry_at - now, MAX_RETRY_AFTER) if retry_at else None
