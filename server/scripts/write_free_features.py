"""Writes the app's bundled copy of the /features body for a free install."""

from pathlib import Path

from watchfloor.features.builtin import load_builtin_features
from watchfloor.features.bundle import serialize_bundle

FREE_FEATURES_PATH = Path(__file__).parents[2] / "assets" / "map" / "free-features.json"

if __name__ == "__main__":
    FREE_FEATURES_PATH.write_bytes(serialize_bundle(load_builtin_features(), is_pro=False).body)
