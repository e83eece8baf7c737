"""The rules that the fan-out and the 7-day estimate share."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from watchfloor.enums import BREAKING_THREATS, Region
from watchfloor.news.models import NewsItemRecord

MAX_ITEM_AGE = timedelta(hours=2)
# The values are stored in alert_preferences.region_mask, so they must not change.
REGION_BITS = {
    Region.MIDDLE_EAST: 1,
    Region.EUROPE: 2,
    Region.ASIA: 4,
    Region.AMERICAS: 8,
    Region.AFRICA: 16,
}


def is_alertable(item: NewsItemRecord, *, now: datetime) -> bool:
    return item.threat in BREAKING_THREATS and now - item.published_at <= MAX_ITEM_AGE


def compute_region_mask(regions: Iterable[Region]) -> int:
    return sum(REGION_BITS[region] for region in set(regions))


def get_required_regions(item_region: Region | None) -> set[Region]:
    """Return the regions that an install must have selected: all of them for an untagged item."""
    return {item_region} if item_region else set(Region)


def compute_local_minute(instant: datetime, time_zone: str) -> int:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return local_time.hour * 60 + local_time.minute
