"""Prepares the database of a development run."""

from contextlib import closing
from dataclasses import asdict
from datetime import timedelta

import orjson
from pydantic import HttpUrl
from sqlalchemy import delete, update

from dev.config import DevConfig, create_dev_context
from dev.sample_data.news import build_sample_items
from dev.sample_data.quakes import build_sample_quakes
from dev.sample_data.sources import SAMPLE_SOURCES
from dev.upstream.rss import render_feed
from dev.upstream.streams import FAULTS_BY_STREAM_ID
from watchfloor.context import Context
from watchfloor.ingestion.parser import parse_feed
from watchfloor.ingestion.store import begin_ingestion
from watchfloor.migrations.runner import prepare_storage
from watchfloor.news.models import NewsItemRecord
from watchfloor.quakes.parser import parse_quakes
from watchfloor.quakes.service import replace_quakes
from watchfloor.sources.catalog import SourceDefinition, replace_sources
from watchfloor.sources.models import SourceRecord
from watchfloor.streams.catalog import load_catalog, replace_streams
from watchfloor.streams.models import StreamRecord
from watchfloor.streams.schemas import StreamStatus
from watchfloor.tension.indexing import record_ingestion_day
from watchfloor.tension.models import IngestionDayRecord, OverviewRecord
from watchfloor.tension.service import recompute_overview

# The sample items raise the tier from 3 to 4 between the first two of these ages.
SEED_STAGE_AGES = (timedelta(hours=6), timedelta(hours=5), timedelta(0))


def prepare_database(config: DevConfig) -> None:
    """Migrate, then replace the sample data. Installs and purchases stay."""
    context = create_dev_context(config)
    with closing(context.database):
        prepare_storage(context)
        if not config.is_live:
            seed_sources(context, config)
            seed_news(context, config)
            seed_quakes(context, config)
            seed_streams(context, config)


def seed_sources(context: Context, config: DevConfig) -> None:
    now = config.started_at
    definitions = [
        SourceDefinition(**asdict(source), url=f"{config.upstream_url}/feeds/{source.id}.xml")
        for source in SAMPLE_SOURCES
    ]
    with context.database.begin_write() as session:
        session.execute(delete(NewsItemRecord))
        session.execute(delete(SourceRecord))
        replace_sources(session, definitions, is_custom=True, now=now)
        # The seed counts as each source's first fetch, so later items can raise alerts.
        session.execute(update(SourceRecord).values(last_success_at=now))


def seed_news(context: Context, config: DevConfig) -> None:
    """Store all feeds together, so that stories form in publication order across sources."""
    now = config.started_at
    items = build_sample_items(now)
    entries_by_source_id = {
        source.id: parse_feed(render_feed(source, items, base_url=config.upstream_url), now=now)
        for source in SAMPLE_SOURCES
    }
    with context.database.begin_write() as session:
        session.execute(delete(OverviewRecord))
        session.execute(delete(IngestionDayRecord))
        # The sample history stands for a server that has been running all that time.
        for day in {item.published_at.date() for item in items}:
            record_ingestion_day(session, day)
    for stage_time in (now - age for age in SEED_STAGE_AGES):
        with begin_ingestion(context.database, now=stage_time) as transaction:
            batch = transaction.store_entries(
                {
                    source_id: [entry for entry in entries if entry.published_at <= stage_time]
                    for source_id, entries in entries_by_source_id.items()
                }
            )
            for item in batch.added_items:
                item.first_seen_at = item.published_at
        recompute_overview(context.database, now=stage_time)


def seed_quakes(context: Context, config: DevConfig) -> None:
    quakes = parse_quakes(orjson.dumps(build_sample_quakes(config.started_at)))
    with context.database.begin_write() as session:
        replace_quakes(session, quakes)


def seed_streams(context: Context, config: DevConfig) -> None:
    """Store the built-in catalog with every hls_url pointing at the local upstream."""
    definitions = load_catalog()
    for definition in definitions:
        definition.hls_url = HttpUrl(f"{config.upstream_url}/streams/{definition.id}/master.m3u8")
    with context.database.begin_write() as session:
        session.execute(delete(StreamRecord))
        replace_streams(session, definitions, is_custom=True, now=config.started_at)
        # Each stream starts with the status that its first two probes would give it.
        session.execute(
            update(StreamRecord)
            .where(StreamRecord.id.not_in(FAULTS_BY_STREAM_ID))
            .values(status=StreamStatus.LIVE)
        )
