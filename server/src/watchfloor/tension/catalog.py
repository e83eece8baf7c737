"""The scored rivalries and the phrases of the activity index."""

from collections.abc import Collection
from dataclasses import dataclass
from pathlib import Path

from watchfloor.classification.phrases import PhraseIndex
from watchfloor.classification.tokens import tokenize_text
from watchfloor.data_files import read_toml


@dataclass(frozen=True)
class CountryPair:
    id: str
    name: str
    country_a: str
    country_b: str


_catalog = read_toml(Path(__file__).parent / "data" / "catalog.toml")
_activity_phrases = PhraseIndex((phrase, phrase) for phrase in _catalog["activity_phrases"])

PAIRS = tuple(
    CountryPair(pair_id, name, *pair_id.split("-")) for pair_id, name in _catalog["pairs"].items()
)


def find_pair_ids(countries: Collection[str]) -> list[str]:
    return [
        pair.id for pair in PAIRS if pair.country_a in countries and pair.country_b in countries
    ]


def has_activity_phrase(*, title: str, summary: str) -> bool:
    return any(
        _activity_phrases.find_matches(tokenize_text(text).words) for text in (title, summary)
    )
