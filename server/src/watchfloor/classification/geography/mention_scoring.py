"""The evidence that one occurrence of a gazetteer name gives for a region and a location."""

from dataclasses import dataclass
from functools import cache
from typing import Literal

from watchfloor.classification.geography.gazetteer import Entry, EntryKind, Location, load_gazetteer
from watchfloor.enums import LocationPrecision, Region

# In "Israel strikes Yemen, Oman says", the roles are agent, locative and unmarked.
Role = Literal["agent", "locative", "unmarked"]

PLACE_WEIGHT = 1.0
NON_PLACE_WEIGHTS = {
    EntryKind.DEMONYM: 0.8,
    EntryKind.AREA: 0.8,
    EntryKind.ACTOR: 0.7,
    EntryKind.HINT: 0.4,
}
TITLE_FACTOR = 1.5
LOCATIVE_FACTOR = 1.8
# The United States is a party to events in every region, so its name alone is weak evidence
# and sets no location.
UNITED_STATES_FACTOR = 0.1


@dataclass(frozen=True, slots=True)
class Mention:
    """Among one country's mentions, the highest `specificity` supplies the item's location."""

    region: Region
    country: str | None
    location: Location | None
    weight: float
    specificity: tuple[bool, ...]
    is_town: bool


# The gazetteer bounds the cache: six results for each name at most.
@cache
def score_mention(name: str, role: Role, is_in_title: bool) -> Mention:
    entry = load_gazetteer().entries[name]
    location = _resolve_location(entry, role)
    is_subnational = location is not None and location.precision is not LocationPrecision.COUNTRY

    weight = NON_PLACE_WEIGHTS.get(entry.kind, PLACE_WEIGHT)
    if is_in_title:
        weight *= TITLE_FACTOR
    if role == "locative":
        weight *= LOCATIVE_FACTOR
    elif entry.country == "US" and not is_subnational:
        weight *= UNITED_STATES_FACTOR
        location = None

    specificity = (
        is_subnational,
        is_in_title,
        entry.kind is EntryKind.SITE,
        entry.kind is not EntryKind.PROVINCE,
        role == "locative",
    )
    is_town = entry.kind is EntryKind.TOWN
    return Mention(entry.region, entry.country, location, weight, specificity, is_town)


def _resolve_location(entry: Entry, role: Role) -> Location | None:
    if role == "agent":
        return None
    is_government = entry.kind is EntryKind.CAPITAL and role == "unmarked"  # "Moscow warns"
    is_territory = entry.kind is EntryKind.DEMONYM and role == "locative"  # "Polish airspace"
    if entry.country and (is_government or is_territory):
        return load_gazetteer().countries[entry.country].location
    return entry.location
