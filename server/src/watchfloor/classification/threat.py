"""Rates a news item's threat level with the keyword rules of threat_rules.toml."""

from typing import NamedTuple

from watchfloor.classification.death_toll import find_death_tolls
from watchfloor.classification.phrases import PhraseMatch
from watchfloor.classification.threat_rules import Condition, Scope, Term, load_rule_set
from watchfloor.classification.tokens import SENTENCE_BREAK, tokenize
from watchfloor.enums import Threat

EXCEPTION_GROUP = "exception"
BACKGROUND_CUE_GROUP = "background_cue"
BACKGROUND_WORD_COUNT = 6
CLAUSE_BREAKS = frozenset({SENTENCE_BREAK, "as", "but", "while"})


class ThreatRating(NamedTuple):
    """`keywords` holds the words that matched the deciding rule, in text order."""

    threat: Threat
    keywords: list[str]


def classify_threat(*, title: str, summary: str) -> ThreatRating:
    """Return the highest level of any matching rule, or Low if no rule matches."""
    matches = _match_conditions(title, summary)
    conditions = set(matches)
    for rule in load_rule_set().rules:
        if rule.required <= conditions and rule.excluded.isdisjoint(conditions):
            return ThreatRating(
                rule.threat, _list_keywords([matches[condition] for condition in rule.required])
            )
    return ThreatRating(Threat.LOW, [])


def _match_conditions(title: str, summary: str) -> dict[Condition, PhraseMatch[Term]]:
    """Map each condition that the item satisfies to its first match."""
    title_words = tokenize(title).words
    words = (*title_words, SENTENCE_BREAK, *tokenize(summary).words)
    matches: dict[Condition, PhraseMatch[Term]] = {}
    background = range(0)
    for match in _find_terms(words):
        is_in_title = match.start < len(title_words)
        scopes = [Scope.TEXT, Scope.TITLE] if is_in_title else [Scope.TEXT]
        if match.start not in background or CLAUSE_BREAKS & {
            *words[background.start : match.start]
        }:
            scopes.append(Scope.TITLE_LEAD if is_in_title else Scope.SUMMARY_LEAD)
        for group in match.value.groups:
            if group == BACKGROUND_CUE_GROUP:
                background = range(match.end, match.end + BACKGROUND_WORD_COUNT)
                continue
            for scope in scopes:
                matches.setdefault((scope, group), match)
    return matches


def _find_terms(words: tuple[str, ...]) -> list[PhraseMatch[Term]]:
    """Return phrase and death toll matches in text order, except those inside an exception."""
    rule_set = load_rule_set()
    matches = rule_set.terms.find_overlapping_matches(words)
    for start, end, toll in find_death_tolls(words):
        thresholds = rule_set.min_deaths_by_group.items()
        groups = {group for group, min_deaths in thresholds if toll.death_count >= min_deaths}
        matches.append(PhraseMatch(start, end, Term(toll.keywords, groups)))
    for exception in [match for match in matches if EXCEPTION_GROUP in match.value.groups]:
        matches = [
            match
            for match in matches
            if match is exception or match.end <= exception.start or match.start >= exception.end
        ]
    return sorted(matches, key=lambda match: match.start)


def _list_keywords(matches: list[PhraseMatch[Term]]) -> list[str]:
    """Return the keywords in text order, omitting a match that a longer match contains."""
    keywords: list[str] = []
    end = 0
    for match in sorted(matches, key=lambda match: (match.start, -match.end)):
        if match.end > end:
            keywords += [keyword for keyword in match.value.keywords if keyword not in keywords]
            end = match.end
    return keywords
