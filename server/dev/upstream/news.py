"""Sample RSS feeds, their article pages, the ticker and the control that publishes an item."""

import asyncio
import html
import itertools
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from http import HTTPStatus
from pathlib import Path
from string import Template

from fastapi import APIRouter, FastAPI, Response
from fastapi.responses import HTMLResponse
from pydantic import BaseModel, Field

from dev.config import DevConfig
from dev.sample_data.item import SampleItem
from dev.sample_data.news import build_ticker_item
from dev.sample_data.sources import SAMPLE_SOURCES, SampleSource
from dev.upstream.publisher import SamplePublisher
from dev.upstream.rss import render_feed
from watchfloor.api.errors import ApiError, NotFoundError
from watchfloor.context import Context
from watchfloor.news.schemas import NewsItem

FEED_LENGTH = 40
TICKER_INTERVAL_SECONDS = 60
ARTICLE_TEMPLATE = Template(Path(__file__).with_name("article.html").read_text(encoding="utf-8"))


class ItemRequest(BaseModel):
    title: str = Field(pattern=r"\S")
    summary: str = ""
    source: str = Field(default=SAMPLE_SOURCES[0].id, description="A sample source's id or name.")


def create_router(config: DevConfig, context: Context) -> APIRouter:
    publisher = SamplePublisher(config, context)

    async def run_ticker() -> None:
        for index in itertools.count():
            await asyncio.sleep(TICKER_INTERVAL_SECONDS)
            item = build_ticker_item(index, context.get_time())
            # After a timeout the item stays in its feed, so a later poll stores it.
            with suppress(ApiError):
                await asyncio.to_thread(publisher.publish_item, item)

    @asynccontextmanager
    async def manage_ticker(_app: FastAPI) -> AsyncIterator[None]:
        ticker = asyncio.create_task(run_ticker())
        yield
        ticker.cancel()

    router = APIRouter(lifespan=manage_ticker if config.has_ticker else None)

    @router.get("/feeds/{source_id}.xml")
    def get_feed(source_id: str) -> Response:
        feed = render_feed(
            _get_source(source_id), publisher.items, base_url=config.upstream_url, limit=FEED_LENGTH
        )
        return Response(feed, media_type="application/rss+xml")

    @router.get("/articles/{source_id}/{slug}")
    def get_article(source_id: str, slug: str) -> HTMLResponse:
        for item in publisher.items:
            if (item.source_id, item.slug) == (source_id, slug):
                return HTMLResponse(_render_article(item))
        raise NotFoundError(f"source {source_id!r} has no article with slug {slug!r}")

    @router.post("/scenario/items")
    def publish_item(request: ItemRequest) -> NewsItem:
        """Publish an item in a sample feed, and answer when the worker has stored it."""
        if config.is_live:
            raise ApiError(
                HTTPStatus.CONFLICT, code="live_mode", message="--live polls no sample feed"
            )
        return publisher.publish_item(
            SampleItem(
                source_id=_get_source(request.source).id,
                slug=secrets.token_hex(6),
                title=request.title,
                summary=request.summary,
                published_at=context.get_time(),
            )
        )

    return router


def _get_source(id_or_name: str) -> SampleSource:
    for source in SAMPLE_SOURCES:
        if id_or_name in (source.id, source.name):
            return source
    raise NotFoundError(f"no sample source has the id or name {id_or_name!r}")


def _render_article(item: SampleItem) -> str:
    source = _get_source(item.source_id)
    return ARTICLE_TEMPLATE.substitute(
        source=html.escape(source.name),
        publisher=html.escape(source.publisher),
        title=html.escape(item.title),
        summary=html.escape(item.summary),
        published_at=f"{item.published_at.day} {item.published_at:%B %Y, %H:%M} UTC",
    )
