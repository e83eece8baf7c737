"""Converts a news item to the term frequencies that story clustering compares."""

import re
from functools import lru_cache

from watchfloor.classification.tokens import tokenize_text

TITLE_WEIGHT = 3.0
SUMMARY_WEIGHT = 1.0
# Later words of a summary are background, and a full-text feed would outweigh its own title.
MAX_SUMMARY_WORD_COUNT = 60
STEM_LENGTH = 6

_STOP_WORD = re.compile(
    ".|about|after|against|all|also|amid|an|and|are|as|at|be|been|before|being|but|by|can|could"
    "|did|do|does|during|for|from|had|has|have|he|her|here|him|his|how|if|in|into|is|it|its|know"
    "|latest|least|live|may|more|most|new|news|no|not|of|on|one|or|other|our|out|over|said|say"
    "|says|she|so|some|than|that|the|their|them|there|these|they|this|to|up|update|updates|video"
    "|was|watch|we|were|what|when|where|which|while|who|why|will|with|would|you"
)
# Publishers choose freely among these stems when they report one violent event.
_SYNONYMS = {
    **dict.fromkeys(("dead", "deadly", "death", "die", "died"), "kill"),
    **dict.fromkeys(("airstr", "strik", "struck"), "attack"),
}
_SUFFIX = re.compile(r"(?<=\w{3})(?:ings?|ed|es|e|(?<!s)s)$")


def compute_term_frequencies(*, title: str, summary: str) -> dict[str, float]:
    """Weight each stem once for the title and once for the summary."""
    frequencies = dict.fromkeys(_list_stems(tokenize_text(title).words), TITLE_WEIGHT)
    for stem in _list_stems(tokenize_text(summary).words[:MAX_SUMMARY_WORD_COUNT]):
        frequencies[stem] = frequencies.get(stem, 0) + SUMMARY_WEIGHT
    return frequencies


def _list_stems(words: tuple[str, ...]) -> list[str]:
    return [stem for stem in dict.fromkeys(map(_stem_word, words)) if stem]


@lru_cache(maxsize=50_000)
def _stem_word(word: str) -> str | None:
    if _STOP_WORD.fullmatch(word):
        return None
    stem = _SUFFIX.sub("", word)[:STEM_LENGTH]
    return _SYNONYMS.get(stem, stem)
