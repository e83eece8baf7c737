import asyncio
from http import HTTPStatus

import structlog

from watchfloor.context import Context
from watchfloor.fetching.fetcher import FetchError
from watchfloor.quakes.parser import parse_quakes
from watchfloor.quakes.service import replace_quakes

logger = structlog.get_logger()


def refresh_quakes(context: Context) -> None:
    """Replace the stored events with the feed's. A failure keeps the stored events."""
    fetcher = context.dependencies.fetcher
    try:
        document = asyncio.run(fetcher.fetch_document(context.settings.quake_feed_url))
        if document.status_code != HTTPStatus.OK:
            raise FetchError(f"HTTP {document.status_code}")
        quakes = parse_quakes(document.body)
    except (FetchError, ValueError) as error:
        logger.warning("quake_refresh_failed", error=str(error))
        return
    with context.database.begin_write() as session:
        replace_quakes(session, quakes)
