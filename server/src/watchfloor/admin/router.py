"""The operator's lists. GET downloads one, PUT replaces it and DELETE restores the built-in one."""

from http import HTTPStatus

from fastapi import APIRouter, Depends, Response, UploadFile
from sqlalchemy import select

from watchfloor.admin.auth import AuthenticatedRoute, bearer_scheme
from watchfloor.admin.csv_lists import parse_csv, serialize_csv
from watchfloor.admin.layers import parse_layer
from watchfloor.admin.monitor import run_monitor
from watchfloor.admin.schemas import UploadResult
from watchfloor.api.injection import ContextDependency
from watchfloor.features import service as feature_service
from watchfloor.features.export import serialize_feature_collection
from watchfloor.features.layers import Layer
from watchfloor.sources import catalog as source_catalog
from watchfloor.sources.catalog import SourceDefinition, replace_sources
from watchfloor.sources.service import list_enabled_sources
from watchfloor.streams import catalog as stream_catalog
from watchfloor.streams.catalog import StreamDefinition, replace_streams
from watchfloor.streams.models import StreamRecord

CSV_TYPE = "text/csv"
GEOJSON_TYPE = "application/geo+json"

router = APIRouter(
    prefix="/admin",
    tags=["admin"],
    # The dependency only declares the scheme in OpenAPI; AuthenticatedRoute enforces it.
    dependencies=[Depends(bearer_scheme)],
    lifespan=run_monitor,
    route_class=AuthenticatedRoute,
)


@router.get("/sources", response_class=Response, responses={200: {"content": {CSV_TYPE: {}}}})
def download_sources(context: ContextDependency) -> Response:
    with context.database.begin_read() as session:
        sources = list_enabled_sources(session)
        return Response(serialize_csv(sources, SourceDefinition), media_type=CSV_TYPE)


@router.put("/sources")
def upload_sources(file: UploadFile, context: ContextDependency) -> UploadResult:
    definitions = parse_csv(file.file.read(), SourceDefinition)
    with context.database.begin_write() as session:
        replace_sources(session, definitions, is_custom=True, now=context.get_time())
    return UploadResult(entry_count=len(definitions))


@router.delete("/sources", status_code=HTTPStatus.NO_CONTENT)
def restore_builtin_sources(context: ContextDependency) -> None:
    definitions = source_catalog.load_catalog()
    with context.database.begin_write() as session:
        replace_sources(session, definitions, is_custom=False, now=context.get_time())


@router.get("/streams", response_class=Response, responses={200: {"content": {CSV_TYPE: {}}}})
def download_streams(context: ContextDependency) -> Response:
    with context.database.begin_read() as session:
        streams = session.scalars(select(StreamRecord).order_by(StreamRecord.sort_index))
        return Response(serialize_csv(streams, StreamDefinition), media_type=CSV_TYPE)


@router.put("/streams")
def upload_streams(file: UploadFile, context: ContextDependency) -> UploadResult:
    definitions = parse_csv(file.file.read(), StreamDefinition)
    with context.database.begin_write() as session:
        replace_streams(session, definitions, is_custom=True, now=context.get_time())
    return UploadResult(entry_count=len(definitions))


@router.delete("/streams", status_code=HTTPStatus.NO_CONTENT)
def restore_builtin_streams(context: ContextDependency) -> None:
    definitions = stream_catalog.load_catalog()
    with context.database.begin_write() as session:
        replace_streams(session, definitions, is_custom=False, now=context.get_time())


@router.get(
    "/layers/{layer}", response_class=Response, responses={200: {"content": {GEOJSON_TYPE: {}}}}
)
def download_layer(layer: Layer, context: ContextDependency) -> Response:
    with context.database.begin_read() as session:
        features = feature_service.load_features(session)
    content = serialize_feature_collection(
        feature for feature in features if feature.layer is layer
    )
    return Response(content, media_type=GEOJSON_TYPE)


@router.put("/layers/{layer}")
def upload_layer(layer: Layer, file: UploadFile, context: ContextDependency) -> UploadResult:
    features = parse_layer(file.file.read(), layer, now=context.get_time())
    with context.database.begin_write() as session:
        feature_service.save_custom_layer(session, layer, features)
    return UploadResult(entry_count=len(features))


@router.delete("/layers/{layer}", status_code=HTTPStatus.NO_CONTENT)
def restore_builtin_layer(layer: Layer, context: ContextDependency) -> None:
    with context.database.begin_write() as session:
        feature_service.delete_custom_layer(session, layer)
