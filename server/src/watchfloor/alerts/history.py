"""The alerts that were sent, and their retention."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from watchfloor.alerts.models import AlertRecord, DeliveryRecord
from watchfloor.alerts.schemas import SentAlert
from watchfloor.news.service import load_items

ALERT_RETENTION = timedelta(days=7)
MAX_HISTORY_LENGTH = 100


def list_sent_alerts(session: Session, *, install_id: str) -> list[SentAlert]:
    # The correlated subquery probes the primary key once an alert; a join could scan the outbox.
    sent_at = (
        select(DeliveryRecord.sent_at)
        .where(DeliveryRecord.alert_id == AlertRecord.id, DeliveryRecord.install_id == install_id)
        .scalar_subquery()
    )
    rows = session.execute(
        select(AlertRecord.sort_key, sent_at.label("sent_at"))
        .where(sent_at.is_not(None))
        .order_by(sent_at.desc(), AlertRecord.id.desc())
        .limit(MAX_HISTORY_LENGTH)
    ).all()
    items = load_items(session, [row.sort_key for row in rows])
    return [
        SentAlert(sent_at=row.sent_at, item=item) for row, item in zip(rows, items, strict=True)
    ]


def delete_expired_alert(session: Session, *, now: datetime) -> bool:
    """Delete one alert older than ALERT_RETENTION with its outbox rows; False if there is none."""
    alert_id = session.scalar(
        select(AlertRecord.id).where(AlertRecord.queued_at < now - ALERT_RETENTION).limit(1)
    )
    if alert_id is None:
        return False
    session.execute(delete(AlertRecord).where(AlertRecord.id == alert_id))
    return True
