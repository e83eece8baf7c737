import tomllib

import pytest

from watchfloor.classification.threat.rules import parse_rule_set

TERMS = """
[death_tolls]
[background]
[terms]
actor = ["army/navy"]
attack = ["@actor strikes/shells"]
"""


def parse_rules(source):
    return parse_rule_set(tomllib.loads(source + TERMS))


def test_term_expands_alternatives_and_group_references():
    terms = parse_rules("[rules]").terms
    assert terms.find_matches(("navy", "shells")) == [(0, 2, (("navy shells",), {"attack"}))]


def test_rule_with_undefined_group_is_rejected():
    with pytest.raises(ValueError, match=r"undefined groups \['atack'\]"):
        parse_rules('rules.high = [{ title = ["atack"] }]')


def test_rule_with_undefined_scope_is_rejected():
    with pytest.raises(ValueError, match="'body' is not a valid Scope"):
        parse_rules('rules.high = [{ body = ["attack"] }]')
