"""The primary key of a news item: its publication second, then a sequence number.

The full-text index and the country index are ordered by that key, so both return the newest
matches without sorting, and a page cursor is a single integer.
"""

from datetime import datetime

SORT_KEYS_PER_SECOND = 1_000_000


def compute_min_sort_key(published_at: datetime) -> int:
    """Return the smallest sort_key of an item published in or after the second of published_at."""
    return int(published_at.timestamp()) * SORT_KEYS_PER_SECOND
