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
_COMBINING_MARK = re.compile("[\u0300-\u036f]")
_TOKEN = re.compile(r"\d+\.\d+|\w+|\.")
# Characters that Unicode normalization does not decompose.
_ASCII_EQUIVALENTS = tuple(zip("’\u02bc\u0131łŁøØđĐ", "''ilLoOdD", strict=True))
_SENTENCE_PUNCTUATION = "!?;:|"


class Tokens(NamedTuple):
    """Parallel tuples: `words` is lower-cased, and `spellings` keeps the letter case."""

    words: tuple[str, ...]
    spellings: tuple[str, ...]


@lru_cache(maxsize=64)
def tokenize(text: str) -> Tokens:
    """Split text into accent-folded words, with a SENTENCE_BREAK token after each sentence.

    A hyphen separates words. A possessive ending, an apostrophe inside a word, the periods of an
    abbreviation and a thousands separator are removed: "U.S.-led", "Iran's", "Sana'a" and "1,200"
    give "us", "led", "iran", "sanaa" and "1200".
    """
    text = _IGNORED_TEXT.sub("", text if text.isascii() else _fold_accents(text))
    for character in _SENTENCE_PUNCTUATION:
        text = text.replace(character, f" {SENTENCE_BREAK} ")
    spellings = _TOKEN.findall(text)
    return Tokens(tuple(" ".join(spellings).lower().split()), tuple(spellings))


def _fold_accents(text: str) -> str:
    text = unicodedata.normalize("NFKD", text)
    for character, equivalent in _ASCII_EQUIVALENTS:
        text = text.replace(character, equivalent)
    return text if text.isascii() else _COMBINING_MARK.sub("", text)
