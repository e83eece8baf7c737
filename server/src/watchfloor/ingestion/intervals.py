"""The delay before the next poll of a source."""

import random
import re
from collections.abc import Mapping
from datetime import timedelta

from watchfloor.retries import compute_backoff_delay

POLL_INTERVAL = timedelta(minutes=2)
MAX_CACHE_INTERVAL = timedelta(minutes=15)
MAX_BACKOFF_INTERVAL = timedelta(hours=6)
MAX_JITTER = 0.2


def compute_poll_interval(headers: Mapping[str, str]) -> timedelta:
    """Return Cache-Control's max-age, clamped to POLL_INTERVAL and MAX_CACHE_INTERVAL."""
    match = re.search(r"\bmax-age=(\d{1,9})", headers.get("Cache-Control", ""))
    max_age = timedelta(seconds=int(match[1]) if match else 0)
    return min(max(max_age, POLL_INTERVAL), MAX_CACHE_INTERVAL)


def compute_backoff_interval(failure_count: int) -> timedelta:
    """Double POLL_INTERVAL for each failure, up to MAX_BACKOFF_INTERVAL, and subtract jitter."""
    interval = compute_backoff_delay(
        failure_count, initial_delay=2 * POLL_INTERVAL, max_delay=MAX_BACKOFF_INTERVAL
    )
    return interval * random.uniform(1 - MAX_JITTER, 1)
