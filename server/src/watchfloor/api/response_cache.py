"""Serialised and compressed responses, reused until their resource changes."""

import asyncio
import gzip
import hashlib
from collections import OrderedDict
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from http import HTTPStatus
from weakref import WeakValueDictionary

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel
from sqlalchemy.orm import Session

from watchfloor.database import Database
from watchfloor.live.schemas import Resource
from watchfloor.live.service import VersionReader

MAX_ENTRY_COUNT = 256


@dataclass(frozen=True)
class CachedBody:
    etag: str
    body: bytes
    gzip_body: bytes


@dataclass(frozen=True)
class CacheEntry(CachedBody):
    version: int


# A loader returns a model, its JSON, or a CachedBody if it computes its own ETag.
BodyLoader = Callable[[Session], BaseModel | bytes | CachedBody]


class ResponseCache:
    def __init__(self, database: Database, version_reader: VersionReader) -> None:
        self._database = database
        self._version_reader = version_reader
        self._entries: OrderedDict[Hashable, CacheEntry] = OrderedDict()
        self._load_locks: WeakValueDictionary[Hashable, asyncio.Lock] = WeakValueDictionary()

    async def get_response(
        self, request: Request, *, resource: Resource, key: Hashable, load_body: BodyLoader
    ) -> Response:
        """Answer with 200 or 304. key holds every input of load_body apart from the database."""
        version = (await self._version_reader.read_versions())[resource]
        entry_key = (resource, key)
        entry = self._get_entry(entry_key, version)
        if entry is None:
            # All clients refetch together after a /live message; only the first runs the query.
            async with self._load_locks.setdefault(entry_key, asyncio.Lock()):
                entry = self._get_entry(entry_key, version)
                if entry is None:
                    entry = await run_in_threadpool(self._load_entry, version, load_body)
                    self._set_entry(entry_key, entry)
        return build_response(request, entry)

    async def find_response(
        self, request: Request, *, resource: Resource, key: Hashable
    ) -> Response | None:
        """Answer as get_response does if key has a current entry, and otherwise return None."""
        entry_key = (resource, key)
        if entry_key not in self._entries:
            return None
        entry = self._get_entry(entry_key, (await self._version_reader.read_versions())[resource])
        return build_response(request, entry) if entry else None

    def _get_entry(self, key: Hashable, version: int) -> CacheEntry | None:
        entry = self._entries.get(key)
        if entry is None or entry.version < version:
            return None
        self._entries.move_to_end(key)
        return entry

    def _set_entry(self, key: Hashable, entry: CacheEntry) -> None:
        self._entries[key] = entry
        if len(self._entries) > MAX_ENTRY_COUNT:
            self._entries.popitem(last=False)

    def _load_entry(self, version: int, load_body: BodyLoader) -> CacheEntry:
        with self._database.begin_read() as session:
            content = load_body(session)
        if isinstance(content, CachedBody):
            return CacheEntry(content.etag, content.body, content.gzip_body, version)
        body = content if isinstance(content, bytes) else content.model_dump_json().encode()
        etag = f'W/"{hashlib.sha256(body).hexdigest()[:20]}"'
        return CacheEntry(etag, body, gzip.compress(body, compresslevel=4), version)


def build_response(request: Request, entry: CachedBody) -> Response:
    headers = {"ETag": entry.etag, "Cache-Control": "no-cache"}
    # If-None-Match compares weakly, so a tag matches with or without its W/ prefix.
    if entry.etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers |= {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
        return Response(entry.gzip_body, media_type="application/json", headers=headers)
    return Response(entry.body, media_type="application/json", headers=headers)
