"""Loads data/rules.toml, whose header describes the format."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from itertools import product
from pathlib import Path
from typing import Any, NamedTuple

from watchfloor.classification.phrases import PhraseIndex
from watchfloor.classification.tokens import tokenize_text
from watchfloor.data_files import read_toml
from watchfloor.enums import THREAT_RANK, Threat

RULES_PATH = Path(__file__).parent / "data" / "rules.toml"


class Scope(StrEnum):
    TITLE_LEAD = "title_lead"
    TITLE = "title"
    SUMMARY_LEAD = "summary_lead"
    TEXT = "text"


# A term group and the scope in which one of its terms occurs.
Condition = tuple[Scope, str]


class Term(NamedTuple):
    keywords: tuple[str, ...]
    groups: set[str]


@dataclass(frozen=True, slots=True)
class Rule:
    threat: Threat
    required: frozenset[Condition]
    required_groups: frozenset[str]
    excluded: frozenset[Condition]


class RuleSet(NamedTuple):
    """`rules` is sorted by descending threat, then in file order."""

    rules: list[Rule]
    terms: PhraseIndex[Term]
    min_deaths_by_group: dict[str, int]
    background_word_counts_by_cue: dict[str, int]


@cache
def load_rule_set() -> RuleSet:
    return parse_rule_set(read_toml(RULES_PATH))


def parse_rule_set(document: dict[str, Any]) -> RuleSet:
    """Raise ValueError for an undefined level, scope or term group."""
    defined_groups = {*document["terms"], *document["death_tolls"]}
    rules = [
        _parse_rule(Threat(level), table, defined_groups)
        for level, tables in document["rules"].items()
        for table in tables
    ]
    rules.sort(key=lambda rule: THREAT_RANK[rule.threat], reverse=True)
    terms = _build_term_index(document["terms"])
    return RuleSet(rules, terms, document["death_tolls"], document["background"])


def _parse_rule(threat: Threat, table: dict[str, list[str]], defined_groups: set[str]) -> Rule:
    used_groups = {group for groups in table.values() for group in groups}
    if undefined_groups := used_groups - defined_groups:
        raise ValueError(f"{threat} rule {table} has undefined groups {sorted(undefined_groups)}")
    required = frozenset(
        (Scope(key), group) for key in table.keys() - {"unless"} for group in table[key]
    )
    return Rule(
        threat=threat,
        required=required,
        required_groups=frozenset(group for _, group in required),
        excluded=frozenset((Scope.TITLE, group) for group in table.get("unless", ())),
    )


def _build_term_index(patterns_by_group: dict[str, list[str]]) -> PhraseIndex[Term]:
    phrases_by_group: dict[str, list[str]] = {}
    terms: dict[tuple[str, ...], Term] = {}
    for group, patterns in patterns_by_group.items():
        phrases_by_group[group] = [
            phrase for pattern in patterns for phrase in _expand_pattern(pattern, phrases_by_group)
        ]
        for phrase in phrases_by_group[group]:
            terms.setdefault(tokenize_text(phrase).words, Term((phrase,), set())).groups.add(group)
    return PhraseIndex((term.keywords[0], term) for term in terms.values())


def _expand_pattern(pattern: str, phrases_by_group: dict[str, list[str]]) -> list[str]:
    """Expand "air raid/raids" to "air raid" and "air raids", and "@name" to a group's phrases."""
    alternatives = (
        phrases_by_group[word[1:]] if word.startswith("@") else word.split("/")
        for word in pattern.split()
    )
    return [" ".join(words) for words in product(*alternatives)]
