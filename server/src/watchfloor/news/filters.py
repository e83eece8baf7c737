"""Translates a NewsQuery into index scans that each stop after one page."""

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from watchfloor.news.models import NewsCountryRecord, NewsItemRecord
from watchfloor.news.schemas import NewsQuery
from watchfloor.news.search import select_text_matches, split_words


def find_sort_keys(session: Session, query: NewsQuery, *, limit: int) -> list[int]:
    """Return the sort_key of the newest items that match query, in descending order."""
    # With an OR, the database would sort every match. Each alternative is read in index order.
    sort_keys: set[int] = set()
    for statement in _select_alternatives(session, query):
        sort_key = statement.selected_columns[0]
        if query.region:
            statement = statement.where(NewsItemRecord.region == query.region)
        if query.threat:
            statement = statement.where(NewsItemRecord.threat.in_(set(query.threat)))
        if query.cursor:
            statement = statement.where(sort_key < int(query.cursor))
        sort_keys.update(session.scalars(statement.order_by(sort_key.desc()).limit(limit)))
    return sorted(sort_keys, reverse=True)[:limit]


def _select_alternatives(session: Session, query: NewsQuery) -> list[Select[int]]:
    """Return statements whose union matches query.q and the watchlist."""
    words = split_words(query.q)
    if query.q.strip() and not words:
        return []
    if not query.country and not query.keyword:
        return [
            select_text_matches(session, words=words) if words else select(NewsItemRecord.sort_key)
        ]

    alternatives = _select_country_matches(session, set(query.country), words)
    if phrases := [phrase for phrase in map(split_words, query.keyword) if phrase]:
        alternatives.append(select_text_matches(session, words=words, phrases=phrases))
    return alternatives


def _select_country_matches(
    session: Session, countries: set[str], words: list[str]
) -> list[Select[int]]:
    if countries and words:
        has_country = NewsItemRecord.country_records.any(NewsCountryRecord.country.in_(countries))
        return [select_text_matches(session, words=words).where(has_country)]
    statement = select(NewsCountryRecord.sort_key).join(NewsItemRecord)
    return [statement.where(NewsCountryRecord.country == country) for country in countries]
