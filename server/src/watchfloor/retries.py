"""The delay before a failed request is repeated."""

import re
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime

MAX_RETRY_AFTER = timedelta(hours=24)


def compute_backoff_delay(
    failure_count: int, *, initial_delay: timedelta, max_delay: timedelta
) -> timedelta:
    """Return initial_delay for the first failure, doubled for each later one up to max_delay."""
    factor: float = min(2 ** (failure_count - 1), max_delay / initial_delay)
    return initial_delay * factor


def parse_retry_after(headers: Mapping[str, str], *, now: datetime) -> timedelta | None:
    """Read Retry-After, which is a number of seconds or an HTTP date."""
    value = headers.get("Retry-After", "")
    if re.fullmatch(r"[0-9]{1,9}", value):
        return min(timedelta(seconds=int(value)), MAX_RETRY_AFTER)
    try:
        retry_at = parsedate_to_datetime(value)
    except (ValueError, OverflowError):
        return None
    return min(retry_at.replace(tzinfo=retry_at.tzinfo or UTC) - now, MAX_RETRY_AFTER)
