from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from watchfloor.database import acquire_transaction_lock
from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed
from watchfloor.quakes.models import QuakeRecord
from watchfloor.quakes.schemas import Quake, QuakeGeometry, QuakeList

MAX_QUAKE_AGE = timedelta(days=7)


def list_recent_quakes(session: Session, *, now: datetime) -> QuakeList:
    quakes = _load_quakes(session)
    return QuakeList(items=[quake for quake in quakes if now - quake.occurred_at <= MAX_QUAKE_AGE])


def replace_quakes(session: Session, quakes: list[Quake]) -> None:
    """Replace the whole set, since USGS revises and deletes events and changes their ids."""
    acquire_transaction_lock(session, QuakeRecord.__tablename__)
    stored_quakes = {quake.id: quake for quake in _load_quakes(session)}
    if stored_quakes == {quake.id: quake for quake in quakes}:
        return
    session.execute(delete(QuakeRecord))
    session.add_all(
        QuakeRecord(
            **quake.model_dump(by_alias=False, exclude={"geometry"}),
            longitude=quake.geometry.coordinates[0],
            latitude=quake.geometry.coordinates[1],
        )
        for quake in quakes
    )
    mark_resource_changed(session, Resource.QUAKES)


def _load_quakes(session: Session) -> list[Quake]:
    return [
        Quake(
            id=record.id,
            name=record.name,
            magnitude=record.magnitude,
            occurred_at=record.occurred_at,
            geometry=QuakeGeometry(coordinates=(record.longitude, record.latitude)),
            depth_km=record.depth_km,
            event_type=record.event_type,
            region=record.region,
        )
        for record in session.scalars(select(QuakeRecord).order_by(QuakeRecord.occurred_at.desc()))
    ]
