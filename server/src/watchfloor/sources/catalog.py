"""The list of polled sources: the built-in catalog, or a custom list that replaces it."""

from collections.abc import Sequence
from datetime import datetime
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, HttpUrl
from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.data_files import read_csv
from watchfloor.database import acquire_transaction_lock
from watchfloor.enums import Ownership, Region
from watchfloor.field_types import EMPTY_AS_NONE, Label
from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed
from watchfloor.sources.models import SourceRecord
from watchfloor.sources.service import list_enabled_sources

CATALOG_PATH = Path(__file__).parent / "data" / "sources.csv"


class SourceDefinition(BaseModel):
    id: Label
    name: Label
    publisher: Label
    ownership: Ownership
    region: Annotated[Region | None, EMPTY_AS_NONE]
    url: HttpUrl


def load_catalog() -> list[SourceDefinition]:
    return [SourceDefinition.model_validate(row) for row in read_csv(CATALOG_PATH)]


def install_catalog(session: Session, *, now: datetime) -> None:
    """Bring the sources up to date with the built-in catalog, unless a custom list is in use."""
    if not any(source.is_custom for source in list_enabled_sources(session)):
        replace_sources(session, load_catalog(), is_custom=False, now=now)


def replace_sources(
    session: Session, definitions: Sequence[SourceDefinition], *, is_custom: bool, now: datetime
) -> None:
    """Enable exactly the given sources. One whose url is unchanged keeps its polling state."""
    acquire_transaction_lock(session, SourceRecord.__tablename__)
    sources_by_id = {source.id: source for source in session.scalars(select(SourceRecord))}
    for source in sources_by_id.values():
        source.is_enabled = False
    for definition in definitions:
        source = sources_by_id.get(definition.id) or SourceRecord(id=definition.id)
        source.name = definition.name
        source.publisher = definition.publisher
        source.ownership = definition.ownership
        source.region = definition.region
        source.is_custom = is_custom
        source.is_enabled = True
        if source.url != str(definition.url):
            _reset_polling(source, definition.url, now)
        session.add(source)
    # Each news item shows its source's name, publisher and ownership.
    mark_resource_changed(session, Resource.NEWS)


def _reset_polling(source: SourceRecord, url: HttpUrl, now: datetime) -> None:
    source.url = str(url)
    source.host = url.host or ""
    source.redirect_url = source.etag = source.last_modified = source.last_error = None
    source.lease_expires_at = source.last_success_at = None
    source.failure_count = 0
    source.next_poll_at = now
