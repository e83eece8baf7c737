from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from watchfloor.sources.models import SourceRecord


def list_enabled_sources(session: Session) -> Sequence[SourceRecord]:
    return session.scalars(
        select(SourceRecord).where(SourceRecord.is_enabled).order_by(SourceRecord.id)
    ).all()


def find_last_ingestion_time(session: Session) -> datetime | None:
    return session.scalar(select(func.max(SourceRecord.last_success_at)))
