"""Detects the conditions that need the operator, and tracks which have been notified."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from watchfloor.admin.models import IncidentRecord
from watchfloor.alerts.models import CredentialRejectionRecord
from watchfloor.database import acquire_transaction_lock
from watchfloor.sources.models import SourceRecord
from watchfloor.sources.schemas import SourceStatus
from watchfloor.sources.service import list_enabled_sources

# Longer than the 15 minutes to which Cache-Control can extend a poll interval.
STALL_MINUTES = 20
# With backoff, the fifth consecutive failure comes about an hour after the first.
MIN_FAILURE_COUNT = 5
RETRY_INTERVAL = timedelta(minutes=5)


@dataclass(frozen=True, kw_only=True)
class Incident:
    key: str
    title: str
    detail: str


STALL_INCIDENT = Incident(
    key="ingestion",
    title="Ingestion has stalled",
    detail=f"No poll of a source has succeeded in the last {STALL_MINUTES} minutes. "
    "Check the worker, the scheduler, the broker and outbound network access.",
)


def claim_incidents(session: Session, *, now: datetime) -> list[Incident]:
    """Return the incidents to notify, and hide them from other processes for RETRY_INTERVAL."""
    acquire_transaction_lock(session, IncidentRecord.__tablename__)
    sources = list_enabled_sources(session)
    incidents = _list_credential_incidents(session)
    if _is_ingestion_stalled(sources, now=now):
        # A network outage fails every source, so their incidents neither open nor close meanwhile.
        incidents.append(STALL_INCIDENT)
    else:
        incidents += _list_source_incidents(sources)
        open_keys = [incident.key for incident in incidents]
        session.execute(delete(IncidentRecord).where(IncidentRecord.key.not_in(open_keys)))

    next_attempt_at = IncidentRecord.next_attempt_at
    is_claimed = next_attempt_at.is_(None) | (next_attempt_at > now)
    claimed_keys = set(session.scalars(select(IncidentRecord.key).where(is_claimed)))
    due_incidents = [incident for incident in incidents if incident.key not in claimed_keys]
    for incident in due_incidents:
        session.merge(IncidentRecord(key=incident.key, next_attempt_at=now + RETRY_INTERVAL))
    return due_incidents


def mark_incidents_notified(session: Session, incidents: Sequence[Incident]) -> None:
    session.execute(
        update(IncidentRecord)
        .where(IncidentRecord.key.in_([incident.key for incident in incidents]))
        .values(next_attempt_at=None)
    )


def _is_ingestion_stalled(sources: Sequence[SourceRecord], *, now: datetime) -> bool:
    """A source that awaits its first poll counts from the time that it was added."""
    instants = [
        source.next_poll_at if source.status is SourceStatus.PENDING else source.last_success_at
        for source in sources
    ]
    cutoff = now - timedelta(minutes=STALL_MINUTES)
    return all(instant is None or instant <= cutoff for instant in instants)


def _list_source_incidents(sources: Sequence[SourceRecord]) -> list[Incident]:
    return [
        Incident(
            key=f"source:{source.id}",
            title=f"Source {source.id} is {source.status}",
            detail=f"The last poll of {source.url} failed with: {source.last_error}",
        )
        for source in sources
        if source.failure_count >= MIN_FAILURE_COUNT or source.status is SourceStatus.GONE
    ]


def _list_credential_incidents(session: Session) -> list[Incident]:
    return [
        Incident(
            key=f"push:{rejection.provider}",
            title=f"Push provider {rejection.provider} rejects the credentials",
            detail=f"Since {rejection.first_rejected_at:%Y-%m-%d %H:%M} UTC, "
            f"pushes have failed with: {rejection.reason}",
        )
        for rejection in session.scalars(select(CredentialRejectionRecord))
    ]
