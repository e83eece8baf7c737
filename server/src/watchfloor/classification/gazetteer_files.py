"""Readers for the files in data/gazetteer."""

import csv
import tomllib
from pathlib import Path

GAZETTEER_DIRECTORY = Path(__file__).parent / "data" / "gazetteer"


def read_rows(filename: str) -> list[dict[str, str]]:
    with (GAZETTEER_DIRECTORY / filename).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_term_tables(filename: str) -> dict[str, dict[str, list[str]]]:
    with (GAZETTEER_DIRECTORY / filename).open("rb") as file:
        return tomllib.load(file)
