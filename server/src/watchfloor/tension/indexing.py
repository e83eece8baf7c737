"""Derives mentions and ingestion days from the items ingested or edited since the last run."""

from collections.abc import Sequence

from sqlalchemy import delete, insert, select

from watchfloor.database import Database, build_upsert
from watchfloor.enums import Threat
from watchfloor.news.models import NewsItemRecord
from watchfloor.tension.catalog import find_pair_ids, has_activity_phrase
from watchfloor.tension.models import (
    ACTIVITY_SUBJECT_ID,
    IngestionDayRecord,
    MentionRecord,
    TensionStateRecord,
)
from watchfloor.tension.scoring import PAIR_WEIGHTS
from watchfloor.tension.state import lock_state

BATCH_SIZE = 1000


def index_new_items(database: Database) -> bool:
    """Return whether any indexed item can change a score, the tier or the activity index."""
    has_changes = False
    while True:
        with database.begin_read() as session:
            last_number = session.scalar(select(TensionStateRecord.last_ingestion_number)) or 0
            items = session.scalars(
                select(NewsItemRecord)
                .where(NewsItemRecord.ingestion_number > last_number)
                .order_by(NewsItemRecord.ingestion_number)
                .limit(BATCH_SIZE)
            ).all()
        if not items:
            return has_changes
        has_changes |= _index_batch(database, items, last_number=last_number)


def _index_batch(database: Database, items: Sequence[NewsItemRecord], *, last_number: int) -> bool:
    mentions = [
        {
            "subject_id": subject_id,
            "sort_key": item.sort_key,
            "day": item.published_at.date(),
            "threat": item.threat,
        }
        for item in items
        for subject_id in _list_subject_ids(item)
    ]
    with database.begin_write() as session:
        state = lock_state(session)
        if state.last_ingestion_number != last_number:
            # A concurrent run has indexed these items.
            return False
        state.last_ingestion_number = items[-1].ingestion_number
        deleted_keys = session.scalars(
            delete(MentionRecord)
            .where(MentionRecord.sort_key.in_([item.sort_key for item in items]))
            .returning(MentionRecord.sort_key)
        ).all()
        if mentions:
            session.execute(insert(MentionRecord), mentions)
        session.execute(
            build_upsert(session, IngestionDayRecord).on_conflict_do_nothing(),
            [{"day": day} for day in {item.first_seen_at.date() for item in items}],
        )
    return bool(mentions or deleted_keys) or any(item.threat is Threat.CRITICAL for item in items)


def _list_subject_ids(item: NewsItemRecord) -> list[str]:
    subject_ids = find_pair_ids(item.countries) if PAIR_WEIGHTS[item.threat] else []
    if has_activity_phrase(title=item.title, summary=item.summary):
        subject_ids.append(ACTIVITY_SUBJECT_ID)
    return subject_ids
