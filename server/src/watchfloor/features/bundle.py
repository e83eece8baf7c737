"""The /features response bodies, serialised and compressed once."""

import gzip
import hashlib
from collections import Counter
from collections.abc import Sequence

from watchfloor.api.response_cache import CachedBody
from watchfloor.features.layers import Layer
from watchfloor.features.schemas import FeatureBundle, MapFeature

VERSION_LENGTH = 16


def serialize_bundle(features: Sequence[MapFeature], *, is_pro: bool) -> CachedBody:
    feature_counts = Counter[Layer](feature.layer for feature in features)
    bundle = FeatureBundle(
        version="",
        layer_counts={layer: feature_counts[layer] for layer in Layer},
        features=[feature for feature in features if is_pro or not feature.pro_only],
    )
    bundle.version = hashlib.sha256(bundle.model_dump_json().encode()).hexdigest()[:VERSION_LENGTH]
    body = bundle.model_dump_json().encode()
    return CachedBody(etag=f'W/"{bundle.version}"', body=body, gzip_body=gzip.compress(body))
