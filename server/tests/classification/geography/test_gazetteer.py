from collections import Counter

from watchfloor.classification.geography.gazetteer import GAZETTEER_DIRECTORY, load_gazetteer
from watchfloor.classification.tokens import tokenize_text
from watchfloor.data_files import read_csv, read_toml


def test_every_sense_is_a_gazetteer_name_or_none():
    senses = {
        sense
        for table in read_toml(GAZETTEER_DIRECTORY / "senses.toml").values()
        for sense in table
    }
    assert senses - set(load_gazetteer().entries) == {"none"}


def test_curated_names_are_defined_once():
    names = [
        name
        for row in read_csv(GAZETTEER_DIRECTORY / "places.csv")
        for name in row["names"].split("|")
    ]
    for table in read_toml(GAZETTEER_DIRECTORY / "terms.toml").values():
        names += [name for group in table.values() for name in group]
    name_counts = Counter(tokenize_text(name).words for name in names)
    assert [words for words, count in name_counts.items() if count > 1] == []


def test_coordinates_are_in_range():
    locations = [entry.location for entry in load_gazetteer().entries.values() if entry.location]
    invalid_names = [
        location.name
        for location in locations
        if abs(location.latitude) > 90 or abs(location.longitude) > 180
    ]
    assert invalid_names == []
