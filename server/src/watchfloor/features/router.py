from functools import partial

from fastapi import APIRouter, Depends, Request, Response

from watchfloor.api.injection import ContextDependency, ResponseCacheDependency
from watchfloor.billing.access import IsPro, require_pro
from watchfloor.features.bundle import serialize_bundle
from watchfloor.features.movements import list_reported_movements
from watchfloor.features.schemas import FeatureBundle, MovementList
from watchfloor.features.service import load_features
from watchfloor.live.schemas import Resource

router = APIRouter(tags=["features"])


@router.get(
    "/features",
    response_model=FeatureBundle,
    responses={304: {"description": "If-None-Match holds the current version."}},
)
async def get_feature_bundle(
    request: Request, is_pro: IsPro, response_cache: ResponseCacheDependency
) -> Response:
    """Return the layers that the install may see. Send If-None-Match: W/"<version>" for a 304."""
    return await response_cache.get_response(
        request,
        resource=Resource.FEATURES,
        key=is_pro,
        load_body=lambda session: serialize_bundle(load_features(session), is_pro=is_pro),
    )


@router.get("/features/movements", response_model=MovementList, dependencies=[Depends(require_pro)])
async def list_movements(
    request: Request, context: ContextDependency, response_cache: ResponseCacheDependency
) -> Response:
    """List the deployments and exercises reported in the last 7 days, one a story, newest first."""
    minute = context.get_current_minute()
    return await response_cache.get_response(
        request,
        resource=Resource.NEWS,
        key=("movements", minute),
        load_body=partial(list_reported_movements, now=minute),
    )
