"""Records, inside an ingestion transaction, what scoring needs to know about its items."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import delete, insert
from sqlalchemy.orm import Session

from watchfloor.database import build_upsert
from watchfloor.enums import Threat
from watchfloor.news.models import NewsItemRecord
from watchfloor.tension.catalog import find_pair_ids, has_activity_phrase
from watchfloor.tension.models import ACTIVITY_SUBJECT_ID, IngestionDayRecord, MentionRecord
from watchfloor.tension.scoring import PAIR_WEIGHTS


def record_ingestion_day(session: Session, day: date) -> None:
    session.execute(
        build_upsert(session, IngestionDayRecord).values(day=day).on_conflict_do_nothing()
    )


def replace_mentions(session: Session, items: Sequence[NewsItemRecord]) -> None:
    """Store the mentions of new or edited items, which already have their sort_key."""
    sort_keys = [item.sort_key for item in items]
    session.execute(delete(MentionRecord).where(MentionRecord.sort_key.in_(sort_keys)))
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
    if mentions:
        session.execute(insert(MentionRecord), mentions)


def is_scored_item(item: NewsItemRecord) -> bool:
    """Return whether item counts toward a pair, the tier or the activity index."""
    return item.threat is Threat.CRITICAL or bool(_list_subject_ids(item))


def _list_subject_ids(item: NewsItemRecord) -> list[str]:
    subject_ids = find_pair_ids(item.countries) if PAIR_WEIGHTS[item.threat] else []
    if has_activity_phrase(title=item.title, summary=item.summary):
        subject_ids.append(ACTIVITY_SUBJECT_ID)
    return subject_ids
