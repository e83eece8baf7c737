"""The region, countries and map location of a news item."""

from dataclasses import dataclass

from watchfloor.classification.geography.gazetteer import Location
from watchfloor.classification.geography.mention_scoring import Mention
from watchfloor.classification.geography.mentions import find_mentions
from watchfloor.enums import Region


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
    region = _select_region(mentions)
    countries = dict.fromkeys([mention.country for mention in mentions if mention.country])
    return Geography(region, tuple(countries), _select_location(mentions, region))


def _select_region(mentions: list[Mention]) -> Region:
    """Return the region with the highest total weight; the first mentioned wins a tie."""
    weights: dict[Region, float] = {}
    for mention in mentions:
        weights[mention.region] = weights.get(mention.region, 0) + mention.weight
    return max(weights, key=weights.__getitem__)


def _select_location(mentions: list[Mention], region: Region) -> Location | None:
    """Return the most specific location of the country with the highest total weight in region.

    Seas and disputed places have no country, and compete as one group.
    """
    candidates = [mention for mention in mentions if mention.location and mention.region is region]
    if not candidates:
        return None
    weights: dict[str | None, float] = {}
    for mention in candidates:
        weights[mention.country] = weights.get(mention.country, 0) + mention.weight
    best = max(candidates, key=lambda mention: (weights[mention.country], mention.specificity))
    return best.location
