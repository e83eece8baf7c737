"""The sample news: individually written recent items, generated history and the ticker."""

from datetime import datetime, timedelta
from random import Random

from dev.sample_data.history import build_history_items
from dev.sample_data.item import SampleItem
from dev.sample_data.templates import build_slug, load_data_file, render_template


def build_sample_items(now: datetime) -> list[SampleItem]:
    """Return 100 days of items up to now, oldest first, which is the order of ingestion."""
    recent_items = [
        SampleItem(
            source_id=entry["source_id"],
            slug=build_slug(entry["title"]),
            title=entry["title"],
            summary=entry["summary"],
            published_at=now - timedelta(minutes=entry["age_minutes"]),
        )
        for entry in load_data_file("recent")["items"]
    ]
    return sorted(recent_items + build_history_items(now), key=lambda item: item.published_at)


def build_ticker_item(index: int, now: datetime) -> SampleItem:
    """Return an item that names one country and no command, so that it changes no score."""
    ticker = load_data_file("ticker")
    # The two list lengths are coprime, so every combination occurs before one repeats.
    template = ticker["templates"][index % len(ticker["templates"])]
    country = ticker["countries"][index % len(ticker["countries"])]
    vocabulary = {"country": [country["name"]], "city": [country["city"]]}
    random = Random(index)
    title = render_template(template["title"], vocabulary, random)
    return SampleItem(
        source_id=country["source_id"],
        slug=f"{build_slug(title)}-{index}",
        title=title,
        summary=render_template(template["summary"], vocabulary, random),
        published_at=now,
    )
