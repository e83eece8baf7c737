import pytest

from watchfloor.features.builtin import load_builtin_features


@pytest.fixture
def features_by_id():
    return {feature.id: feature for feature in load_builtin_features()}
