"""Full-text search: FTS5 on SQLite, a GIN index on PostgreSQL."""

import re
import unicodedata

WORD_PATTERN = re.compile(r"[^\W_]+")


def build_search_text(*, title: str, summary: str) -> str:
    return " ".join(split_words(f"{title} {summary}"))


def split_words(text: str) -> list[str]:
    """Return the words of text without case, accents or punctuation."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return WORD_PATTERN.findall("".join(c for c in decomposed if not unicodedata.combining(c)))
