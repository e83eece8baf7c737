"""Full-text search: FTS5 on SQLite, a GIN index on PostgreSQL.

Items and queries pass through split_words, so both databases see only letters and digits, and
no character of a query can act as an operator.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import BigInteger, Select, column, func, literal_column, select, table
from sqlalchemy.orm import Session

from watchfloor.classification.tokens import tokenize_text
from watchfloor.database import is_sqlite
from watchfloor.news.models import NewsItemRecord

WORD = re.compile(r"[^\W_]+")
# Splitting an elided article lets "Ivoire" find "Côte d'Ivoire".
ELISION_APOSTROPHE = re.compile(r"(?<=\b[dlDL])['’]")

FTS_TABLE = table(
    "news_search",
    column("rowid", BigInteger),
    *map(column, ("search_text", "region", "threat", "countries")),
)

# A group matches if any of its phrases does. A phrase is a sequence of adjacent words.
PhraseGroup = Sequence[Sequence[str]]


@dataclass(frozen=True)
class QuerySyntax:
    word: str
    prefix: str
    followed_by: str
    conjunction: str
    disjunction: str


FTS5_SYNTAX = QuerySyntax('"{}"', '"{}"*', " + ", " AND ", " OR ")
TSQUERY_SYNTAX = QuerySyntax("'{}'", "'{}':*", " <-> ", " & ", " | ")


def build_search_text(*, title: str, summary: str) -> str:
    return " ".join(split_words(title) + split_words(summary))


def split_words(text: str) -> list[str]:
    """Return the words of text without letter case, accents or punctuation."""
    return WORD.findall(" ".join(tokenize_text(ELISION_APOSTROPHE.sub(" ", text)).words).casefold())


def select_text_matches(
    session: Session, *, words: Sequence[str], phrase_groups: Sequence[PhraseGroup]
) -> Select[int]:
    """Select the sort_key of items with all words (the last as a prefix) and phrase_groups."""
    if is_sqlite(session):
        return (
            select(FTS_TABLE.c.rowid)
            .join_from(FTS_TABLE, NewsItemRecord, NewsItemRecord.sort_key == FTS_TABLE.c.rowid)
            .where(FTS_TABLE.c.search_text.match(_build_query(FTS5_SYNTAX, words, phrase_groups)))
        )
    # The configuration is a literal because the expression has to equal the index's.
    configuration = literal_column("'simple'", NewsItemRecord.search_text.type)
    document = func.to_tsvector(configuration, NewsItemRecord.search_text)
    query = func.to_tsquery(configuration, _build_query(TSQUERY_SYNTAX, words, phrase_groups))
    return select(NewsItemRecord.sort_key).where(document.bool_op("@@")(query))


def _build_query(
    syntax: QuerySyntax, words: Sequence[str], phrase_groups: Sequence[PhraseGroup]
) -> str:
    terms = [*map(syntax.word.format, words[:-1]), *map(syntax.prefix.format, words[-1:])]
    for phrases in filter(None, phrase_groups):
        options = (syntax.followed_by.join(map(syntax.word.format, phrase)) for phrase in phrases)
        terms.append(f"({syntax.disjunction.join(options)})")
    return syntax.conjunction.join(terms)
