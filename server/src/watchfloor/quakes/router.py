from functools import partial

from fastapi import APIRouter, Request, Response

from watchfloor.api.injection import ContextDependency, ResponseCacheDependency
from watchfloor.live.schemas import Resource
from watchfloor.quakes import service
from watchfloor.quakes.schemas import QuakeList

router = APIRouter(tags=["quakes"])


@router.get("/quakes", response_model=QuakeList)
async def list_quakes(
    request: Request, context: ContextDependency, cache: ResponseCacheDependency
) -> Response:
    """List seismic events of magnitude 2.5 or more from the last 7 days, newest first."""
    minute = context.get_current_minute()
    return await cache.get_response(
        request,
        resource=Resource.QUAKES,
        key=minute,
        load_body=partial(service.list_recent_quakes, now=minute),
    )
