"""Resource versions, through which a writer in any process notifies every API process."""

import asyncio
import itertools

from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.database import Database, build_upsert
from watchfloor.live.models import ResourceVersionRecord
from watchfloor.live.schemas import Resource


def mark_resource_changed(session: Session, resource: Resource) -> None:
    """When session commits, invalidate the cached responses of resource and notify /live."""
    session.execute(
        build_upsert(session, ResourceVersionRecord)
        .values(resource=resource, version=1)
        .on_conflict_do_update(
            index_elements=["resource"], set_={"version": ResourceVersionRecord.version + 1}
        )
    )


class VersionReader:
    """Reads current versions. Concurrent callers share one query that began after their calls."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._lock = asyncio.Lock()
        self._sequence = itertools.count(1)
        self._last_query_number = 0
        self._versions: dict[Resource, int] = {}

    async def read_versions(self) -> dict[Resource, int]:
        call_number = next(self._sequence)
        async with self._lock:
            if self._last_query_number < call_number:
                query_number = next(self._sequence)
                self._versions = await asyncio.to_thread(self._query_versions)
                self._last_query_number = query_number
            return self._versions

    def _query_versions(self) -> dict[Resource, int]:
        statement = select(ResourceVersionRecord.resource, ResourceVersionRecord.version)
        with self._database.read_engine.connect() as connection:
            stored_versions = {row.resource: row.version for row in connection.execute(statement)}
        return dict.fromkeys(Resource, 0) | stored_versions
