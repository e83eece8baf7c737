from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Request, Response

from watchfloor.api.injection import ContextDependency, ResponseCacheDependency
from watchfloor.billing.access import require_pro
from watchfloor.live.schemas import Resource
from watchfloor.tension import service
from watchfloor.tension.schemas import TensionOverview, TensionPairDetail

router = APIRouter(tags=["tension"], dependencies=[Depends(require_pro)])


@router.get("/tension", response_model=TensionOverview)
async def get_tension(
    request: Request, context: ContextDependency, cache: ResponseCacheDependency
) -> Response:
    """Get the global alert tier, the activity index and every pair's score."""
    return await cache.get_response(
        request,
        resource=Resource.TENSION,
        # updated_at advances each minute without a new resource version.
        key=context.get_current_minute(),
        load_body=service.get_overview_json,
    )


@router.get("/tension/pairs/{id}", response_model=TensionPairDetail)
async def get_tension_pair(
    request: Request,
    pair_id: Annotated[str, Path(alias="id", pattern=r"^[A-Z]{2}-[A-Z]{2}$")],
    context: ContextDependency,
    cache: ResponseCacheDependency,
) -> Response:
    return await cache.get_response(
        request,
        resource=Resource.TENSION,
        key=(pair_id, context.get_current_minute()),
        load_body=partial(service.get_pair_detail, pair_id=pair_id),
    )
