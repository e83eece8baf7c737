"""Loads threat_rules.toml, whose header describes the format."""

import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from itertools import product
from pathlib import Path
from typing import NamedTuple

from watchfloor.classification.phrases import PhraseIndex
from watchfloor.classification.tokens import tokenize
from watchfloor.enums import THREAT_RANK, Threat

RULES_PATH = Path(__file__).with_suffix(".toml")
DEATH_TOLL_GROUP = "death_toll"
EXCEPTION_GROUP = "exception"


class Term(NamedTuple):
    phrase: str
    groups: set[str]


@dataclass(frozen=True, slots=True)
class Rule:
    threat: Threat
    title_groups: frozenset[str]
    text_groups: frozenset[str]
    excluded_groups: frozenset[str]
    min_deaths: int


class RuleSet(NamedTuple):
    """`rules` is sorted by descending threat, then in file order."""

    terms: PhraseIndex[Term]
    rules: list[Rule]


@cache
def load_rule_set() -> RuleSet:
    return parse_rule_set(RULES_PATH.read_text(encoding="utf-8"))


def parse_rule_set(source: str) -> RuleSet:
    """Parse TOML source; raise ValueError if a rule names an undefined term group."""
    document = tomllib.loads(source)
    rules = [
        Rule(
            threat=Threat(table["threat"]),
            title_groups=frozenset(table.get("title", ())),
            text_groups=frozenset(table.get("text", ())),
            excluded_groups=frozenset(table.get("unless", ())),
            min_deaths=table.get("min_deaths", 0),
        )
        for table in document["rules"]
    ]
    for rule_number, rule in enumerate(rules, start=1):
        groups = rule.title_groups | rule.text_groups | rule.excluded_groups
        if undefined_groups := groups - {DEATH_TOLL_GROUP, *document["terms"]}:
            raise ValueError(f"rule {rule_number} has undefined groups {sorted(undefined_groups)}")
    rules.sort(key=lambda rule: THREAT_RANK[rule.threat], reverse=True)
    return RuleSet(_build_term_index(document["terms"]), rules)


def _build_term_index(patterns_by_group: dict[str, list[str]]) -> PhraseIndex[Term]:
    terms: dict[tuple[str, ...], Term] = {}
    for group, patterns in patterns_by_group.items():
        for pattern in patterns:
            for phrase in _expand_pattern(pattern):
                terms.setdefault(tokenize(phrase).words, Term(phrase, set())).groups.add(group)
    return PhraseIndex((term.phrase, term) for term in terms.values())


def _expand_pattern(pattern: str) -> Iterator[str]:
    """Expand alternatives: "air raid/raids" gives "air raid" and "air raids"."""
    return map(" ".join, product(*(word.split("/") for word in pattern.split())))
