"""Polls the resource versions once for all WebSocket clients of this process."""

import asyncio
from collections.abc import AsyncIterator

import structlog
from sqlalchemy.exc import SQLAlchemyError

from watchfloor.live.schemas import LiveMessage, Resource
from watchfloor.live.service import VersionReader

POLL_INTERVAL_SECONDS = 0.25

logger = structlog.get_logger()


class Broadcaster:
    def __init__(self, version_reader: VersionReader) -> None:
        self._version_reader = version_reader
        self._versions = dict.fromkeys(Resource, 0)
        self._change_event = asyncio.Event()

    async def poll_versions(self) -> None:
        """Run until cancelled."""
        while True:
            try:
                self._publish_versions(await self._version_reader.read_versions())
            except SQLAlchemyError as error:
                logger.warning("version_poll_failed", error=type(error).__name__)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def create_subscription(self) -> AsyncIterator[LiveMessage]:
        """Return a stream of the changes that commit after this call."""
        return self._stream_changes(await self._version_reader.read_versions())

    def _publish_versions(self, versions: dict[Resource, int]) -> None:
        if versions != self._versions:
            self._versions = versions
            self._change_event.set()
            self._change_event = asyncio.Event()

    async def _stream_changes(
        self, sent_versions: dict[Resource, int]
    ) -> AsyncIterator[LiveMessage]:
        # There is no queue to overflow: a slow client gets all that it missed in one message.
        while True:
            resources = [name for name in Resource if self._versions[name] > sent_versions[name]]
            if resources:
                sent_versions = self._versions
                yield LiveMessage(resources=resources)
            else:
                await self._change_event.wait()
