"""Stores the computed overview and reads it for the API."""

from datetime import datetime
from http import HTTPStatus

import orjson
from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.api.errors import ApiError, NotFoundError
from watchfloor.database import Database, acquire_transaction_lock
from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed
from watchfloor.news.service import load_items
from watchfloor.tension.coverage import load_coverage
from watchfloor.tension.models import OVERVIEW_ID, MentionRecord, OverviewRecord
from watchfloor.tension.overview import build_overview
from watchfloor.tension.schemas import TensionOverview, TensionPairDetail

MAX_RELATED_ITEMS = 50


def recompute_overview(database: Database, *, now: datetime) -> None:
    with database.begin_read() as session:
        coverage = load_coverage(session, now=now)
    overview = build_overview(coverage, now=now)
    with database.begin_write() as session:
        _store_overview(session, overview)


def get_overview_json(session: Session) -> bytes:
    """Return the stored TensionOverview unparsed, since validation is most of its cost."""
    record = session.get(OverviewRecord, OVERVIEW_ID)
    if record is None:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            code="tension_not_ready",
            message="the worker has not computed tension scores yet",
        )
    return record.body_json.encode()


def get_pair_detail(session: Session, pair_id: str) -> TensionPairDetail:
    pairs = orjson.loads(get_overview_json(session))["pairs"]
    pair = next((pair for pair in pairs if pair["pairId"] == pair_id), None)
    if pair is None:
        raise NotFoundError(f"no pair has id {pair_id!r}")
    sort_keys = session.scalars(
        select(MentionRecord.sort_key)
        .where(MentionRecord.subject_id == pair_id)
        .order_by(MentionRecord.sort_key.desc())
        .limit(MAX_RELATED_ITEMS)
    ).all()
    return TensionPairDetail(pair=pair, related_news=load_items(session, sort_keys))


def find_overview(session: Session) -> TensionOverview | None:
    record = session.get(OverviewRecord, OVERVIEW_ID)
    return TensionOverview.model_validate_json(record.body_json) if record else None


def _store_overview(session: Session, overview: TensionOverview) -> None:
    """Carry the tier's history into overview, store it, and notify /live if a value changed."""
    acquire_transaction_lock(session, OverviewRecord.__tablename__)
    previous = find_overview(session)
    if previous is not None:
        if previous.updated_at > overview.updated_at:
            return
        if previous.tier.level == overview.tier.level:
            overview.tier.previous_level = previous.tier.previous_level
            overview.tier.changed_at = previous.tier.changed_at
        else:
            overview.tier.previous_level = previous.tier.level
    session.merge(OverviewRecord(id=OVERVIEW_ID, body_json=overview.model_dump_json()))
    if previous is None or _serialize_values(previous) != _serialize_values(overview):
        mark_resource_changed(session, Resource.TENSION)


def _serialize_values(overview: TensionOverview) -> str:
    return overview.model_dump_json(
        exclude={"updated_at": True, "pairs": {"__all__": {"updated_at"}}}
    )
