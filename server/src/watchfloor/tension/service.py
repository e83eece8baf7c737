"""Stores the computed overview and reads it for the API."""

from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.api.errors import ApiError, NotFoundError
from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed
from watchfloor.news.service import load_items
from watchfloor.tension.models import MentionRecord
from watchfloor.tension.schemas import TensionOverview, TensionPairDetail
from watchfloor.tension.state import find_overview, lock_state

MAX_RELATED_ITEMS = 50


def store_overview(session: Session, overview: TensionOverview) -> None:
    """Carry the tier's history into overview, store it, and notify /live if a value changed."""
    state = lock_state(session)
    previous = find_overview(session)
    if previous is not None:
        if previous.updated_at > overview.updated_at:
            return
        if previous.tier.level == overview.tier.level:
            overview.tier.previous_level = previous.tier.previous_level
            overview.tier.changed_at = previous.tier.changed_at
        else:
            overview.tier.previous_level = previous.tier.level
    state.overview_json = overview.model_dump_json()
    if previous is None or _serialize_values(previous) != _serialize_values(overview):
        mark_resource_changed(session, Resource.TENSION)


def get_overview(session: Session) -> TensionOverview:
    overview = find_overview(session)
    if overview is None:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            code="tension_not_ready",
            message="the worker has not computed tension scores yet",
        )
    return overview


def get_pair_detail(session: Session, pair_id: str) -> TensionPairDetail:
    pair = next((pair for pair in get_overview(session).pairs if pair.pair_id == pair_id), None)
    if pair is None:
        raise NotFoundError(f"no pair has id {pair_id!r}")
    sort_keys = session.scalars(
        select(MentionRecord.sort_key)
        .where(MentionRecord.subject_id == pair_id)
        .order_by(MentionRecord.sort_key.desc())
        .limit(MAX_RELATED_ITEMS)
    ).all()
    return TensionPairDetail(pair=pair, related_news=load_items(session, sort_keys))


def _serialize_values(overview: TensionOverview) -> str:
    return overview.model_dump_json(
        exclude={"updated_at": True, "pairs": {"__all__": {"updated_at"}}}
    )
