"""The served features: each layer is either built in or uploaded by the operator."""

from collections.abc import Sequence

from pydantic import TypeAdapter
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from watchfloor.database import build_upsert
from watchfloor.features.builtin import load_builtin_features
from watchfloor.features.layers import Layer
from watchfloor.features.models import CustomLayerRecord
from watchfloor.features.proximity import derive_proximity_fields
from watchfloor.features.schemas import MapFeature
from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed

_FEATURE_LIST_ADAPTER = TypeAdapter(list[MapFeature])


def load_features(session: Session) -> Sequence[MapFeature]:
    records = session.scalars(select(CustomLayerRecord)).all()
    if not records:
        return load_builtin_features()
    custom_layers = {record.layer for record in records}
    features = [
        feature for feature in load_builtin_features() if feature.layer not in custom_layers
    ]
    for record in records:
        features += _FEATURE_LIST_ADAPTER.validate_json(record.features_json)
    layers = list(Layer)
    features.sort(key=lambda feature: layers.index(feature.layer))
    return derive_proximity_fields(features)


def save_custom_layer(session: Session, layer: Layer, features: list[MapFeature]) -> None:
    features_json = _FEATURE_LIST_ADAPTER.dump_json(features).decode()
    session.execute(
        build_upsert(session, CustomLayerRecord)
        .values(layer=layer, features_json=features_json)
        .on_conflict_do_update(index_elements=["layer"], set_={"features_json": features_json})
    )
    mark_resource_changed(session, Resource.FEATURES)


def delete_custom_layer(session: Session, layer: Layer) -> None:
    session.execute(delete(CustomLayerRecord).where(CustomLayerRecord.layer == layer))
    mark_resource_changed(session, Resource.FEATURES)
