import asyncio

import structlog

from watchfloor.context import Context
from watchfloor.fetching.fetcher import Fetcher, FetchError
from watchfloor.streams.playlist import PlaylistError, fetch_media_playlist
from watchfloor.streams.probes import ProbeResult, claim_due_urls, record_results

logger = structlog.get_logger()


def probe_streams(context: Context) -> None:
    """Read the playlist of each due stream and update its status."""
    with context.database.begin_write() as session:
        urls = claim_due_urls(session, now=context.get_time())
    if not urls:
        return
    results_by_url = asyncio.run(_probe_urls(context.dependencies.fetcher, urls))
    with context.database.begin_write() as session:
        record_results(session, results_by_url, now=context.get_time())


async def _probe_urls(fetcher: Fetcher, urls: set[str]) -> dict[str, ProbeResult]:
    results = await asyncio.gather(*(_probe_url(fetcher, url) for url in urls))
    return dict(zip(urls, results, strict=True))


async def _probe_url(fetcher: Fetcher, url: str) -> ProbeResult:
    try:
        return await fetch_media_playlist(fetcher, url)
    except (FetchError, PlaylistError) as error:
        return error
    except Exception as error:  # A defect that one playlist triggers must not discard its batch.
        logger.exception("stream_probe_crashed")
        return PlaylistError(repr(error))
