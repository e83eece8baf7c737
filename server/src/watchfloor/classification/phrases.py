"""Whole-word phrase lookup in tokenized text."""

from collections.abc import Iterable
from typing import Generic, NamedTuple, TypeVar

from watchfloor.classification.tokens import tokenize_text

Value = TypeVar("Value")


class PhraseMatch(NamedTuple, Generic[Value]):
    """A phrase found at `words[start:end]`."""

    start: int
    end: int
    value: Value


class _Node(Generic[Value]):
    __slots__ = ("children", "value")

    def __init__(self) -> None:
        self.children: dict[str, _Node[Value]] = {}
        self.value: Value | None = None


class PhraseIndex(Generic[Value]):
    """A word trie from phrases to values. Of two phrases with equal tokens, the later one wins."""

    def __init__(self, entries: Iterable[tuple[str, Value]]) -> None:
        self._root = _Node[Value]()
        for phrase, value in entries:
            node = self._root
            for word in tokenize_text(phrase).words:
                if word not in node.children:
                    node.children[word] = _Node()
                node = node.children[word]
            node.value = value

    def find_matches(self, words: tuple[str, ...]) -> list[PhraseMatch[Value]]:
        """Return non-overlapping matches from left to right, the longest at each index."""
        matches: list[PhraseMatch[Value]] = []
        for match in self.find_overlapping_matches(words):
            if not matches or match.start >= matches[-1].end:
                matches.append(match)
            elif match.start == matches[-1].start:
                matches[-1] = match
        return matches

    def find_overlapping_matches(self, words: tuple[str, ...]) -> list[PhraseMatch[Value]]:
        """Return every match, ordered by start and then by end."""
        matches = []
        first_words = self._root.children
        for start, word in enumerate(words):
            if word not in first_words:
                continue
            node: _Node[Value] | None = first_words[word]
            end = start + 1
            while node:
                if node.value is not None:
                    matches.append(PhraseMatch(start, end, node.value))
                node = node.children.get(words[end]) if end < len(words) else None
                end += 1
        return matches
