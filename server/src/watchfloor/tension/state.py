"""Access to the single TensionStateRecord."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.database import acquire_transaction_lock
from watchfloor.tension.models import STATE_ID, TensionStateRecord
from watchfloor.tension.schemas import TensionOverview


def lock_state(session: Session) -> TensionStateRecord:
    """Return the row, created if missing, and exclude other writers until session ends."""
    acquire_transaction_lock(session, TensionStateRecord.__tablename__)
    state = session.get(TensionStateRecord, STATE_ID)
    if state is None:
        state = TensionStateRecord(id=STATE_ID, last_ingestion_number=0)
        session.add(state)
    return state


def find_overview(session: Session) -> TensionOverview | None:
    overview_json = session.scalar(select(TensionStateRecord.overview_json))
    return TensionOverview.model_validate_json(overview_json) if overview_json else None
