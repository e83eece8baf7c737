"""The region, countries and map location of a news item."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from watchfloor.classification.gazetteer import EntryKind, Location, load_gazetteer
from watchfloor.classification.mentions import Mention, find_mentions
from watchfloor.classification.region_lookup import find_region
from watchfloor.enums import LocationPrecision, Region

__all__ = ["Geography", "Location", "classify_geography", "find_region"]

Key = TypeVar("Key")

PLACE_WEIGHT = 1.0
NON_PLACE_WEIGHTS = {
    EntryKind.DEMONYM: 0.8,
    EntryKind.AREA: 0.8,
    EntryKind.ACTOR: 0.7,
    EntryKind.HINT: 0.4,
}
TITLE_FACTOR = 2.0
LOCATIVE_FACTOR = 2.2
# The United States is a party to events in every region, so its name alone is weak evidence.
UNITED_STATES_FACTOR = 0.1


@dataclass(frozen=True, slots=True)
class Geography:
    """`countries` holds distinct ISO 3166-1 alpha-2 codes in order of first mention."""

    region: Region | None
    countries: tuple[str, ...]
    location: Location | None


def classify_geography(*, title: str, summary: str) -> Geography:
    mentions = find_mentions(title=title, summary=summary)
    if not mentions:
        return Geography(region=None, countries=(), location=None)
    regional_mentions = _select_top_group(mentions, key=lambda mention: mention.entry.region)
    countries = [mention.entry.country for mention in mentions if mention.entry.country]
    return Geography(
        region=regional_mentions[0].entry.region,
        countries=tuple(dict.fromkeys(countries)),
        location=_select_location(regional_mentions),
    )


def _compute_weight(mention: Mention) -> float:
    weight = NON_PLACE_WEIGHTS.get(mention.entry.kind, PLACE_WEIGHT)
    if mention.is_in_title:
        weight *= TITLE_FACTOR
    if mention.is_locative:
        return weight * LOCATIVE_FACTOR
    if mention.entry.country == "US" and not _is_subnational(mention):
        return weight * UNITED_STATES_FACTOR
    return weight


def _select_top_group(mentions: list[Mention], *, key: Callable[[Mention], Key]) -> list[Mention]:
    """Group by key and return the group with the highest total weight; the first wins a tie."""
    groups: dict[Key, list[Mention]] = defaultdict(list)
    for mention in mentions:
        groups[key(mention)].append(mention)
    if len(groups) == 1:
        return mentions
    return max(groups.values(), key=lambda group: sum(map(_compute_weight, group)))


def _select_location(mentions: list[Mention]) -> Location | None:
    """Select the top country or sea, then the most specific mention in it."""
    candidates = [mention for mention in mentions if _get_location(mention)]
    if not candidates:
        return None
    group = _select_top_group(
        candidates, key=lambda mention: mention.entry.country or mention.entry.location
    )
    return _get_location(max(group, key=_rank_specificity))


def _rank_specificity(mention: Mention) -> tuple[bool, ...]:
    return (
        _is_subnational(mention),
        mention.is_in_title,
        mention.entry.kind is EntryKind.SITE,
        mention.entry.kind is not EntryKind.PROVINCE,
        mention.is_locative,
    )


def _is_subnational(mention: Mention) -> bool:
    location = _get_location(mention)
    return location is not None and location.precision is not LocationPrecision.COUNTRY


def _get_location(mention: Mention) -> Location | None:
    """Map "Moscow warns" (a government) and "Polish airspace" to the country's location."""
    entry = mention.entry
    country_level_kind = EntryKind.DEMONYM if mention.is_locative else EntryKind.CAPITAL
    if entry.country and entry.kind is country_level_kind:
        return load_gazetteer().countries[entry.country].location
    return entry.location
