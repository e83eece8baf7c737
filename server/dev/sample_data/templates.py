"""Loads the files in data/ and renders their text templates."""

import re
from collections.abc import Mapping, Sequence
from functools import cache
from pathlib import Path
from random import Random
from typing import Any

from watchfloor.data_files import read_toml

DATA_DIRECTORY = Path(__file__).parent / "data"

Vocabulary = Mapping[str, Sequence[str]]


@cache
def load_data_file(name: str) -> dict[str, Any]:
    return read_toml(DATA_DIRECTORY / f"{name}.toml")


def build_slug(title: str) -> str:
    return "-".join(re.findall(r"[a-z0-9]+", title.lower()))


def render_template(template: str, vocabulary: Vocabulary, random: Random) -> str:
    """Replace each {name} with an entry of vocabulary[name], and each [a|b] with a or b."""
    text = re.sub(r"\{(\w+)\}", lambda match: random.choice(vocabulary[match[1]]), template)
    text = re.sub(r"\[(.+?)\]", lambda match: random.choice(match[1].split("|")), text)
    return text[0].upper() + text[1:]
