"""Fixtures that insert rows directly, without classification. A keyword sets any column."""

import itertools

import pytest

from watchfloor.enums import Ownership, Threat
from watchfloor.news.models import NewsItemRecord
from watchfloor.news.search import build_search_text
from watchfloor.news.storage import insert_items
from watchfloor.sources.models import SourceRecord


@pytest.fixture
def create_source(database, clock):
    """Insert the source with source_id, or return it if it exists."""

    def create_source(source_id="wire", **columns):
        defaults = {
            "name": source_id.title(),
            "publisher": source_id.title(),
            "ownership": Ownership.INDEPENDENT,
            "url": f"https://{source_id}.example/feed",
            "host": f"{source_id}.example",
            "next_poll_at": clock.now,
        }
        with database.begin_write() as session:
            source = session.get(SourceRecord, source_id)
            return source or session.merge(SourceRecord(id=source_id, **defaults | columns))

    return create_source


@pytest.fixture
def create_item(database, clock, create_source):
    numbers = itertools.count(1)

    def create_item(source_id="wire", **columns):
        number = next(numbers)
        defaults = {
            "id": f"item-{number}",
            "story_id": f"story-{number}",
            "title": f"Headline {number}",
            "summary": "",
            "url": f"https://{source_id}.example/articles/{number}",
            "published_at": clock.now,
            "first_seen_at": columns.get("published_at", clock.now),
            "region": None,
            "threat": Threat.LOW,
            "keywords": [],
            "countries": [],
            "location": None,
        }
        source = create_source(source_id)
        with database.begin_write() as session:
            item = NewsItemRecord(source=session.merge(source), **defaults | columns)
            item.search_text = build_search_text(title=item.title, summary=item.summary)
            insert_items(session, [item])
        return item

    return create_item
