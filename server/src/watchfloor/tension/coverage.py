"""Reads the counts from which everything on the dashboard is computed."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from watchfloor.enums import Threat
from watchfloor.news.models import NewsItemRecord
from watchfloor.news.sort_keys import compute_min_sort_key
from watchfloor.tension.days import CHART_DAYS
from watchfloor.tension.models import IngestionDayRecord, MentionRecord
from watchfloor.tension.scoring import MEDIAN_DAYS, WINDOW_DAYS

CRITICAL_STORY_WINDOW = timedelta(hours=24)


@dataclass(frozen=True)
class Coverage:
    """Both mappings are keyed by subject id, and give empty counts for any other key."""

    window_counts: defaultdict[str, Counter[Threat]]
    daily_counts: defaultdict[str, dict[date, dict[Threat, int]]]
    ingestion_days: set[date]
    critical_story_count: int


def load_coverage(session: Session, *, now: datetime) -> Coverage:
    return Coverage(
        window_counts=_count_mentions(session, since=now - timedelta(days=WINDOW_DAYS)),
        daily_counts=_count_daily_mentions(session),
        ingestion_days=_load_ingestion_days(session, today=now.date()),
        critical_story_count=_count_critical_stories(session, since=now - CRITICAL_STORY_WINDOW),
    )


def _count_mentions(session: Session, *, since: datetime) -> defaultdict[str, Counter[Threat]]:
    columns = (MentionRecord.subject_id, MentionRecord.threat)
    statement = (
        select(*columns, func.count())
        .where(MentionRecord.sort_key >= compute_min_sort_key(since))
        .group_by(*columns)
    )
    counts: defaultdict[str, Counter[Threat]] = defaultdict(Counter)
    for subject_id, threat, count in session.execute(statement):
        counts[subject_id][threat] = count
    return counts


def _count_daily_mentions(session: Session) -> defaultdict[str, dict[date, dict[Threat, int]]]:
    columns = (MentionRecord.subject_id, MentionRecord.day, MentionRecord.threat)
    statement = select(*columns, func.count()).group_by(*columns)
    counts: defaultdict[str, dict[date, dict[Threat, int]]] = defaultdict(dict)
    for subject_id, day, threat, count in session.execute(statement):
        counts[subject_id].setdefault(day, {})[threat] = count
    return counts


def _load_ingestion_days(session: Session, *, today: date) -> set[date]:
    # Older days are outside the median of the oldest charted day, and past news retention.
    cutoff_day = today - timedelta(days=CHART_DAYS + MEDIAN_DAYS)
    statement = select(IngestionDayRecord.day).where(IngestionDayRecord.day > cutoff_day)
    return set(session.scalars(statement))


def _count_critical_stories(session: Session, *, since: datetime) -> int:
    return session.execute(
        select(func.count(NewsItemRecord.story_id.distinct())).where(
            NewsItemRecord.threat == Threat.CRITICAL,
            NewsItemRecord.sort_key >= compute_min_sort_key(since),
        )
    ).scalar_one()
