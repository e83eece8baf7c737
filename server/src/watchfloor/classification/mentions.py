"""Finds gazetteer names in an item and resolves each one from its context."""

from collections.abc import Iterator
from typing import NamedTuple

from watchfloor.classification.gazetteer import Entry, EntryKind, load_gazetteer
from watchfloor.classification.gazetteer_files import read_term_tables
from watchfloor.classification.phrases import PhraseMatch
from watchfloor.classification.tokens import Tokens, tokenize

_SENSES = read_term_tables("senses.toml")
_WORDS = {key: frozenset(words) for key, words in read_term_tables("context.toml")["words"].items()}


class Mention(NamedTuple):
    """`is_locative` is true when the grammar says that the event happens at `entry`."""

    entry: Entry
    is_in_title: bool
    is_locative: bool


def find_mentions(*, title: str, summary: str) -> list[Mention]:
    """Return the mentions of the title, then those of the summary, in text order."""
    # "US$5 billion" names a currency.
    title_tokens = tokenize(title.replace("US$", "$"))
    summary_tokens = tokenize(summary.replace("US$", "$"))
    item_words = title_tokens.words + summary_tokens.words
    mentions = [
        *_find_field_mentions(title_tokens, item_words, is_in_title=True),
        *_find_field_mentions(summary_tokens, item_words, is_in_title=False),
    ]
    return [
        mention
        for mention in mentions
        if mention.entry.kind is not EntryKind.TOWN or _is_town_confirmed(mention, mentions)
    ]


def _find_field_mentions(
    tokens: Tokens, item_words: tuple[str, ...], *, is_in_title: bool
) -> Iterator[Mention]:
    gazetteer = load_gazetteer()
    locative_end, locative_country = -1, None
    for match in gazetteer.name_index.find_matches(tokens.words):
        entry = gazetteer.entries.get(_resolve_sense(match.value, item_words))
        if entry is None or not _has_name_case(tokens, match):
            continue
        if entry.location and _is_personal_name(tokens, match):
            continue
        # In "in Ukraine's Sumy" the preposition governs both names.
        is_continuation = match.start == locative_end and entry.country == locative_country
        is_locative = entry.kind not in (EntryKind.ACTOR, EntryKind.HINT) and (
            is_continuation or _is_locative(tokens.words, match, entry)
        )
        if is_locative:
            locative_end, locative_country = match.end, entry.country
        yield Mention(entry, is_in_title, is_locative)


def _resolve_sense(name: str, item_words: tuple[str, ...]) -> str:
    if name in _SENSES:
        for sense, cue_words in _SENSES[name].items():
            if any(word in item_words for word in cue_words):
                return sense
    return name


def _has_name_case(tokens: Tokens, match: PhraseMatch[str]) -> bool:
    """Reject "us" and "turkey". Accept "el-Fasher" and "Gaza strip"."""
    first, last = tokens.spellings[match.start], tokens.spellings[match.end - 1]
    if match.value.isupper():
        return first.isupper()
    return not (first.islower() and last.islower())


def _is_personal_name(tokens: Tokens, match: PhraseMatch[str]) -> bool:
    """Detect a surname ("Michael Jordan") or a given name ("Jordan Peterson")."""
    previous_word = _get_word(tokens.words, match.start - 1)
    if previous_word in _WORDS["given_names"]:
        return True
    if match.value.lower() not in _WORDS["places_used_as_given_names"]:
        return False
    next_spelling = _get_word(tokens.spellings, match.end)
    return (
        next_spelling.istitle()
        and previous_word not in _WORDS["locative_markers"]
        and next_spelling.lower() not in _WORDS["institution_words"]
        and not _is_title_case(tokens)
        and not load_gazetteer().name_index.find_matches(tokens.words[match.end : match.end + 2])
    )


def _is_title_case(tokens: Tokens) -> bool:
    return sum(spelling.islower() for spelling in tokens.spellings) * 3 <= len(tokens.spellings)


def _is_locative(words: tuple[str, ...], match: PhraseMatch[str], entry: Entry) -> bool:
    next_word = _get_word(words, match.end)
    if entry.kind in (EntryKind.COUNTRY, EntryKind.DEMONYM):
        if next_word in _WORDS["agent_nouns"]:
            return False
    elif next_word in _WORDS["local_nouns"]:
        return True
    if entry.kind is EntryKind.DEMONYM:
        return next_word in _WORDS["territory_nouns"]

    index = match.start - 1
    while _get_word(words, index) in _WORDS["place_modifiers"]:
        index -= 1
    marker = _get_word(words, index)
    markers = _WORDS["locative_markers"]
    return marker in markers or f"{_get_word(words, index - 1)} {marker}" in markers


def _is_town_confirmed(town: Mention, mentions: list[Mention]) -> bool:
    """A town's name is often a word or a surname, so it needs grammar and no rival country."""
    countries = {
        mention.entry.country for mention in mentions if mention.entry.kind is not EntryKind.TOWN
    }
    return town.is_locative and (not countries or town.entry.country in countries)


def _get_word(words: tuple[str, ...], index: int) -> str:
    return words[index] if 0 <= index < len(words) else ""
