"""Decides whether a headline reports a military deployment or exercise as a fact."""

import re

from watchfloor.classification.tokens import tokenize_text
from watchfloor.features.attributes import MovementKind

_FORCES = (
    r"troops|soldiers|marines|paratroopers|special forces|brigades?|battalions?|battlegroups?"
    r"|warships?|destroyers?|frigates?|submarines?|(?:naval|navy) (?:ships?|vessels?|task force)"
    r"|aircraft carriers?|strike group|(?:us|navy) carrier|fighter jets|warplanes|bombers|f \d\ds?"
    r"|^carrier|tanks|artillery|missile (?:systems?|batter(?:y|ies))|air defen[cs]es?"
)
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

# Every title that a pattern matches contains one of these, so the text index can find candidates.
SEARCH_PHRASES = sorted(
    {*_SENDING_VERBS.split("|"), *_MOVING_VERBS.split("|"), *_EXERCISE_NOUNS.split("|"), _WAR_GAMES}
)


def detect_movement(title: str) -> MovementKind | None:
    text = " ".join(tokenize_text(title).words)
    if "?" in title or _NON_FACTUAL.search(text):
        return None
    return next((kind for kind, pattern in _PATTERNS.items() if pattern.search(text)), None)


def extract_destination(title: str) -> str:
    """Return the clause that follows the first "to" or "into" in title, or an empty string."""
    match = _DESTINATION.search(title)
    return match[1] if match else ""
