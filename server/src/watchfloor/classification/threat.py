"""Rates a news item's threat level with the keyword rules of threat_rules.toml."""

from typing import NamedTuple

from watchfloor.classification.death_toll import find_death_toll
from watchfloor.classification.threat_rules import (
    DEATH_TOLL_GROUP,
    EXCEPTION_GROUP,
    load_rule_set,
)
from watchfloor.classification.tokens import tokenize
from watchfloor.enums import Threat


class ThreatRating(NamedTuple):
    """`keywords` holds the matched words of the rules that set `threat`."""

    threat: Threat
    keywords: list[str]


def classify_threat(*, title: str, summary: str) -> ThreatRating:
    """Return the highest level of any matching rule, or Low if no rule matches."""
    in_title = _find_keywords(title)
    in_text = _find_keywords(summary) | in_title
    for rule in load_rule_set().rules:
        if rule.title_groups <= in_title.keys() and rule.text_groups <= in_text.keys():
            keywords = [in_title[group] for group in sorted(rule.title_groups)]
            keywords += [in_text[group] for group in sorted(rule.text_groups)]
            return ThreatRating(rule.threat, keywords)
    return ThreatRating(Threat.LOW, [])


def _find_keywords(text: str) -> dict[str, str]:
    words = tokenize(text).words
    keywords = {
        group: match.value.phrase
        for match in load_rule_set().terms.find_matches(words)
        for group in match.value.groups - {EXCEPTION_GROUP}
    }
    if toll := find_death_toll(words):
        keywords[DEATH_TOLL_GROUP] = " ".join(toll.keywords)
    return keywords
