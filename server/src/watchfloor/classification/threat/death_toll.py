"""Extracts the number of deaths that a text reports."""

import re
from typing import NamedTuple

from watchfloor.classification.phrases import PhraseMatch

MAX_KEYWORD_WORD_COUNT = 5

_UNITS = "one|two|three|four|five|six|seven|eight|nine"
_TEENS = "ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen"
_TENS = "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety"
_MULTIPLIERS = {"dozen": 12, "hundred": 100, "thousand": 1000}
_NUMBER_WORDS = {
    **{word: value for value, word in enumerate(f"{_UNITS}|{_TEENS}".split("|"), start=1)},
    **{word: 10 * value for value, word in enumerate(_TENS.split("|"), start=2)},
    **_MULTIPLIERS,
    # A vague quantity has its minimum value.
    **{"dozens": 24, "scores": 40, "hundreds": 200, "thousands": 2000},
}
_NON_PERSON_UNITS = "years?|months?|weeks?|days?|hours?|percent|per|million|km|miles?|birds|cattle"
# "The 2019 attack killed" names a year. "Kills 2,019" and "toll rises to 2,019" cannot.
_NOT_YEAR = r"(?!(?:19|20)(?!00)\d\d\b)"
# The possessive "?+" keeps "two hundred cattle" from backtracking to a count of two.
_COUNT = (
    rf"(?P<count>[0-9]{{1,6}}|{'|'.join(_NUMBER_WORDS)})"
    rf"(?:(?<=[a-z]) (?P<multiplier>{'|'.join(_MULTIPLIERS)})\b)?+"
    rf"(?: (?:{_UNITS}))?\b(?!\.\d| (?:{_NON_PERSON_UNITS})\b)"
)
_QUALIFIER = (
    "(?:(?:at least|more than|over|nearly|almost|about|around|some|up to|as many as|another"
    "|an estimated|a further|a) )*"
)
# These words end the noun phrase that a count modifies: "50 injured as gunman shot dead".
_CLAUSE_WORDS = (
    "injured|wounded|hurt|missing|displaced|evacuated|arrested|detained|rescued|flee|mourn|attend"
    "|gather|protest|rally|march|as|after|in|on|at|for|to|over|with|but|that|when|since|from|by"
    "|which|who|could|would|will|might"
    f"|drones|missiles|strikes?|attacks?|crash|fire|magnitude|{_UNITS}|[0-9]+"
)
_NOUN_PHRASE = rf"(?:(?!(?:{_CLAUSE_WORDS}) )\w+ ){{0,4}}?(?:including (?:\w+ ){{1,6}}?)?"
_TOLL_VERBS = "to|at|past|passes|tops|reaches|reached|hits|exceeds|surpasses|nears|above|crosses"
# In "3 killed, 40 injured", the count after "killed" belongs to the next clause.
_NOT_SURVIVORS = (
    "(?!(?: (?:people|others|more|are|were|still))*"
    " (?:injured|wounded|hurt|missing|displaced|evacuated|arrested|abducted|flee)(?! [0-9]))"
)
_NOT_DESIGNATION = "".join(
    rf"(?<!\b{word} )" for word in ("aged", "boeing", "covid", "f", "flight", "mig", "su")
)
_PATTERNS = (
    re.compile(
        rf"\b(?P<word>kill(?:s|ed|ing)?|massacred?) (?:(?<=kills )|{_NOT_YEAR})"
        rf"{_QUALIFIER}{_COUNT}{_NOT_SURVIVORS}"
    ),
    re.compile(
        rf"(?<![\w.]){_NOT_DESIGNATION}(?:over |about )?{_NOT_YEAR}{_COUNT} {_NOUN_PHRASE}"
        r"(?P<word>killed|dead|die|died|deaths|fatalities|massacred)\b"
    ),
    re.compile(
        rf"\b(?P<word>(?:death )?toll) (?:(?!since)\w+ ){{0,8}}?"
        rf"(?:{_TOLL_VERBS}) {_QUALIFIER}{_COUNT}"
    ),
)
_PASSIVE_MARKERS = frozenset({"are", "been", "is", "people", "was", "were", *_NUMBER_WORDS})
# Testing for these words first spares most texts the slower patterns.
_DEATH_WORDS = frozenset(
    {"kill", "kills", "killed", "killing", "massacre", "massacred"}
    | {"dead", "die", "died", "deaths", "fatalities", "toll"}
)


class DeathToll(NamedTuple):
    death_count: int
    keywords: tuple[str, ...]


def find_death_tolls(words: tuple[str, ...]) -> list[PhraseMatch[DeathToll]]:
    """Match "kills 20", "20 people dead" and "toll rises to 20" in tokenized text."""
    if _DEATH_WORDS.isdisjoint(words):
        return []
    text = " ".join(words)
    matches = [match for pattern in _PATTERNS for match in pattern.finditer(text)]
    return [_parse_match(match) for match in matches if not _is_count_after_passive_verb(match)]


def _is_count_after_passive_verb(match: re.Match[str]) -> bool:
    """Detect "killed thousands" in "Four killed, thousands lose power"."""
    previous_word = match.string[: match.start()].rstrip().rpartition(" ")[2]
    return match[0].startswith("killed") and (
        previous_word.isdigit() or previous_word in _PASSIVE_MARKERS
    )


def _parse_match(match: re.Match[str]) -> PhraseMatch[DeathToll]:
    start = match.string.count(" ", 0, match.start())
    word_count = len(match[0].split())
    count = match["count"]
    multiplier = _MULTIPLIERS.get(match["multiplier"], 1)
    number = " ".join(filter(None, match.group("count", "multiplier")))
    toll = DeathToll(
        death_count=(_NUMBER_WORDS.get(count) or int(count)) * multiplier,
        keywords=(match[0],) if word_count <= MAX_KEYWORD_WORD_COUNT else (match["word"], number),
    )
    return PhraseMatch(start, start + word_count, toll)
