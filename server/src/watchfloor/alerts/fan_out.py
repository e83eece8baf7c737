"""Turns stored news items into alerts, and each alert into one outbox row a recipient."""

from collections.abc import Collection, Iterable
from datetime import datetime

from sqlalchemy import insert, literal, select
from sqlalchemy.orm import Session

from watchfloor.alerts.models import AlertRecord, DeliveryRecord
from watchfloor.alerts.recipients import select_recipients
from watchfloor.alerts.rules import is_alertable
from watchfloor.alerts.schemas import PushProvider
from watchfloor.database import UtcDateTime, acquire_transaction_lock
from watchfloor.enums import Threat
from watchfloor.news.models import NewsItemRecord


def insert_alerts(session: Session, items: Iterable[NewsItemRecord], *, now: datetime) -> int:
    """Return the alert count. Call it in the transaction that stores items, so none is lost."""
    alerts = [
        AlertRecord(sort_key=item.sort_key, threat=item.threat)
        for item in items
        if is_alertable(item, now=now)
    ]
    session.add_all(alerts)
    return len(alerts)


def queue_next_alert(
    session: Session, *, providers: Collection[PushProvider], now: datetime
) -> AlertRecord | None:
    """Fan out one unqueued alert and return it, or return None if there is none."""
    # Deduplication reads the rows of earlier fan-outs, so two must not run concurrently.
    acquire_transaction_lock(session, AlertRecord.__tablename__)
    alert = session.scalar(
        select(AlertRecord)
        .where(AlertRecord.queued_at.is_(None))
        .order_by((AlertRecord.threat == Threat.CRITICAL).desc(), AlertRecord.id)
        .limit(1)
    )
    if alert is None:
        return None

    alert.queued_at = now
    alert.threat = alert.item.threat
    if is_alertable(alert.item, now=now):
        recipients = select_recipients(session, alert.item, providers=providers, now=now)
        session.execute(
            insert(DeliveryRecord).from_select(
                ["install_id", "provider", "is_priority", "alert_id", "next_attempt_at"],
                recipients.add_columns(literal(alert.id), literal(now, UtcDateTime)),
            )
        )
    return alert
