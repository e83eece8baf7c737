"""The items that the sample feeds currently hold, and the publication of new ones."""

import time
from http import HTTPStatus

from sqlalchemy import update

from dev.config import DevConfig
from dev.sample_data.item import SampleItem
from dev.sample_data.news import build_sample_items
from dev.upstream.rss import build_article_url
from watchfloor.api.errors import ApiError
from watchfloor.context import Context
from watchfloor.ingestion.tasks import poll_sources
from watchfloor.ingestion.urls import compute_item_id
from watchfloor.news.schemas import NewsItem
from watchfloor.news.service import find_item
from watchfloor.sources.models import SourceRecord

INGESTION_TIMEOUT_SECONDS = 20
CHECK_INTERVAL_SECONDS = 0.2


class SamplePublisher:
    def __init__(self, config: DevConfig, context: Context) -> None:
        self.items = build_sample_items(config.started_at)
        self._base_url = config.upstream_url
        self._context = context

    def publish_item(self, item: SampleItem) -> NewsItem:
        """Add item to its feed, and return it once the worker has fetched and stored it."""
        self.items.append(item)
        item_id = compute_item_id(build_article_url(item, base_url=self._base_url))
        deadline = time.monotonic() + INGESTION_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            # A poll that was already running resets next_poll_at, so the request is repeated.
            self._request_poll(item.source_id)
            time.sleep(CHECK_INTERVAL_SECONDS)
            with self._context.database.begin_read() as session:
                if stored_item := find_item(session, item_id):
                    return stored_item
        raise ApiError(
            HTTPStatus.GATEWAY_TIMEOUT,
            code="ingestion_timeout",
            message=f"the worker did not store the item within {INGESTION_TIMEOUT_SECONDS} s",
        )

    def _request_poll(self, source_id: str) -> None:
        with self._context.database.begin_write() as session:
            session.execute(
                update(SourceRecord)
                .where(SourceRecord.id == source_id)
                .values(next_poll_at=self._context.get_time())
            )
        self._context.enqueue_task(poll_sources)
