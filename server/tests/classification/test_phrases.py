from watchfloor.classification.phrases import PhraseIndex
from watchfloor.classification.tokens import tokenize_text

INDEX = PhraseIndex(
    [("Sudan", "SD"), ("South Sudan", "SS"), ("Niger", "NE"), ("Niger Delta", "NG")]
)


def find_matches(text):
    return INDEX.find_matches(tokenize_text(text).words)


def test_longest_phrase_wins():
    assert find_matches("Niger Delta blast") == [(0, 2, "NG")]


def test_matches_do_not_overlap():
    assert find_matches("South Sudan warns Sudan") == [(0, 2, "SS"), (3, 4, "SD")]


def test_match_at_the_end_of_the_text_ends_at_the_last_word():
    assert find_matches("Floods in Niger") == [(2, 3, "NE")]


def test_phrase_does_not_match_inside_a_word():
    assert find_matches("Nigeria votes") == []


def test_phrase_does_not_span_sentences():
    assert find_matches("They fled south. Sudan objects") == [(4, 5, "SD")]


def test_overlapping_lookup_returns_contained_phrases():
    matches = INDEX.find_overlapping_matches(("south", "sudan", "niger"))
    assert matches == [(0, 2, "SS"), (1, 2, "SD"), (2, 3, "NE")]
