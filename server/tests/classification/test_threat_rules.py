import pytest

from watchfloor.classification.threat_rules import parse_rule_set

TERMS = """
[death_tolls]
[background]
[terms]
actor = ["army/navy"]
attack = ["@actor strikes/shells"]
"""


def test_term_expands_alternatives_and_group_references():
    terms = parse_rule_set(f"[rules]{TERMS}").terms
    assert terms.find_matches(("navy", "shells")) == [(0, 2, (("navy shells",), {"attack"}))]


def test_rule_with_undefined_group_is_rejected():
    with pytest.raises(ValueError, match=r"undefined groups \['atack'\]"):
        parse_rule_set('rules.high = [{ title = ["atack"] }]' + TERMS)


def test_rule_with_undefined_scope_is_rejected():
    with pytest.raises(ValueError, match="'body' is not a valid Scope"):
        parse_rule_set('rules.high = [{ body = ["attack"] }]' + TERMS)
