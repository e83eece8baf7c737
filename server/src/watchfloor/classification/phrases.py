"""Whole-word phrase lookup in tokenized text."""

from collections.abc import Iterable
from typing import Generic, NamedTuple, TypeVar

from watchfloor.classification.tokens import tokenize

Value = TypeVar("Value")


class PhraseMatch(NamedTuple, Generic[Value]):
    """A phrase found at `words[start:end]`."""

    start: int
    end: int
    value: Value


class PhraseIndex(Generic[Value]):
    """Maps phrases to values. Of two phrases with equal tokens, the later entry wins."""

    def __init__(self, entries: Iterable[tuple[str, Value]]) -> None:
        self._values = {tokenize(phrase).words: value for phrase, value in entries}
        lengths: dict[str, set[int]] = {}
        for words in self._values:
            lengths.setdefault(words[0], set()).add(len(words))
        self._lengths_by_first_word = {
            word: sorted(word_lengths, reverse=True) for word, word_lengths in lengths.items()
        }

    def find_matches(self, words: tuple[str, ...]) -> list[PhraseMatch[Value]]:
        """Return non-overlapping matches from left to right, the longest at each index."""
        matches: list[PhraseMatch[Value]] = []
        lengths = self._lengths_by_first_word
        end = 0
        for start in [index for index, word in enumerate(words) if word in lengths]:
            if start < end:
                continue
            for length in lengths[words[start]]:
                phrase = words[start : start + length]
                if phrase in self._values:
                    end = start + len(phrase)
                    matches.append(PhraseMatch(start, end, self._values[phrase]))
                    break
        return matches

    def find_overlapping_matches(self, words: tuple[str, ...]) -> list[PhraseMatch[Value]]:
        """Return every match from left to right, the longest first at each index."""
        lengths = self._lengths_by_first_word
        return [
            PhraseMatch(start, start + length, self._values[phrase])
            for start, word in enumerate(words)
            if word in lengths
            for length in lengths[word]
            if (phrase := words[start : start + length]) in self._values and len(phrase) == length
        ]
