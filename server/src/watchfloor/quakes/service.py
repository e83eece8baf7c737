from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.quakes.models import QuakeRecord
from watchfloor.quakes.schemas import Quake, QuakeGeometry, QuakeList

MAX_QUAKE_AGE = timedelta(days=7)


def list_recent_quakes(session: Session, *, now: datetime) -> QuakeList:
    quakes = _load_quakes(session)
    return QuakeList(items=[quake for quake in quakes if now - quake.occurred_at <= MAX_QUAKE_AGE])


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
