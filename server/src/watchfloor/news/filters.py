"""Translates a NewsQuery into index scans that each stop after one page."""

from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from watchfloor.database import is_sqlite
from watchfloor.news.models import NewsCountryRecord, NewsItemRecord
from watchfloor.news.schemas import NewsQuery
from watchfloor.news.search import FTS_TABLE, PhraseGroup, select_text_matches, split_words


def find_sort_keys(session: Session, query: NewsQuery, *, limit: int) -> list[int]:
    """Return the sort_key of the newest items that match query, in descending order."""
    # With an OR, the database would sort every match. Each alternative is read in index order.
    sort_keys: set[int] = set()
    for statement in _select_alternatives(session, query):
        sort_key = statement.selected_columns[0]
        if query.cursor:
            statement = statement.where(sort_key < int(query.cursor))
        sort_keys.update(session.scalars(statement.order_by(sort_key.desc()).limit(limit)))
    return sorted(sort_keys, reverse=True)[:limit]


def _select_alternatives(session: Session, query: NewsQuery) -> list[Select[int]]:
    """Return statements whose union matches query."""
    if query.q.strip() and not split_words(query.q):
        return []
    if not query.country and not query.keyword:
        return [_select_matches(session, query)]
    alternatives = []
    if query.country:
        alternatives.append(_select_matches(session, query, countries=query.country))
    if phrases := [phrase for phrase in map(split_words, query.keyword) if phrase]:
        alternatives.append(_select_matches(session, query, phrases=phrases))
    return alternatives


def _select_matches(
    session: Session,
    query: NewsQuery,
    *,
    countries: Sequence[str] = (),
    phrases: PhraseGroup = (),
) -> Select[int]:
    words = split_words(query.q)
    regions = {query.region} if query.region else set()
    threats = set(query.threat)
    uses_fts_table = is_sqlite(session) and bool(words or phrases or countries)
    if words or phrases:
        statement = select_text_matches(session, words=words, phrase_groups=[phrases])
    else:
        statement = select(FTS_TABLE.c.rowid if uses_fts_table else NewsItemRecord.sort_key)

    if uses_fts_table:
        # FTS5 intersects these inside its index; a SQL condition would read every candidate row.
        for name, values in (("region", regions), ("threat", threats), ("countries", countries)):
            if options := " OR ".join(f'"{value}"' for value in values):
                statement = statement.where(FTS_TABLE.c[name].match(options))
        return statement

    if regions:
        statement = statement.where(NewsItemRecord.region.in_(regions))
    if threats:
        statement = statement.where(NewsItemRecord.threat.in_(threats))
    if countries:
        is_listed = NewsCountryRecord.country.in_(countries)
        statement = statement.where(NewsItemRecord.country_records.any(is_listed))
    return statement
