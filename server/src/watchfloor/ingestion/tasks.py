"""Polls the due sources: all hosts concurrently, and each host's sources one at a time."""

import asyncio
from collections.abc import Sequence
from concurrent.futures import Executor, ThreadPoolExecutor

import structlog

from watchfloor.context import Context
from watchfloor.fetching.fetcher import FetchError
from watchfloor.ingestion.leases import claim_source, list_due_hosts
from watchfloor.ingestion.parser import FeedError
from watchfloor.ingestion.service import build_request_headers, process_response, record_failure
from watchfloor.sources.models import SourceRecord
from watchfloor.sources.schemas import SourceStatus
from watchfloor.sources.service import list_enabled_sources
from watchfloor.tension.tasks import refresh_tension

# Parsing is CPU-bound, so more threads would only slow the one that holds the write lock.
PROCESSING_THREAD_COUNT = 2

logger = structlog.get_logger()


def poll_sources(context: Context) -> None:
    with context.database.begin_read() as session:
        hosts = list_due_hosts(session, now=context.get_time())
        if not hosts:
            return
        statuses = {source.status for source in list_enabled_sources(session)}
    asyncio.run(_poll_hosts(context, hosts))
    if SourceStatus.PENDING in statuses:
        context.enqueue_task(refresh_tension)


async def _poll_hosts(context: Context, hosts: Sequence[str]) -> None:
    # A DNS lookup blocks a thread of the default executor, so each host gets its own.
    asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(len(hosts)))
    with ThreadPoolExecutor(PROCESSING_THREAD_COUNT) as executor:
        await asyncio.gather(*(_poll_host(context, host, executor) for host in hosts))


async def _poll_host(context: Context, host: str, executor: Executor) -> None:
    loop = asyncio.get_running_loop()
    while source := await loop.run_in_executor(executor, _claim_source, context, host):
        try:
            document = await context.dependencies.fetcher.fetch_document(
                source.redirect_url or source.url, headers=build_request_headers(source)
            )
            await loop.run_in_executor(executor, process_response, context, source, document)
        except (FetchError, FeedError) as error:
            await loop.run_in_executor(executor, record_failure, context, source, str(error))
        except Exception as error:  # A defect that one document triggers must not stop the others.
            logger.exception("source_poll_crashed", source_id=source.id)
            await loop.run_in_executor(executor, record_failure, context, source, repr(error))


def _claim_source(context: Context, host: str) -> SourceRecord | None:
    with context.database.begin_write() as session:
        return claim_source(session, host=host, now=context.get_time())
