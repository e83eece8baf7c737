from scripts.write_free_features import FREE_FEATURES_PATH
from watchfloor.features.builtin import load_builtin_features
from watchfloor.features.bundle import serialize_bundle


def test_bundled_free_features_match_the_catalog():
    expected_body = serialize_bundle(load_builtin_features(), is_pro=False).body

    is_current = FREE_FEATURES_PATH.read_bytes() == expected_body

    assert is_current, "free-features.json is stale; run `npm run features:generate`"


def test_bundled_free_features_stay_under_350_kb():
    assert FREE_FEATURES_PATH.stat().st_size < 350_000
