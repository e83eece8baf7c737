"""Leases pending pushes to a worker, and records the result of each attempt."""

import random
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.alerts.models import (
    AlertRecord,
    DeliveryRecord,
    DeliveryStatus,
    PreferencesRecord,
    PushTokenRecord,
)
from watchfloor.alerts.push import PushMessage, SendOutcome, SendResult, build_message
from watchfloor.alerts.rules import is_alertable
from watchfloor.alerts.schemas import PushProvider
from watchfloor.alerts.tokens import delete_token, disable_token
from watchfloor.database import acquire_transaction_lock
from watchfloor.retries import compute_backoff_delay

# The number of concurrent streams that httpx opens on one HTTP/2 connection.
BATCH_SIZE = 100
LEASE_DURATION = timedelta(seconds=60)
MIN_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_JITTER = 0.2


@dataclass(frozen=True, kw_only=True)
class LeasedPush:
    alert_id: int
    install_id: str
    attempt_count: int
    provider: PushProvider
    token: str
    message: PushMessage


Attempt = tuple[LeasedPush, SendResult]


def lease_pushes(
    session: Session, *, providers: Collection[PushProvider], now: datetime
) -> list[LeasedPush] | None:
    """Lease the next batch, less the rows that have become obsolete. None if no row is due."""
    acquire_transaction_lock(session, DeliveryRecord.__tablename__)
    deliveries = _find_due_deliveries(session, providers=providers, now=now)
    if not deliveries:
        return None
    messages = _build_messages(session, {delivery.alert_id for delivery in deliveries}, now=now)
    tokens = _find_tokens(session, {delivery.install_id for delivery in deliveries})

    pushes = []
    for delivery in deliveries:
        message = messages.get(delivery.alert_id)
        token = tokens.get((delivery.install_id, delivery.provider))
        if message is None or token is None:
            delivery.status = DeliveryStatus.DISCARDED
            continue
        delivery.attempt_count += 1
        delivery.next_attempt_at = now + LEASE_DURATION
        pushes.append(
            LeasedPush(
                alert_id=delivery.alert_id,
                install_id=delivery.install_id,
                attempt_count=delivery.attempt_count,
                provider=delivery.provider,
                token=token,
                message=message,
            )
        )
    return pushes


def record_attempts(session: Session, attempts: Sequence[Attempt], *, now: datetime) -> None:
    acquire_transaction_lock(session, DeliveryRecord.__tablename__)
    records = session.scalars(
        select(DeliveryRecord).where(
            DeliveryRecord.alert_id.in_({push.alert_id for push, _ in attempts}),
            DeliveryRecord.install_id.in_({push.install_id for push, _ in attempts}),
        )
    )
    # attempt_count is in the key, so a result is ignored if another worker has leased its row.
    deliveries = {(row.alert_id, row.install_id, row.attempt_count): row for row in records}
    for push, result in attempts:
        delivery = deliveries.get((push.alert_id, push.install_id, push.attempt_count))
        if delivery and delivery.status is DeliveryStatus.PENDING:
            _apply_result(delivery, result, now=now)
        if result.outcome is SendOutcome.TOKEN_INVALID:
            disable_token(session, push.token)
        elif result.outcome is SendOutcome.TOKEN_UNREGISTERED:
            delete_token(session, push.token, unregistered_at=result.unregistered_at or now)


def _find_due_deliveries(
    session: Session, *, providers: Collection[PushProvider], now: datetime
) -> Sequence[DeliveryRecord]:
    """A batch is sent concurrently, so it never mixes priority rows with the others."""
    statement = (
        select(DeliveryRecord)
        .where(
            DeliveryRecord.status == DeliveryStatus.PENDING,
            DeliveryRecord.next_attempt_at <= now,
            DeliveryRecord.provider.in_(providers),
        )
        .order_by(DeliveryRecord.next_attempt_at)
        .limit(BATCH_SIZE)
    )
    return (
        session.scalars(statement.where(DeliveryRecord.is_priority)).all()
        or session.scalars(statement.where(~DeliveryRecord.is_priority)).all()
    )


def _build_messages(
    session: Session, alert_ids: set[int], *, now: datetime
) -> dict[int, PushMessage]:
    alerts = session.scalars(select(AlertRecord).where(AlertRecord.id.in_(alert_ids)))
    return {
        alert.id: build_message(alert.item) for alert in alerts if is_alertable(alert.item, now=now)
    }


def _find_tokens(session: Session, install_ids: set[str]) -> dict[tuple[str, PushProvider], str]:
    """Return the current tokens of the installs that still have alerts enabled."""
    rows = session.execute(
        select(PushTokenRecord.install_id, PushTokenRecord.provider, PushTokenRecord.token)
        .join(PreferencesRecord, PreferencesRecord.install_id == PushTokenRecord.install_id)
        .where(PushTokenRecord.install_id.in_(install_ids), ~PushTokenRecord.is_disabled)
    )
    return {(install_id, provider): token for install_id, provider, token in rows}


def _apply_result(delivery: DeliveryRecord, result: SendResult, *, now: datetime) -> None:
    if result.outcome is SendOutcome.SENT:
        delivery.status = DeliveryStatus.SENT
        delivery.sent_at = now
    elif result.outcome is SendOutcome.RETRYABLE_ERROR:
        backoff_delay = random.uniform(1, 1 + MAX_JITTER) * compute_backoff_delay(
            delivery.attempt_count, initial_delay=MIN_RETRY_DELAY, max_delay=MAX_RETRY_DELAY
        )
        delivery.next_attempt_at = now + max(backoff_delay, result.retry_after or backoff_delay)
    else:
        delivery.status = DeliveryStatus.DISCARDED
