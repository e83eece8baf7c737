"""Applies the result of one poll: its items and the source's state commit together."""

from datetime import timedelta
from http import HTTPStatus

import structlog

from watchfloor.alerts.fan_out import insert_alerts
from watchfloor.alerts.tasks import queue_alerts
from watchfloor.context import Context
from watchfloor.fetching.fetcher import Document
from watchfloor.ingestion import intervals
from watchfloor.ingestion.leases import postpone_host, release_source
from watchfloor.ingestion.parser import parse_feed
from watchfloor.ingestion.store import begin_ingestion
from watchfloor.retries import parse_retry_after
from watchfloor.sources.models import SourceRecord
from watchfloor.tension.indexing import is_scored_item
from watchfloor.tension.tasks import refresh_tension

ACCEPTED_TYPES = "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8"
THROTTLING_STATUS_CODES = {HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE}
MAX_ERROR_LENGTH = 300

logger = structlog.get_logger()


def build_request_headers(source: SourceRecord) -> dict[str, str]:
    headers = {
        "Accept": ACCEPTED_TYPES,
        "If-None-Match": source.etag,
        "If-Modified-Since": source.last_modified,
    }
    return {name: value for name, value in headers.items() if value and value.isascii()}


def process_response(context: Context, claimed_source: SourceRecord, document: Document) -> None:
    """Raise FeedError if the status is 200 and the body is not a feed."""
    if document.status_code == HTTPStatus.OK:
        _ingest_document(context, claimed_source, document)
    elif document.status_code == HTTPStatus.NOT_MODIFIED:
        with context.database.begin_write() as session:
            if source := release_source(session, claimed_source):
                _record_success(context, source, document)
    else:
        is_throttled = document.status_code in THROTTLING_STATUS_CODES
        retry_after = parse_retry_after(document.headers, now=context.get_time())
        record_failure(
            context,
            claimed_source,
            error=f"HTTP {document.status_code}",
            is_gone=document.status_code == HTTPStatus.GONE,
            retry_after=retry_after if is_throttled else None,
        )


def record_failure(
    context: Context,
    claimed_source: SourceRecord,
    error: str,
    *,
    is_gone: bool = False,
    retry_after: timedelta | None = None,
) -> None:
    logger.warning("source_poll_failed", source_id=claimed_source.id, error=error)
    now = context.get_time()
    with context.database.begin_write() as session:
        source = release_source(session, claimed_source)
        if source is None:
            return
        source.failure_count += 1
        source.last_error = error[:MAX_ERROR_LENGTH]
        # The next poll starts from the catalog URL, in case the redirect has been withdrawn.
        source.redirect_url = None
        backoff_interval = intervals.compute_backoff_interval(source.failure_count)
        source.next_poll_at = None if is_gone else now + backoff_interval
        if retry_after:
            postpone_host(session, host=source.host, until=now + retry_after)


def _ingest_document(context: Context, claimed_source: SourceRecord, document: Document) -> None:
    now = context.get_time()
    entries = parse_feed(
        document.body,
        now=now,
        base_url=document.url,
        content_type=document.headers.get("Content-Type", ""),
    )
    with begin_ingestion(context.database, now=now) as transaction:
        source = release_source(transaction.session, claimed_source)
        if source is None:
            return
        is_first_fetch = source.last_success_at is None
        batch = transaction.store_entries({source.id: entries})
        alert_candidates = [] if is_first_fetch else batch.added_items + batch.reclassified_items
        alert_count = insert_alerts(transaction.session, alert_candidates, now=now)
        source.etag = document.headers.get("ETag")
        source.last_modified = document.headers.get("Last-Modified")
        if document.has_moved_permanently:
            source.redirect_url = document.url
        _record_success(context, source, document)
    if alert_count:
        context.enqueue_task(queue_alerts)
    affects_scores = batch.updated_items or any(map(is_scored_item, batch.added_items))
    # All sources have their first fetch together, so poll_sources scores those once.
    if affects_scores and not is_first_fetch:
        context.enqueue_task(refresh_tension)
    logger.info(
        "source_polled",
        source_id=source.id,
        added_count=len(batch.added_items),
        updated_count=len(batch.updated_items),
        is_first_fetch=is_first_fetch,
    )


def _record_success(context: Context, source: SourceRecord, document: Document) -> None:
    now = context.get_time()
    source.last_success_at = now
    source.failure_count = 0
    source.last_error = None
    source.next_poll_at = now + intervals.compute_poll_interval(document.headers)
