"""Rates a news item's threat level with the keyword rules of data/rules.toml."""

from functools import lru_cache
from itertools import product
from operator import attrgetter
from typing import NamedTuple

from watchfloor.classification.phrases import PhraseMatch
from watchfloor.classification.threat.death_toll import find_death_tolls
from watchfloor.classification.threat.rules import Condition, Rule, Scope, Term, load_rule_set
from watchfloor.classification.tokens import SENTENCE_BREAK, tokenize_text
from watchfloor.enums import Threat

EXCEPTION_GROUP = "exception"
CLAUSE_BREAKS = frozenset({SENTENCE_BREAK, "as", "but", "while"})
# The scopes that contain a word, by (is_in_title, is_lead).
SCOPES = {
    (True, True): (Scope.TEXT, Scope.TITLE, Scope.TITLE_LEAD),
    (True, False): (Scope.TEXT, Scope.TITLE),
    (False, True): (Scope.TEXT, Scope.SUMMARY_LEAD),
    (False, False): (Scope.TEXT,),
}


class ThreatRating(NamedTuple):
    """`keywords` holds the words that matched the deciding rule, in text order."""

    threat: Threat
    keywords: list[str]


def classify_threat(*, title: str, summary: str) -> ThreatRating:
    """Return the highest level of any matching rule, or Low if no rule matches."""
    title_words = tokenize_text(title).words
    words = (*title_words, SENTENCE_BREAK, *tokenize_text(summary).words)
    matches = _find_terms(words)
    groups = frozenset[str]().union(*[match.value.groups for match in matches])
    if candidate_rules := _select_candidate_rules(groups):
        conditions = _match_conditions(matches, words, title_length=len(title_words))
        for rule in candidate_rules:
            if conditions.keys() >= rule.required and rule.excluded.isdisjoint(conditions):
                keywords = _list_keywords([conditions[condition] for condition in rule.required])
                return ThreatRating(rule.threat, keywords)
    return ThreatRating(Threat.LOW, [])


def _find_terms(words: tuple[str, ...]) -> list[PhraseMatch[Term]]:
    """Return the phrase and death toll matches that share no word with an exception."""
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
            if EXCEPTION_GROUP in match.value.groups
            or match.end <= exception.start
            or match.start >= exception.end
        ]
    return matches


@lru_cache(maxsize=4096)
def _select_candidate_rules(groups: frozenset[str]) -> list[Rule]:
    """Return the rules whose required groups all occur, in any scope."""
    return [rule for rule in load_rule_set().rules if rule.required_groups <= groups]


def _match_conditions(
    matches: list[PhraseMatch[Term]], words: tuple[str, ...], *, title_length: int
) -> dict[Condition, PhraseMatch[Term]]:
    """Map each condition that the item satisfies to its first match."""
    conditions: dict[Condition, PhraseMatch[Term]] = {}
    word_counts_by_cue = load_rule_set().background_word_counts_by_cue
    background_indexes: set[int] = set()
    for match in sorted(matches, key=attrgetter("start")):
        start, end, term = match
        scopes = SCOPES[start < title_length, start not in background_indexes]
        for condition in product(scopes, term.groups):
            conditions.setdefault(condition, match)
        for cue in term.groups.intersection(word_counts_by_cue):
            for index, word in enumerate(words[end : end + word_counts_by_cue[cue]], start=end):
                if word in CLAUSE_BREAKS:
                    break
                background_indexes.add(index)
    return conditions


def _list_keywords(matches: list[PhraseMatch[Term]]) -> list[str]:
    """Return the keywords in text order, omitting a match that a longer match contains."""
    keywords: list[str] = []
    end = 0
    for match in sorted(matches, key=lambda match: (match.start, -match.end)):
        if match.end > end:
            keywords += [keyword for keyword in match.value.keywords if keyword not in keywords]
            end = match.end
    return keywords
