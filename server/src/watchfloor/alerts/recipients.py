"""The SQL that selects the installs to which a news item is pushed."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, Select, exists, literal, or_, select
from sqlalchemy.orm import Session

from watchfloor.alerts.models import (
    AlertRecord,
    DeliveryRecord,
    DeliveryStatus,
    PreferencesRecord,
    PushTokenRecord,
    WatchlistEntryRecord,
)
from watchfloor.alerts.rules import compute_local_minute, compute_region_mask, get_required_regions
from watchfloor.alerts.schemas import MINUTES_PER_DAY, AlertThreshold, PushProvider
from watchfloor.billing.access import select_pro_install_ids
from watchfloor.enums import Threat
from watchfloor.news.models import NewsItemRecord


def select_recipients(
    session: Session, item: NewsItemRecord, *, providers: Collection[PushProvider], now: datetime
) -> Select[str, PushProvider, bool]:
    """Build a SELECT of each recipient's install id, provider and priority flag."""
    region_mask = compute_region_mask(get_required_regions(item.region))
    is_pro = PreferencesRecord.install_id.in_(select_pro_install_ids(now=now))
    statement = (
        select(
            PreferencesRecord.install_id,
            PushTokenRecord.provider,
            PreferencesRecord.has_priority & is_pro,
        )
        .join(PushTokenRecord, PushTokenRecord.install_id == PreferencesRecord.install_id)
        .where(
            PushTokenRecord.provider.in_(providers),
            ~PushTokenRecord.is_disabled,
            PreferencesRecord.region_mask.bitwise_and(region_mask) == region_mask,
            _build_watchlist_condition(item),
            _build_quiet_hours_condition(session, item, now=now),
            ~_build_duplicate_condition(session, item),
        )
        # In key order, the outbox rows are appended instead of written to random pages.
        .order_by(PreferencesRecord.install_id)
    )
    if item.threat is Threat.CRITICAL:
        return statement
    return statement.where(PreferencesRecord.threshold == AlertThreshold.ALL)


def _build_watchlist_condition(item: NewsItemRecord) -> ColumnElement[bool]:
    """Match as GET /news does: a country of the item, or a keyword as consecutive whole words."""
    phrase = WatchlistEntryRecord.phrase
    matching_install_ids = select(WatchlistEntryRecord.install_id).where(
        WatchlistEntryRecord.lookup_key.in_({*item.countries, *item.search_text.split()}),
        # A phrase holds only letters, digits and spaces, so it has no LIKE wildcard.
        phrase.is_(None) | literal(f" {item.search_text} ").contains(" " + phrase + " "),
    )
    is_match = PreferencesRecord.install_id.in_(matching_install_ids)
    return ~PreferencesRecord.is_watchlist_only | is_match


def _build_quiet_hours_condition(
    session: Session, item: NewsItemRecord, *, now: datetime
) -> ColumnElement[bool]:
    """Build the condition that quiet hours do not suppress item at now."""
    time_zone = PreferencesRecord.quiet_time_zone
    # SQLite has no time zone database, so the local times are computed here.
    time_zones_by_minute = defaultdict(list)
    for name in filter(None, session.scalars(select(time_zone).distinct())):
        time_zones_by_minute[compute_local_minute(now, name)].append(name)

    conditions: list[ColumnElement[bool]] = [time_zone.is_(None)]
    if item.threat is Threat.CRITICAL:
        conditions.append(PreferencesRecord.quiet_allows_critical.is_(True))
    for minute, names in time_zones_by_minute.items():
        # The remainder of a negative number is negative in SQL, so a day is added first.
        elapsed_minutes = minute + MINUTES_PER_DAY - PreferencesRecord.quiet_start_minute
        has_ended = elapsed_minutes % MINUTES_PER_DAY >= PreferencesRecord.quiet_duration_minutes
        conditions.append(time_zone.in_(names) & has_ended)
    return or_(*conditions)


def _build_duplicate_condition(session: Session, item: NewsItemRecord) -> ColumnElement[bool]:
    """An install gets a story once, and again only if another URL raises it to Critical."""
    earlier_alerts = (
        select(AlertRecord.id).join(NewsItemRecord).where(NewsItemRecord.story_id == item.story_id)
    )
    if item.threat is Threat.CRITICAL:
        earlier_alerts = earlier_alerts.where(
            (AlertRecord.threat == Threat.CRITICAL) | (AlertRecord.sort_key == item.sort_key)
        )
    return exists().where(
        DeliveryRecord.alert_id.in_(session.scalars(earlier_alerts).all()),
        DeliveryRecord.install_id == PreferencesRecord.install_id,
        DeliveryRecord.status != DeliveryStatus.DISCARDED,
    )
