"""The tokenizer that threat, geography and story classification share."""

import re
import unicodedata
from functools import lru_cache
from typing import NamedTuple

SENTENCE_BREAK = "."

_ABBREVIATIONS = ("[A-Za-z]", "(?:Dr|Jr|Lt|Mr|Ms|Mt|St|vs)", "(?:Col|Gen|Gov|Mrs|Rep|Sen|Oct)")
_AFTER_ABBREVIATION = "|".join(rf"(?<=\b{pattern}\.)" for pattern in _ABBREVIATIONS)
# Each alternative starts with a literal, which lets the regex engine skip all other characters.
_IGNORED_TEXT = re.compile(
    rf"\.(?:{_AFTER_ABBREVIATION})"
    r"|,(?<=\d,)(?=\d{3}\b)"
    r"|'(?<=\w')(?:[sS]\b|(?=\w))"
    # Without its commas, the age in "Man, 45, killed" would be parsed as a death toll.
    r"|,(?<=[a-z],) \d{1,3},(?= )"
)
_NON_DECIMAL_PERIOD = re.compile(r"\.(?!(?<=\d\.)\d)")
_NON_ASCII = re.compile(r"[^\x00-\x7f]")
# Characters that Unicode normalization does not decompose.
_ASCII_EQUIVALENTS = str.maketrans("’\u02bc\u0131łŁøØđĐ", "''ilLoOdD")
# Translating bytes and splitting on spaces is several times faster than a regex for words.
_SEPARATORS = bytes(code for code in range(128) if not chr(code).isalnum() and chr(code) != ".")
_SEPARATORS_TO_SPACES = bytes.maketrans(_SEPARATORS, b" " * len(_SEPARATORS))
_SENTENCE_PUNCTUATION = "!?;:|"


class Tokens(NamedTuple):
    """Parallel tuples: `words` is lower-cased, and `spellings` keeps the letter case."""

    words: tuple[str, ...]
    spellings: tuple[str, ...]


@lru_cache(maxsize=64)
def tokenize_text(text: str) -> Tokens:
    """Split text into accent-folded words, with a SENTENCE_BREAK token after each sentence.

    A hyphen separates words. A possessive ending, an apostrophe inside a word, the periods of an
    abbreviation and a thousands separator are removed: "U.S.-led", "Iran's", "Sana'a" and "1,200"
    give "us", "led", "iran", "sanaa" and "1200".
    """
    if not text.isascii():
        text = _NON_ASCII.sub(lambda match: _fold_character(match[0]), text)
    text = _NON_DECIMAL_PERIOD.sub(" . ", _IGNORED_TEXT.sub("", text))
    for character in _SENTENCE_PUNCTUATION:
        if character in text:
            text = text.replace(character, " . ")
    text = text.encode().translate(_SEPARATORS_TO_SPACES).decode()
    return Tokens(tuple(text.lower().split()), tuple(text.split()))


@lru_cache(maxsize=4096)
def _fold_character(character: str) -> str:
    """Remove accents and invisible characters; replace non-ASCII punctuation with a space."""
    return "".join(
        part if part.isascii() or part.isalnum() else " "
        for part in unicodedata.normalize("NFKD", character).translate(_ASCII_EQUIVALENTS)
        if unicodedata.category(part) not in ("Mn", "Cf")
    )
