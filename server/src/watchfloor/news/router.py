from functools import partial
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response
from fastapi.concurrency import run_in_threadpool

from watchfloor.api.errors import NotFoundError
from watchfloor.api.injection import ContextDependency, ResponseCacheDependency
from watchfloor.context import Context
from watchfloor.live.schemas import Resource
from watchfloor.news import service
from watchfloor.news.schemas import BreakingStories, NewsItem, NewsPage, NewsQuery, Story

router = APIRouter(tags=["news"])

PathId = Annotated[str, Path(alias="id", pattern=r"^[A-Za-z0-9_-]+$")]


@router.get("/news", response_model=NewsPage)
async def list_news(
    request: Request,
    query: Annotated[NewsQuery, Query()],
    context: ContextDependency,
    cache: ResponseCacheDependency,
) -> NewsPage | Response:
    """List items, newest first. An item must match q, and any one country or keyword."""
    if query.cursor or query.q or query.country or query.keyword:
        return await run_in_threadpool(_load_page, context, query)
    return await cache.get_response(
        request,
        resource=Resource.NEWS,
        # FirstPageCacheMiddleware looks the entry up by this key.
        key=request.scope["query_string"],
        load_body=partial(service.list_news, query=query),
    )


@router.get("/news/{id}")
def get_news_item(item_id: PathId, context: ContextDependency) -> NewsItem:
    with context.database.begin_read() as session:
        item = service.find_item(session, item_id)
    if item is None:
        raise NotFoundError(f"no news item has id {item_id!r}")
    return item


@router.get("/stories/breaking", response_model=BreakingStories)
async def list_breaking_stories(
    request: Request, context: ContextDependency, cache: ResponseCacheDependency
) -> Response:
    """List the Critical and High stories of the last 24 hours: Critical first, then newest."""
    minute = context.get_current_minute()
    return await cache.get_response(
        request,
        resource=Resource.NEWS,
        key=("breaking", minute),
        load_body=partial(service.list_breaking_stories, now=minute),
    )


@router.get("/stories/{id}")
def get_story(story_id: PathId, context: ContextDependency) -> Story:
    with context.database.begin_read() as session:
        story = service.find_story(session, story_id)
    if story is None:
        raise NotFoundError(f"no story has id {story_id!r}")
    return story


def _load_page(context: Context, query: NewsQuery) -> NewsPage:
    with context.database.begin_read() as session:
        return service.list_news(session, query)
