"""Finds gazetteer names in an item and resolves each one from its context."""

from watchfloor.classification.geography.gazetteer import (
    GAZETTEER_DIRECTORY,
    EntryKind,
    load_gazetteer,
)
from watchfloor.classification.geography.mention_scoring import Mention, Role, score_mention
from watchfloor.classification.tokens import Tokens, tokenize_text
from watchfloor.data_files import read_toml

_SENSES: dict[str, dict[str, list[str]]] = read_toml(GAZETTEER_DIRECTORY / "senses.toml")
_WORDS = {
    key: frozenset(words)
    for key, words in read_toml(GAZETTEER_DIRECTORY / "context.toml")["words"].items()
}
_NON_PLACE_KINDS = frozenset({EntryKind.ACTOR, EntryKind.HINT})


def find_mentions(*, title: str, summary: str) -> list[Mention]:
    """Return the mentions of the title, then those of the summary, in text order."""
    # "US$5 billion" names a currency.
    title_tokens = tokenize_text(title.replace("US$", "$"))
    summary_tokens = tokenize_text(summary.replace("US$", "$"))
    item_words = title_tokens.words + summary_tokens.words
    mentions = _find_field_mentions(title_tokens, item_words, is_in_title=True)
    mentions += _find_field_mentions(summary_tokens, item_words, is_in_title=False)

    # A town outside every country that the item names is probably a namesake.
    countries = {mention.country for mention in mentions if not mention.is_town}
    if not countries:
        return mentions
    return [mention for mention in mentions if mention.country in countries]


def _find_field_mentions(
    tokens: Tokens, item_words: tuple[str, ...], *, is_in_title: bool
) -> list[Mention]:
    gazetteer = load_gazetteer()
    words, spellings = tokens
    mentions = []
    locative_end, locative_country = -1, None
    for start, end, name in gazetteer.name_index.find_matches(words):
        if not _has_name_case(name, spellings[start], spellings[end - 1]):
            continue
        sense = _resolve_sense(name, item_words) if name in _SENSES else name
        entry = gazetteer.entries.get(sense)
        if entry is None or (entry.location and _is_personal_name(tokens, start, end)):
            continue

        role: Role
        if entry.kind in _NON_PLACE_KINDS:
            role = "unmarked"
        elif start == locative_end and entry.country == locative_country:
            role = "locative"  # In "in Ukraine's Sumy" the preposition governs both names.
        else:
            role = _find_role(words, start, end, entry.kind)
        if role == "locative":
            locative_end, locative_country = end, entry.country

        mention = score_mention(sense, role, is_in_title)
        # A town's name is often a word or a surname too.
        if role == "locative" or not mention.is_town:
            mentions.append(mention)
    return mentions


def _has_name_case(name: str, first_spelling: str, last_spelling: str) -> bool:
    """Reject "us" and "turkey". Accept "el-Fasher" and "Gaza strip"."""
    if name.isupper():
        return first_spelling.isupper()
    return not (first_spelling.islower() and last_spelling.islower())


def _resolve_sense(name: str, item_words: tuple[str, ...]) -> str:
    for sense, cue_words in _SENSES[name].items():
        if any(word in item_words for word in cue_words):
            return sense
    return name


def _is_personal_name(tokens: Tokens, start: int, end: int) -> bool:
    """Detect a surname ("Michael Jordan") or a given name ("Jordan Peterson")."""
    words, spellings = tokens
    previous_word = _get_word(words, start - 1)
    if previous_word in _WORDS["given_names"]:
        return True
    if words[start] not in _WORDS["places_used_as_given_names"]:
        return False
    return (
        _get_word(spellings, end).istitle()
        and previous_word not in _WORDS["locative_markers"]
        and words[end] not in _WORDS["institution_words"]
        and not _is_title_case(spellings)
        and not load_gazetteer().name_index.find_matches(words[end : end + 2])
    )


def _is_title_case(spellings: tuple[str, ...]) -> bool:
    return sum(spelling.islower() for spelling in spellings) * 3 <= len(spellings)


def _find_role(words: tuple[str, ...], start: int, end: int, kind: EntryKind) -> Role:
    if kind is EntryKind.DEMONYM:
        return "locative" if _denotes_territory(words, start, end) else "unmarked"
    next_word = _get_word(words, end)
    if next_word in _WORDS["agent_nouns"] and kind is EntryKind.COUNTRY:
        return "agent"
    if next_word in _WORDS["attack_nouns"] and kind is not EntryKind.COUNTRY:
        return "locative"
    if next_word in _WORDS["local_nouns"] or _follows_locative_marker(words, start):
        return "locative"
    if next_word in _WORDS["agent_verbs"] and kind in (EntryKind.COUNTRY, EntryKind.CAPITAL):
        return "agent"
    return "unmarked"


def _denotes_territory(words: tuple[str, ...], start: int, end: int) -> bool:
    """Detect "Polish airspace" and "strike on a Ukrainian training camp"."""
    nouns = _WORDS["territory_nouns"]
    if nouns.isdisjoint(words[end : end + 2]):
        return False
    return words[end] in nouns or _follows_locative_marker(words, start)


def _follows_locative_marker(words: tuple[str, ...], start: int) -> bool:
    index = start - 1
    while index >= 0 and words[index] in _WORDS["place_modifiers"]:
        index -= 1
    markers = _WORDS["locative_markers"]
    return (index >= 0 and words[index] in markers) or (
        index >= 1 and f"{words[index - 1]} {words[index]}" in markers
    )


def _get_word(words: tuple[str, ...], index: int) -> str:
    return words[index] if 0 <= index < len(words) else ""
