"""Decides whether a headline reports a military deployment or exercise as a fact."""

import re
from functools import lru_cache

from watchfloor.classification.tokens import tokenize_text
from watchfloor.features.attributes import MovementKind

_FORCE_NOUNS = (
    "troops|soldiers|marines|paratroopers|special forces|brigade|brigades|battalion|battalions"
    "|battlegroup|battlegroups|warship|warships|destroyer|destroyers|frigate|frigates|submarine"
    "|submarines|strike group|fighter jets|warplanes|bombers|tanks|artillery"
)
_FORCE_COMPOUNDS = (
    r"(?:naval|navy) (?:ships?|vessels?|task force)|aircraft carriers?|(?:us|navy) carrier"
    r"|^carrier|f \d\ds?|missile (?:systems?|batter(?:y|ies))|air defen[cs]es?"
)
# Each of _FORCE_COMPOUNDS contains one of these words.
_FORCE_COMPOUND_WORDS = "naval|navy|carrier|carriers|f|missile|air"
_FORCES = f"{_FORCE_NOUNS}|{_FORCE_COMPOUNDS}"
_SENDING_VERBS = (
    "deploy|deploys|deployed|deploying|redeploys|send|sends|sent|sending|dispatches|moves|masses"
)
_MOVING_VERBS = (
    "deploy|deploys|deployed|sent|arrive|arrives|arrived|transit|transits|sail|sails|sailed"
    "|head for|heads for|head to|heads to|heading to"
)
_HOLDING_VERBS = (
    r"begins?|began|starts?|launch(?:es|ed)?|holds?|held|conducts?|stages?|kicks? off|joins?"
    r"|announces?"
)
_EXERCISE_QUALIFIERS = (
    r"military|naval|navy|army|air|maritime|joint|nato|live fire|combat|defen[cs]e|missile|nuclear"
    r"|amphibious|blockade"
)
_EXERCISE_NOUNS = "drill|drills|exercise|exercises"
_WAR_GAMES = "war games"
_EXERCISES = rf"(?:{_EXERCISE_QUALIFIERS}) (?:{_EXERCISE_NOUNS})|{_WAR_GAMES}"
_GAP = r" (?:\w+ ){0,4}"

_PATTERNS: dict[MovementKind, re.Pattern[str]] = {
    "exercise": re.compile(
        rf"\b(?:(?:{_HOLDING_VERBS}){_GAP}(?:{_EXERCISES})|(?:{_EXERCISES}) (?:{_HOLDING_VERBS}))\b"
    ),
    "deployment": re.compile(
        rf"\b(?:(?:{_SENDING_VERBS}){_GAP}(?:{_FORCES})|(?:{_FORCES}) (?:{_MOVING_VERBS}))\b"
    ),
}
# Speculation, intention, denial and commentary.
_NON_FACTUAL = re.compile(
    r"\b(?:could|may|might|would|should|will|if|whether|possible|considers?|considering|weighs?"
    r"|mulls?|plans?|threat(?:ens?)?|proposes?|urges?|calls?|not|no|wont|den(?:y|ies)|rules? out"
    r"|rejects?|against|judge|court|how|why|what|to (?:be|deploy|send|dispatch|hold|conduct|stage"
    r"|join|begin|start|launch|arrive|sail|head))\b"
)
_DESTINATION = re.compile(r"\b(?:to|into) (.+?)(?:[,:;–—]| (?:-|as|after|amid) |$)", re.IGNORECASE)

# A title that a pattern matches has a phrase of each group, so the text index can find candidates.
SEARCH_PHRASE_GROUPS = [
    [phrase.split() for phrase in "|".join([*phrases, _EXERCISE_NOUNS, _WAR_GAMES]).split("|")]
    for phrases in [(_SENDING_VERBS, _MOVING_VERBS), (_FORCE_NOUNS, _FORCE_COMPOUND_WORDS)]
]


# Each refresh of the list tests the same week of titles again.
@lru_cache(maxsize=4096)
def detect_movement(title: str) -> MovementKind | None:
    text = " ".join(tokenize_text(title).words)
    if "?" in title or _NON_FACTUAL.search(text):
        return None
    return next((kind for kind, pattern in _PATTERNS.items() if pattern.search(text)), None)


def extract_destination(title: str) -> str:
    """Return the clause that follows the first "to" or "into" in title, or an empty string."""
    match = _DESTINATION.search(title)
    return match[1] if match else ""
