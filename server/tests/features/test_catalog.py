import pytest

from watchfloor.features.catalog import load_catalog
from watchfloor.features.layers import Layer

EMPTY_LAYER = "updated_at = 2027-01-09\n[entries]\n"
CHOKEPOINT = """
[entries.test]
name = "Test Strait"
region = "asia"
description = "A strait."
"""
CABLE = """
[entries.test]
name = "Test Cable"
region = "asia"
description = "A cable."
in_service_year = 2020
unchecked = true
trunks = [["atlantis", [0, 0]]]
"""


@pytest.fixture
def load_catalog_with_entry(tmp_path):
    for name in ("credits", "landings", "cable_counts"):
        (tmp_path / f"{name}.toml").touch()
    for layer in Layer:
        (tmp_path / f"{layer}.toml").write_text(EMPTY_LAYER)

    def load_catalog_with_entry(layer, entry, encoding="utf-8"):
        (tmp_path / f"{layer}.toml").write_text(EMPTY_LAYER + entry, encoding=encoding)
        return load_catalog(tmp_path)

    return load_catalog_with_entry


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_valid_entry_loads(load_catalog_with_entry, encoding):
    entry = f"{CHOKEPOINT}coordinates = [101, 2]\nunchecked = true"

    catalog = load_catalog_with_entry("chokepoint", entry, encoding)

    assert catalog.chokepoint.entries["test"].coordinates == (101, 2)


@pytest.mark.parametrize(
    "provenance",
    [
        "",
        'sources = ["eia"]',
        "checked_at = 2027-01-09",
        "checked_at = 2027-01-09\nunchecked = true",
        'sources = ["eia"]\nchecked_at = 2027-01-09\nunchecked = true',
    ],
)
def test_entry_must_be_either_checked_or_marked_unchecked(load_catalog_with_entry, provenance):
    with pytest.raises(ValueError, match="set either sources and checked_at, or unchecked = true"):
        load_catalog_with_entry("chokepoint", f"{CHOKEPOINT}coordinates = [101, 2]\n{provenance}")


def test_swapped_coordinates_are_rejected_with_the_entry_key(load_catalog_with_entry):
    with pytest.raises(ValueError, match=r"chokepoint\.entries\.test\.coordinates\.1"):
        load_catalog_with_entry(
            "chokepoint", f"{CHOKEPOINT}coordinates = [2, 101]\nunchecked = true"
        )


def test_unknown_field_is_rejected(load_catalog_with_entry):
    entry = f"{CHOKEPOINT}coordinates = [101, 2]\nunchecked = true\noil_flow = 3"

    with pytest.raises(ValueError, match=r"chokepoint\.entries\.test\.oil_flow"):
        load_catalog_with_entry("chokepoint", entry)


def test_unknown_source_is_rejected(load_catalog_with_entry):
    entry = f'{CHOKEPOINT}coordinates = [101, 2]\nsources = ["atlas"]\nchecked_at = 2027-01-09'

    with pytest.raises(ValueError, match=r"chokepoint test: \['atlas'\] not in credits\.toml"):
        load_catalog_with_entry("chokepoint", entry)


def test_unknown_landing_is_rejected(load_catalog_with_entry):
    with pytest.raises(ValueError, match=r"cable test: \['atlantis'\] not in landings\.toml"):
        load_catalog_with_entry("cable", CABLE)


def test_syntax_error_names_the_file_and_line(load_catalog_with_entry):
    with pytest.raises(ValueError, match=r"cable\.toml: .*line 3"):
        load_catalog_with_entry("cable", "name = unquoted\n")
