"""The index of geographic names, built from the files in data/."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import NamedTuple

from watchfloor.classification.phrases import PhraseIndex
from watchfloor.data_files import read_csv, read_toml
from watchfloor.enums import LocationPrecision, Region

GAZETTEER_DIRECTORY = Path(__file__).parent / "data"
NAME_SEPARATOR = "|"


class EntryKind(StrEnum):
    SITE = "site"
    CAPITAL = "capital"
    CITY = "city"
    TOWN = "town"
    PROVINCE = "province"
    SEA = "sea"
    COUNTRY = "country"
    AREA = "area"
    DEMONYM = "demonym"
    ACTOR = "actor"
    HINT = "hint"


PRECISIONS = {
    EntryKind.SITE: LocationPrecision.SITE,
    EntryKind.CAPITAL: LocationPrecision.CITY,
    EntryKind.CITY: LocationPrecision.CITY,
    EntryKind.TOWN: LocationPrecision.CITY,
    EntryKind.PROVINCE: LocationPrecision.CITY,
    EntryKind.SEA: LocationPrecision.SEA,
    EntryKind.COUNTRY: LocationPrecision.COUNTRY,
}


@dataclass(frozen=True, slots=True)
class Location:
    name: str
    latitude: float
    longitude: float
    precision: LocationPrecision
    country: str | None


class Entry(NamedTuple):
    kind: EntryKind
    region: Region
    country: str | None = None
    location: Location | None = None


class Gazetteer(NamedTuple):
    """A name in `name_index` that is absent from `entries` is not geographic."""

    name_index: PhraseIndex[str]
    entries: dict[str, Entry]
    countries: dict[str, Entry]


@cache
def load_gazetteer() -> Gazetteer:
    countries: dict[str, Entry] = {}
    entries: dict[str, Entry] = {}
    country_rows = read_csv(GAZETTEER_DIRECTORY / "countries.csv")
    for row in country_rows:
        countries[row["country"]] = _parse_place(row, EntryKind.COUNTRY, Region(row["region"]))

    # A later definition of a name replaces an earlier one, so curated files follow cities.csv.
    city_rows = read_csv(GAZETTEER_DIRECTORY / "cities.csv")
    for row in city_rows + read_csv(GAZETTEER_DIRECTORY / "places.csv"):
        region = Region(row.get("region") or countries[row["country"]].region)
        entry = _parse_place(row, EntryKind(row["kind"]), region)
        entries.update(dict.fromkeys(row["names"].split(NAME_SEPARATOR), entry))
    entries.update(_read_term_entries(countries))
    entries.update((row["names"], countries[row["country"]]) for row in country_rows)

    groups = read_toml(GAZETTEER_DIRECTORY / "context.toml")["excluded"].values()
    excluded_names = [name for group in groups for name in group]
    for name in excluded_names:
        entries.pop(name, None)
    name_index = PhraseIndex((name, name) for name in [*entries, *excluded_names])
    return Gazetteer(name_index, entries, countries)


def _parse_place(row: dict[str, str], kind: EntryKind, region: Region) -> Entry:
    country = row["country"] or None
    location = Location(
        name=row["names"].partition(NAME_SEPARATOR)[0],
        latitude=float(row["latitude"]),
        longitude=float(row["longitude"]),
        precision=PRECISIONS[kind],
        country=country,
    )
    return Entry(kind, region, country, location)


def _read_term_entries(countries: dict[str, Entry]) -> Iterator[tuple[str, Entry]]:
    tables = read_toml(GAZETTEER_DIRECTORY / "terms.toml")
    for code, names in tables["alias"].items():
        yield from ((name, countries[code]) for name in names)
    for kind in (EntryKind.DEMONYM, EntryKind.ACTOR):
        for code, names in tables[kind].items():
            entry = Entry(kind, countries[code].region, code)
            yield from ((name, entry) for name in names)
            if kind is EntryKind.DEMONYM:
                yield from ((f"{name}s", entry) for name in names)
    for kind in (EntryKind.AREA, EntryKind.HINT):
        for region, names in tables[kind].items():
            yield from ((name, Entry(kind, Region(region))) for name in names)
