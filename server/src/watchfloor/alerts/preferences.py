"""Stores each install's alert preferences."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists
from sqlalchemy.orm import Session

from watchfloor.alerts.models import PreferencesRecord, PushTokenRecord, WatchlistEntryRecord
from watchfloor.alerts.rules import compute_region_mask
from watchfloor.alerts.schemas import AlertPreferences, AlertWatchlist
from watchfloor.database import acquire_transaction_lock
from watchfloor.news.search import split_words

ORPHAN_RETENTION = timedelta(days=7)


def replace_preferences(
    session: Session, *, install_id: str, preferences: AlertPreferences, now: datetime
) -> None:
    acquire_transaction_lock(session, f"{PreferencesRecord.__tablename__}:{install_id}")
    session.execute(delete(PreferencesRecord).where(PreferencesRecord.install_id == install_id))
    if not preferences.enabled:
        return

    record = PreferencesRecord(
        install_id=install_id,
        threshold=preferences.threshold,
        region_mask=compute_region_mask(preferences.regions),
        has_priority=preferences.priority,
        is_watchlist_only=preferences.watchlist is not None,
        updated_at=now,
    )
    if quiet_hours := preferences.quiet_hours:
        record.quiet_time_zone = quiet_hours.time_zone
        record.quiet_start_minute = quiet_hours.start_minute
        record.quiet_duration_minutes = quiet_hours.duration_minutes
        record.quiet_allows_critical = quiet_hours.allows_critical
    session.add(record)
    session.flush()
    if preferences.watchlist:
        session.add_all(_build_entries(install_id, preferences.watchlist))


def delete_orphaned_preferences(session: Session, *, now: datetime) -> None:
    """Delete preferences that have no push token and are older than ORPHAN_RETENTION."""
    session.execute(
        delete(PreferencesRecord).where(
            PreferencesRecord.updated_at < now - ORPHAN_RETENTION,
            ~exists().where(PushTokenRecord.install_id == PreferencesRecord.install_id),
        )
    )


def _build_entries(install_id: str, watchlist: AlertWatchlist) -> list[WatchlistEntryRecord]:
    entries = [
        *((country, None) for country in watchlist.countries),
        *((words[0], " ".join(words)) for words in map(split_words, watchlist.keywords) if words),
    ]
    return [
        WatchlistEntryRecord(
            install_id=install_id, entry_index=index, lookup_key=lookup_key, phrase=phrase
        )
        for index, (lookup_key, phrase) in enumerate(entries)
    ]
