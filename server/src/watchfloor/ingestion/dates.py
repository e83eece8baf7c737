"""Publication dates. feedparser's own result reads an unknown time zone as UTC."""

import re
from datetime import UTC, datetime

from dateutil import parser

# Abbreviations with several meanings (IST, AST) are left out. RFC 822 defines the American ones.
ZONE_OFFSET_HOURS = {
    **{"UT": 0, "WET": 0, "BST": 1, "WEST": 1, "CET": 1, "CEST": 2, "EET": 2, "EEST": 3, "MSK": 3},
    **{"EDT": -4, "EST": -5, "CDT": -5, "CST": -6, "MDT": -6, "MST": -7, "PDT": -7, "PST": -8},
    **{"WAT": 1, "CAT": 2, "SAST": 2, "EAT": 3},
    **{"PKT": 5, "HKT": 8, "SGT": 8, "JST": 9, "KST": 9},
    **{"AEST": 10, "AEDT": 11, "NZST": 12, "NZDT": 13},
}
NUMERIC_DATE = re.compile(r"\b(\d{1,2})[/.-](\d{1,2})[/.-]\d{2,4}\b")
# dateutil reads GMT+3 by the POSIX rule, as three hours behind UTC.
OFFSET_PREFIX = re.compile(r"(?:GMT|UTC)\s?(?=[+-]\d)")
# A date with no year takes this one, and so fails the MIN_YEAR test.
DEFAULT_DATE = datetime(1, 1, 1, tzinfo=UTC)
# Publishing systems write 1970-01-01 or 0001-01-01 for "no date".
MIN_YEAR = 1971
MAX_DATE_LENGTH = 100


def parse_date(text: str) -> datetime | None:
    """Return text as UTC in whole seconds, or None if it is unreadable or ambiguous."""
    if len(text) > MAX_DATE_LENGTH or text.isdigit() or _has_ambiguous_day(text):
        return None
    try:
        parsed = parser.parse(
            OFFSET_PREFIX.sub("", text), default=DEFAULT_DATE, tzinfos=_get_offset_seconds
        ).astimezone(UTC)
    except (ValueError, ArithmeticError):
        return None
    return parsed.replace(microsecond=0) if parsed.year >= MIN_YEAR else None


def _has_ambiguous_day(text: str) -> bool:
    match = NUMERIC_DATE.search(text)
    numbers = set(map(int, match.groups())) if match else set()
    return len(numbers) == 2 and max(numbers) <= 12


def _get_offset_seconds(zone_name: str | None, offset_seconds: int | None) -> int:
    if offset_seconds is not None or zone_name is None:
        return offset_seconds or 0
    if zone_name not in ZONE_OFFSET_HOURS:
        raise ValueError(f"zone_name {zone_name!r} is unknown")
    return ZONE_OFFSET_HOURS[zone_name] * 3600
