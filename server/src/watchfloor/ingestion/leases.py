"""A lease gives one worker a source, and its host, for one poll. It expires if the worker dies."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.orm import Session, aliased

from watchfloor.database import acquire_transaction_lock
from watchfloor.sources.models import SourceRecord

LEASE_DURATION = timedelta(seconds=60)


def list_due_hosts(session: Session, *, now: datetime) -> Sequence[str]:
    return session.scalars(select(SourceRecord.host).where(_is_claimable(now)).distinct()).all()


def claim_source(session: Session, *, host: str, now: datetime) -> SourceRecord | None:
    """Lease the most overdue source of host, unless one of its sources is already leased."""
    acquire_transaction_lock(session, f"host:{host}")
    source = session.scalar(
        select(SourceRecord)
        .where(SourceRecord.host == host, _is_claimable(now))
        .order_by(SourceRecord.next_poll_at, SourceRecord.id)
        .limit(1)
    )
    if source:
        source.lease_expires_at = now + LEASE_DURATION
    return source


def release_source(session: Session, claimed_source: SourceRecord) -> SourceRecord | None:
    """End the lease and return the current row, or None if the lease has been taken over."""
    return session.scalar(
        update(SourceRecord)
        .where(
            SourceRecord.id == claimed_source.id,
            SourceRecord.lease_expires_at == claimed_source.lease_expires_at,
        )
        .values(lease_expires_at=None)
        .returning(SourceRecord)
    )


def postpone_host(session: Session, *, host: str, until: datetime) -> None:
    session.execute(
        update(SourceRecord)
        .where(SourceRecord.host == host, SourceRecord.next_poll_at < until)
        .values(next_poll_at=until)
    )


def _is_claimable(now: datetime) -> ColumnElement[bool]:
    leased_source = aliased(SourceRecord)
    leased_hosts = select(leased_source.host).where(leased_source.lease_expires_at > now)
    return and_(
        SourceRecord.is_enabled,
        SourceRecord.next_poll_at <= now,
        SourceRecord.host.not_in(leased_hosts),
    )
