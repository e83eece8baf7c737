from functools import partial

from fastapi import APIRouter, Request, Response

from watchfloor.api.injection import ContextDependency, ResponseCacheDependency
from watchfloor.live.schemas import Resource
from watchfloor.streams import service
from watchfloor.streams.schemas import StreamList

router = APIRouter(tags=["streams"])


@router.get("/streams", response_model=StreamList)
async def list_streams(
    request: Request, context: ContextDependency, cache: ResponseCacheDependency
) -> Response:
    """List channels and webcams: live streams first, then in catalog order."""
    # The key includes the time, because utcOffsetMinutes follows daylight saving time.
    minute = context.get_current_minute()
    return await cache.get_response(
        request,
        resource=Resource.STREAMS,
        key=minute,
        load_body=partial(service.list_streams, now=minute),
    )
