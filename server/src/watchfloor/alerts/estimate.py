"""Replays the last 7 days of news against one set of alert filters."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from watchfloor.alerts.rules import MAX_ITEM_AGE, compute_local_minute, get_required_regions
from watchfloor.alerts.schemas import (
    MINUTES_PER_DAY,
    AlertEstimate,
    AlertFilters,
    AlertWatchlist,
    QuietHours,
)
from watchfloor.enums import BREAKING_THREATS, Threat
from watchfloor.news.models import NewsCountryRecord, NewsItemRecord
from watchfloor.news.search import select_text_matches, split_words
from watchfloor.news.sort_keys import compute_min_sort_key

ESTIMATE_WINDOW = timedelta(days=7)


def compute_estimate(session: Session, filters: AlertFilters, *, now: datetime) -> AlertEstimate:
    min_sort_key = compute_min_sort_key(now - ESTIMATE_WINDOW)
    statement = select(
        NewsItemRecord.ingestion_number,
        NewsItemRecord.story_id,
        NewsItemRecord.threat,
        NewsItemRecord.region,
        NewsItemRecord.published_at,
        NewsItemRecord.first_seen_at,
    ).where(NewsItemRecord.threat.in_(BREAKING_THREATS), NewsItemRecord.sort_key >= min_sort_key)
    if filters.watchlist:
        statement = statement.where(_build_match(session, filters.watchlist, min_sort_key))

    critical_story_ids: set[str] = set()
    # Stories first pushed as High. One that later becomes Critical is in both sets: two pushes.
    high_story_ids: set[str] = set()
    for row in sorted(session.execute(statement), key=lambda row: row.ingestion_number):
        if (
            row.first_seen_at - row.published_at > MAX_ITEM_AGE
            or not get_required_regions(row.region).issubset(filters.regions)
            or _is_suppressed(filters.quiet_hours, row.threat, row.first_seen_at)
        ):
            continue
        if row.threat is Threat.CRITICAL:
            critical_story_ids.add(row.story_id)
        elif row.story_id not in critical_story_ids:
            high_story_ids.add(row.story_id)
    critical_count = len(critical_story_ids)
    return AlertEstimate(critical=critical_count, all=critical_count + len(high_story_ids))


def _build_match(
    session: Session, watchlist: AlertWatchlist, min_sort_key: int
) -> ColumnElement[bool]:
    is_match = NewsItemRecord.country_records.any(
        NewsCountryRecord.country.in_(watchlist.countries)
    )
    if phrases := [phrase for phrase in map(split_words, watchlist.keywords) if phrase]:
        text_matches = select_text_matches(session, words=[], phrase_groups=[phrases])
        recent_matches = text_matches.where(text_matches.selected_columns[0] >= min_sort_key)
        return is_match | NewsItemRecord.sort_key.in_(recent_matches.correlate(None))
    return is_match


def _is_suppressed(quiet_hours: QuietHours | None, threat: Threat, instant: datetime) -> bool:
    if quiet_hours is None or (quiet_hours.allows_critical and threat is Threat.CRITICAL):
        return False
    minute = compute_local_minute(instant, quiet_hours.time_zone)
    return (minute - quiet_hours.start_minute) % MINUTES_PER_DAY < quiet_hours.duration_minutes
