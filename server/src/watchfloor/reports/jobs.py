"""The transitions of a pending report: leased by a worker, then ready or failed."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed
from watchfloor.reports.models import ReportRecord
from watchfloor.reports.schemas import ReportSection, ReportStatus, SituationReport

MAX_PENDING_DURATION = timedelta(minutes=5)

_IS_PENDING = ReportRecord.status == ReportStatus.PENDING


def claim_next_report(
    session: Session, *, now: datetime, lease_duration: timedelta
) -> SituationReport | None:
    """Lease the oldest pending report that has no lease or an expired one."""
    fail_overdue_reports(session, now=now)
    record = session.scalar(
        select(ReportRecord)
        .where(
            _IS_PENDING,
            ReportRecord.lease_expires_at.is_(None) | (ReportRecord.lease_expires_at <= now),
        )
        .order_by(ReportRecord.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if record is None:
        return None
    record.lease_expires_at = now + lease_duration
    return SituationReport.model_validate(record)


def finish_report(session: Session, *, report_id: str, sections: Sequence[ReportSection]) -> None:
    """Mark a pending report ready, or failed if sections is empty. The first result is final."""
    session.execute(
        update(ReportRecord)
        .where(ReportRecord.id == report_id, _IS_PENDING)
        .values(
            status=ReportStatus.READY if sections else ReportStatus.FAILED,
            sections=[section.model_dump(mode="json") for section in sections],
        )
    )
    mark_resource_changed(session, Resource.REPORTS)


def is_overdue(report: SituationReport, *, now: datetime) -> bool:
    return report.status is ReportStatus.PENDING and report.created_at <= now - MAX_PENDING_DURATION


def fail_overdue_reports(session: Session, *, now: datetime) -> None:
    """The API calls this too, so that no report stays pending while every worker is down."""
    session.execute(
        update(ReportRecord)
        .where(_IS_PENDING, ReportRecord.created_at <= now - MAX_PENDING_DURATION)
        .values(status=ReportStatus.FAILED)
    )
