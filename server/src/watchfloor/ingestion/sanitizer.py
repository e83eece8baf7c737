"""Converts the markup of a feed's titles and summaries to one line of plain text."""

import html
import re
import unicodedata

import nh3

from watchfloor.text import truncate_text

MAX_TITLE_LENGTH = 300
MAX_SUMMARY_LENGTH = 600
MAX_MARKUP_LENGTH = 20_000
MIN_SENTENCE_WORD_COUNT = 5

PARAGRAPH_TAGS = {"blockquote", "div", "h1", "h2", "h3", "h4", "h5", "h6", "li", "p", "td", "th"}
HIDDEN_TAGS = {"figcaption", "iframe", "noscript", "script", "style"}
# Its output has only these tags, with no attributes, so the patterns below can be exact.
CLEANER = nh3.Cleaner(
    tags=PARAGRAPH_TAGS | {"a", "br"},
    clean_content_tags=HIDDEN_TAGS,
    attributes={"*": set()},
    link_rel=None,
)
PARAGRAPH_BOUNDARY = re.compile(rf"</?(?:{'|'.join(PARAGRAPH_TAGS)})>|<br>\s*<br>")
LINK_ONLY_PARAGRAPH = re.compile(r"\s*<a>[^<]*</a>\s*")
LINK_TAG = re.compile(r"</?a>")
LINE_BREAK_TAG = re.compile(r"<br\s?/?>", re.IGNORECASE)
WORDPRESS_FOOTER = re.compile(r"The post .+ (?:appeared first|first appeared) on .+")
CHARACTER_REFERENCE = re.compile(r"&#?\w{1,32};")
INVISIBLE_CHARACTER = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u202a-\u202e\u2060\u2066-\u2069\ufeff]"
)


def sanitize_title(markup: str, *, is_html: bool) -> str:
    return truncate_text(" ".join(_extract_paragraphs(markup, is_html)), MAX_TITLE_LENGTH)


def sanitize_summary(markup: str, *, is_html: bool) -> str:
    paragraphs = [
        paragraph
        for paragraph in _extract_paragraphs(markup, is_html)
        if not WORDPRESS_FOOTER.fullmatch(paragraph)
    ]
    sentences = [*map(_terminate_sentence, paragraphs[:-1]), *paragraphs[-1:]]
    return truncate_text(" ".join(sentences), MAX_SUMMARY_LENGTH)


def _extract_paragraphs(markup: str, is_html: bool) -> list[str]:
    markup = markup[:MAX_MARKUP_LENGTH]
    if not is_html:
        return [_normalize_text(markup)]
    paragraphs = PARAGRAPH_BOUNDARY.split(CLEANER.clean(markup))
    # A paragraph that is only a link is "Continue reading" or the headline of another article.
    prose = [paragraph for paragraph in paragraphs if not LINK_ONLY_PARAGRAPH.fullmatch(paragraph)]
    return _convert_to_text(prose) or _convert_to_text(paragraphs)


def _convert_to_text(paragraphs: list[str]) -> list[str]:
    texts = (_normalize_text(html.unescape(LINK_TAG.sub("", markup))) for markup in paragraphs)
    return [text for text in texts if text]


def _normalize_text(text: str) -> str:
    # Feeds escape text twice, or inside CDATA, so character references survive XML parsing.
    text = CHARACTER_REFERENCE.sub(lambda match: html.unescape(match[0]), text)
    text = INVISIBLE_CHARACTER.sub("", LINE_BREAK_TAG.sub(" ", text))
    return unicodedata.normalize("NFC", " ".join(text.split()))


def _terminate_sentence(paragraph: str) -> str:
    """Add the period that a standfirst lacks, so that it does not run into the next paragraph."""
    is_sentence = len(paragraph.split()) >= MIN_SENTENCE_WORD_COUNT
    return f"{paragraph}." if is_sentence and paragraph.rstrip("’”'\"")[-1].isalnum() else paragraph
